import type { NoticeDto, NoticeText } from '@travel-booking/contract';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap opens. A reminder that the phone scheduled has no notice, and so no id. */
export type NoticeTarget = Pick<NoticeDto, 'kind' | 'bookingId'> & {
  id?: string;
};

export interface DeviceNotification extends NoticeText {
  /** A second notification with the same name replaces the first. */
  name: string;
  target: NoticeTarget;
}

export interface DeviceNotifications {
  /** Whether a notification can be left to fire while the app is closed. */
  canSchedule: boolean;
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Opens the app's page in the system's settings, which a browser can't do. */
  openSettings?: () => void;
  /** `quiet` leaves it in the list, with no banner or sound. */
  show: (notification: DeviceNotification, quiet: boolean) => Promise<void>;
  schedule: (notification: DeviceNotification, at: number) => Promise<void>;
  cancel: (name: string) => Promise<void>;
  /** Removes all that is shown or scheduled. */
  clear: () => Promise<void>;
  onTap: (open: (target: NoticeTarget) => void) => () => void;
}
