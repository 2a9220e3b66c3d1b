import {
  addDays,
  AGENCY_ZONE,
  feeScheduleOf,
  instantInZone,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Booking } from '../../bookings/booking.entity';
import { planTrip } from '../planning/trip-planning';
import { newBookingNumber } from './booking-number';
import type { HoldRequest, OfferCopy } from './hold-prospect';

/** A held booking with no names yet. Refuses choices and rooms that make no trip. */
export function draftBooking(
  request: HoldRequest,
  { offer, product, terms, timeZone, outline, conditions }: OfferCopy,
  hold: Pick<Booking, 'createdAt' | 'holdExpiresAt' | 'holdSlot'>,
): Booking {
  const { adults, children, infants = 0, rooms, options = {} } = request;
  const { date, pricePerAdult, pricePerChild } = offer.departure;
  const party = { adults, children, infants };
  return {
    ...planTrip(offer, { party, options, rooms }),
    ...hold,
    id: randomUUID(),
    number: newBookingNumber(),
    userId: request.userId,
    productId: product.id,
    departureId: request.departureId,
    channel: request.channel,
    status: 'held',
    basePricePerAdult: pricePerAdult,
    basePricePerChild: pricePerChild,
    holdId: randomUUID(),
    departureDate: date,
    // The itinerary, written on confirmation, sets the exact span.
    startsAt: instantInZone(date, '00:00', AGENCY_ZONE),
    endsAt: instantInZone(
      addDays(
        date,
        product.checkInDay + product.nights + offer.returnDaysLater,
      ),
      '00:00',
      AGENCY_ZONE,
    ),
    timeZone,
    product,
    outline,
    conditions,
    terms: {
      ...terms,
      schedule: feeScheduleOf({
        ...product,
        cancellationSchedule: terms.schedule,
      }),
    },
    seatPreference: options.seatPreference ?? 'none',
    request: options.request ?? '',
    arrivalTime: options.arrivalTime ?? null,
    contactEmail: null,
    contactPhone: null,
    confirmedAt: null,
    cancelledAt: null,
    cancelReason: null,
    cancellationFeeYen: 0,
    changeFeesYen: 0,
    openChange: null,
    changeExpiresAt: null,
    history: [],
    requestKey: request.attempt?.key ?? null,
    requestFingerprint: request.attempt?.fingerprint ?? null,
    firstTryId: request.firstTryId ?? null,
    createdBy: request.createdBy,
    updatedBy: null,
    updatedAt: null,
  };
}
