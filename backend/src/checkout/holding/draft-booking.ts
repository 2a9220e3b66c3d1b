import {
  addDays,
  AGENCY_ZONE,
  feeScheduleOf,
  instantInZone,
  partyTotal,
  type BookingChannel,
  type Party,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Booking } from '../../bookings/booking.entity';
import { newBookingNumber } from './booking-number';
import type { OfferCopy } from './hold-statements';

export interface HoldRequest extends Party {
  departureId: string;
  userId: string;
  createdBy: string;
  channel: BookingChannel;
  requestKey: string | null;
  /** The total that was shown. */
  totalYen?: number;
}

/** A held booking with the default choices. */
export function draftBooking(
  request: HoldRequest,
  offer: OfferCopy,
  createdAt: Date,
  holdExpiresAt: Date,
): Booking {
  const { product, terms, date, timeZone, pricePerAdult, pricePerChild } =
    offer;
  return {
    id: randomUUID(),
    number: newBookingNumber(),
    userId: request.userId,
    productId: product.id,
    departureId: request.departureId,
    channel: request.channel,
    status: 'held',
    adults: request.adults,
    children: request.children,
    basePricePerAdult: pricePerAdult,
    basePricePerChild: pricePerChild,
    pricePerAdult,
    pricePerChild,
    totalYen: partyTotal(offer, request),
    holdExpiresAt,
    departureDate: date,
    // The itinerary, written on confirmation, sets the exact span.
    startsAt: instantInZone(date, '00:00', AGENCY_ZONE),
    endsAt: instantInZone(
      addDays(date, product.checkInDay + product.nights),
      '00:00',
      AGENCY_ZONE,
    ),
    timeZone,
    product,
    outline: offer.outline,
    terms: {
      ...terms,
      schedule: feeScheduleOf({
        ...product,
        cancellationSchedule: terms.schedule,
      }),
    },
    outboundLeg: offer.outboundLeg,
    returnLeg: offer.returnLeg,
    roomPlan: offer.roomPlan,
    seatPreference: 'none',
    request: '',
    contactEmail: null,
    contactPhone: null,
    confirmedAt: null,
    cancelledAt: null,
    cancelReason: null,
    cancellationFeeYen: 0,
    requestKey: request.requestKey,
    createdBy: request.createdBy,
    createdAt,
    updatedBy: null,
    updatedAt: null,
  };
}
