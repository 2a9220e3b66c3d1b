import type { BookingFileDto } from '@travel-booking/contract';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from './share-file';

/** A4 in points. Left unsaid, the page is US Letter. Only iOS reads `margins`; Android follows the page's CSS. */
const A4 = {
  width: 595,
  height: 842,
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
};

export async function printDocument({
  content,
}: BookingFileDto): Promise<void> {
  await printAsync({ html: content, ...A4 }).catch(
    (error: { code?: string }) => {
      // iOS reports closing the print dialog as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    },
  );
}

/** Shares an HTML page as a PDF, which any app can open. */
export async function shareDocument({
  fileName,
  content,
}: BookingFileDto): Promise<void> {
  const printed = new File(
    (await printToFileAsync({ html: content, ...A4 })).uri,
  );
  const pdf = await printed.bytes();
  printed.delete();
  await shareFile({
    fileName: fileName.replace(/\.html$/, '.pdf'),
    content: pdf,
    mimeType: 'application/pdf',
  });
}
