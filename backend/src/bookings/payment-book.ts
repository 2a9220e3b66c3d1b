import { Injectable } from '@nestjs/common';
import type {
  GatewayPaymentDto,
  LegDirection,
  PaymentDto,
  PaymentFailure,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { writeRows } from '../database/write-rows';
import { cancelledLegsSql, PAYMENT_JSON } from './booking-sql';
import { Payment } from './payment.entity';

export const WATCH_PAYMENTS_JOB = 'watch-payments';

/** How long a lost webhook can go unnoticed. */
export const CHECK_EVERY_MS = 10_000;

/** What a payment is for. */
export type Bill = Pick<Payment, 'bookingId' | 'changeId' | 'amountYen'>;

/** Money that has just arrived, with what decides its fate beside the booking's own row. */
export interface Received extends Pick<Payment, 'changeId'> {
  isAnotherOpen: boolean;
  cancelledLegs: LegDirection[];
}

/** Gives the open attempt if there is one, and nothing while names are missing. */
const OPEN_ATTEMPT = `insert into payment (id, booking_id, change_id, amount_yen, status, method, next_check_at, created_at)
  select $1, $2, $3, $4, 'pending', 'gateway', $5, $6 where exists (select from traveller where booking_id = $2)
  on conflict (booking_id) where status = 'pending' do update set amount_yen = payment.amount_yen
  returning ${PAYMENT_JSON} as payment`;

/** Takes the id, the reference and a status other than `paid`. Money that has arrived is never overruled. */
const NOTE_UNPAID = `update payment set gateway_ref = $2,
    status = case when $3 <> 'pending' and status = 'pending' then 'failed' else status end,
    failure = case when $3 <> 'pending' and status = 'pending' then $3 else failure end,
    next_check_at = case when $3 = 'pending' then next_check_at end
  where id = $1 and method = 'gateway' returning id`;

/** A voided attempt can be paid too, while a later one is open. */
const RECEIVE = `update payment
  set status = 'paid', failure = null, next_check_at = null, gateway_ref = $2, amount_yen = $3, paid_at = $4, accepted = true
  where id = $1 and paid_at is null
  returning change_id as "changeId", ${cancelledLegsSql('payment.booking_id')} as "cancelledLegs", exists (
    select from payment other where other.booking_id = payment.booking_id and other.id <> $1 and other.status = 'pending'
  ) as "isAnotherOpen"`;

/** The only writer of payments. All but `noteUnpaid` and `stopAsking` need the booking's lock. */
@Injectable()
export class PaymentBook {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
  ) {}

  /** The attempt that is open, or a new one. Null while the booking has no names. */
  async openAttempt({
    bookingId,
    changeId,
    amountYen,
  }: Bill): Promise<PaymentDto | null> {
    const attempt = await this.db.queryOne<{ payment: PaymentDto }>(
      OPEN_ATTEMPT,
      [
        randomUUID(),
        bookingId,
        changeId,
        amountYen,
        this.clock.after(CHECK_EVERY_MS),
        this.clock.now(),
      ],
    );
    return attempt?.payment ?? null;
  }

  /** Money that an agent has taken, in a store or on the website. */
  takeByHand(bill: Bill, paidAt: Date): Promise<void> {
    return writeRows(this.db, Payment, [
      {
        ...bill,
        id: randomUUID(),
        status: 'paid',
        method: 'elsewhere',
        accepted: true,
        paidAt,
        createdAt: paidAt,
        failure: null,
        gatewayRef: null,
        nextCheckAt: null,
      },
    ]);
  }

  /** Money that the gateway has taken. It counts as accepted unless `refuse` follows. Gives nothing if it was known. */
  receive({
    id,
    ref,
    amountYen,
  }: GatewayPaymentDto): Promise<Received | undefined> {
    return this.db.queryOne<Received>(RECEIVE, [
      id,
      ref,
      amountYen,
      this.clock.now(),
    ]);
  }

  /** For money that can't buy what it was meant for. */
  async refuse(id: string): Promise<void> {
    await this.db.em.nativeUpdate(Payment, id, { accepted: false });
  }

  /** False when there is no such payment. */
  async noteUnpaid({ id, ref, status }: GatewayPaymentDto): Promise<boolean> {
    return (await this.db.query(NOTE_UNPAID, [id, ref, status])).length > 0;
  }

  /** Fails the bookings' pending payments now, and has them voided at the gateway after the commit. */
  async closeOpen(
    bookingIds: string[],
    failure: PaymentFailure,
  ): Promise<void> {
    const closed = await this.db.query(
      `update payment set status = 'failed', failure = $2, next_check_at = $3
       where booking_id = any ($1) and status = 'pending' returning id`,
      [bookingIds, failure, this.clock.now()],
    );
    if (closed.length > 0)
      this.db.afterCommit(() => this.scheduler.wake(WATCH_PAYMENTS_JOB));
  }

  /** For an attempt that never reached the gateway. */
  async stopAsking(id: string): Promise<void> {
    await this.db.em.nativeUpdate(
      Payment,
      { id, gatewayRef: null },
      { nextCheckAt: null },
    );
  }
}
