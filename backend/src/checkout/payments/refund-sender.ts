import { Injectable } from '@nestjs/common';
import { HOUR_MS } from '@travel-booking/contract';
import { RefundBook, SEND_REFUNDS_JOB } from '../../bookings/refund-book';
import { Refund } from '../../bookings/refund.entity';
import { Database } from '../../database/database';
import { DueWork, type DueQueue } from '../../database/due-work';
import { GatewayClient } from './gateway-client';

const FIRST_RETRY_MS = 10_000;

/** Sends each refund that is owed until the gateway accepts it. */
@Injectable()
export class RefundSender {
  private readonly queue: DueQueue<Refund>;

  constructor(
    private readonly db: Database,
    gateway: GatewayClient,
    refunds: RefundBook,
    dueWork: DueWork,
  ) {
    this.queue = dueWork.queue({
      name: SEND_REFUNDS_JOB,
      entity: Refund,
      dueAt: 'nextAttemptAt',
      pollMs: 2000,
      atOnce: 20,
      claimMs: FIRST_RETRY_MS,
      retry: { firstMs: FIRST_RETRY_MS, maxMs: HOUR_MS },
      work: async ({ id, paymentId, amountYen }) => {
        await gateway.refund(paymentId, id, { amountYen });
        await refunds.complete(id, null);
      },
    });
  }

  /** One try ahead of its turn. A failure leaves it pending. */
  sendNow(id: string): Promise<void> {
    return this.queue.tryNow(id);
  }

  /** So that the reply to whoever caused them can say that they are made. */
  async sendAllOf(bookingId: string): Promise<void> {
    const owed = await this.db.em.find(Refund, {
      bookingId,
      nextAttemptAt: { $ne: null },
    });
    await Promise.all(owed.map(({ id }) => this.sendNow(id)));
  }
}
