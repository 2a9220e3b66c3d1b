import {
  boardedLeg,
  hasLegLeft,
  hasSetOff,
  type CheckoutErrorCode,
  type DepartureOfferDto,
  type LegDirection,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { OpenChange } from '../../bookings/trip-plan';
import type { TripTicket } from './trip-tickets';

export interface TripState {
  booking: Booking;
  cancelledLegs: LegDirection[];
  tickets: TripTicket[];
  now: Date;
}

/** Why a member can't make this change by themselves. A leg whose run is cancelled may always change. */
export function whyNotByMember(
  { plan, changedLegs, changesOutset }: OpenChange,
  { booking, cancelledLegs, tickets, now }: TripState,
): CheckoutErrorCode | null {
  const { departureDate, outboundLeg } = booking;
  const hasLeft = (leg: Booking['outboundLeg']): boolean =>
    leg !== null && hasLegLeft(leg, departureDate, now);
  const isUnderWay =
    !cancelledLegs.includes('outbound') &&
    hasSetOff(outboundLeg, departureDate, now);
  if (isUnderWay && changesOutset) return 'trip_started';
  for (const direction of changedLegs) {
    if (hasLeft(plan[`${direction}Leg`])) return 'leg_departed';
    if (cancelledLegs.includes(direction)) continue;
    if (hasLeft(booking[`${direction}Leg`])) return 'leg_departed';
    if (
      tickets.some((one) => one.direction === direction && !one.addedByMember)
    )
      return 'leg_ticketed';
  }
  return null;
}

/** Whether each new run is still to go at its quoted times. `offer` is narrowed to the change's choices. */
export function runsAsQuoted(
  { plan, changedLegs }: OpenChange,
  offer: DepartureOfferDto,
): boolean {
  return changedLegs.every((direction) => {
    const quoted = plan[`${direction}Leg`]!;
    const [run] = offer[`${direction}Legs`];
    if (!run || run.status === 'cancelled') return false;
    const ridden = boardedLeg(run, quoted.fromName, quoted.toName);
    return (
      ridden.departureTime === quoted.departureTime &&
      ridden.arrivalTime === quoted.arrivalTime
    );
  });
}
