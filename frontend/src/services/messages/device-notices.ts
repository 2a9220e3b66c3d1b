import type { NoticeDto } from '@travel-booking/contract';
import {
  planReminders,
  type RemindedTrip,
} from '../../utils/messages/reminder-plan';
import { deviceNotifications } from '../device/notifications';
import { currentLocale } from '../i18n';
import { noticeName, pushGateway } from './push-gateway';

// Whatever the device fails to show or schedule is still listed under Notices.
const ignoreFailure = (): void => {};

function whetherAllowed(
  work: (isAllowed: boolean) => Promise<void> | false,
): Promise<unknown> {
  return deviceNotifications
    .permission()
    .then(async (permission) => work(permission === 'granted'))
    .catch(ignoreFailure);
}

export function raiseNotice(
  notice: NoticeDto,
  isQuiet = false,
): Promise<unknown> {
  const { id, kind, bookingId, title, body } = notice;
  const notification = {
    name: noticeName(notice),
    title,
    body,
    target: { id, kind, bookingId },
  };
  return whetherAllowed(
    (isAllowed) => isAllowed && deviceNotifications.show(notification, isQuiet),
  );
}

/** Brings the reminders that the device holds in line with the trips. */
export function keepReminders(
  trips: RemindedTrip[],
  isWanted: boolean,
): Promise<unknown> {
  return whetherAllowed(
    (isAllowed) =>
      deviceNotifications.canSchedule &&
      pushGateway.scheduleReminders(
        isWanted && isAllowed
          ? planReminders(trips, currentLocale(), Date.now())
          : [],
      ),
  );
}
