import { APP_SCHEME } from '@travel-booking/contract';
import { createURL } from 'expo-linking';
import { serverUrl } from './server-address';

/** The address that opens `path` in this copy of the app. */
export const appLink = (path: string): string => createURL(path);

export const linkRoot: { prefixes: string[]; path?: string } = {
  prefixes: [createURL('/'), `${APP_SCHEME}://`, `${serverUrl}/app`],
};
