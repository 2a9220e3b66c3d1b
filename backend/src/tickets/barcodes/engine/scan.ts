import type { BarcodeFormat } from '@travel-booking/contract';
import { readFileSync } from 'node:fs';
import {
  prepareZXingModule,
  readBarcodes,
  type ReadResult,
} from 'zxing-wasm/reader';
import type { GreyImage } from './grey-image';

const FORMATS = {
  PDF417: 'PDF417',
  Aztec: 'Aztec',
  QRCode: 'QR',
  DataMatrix: 'Data Matrix',
} as const satisfies Record<string, BarcodeFormat>;
type ZXingFormat = keyof typeof FORMATS;

// Without this the library fetches its WebAssembly from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(
      readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ).buffer,
  },
});

export interface Sighting {
  format: BarcodeFormat;
  result: ReadResult;
  /** The picture that `result.position` refers to. */
  image: GreyImage;
}

export async function scan(
  image: GreyImage,
  formats = Object.keys(FORMATS) as ZXingFormat[],
): Promise<Sighting[]> {
  const pgmHeader = Buffer.from(`P5 ${image.width} ${image.height} 255\n`);
  const results = await readBarcodes(Buffer.concat([pgmHeader, image.pixels]), {
    formats,
  });
  return results
    .filter((result) => result.isValid && result.bytes.length > 0)
    .map((result) => ({
      format: FORMATS[result.symbology as ZXingFormat],
      result,
      image,
    }));
}
