import { leg } from '../../../test/offers';
import { ticket, trip } from '../../../test/trip-samples';
import { legLock, memberMayChange } from './change-limits';

const kyoto = (changes = {}) =>
  trip('kyoto', {
    departureDate: '2027-03-10',
    cancelledLegs: [],
    options: {
      outboundLeg: leg('Nozomi 21', '09:30', '11:45', { date: '2027-03-10' }),
      returnLeg: leg('Nozomi 40', '17:00', '19:15', {
        direction: 'return',
        day: 3,
        date: '2027-03-12',
      }),
    },
    itinerary: [
      { id: 'outbound', serviceNumber: 'Nozomi 21' },
      { id: 'return', serviceNumber: 'Nozomi 40' },
    ],
    ...changes,
  });
const at = (time) => new Date(`2027-03-${time}:00+09:00`);
const issued = [ticket('hana', null)];

test.each([
  [{}, '10T09:29', undefined],
  [{}, '10T09:30', 'departed'],
  [{ tickets: issued }, '01T12:00', 'ticketed'],
  [
    { tickets: [ticket('hana', null, { addedByMember: true })] },
    '01T12:00',
    undefined,
  ],
  [{ tickets: issued, cancelledLegs: ['outbound'] }, '10T11:00', undefined],
])(
  'the outbound train of trip %# is locked as it should be',
  (changes, time, lock) => {
    expect(legLock(kyoto(changes), 'outbound', at(time))).toBe(lock);
  },
);

test('a trip under way can change until the train home leaves', () => {
  expect(memberMayChange(kyoto(), at('12T16:59'))).toBe(true);
  expect(memberMayChange(kyoto(), at('12T17:00'))).toBe(false);
});
