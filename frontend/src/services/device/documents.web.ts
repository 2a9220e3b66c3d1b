import type { BookingFileDto } from '@travel-booking/contract';
import { shareFile } from './share-file';

/** expo-print would print the app's own page, so the document gets a frame of its own. */
export async function printDocument({
  content,
}: BookingFileDto): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: content,
    hidden: true,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

export function shareDocument({
  fileName,
  content,
  contentType,
}: BookingFileDto): Promise<void> {
  return shareFile({ fileName, content, mimeType: contentType });
}
