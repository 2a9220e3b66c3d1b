import { Injectable } from '@nestjs/common';
import { BARCODE_LIMITS, type BarcodeRefusal } from '@travel-booking/contract';
import pLimit from 'p-limit';
import { ApiError } from '../../common/api-error';
import { Decoder } from '../../uploads/decoder';
import type {
  BarcodeJob,
  BarcodeOutcome,
  ReadBarcode,
} from './engine/barcode-job';

const READ_BARCODES = {
  module: 'tickets/barcodes/engine/barcode.worker',
  name: 'runBarcodeJob',
};

export type Sender = 'desk' | 'member';

const LIMITS: Record<Sender, { waiting: number; timeoutMs: number }> = {
  desk: { waiting: 16, timeoutMs: 60_000 },
  member: { waiting: 4, timeoutMs: 20_000 },
};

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

function fileTooHeavy(): ApiError {
  return new ApiError(
    413,
    'file_too_heavy',
    'The file unpacks to more than can be read. Send a screenshot of the pass.',
    { file: 'file_too_heavy' },
  );
}

function refuse(job: BarcodeJob, refusal: BarcodeRefusal): ApiError {
  const [status, message] = REFUSALS[refusal];
  return new ApiError(status, refusal, message, {
    [job.kind === 'file' ? 'file' : 'text']: refusal,
  });
}

/** Reads and draws barcodes outside the node's process, so that requests never wait behind one. */
@Injectable()
export class BarcodeEngine {
  private readonly desk = pLimit(1);
  /** Members' files join the desk's line one at a time, so the desk never waits behind two. */
  private readonly members = pLimit(1);

  constructor(private readonly decoder: Decoder) {}

  async run(job: BarcodeJob, sender: Sender = 'desk'): Promise<ReadBarcode[]> {
    const line = sender === 'desk' ? this.desk : this.members;
    if (line.pendingCount >= LIMITS[sender].waiting) {
      throw new ApiError(
        429,
        'barcodes_busy',
        'Many files are being read. Try again in a moment.',
      );
    }
    const read = (): Promise<ReadBarcode[]> =>
      this.desk(() => this.runNow(job, LIMITS[sender].timeoutMs));
    return sender === 'desk' ? read() : this.members(read);
  }

  private async runNow(
    job: BarcodeJob,
    timeoutMs: number,
  ): Promise<ReadBarcode[]> {
    const outcome = await this.decoder.run<BarcodeOutcome>(READ_BARCODES, job, {
      timeoutMs,
      refusal: (exceeded) =>
        exceeded === 'time' ? refuse(job, 'reading_too_slow') : fileTooHeavy(),
    });
    if ('refusal' in outcome) throw refuse(job, outcome.refusal);
    return outcome.barcodes;
  }
}
