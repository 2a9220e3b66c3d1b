import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Small values in the keychain. Reads are synchronous, so the first frame knows who is signed in. */
export const secrets = {
  read(key: string): string | null {
    try {
      return SecureStore.getItem(key, OPTIONS);
    } catch {
      // Android's keystore can lose a key. Throwing here would crash every launch.
      return null;
    }
  },
  write: (key: string, value: string): void =>
    SecureStore.setItem(key, value, OPTIONS),
  remove: (key: string): Promise<void> =>
    SecureStore.deleteItemAsync(key, OPTIONS),
};

/** iOS deletes an app's files with it but keeps its keychain, which `forget` must then empty. */
export function onReinstall(forget: () => void): void {
  if (Platform.OS !== 'ios') return;
  const marker = new File(Paths.document, 'installed');
  if (marker.exists) return;
  // The first release left no marker, but made this folder as soon as anyone signed in.
  if (!new Directory(Paths.document, 'saved-trips').exists) forget();
  try {
    marker.create();
  } catch {
    // A full disk must not stop the launch; the next one tries again.
  }
}

/** Only a browser has other windows that share the session. */
export function reloadOnChangeElsewhere(
  _key: string,
  _matters: () => boolean,
): void {}
