import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { BARCODE_LIMITS, type BarcodeRefusal } from '@travel-booking/contract';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { ApiError } from '../../common/api-error';
import type {
  BarcodeJob,
  BarcodeOutcome,
  ReadBarcode,
} from './engine/barcode-job';

// Threads run built code, also when this file is run from source.
const WORKER_FILE = join(
  __dirname,
  '../../../dist/tickets/barcodes/engine/barcode.worker.js',
);
const THREADS = Math.ceil(availableParallelism() / 4);

export type Sender = 'desk' | 'member';

const LIMITS: Record<Sender, { waiting: number; timeoutMs: number }> = {
  desk: { waiting: 16, timeoutMs: 60_000 },
  member: { waiting: 4, timeoutMs: 20_000 },
};
/** An idle thread is stopped, which gives back the memory of its WebAssembly. */
const IDLE_TIMEOUT_MS = 30_000;

const REFUSALS: Record<BarcodeRefusal, [status: number, message: string]> = {
  no_barcode_found: [
    422,
    'No readable PDF417, Aztec, QR or Data Matrix code was found in the file.',
  ],
  file_unsupported: [
    415,
    'The file is damaged, or is not a Wallet pass, PDF, PNG, JPEG, WebP, GIF, TIFF or AVIF.',
  ],
  wallet_without_barcode: [
    422,
    'The Wallet pass has no barcode of a kind that can be shown. Check-in may not be complete.',
  ],
  wallet_voided: [422, 'The airline has marked this Wallet pass as void.'],
  wallet_too_large: [
    413,
    'The Wallet file unpacks to more than a pass can hold.',
  ],
  pdf_locked: [422, 'The PDF needs a password.'],
  too_many_pixels: [
    413,
    `The picture has more than ${BARCODE_LIMITS.pixels / 1e6} megapixels.`,
  ],
  too_many_pages: [413, `The PDF has more than ${BARCODE_LIMITS.pages} pages.`],
  too_many_codes: [
    413,
    `The file holds more than ${BARCODE_LIMITS.codes} codes.`,
  ],
  payload_too_long: [422, 'The text does not fit in a code of this format.'],
  reading_too_slow: [
    422,
    'Reading the file took too long. Send only the pages with passes.',
  ],
};

function refuse(job: BarcodeJob, refusal: BarcodeRefusal): ApiError {
  const [status, message] = REFUSALS[refusal];
  return new ApiError(status, refusal, message, {
    [job.kind === 'file' ? 'file' : 'text']: refusal,
  });
}

/** Reads and draws barcodes on other threads, so that requests never wait behind one. */
@Injectable()
export class BarcodeEngine implements OnApplicationShutdown {
  private readonly pool = new Piscina<BarcodeJob, BarcodeOutcome>({
    filename: WORKER_FILE,
    name: 'runBarcodeJob',
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  private readonly threads = pLimit(THREADS);
  /** Members' files join the desk's line one at a time, so the desk never waits behind two. */
  private readonly members = pLimit(1);

  async run(job: BarcodeJob, sender: Sender = 'desk'): Promise<ReadBarcode[]> {
    const line = sender === 'desk' ? this.threads : this.members;
    if (line.pendingCount >= LIMITS[sender].waiting) {
      throw new ApiError(
        429,
        'barcodes_busy',
        'Many files are being read. Try again in a moment.',
      );
    }
    const read = (): Promise<ReadBarcode[]> =>
      this.threads(() => this.runNow(job, LIMITS[sender].timeoutMs));
    return sender === 'desk' ? read() : this.members(read);
  }

  /** The time limit starts here, when a thread is free. */
  private async runNow(
    job: BarcodeJob,
    timeoutMs: number,
  ): Promise<ReadBarcode[]> {
    const signal = AbortSignal.timeout(timeoutMs);
    const outcome = await this.pool
      .run(job, { signal })
      .catch((error: unknown) => {
        throw signal.aborted ? refuse(job, 'reading_too_slow') : error;
      });
    if ('refusal' in outcome) throw refuse(job, outcome.refusal);
    return outcome.barcodes;
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
