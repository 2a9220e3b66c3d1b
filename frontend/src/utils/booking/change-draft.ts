import {
  assignRooms,
  type BookingDto,
  type ChangedTripDto,
  type ChangeRequestDto,
  LEG_DIRECTIONS,
  type LegDirection,
  partySize,
  type RoomParty,
  splitParty,
  type TravellerInputDto,
  type TripOptionsDto,
} from '@travel-booking/contract';
import { roomsThatFit } from './room-prices';
import {
  type Guest,
  legOptions,
  optionsOf,
  partyOf,
  roomsOfGuests,
} from './trip-picks';

/** Someone who is being added has no id yet. */
export interface DraftGuest extends Guest, Omit<TravellerInputDto, 'room'> {
  id?: string;
}

/** The trip as the person wants it, before it has been priced. */
export interface ChangeDraft {
  options: TripOptionsDto;
  guests: DraftGuest[];
}

type Trip = Pick<BookingDto, 'options' | 'travellers'>;

/** From the trip as it is, or as a quote would make it. */
export function draftFrom(
  trip: Trip,
  after: Trip | ChangedTripDto = trip,
): ChangeDraft {
  return {
    options: optionsOf(after.options),
    guests: after.travellers.map(
      ({ id, nameLatin, familyName, birthDate, kind, room }) => ({
        ...{ nameLatin, familyName, birthDate, kind, room },
        id: trip.travellers.some((own) => own.id === id) ? id : undefined,
      }),
    ),
  };
}

function placedIn(
  guests: DraftGuest[],
  rooms: readonly RoomParty[],
): DraftGuest[] {
  const places = assignRooms(guests, rooms);
  return guests.map((guest, index) => ({ ...guest, room: places[index] }));
}

/** Closes the rooms left empty. People move only if the rooms can't stay as they are filled. */
export function lodged(
  guests: DraftGuest[],
  sleeps: number | undefined,
): DraftGuest[] {
  const inUse = [...new Set(guests.map(({ room }) => room))].sort(
    (a, b) => a - b,
  );
  const closed = guests.map((guest) => ({
    ...guest,
    room: inUse.indexOf(guest.room),
  }));
  if (!guests.some(({ kind }) => kind === 'adult')) return closed;
  return placedIn(closed, roomsThatFit(roomsOfGuests(closed), sleeps));
}

/** If that leaves children with no adult in their room, the rooms are shared out afresh. */
export function withoutGuest(
  guests: DraftGuest[],
  leaver: DraftGuest,
  sleeps: number | undefined,
): DraftGuest[] {
  const others = guests.filter((guest) => guest !== leaver);
  const roommates = others.filter(({ room }) => room === leaver.room);
  const staying = lodged(others, sleeps);
  const leavesChildren =
    leaver.kind === 'adult' &&
    roommates.length > 0 &&
    partyOf(roommates).adults === 0;
  if (!leavesChildren) return staying;
  const count = roomsOfGuests(staying).length;
  return placedIn(staying, splitParty(partyOf(staying), count));
}

/** The newcomer takes a free bed, if there is one. */
export function withGuest(
  guests: DraftGuest[],
  newcomer: Omit<DraftGuest, 'room'>,
  sleeps: number | undefined,
): DraftGuest[] {
  const free = roomsOfGuests(guests).findIndex((room) =>
    newcomer.kind === 'infant'
      ? room.adults > 0
      : partySize(room) < (sleeps ?? Infinity),
  );
  return lodged([...guests, { ...newcomer, room: Math.max(free, 0) }], sleeps);
}

/** What the draft says of one way, if that is not what the trip has. */
export function changedLeg(
  trip: Trip,
  { options }: ChangeDraft,
  direction: LegDirection,
): TripOptionsDto | undefined {
  const booked = legOptions(
    direction,
    trip.options[`${direction}Leg`],
    trip.options.returnDaysLater,
  );
  const fields = Object.keys(booked) as (keyof TripOptionsDto)[];
  if (fields.every((field) => booked[field] === options[field]))
    return undefined;
  return Object.fromEntries(fields.map((field) => [field, options[field]]));
}

/** Only what differs from the trip. Undefined when nothing does. */
export function requestFor(
  trip: Trip,
  draft: ChangeDraft,
): ChangeRequestDto | undefined {
  const { guests } = draft;
  const { roomPlanId } = draft.options;
  const options: TripOptionsDto = Object.assign(
    roomPlanId === trip.options.roomPlan?.id ? {} : { roomPlanId },
    ...LEG_DIRECTIONS.map((direction) => changedLeg(trip, draft, direction)),
  );
  const keepsPeople =
    guests.length === trip.travellers.length &&
    trip.travellers.every(({ id, room }) =>
      guests.some((guest) => guest.id === id && guest.room === room),
    );
  if (keepsPeople)
    return Object.keys(options).length > 0 ? { options } : undefined;
  return {
    options,
    rooms: roomsOfGuests(guests),
    travellerRooms: guests.flatMap(({ id, room }) =>
      id ? [{ id, room }] : [],
    ),
    addTravellers: guests.filter(({ id }) => !id),
    removeTravellerIds: trip.travellers
      .map(({ id }) => id)
      .filter((id) => !guests.some((guest) => guest.id === id)),
  };
}
