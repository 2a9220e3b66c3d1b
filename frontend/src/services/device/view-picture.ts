import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A view as it is drawn, as a PNG in base 64. */
export function pictureOf(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'base64' });
}
