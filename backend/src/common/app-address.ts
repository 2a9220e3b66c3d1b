import { APP_SCHEME } from '@travel-booking/contract';
import type { Settings } from './settings';

/** The schemes and origins that the app runs under, beside the server's own address. */
export function otherAppOrigins({ mode, port }: Settings): string[] {
  // Expo Go has no scheme of ours.
  const demoOnly = [
    'exp:',
    `http://localhost:${port}`,
    `http://127.0.0.1:${port}`,
  ];
  return [`${APP_SCHEME}:`, ...(mode === 'demo' ? demoOnly : [])];
}

/** The allow-list of places that sign-in and checkout may send a person back to. */
export function isAppAddress(settings: Settings, address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, origin, pathname, username, password } = new URL(address);
  if (username || password) return false;
  const allowed = [settings.publicUrl, ...otherAppOrigins(settings)];
  return (
    allowed.includes(protocol) ||
    (allowed.includes(origin) && pathname.startsWith('/app/'))
  );
}
