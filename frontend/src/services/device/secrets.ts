import * as SecureStore from 'expo-secure-store';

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

/** Only a browser has other windows that share the session. */
export function reloadOnChangeElsewhere(
  _key: string,
  _matters: () => boolean,
): void {}
