import { Injectable } from '@nestjs/common';
import type { Request } from 'express';
import type { Actor } from '../common/access';
import { ApiError } from '../common/api-error';
import { Turns, TurnsByKey } from '../common/turns';

const SMALL_BYTES = 1024 * 1024;

const WAITING = {
  maxWaitMs: 100_000,
  refusal: (): ApiError =>
    new ApiError(
      429,
      'uploads_busy',
      'Many files are being read. Try again in a moment.',
    ),
};

/** One account gets only some of the turns, so that a sender on a slow connection holds up nobody else. */
class Line {
  private readonly all: Turns;
  private readonly own: TurnsByKey;

  constructor(atOnce: number, forEachAccount: number) {
    this.all = new Turns({ ...WAITING, atOnce });
    this.own = new TurnsByKey({ ...WAITING, atOnce: forEachAccount });
  }

  take<Result>(sender: Actor, work: () => Promise<Result>): Promise<Result> {
    return this.own.take(sender.id, () => this.all.take(work));
  }
}

function lines(): Record<'small' | 'large', Line> {
  return { small: new Line(8, 4), large: new Line(2, 1) };
}

/** Bounds the uploads in a node's memory. Members have lines of their own, so that they never keep staff waiting. */
@Injectable()
export class UploadTurns {
  private readonly staff = lines();
  private readonly members = lines();

  take<Result>(request: Request, work: () => Promise<Result>): Promise<Result> {
    const isStaff = request.route.path.startsWith('/staff/');
    const { small, large } = isStaff ? this.staff : this.members;
    const isSmall = Number(request.headers['content-length']) <= SMALL_BYTES;
    return (isSmall ? small : large).take(request.user as Actor, work);
  }
}
