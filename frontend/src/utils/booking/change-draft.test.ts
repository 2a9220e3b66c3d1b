import { partyOfRooms, roomProblems } from '@travel-booking/contract';
import fc from 'fast-check';
import { leg, plan } from '../../../test/offers';
import { draftFrom, requestFor, withGuest, withoutGuest } from './change-draft';
import { roomsOfGuests } from './trip-picks';

const person = (id, kind, room) => ({
  id,
  nameLatin: id,
  familyName: id,
  birthDate: '1990-01-01',
  kind,
  room,
});
const TRIP = {
  options: {
    outboundLeg: leg('Nozomi 21', '09:30', '11:45'),
    returnLeg: leg('Nozomi 40', '17:00', '19:15', { direction: 'return' }),
    roomPlan: plan('Twin'),
    returnDaysLater: 0,
  },
  travellers: [
    person('HANA', 'adult', 0),
    person('KEN', 'adult', 1),
    person('MIO', 'child', 1),
  ],
};

test('an untouched draft asks for nothing, and another station for that way alone', () => {
  const draft = draftFrom(TRIP);
  expect(requestFor(TRIP, draft)).toBeUndefined();
  draft.options.outboundFrom = 'Shinagawa';
  expect(requestFor(TRIP, draft)).toEqual({
    options: {
      outboundLegId: 'Nozomi 21',
      outboundFrom: 'Shinagawa',
      outboundTo: 'Kyoto',
    },
  });
});

test('dropping the only guest of a room gives that room up', () => {
  const draft = draftFrom(TRIP);
  expect(
    requestFor(TRIP, {
      ...draft,
      guests: withoutGuest(draft.guests, draft.guests[0], 2),
    }),
  ).toMatchObject({
    removeTravellerIds: ['HANA'],
    rooms: [{ adults: 1, children: 1, infants: 0 }],
    travellerRooms: [
      { id: 'KEN', room: 0 },
      { id: 'MIO', room: 0 },
    ],
  });
});

test('a child whose room-mate drops out is not left alone', () => {
  const guests = [person('AKI', 'adult', 0), ...TRIP.travellers];
  expect(roomsOfGuests(withoutGuest(guests, guests[2], 2))).toEqual([
    { adults: 1, children: 1, infants: 0 },
    { adults: 1, children: 0, infants: 0 },
  ]);
});

test('whoever comes and goes, the rooms can be booked', () => {
  const step = fc.oneof(fc.constantFrom('adult', 'child', 'infant'), fc.nat());
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 12 }),
      fc.integer({ min: 1, max: 4 }),
      (steps, sleeps) => {
        let guests = [person('HANA', 'adult', 0)];
        for (const next of steps) {
          const leaver = guests[Number(next) % guests.length];
          const staying = guests.filter((guest) => guest !== leaver);
          if (typeof next === 'string')
            guests = withGuest(guests, person('NEW', next, 0), sleeps);
          else if (staying.some(({ kind }) => kind === 'adult'))
            guests = withoutGuest(guests, leaver, sleeps);
          const rooms = roomsOfGuests(guests);
          expect(guests.every(({ room }) => room >= 0)).toBe(true);
          expect(roomProblems(rooms, partyOfRooms(rooms), sleeps)).toEqual({});
        }
      },
    ),
    { seed: 17 },
  );
});
