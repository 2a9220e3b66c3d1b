import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@travel-booking/contract';
import {
  CHECK_EVERY_MS,
  PaymentBook,
  WATCH_PAYMENTS_JOB,
} from '../../bookings/payment-book';
import { Payment } from '../../bookings/payment.entity';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { DueWork, type DueQueue } from '../../database/due-work';
import { GatewayClient } from './gateway-client';
import { Settlement } from './settlement';

/** By then no request to open the checkout can still be on its way. */
const NEVER_OPENED_AFTER_MS = MINUTE_MS;

/** Asks the gateway about every payment until it has said its last word, so that no webhook is needed. */
@Injectable()
export class PaymentWatcher {
  private readonly queue: DueQueue<Payment>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: GatewayClient,
    private readonly payments: PaymentBook,
    private readonly settlement: Settlement,
    dueWork: DueWork,
  ) {
    this.queue = dueWork.queue({
      name: WATCH_PAYMENTS_JOB,
      entity: Payment,
      dueAt: 'nextCheckAt',
      pollMs: 1000,
      atOnce: 20,
      claimMs: CHECK_EVERY_MS,
      retry: { firstMs: CHECK_EVERY_MS, maxMs: CHECK_EVERY_MS },
      work: (payment) => this.check(payment),
    });
  }

  /** Looks up a booking's unanswered checkouts now. If the gateway is down, the job tries later. */
  async checkOpen(bookingId: string): Promise<void> {
    const open = await this.db.query<{ id: string }>(
      'select id from payment where booking_id = $1 and next_check_at is not null',
      [bookingId],
    );
    await Promise.all(open.map(({ id }) => this.queue.tryNow(id)));
  }

  private async check({
    id,
    status,
    gatewayRef,
    createdAt,
  }: Readonly<Payment>): Promise<void> {
    const isOpen = status === 'pending';
    const reported = await (isOpen
      ? this.gateway.find(id)
      : this.gateway.void(id));
    if (reported) return this.settlement.record(reported);
    // Once the gateway has acknowledged a payment, a 404 is a fault and not its last word.
    const wasNeverOpened =
      gatewayRef === null &&
      createdAt < this.clock.after(-NEVER_OPENED_AFTER_MS);
    if (!isOpen && wasNeverOpened) await this.payments.stopAsking(id);
  }
}
