import type {
  PaymentFailure,
  PaymentMethod,
  PaymentStatus,
  RefundReason,
  RefundStatus,
} from './booking-codes';

export class PaymentDto {
  id!: string;
  bookingId!: string;
  amountYen!: number;
  /** How much of it has been returned so far; `refunded` may mean a part. */
  refundedYen!: number;
  status!: PaymentStatus;
  method!: PaymentMethod;
  /** Why the status is `failed`. */
  failure!: PaymentFailure | null;
  gatewayRef!: string | null;
  paidAt!: string | null;
}

export class RefundDto {
  id!: string;
  paymentId!: string;
  amountYen!: number;
  status!: RefundStatus;
  reason!: RefundReason;
  /** A refund of money taken elsewhere is made by an agent. */
  method!: PaymentMethod;
  createdAt!: string;
  completedAt!: string | null;
}
