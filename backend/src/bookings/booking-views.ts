import { Injectable } from '@nestjs/common';
import type { BookingDto } from '@travel-booking/contract';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { toBookingDto, type BookingParts } from './booking-dto';
import type { Booking } from './booking.entity';
import { Payment } from './payment.entity';
import { Refund } from './refund.entity';
import { Traveller } from './traveller.entity';

/** Turns any number of bookings into replies with three queries. */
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
    const parts = await this.partsOf(bookings);
    const now = this.clock.now();
    return bookings.map((booking, index) =>
      toBookingDto(booking, parts[index], now),
    );
  }

  /** In the order of `bookings`. */
  async partsOf(bookings: Booking[]): Promise<BookingParts[]> {
    if (bookings.length === 0) return [];
    const ids = [bookings.map(({ id }) => id)];
    const own = 'where booking_id = any((select $1::uuid[])::uuid[])';
    const travellers = await readRows(
      this.db,
      Traveller,
      `${own} order by position`,
      ids,
    );
    const payments = await readRows(
      this.db,
      Payment,
      `${own} order by created_at`,
      ids,
    );
    const refunds = await readRows(
      this.db,
      Refund,
      `${own} order by created_at`,
      ids,
    );
    return bookings.map(({ id }) => {
      const isOwn = ({ bookingId }: { bookingId: string }): boolean =>
        bookingId === id;
      return {
        travellers: travellers.filter(isOwn),
        payments: payments.filter(isOwn),
        refunds: refunds.filter(isOwn),
      };
    });
  }
}
