import { Injectable } from '@nestjs/common';
import type { BookingDto } from '@travel-booking/contract';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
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
    const { em } = this.db;
    const where = { bookingId: bookings.map(({ id }) => id) };
    const travellers = await em.find(Traveller, where, {
      orderBy: { position: 'asc' },
    });
    const payments = await em.find(Payment, where, {
      orderBy: { createdAt: 'asc' },
    });
    const refunds = await em.find(Refund, where, {
      orderBy: { createdAt: 'asc' },
    });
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
