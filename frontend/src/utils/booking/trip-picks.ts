import {
  type BookedOptionsDto,
  type LegDirection,
  type LegDto,
  type RoomParty,
  type TravellerKind,
  type TripOptionsDto,
} from '@travel-booking/contract';

type Ridden = Pick<LegDto, 'id' | 'fromName' | 'toName'>;

export interface Picks extends Pick<BookedOptionsDto, 'returnDaysLater'> {
  outboundLeg: Ridden | null;
  returnLeg: Ridden | null;
  roomPlan: { id: string } | null;
}

export interface Guest {
  nameLatin: string;
  kind: TravellerKind;
  room: number;
}

/** Names both stations, since to a booking one that is left out means "as it is". */
export function legOptions(
  direction: LegDirection,
  leg: Ridden | null,
  returnDaysLater: number,
): TripOptionsDto {
  if (!leg) return {};
  return {
    [`${direction}LegId`]: leg.id,
    [`${direction}From`]: leg.fromName,
    [`${direction}To`]: leg.toName,
    ...(direction === 'return' && { returnDaysLater }),
  };
}

export function optionsOf(picks: Picks): TripOptionsDto {
  return {
    ...legOptions('outbound', picks.outboundLeg, picks.returnDaysLater),
    ...legOptions('return', picks.returnLeg, picks.returnDaysLater),
    ...(picks.roomPlan && { roomPlanId: picks.roomPlan.id }),
  };
}

export function partyOf(guests: readonly Pick<Guest, 'kind'>[]): RoomParty {
  const count = (kind: TravellerKind): number =>
    guests.filter((guest) => guest.kind === kind).length;
  return {
    adults: count('adult'),
    children: count('child'),
    infants: count('infant'),
  };
}

export function roomsOfGuests(
  guests: readonly Guest[],
  count: number = Math.max(...guests.map(({ room }) => room)) + 1,
): RoomParty[] {
  return Array.from({ length: count }, (_, position) =>
    partyOf(guests.filter(({ room }) => room === position)),
  );
}
