import { APP_SCHEME } from '@travel-booking/contract';
import { createURL, getLinkingURL } from 'expo-linking';
import { serverUrl } from './server-address';

/** The address that opens `path` in this copy of the app. */
export const appLink = (path: string): string => createURL(path);

/**
 * The link that started the app. React Native's `getInitialURL` misses the one that revives a killed
 * Android task, and React Navigation waits only 150 ms for it, which a cold start can take.
 */
export const launchLink = (): string | null => getLinkingURL();

export const linkRoot: { prefixes: string[]; path?: string } = {
  prefixes: [createURL('/'), `${APP_SCHEME}://`, `${serverUrl}/app`],
};
