import { Entity, Index, Property, Unique } from '@mikro-orm/core';
import type { NoticeKind } from '@travel-booking/contract';
import { Booking } from '../bookings/booking.entity';
import { References, Row } from '../database/row';
import { User } from '../users/user.entity';

@Entity()
@Index({ properties: ['userId', 'sentAt', 'id'] })
@Index({
  name: 'notice_unread',
  expression:
    'create index notice_unread on notice (user_id) where read_at is null',
})
@Unique({
  name: 'notice_once',
  expression:
    'create unique index notice_once on notice (user_id, dedupe_key, booking_id) nulls not distinct where dedupe_key is not null',
})
export class Notice extends Row {
  @References(() => User)
  userId!: string;

  @References(() => Booking, { nullable: true })
  bookingId!: string | null;

  @Property({ type: 'text' })
  kind!: NoticeKind;

  @Property({ type: 'text' })
  title!: string;

  @Property({ type: 'text' })
  body!: string;

  /** Null where it is the same in both languages. */
  @Property({ type: 'text', nullable: true })
  titleJa!: string | null;

  @Property({ type: 'text', nullable: true })
  bodyJa!: string | null;

  @Property({ type: 'text', nullable: true })
  dedupeKey!: string | null;

  @Property({ type: 'boolean' })
  pushed!: boolean;

  @Property({ type: 'timestamptz', index: true })
  sentAt!: Date;

  @Property({ type: 'timestamptz', nullable: true })
  readAt!: Date | null;
}
