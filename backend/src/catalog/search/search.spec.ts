import type {
  PriceCalendarDayDto,
  SearchResultDto,
} from '@travel-booking/contract';
import {
  catalogFixtures,
  type CatalogFixtures,
} from '../../../test/support/catalog-fixtures';
import { startTestApp, type TestApp } from '../../../test/support/test-app';
import { Departure, type Product } from '../entities';

const NOW = '2027-01-10T03:00:00Z';

let app: TestApp;
let make: CatalogFixtures;
let destinationId: string;

beforeAll(async () => {
  app = await startTestApp();
  make = catalogFixtures(app);
});
beforeEach(async () => {
  app.clock.set(NOW);
  const region = `Region ${expect.getState().currentTestName}`;
  destinationId = (await make.destination({ region })).id;
});
afterAll(() => app.close());

const get = async (path: string, query: object = {}) =>
  (
    await app.guest
      .get(path)
      .query({ destinationId, ...query })
      .expect(200)
  ).body;
const search = async (query?: object): Promise<SearchResultDto[]> =>
  (await get('/products', query)).items;
const calendarDay = async (
  date: string,
  query?: object,
): Promise<PriceCalendarDayDto> =>
  (await get('/price-calendar', { month: date.slice(0, 7), ...query })).days[
    Number(date.slice(8)) - 1
  ];

async function sell(
  departures: Partial<Departure>[],
  product: Partial<Product> = {},
) {
  const { id } = await make.product({ destinationId, ...product });
  for (const departure of departures) await make.departure(id, departure);
  return id;
}

