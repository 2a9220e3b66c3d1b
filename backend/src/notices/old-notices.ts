import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@travel-booking/contract';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';

/** Outlasts a trip that was booked a year ahead. */
const KEPT_MS = 400 * DAY_MS;
const BATCH_SIZE = 1000;

const SENT_AT = { notice: 'sent_at', announcement: 'updated_at' };

/** Removes notices, and the composer's record of them, a batch at a time. */
@Injectable()
export class OldNotices {
  constructor(db: Database, clock: Clock, scheduler: Scheduler) {
    scheduler.every('forget-notices', HOUR_MS, async (stopping) => {
      for (const [table, sentAt] of Object.entries(SENT_AT)) {
        let count = BATCH_SIZE;
        while (count === BATCH_SIZE && !stopping.aborted) {
          ({ length: count } = await db.query(
            `delete from ${table} where id = any (array(
               select id from ${table} where ${sentAt} < $1 limit ${BATCH_SIZE} for update skip locked))
             returning id`,
            [clock.after(-KEPT_MS)],
          ));
        }
      }
    });
  }
}
