import { BARCODE_LIMITS } from '@travel-booking/contract';
import {
  type BarcodeJob,
  type BarcodeOutcome,
  type ReadBarcode,
  Refused,
} from './barcode-job';
import { draw, reproduce } from './draw';
import { isPdf, openPdfPages, openPicture } from './open-pages';
import type { Sighting } from './scan';
import {
  isBoardingPass,
  PHOTO_TILTS,
  SCAN_TILTS,
  searchPage,
} from './search-page';

export async function runBarcodeJob(job: BarcodeJob): Promise<BarcodeOutcome> {
  try {
    if (job.kind === 'file') return { barcodes: await readFile(job.bytes) };
    const picture = await draw(job.format, job.payload);
    if (!picture) return { refusal: 'payload_too_long' };
    return {
      barcodes: [{ ...picture, format: job.format, payload: job.payload }],
    };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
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
