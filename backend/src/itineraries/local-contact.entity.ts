import { Entity, Property } from '@mikro-orm/core';
import { Booking } from '../bookings/booking.entity';
import { References, Row } from '../database/row';

@Entity()
export class LocalContact extends Row {
  @References(() => Booking, { index: true, deleteRule: 'cascade' })
  bookingId!: string;

  @Property({ type: 'integer' })
  position!: number;

  @Property({ type: 'text' })
  label!: string;

  @Property({ type: 'text', nullable: true })
  labelJa: string | null = null;

  @Property({ type: 'text' })
  phone!: string;

  @Property({ type: 'text' })
  hours!: string;

  @Property({ type: 'text', nullable: true })
  hoursJa: string | null = null;
}
