import { APP_SCHEME } from '@travel-booking/contract';
import type { Settings } from './settings';

/** The allow-list of places that sign-in and checkout may send a person back to. */
export function isAppAddress(settings: Settings, address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, origin, pathname, username, password } = new URL(address);
  const isDemo = settings.mode === 'demo';
  if (username || password) return false;
  if (protocol === `${APP_SCHEME}:`) return true;
  // Expo Go has no scheme of ours.
  if (protocol === 'exp:') return isDemo;
  const loopback = [
    `http://localhost:${settings.port}`,
    `http://127.0.0.1:${settings.port}`,
  ];
  const isOurs =
    origin === settings.publicUrl || (isDemo && loopback.includes(origin));
  return isOurs && pathname.startsWith('/app/');
}
