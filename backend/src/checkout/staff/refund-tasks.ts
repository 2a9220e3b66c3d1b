import { Injectable } from '@nestjs/common';
import {
  idRule,
  type StaffRefundDto,
  type StaffRefundPageDto,
  type StaffRefundQueryDto,
} from '@travel-booking/contract';
import { isoInstant, refundFields } from '../../bookings/booking-sql';
import { columns, jsonObject, type SqlFields } from '../../catalog/catalog-sql';
import type { Actor } from '../../common/access';
import { notFound } from '../../common/api-error';
import {
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../../common/paging';
import { Database } from '../../database/database';
import { checkoutError } from '../checkout-error';
import { RefundsService } from '../refunds/refunds.service';

const taskFields: SqlFields<StaffRefundDto> = {
  ...refundFields,
  ...columns('refund', 'bookingId', 'attempts', 'completedBy'),
  nextAttemptAt: isoInstant('refund.next_attempt_at'),
  bookingNumber: 'booking.number',
  memberEmail: 'account.email',
};

const SELECT_REFUNDS = `select ${jsonObject(taskFields)} as task
  from refund join booking on booking.id = refund.booking_id join account on account.id = booking.user_id`;

/** Refunds that are stuck at the gateway, or that an agent must make by hand. */
@Injectable()
export class RefundTasks {
  constructor(
    private readonly db: Database,
    private readonly refunds: RefundsService,
  ) {}

  async list(query: StaffRefundQueryDto): Promise<StaffRefundPageDto> {
    const [createdAt, id] = readCursor<[string, string]>(query, [
      cursorInstant,
      idRule,
    ]) ?? ['-infinity', null];
    const rows = await this.db.query<{ task: StaffRefundDto }>(
      `${SELECT_REFUNDS} where refund.status = $1 and (refund.created_at, refund.id) > ($2, $3)
       order by refund.created_at, refund.id limit $4`,
      [query.status ?? 'pending', createdAt, id, pageSize(query) + 1],
    );
    return toPage(
      rows.map(({ task }) => task),
      query,
      (last) => [last.createdAt, last.id],
    );
  }

  async completeByHand(agent: Actor, id: string): Promise<StaffRefundDto> {
    if ((await this.get(id)).method === 'gateway')
      throw checkoutError('refund_is_automatic');
    await this.refunds.complete(id, agent.email);
    return this.get(id);
  }

  async retry(id: string): Promise<StaffRefundDto> {
    await this.refunds.sendNow(id);
    return this.get(id);
  }

  private async get(id: string): Promise<StaffRefundDto> {
    const row = await this.db.queryOne<{ task: StaffRefundDto }>(
      `${SELECT_REFUNDS} where refund.id = $1`,
      [id],
    );
    if (!row) throw notFound('refund');
    return row.task;
  }
}
