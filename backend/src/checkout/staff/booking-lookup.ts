import { Injectable } from '@nestjs/common';
import {
  idRule,
  type BookingMemberDto,
  type StaffBookingDto,
  type StaffBookingPageDto,
  type StaffBookingQueryDto,
} from '@travel-booking/contract';
import { BookingRows } from '../../bookings/booking-rows';
import { PAYMENT_JSON } from '../../bookings/booking-sql';
import { bookingMatches } from '../../bookings/booking-search';
import { BookingViews } from '../../bookings/booking-views';
import type { Booking } from '../../bookings/booking.entity';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../../database/json-sql';
import { SqlValues } from '../../database/sql-values';
import { notFound } from '../../common/api-error';
import {
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../../common/paging';
import { Database } from '../../database/database';

const memberFields: SqlFields<BookingMemberDto> = {
  ...columns(
    'account',
    'id',
    'email',
    'nameLatin',
    'nameLocal',
    'birthDate',
    'phone',
  ),
  signedUp: 'account.password_hash is not null',
};

const MEMBER = `select ${jsonObject(memberFields)} as member from account`;

const FOR_AGENTS = `select (${MEMBER} where account.id = asked.user_id),
    (select ${jsonArray(PAYMENT_JSON, 'payment.created_at')} from payment where booking_id = asked.id) as payments
  from unnest((select $1::uuid[]), (select $2::uuid[])) with ordinality as asked (id, user_id, turn)
  order by turn`;

/** What agents read. */
@Injectable()
export class BookingLookup {
  constructor(
    private readonly db: Database,
    private readonly rows: BookingRows,
    private readonly views: BookingViews,
  ) {}

  async search(query: StaffBookingQueryDto): Promise<StaffBookingPageDto> {
    const after = readCursor<[string, string]>(query, [cursorInstant, idRule]);
    const values = new SqlValues();
    const conditions = [
      query.q
        ? await bookingMatches(this.db, query.q, values)
        : `cancel_reason is distinct from 'released'`,
      query.status && `status = ${values.add(query.status, 'text')}`,
      query.departureId &&
        `departure_id = ${values.add(query.departureId, 'uuid')}`,
      after &&
        `(created_at, id) < (${values.add(after[0], 'timestamptz')}, ${values.add(after[1], 'uuid')})`,
    ];
    const rows = await this.db.query<{ id: string; createdAt: Date }>(
      ...values.statement(`select id, created_at as "createdAt" from booking where ${conditions.filter(Boolean).join(' and ')}
       order by created_at desc, id desc limit ${values.add(pageSize(query) + 1, 'integer')}`),
    );
    const { items, nextCursor } = toPage(rows, query, ({ createdAt, id }) => [
      createdAt,
      id,
    ]);
    const bookings = await this.rows.findMany(items.map(({ id }) => id));
    return { items: await this.describeMany(bookings), nextCursor };
  }

  async describe(booking: Booking): Promise<StaffBookingDto> {
    return (await this.describeMany([booking]))[0];
  }

  async member(email: string): Promise<BookingMemberDto> {
    const found = await this.db.queryOne<{ member: BookingMemberDto }>(
      `${MEMBER} where email = $1`,
      [email],
    );
    if (!found) throw notFound('member');
    return found.member;
  }

  private async describeMany(bookings: Booking[]): Promise<StaffBookingDto[]> {
    const views = await this.views.ofMany(bookings);
    const extras = await this.db.query<
      Pick<StaffBookingDto, 'member' | 'payments'>
    >(FOR_AGENTS, [
      bookings.map(({ id }) => id),
      bookings.map(({ userId }) => userId),
    ]);
    return bookings.map(({ updatedBy, updatedAt }, index) => ({
      ...views[index],
      ...extras[index],
      updatedBy,
      updatedAt: updatedAt?.toISOString() ?? null,
    }));
  }
}
