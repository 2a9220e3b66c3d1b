import { Injectable } from '@nestjs/common';
import type { BookingDto } from '@travel-booking/contract';
import { columns, jsonArray, jsonObject } from '../database/json-sql';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { toBookingDto, type BookingParts } from './booking-dto';
import { cancelledLegsSql, PAYMENT_JSON, refundFields } from './booking-sql';
import type { Booking } from './booking.entity';

const TRAVELLER_JSON = jsonObject(
  columns(
    'traveller',
    'id',
    'bookingId',
    'nameLatin',
    'familyName',
    'birthDate',
    'kind',
    'room',
  ),
);

// The ids are in a sub-select so that PostgreSQL plans this once, not for each request.
// `offset 0` keeps it from reading every payment that is being checked.
const PARTS = `select
    (select ${jsonArray(TRAVELLER_JSON, 'traveller.position')} from traveller where booking_id = asked.id) as travellers,
    (select ${PAYMENT_JSON} from payment where booking_id = asked.id order by accepted and change_id is null desc, created_at desc limit 1) as payment,
    exists (select from payment where booking_id = asked.id and next_check_at is not null and gateway_ref is not null offset 0) as "checkingPayment",
    (select ${jsonArray(jsonObject(refundFields), 'refund.created_at, refund.id')} from refund where booking_id = asked.id) as refunds,
    ${cancelledLegsSql('asked.id')} as "cancelledLegs"
  from unnest((select $1::uuid[])) with ordinality as asked (id, turn)
  order by turn`;

/** Turns any number of bookings into replies with one query. */
@Injectable()
export class BookingViews {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async of(booking: Booking): Promise<BookingDto> {
    return (await this.ofMany([booking]))[0];
  }

  async ofMany(bookings: Booking[]): Promise<BookingDto[]> {
    if (bookings.length === 0) return [];
    const parts = await this.db.query<BookingParts>(PARTS, [
      bookings.map(({ id }) => id),
    ]);
    const now = this.clock.now();
    return bookings.map((booking, index) =>
      toBookingDto(booking, now, parts[index]),
    );
  }
}
