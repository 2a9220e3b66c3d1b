import type { FilterQuery } from '@mikro-orm/core';
import type { BookingStatus, TripGroup } from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';

const PAID: BookingStatus[] = ['confirmed', 'in_travel', 'completed'];

/** A hold that the member walked away from is no trip. */
export const LISTED: FilterQuery<Booking> = {
  $or: [{ cancelReason: null }, { cancelReason: { $ne: 'released' } }],
};

export function liveAt(now: Date): FilterQuery<Booking> {
  return { status: PAID, endsAt: { $gt: now } };
}

/** `tripGroupAt` as a query. It goes by dates, since a stored status can be a minute behind. */
export function inGroupAt(group: TripGroup, now: Date): FilterQuery<Booking> {
  const filters: Record<TripGroup, FilterQuery<Booking>> = {
    upcoming: { status: PAID, startsAt: { $gt: now } },
    in_travel: { status: PAID, startsAt: { $lte: now }, endsAt: { $gt: now } },
    past: { status: PAID, endsAt: { $lte: now } },
    held: { status: 'held', holdExpiresAt: { $gt: now } },
    cancelled: {
      $or: [
        { status: 'cancelled' },
        { status: 'held', holdExpiresAt: { $lte: now } },
      ],
    },
  };
  return filters[group];
}
