import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Copies with a haptic tick; false if the device refused. */
export async function copyText(text: string): Promise<boolean> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied)
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  return copied;
}