describe('product search', () => {
  it('takes another way out when the included one arrives after every return', async () => {
    const trip = await make.trip({
      product: { destinationId, nights: 1 },
      outboundLeg: { arrivalTime: '23:50', arrivalDayOffset: 1 },
    });
    const byDay = await make.extraLeg(trip, 'outbound');

    expect(await search()).toMatchObject([
      { options: { outboundLegId: byDay.id } },
    ]);
  });

  it('describes what the price includes', async () => {
    const trip = await make.trip({ product: { destinationId } });
    await make.extraLeg(trip, 'outbound', { leg: { departureTime: '06:00' } });
    await make.extraRoomPlan(trip);

    expect(await search({ adults: 2, children: 1 })).toMatchObject([
      {
        id: trip.product.id,
        nights: 2,
        destination: { name: 'Kyoto', nameJa: '京都' },
        accommodation: { name: 'Kamogawa Inn' },
        meals: 'breakfast',
        outboundLeg: {
          serviceNumber: 'Nozomi 21',
          departureTime: '09:30',
          arrivalTime: '11:44',
        },
        returnLeg: { serviceNumber: 'Nozomi 36' },
        departure: { id: trip.departure.id, date: '2027-02-09', seatsLeft: 5 },
        totalYen: 129_600,
      },
    ]);
  });

  it('takes 1 March off sale at midnight in Japan, while it is still February in UTC', async () => {
    const productId = await sell([{ date: '2027-03-01' }]);
    app.clock.set('2027-02-28T14:59:00Z');
    expect(await search()).toHaveLength(1);

    app.clock.set('2027-02-28T15:30:00Z');
    expect(await search({ dateFrom: '2027-03-01' })).toEqual([]);
    expect((await calendarDay('2027-03-01')).state).toBe('no_departure');
    expect(
      (await app.guest.get('/departures').query({ productId })).body.items,
    ).toEqual([]);
  });

  it.each([
    [{ dateFrom: '2027-02-30' }, 'dateFrom'],
    [{ dateFrom: '2027-02-10', dateTo: '2027-02-09' }, 'dateTo'],
    [{ adults: 0 }, 'adults'],
    [{ adults: 10 }, 'adults'],
    [{ children: 1.5 }, 'children'],
    [{ children: 9 }, 'children'],
    [{ type: 'cruise' }, 'type'],
    [{ facilities: ['wifi', 'casino'] }, 'facilities'],
    [{ destinationId: "' or true" }, 'destinationId'],
    [{ cursor: 'abc' }, 'cursor'],
    [{ limit: 101 }, 'limit'],
  ])('refuses %j, naming the field', async (query, field) => {
    const { body } = await app.guest.get('/products').query(query).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it('offers 3 free seats to a party of 3 but nowhere to a party of 4', async () => {
    await sell([
      { date: '2027-02-10', seatsTotal: 10, seatsHeld: 2, seatsSold: 5 },
    ]);
    const offeredTo = async (party: object) => ({
      listed: (await search(party)).length,
      day: (await calendarDay('2027-02-10', party)).state,
      nearby: (
        await get('/search-suggestions', {
          ...party,
          dateFrom: '2027-02-11',
          dateTo: '2027-02-11',
        })
      ).dates.length,
      compared: (await get('/transport-comparison', party)).options.length,
    });

    expect(await offeredTo({ adults: 2, children: 1 })).toEqual({
      listed: 1,
      day: 'available',
      nearby: 1,
      compared: 1,
    });
    expect(await offeredTo({ adults: 2, children: 2 })).toEqual({
      listed: 0,
      day: 'sold_out',
      nearby: 0,
      compared: 0,
    });
  });

  it('lists a product at its cheapest day that has room', async () => {
    await sell([
      { date: '2027-02-08', pricePerAdult: 50_000 },
      { date: '2027-02-09', pricePerAdult: 30_000, seatsSold: 5 },
      { date: '2027-02-10', pricePerAdult: 40_000 },
    ]);
    expect(await search()).toMatchObject([
      { totalYen: 40_000, departure: { date: '2027-02-10' } },
    ]);
    expect(await search({ sort: 'departure' })).toMatchObject([
      { totalYen: 50_000, departure: { date: '2027-02-08' } },
    ]);
  });

  it("sorts by the party's total, not the adult price", async () => {
    const dearChildren = await sell([
      { pricePerAdult: 40_000, pricePerChild: 40_000 },
    ]);
    const cheapChildren = await sell([
      { pricePerAdult: 45_000, pricePerChild: 20_000 },
    ]);
    const order = async (children: number) =>
      (await search({ adults: 2, children })).map(({ id }) => id);

    expect(await order(0)).toEqual([dearChildren, cheapChildren]);
    expect(await order(2)).toEqual([cheapChildren, dearChildren]);
  });

  it.each(['price', 'departure'])(
    'pages 40 products at one price by %s, each once',
    async (sort) => {
      const ids = [];
      for (let count = 0; count < 40; count++) ids.push(await sell([{}]));
      const seen = [];
      let cursor: string | undefined;
      do {
        const page = await get('/products', { sort, limit: 7, cursor });
        expect(page.total).toBe(40);
        seen.push(...page.items.map(({ id }: SearchResultDto) => id));
        cursor = page.nextCursor;
      } while (cursor);
      expect(seen).toEqual(ids.sort());
    },
  );

  it('shows a new price at once', async () => {
    const productId = await sell([{ pricePerAdult: 40_000 }]);
    expect(await search()).toMatchObject([{ totalYen: 40_000 }]);
    await app.db.em.nativeUpdate(
      Departure,
      { productId },
      { pricePerAdult: 41_000 },
    );
    expect(await search()).toMatchObject([{ totalYen: 41_000 }]);
  });

  // Plain SQL stands for another node or an operator: this node is told nothing.
  it.each([
    [`update product set title = 'New' where id = $1`, { title: 'New' }],
    [
      `update destination set name = 'New' where id = (select destination_id from product where id = $1)`,
      { destination: { name: 'New' } },
    ],
    [
      `update accommodation set name = 'New' where id = (select accommodation_id from product where id = $1)`,
      { accommodation: { name: 'New' } },
    ],
    [
      `update leg set service_number = 'New' where id in (select leg_id from product_leg where product_id = $1)`,
      { outboundLeg: { serviceNumber: 'New' } },
    ],
    [
      `update room_plan set meals = 'none' where id in (select room_plan_id from product_room_plan where product_id = $1)`,
      { meals: 'none' },
    ],
    ['delete from product_leg where product_id = $1', { returnLeg: null }],
    ['delete from product_room_plan where product_id = $1', { meals: null }],
  ])('shows at once: %s', async (change, shown) => {
    const { product } = await make.trip({ product: { destinationId } });
    expect(await search()).not.toMatchObject([shown]);
    await app.db.query(change, [product.id]);
    expect(await search()).toMatchObject([shown]);
  });

  it('shows a sale without reading the catalog again', async () => {
    const productId = await sell([{ pricePerAdult: 40_000 }]);
    await search();
    await app.db.em.nativeUpdate(Departure, { productId }, { seatsSold: 1 });
    const query = jest.spyOn(app.db, 'query');
    expect(await search()).toMatchObject([{ departure: { seatsSold: 1 } }]);
    expect(query).toHaveBeenCalledTimes(1);
    query.mockRestore();
  });
});

describe('price calendar', () => {
  it('gives the lowest bookable total, holidays, and tells sold out from no departure', async () => {
    await sell([
      { date: '2027-02-11', pricePerAdult: 30_000, seatsSold: 5 },
      { date: '2027-02-12', seatsSold: 5 },
    ]);
    await sell([
      { date: '2027-02-11', pricePerAdult: 40_000, pricePerChild: 10_000 },
    ]);
    const { days } = await get('/price-calendar', {
      month: '2027-02',
      adults: 2,
      children: 1,
    });

    expect(days).toHaveLength(28);
    expect(days.slice(10, 13)).toEqual([
      {
        date: '2027-02-11',
        state: 'available',
        lowestTotalYen: 90_000,
        holiday: { name: 'National Foundation Day', nameJa: '建国記念の日' },
      },
      {
        date: '2027-02-12',
        state: 'sold_out',
        lowestTotalYen: null,
        holiday: null,
      },
      {
        date: '2027-02-13',
        state: 'no_departure',
        lowestTotalYen: null,
        holiday: null,
      },
    ]);
  });

  it.each(['2027-13', '2027', ''])('refuses the month "%s"', async (month) => {
    const { body } = await app.guest
      .get('/price-calendar')
      .query({ month })
      .expect(400);
    expect(Object.keys(body.fields)).toEqual(['month']);
  });
});

describe('rail beside air', () => {
  it('gives the cheapest total and its journey time for each, whichever type was searched', async () => {
    await make.trip({
      product: { destinationId, type: 'stay_flight' },
      departure: { pricePerAdult: 39_000 },
    });
    await make.trip({
      product: { destinationId },
      departure: { pricePerAdult: 45_000 },
    });
    await make.trip({
      product: { destinationId },
      departure: { pricePerAdult: 35_000 },
      outboundLeg: { arrivalTime: '13:07' },
    });

    expect(
      (await get('/transport-comparison', { type: 'stay_rail', adults: 2 }))
        .options,
    ).toEqual([
      { type: 'stay_rail', lowestTotalYen: 70_000, journeyMinutes: 217 },
      { type: 'stay_flight', lowestTotalYen: 78_000, journeyMinutes: 65 },
    ]);
  });
});

describe('suggestions', () => {
  it('offers the six closest dates with room, priced for the party', async () => {
    const days = ['01', '05', '08', '09', '12', '13', '14', '28'];
    await sell([
      ...days.map((day) => ({ date: `2027-02-${day}` })),
      { date: '2027-02-11', seatsSold: 4 },
    ]);
    const { dates } = await get('/search-suggestions', {
      dateFrom: '2027-02-10',
      dateTo: '2027-02-10',
      adults: 2,
    });

    expect(dates).toEqual(
      days
        .slice(1, 7)
        .map((day) => ({ date: `2027-02-${day}`, lowestTotalYen: 97_200 })),
    );
  });

  it('offers another way to the place first, then places in its region that have room', async () => {
    const place = async (name: string, region = 'Hokuriku') =>
      (await make.destination({ name, region })).id;
    const fukui = await place('Fukui');
    await sell([{ pricePerAdult: 60_000 }], {
      destinationId: fukui,
      type: 'stay_flight',
    });
    await sell([{ date: '2027-02-12' }], {
      destinationId: await place('Kanazawa'),
    });
    await sell([{ seatsSold: 4 }], { destinationId: await place('Toyama') });
    await sell([{}], { destinationId: await place('Naha', 'Okinawa') });

    const { places } = await get('/search-suggestions', {
      destinationId: fukui,
      type: 'stay_rail',
      dateFrom: '2027-02-09',
      dateTo: '2027-02-09',
      adults: 2,
    });
    expect(places).toMatchObject([
      {
        destination: { name: 'Fukui' },
        type: 'stay_flight',
        date: '2027-02-09',
        totalYen: 120_000,
      },
      {
        destination: { name: 'Kanazawa' },
        type: 'stay_rail',
        date: '2027-02-12',
        totalYen: 97_200,
      },
    ]);
  });

  it('offers the first dates on sale when those asked for have passed', async () => {
    await sell([{ date: '2027-01-10' }, { date: '2027-01-11' }]);
    const { dates } = await get('/search-suggestions', {
      dateFrom: '2026-06-01',
      dateTo: '2026-06-01',
    });
    expect(dates).toEqual([{ date: '2027-01-11', lowestTotalYen: 48_600 }]);
  });
});
