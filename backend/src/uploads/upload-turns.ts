import { Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { ApiError } from '../common/api-error';
import { Turns } from '../common/turns';

const SMALL_BYTES = 1024 * 1024;
const MAX_WAIT_MS = 100_000;

function line(atOnce: number): Turns {
  return new Turns({
    atOnce,
    maxWaitMs: MAX_WAIT_MS,
    refusal: () =>
      new ApiError(
        429,
        'uploads_busy',
        'Many files are being read. Try again in a moment.',
      ),
  });
}

/** Bounds the uploads in a node's memory. Members have lines of their own, so that they never keep staff waiting. */
@Injectable()
export class UploadTurns {
  private readonly staff = { small: line(8), large: line(1) };
  private readonly members = { small: line(8), large: line(1) };

  take<Result>(request: Request, work: () => Promise<Result>): Promise<Result> {
    const isStaff = request.route.path.startsWith('/staff/');
    const { small, large } = isStaff ? this.staff : this.members;
    const isSmall = Number(request.headers['content-length']) <= SMALL_BYTES;
    return (isSmall ? small : large).take(work);
  }
}
