import type { InitialState } from '@react-navigation/native';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows a page that is not ours, and resolves once it has led to `returnUrl` or been closed. */
export async function visitOutsidePage(
  url: string,
  returnUrl: string,
): Promise<void> {
  // An ephemeral session spares iOS users a "wants to sign in" question before paying.
  await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
}

/** A phone keeps its screens while the page is open, so there is nothing to note or restore. */
export function noteScreens(_state: InitialState | undefined): void {}

export function restoreScreens(): InitialState | undefined {
  return undefined;
}
