import {
  addDays,
  checkDto,
  DAY_MS,
  type DepartureOfferDto,
  LegInputDto,
  PRODUCT_TYPES,
  ProductInputDto,
} from '@travel-booking/contract';
import { usePlainPictures } from '../../../test/support/plain-pictures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../../test/support/test-app';
import type { DemoCast } from '../demo-step';
import { DemoCatalog } from './demo-catalog';
import { OFFERS } from './facts/offers';
import { ROUTES } from './facts/routes';
import { titleOf } from './product-copy';
import { legsOf } from './timetables';

const TODAY = '2027-02-01';

let app: TestApp;
let agent: TestPerson;
const run = (step: 'seed' | 'topUp') =>
  app.db.transaction(() =>
    app.get(DemoCatalog)[step]({ agent } as unknown as DemoCast),
  );
const one = async (sql: string, ...values: unknown[]) =>
  (await app.db.query<any>(sql, values))[0];
const search = async (query: object) =>
  (
    await app.guest
      .get('/products')
      .query({ limit: 100, ...query })
      .expect(200)
  ).body;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-02-01T03:00:00Z' });
  agent = await app.signIn('agent');
  await usePlainPictures(app);
  await run('seed');
});
afterAll(() => app.close());

test('sells every type, and at least 60 packages to 12 places from 4 areas', async () => {
  const { items } = await search({});
  expect(items).toHaveLength(OFFERS.length);
  expect(new Set(items.map((item: any) => item.type))).toEqual(
    new Set(PRODUCT_TYPES),
  );
  const packages = await one(
    `select count(*) as products, count(distinct destination_id) as places, count(distinct departure_area_id) as areas
     from product where type in ('stay_rail', 'stay_flight')`,
  );
  expect(packages.products).toBeGreaterThanOrEqual(60);
  expect(packages.places).toBeGreaterThanOrEqual(12);
  expect(packages.areas).toBe(4);
  expect(new Set(OFFERS.map((offer) => titleOf(offer)[0])).size).toBe(
    OFFERS.length,
  );
});

test('holds only what an agent could have typed', async () => {
  for (const { input } of Object.values(ROUTES).flatMap(legsOf))
    expect(checkDto(LegInputDto, input).fields).toBeUndefined();
  for (const { id } of (await search({})).items) {
    const {
      id: _id,
      version,
      updatedBy,
      updatedAt,
      market,
      departureCount,
      ...input
    } = (await agent.http.get(`/staff/products/${id}`)).body;
    expect(checkDto(ProductInputDto, input).fields).toBeUndefined();
  }
});

test('runs from today for 120 days, dearer before a day off, with some days nearly full or sold out', async () => {
  const stock = await one(
    `select min(date) as first, max(date) as last, avg((seats_total = 0)::int)::float as "soldOut",
       avg((seats_total between 1 and 4)::int)::float as "nearlyFull" from departure`,
  );
  expect(stock).toMatchObject({
    first: TODAY,
    last: addDays(TODAY, 120),
  });
  for (const share of [stock.soldOut, stock.nearlyFull]) {
    expect(share).toBeGreaterThan(0.01);
    expect(share).toBeLessThan(0.2);
  }

  const productId = await app
    .get(DemoCatalog)
    .productId({ destination: 'hakone', type: 'stay_rail' });
  const priceOn = async (date: string) =>
    (
      await one(
        'select price_per_adult as yen from departure where product_id = $1 and date = $2',
        productId,
        date,
      )
    ).yen;
  const [wednesday, eveOfHoliday, saturday] = [
    await priceOn('2027-02-03'),
    await priceOn('2027-02-10'),
    await priceOn('2027-02-06'),
  ];
  expect(eveOfHoliday).toBeGreaterThan(wednesday);
  expect(saturday).toBeGreaterThan(eveOfHoliday);
});

test('gives each inn its own cover, and each package blocks and amounts by guests', async () => {
  expect(
    await one(
      `select count(*) as inns, count(distinct picture_id) as covers, bool_and(access <> '' and description_ja <> '') as described from accommodation`,
    ),
  ).toEqual({ inns: 31, covers: 31, described: true });

  const departureId = await app
    .get(DemoCatalog)
    .departureId({ destination: 'kyoto', type: 'stay_rail' }, 10);
  const offer: DepartureOfferDto = (
    await app.guest.get(`/departures/${departureId}`).expect(200)
  ).body;
  for (const legs of [offer.outboundLegs, offer.returnLegs]) {
    expect(new Set(legs.map((leg) => leg.departureTime)).size).toBe(60);
    expect(legs.map((leg) => leg.seatsLeft)).not.toContain(null);
  }
  expect(
    offer.outboundLegs[0].stops.map(({ name, use }) => `${use} ${name}`),
  ).toEqual(['board Shinagawa', 'board Shin-Yokohama']);
  expect(
    offer.returnLegs[0].stops.map(({ name, use }) => `${use} ${name}`),
  ).toEqual(['alight Shin-Yokohama', 'alight Shinagawa']);
  const [twin, twinWithBreakfast] = offer.roomPlans;
  expect([twin.roomsLeft, twinWithBreakfast.roomsLeft]).toEqual([30, 30]);
  expect(twin.amountsByGuests.map(({ guests }) => guests)).toEqual([1]);
});

test('has the trains and rooms for a walk-in sale of today’s departure', async () => {
  const departureId = await app
    .get(DemoCatalog)
    .departureId({ destination: 'kyoto', type: 'stay_rail' }, 0);
  const { outboundLegs }: DepartureOfferDto = (
    await app.guest.get(`/departures/${departureId}`).expect(200)
  ).body;
  const { body } = await agent.http
    .post('/staff/bookings')
    .send({
      email: 'walk-in@example.com',
      channel: 'store',
      departureId,
      adults: 1,
      children: 0,
      travellers: [{ nameLatin: 'ABE TARO', birthDate: '1980-01-02' }],
      options: {
        outboundLegId: outboundLegs.find(
          (leg) => leg.departureTime === '13:30',
        )!.id,
      },
    })
    .expect(201);
  expect(body).toMatchObject({ departureDate: TODAY });
});

test('a later start adds the new days, and leaves what staff changed', async () => {
  const departureId = await app
    .get(DemoCatalog)
    .departureId({ destination: 'kyoto', type: 'stay_rail' }, 60);
  const {
    body: { productId, date },
  } = await agent.http.get(`/staff/departures/${departureId}`);
  await agent.http.delete(`/staff/departures/${departureId}`).expect(204);
  app.clock.advance(30 * DAY_MS);
  await run('topUp');

  const last = addDays(TODAY, 150);
  expect(
    await one(
      'select max(date) as last, count(*) as days, count(*) filter (where date = $2) as deleted from departure where product_id = $1',
      productId,
      date,
    ),
  ).toEqual({ last, days: 150, deleted: 0 });
  for (const table of ['leg_allotment', 'room_allotment'])
    expect(
      (await one(`select max(date) > $1 as covered from ${table}`, last))
        .covered,
    ).toBe(true);
});
