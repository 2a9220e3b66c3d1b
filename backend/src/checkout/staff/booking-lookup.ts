import { Injectable } from '@nestjs/common';
import {
  idRule,
  type BookingMemberDto,
  type StaffBookingDto,
  type StaffBookingPageDto,
  type StaffBookingQueryDto,
} from '@travel-booking/contract';
import { toBookingDto, toPaymentDto } from '../../bookings/booking-dto';
import { matchingBookingIds } from '../../bookings/booking-search';
import { BookingViews } from '../../bookings/booking-views';
import { Booking } from '../../bookings/booking.entity';
import { SqlValues } from '../../catalog/sql-values';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import {
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../../common/paging';
import { Database } from '../../database/database';
import { User } from '../../users/user.entity';
import { UsersService } from '../../users/users.service';

function toMemberDto({
  id,
  email,
  nameLatin,
  nameLocal,
  birthDate,
  phone,
  passwordHash,
}: User): BookingMemberDto {
  return {
    id,
    email,
    nameLatin,
    nameLocal,
    birthDate,
    phone,
    signedUp: passwordHash !== null,
  };
}

/** What agents read. */
@Injectable()
export class BookingLookup {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly views: BookingViews,
    private readonly users: UsersService,
  ) {}

  async search(query: StaffBookingQueryDto): Promise<StaffBookingPageDto> {
    const after = readCursor<[string, string]>(query, [cursorInstant, idRule]);
    const values = new SqlValues();
    const conditions = [
      query.q
        ? `id in (${matchingBookingIds(query.q, values)})`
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
    const bookings = await this.db.em.find(
      Booking,
      items.map(({ id }) => id),
      { orderBy: { createdAt: 'desc', id: 'desc' } },
    );
    return { items: await this.describeMany(bookings), nextCursor };
  }

  async describe(booking: Booking): Promise<StaffBookingDto> {
    return (await this.describeMany([booking]))[0];
  }

  async member(email: string): Promise<BookingMemberDto> {
    const user = await this.users.findByEmail(email);
    if (!user) throw notFound('member');
    return toMemberDto(user);
  }

  private async describeMany(bookings: Booking[]): Promise<StaffBookingDto[]> {
    const parts = await this.views.partsOf(bookings);
    const users = await this.db.em.find(
      User,
      bookings.map(({ userId }) => userId),
    );
    const members = new Map(users.map((user) => [user.id, toMemberDto(user)]));
    const now = this.clock.now();
    return bookings.map((booking, index) => ({
      ...toBookingDto(booking, parts[index], now),
      member: members.get(booking.userId)!,
      payments: parts[index].payments.map(toPaymentDto),
      updatedBy: booking.updatedBy,
      updatedAt: booking.updatedAt?.toISOString() ?? null,
    }));
  }
}
