import { APP_SCHEME } from '@travel-booking/contract';
import { createURL, getLinkingURL } from 'expo-linking';
import { serverUrl } from './server-address';

/** The address that opens `path` in this copy of the app. */
export const appLink = (path: string): string => createURL(path);

/** The link that started the app. React Navigation's own way gives up after 150 ms, which a cold start can take. */
export const launchLink = (): string | null => getLinkingURL();

export const linkRoot: { prefixes: string[]; path?: string } = {
  prefixes: [createURL('/'), `${APP_SCHEME}://`, `${serverUrl}/app`],
};
