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
import {
  findMatches,
  MANY_MATCHES,
  type Matches,
} from '../../bookings/booking-search';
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

const NEWEST_FIRST = 'order by created_at desc, id desc';

type Listed = Pick<Booking, 'id' | 'createdAt'>;

/** What agents read. */
@Injectable()
export class BookingLookup {
  constructor(
    private readonly db: Database,
    private readonly rows: BookingRows,
    private readonly views: BookingViews,
  ) {}

  async search(query: StaffBookingQueryDto): Promise<StaffBookingPageDto> {
    const rows = query.q
      ? await this.newestMatches(query, query.q)
      : await this.newest(
          query,
          () => `cancel_reason is distinct from 'released'`,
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

  /**
   * Sorting the matches suits a rare word, and reading the newest bookings a common one. Each way is given
   * more rows in turn until one fills the page, so many matches that are all old cost no more than sorting them.
   */
  private async newestMatches(
    query: StaffBookingQueryDto,
    typed: string,
  ): Promise<Listed[]> {
    for (let reach = MANY_MATCHES; ; reach *= 4) {
      const { areMany, condition } = await findMatches(this.db, typed, reach);
      if (!areMany || query.departureId) return this.newest(query, condition);
      const rows = await this.newest(query, condition, reach);
      if (rows.length > pageSize(query)) return rows;
    }
  }

  /** A page and one more. With `reach`, it looks at no more bookings than that. */
  private newest(
    query: StaffBookingQueryDto,
    condition: Matches['condition'],
    reach?: number,
  ): Promise<Listed[]> {
    const after = readCursor<[string, string]>(query, [cursorInstant, idRule]);
    const values = new SqlValues();
    const older = after
      ? `where (created_at, id) < (${values.add(after[0], 'timestamptz')}, ${values.add(after[1], 'uuid')})`
      : '';
    const within = reach ? `${NEWEST_FIRST} limit ${reach}` : '';
    const conditions = [
      condition(values),
      query.status && `status = ${values.add(query.status, 'text')}`,
      query.departureId &&
        `departure_id = ${values.add(query.departureId, 'uuid')}`,
    ];
    return this.db.query<Listed>(
      ...values.statement(`select id, created_at as "createdAt" from (select * from booking ${older} ${within}) booking
        where ${conditions.filter(Boolean).join(' and ')} ${NEWEST_FIRST} limit ${values.add(pageSize(query) + 1, 'integer')}`),
    );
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
