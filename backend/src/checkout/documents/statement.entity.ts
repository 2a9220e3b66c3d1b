import { Entity, Property, Unique } from '@mikro-orm/core';
import type { StatementTextDto } from '@travel-booking/contract';
import { Booking } from '../../bookings/booking.entity';
import { References, Row } from '../../database/row';

/** A booking's statement of terms. Its last row may be a consent alone, until the payment for it arrives. */
@Entity()
@Unique({ name: 'statement_once', properties: ['bookingId', 'number'] })
export class Statement extends Row {
  @References(() => Booking, { deleteRule: 'cascade' })
  bookingId!: string;

  @Property({ type: 'integer' })
  number!: number;

  @Property({ type: 'text' })
  version!: string;

  @Property({ type: 'timestamptz', nullable: true })
  agreedAt: Date | null = null;

  /** It names nobody, so it outlives an erasure as the prices do. */
  @Property({ type: 'jsonb', nullable: true })
  text: StatementTextDto | null = null;

  @Property({ type: 'timestamptz', nullable: true })
  issuedAt: Date | null = null;
}
