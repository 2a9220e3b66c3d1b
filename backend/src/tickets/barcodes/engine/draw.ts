import type { BarcodeFormat } from '@travel-booking/contract';
import { raw } from 'bwip-js';
import type { ExtendOptions } from 'sharp';
import type { BarcodePicture } from './barcode-job';
import { edit, type GreyImage, toGrey, WHITE } from './grey-image';
import { scan, type Sighting } from './scan';

const ENCODERS: Record<BarcodeFormat, string> = {
  PDF417: 'pdf417',
  Aztec: 'azteccode',
  QR: 'qrcode',
  'Data Matrix': 'datamatrix',
};
/** QR asks for the widest quiet zone of the four. */
const QUIET_MODULES = 4;
/** About a phone's width in pixels, so that no screen has to enlarge the picture much. */
const TARGET_WIDTH = 1100;
/** Shares of the code's size to keep around a crop: the reader's corners are approximate. */
const CROP_MARGINS = [0.08, 0.2, 0.5];

/** Draws a payload; null unless the drawing reads back as the same bytes. */
export async function draw(
  format: BarcodeFormat,
  payload: Uint8Array,
): Promise<BarcodePicture | null> {
  const modules = encode(format, payload);
  if (!modules) return null;
  const moduleSize = Math.ceil(
    TARGET_WIDTH / (modules.width + 2 * QUIET_MODULES),
  );
  const image = await toGrey(
    edit(modules)
      .resize(modules.width * moduleSize, modules.height * moduleSize, {
        kernel: 'nearest',
      })
      .extend(margin(QUIET_MODULES * moduleSize)),
  );
  if (!(await readsAs(image, format, payload))) return null;
  const png = await edit(image).png({ colours: 2, effort: 1 }).toBuffer();
  return { png, width: image.width, height: image.height, moduleSize };
}

/** A fresh drawing where that says exactly the same to a scanner, else a crop of the original. */
export async function reproduce(
  sighting: Sighting,
): Promise<BarcodePicture | null> {
  const { hasECI, contentType, sequenceSize, bytes } = sighting.result;
  // These markers reach the kiosk beside the bytes, and a drawing would lose them.
  const hasMarkers = hasECI || contentType === 'GS1' || sequenceSize > 0;
  const drawing = hasMarkers ? null : await draw(sighting.format, bytes);
  return drawing ?? crop(sighting);
}

function encode(format: BarcodeFormat, payload: Uint8Array): GreyImage | null {
  try {
    const [symbol] = raw(
      ENCODERS[format],
      Buffer.from(payload).toString('latin1'),
      { binarytext: true },
    );
    if (!('pixs' in symbol)) return null;
    // A PDF417 row is listed once, though it is several modules high.
    const rowHeight = (symbol.pixx * symbol.pixy) / symbol.pixs.length;
    const pixels = new Uint8Array(symbol.pixx * symbol.pixy).map((_, index) => {
      const row = Math.floor(index / symbol.pixx / rowHeight);
      return symbol.pixs[row * symbol.pixx + (index % symbol.pixx)] ? 0 : 255;
    });
    return { pixels, width: symbol.pixx, height: symbol.pixy };
  } catch {
    // The payload does not fit the symbology.
    return null;
  }
}

async function crop(sighting: Sighting): Promise<BarcodePicture | null> {
  for (const share of CROP_MARGINS) {
    const cut = await cutOut(sighting, share);
    const stark = await toGrey(edit(cut).threshold());
    for (const image of [stark, cut]) {
      if (await readsAs(image, sighting.format, sighting.result.bytes)) {
        const png = await edit(image).toColourspace('b-w').png().toBuffer();
        const { width, height } = image;
        return { png, width, height, moduleSize: null };
      }
    }
  }
  return null;
}

async function cutOut(
  { image, result }: Sighting,
  marginShare: number,
): Promise<GreyImage> {
  const { topLeft, topRight, bottomLeft, bottomRight } = result.position;
  const corners = [topLeft, topRight, bottomLeft, bottomRight];
  const span = (values: number[], limit: number): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const extra = Math.ceil((high - low + 1) * marginShare);
    const start = Math.max(0, low - extra);
    return [start, Math.min(limit, high + extra) - start];
  };
  const [left, width] = span(
    corners.map(({ x }) => x),
    image.width,
  );
  const [top, height] = span(
    corners.map(({ y }) => y),
    image.height,
  );

  // Separate steps, because sharp applies operations in an order of its own.
  const region = await toGrey(
    edit(image)
      .extract({ left, top, width, height })
      .resize(TARGET_WIDTH, TARGET_WIDTH, { fit: 'inside' })
      .normalise()
      .negate(result.isInverted),
  );
  return toGrey(edit(region).extend(margin(TARGET_WIDTH / 20)));
}

function margin(size: number): ExtendOptions {
  return {
    top: size,
    right: size,
    bottom: size,
    left: size,
    background: WHITE,
  };
}

async function readsAs(
  image: GreyImage,
  format: BarcodeFormat,
  payload: Uint8Array,
): Promise<boolean> {
  const sightings = await scan(image);
  return (
    sightings.length > 0 &&
    sightings.every(
      (seen) =>
        seen.format === format &&
        Buffer.compare(seen.result.bytes, payload) === 0,
    )
  );
}
