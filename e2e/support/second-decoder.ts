import {
  AztecCodeReader,
  BinaryBitmap,
  HybridBinarizer,
  PDF417Reader,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';
import sharp from 'sharp';

const READERS = {
  Aztec: AztecCodeReader,
  PDF417: PDF417Reader,
  QR: QRCodeReader,
};

/** Reads a picture of one code with ZXing's JavaScript port, which shares no code with the server's reader. */
export async function decodeAgain(
  picture: Buffer,
  format: keyof typeof READERS,
) {
  const { width, height } = await sharp(picture).metadata();
  const { data, info } = await sharp(picture)
    .rotate(format === 'PDF417' && height > width ? -90 : 0)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const source = new RGBLuminanceSource(
    new Uint8ClampedArray(data),
    info.width,
    info.height,
  );
  return new READERS[format]()
    .decode(new BinaryBitmap(new HybridBinarizer(source)))
    .getText();
}
