import {
  addDays,
  DAY_PART_HOURS,
  DAY_PARTS,
  datesOfMonth,
  hasRoomFor,
  isOnSale,
  MARKETS,
  MEAL_PLANS,
  partyTotal,
  SEARCH_SORTS,
  type Facility,
  type PriceCalendarDayDto,
  type ProductSearchQueryDto,
  type ProductType,
  type SearchResultDto,
} from '@travel-booking/contract';
import fc from 'fast-check';
import {
  catalogFixtures,
  type TripFixture,
} from '../../../test/support/catalog-fixtures';
import { startTestApp, type TestApp } from '../../../test/support/test-app';
import type { Departure, DepartureArea, Destination } from '../entities';

const SEED = 20270110;
const FIRST_DATE = '2027-01-08';
const TYPES: ProductType[] = [
  'stay',
  'stay_rail',
  'stay_flight',
  'flight',
  'hotel',
];
const SOME_FACILITIES: Facility[] = ['wifi', 'hot_spring', 'pool'];

type Sold = TripFixture & { departures: Departure[] };
type Query = ProductSearchQueryDto & { adults: number; children: number };

let app: TestApp;
let places: Destination[];
let areas: DepartureArea[];
const catalog: Sold[] = [];

const dayOffset = fc.integer({ min: 0, max: 12 });
const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, arbitrary);

const productPlans = fc.record({
  type: fc.constantFrom(...TYPES),
  place: fc.nat(3),
  area: fc.nat(1),
  nights: fc.integer({ min: 1, max: 2 }),
  published: fc.nat(9).map((roll) => roll > 0),
  meals: fc.constantFrom(...MEAL_PLANS),
  facilities: fc.subarray(SOME_FACILITIES),
  leaves: fc.constantFrom(
    '06:00',
    '08:59',
    '09:00',
    '12:00',
    '16:59',
    '17:00',
    '23:59',
  ),
  departures: fc.uniqueArray(
    fc.record({
      offset: dayOffset,
      // Few prices, so that ties are common.
      pricePerAdult: fc.constantFrom(30_000, 40_000, 50_000),
      pricePerChild: fc.constantFrom(0, 20_000, 40_000),
      seatsHeld: fc.nat(4),
      seatsSold: fc.nat(4),
    }),
    { minLength: 1, maxLength: 8, selector: ({ offset }) => offset },
  ),
});

beforeAll(async () => {
  app = await startTestApp({ now: '2027-01-10T03:00:00Z' });
  const make = catalogFixtures(app);
  const kansai = await make.destination({ name: 'Kansai' });
  const kyoto = await make.destination({ parentId: kansai.id });
  places = [
    kansai,
    kyoto,
    await make.destination({ name: 'Uji', parentId: kyoto.id }),
    await make.destination({ name: 'Naha' }),
  ];
  areas = [
    await make.departureArea(),
    await make.departureArea({ name: 'Osaka' }),
  ];

  for (const plan of fc.sample(productPlans, { seed: SEED, numRuns: 60 })) {
    const { type, nights, published, meals, facilities } = plan;
    const [first, ...others] = plan.departures.map(({ offset, ...rest }) => ({
      ...rest,
      date: addDays(FIRST_DATE, offset),
      seatsTotal: 8,
    }));
    const departureAreaId =
      type === 'stay' || type === 'hotel' ? null : areas[plan.area].id;
    const trip = await make.trip({
      product: {
        type,
        nights,
        published,
        destinationId: places[plan.place].id,
        departureAreaId,
      },
      accommodation: { facilities },
      roomPlan: { meals },
      outboundLeg: { departureTime: plan.leaves },
      departure: first,
    });
    const departures = [trip.departure];
    for (const other of others)
      departures.push(await make.departure(trip.product.id, other));
    catalog.push({ ...trip, departures });
  }
}, 120_000);
afterAll(() => app.close());

function isWithin(placeId: string | null, regionId: string): boolean {
  const place = places.find(({ id }) => id === placeId);
  return (
    place !== undefined &&
    (place.id === regionId || isWithin(place.parentId, regionId))
  );
}

function productMatches(
  { product, accommodation, roomPlan, outboundLeg }: Sold,
  query: Query,
) {
  const leaves = outboundLeg?.departureTime;
  return (
    product.published &&
    (!query.market || product.market === query.market) &&
    (!query.type || product.type === query.type) &&
    (!query.destinationId ||
      isWithin(product.destinationId, query.destinationId)) &&
    (!query.departureAreaId ||
      [null, query.departureAreaId].includes(product.departureAreaId)) &&
    (!query.nights || product.nights === query.nights) &&
    (!query.meals || query.meals.some((meals) => meals === roomPlan?.meals)) &&
    (query.facilities ?? []).every((facility) =>
      accommodation?.facilities.includes(facility),
    ) &&
    (!query.timeOfDay ||
      query.timeOfDay.some(
        (part) =>
          leaves &&
          leaves >= DAY_PART_HOURS[part].from &&
          leaves < DAY_PART_HOURS[part].until,
      ))
  );
}

