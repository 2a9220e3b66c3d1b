import { Injectable } from '@nestjs/common';
import type { RefundReason } from '@travel-booking/contract';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { writeRows } from '../database/write-rows';
import { refundId } from './refund-id';
import { Refund } from './refund.entity';

export const SEND_REFUNDS_JOB = 'send-refunds';

/** Money to be returned from one payment. */
export interface RefundShare extends Pick<
  Refund,
  'bookingId' | 'paymentId' | 'method' | 'amountYen'
> {
  earlierRefunds: number;
}

const REFUNDABLE = `select payment.booking_id as "bookingId", payment.id as "paymentId", payment.method,
    payment.amount_yen - coalesce(sum(refund.amount_yen), 0) as "amountYen", count(refund.id) as "earlierRefunds"
  from payment left join refund on refund.payment_id = payment.id
  where payment.booking_id = $1 and payment.accepted
  group by payment.id order by payment.paid_at desc, payment.id`;

/** A payment of a trip that goes on reads `refunded` only once all of it is. */
const COMPLETE = `with completed as (
    update refund set status = 'succeeded', next_attempt_at = null, completed_at = $2, completed_by = $3
    where id = $1 and status = 'pending' returning payment_id, reason
  )
  update payment set status = 'refunded' from completed
  where payment.id = completed.payment_id and (completed.reason not in ('change', 'waiver')
    or payment.amount_yen = (select sum(amount_yen) from refund where payment_id = payment.id))`;

/** The only writer of refunds. All but `complete` need the booking's lock. */
@Injectable()
export class RefundBook {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
  ) {}

  /** How an amount would come out of what is left of a booking's payments, the latest first. */
  async sharesOf(bookingId: string, amountYen: number): Promise<RefundShare[]> {
    if (amountYen <= 0) return [];
    const payments = await this.db.query<RefundShare>(REFUNDABLE, [bookingId]);
    let owedYen = amountYen;
    const shares = payments.map((payment) => {
      const shareYen = Math.min(owedYen, payment.amountYen);
      owedYen -= shareYen;
      return { ...payment, amountYen: shareYen };
    });
    if (owedYen > 0) throw new Error('A refund is more than was paid.');
    return shares.filter((share) => share.amountYen > 0);
  }

  /** Those through the gateway are sent after the commit; the rest wait for an agent. */
  async owe(shares: RefundShare[], reason: RefundReason): Promise<void> {
    const now = this.clock.now();
    await writeRows(
      this.db,
      Refund,
      shares.map(({ earlierRefunds, ...share }) => ({
        ...share,
        id: refundId({ ...share, reason }, earlierRefunds),
        reason,
        status: 'pending',
        attempts: 0,
        nextAttemptAt: share.method === 'gateway' ? now : null,
        createdAt: now,
        completedAt: null,
        completedBy: null,
      })),
    );
    if (shares.length > 0)
      this.db.afterCommit(() => this.scheduler.wake(SEND_REFUNDS_JOB));
  }

  /** `completedBy` is the agent who handed the money back. */
  async complete(id: string, completedBy: string | null): Promise<void> {
    await this.db.query(COMPLETE, [id, this.clock.now(), completedBy]);
  }
}

export function isByHand(shares: RefundShare[]): boolean {
  return shares.some(({ method }) => method === 'elsewhere');
}
