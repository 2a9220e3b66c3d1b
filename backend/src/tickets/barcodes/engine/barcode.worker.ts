import { BARCODE_LIMITS } from '@travel-booking/contract';
import {
  type BarcodeJob,
  type BarcodeOutcome,
  type BarcodePicture,
  type ReadBarcode,
  Refused,
} from './barcode-job';
import { draw, reproduce } from './draw';
import { isPdf, openPdfPages, openPicture } from './open-pages';
import { isArchive, openWallet } from './open-wallet';
import type { Sighting } from './scan';
import {
  isBoardingPass,
  PHOTO_TILTS,
  SCAN_TILTS,
  searchPage,
} from './search-page';

export async function runBarcodeJob(job: BarcodeJob): Promise<BarcodeOutcome> {
  try {
    return { barcodes: await barcodesOf(job) };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}

function barcodesOf(job: BarcodeJob): Promise<ReadBarcode[]> {
  if (job.kind === 'payloads')
    return drawAll(
      job.payloads.map((payload) => ({ format: job.format, payload })),
    );
  return isArchive(job.bytes)
    ? drawAll(openWallet(job.bytes))
    : readFile(job.bytes);
}

/** Each distinct code once. */
async function drawAll(
  codes: Omit<ReadBarcode, keyof BarcodePicture>[],
): Promise<ReadBarcode[]> {
  if (codes.length > BARCODE_LIMITS.codes) throw new Refused('too_many_codes');
  const drawn: ReadBarcode[] = [];
  for (const code of codes) {
    if (
      drawn.some(({ payload }) => Buffer.compare(payload, code.payload) === 0)
    )
      continue;
    const picture = await draw(code.format, code.payload);
    if (!picture) throw new Refused('payload_too_long');
    drawn.push({ ...code, ...picture });
  }
  return drawn;
}

/** Each distinct code in the file once, boarding passes first. */
async function readFile(bytes: Uint8Array): Promise<ReadBarcode[]> {
  const passes: ReadBarcode[] = [];
  const others: ReadBarcode[] = [];
  const seen = new Set<string>();

  for await (const sighting of sightingsIn(bytes)) {
    const { format, result } = sighting;
    const key = Buffer.from(result.bytes).toString('base64');
    if (seen.has(key)) continue;
    if (seen.size === BARCODE_LIMITS.codes) throw new Refused('too_many_codes');
    const picture = await reproduce(sighting);
    if (!picture) continue;
    seen.add(key);
    const list = isBoardingPass(sighting) ? passes : others;
    list.push({ ...picture, format, payload: result.bytes });
  }
  if (!seen.size) throw new Refused('no_barcode_found');
  return [...passes, ...others];
}

async function* sightingsIn(bytes: Uint8Array): AsyncGenerator<Sighting> {
  if (!isPdf(bytes)) {
    for await (const view of openPicture(bytes)) {
      const sightings = await searchPage(view, PHOTO_TILTS);
      if (sightings.length) return yield* sightings;
    }
    return;
  }
  for await (const page of openPdfPages(bytes)) {
    yield* await searchPage(page, SCAN_TILTS);
  }
}
