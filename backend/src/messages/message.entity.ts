import { Entity, Property, Unique } from '@mikro-orm/core';
import type { ThreadSide } from '@travel-booking/contract';
import { Booking } from '../bookings/booking.entity';
import { References, Row } from '../database/row';
import { User } from '../users/user.entity';

export const SENT_ONCE = 'message_sent_once';

@Entity()
@Unique({ properties: ['bookingId', 'seq'] })
@Unique({ name: SENT_ONCE, properties: ['senderId', 'clientId'] })
export class Message extends Row {
  @References(() => Booking)
  bookingId!: string;

  @Property({ type: 'integer' })
  seq!: number;

  @References(() => User)
  senderId!: string;

  @Property({ type: 'text' })
  side!: ThreadSide;

  @Property({ type: 'text' })
  clientId!: string;

  @Property({ type: 'text' })
  body!: string;

  @Property({ type: 'timestamptz' })
  sentAt!: Date;

  @Property({ type: 'timestamptz', nullable: true })
  readAt!: Date | null;
}
