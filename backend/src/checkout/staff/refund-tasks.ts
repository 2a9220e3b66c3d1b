import { Injectable } from '@nestjs/common';
import {
  idRule,
  type StaffRefundDto,
  type StaffRefundPageDto,
  type StaffRefundQueryDto,
} from '@travel-booking/contract';
import { bookingMatches } from '../../bookings/booking-search';
import { isoInstant, refundFields } from '../../bookings/booking-sql';
import { RefundBook } from '../../bookings/refund-book';
import { columns, jsonObject, type SqlFields } from '../../database/json-sql';
import { SqlValues } from '../../database/sql-values';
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
import { RefundSender } from '../payments/refund-sender';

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
    private readonly refunds: RefundBook,
    private readonly sender: RefundSender,
  ) {}

  async list(query: StaffRefundQueryDto): Promise<StaffRefundPageDto> {
    const after = readCursor<[string, string]>(query, [cursorInstant, idRule]);
    const values = new SqlValues();
    const conditions = [
      `refund.status = ${values.add(query.status ?? 'pending', 'text')}`,
      query.q && (await bookingMatches(this.db, query.q, values)),
      after &&
        `(refund.created_at, refund.id) > (${values.add(after[0], 'timestamptz')}, ${values.add(after[1], 'uuid')})`,
    ];
    const rows = await this.db.query<{ task: StaffRefundDto }>(
      ...values.statement(`${SELECT_REFUNDS} where ${conditions.filter(Boolean).join(' and ')}
        order by refund.created_at, refund.id limit ${values.add(pageSize(query) + 1, 'integer')}`),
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
    const refund = await this.get(id);
    if (refund.completedBy !== agent.email)
      throw checkoutError('refund_already_made');
    return refund;
  }

  async retry(id: string): Promise<StaffRefundDto> {
    await this.sender.sendNow(id);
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
