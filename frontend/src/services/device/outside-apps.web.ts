import type { AppStore } from './outside-apps';

export const APP_STORES: readonly AppStore[] = ['ios', 'android'];

export async function openLink(url: string): Promise<void> {
  window.open(
    url,
    url.startsWith('tel:') ? '_self' : '_blank',
    'noopener,noreferrer',
  );
}

/** A browser can't see what is installed, and its `canOpenURL` says yes to everything. */
export async function isAppInstalled(_deepLink: string): Promise<boolean> {
  return false;
}
