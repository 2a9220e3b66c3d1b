import { serverUrl } from './server-address';

export const appLink = (path: string): string => `${serverUrl}/app/${path}`;

export const linkRoot: { prefixes: string[]; path?: string } = {
  prefixes: [],
  path: 'app',
};
