import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@travel-booking/contract';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';

/** Moves paid bookings on as their days pass. Replies judge the status afresh, so they never wait for this. */
@Injectable()
export class TripStatusService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('trip-status', MINUTE_MS, () => this.moveOn());
  }

  private moveOn(): Promise<unknown> {
    return this.db.query(
      `update booking set status = case when ends_at <= $1 then 'completed' else 'in_travel' end
       where id in (
         select id from booking
         where (status = 'confirmed' and starts_at <= $1) or (status = 'in_travel' and ends_at <= $1)
         for update skip locked)`,
      [this.clock.now()],
    );
  }
}
