import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

/** Turns the screen to full brightness, and returns the way to undo that. */
export async function raiseBrightness(): Promise<() => Promise<void>> {
  // Setting the old level on Android would pin it there and switch off automatic brightness.
  if (Platform.OS === 'android') {
    await setBrightnessAsync(1);
    return restoreSystemBrightnessAsync;
  }
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  return () => setBrightnessAsync(before);
}
