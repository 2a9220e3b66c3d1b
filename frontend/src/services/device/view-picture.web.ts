import type { View } from 'react-native';

/** As sharp as on a phone, whatever the screen: a barcode must outlast a chat app's shrinking. */
const SCALE = 3;

export async function pictureOf(view: View): Promise<string> {
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    scale: SCALE,
    logging: false,
  });
  return canvas.toDataURL('image/png').split(',')[1];
}
