import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { deviceNotifications } from '../../services/device/notifications';
import {
  keepReminders,
  raiseNotice,
} from '../../services/messages/device-notices';
import { pushGateway } from '../../services/messages/push-gateway';
import { startLiveSession } from '../../stores/messages/live-session';
import { openOutbox } from '../../stores/messages/outbox.store';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { syncTrips } from '../../stores/trips/trip-sync';
import { useSession } from '../../stores/session.store';
import { useAgency } from '../use-agency';
import { useLocale } from '../use-format';
import { useOpenNotice } from './use-notices';
import {
  registerForPush,
  useNotificationPermission,
} from './use-notification-permission';

function useSocket(): void {
  const userId = useSession(({ user }) => user?.id);
  const token = useSession((session) => session.token);
  useEffect(() => {
    if (userId) void openOutbox(userId);
  }, [userId]);
  useEffect(() => {
    if (userId && token)
      return startLiveSession({
        token,
        userId,
        onTripsChanged: () => void syncTrips(),
      });
  }, [userId, token]);
}

function useRaisedNotices(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const openNotice = useOpenNotice();
  useEffect(() => deviceNotifications.onTap(openNotice), [openNotice]);
  useEffect(
    () =>
      pushGateway.onNotice((notice) => {
        const { kind, bookingId } = notice;
        const route = navigation?.getCurrentRoute() as
          { name: string; params?: { bookingId?: string } } | undefined;
        const isBeingRead =
          kind === 'agent_message' &&
          route?.name === 'Thread' &&
          route.params?.bookingId === bookingId &&
          focusManager.isFocused();
        void raiseNotice(notice, isBeingRead);
      }),
    [navigation],
  );
}

/** The server drops a token when its session ends, so each new session gives it again. */
function usePushToken(): void {
  const token = useSession((session) => session.token);
  const isAllowed = useNotificationPermission().permission === 'granted';
  useEffect(() => {
    if (token && isAllowed) registerForPush().catch(() => {});
  }, [token, isAllowed]);
}

function useScheduledReminders(): void {
  const trips = useSavedTrips((saved) => (saved.loaded ? saved.trips : null));
  const locale = useLocale();
  const isWanted = useSession(({ user }) => user?.notifications.reminders);
  const { permission } = useNotificationPermission();
  useEffect(() => {
    if (trips && permission && isWanted !== undefined)
      void keepReminders(trips, isWanted);
  }, [trips, locale, isWanted, permission]);
}

/** Runs for the life of the app. */
export function useLiveUpdates(): void {
  useSocket();
  // Asked for now, so that staff hours show in a thread first opened offline.
  useAgency();
  useRaisedNotices();
  usePushToken();
  useScheduledReminders();
}
