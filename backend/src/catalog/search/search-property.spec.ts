import {
  addDays,
  cheapestOptions,
  DAY_PARTS,
  daysBetween,
  firstDateOnSale,
  MARKETS,
  MEAL_PLANS,
  quoteTrip,
  SEARCH_SORTS,
  type PriceCalendarDayDto,
  type SearchResultDto,
  type SearchSort,
} from '@travel-booking/contract';
import fc from 'fast-check';
import {
  FIRST_DATE,
  randomCatalog,
  SOME_FACILITIES,
  TYPES,
  type RandomCatalog,
} from '../../../test/support/random-catalog';
import {
  referenceSearch,
  type Query,
  type ReferenceTrip,
} from '../../../test/support/reference-search';
import { startTestApp, type TestApp } from '../../../test/support/test-app';

const SEED = Number(process.env.SEARCH_SEED ?? 20270110);

let app: TestApp;
let catalog: RandomCatalog;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-01-08T03:00:00Z' });
  catalog = await randomCatalog(app, SEED);
}, 120_000);
afterAll(() => app.close());

const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>, rarity = 5) =>
  fc.oneof({ weight: rarity, arbitrary: fc.constant(undefined) }, arbitrary);
const anyId = (rows: { id: string }[]) =>
  fc.constantFrom(...rows.map(({ id }) => id));
const dayParts = sometimes(fc.subarray([...DAY_PARTS], { minLength: 1 }));

const travellers = () => ({
  departureAreaId: sometimes(anyId(catalog.areas)),
  adults: fc.integer({ min: 1, max: 4 }),
  children: fc.nat(2),
  infants: sometimes(fc.nat(3)),
  rooms: sometimes(fc.integer({ min: 1, max: 3 }), 2),
});

const fitsItsRooms = ({ adults, children, rooms = 1 }: Query) =>
  rooms <= adults + children;

const filters = () =>
  fc
    .record({
      ...travellers(),
      market: sometimes(fc.constantFrom(...MARKETS)),
      type: sometimes(fc.constantFrom(...TYPES)),
      destinationId: sometimes(anyId(catalog.places)),
      nights: sometimes(fc.integer({ min: 1, max: 2 })),
      maxTotalYen: sometimes(fc.constantFrom(62_000, 100_000, 160_000)),
      meals: sometimes(fc.subarray([...MEAL_PLANS], { minLength: 1 })),
      facilities: sometimes(
        fc.subarray(SOME_FACILITIES, { minLength: 1, maxLength: 2 }),
      ),
      inn: sometimes(fc.constantFrom('inn', 'uji'), 9),
      timeOfDay: dayParts,
      returnTimeOfDay: dayParts,
      returnDaysLater: sometimes(fc.nat(2)),
    })
    .filter(fitsItsRooms);

const dates = fc.option(
  fc.tuple(fc.nat(9), fc.constantFrom(0, 2, 6)).map(([start, span]) => ({
    dateFrom: addDays(FIRST_DATE, start),
    dateTo: addDays(FIRST_DATE, start + span),
  })),
  { freq: 3 },
);

const reference = (query: Query) =>
  referenceSearch(catalog, firstDateOnSale(app.clock.now()), query);

const get = async (path: string, query: object) =>
  (await app.guest.get(path).query(query).expect(200)).body;

function bestPer(
  key: (trip: ReferenceTrip) => string,
  query: Query,
  sort: SearchSort = 'price',
) {
  const ranked = reference(query).trips.sort((a, b) => {
    const [byPrice, byDate] = [
      a.totalYen - b.totalYen,
      a.departure.date.localeCompare(b.departure.date),
    ];
    return (
      (sort === 'departure' ? byDate || byPrice : byPrice || byDate) ||
      a.product.id.localeCompare(b.product.id) ||
      b.includedChoices - a.includedChoices
    );
  });
  const seen = new Set<string>();
  return ranked.filter((trip) => !seen.has(key(trip)) && seen.add(key(trip)));
}

