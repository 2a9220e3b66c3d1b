import {
  splitLatinName,
  tripStatusAt,
  type BookingDto,
  type CancellationDto,
  type PaymentDto,
  type RefundDto,
  type TravellerDto,
} from '@travel-booking/contract';
import type { Booking } from './booking.entity';
import type { Payment } from './payment.entity';
import type { Refund } from './refund.entity';
import type { Traveller } from './traveller.entity';

/** What hangs on one booking, each list in order. */
export interface BookingParts {
  travellers: Traveller[];
  payments: Payment[];
  refunds: Refund[];
}

export function toTravellerDto({
  id,
  nameLatin,
  familyName,
  birthDate,
}: Pick<
  Traveller,
  'id' | 'nameLatin' | 'familyName' | 'birthDate'
>): TravellerDto {
  return {
    id,
    nameLatin,
    familyName,
    givenName: splitLatinName(nameLatin, familyName).given,
    birthDate,
  };
}

export function toPaymentDto(payment: Payment): PaymentDto {
  const {
    id,
    bookingId,
    amountYen,
    status,
    method,
    failure,
    gatewayRef,
    paidAt,
  } = payment;
  return {
    id,
    bookingId,
    amountYen,
    status,
    method,
    failure,
    gatewayRef,
    paidAt: paidAt?.toISOString() ?? null,
  };
}

export function toRefundDto(refund: Refund): RefundDto {
  const {
    id,
    paymentId,
    amountYen,
    status,
    reason,
    method,
    createdAt,
    completedAt,
  } = refund;
  return {
    id,
    paymentId,
    amountYen,
    status,
    reason,
    method,
    createdAt: createdAt.toISOString(),
    completedAt: completedAt?.toISOString() ?? null,
  };
}

function toCancellationDto(booking: Booking): CancellationDto {
  const neverPaid = booking.confirmedAt === null;
  // An overdue hold reads as expired even in the moment before it is swept.
  const cancelledAt =
    booking.cancelledAt ?? booking.holdExpiresAt ?? booking.createdAt;
  return {
    reason: booking.cancelReason ?? 'expired',
    cancelledAt: cancelledAt.toISOString(),
    neverPaid,
    feeYen: booking.cancellationFeeYen,
    refundYen: neverPaid ? 0 : booking.totalYen - booking.cancellationFeeYen,
  };
}

export function toBookingDto(
  booking: Booking,
  { travellers, payments, refunds }: BookingParts,
  now: Date,
): BookingDto {
  const { holdExpiresAt, contactEmail, contactPhone } = booking;
  const status = tripStatusAt(booking, now);
  const payment = payments.find(({ accepted }) => accepted) ?? payments.at(-1);
  return {
    id: booking.id,
    number: booking.number,
    userId: booking.userId,
    productId: booking.productId,
    departureId: booking.departureId,
    channel: booking.channel,
    status,
    adults: booking.adults,
    children: booking.children,
    basePricePerAdult: booking.basePricePerAdult,
    basePricePerChild: booking.basePricePerChild,
    pricePerAdult: booking.pricePerAdult,
    pricePerChild: booking.pricePerChild,
    totalYen: booking.totalYen,
    holdExpiresAt: holdExpiresAt?.toISOString() ?? null,
    holdSecondsLeft:
      status === 'held' && holdExpiresAt
        ? Math.ceil((holdExpiresAt.getTime() - now.getTime()) / 1000)
        : null,
    departureDate: booking.departureDate,
    startsAt: booking.startsAt.toISOString(),
    endsAt: booking.endsAt.toISOString(),
    timeZone: booking.timeZone,
    product: booking.product,
    options: {
      outboundLeg: booking.outboundLeg,
      returnLeg: booking.returnLeg,
      roomPlan: booking.roomPlan,
      seatPreference: booking.seatPreference,
      request: booking.request,
    },
    terms: booking.terms,
    travellers: travellers.map(toTravellerDto),
    contact:
      contactEmail && contactPhone
        ? { email: contactEmail, phone: contactPhone }
        : null,
    payment: payment ? toPaymentDto(payment) : null,
    refunds: refunds.map(toRefundDto),
    cancellation: status === 'cancelled' ? toCancellationDto(booking) : null,
    createdBy: booking.createdBy,
    createdAt: booking.createdAt.toISOString(),
  };
}
