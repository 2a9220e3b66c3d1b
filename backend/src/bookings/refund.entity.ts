import { Check, Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type {
  PaymentMethod,
  RefundReason,
  RefundStatus,
} from '@travel-booking/contract';
import { References, Row } from '../database/row';
import { Booking } from './booking.entity';
import { Payment } from './payment.entity';

/** Money owed back from one payment. */
@Entity()
@Check({ name: 'refund_amount', expression: 'amount_yen > 0' })
@Index({ name: 'refund_by_status', properties: ['status', 'createdAt', 'id'] })
@Index({
  name: 'refund_due',
  expression:
    'create index refund_due on refund (next_attempt_at) where next_attempt_at is not null',
})
export class Refund extends Row {
  @References(() => Booking, { index: true })
  bookingId!: string;

  @References(() => Payment, { index: true })
  paymentId!: string;

  @Property({ type: 'integer' })
  amountYen!: number;

  @Property({ type: 'text' })
  reason!: RefundReason;

  @Property({ type: 'text' })
  method!: PaymentMethod;

  @Property({ type: 'text' })
  status: RefundStatus & Opt = 'pending';

  @Property({ type: 'integer' })
  attempts: number & Opt = 0;

  /** Null once it has succeeded, and for a refund that an agent makes. */
  @Property({ type: 'timestamptz', nullable: true })
  nextAttemptAt: Date | null = null;

  @Property({ type: 'timestamptz' })
  createdAt!: Date;

  @Property({ type: 'timestamptz', nullable: true })
  completedAt: Date | null = null;

  @Property({ type: 'text', nullable: true })
  completedBy: string | null = null;
}
