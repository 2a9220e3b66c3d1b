import { cheapestOptions } from '@travel-booking/contract';
import fc from 'fast-check';
import { leg, offer, plan } from '../../../test/offers';
import { ownPicks, settleTrip, wishesOf } from './settle-trip';

const TWO = { adults: 2, children: 0, infants: 0 };
const YOKOHAMA = {
  name: 'Shin-Yokohama',
  nameJa: null,
  time: '13:48',
  use: 'board',
} as const;

const day = (left: Record<string, number> = {}) =>
  offer({
    outboundLegs: [
      leg('08:00', '08:00', '10:15', { isDefault: true }),
      leg('13:30', '13:30', '15:45', { extraPerAdult: 500, stops: [YOKOHAMA] }),
      leg('14:00', '14:00', '16:15', { extraPerAdult: 700 }),
    ].map((each) => ({ ...each, seatsLeft: left[each.id] ?? null })),
    roomPlans: [
      plan('twin', {
        isDefault: true,
        amountsByGuests: [{ guests: 1, perAdult: 4000, perChild: 4000 }],
      }),
      plan('family', { meals: 'breakfast', sleeps: 4, extraPerAdult: 3000 }),
    ].map((each) => ({ ...each, roomsLeft: left[each.id] ?? null })),
  });

it('keeps what is wanted, and prices each room as it is filled', () => {
  const wanted = {
    outboundLegId: '13:30',
    outboundFrom: YOKOHAMA.name,
    roomPlanId: 'twin',
  };
  expect(settleTrip(day(), { ...TWO, adults: 3 }, wanted)).toMatchObject({
    options: wanted,
    quote: {
      totalYen: 2 * 30_500 + 34_500,
      outboundLeg: { departureTime: '13:48' },
    },
    replaced: [],
  });
});

it('puts a train of the same time of day in place of a full one, and says so', () => {
  expect(
    settleTrip(day({ '13:30': 1 }), TWO, { outboundLegId: '13:30' }),
  ).toMatchObject({
    options: { outboundLegId: '14:00' },
    replaced: ['outboundLegId'],
  });
});

it('among equally cheap trains takes the nearest to the full one, as search does, not the first of the day', () => {
  const times = ['06:02', '08:17', '08:21', '12:02', '15:32', '16:00'];
  const busy = offer({
    outboundLegs: times.map((time) =>
      leg(time, time, '19:00', {
        isDefault: time === '08:21',
        seatsLeft: ['08:21', '16:00'].includes(time) ? 0 : null,
      }),
    ),
  });
  const taken = (outboundLegId?: string) =>
    settleTrip(busy, TWO, { outboundLegId })?.options.outboundLegId;
  expect(cheapestOptions(busy, TWO)?.outboundLegId).toBe('08:17');
  expect([taken(), taken('08:21'), taken('16:00')]).toEqual([
    '08:17',
    '08:17',
    '15:32',
  ]);
});

it('never moves the party to another station in silence', () => {
  const wanted = { outboundFrom: YOKOHAMA.name };
  expect(settleTrip(day(), TWO, wanted)?.options).toMatchObject({
    ...wanted,
    outboundLegId: '13:30',
  });
  expect(settleTrip(day({ '13:30': 0 }), TWO, wanted)?.replaced).toEqual([
    'outboundLegId',
  ]);
});

it('moves a party that has outgrown its one room to a larger one', () => {
  expect(
    settleTrip(
      day(),
      { ...TWO, children: 1, rooms: 1 },
      { roomPlanId: 'twin' },
    ),
  ).toMatchObject({
    options: { roomPlanId: 'family', roomCount: 1 },
    replaced: ['roomPlanId'],
  });
});

it('takes to another date only what was chosen over the cheapest', () => {
  const full = day({ '08:00': 0 });
  const picks = ownPicks(full, TWO, {
    outboundLegId: '13:30',
    roomPlanId: 'family',
  });
  expect(picks).toEqual({ roomPlanId: 'family' });
  expect(wishesOf(full, picks)).toEqual({
    meals: ['breakfast'],
    timeOfDay: [],
    returnTimeOfDay: [],
  });
});

it('finds a trip that can be held whenever search does, whatever is wanted', () => {
  const maybe = (...values: string[]) => fc.constantFrom(undefined, ...values);
  const stock = fc.dictionary(
    fc.constantFrom('08:00', '13:30', '14:00', 'twin', 'family'),
    fc.nat(4),
  );
  const party = fc.record({
    adults: fc.integer({ min: 1, max: 4 }),
    children: fc.nat(2),
    infants: fc.nat(2),
    rooms: fc.constantFrom(undefined, 1, 2),
  });
  const wanted = fc.record({
    outboundLegId: maybe('08:00', '13:30', 'withdrawn'),
    outboundFrom: maybe(YOKOHAMA.name, 'Ueno'),
    roomPlanId: maybe('twin', 'family', 'withdrawn'),
  });
  fc.assert(
    fc.property(stock, party, wanted, (left, who, options) => {
      const found = cheapestOptions(day(left), who, { roomCount: who.rooms });
      expect(settleTrip(day(left), who, options)?.quote.short).toEqual(
        found ? [] : undefined,
      );
      expect(settleTrip(day(left), who, {})?.options ?? null).toEqual(found);
    }),
    { seed: 5 },
  );
});
