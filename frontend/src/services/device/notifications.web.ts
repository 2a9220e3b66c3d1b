import type {
  DeviceNotifications,
  NoticeTarget,
  NotificationPermission,
} from './notification-types';

const shown = new Set<Notification>();
const tapListeners = new Set<(target: NoticeTarget) => void>();

async function permission(): Promise<NotificationPermission> {
  // Safari on a phone has no notifications outside an installed web app.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default'
    ? 'undetermined'
    : Notification.permission;
}

/** A closed page can raise nothing, so in a browser reminders come from the server's notices. */
export const deviceNotifications: DeviceNotifications = {
  canSchedule: false,
  permission,
  async requestPermission() {
    if ((await permission()) === 'undetermined')
      await Notification.requestPermission();
    return permission();
  },
  async show({ name, title, body, target }, quiet) {
    const notification = new Notification(title, {
      body,
      tag: name,
      silent: quiet,
    });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const open of tapListeners) open(target);
    };
  },
  schedule: () =>
    Promise.reject(new Error('A browser cannot schedule notifications.')),
  cancel: async () => {},
  async clear() {
    for (const notification of shown) notification.close();
  },
  onTap(open) {
    tapListeners.add(open);
    return () => tapListeners.delete(open);
  },
};
