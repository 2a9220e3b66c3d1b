import type { BarcodeDto } from '@travel-booking/contract';

/** Less gain than this isn't worth turning a barcode for. */
const TURN_GAIN = 1.1;

export interface Size {
  width: number;
  height: number;
}

/** The room that the barcode takes on screen, in points, after any quarter turn. */
export interface BarcodeFit extends Size {
  turned: boolean;
}

type Shape = Pick<BarcodeDto, 'width' | 'height' | 'moduleSize'>;

/**
 * The largest size that shows the whole image with every module a whole number of
 * device pixels, so that no bar is wider than its twin. A wide one is turned if it gains by it.
 */
export function fitBarcode(
  image: Shape,
  room: Size,
  pixelRatio: number,
  turnedRoom = room,
): BarcodeFit {
  const upright = Math.min(
    room.width / image.width,
    room.height / image.height,
  );
  const sideways = Math.min(
    turnedRoom.height / image.width,
    turnedRoom.width / image.height,
  );
  const turned = image.width > image.height && sideways > upright * TURN_GAIN;
  const largest = turned ? sideways : upright;
  const modulePixels = Math.floor(
    largest * (image.moduleSize ?? 0) * pixelRatio,
  );
  const scale =
    image.moduleSize && modulePixels >= 1
      ? modulePixels / pixelRatio / image.moduleSize
      : largest;
  const [long, short] = [image.width * scale, image.height * scale];
  return turned
    ? { turned, width: short, height: long }
    : { turned, width: long, height: short };
}
