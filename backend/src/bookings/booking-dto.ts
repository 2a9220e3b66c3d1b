import {
  splitLatinName,
  tripStatusAt,
  type BookedOptionsDto,
  type BookingDto,
  type LegDirection,
  type CancellationDto,
  type ChangeDto,
  type PaymentDto,
  type RefundDto,
  type TravellerDto,
} from '@travel-booking/contract';
import type { Booking } from './booking.entity';
import type { Traveller } from './traveller.entity';
import { liveChange } from './trip-plan';

/** What hangs on one booking. */
export interface BookingParts {
  travellers: Omit<TravellerDto, 'givenName'>[];
  payment: PaymentDto | null;
  checkingPayment: boolean;
  refunds: RefundDto[];
  cancelledLegs: LegDirection[];
}

const NOTHING_YET: BookingParts = {
  travellers: [],
  payment: null,
  checkingPayment: false,
  refunds: [],
  cancelledLegs: [],
};

export function withGivenName<
  Named extends Pick<Traveller, 'nameLatin' | 'familyName'>,
>(person: Named): Named & { givenName: string } {
  return {
    ...person,
    givenName: splitLatinName(person.nameLatin, person.familyName).given,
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

function secondsUntil(end: Date, now: Date): number {
  return Math.ceil((end.getTime() - now.getTime()) / 1000);
}

export function feesOf(booking: Booking): number {
  return booking.changeFeesYen + booking.cancellationFeeYen;
}

function toOptionsDto(booking: Booking): BookedOptionsDto {
  return {
    outboundLeg: booking.outboundLeg,
    returnLeg: booking.returnLeg,
    roomPlan: booking.roomPlan,
    returnDaysLater: booking.returnDaysLater,
    seatPreference: booking.seatPreference,
    request: booking.request,
    arrivalTime: booking.arrivalTime,
  };
}

export function toBookingDto(
  booking: Booking,
  now: Date,
  {
    travellers,
    payment,
    checkingPayment,
    refunds,
    cancelledLegs,
  }: BookingParts = NOTHING_YET,
): BookingDto {
  const { holdExpiresAt, contactEmail, contactPhone } = booking;
  const status = tripStatusAt(booking, now);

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
    infants: booking.infants,
    rooms: booking.rooms,
    basePricePerAdult: booking.basePricePerAdult,
    basePricePerChild: booking.basePricePerChild,
    pricePerAdult: booking.rooms[0].pricePerAdult,
    pricePerChild: booking.rooms[0].pricePerChild,
    totalYen: booking.totalYen,
    feesYen: feesOf(booking),
    holdExpiresAt: holdExpiresAt?.toISOString() ?? null,
    holdSecondsLeft:
      status === 'held' && holdExpiresAt
        ? secondsUntil(holdExpiresAt, now)
        : null,
    departureDate: booking.departureDate,
    startsAt: booking.startsAt.toISOString(),
    endsAt: booking.endsAt.toISOString(),
    timeZone: booking.timeZone,
    product: booking.product,
    options: toOptionsDto(booking),
    cancelledLegs,
    terms: booking.terms,
    travellers: travellers.map(withGivenName),
    contact:
      contactEmail && contactPhone
        ? { email: contactEmail, phone: contactPhone }
        : null,
    payment,
    checkingPayment,
    refunds,
    cancellation: status === 'cancelled' ? toCancellationDto(booking) : null,
    history: booking.history,
    createdBy: booking.createdBy,
    createdAt: booking.createdAt.toISOString(),
  };
}

/** Null when the booking has no quote that can still be confirmed. */
export function toChangeDto(
  booking: Booking,
  now: Date,
  payment: PaymentDto | null = null,
): ChangeDto | null {
  const change = liveChange(booking, now);
  if (!change) return null;
  const { adults, children, infants, rooms, totalYen } = change.plan;
  return {
    id: change.id,
    totalYen,
    feePercent: change.feePercent,
    feeYen: change.feeYen,
    dueYen: change.dueYen,
    expiresAt: booking.changeExpiresAt!.toISOString(),
    secondsLeft: secondsUntil(booking.changeExpiresAt!, now),
    settledByAgent: change.settledByAgent,
    voidedTickets: change.voidedTickets,
    payment,
    after: {
      adults,
      children,
      infants,
      rooms,
      options: toOptionsDto({ ...booking, ...change.plan }),
      travellers: change.travellers.map(
        ({ id, bookingId, nameLatin, familyName, birthDate, kind, room }) =>
          withGivenName({
            id,
            bookingId,
            nameLatin,
            familyName,
            birthDate,
            kind,
            room,
          }),
      ),
    },
  };
}
