import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import type {
  DeviceNotification,
  DeviceNotifications,
  NoticeTarget,
  NotificationPermission,
} from './notification-types';

const channelId = 'trips';

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const isLoud = !request.content.data?.quiet;
    return {
      shouldShowBanner: isLoud,
      shouldPlaySound: isLoud,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

/** Android asks for permission only once a channel exists. */
async function openChannel(): Promise<void> {
  // Expo Go rejects the call, and shows notifications on a channel of its own.
  if (Platform.OS !== 'android' || isRunningInExpoGo()) return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('messages.notices.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function post(
  { name, title, body, target }: DeviceNotification,
  trigger: Notifications.NotificationTriggerInput,
  quiet: boolean,
): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: name,
    content: { title, body, sound: !quiet, data: { target, quiet } },
    trigger,
  });
}

function readPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android reports "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceNotifications: DeviceNotifications = {
  canSchedule: true,
  permission: async () =>
    readPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await openChannel();
    return readPermission(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => void Linking.openSettings(),
  show: (notification, quiet) => post(notification, { channelId }, quiet),
  schedule: (notification, date) =>
    post(
      notification,
      {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId,
      },
      false,
    ),
  cancel: Notifications.cancelScheduledNotificationAsync,
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(open) {
    const respond = (
      response: Notifications.NotificationResponse | null,
    ): void => {
      const target = response?.notification.request.content.data?.target;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      open(target as NoticeTarget);
    };
    // The tap that launched the app came before anything was listening.
    respond(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },
};
