import { Injectable } from '@nestjs/common';
import { HOUR_MS, type RefundReason } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Payment } from '../../bookings/payment.entity';
import { Refund } from '../../bookings/refund.entity';
import { Clock } from '../../common/clock';
import { Scheduler } from '../../common/scheduler';
import { Database } from '../../database/database';
import { writeRows } from '../../database/write-rows';
import { GatewayClient } from '../payments/gateway-client';
import { ignoreGatewayFailure, workThrough } from '../payments/work-through';

const SEND_REFUNDS_JOB = 'send-refunds';
const FIRST_RETRY_MS = 10_000;

type DueRefund = Pick<Refund, 'id' | 'paymentId' | 'amountYen'>;

/** Books the next try first, so a crash in the middle of this one loses nothing. `$1` is now. */
function claimSql(which: string): string {
  return `update refund set attempts = attempts + 1,
      next_attempt_at = $1::timestamptz + least(${FIRST_RETRY_MS} * 2 ^ least(attempts, 20), ${HOUR_MS}) * interval '1 millisecond'
    where ${which}
    returning id, payment_id as "paymentId", amount_yen as "amountYen"`;
}

const CLAIM_DUE = claimSql(
  'id in (select id from refund where next_attempt_at <= $1 order by next_attempt_at limit $2 for update skip locked)',
);
const CLAIM_ONE = claimSql('id = $2 and next_attempt_at is not null');

/** A refund is a row, written with its cause and sent until the gateway accepts it. */
@Injectable()
export class RefundsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: GatewayClient,
    private readonly scheduler: Scheduler,
  ) {
    scheduler.every(SEND_REFUNDS_JOB, 2000, () =>
      workThrough(
        (limit) => db.query<DueRefund>(CLAIM_DUE, [clock.now(), limit]),
        (refund) => this.send(refund),
      ),
    );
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
      id: randomUUID(),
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
    if (isAutomatic)
      this.db.afterCommit(() => this.scheduler.wake(SEND_REFUNDS_JOB));
    return refund;
  }

  /** One try ahead of its turn. A failure leaves it pending. */
  async sendNow(id: string): Promise<void> {
    const refund = await this.db.queryOne<DueRefund>(CLAIM_ONE, [
      this.clock.now(),
      id,
    ]);
    if (refund) await this.send(refund).catch(ignoreGatewayFailure);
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

  private async send({ id, paymentId, amountYen }: DueRefund): Promise<void> {
    await this.gateway.refund(paymentId, id, { amountYen });
    await this.complete(id, null);
  }
}