function closestDates(
  query: Query,
  { dateFrom, dateTo }: { dateFrom: string; dateTo: string },
) {
  const first = [dateFrom, firstDateOnSale(app.clock.now())].sort()[1];
  const distance = ({ date }: { date: string }) =>
    Math.max(daysBetween(date, first), daysBetween(dateTo, date));
  return bestPer(({ departure }) => departure.date, query, 'departure')
    .map(({ departure, totalYen }) => ({
      date: departure.date,
      lowestTotalYen: totalYen,
    }))
    .filter((day) => distance(day) > 0)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, 6)
    .sort((a, b) => a.date.localeCompare(b.date));
}

async function allPages(query: object): Promise<SearchResultDto[]> {
  const found: SearchResultDto[] = [];
  const totals = new Set<number>();
  let cursor: string | undefined;
  do {
    const page = await get('/products', { ...query, cursor });
    found.push(...page.items);
    totals.add(page.total);
    cursor = page.nextCursor;
  } while (cursor);
  expect([...totals]).toEqual([found.length]);
  return found;
}

it('pages through the cheapest trips that can be held', async () => {
  const seen = { results: 0, notIncluded: 0 };
  await fc.assert(
    fc.asyncProperty(
      filters(),
      dates,
      fc.constantFrom(...SEARCH_SORTS),
      fc.constantFrom(3, 15),
      async (filter, range, sort, limit) => {
        const query = { ...filter, ...range };
        const found = await allPages({ ...query, sort, limit });
        const expected = bestPer(({ product }) => product.id, query, sort);
        expect(
          found.map(({ departure, totalYen }) => [departure.id, totalYen]),
        ).toEqual(
          expected.map(({ departure, totalYen }) => [departure.id, totalYen]),
        );
        const { trips } = reference(query);
        for (const [
          index,
          { options, departure, totalYen },
        ] of found.entries()) {
          const ids = [
            options.outboundLegId,
            options.returnLegId,
            options.roomPlanId,
          ].join();
          const chosen = trips.find(
            (trip) =>
              trip.departure.id === departure.id && trip.ids.join() === ids,
          );
          expect(chosen?.totalYen).toBe(totalYen);
          if (expected[index].includedChoices === 3)
            expect(chosen?.includedChoices).toBe(3);
          else seen.notIncluded++;
        }
        seen.results += found.length;
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
  expect(seen.results).toBeGreaterThan(150);
  expect(seen.notIncluded).toBeGreaterThan(50);
}, 120_000);

it('shows on a result what the rules make of its departure', async () => {
  await fc.assert(
    fc.asyncProperty(filters(), async (filter) => {
      const party = { ...filter, infants: filter.infants ?? 0 };
      for (const result of (await get('/products', { ...filter, limit: 6 }))
        .items as SearchResultDto[]) {
        const offer = await get(`/departures/${result.departure.id}`, {
          returnDaysLater: filter.returnDaysLater,
        });
        expect(result.options).toEqual(
          cheapestOptions(offer, party, { ...filter, roomCount: filter.rooms }),
        );
        const quote = quoteTrip(offer, party, result.options).quote!;
        expect(quote).toMatchObject({
          short: [],
          totalYen: result.totalYen,
          outboundLeg: result.outboundLeg,
          returnLeg: result.returnLeg,
          roomPlan: result.roomPlan && {
            ...result.roomPlan,
            meals: result.meals,
            roomsLeft: result.roomsLeft,
          },
        });
        expect(result).toMatchObject({
          roomCount: quote.roomPlan ? quote.rooms.length : 0,
          pricePerAdult: quote.rooms[0].pricePerAdult,
          pricePerChild: quote.rooms[0].pricePerChild,
        });
      }
    }),
    { seed: SEED, numRuns: 30 },
  );
}, 120_000);

it('prices each day of the calendar', async () => {
  await fc.assert(
    fc.asyncProperty(filters(), async (filter) => {
      const days: PriceCalendarDayDto[] = (
        await get('/price-calendar', { ...filter, month: '2027-01' })
      ).days;
      const priced = days
        .filter(({ state }) => state === 'available')
        .map(({ date, lowestTotalYen }) => [date, lowestTotalYen]);
      const expected = bestPer(
        ({ departure }) => departure.date,
        filter,
        'departure',
      );
      expect(priced).toEqual(
        expected.map(({ departure, totalYen }) => [departure.date, totalYen]),
      );
      const leaving = reference(filter).departures.map(({ date }) => date);
      for (const { date } of days.filter(({ state }) => state === 'sold_out'))
        expect(leaving).toContain(date);
    }),
    { seed: SEED, numRuns: 35 },
  );
}, 120_000);

it('gives chips, rail beside air and suggestions the same answers', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.record(travellers()).filter(fitsItsRooms),
      dates,
      anyId(catalog.places),
      async (party, range, destinationId) => {
        const query = { ...party, ...range, destinationId };
        const byType = bestPer(({ product }) => product.type, query);
        const [chip] = (
          await get('/destination-offers', {
            ...party,
            ...range,
            ids: destinationId,
          })
        ).items;
        expect([...chip.types].sort()).toEqual(
          byType.map(({ product }) => product.type).sort(),
        );
        expect([chip.cheapest?.totalYen, chip.cheapest?.date]).toEqual([
          byType[0]?.totalYen,
          byType[0]?.departure.date,
        ]);

        expect(
          (await get('/transport-comparison', query)).options,
        ).toMatchObject(
          ['stay_rail', 'stay_flight'].flatMap((type) =>
            byType
              .filter(({ product }) => product.type === type)
              .map(({ totalYen }) => ({ type, lowestTotalYen: totalYen })),
          ),
        );

        const suggested = await get('/search-suggestions', query);
        const { reason, places } = suggested;
        expect(reason === null).toBe(byType.length > 0);
        expect(suggested.dates).toEqual(
          range ? closestDates({ ...party, destinationId }, range) : [],
        );
        for (const { destination, type, date, totalYen } of places) {
          const { trips } = reference({
            ...party,
            type,
            dateFrom: date,
            dateTo: date,
          });
          const there = trips.filter(
            ({ product }) => product.destinationId === destination.id,
          );
          expect(Math.min(...there.map((trip) => trip.totalYen))).toBe(
            totalYen,
          );
        }
      },
    ),
    { seed: SEED, numRuns: 25 },
  );
}, 120_000);

