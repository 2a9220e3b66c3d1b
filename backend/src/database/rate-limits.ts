import { Injectable } from '@nestjs/common';
import { HOUR_MS } from '@travel-booking/contract';
import { createHash } from 'node:crypto';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from './database';
import { RateWindow } from './rate-window.entity';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

function keyOf(limit: RateLimit, subject: string): string {
  return createHash('sha256')
    .update(`${limit.name}:${subject}`)
    .digest('base64url');
}

/** Limits that every node shares. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('forget-rate-windows', HOUR_MS, () =>
      db.em.nativeDelete(RateWindow, { endsAt: { $lt: clock.now() } }),
    );
  }

  /** Counts the uses, and says whether they are within the limit. A rollback would undo the count. */
  async allows(
    limit: RateLimit,
    subject: string,
    uses: number = 1,
  ): Promise<boolean> {
    const [{ used }] = await this.db.query<{ used: number }>(
      `insert into rate_window as w (key, used, ends_at) values ($1, $4, $3)
       on conflict (key) do update set
         used = case when w.ends_at <= $2 then $4 else w.used + $4 end,
         ends_at = case when w.ends_at <= $2 then $3 else w.ends_at end
       returning used`,
      [
        keyOf(limit, subject),
        this.clock.now(),
        this.clock.after(limit.windowMs),
        uses,
      ],
    );
    return used <= limit.max;
  }

  /** Counts one use, and throws 429 past the limit. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    if (!(await this.allows(limit, subject)))
      throw new ApiError(
        429,
        'too_many_requests',
        'Too many tries. Wait a little and try again.',
      );
  }

  /** Takes back one use, for limits that count only failures. */
  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.db.query(
      'update rate_window set used = greatest(used - 1, 0) where key = $1',
      [keyOf(limit, subject)],
    );
  }
}