/** Every departure that the query admits, full or not. */
function referenceDepartures(query: Query) {
  return catalog
    .filter((sold) => productMatches(sold, query))
    .flatMap(({ departures }) => departures)
    .filter(
      ({ date }) =>
        isOnSale(date, app.clock.now()) &&
        date >= (query.dateFrom ?? date) &&
        date <= (query.dateTo ?? date),
    )
    .map((departure) => ({
      id: departure.productId,
      date: departure.date,
      totalYen: partyTotal(departure, query),
      fits: hasRoomFor(departure, query),
    }))
    .filter(({ totalYen }) => totalYen <= (query.maxTotalYen ?? Infinity));
}

function referenceSearch(query: Query) {
  const ranked = referenceDepartures(query)
    .filter(({ fits }) => fits)
    .sort((a, b) => {
      const [byPrice, byDate] = [
        a.totalYen - b.totalYen,
        a.date.localeCompare(b.date),
      ];
      return (
        (query.sort === 'departure' ? byDate || byPrice : byPrice || byDate) ||
        (a.id < b.id ? -1 : 1)
      );
    });
  return ranked
    .filter((entry) => ranked.find(({ id }) => id === entry.id) === entry)
    .map(({ id, date, totalYen }) => ({ id, date, totalYen }));
}

const filters = () =>
  fc.record({
    market: sometimes(fc.constantFrom(...MARKETS)),
    type: sometimes(fc.constantFrom(...TYPES)),
    destinationId: sometimes(fc.constantFrom(...places.map(({ id }) => id))),
    departureAreaId: sometimes(fc.constantFrom(...areas.map(({ id }) => id))),
    adults: fc.integer({ min: 1, max: 4 }),
    children: fc.nat(3),
    nights: sometimes(fc.integer({ min: 1, max: 2 })),
    maxTotalYen: sometimes(fc.constantFrom(60_000, 100_000, 160_000)),
    meals: sometimes(fc.subarray([...MEAL_PLANS], { minLength: 1 })),
    facilities: sometimes(
      fc.subarray(SOME_FACILITIES, { minLength: 1, maxLength: 2 }),
    ),
    timeOfDay: sometimes(fc.subarray([...DAY_PARTS], { minLength: 1 })),
  });

it('pages through the same results as a plain filter', async () => {
  const dates = fc.option(
    fc.tuple(dayOffset, fc.nat(6)).map(([start, span]) => ({
      dateFrom: addDays(FIRST_DATE, start),
      dateTo: addDays(FIRST_DATE, start + span),
    })),
    { freq: 2 },
  );
  let searchesWithResults = 0;
  await fc.assert(
    fc.asyncProperty(
      filters(),
      dates,
      fc.constantFrom(...SEARCH_SORTS),
      fc.integer({ min: 5, max: 30 }),
      async (filter, range, sort, limit) => {
        const query = { ...filter, ...range, sort, limit };
        const found: SearchResultDto[] = [];
        let cursor: string | undefined;
        do {
          const { body } = await app.guest
            .get('/products')
            .query({ ...query, cursor })
            .expect(200);
          found.push(...body.items);
          cursor = body.nextCursor;
        } while (cursor);
        if (found.length > 0) searchesWithResults++;
        expect(
          found.map(({ id, totalYen, departure }) => ({
            id,
            totalYen,
            date: departure.date,
          })),
        ).toEqual(referenceSearch(query));
      },
    ),
    { seed: SEED, numRuns: 200 },
  );
  expect(searchesWithResults).toBeGreaterThan(80);
}, 120_000);

it('prices each day of the calendar as a plain filter does', async () => {
  await fc.assert(
    fc.asyncProperty(filters(), async (filter) => {
      const { body } = await app.guest
        .get('/price-calendar')
        .query({ ...filter, month: '2027-01' })
        .expect(200);
      const departures = referenceDepartures(filter);
      const expected = datesOfMonth('2027-01').map((day) => {
        const leaving = departures.filter(({ date }) => date === day);
        const totals = leaving
          .filter(({ fits }) => fits)
          .map(({ totalYen }) => totalYen);
        if (totals.length > 0) return Math.min(...totals);
        return leaving.length > 0 ? 'sold_out' : 'no_departure';
      });
      expect(
        body.days.map(
          (day: PriceCalendarDayDto) => day.lowestTotalYen ?? day.state,
        ),
      ).toEqual(expected);
    }),
    { seed: SEED, numRuns: 80 },
  );
}, 120_000);
