import {
  CHOICE_FIELDS,
  dateOfTripDay,
  legInstants,
  partySize,
  roomsNeeded,
  type ChoiceField,
  type DepartureOfferDto,
  type LegChoiceDto,
  type OptionsInputDto,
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
  /** Seats or rooms left when the offer was read; null when there is no limit. */
  left: number | null;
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
    left: seatsLeft,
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
  return { copy: { roomPlan }, left: roomsLeft, claims };
}

/** Possible on a day trip, where both ways are chosen from one day's timetable. */
export function legsOverlap({
  outboundLeg,
  returnLeg,
  departureDate,
}: Booking): boolean {
  const [out, back] = [outboundLeg, returnLeg].map(
    (leg) => leg && legInstants(leg, dateOfTripDay(departureDate, leg.day)),
  );
  return out !== null && back !== null && back.start <= out.end;
}

/** Those of a booking's choices that the departure still has room for. */
export function stillAvailable(
  booking: Booking,
  offer: DepartureOfferDto,
): OptionsInputDto {
  const entries = CHOICE_FIELDS.flatMap((field) => {
    const id = chosenId(booking, field);
    const choice = id && findChoice(offer, booking, field, id);
    return choice &&
      choice.claims.every(({ quantity }) => quantity <= (choice.left ?? 0))
      ? [[field, id]]
      : [];
  });
  return Object.fromEntries(entries);
}
