import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@travel-booking/contract';
import { HoldsService } from '../catalog/holds/holds.service';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { PaymentBook } from './payment-book';

/** How long a hold that was never paid, and its `Idempotency-Key`, is kept. */
export const UNPAID_LIFETIME_MS = 30 * DAY_MS;

const SWEEP_MS = 1000;
const BATCH = 500;

/** A hold or a quoted change whose time is up. */
function isOverdueSql(now: string): string {
  return `(status = 'held' and hold_expires_at <= ${now} or change_expires_at <= ${now})`;
}

/**
 * Whether there is any. PostgreSQL reckons `min` at one index probe. Its estimate for a count
 * grows with the table, and then it plans the whole statement afresh for each request.
 */
export function isAnyOverdueSql(now: string): string {
  return `coalesce(
    (select min(hold_expires_at) from booking where status = 'held' and hold_expires_at <= ${now}),
    (select min(change_expires_at) from booking where change_expires_at <= ${now})) is not null`;
}

/** `offset 0` makes it start from the few overdue rows, and never from all that a departure has sold. */
const OVERDUE_BY_DEPARTURE = `select (array_agg(id))[1:${BATCH}] as ids
  from (select id, departure_id from booking where ${isOverdueSql('$1')} offset 0) overdue group by departure_id`;

/** Takes now and the bookings' ids. */
function endSql(locking: string): string {
  return `with overdue as (
      select id, status = 'held' as is_hold, coalesce((open_change ->> 'holdId')::uuid, hold_id) as hold_id
      from booking where id = any ($2) and ${isOverdueSql('$1')} order by id ${locking}
    )
    update booking set open_change = null, change_expires_at = null,
      status = case when is_hold then 'cancelled' else status end,
      cancel_reason = case when is_hold then 'expired' end,
      cancelled_at = case when is_hold then hold_expires_at end
    from overdue where booking.id = overdue.id
    returning booking.id, overdue.hold_id as "holdId"`;
}

/** One that has had money, a message or a notice is a record of something, and stays. */
const FORGET_UNPAID = `with old as (
    select id from booking
    where status = 'cancelled' and confirmed_at is null and created_at < $1
      and not exists (select from payment where booking_id = booking.id and (paid_at is not null or next_check_at is not null))
      and not exists (select from thread where booking_id = booking.id)
      and not exists (select from notice where user_id = booking.user_id and booking_id = booking.id)
    limit ${BATCH} for update skip locked
  ), attempts as (delete from payment where booking_id in (select id from old))
  delete from booking where id in (select id from old) returning id`;

/** Ends holds and quoted changes whose time is up, and in the end forgets holds that were never paid. */
@Injectable()
export class HoldExpiry {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly holds: HoldsService,
    private readonly payments: PaymentBook,
    scheduler: Scheduler,
  ) {
    scheduler.every('expire-holds', SWEEP_MS, () => this.releaseOverdue());
    scheduler.every('forget-unpaid-holds', HOUR_MS, () => this.forgetUnpaid());
  }

  /** A booking that is being worked on is passed over, unless the caller needs its stock and will `wait`. */
  async releaseOverdue({
    wait = false,
  }: { wait?: boolean } = {}): Promise<void> {
    const now = this.clock.now();
    const end = endSql(`for no key update ${wait ? '' : 'skip locked'}`);
    for (let hasMore = true; hasMore;) {
      hasMore = false;
      const departures = await this.db.query<{ ids: string[] }>(
        OVERDUE_BY_DEPARTURE,
        [now],
      );
      for (const { ids } of departures)
        await this.db.transaction(async () => {
          const ended = await this.db.query<{ id: string; holdId: string }>(
            end,
            [now, ids],
          );
          hasMore ||= ended.length === BATCH;
          await this.payments.closeOpen(
            ended.map(({ id }) => id),
            'expired',
          );
          await this.holds.release(ended.map(({ holdId }) => holdId));
        });
    }
  }

  private async forgetUnpaid(): Promise<void> {
    const before = this.clock.after(-UNPAID_LIFETIME_MS);
    while ((await this.db.query(FORGET_UNPAID, [before])).length === BATCH);
  }
}
