import type { PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium' with {
  'resolution-mode': 'import',
};
import { BARCODE_LIMITS } from '@travel-booking/contract';
import sharp from 'sharp';
import { Refused } from './barcode-job';
import { type GreyImage, scaleWithin, toGrey } from './grey-image';

const PICTURE_FORMATS = ['png', 'jpeg', 'webp', 'gif', 'tiff', 'heif'];
/** An A4 page at 300 dots an inch. More would not fit the decoder's memory. */
const MAX_WORKING_PIXELS = 9_000_000;
const PDF_SCALE = 300 / 72;

// No picture is read twice in a row, so the cache would only hold memory.
sharp.cache(false);

let pdfium: Promise<PDFiumLibrary> | undefined;

/** Goes by the content, never by the file's name or declared type. */
export function isPdf(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-');
}

/** The picture on white; then, if it can be transparent, on black, where a white code shows. */
export async function* openPicture(
  bytes: Uint8Array,
): AsyncGenerator<GreyImage> {
  const unsupported = (): never => {
    throw new Refused('file_unsupported');
  };
  // Only the header is read until the size is known to be within the limit.
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const {
    format,
    hasAlpha,
    autoOrient: size,
  } = await picture.metadata().catch(unsupported);
  if (!PICTURE_FORMATS.includes(format)) unsupported();
  if (size.width * size.height > BARCODE_LIMITS.pixels) {
    throw new Refused('too_many_pixels');
  }
  const width = Math.ceil(size.width * scaleWithin(size, MAX_WORKING_PIXELS));
  picture.autoOrient().resize(width);
  yield await toGrey(picture).catch(unsupported);
  if (hasAlpha) yield await toGrey(picture, 'black');
}

export async function* openPdfPages(
  bytes: Uint8Array,
): AsyncGenerator<GreyImage> {
  const library = await (pdfium ??= import('@hyzyla/pdfium').then((module) =>
    module.PDFiumLibrary.init(),
  ));
  const document = await library.loadDocument(bytes).catch((error: Error) => {
    const locked = /password/i.test(error.message);
    throw new Refused(locked ? 'pdf_locked' : 'file_unsupported');
  });
  try {
    const pageCount = document.getPageCount();
    if (pageCount > BARCODE_LIMITS.pages) throw new Refused('too_many_pages');
    for (let index = 0; index < pageCount; index++) {
      yield await renderPage(document, index).catch(() => {
        throw new Refused('file_unsupported');
      });
    }
  } finally {
    document.destroy();
  }
}

async function renderPage(
  document: PDFiumDocument,
  index: number,
): Promise<GreyImage> {
  const page = document.getPage(index);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const atFullScale = {
    width: originalWidth * PDF_SCALE,
    height: originalHeight * PDF_SCALE,
  };
  const { data, width, height } = await page.render({
    scale: PDF_SCALE * scaleWithin(atFullScale, MAX_WORKING_PIXELS),
    render: 'bitmap',
    colorSpace: 'Gray',
  });
  return { pixels: data, width, height };
}
