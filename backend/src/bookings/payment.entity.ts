import { Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type {
  PaymentFailure,
  PaymentMethod,
  PaymentStatus,
} from '@travel-booking/contract';
import { References, Row } from '../database/row';
import { Booking } from './booking.entity';

/** One attempt to pay. Its id is the payment's id at the gateway too. */
@Entity()
@Index({
  name: 'payment_one_open',
  expression:
    "create unique index payment_one_open on payment (booking_id) where status = 'pending'",
})
@Index({
  name: 'payment_due',
  expression:
    'create index payment_due on payment (next_check_at) where next_check_at is not null',
})
export class Payment extends Row {
  @References(() => Booking, { index: true })
  bookingId!: string;

  @Property({ type: 'integer' })
  amountYen!: number;

  @Property({ type: 'text' })
  status!: PaymentStatus;

  @Property({ type: 'text' })
  method!: PaymentMethod;

  @Property({ type: 'text', nullable: true })
  failure: PaymentFailure | null = null;

  @Property({ type: 'text', nullable: true })
  gatewayRef: string | null = null;

  /** The quoted change that it is for; null for the booking itself. */
  @Property({ type: 'uuid', nullable: true })
  changeId: string | null = null;

  /** It bought what it was for. Any other money is refunded whole. */
  @Property({ type: 'boolean' })
  accepted: boolean & Opt = false;

  /** When to ask the gateway about it; null once the gateway has said its last word. */
  @Property({ type: 'timestamptz', nullable: true })
  nextCheckAt: Date | null = null;

  @Property({ type: 'timestamptz', nullable: true })
  paidAt: Date | null = null;

  @Property({ type: 'timestamptz' })
  createdAt!: Date;
}
