import { Injectable } from '@nestjs/common';
import type { PaymentFailure } from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { Scheduler } from '../../common/scheduler';
import { Database } from '../../database/database';

export const WATCH_PAYMENTS_JOB = 'watch-payments';

@Injectable()
export class OpenCheckouts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
  ) {}

  /** Fails the bookings' pending payments now, and has them voided at the gateway after the commit. */
  async close(bookingIds: string[], failure: PaymentFailure): Promise<void> {
    const closed = await this.db.query(
      `update payment set status = 'failed', failure = $2, next_check_at = $3
       where booking_id = any ($1) and status = 'pending' returning id`,
      [bookingIds, failure, this.clock.now()],
    );
    if (closed.length > 0)
      this.db.afterCommit(() => this.scheduler.wake(WATCH_PAYMENTS_JOB));
  }
}
