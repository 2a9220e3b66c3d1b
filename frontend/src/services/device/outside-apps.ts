import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

export type AppStore = 'ios' | 'android';

/** The stores from which this device can install an app. */
export const APP_STORES: readonly AppStore[] = [
  Platform.OS === 'ios' ? 'ios' : 'android',
];

/** Hands a web address, a `tel:` link or a deep link to whichever app takes it. */
export async function openLink(url: string): Promise<void> {
  await openURL(url);
}

/** The link's scheme must be declared in `app.config.ts`, or the answer is always no. */
export function isAppInstalled(deepLink: string): Promise<boolean> {
  return canOpenURL(deepLink).catch(() => false);
}
