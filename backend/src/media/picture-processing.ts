import { MAX_PICTURE_WIDTH } from '@travel-booking/contract';
import type { Sharp } from 'sharp';
import { ApiError } from '../common/api-error';
import { nativeWorkQueue } from '../common/native-work';
import type { Decoder } from '../uploads/decoder';

const inTurn = nativeWorkQueue();

const MAX_MEGAPIXELS = 110;
const MAX_CONVERSION_MS = 60_000;
const PLACEHOLDER_SIDE = 20;

const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/s;

export interface PreparedPicture {
  jpeg: Buffer;
  width: number;
  height: number;
  placeholder: string;
}

function refusal(status: number, code: string, message: string): ApiError {
  return new ApiError(status, code, message, { file: code });
}

/** Goes by the bytes, so that no other decoder (SVG, TIFF) ever sees an upload. */
function checkFormat(upload: Buffer): void {
  const start = upload.toString('latin1', 0, 12);
  if (HEIC_SIGNATURE.test(start))
    throw refusal(
      415,
      'picture_heic',
      'HEIC pictures are not accepted. Save the picture as JPEG and try again.',
    );
  if (!ACCEPTED_SIGNATURE.test(start))
    throw refusal(415, 'picture_format', 'Upload a JPEG, PNG or WebP picture.');
}

async function open(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // No picture is read twice in a row, so the cache would only hold memory.
  sharp.cache(false);
  return sharp(bytes, {
    failOn: 'error',
    limitInputPixels: MAX_MEGAPIXELS * 1e6,
  });
}

export function preparePicture(
  decoder: Decoder,
  upload: Buffer,
): Promise<PreparedPicture> {
  checkFormat(upload);
  return decoder.run(
    { module: 'media/picture-processing', name: convertPicture.name },
    upload,
    {
      timeoutMs: MAX_CONVERSION_MS,
      refusal: () =>
        refusal(
          413,
          'picture_too_heavy',
          'The picture unpacks to more than can be converted. Save it at 24 megapixels or fewer.',
        ),
    },
  );
}

/** Turns an upload upright, caps its size and drops all metadata, the GPS position included. */
export async function convertPicture(upload: Buffer): Promise<PreparedPicture> {
  const { data: jpeg, info } = await (
    await open(upload)
  )
    .autoOrient()
    .resize(MAX_PICTURE_WIDTH, MAX_PICTURE_WIDTH * 2, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw refusal(
        400,
        'picture_unreadable',
        `The picture is damaged, or larger than ${MAX_MEGAPIXELS} megapixels.`,
      );
    });
  const tiny = await (
    await open(jpeg)
  )
    .resize(PLACEHOLDER_SIDE, PLACEHOLDER_SIDE, { fit: 'inside' })
    .blur(1)
    .webp({ quality: 50 })
    .toBuffer();
  return {
    jpeg,
    width: info.width,
    height: info.height,
    placeholder: `data:image/webp;base64,${tiny.toString('base64')}`,
  };
}

export async function resizePicture(
  jpeg: Buffer,
  width: number,
): Promise<Buffer> {
  const picture = (await open(jpeg))
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 });
  return inTurn(() => picture.toBuffer());
}
