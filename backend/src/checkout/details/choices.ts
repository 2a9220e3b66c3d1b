import {
  dateOfTripDay,
  partySize,
  roomsNeeded,
  type ChoiceField,
  type DepartureOfferDto,
  type LegChoiceDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { AllotmentClaim } from '../../catalog/holds/seat-hold.entity';

const COPY_OF = {
  outboundLegId: 'outboundLeg',
  returnLegId: 'returnLeg',
  roomPlanId: 'roomPlan',
} as const;

/** What choosing something writes on the booking and takes from the allotments. */
export interface Choice {
  copy: Partial<Pick<Booking, (typeof COPY_OF)[ChoiceField]>>;
  claims: AllotmentClaim[];
}

export function chosenId(
  booking: Booking,
  field: ChoiceField,
): string | undefined {
  return booking[COPY_OF[field]]?.id;
}

/** Null when the departure does not offer it. */
export function findChoice(
  offer: DepartureOfferDto,
  booking: Booking,
  field: ChoiceField,
  id: string,
): Choice | null {
  if (field === 'roomPlanId') return findRoomPlan(offer, booking, id);
  const legs: LegChoiceDto[] =
    field === 'outboundLegId' ? offer.outboundLegs : offer.returnLegs;
  const found = legs.find((leg) => leg.id === id);
  if (!found) return null;
  const { date, seatsLeft, ...leg } = found;
  return {
    copy: { [COPY_OF[field]]: leg },
    claims:
      seatsLeft === null
        ? []
        : [{ kind: 'leg', id, date, quantity: partySize(booking) }],
  };
}

function findRoomPlan(
  offer: DepartureOfferDto,
  booking: Booking,
  id: string,
): Choice | null {
  const found = offer.roomPlans.find((plan) => plan.id === id);
  if (!found) return null;
  const { roomsLeft, ...roomPlan } = found;
  const { nights, checkInDay } = booking.product;
  const claims = Array.from(
    { length: roomsLeft === null ? 0 : nights },
    (_, night): AllotmentClaim => ({
      kind: 'room',
      id,
      date: dateOfTripDay(booking.departureDate, checkInDay + night),
      quantity: roomsNeeded(booking, roomPlan.sleeps),
    }),
  );
  return { copy: { roomPlan }, claims };
}
