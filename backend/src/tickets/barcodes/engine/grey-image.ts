import sharp, { type Sharp } from 'sharp';

export const WHITE = 'white';

/** One byte of brightness per pixel. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function edit({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrey(
  pipeline: Sharp,
  background: string = WHITE,
): Promise<GreyImage> {
  const { data, info } = await pipeline
    .flatten({ background })
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** The factor, at most 1, that brings a picture down to `maxPixels`. */
export function scaleWithin(
  { width, height }: { width: number; height: number },
  maxPixels: number,
): number {
  return Math.min(1, Math.sqrt(maxPixels / (width * height)));
}
