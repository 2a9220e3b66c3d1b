import { Injectable } from '@nestjs/common';
import { HOUR_MS, type RefundReason } from '@travel-booking/contract';
import type { Payment } from '../../bookings/payment.entity';
import { refundId } from '../../bookings/refund-id';
import { Refund } from '../../bookings/refund.entity';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { DueWork, type DueQueue } from '../../database/due-work';
import { writeRows } from '../../database/write-rows';
import { GatewayClient } from '../payments/gateway-client';

/** A refund is a row, written with its cause and sent until the gateway accepts it. */
@Injectable()
export class RefundsService {
  private readonly queue: DueQueue<Refund>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: GatewayClient,
    dueWork: DueWork,
  ) {
    this.queue = dueWork.queue({
      name: 'send-refunds',
      entity: Refund,
      dueAt: 'nextAttemptAt',
      pollMs: 2000,
      atOnce: 20,
      claimMs: 10_000,
      retry: { firstMs: 10_000, maxMs: HOUR_MS },
      work: (refund) => this.send(refund),
    });
  }

  /** Call inside the transaction that makes the money owed. */
  async owe(
    {
      id: paymentId,
      bookingId,
      method,
    }: Pick<Payment, 'id' | 'bookingId' | 'method'>,
    amountYen: number,
    reason: RefundReason,
  ): Promise<Refund | null> {
    if (amountYen === 0) return null;
    const now = this.clock.now();
    const isAutomatic = method === 'gateway';
    const refund: Refund = {
      id: refundId(paymentId, reason),
      bookingId,
      paymentId,
      amountYen,
      reason,
      method,
      nextAttemptAt: isAutomatic ? now : null,
      status: 'pending',
      attempts: 0,
      createdAt: now,
      completedAt: null,
      completedBy: null,
    };
    await writeRows(this.db, Refund, [refund]);
    if (isAutomatic) this.queue.wake();
    return refund;
  }

  /** One try ahead of its turn. A failure leaves it pending. */
  sendNow(id: string): Promise<void> {
    return this.queue.tryNow(id);
  }

  /** `completedBy` is the agent who handed the money back. */
  async complete(id: string, completedBy: string | null): Promise<void> {
    await this.db.query(
      `with completed as (
         update refund set status = 'succeeded', next_attempt_at = null, completed_at = $2, completed_by = $3
         where id = $1 and status = 'pending' returning payment_id
       )
       update payment set status = 'refunded' where id in (select payment_id from completed)`,
      [id, this.clock.now(), completedBy],
    );
  }

  private async send({
    id,
    paymentId,
    amountYen,
  }: Readonly<Refund>): Promise<void> {
    await this.gateway.refund(paymentId, id, { amountYen });
    await this.complete(id, null);
  }
}
