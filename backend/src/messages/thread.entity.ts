import { Entity, Index, Property } from '@mikro-orm/core';
import { Booking } from '../bookings/booking.entity';
import { References } from '../database/row';

/** Made by a booking's first message. Its row lock puts the messages in one order. */
@Entity()
@Index({
  name: 'thread_waiting',
  expression:
    'create index thread_waiting on thread (waiting_since, booking_id) where waiting_since is not null',
})
@Index({
  name: 'thread_answered',
  expression:
    'create index thread_answered on thread (last_message_at, booking_id) where waiting_since is null',
})
export class Thread {
  @References(() => Booking, { primary: true })
  bookingId!: string;

  @Property({ type: 'integer' })
  lastSeq!: number;

  @Property({ type: 'timestamptz' })
  lastMessageAt!: Date;

  /** When the first message that has no answer yet was sent. */
  @Property({ type: 'timestamptz', nullable: true })
  waitingSince!: Date | null;

  @Property({ type: 'integer' })
  memberUnread!: number;

  @Property({ type: 'integer' })
  agencyUnread!: number;

  /** The agent who last marked it as needing no answer, and when. */
  @Property({ type: 'text', nullable: true })
  closedBy!: string | null;

  @Property({ type: 'timestamptz', nullable: true })
  closedAt!: Date | null;
}
