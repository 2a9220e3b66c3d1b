import {
  type BookedRoomPlanDto,
  type BookingDto,
  partyOfRooms,
  type PricedRoom,
  priceRooms,
  type RoomChoiceDto,
  roomProblems,
  type RoomParty,
  roomsFor,
} from '@travel-booking/contract';

/** Rooms of `plan` at the prices that the booking keeps for its departure and its runs. */
export function pricedAsBooked(
  { basePricePerAdult, basePricePerChild, options }: BookingDto,
  plan: BookedRoomPlanDto | null,
  rooms: readonly RoomParty[],
): PricedRoom[] {
  return priceRooms(
    { pricePerAdult: basePricePerAdult, pricePerChild: basePricePerChild },
    [options.outboundLeg, options.returnLeg],
    plan,
    rooms,
  );
}

/** The rooms as they are filled where `sleeps` allows it, or else the fewest. */
export function roomsThatFit(
  rooms: readonly RoomParty[],
  sleeps: number | undefined,
): readonly RoomParty[] {
  const party = partyOfRooms(rooms);
  const fits = Object.keys(roomProblems(rooms, party, sleeps)).length === 0;
  return fits ? rooms : roomsFor(party, sleeps);
}

/** How many rooms of a plan the party can have. Its own count too, for every plan of that kind of room. */
export function roomsAvailable(
  { options, rooms }: BookingDto,
  plans: RoomChoiceDto[],
  planId: string,
): number {
  const [wanted, booked] = [planId, options.roomPlan?.id].map((id) =>
    plans.find((plan) => plan.id === id),
  );
  if (!wanted) return rooms.length;
  return (
    (wanted.roomsLeft ?? Infinity) +
    (wanted.blockId === booked?.blockId ? rooms.length : 0)
  );
}