// Last, since its holds change the stock.
it('holds each result at its total, and nothing that search left out', async () => {
  const seen = { held: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(filters(), fc.nat(), async (filter, roll) => {
      const member = await app.signIn();
      const { adults, children, infants } = filter;
      const hold = (departureId: string, options: object) =>
        member.http
          .post('/bookings')
          .send({ departureId, adults, children, infants, options });

      const results = await allPages(filter);
      const result = results[roll % results.length];
      if (result) {
        const { body } = await hold(result.departure.id, result.options).expect(
          201,
        );
        expect(body).toMatchObject({
          totalYen: result.totalYen,
          pricePerAdult: result.pricePerAdult,
        });
        await member.http.post(`/bookings/${body.id}/release`).expect(200);
        seen.held++;
      }

      const { departures, trips } = reference({
        adults,
        children,
        infants,
        rooms: filter.rooms,
      });
      const departure = departures[roll % departures.length];
      if (!departure) return;
      const included = trips.find(
        (trip) => trip.departure === departure && trip.includedChoices === 3,
      );
      const { status, body } = await hold(departure.id, {
        roomCount: filter.rooms,
      });
      expect(included ? [201] : [400, 409]).toContain(status);
      expect(body.totalYen).toBe(included?.totalYen);
      if (included)
        await member.http.post(`/bookings/${body.id}/release`).expect(200);
      else seen.refused++;
    }),
    { seed: SEED, numRuns: 35 },
  );
  expect(seen.held).toBeGreaterThan(8);
  expect(seen.refused).toBeGreaterThan(8);
}, 120_000);
