import {
  assignRooms,
  partySize,
  splitLatinName,
  ticketName,
  travellerKinds,
  travellerProblems,
  type TravellerInputDto,
  type TravellerNameDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Booking } from '../../bookings/booking.entity';
import type { Traveller } from '../../bookings/traveller.entity';
import { invalidInput } from '../../common/api-error';
import { refuseProblems } from '../checkout-error';

export function nameColumns({
  nameLatin,
  familyName,
}: TravellerNameDto): Pick<
  Traveller,
  'nameLatin' | 'familyName' | 'ticketName'
> {
  return {
    nameLatin,
    familyName: splitLatinName(nameLatin, familyName).family,
    ticketName: ticketName(nameLatin),
  };
}

/** The people of a new or held booking, each in a room. Refuses those who don't fit its party. */
export function travellerRows(
  people: TravellerInputDto[],
  booking: Booking,
  now: Date,
): Traveller[] {
  const size = partySize(booking) + booking.infants;
  if (people.length !== size)
    throw invalidInput({
      travellers: `${people.length < size ? 'too_few' : 'too_many'}:${size}`,
    });
  const party = { ...booking, infantAgeLimit: booking.product.infantAgeLimit };
  refuseProblems(travellerProblems(people, party, now));
  const kinds = travellerKinds(people, party);
  const rooms = assignRooms(
    people.map(({ room }, position) => ({ room, kind: kinds[position] })),
    booking.rooms,
  );
  return people.map((person, position) => ({
    ...nameColumns(person),
    id: randomUUID(),
    bookingId: booking.id,
    position,
    birthDate: person.birthDate,
    kind: kinds[position],
    room: rooms[position],
    priceDifferences: {},
  }));
}

/** Refuses a room that was asked for and has no place for that person. */
export function requireRoomsAsAsked(
  asked: Pick<TravellerInputDto, 'room'>[],
  given: Pick<Traveller, 'room'>[],
): void {
  const refused = asked.flatMap(({ room }, position) =>
    room === undefined || room === given[position].room
      ? []
      : [[`travellers.${position}.room`, 'room_mismatch']],
  );
  refuseProblems(Object.fromEntries(refused));
}
