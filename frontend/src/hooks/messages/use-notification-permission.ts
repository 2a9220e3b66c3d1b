import { useMutation, useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '../../services/device/notification-types';
import { deviceNotifications } from '../../services/device/notifications';
import { pushGateway } from '../../services/messages/push-gateway';
import { queryClient } from '../../services/query-client';
import { updateMe } from '../../services/session-service';

const PERMISSION_KEY = ['notification-permission'];

interface PermissionState {
  permission: NotificationPermission | undefined;
  ask: () => void;
  openSettings?: () => void;
}

/** Asks for permission if it must, and gives the server this device's token. */
export async function registerForPush(): Promise<void> {
  const pushToken = await pushGateway.register();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  if (pushToken) await updateMe({ pushToken });
}

/** Read again on each return to the app, since it can be changed in the device's settings. */
export function useNotificationPermission(): PermissionState {
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: deviceNotifications.permission,
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate } = useMutation({ mutationFn: registerForPush });
  return {
    permission: data,
    ask: mutate,
    openSettings: deviceNotifications.openSettings,
  };
}
