import { serverUrl } from './server-address';

export const appLink = (path: string): string => `${serverUrl}/app/${path}`;

/** A browser's link is the address of the page. */
export const launchLink = (): string | null => null;

export const linkRoot: { prefixes: string[]; path?: string } = {
  prefixes: [],
  path: 'app',
};
