import { Entity } from '@mikro-orm/core';
import { Booking } from '../bookings/booking.entity';
import { References, StaffRecord } from '../database/row';

/** The version and last editor of a booking's items and contacts, which are saved as one. */
@Entity()
export class Itinerary extends StaffRecord {
  @References(() => Booking, { unique: true, deleteRule: 'cascade' })
  bookingId!: string;
}
