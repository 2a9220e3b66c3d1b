import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@travel-booking/contract';
import { Payment } from '../../bookings/payment.entity';
import { Clock } from '../../common/clock';
import { Scheduler } from '../../common/scheduler';
import { Database } from '../../database/database';
import { GatewayClient } from './gateway-client';
import { WATCH_PAYMENTS_JOB } from './open-checkouts';
import { Settlement } from './settlement';
import { ignoreGatewayFailure, workThrough } from './work-through';

/** How long a lost webhook can go unnoticed. */
export const CHECK_EVERY_MS = 10_000;

/** By then no request to open the checkout can still be on its way. */
const NEVER_OPENED_AFTER_MS = MINUTE_MS;

type Watched = Pick<Payment, 'id' | 'status' | 'createdAt'>;

/** Asks the gateway about every payment until it has said its last word, so that no webhook is needed. */
@Injectable()
export class PaymentWatcher {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: GatewayClient,
    private readonly settlement: Settlement,
    scheduler: Scheduler,
  ) {
    scheduler.every(WATCH_PAYMENTS_JOB, 1000, () =>
      workThrough(
        (limit) => this.claimDue(limit),
        (payment) => this.check(payment),
      ),
    );
  }

  /** Looks up one booking's open checkout now. If the gateway is down, the job tries later. */
  async checkOpen(bookingId: string): Promise<void> {
    const open = await this.db.em.findOne(Payment, {
      bookingId,
      status: 'pending',
    });
    if (open) await this.check(open).catch(ignoreGatewayFailure);
  }

  private claimDue(limit: number): Promise<Watched[]> {
    return this.db.query<Watched>(
      `update payment set next_check_at = $2
       where id in (select id from payment where next_check_at <= $1 order by next_check_at limit $3 for update skip locked)
       returning id, status, created_at as "createdAt"`,
      [this.clock.now(), this.clock.after(CHECK_EVERY_MS), limit],
    );
  }

  private async check({ id, status, createdAt }: Watched): Promise<void> {
    const isOpen = status === 'pending';
    const reported = await (isOpen
      ? this.gateway.find(id)
      : this.gateway.void(id));
    if (reported) await this.settlement.record(reported);
    else if (!isOpen && createdAt < this.clock.after(-NEVER_OPENED_AFTER_MS)) {
      await this.db.em.nativeUpdate(Payment, id, { nextCheckAt: null });
    }
  }
}
