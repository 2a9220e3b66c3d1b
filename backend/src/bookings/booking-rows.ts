import { Injectable } from '@nestjs/common';
import type { LegDirection } from '@travel-booking/contract';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { cancelledLegsSql } from './booking-sql';
import { Booking } from './booking.entity';
import { Traveller } from './traveller.entity';

/** Reads bookings as plain objects. To change one, take it from `BookingLock`. */
@Injectable()
export class BookingRows {
  constructor(private readonly db: Database) {}

  async find(id: string): Promise<Booking | undefined> {
    return (await readRows(this.db, Booking, 'where id = $1', [id]))[0];
  }

  /** In the order of `ids`. */
  findMany(ids: string[]): Promise<Booking[]> {
    return readRows(
      this.db,
      Booking,
      'where id = any ((select $1::uuid[])::uuid[]) order by array_position($1, id)',
      [ids],
    );
  }

  travellersOf(bookingId: string): Promise<Traveller[]> {
    const clauses = 'where booking_id = $1 order by position';
    return readRows(this.db, Traveller, clauses, [bookingId]);
  }

  /** The directions whose run is cancelled. */
  async cancelledLegsOf(bookingId: string): Promise<LegDirection[]> {
    const [{ legs }] = await this.db.query<{ legs: LegDirection[] }>(
      `select ${cancelledLegsSql('$1')} as legs`,
      [bookingId],
    );
    return legs;
  }
}
