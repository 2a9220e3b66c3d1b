import {
  PRODUCT_TYPES,
  type DepartureDto,
  type DestinationDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import {
  catalogFixtures,
  HONOLULU,
  type CatalogFixtures,
} from '../../test/support/catalog-fixtures';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { Departure, Destination, RoomAllotment } from './entities';

let app: TestApp;
let make: CatalogFixtures;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-01-10T03:00:00Z' });
  make = catalogFixtures(app);
});
afterAll(() => app.close());

const get = async (path: string, query: object = {}) =>
  (await app.guest.get(path).query(query).expect(200)).body;

describe('destination type-ahead', () => {
  const names = async (query: object) =>
    (await get('/destinations', query)).items.map(
      ({ name }: DestinationDto) => name,
    );

  beforeAll(async () => {
    const kansai = await make.destination({
      name: 'Kansai',
      nameJa: '関西',
      aliases: ['Kinki'],
    });
    await make.destination({ parentId: kansai.id });
    await make.destination({
      name: 'Osaka',
      nameJa: '大阪',
      parentId: kansai.id,
    });
    await make.destination({
      name: 'Tokyo',
      nameJa: '東京都',
      region: 'Kanto',
    });
    await make.destination(HONOLULU);
  });

  it.each([
    'Kyoto',
    'kyouto',
    'Kyōto',
    '京都',
    'きょうと',
    'ｷｮｳﾄ',
    ' ＫＹＯＴＯ ',
    'kyo',
    'きょ',
  ])('puts Kyoto first for %s', async (q) => {
    expect((await names({ q }))[0]).toBe('Kyoto');
  });

  it.each(['kansai', '関西', 'かんさい', 'Kinki'])(
    "finds a region's places by %s",
    async (q) => {
      expect(await names({ q })).toEqual(['Kansai', 'Kyoto', 'Osaka']);
    },
  );

  it('puts a name before an alias that begins alike', async () => {
    await make.destination({ name: 'Fuji Five Lakes', aliases: ['Niko'] });
    await make.destination({ name: 'Niigata' });
    expect(await names({ q: 'ni' })).toEqual(['Niigata', 'Fuji Five Lakes']);
    await app.db.query(
      `delete from destination where name in ('Niigata', 'Fuji Five Lakes')`,
    );
  });

  it.each(['%', '_', '\\', "'", 'zzz'])('matches nothing for %s', async (q) => {
    expect(await names({ q })).toEqual([]);
  });

  it('finds a place by a region that is not a destination itself', async () => {
    expect(await names({ q: 'hawaii' })).toEqual(['Honolulu']);
  });

  it('lists one market, page by page', async () => {
    expect(await names({ market: 'overseas' })).toEqual(['Honolulu']);
    const { nextCursor: cursor } = await get('/destinations', {
      market: 'domestic',
      limit: 3,
    });
    expect(await names({ market: 'domestic', cursor })).toEqual(['Tokyo']);
  });

  it('follows a new name', async () => {
    const { id } = await make.destination({ name: 'Edo', region: 'Kanto' });
    await app.db.transaction(async (em) => {
      (await em.findOneOrFail(Destination, id)).name = 'Asakusa';
    });
    expect([await names({ q: 'あさくさ' }), await names({ q: 'edo' })]).toEqual(
      [['Asakusa'], []],
    );
  });
});

describe('destination offers', () => {
  it('gives the lowest price that can be booked, inside a region too, and none where nothing is on sale', async () => {
    const region = await make.destination({ name: 'Tohoku' });
    const sendai = await make.destination({
      name: 'Sendai',
      parentId: region.id,
    });
    const empty = await make.destination({
      name: 'Akita',
      parentId: region.id,
    });
    const rail = await make.trip({
      product: { destinationId: sendai.id },
      departure: { pricePerAdult: 30_000 },
    });
    await make.departure(rail.product.id, {
      date: make.inDays(5),
      pricePerAdult: 10_000,
      seatsSold: 5,
    });
    await make.departure(rail.product.id, {
      date: make.inDays(0),
      pricePerAdult: 11_000,
    });
    await make.trip({
      product: { destinationId: sendai.id, type: 'stay_flight' },
      departure: { pricePerAdult: 28_000 },
    });
    await make.trip({
      product: { destinationId: empty.id, published: false },
      departure: { pricePerAdult: 12_000 },
    });

    expect(
      (
        await get('/destination-offers', {
          ids: [empty.id, randomUUID(), region.id],
        })
      ).items,
    ).toMatchObject([
      {
        destination: { name: 'Akita', parent: { name: 'Tohoku' } },
        lowestPricePerAdult: null,
        types: [],
      },
      {
        destination: { name: 'Tohoku' },
        lowestPricePerAdult: 28_000,
        types: ['stay_flight', 'stay_rail'],
      },
    ]);
    const fromArea = await get('/destination-offers', {
      departureAreaId: rail.product.departureAreaId,
    });
    expect(fromArea.items).toMatchObject([
      { destination: { name: 'Sendai' }, lowestPricePerAdult: 30_000 },
    ]);
  });
});

describe('products and departures', () => {
  it.each(PRODUCT_TYPES)(
    'finds and describes a product of type %s',
    async (type) => {
      const { product, departure } = await make.trip({ product: { type } });
      const { items } = await get('/products', {
        market: product.market,
        type,
        destinationId: product.destinationId,
      });

      expect(items).toMatchObject([
        { id: product.id, departure: { id: departure.id } },
      ]);
      expect(await get(`/products/${product.id}`)).toMatchObject({
        type,
        title: product.title,
        outline: product.outline,
      });
    },
  );

  it('hides an unpublished product everywhere', async () => {
    const { product, departure } = await make.trip({
      product: { published: false },
    });

    expect(
      (await get('/products', { destinationId: product.destinationId })).items,
    ).toEqual([]);
    expect((await get('/departures', { productId: product.id })).items).toEqual(
      [],
    );
    await app.guest.get(`/products/${product.id}`).expect(404);
    await app.guest.get(`/departures/${departure.id}`).expect(404);
  });

  it('lists departures in date order, sold out ones too', async () => {
    const { product } = await make.trip({
      departure: { seatsHeld: 1, seatsSold: 2 },
    });
    await make.departure(product.id, { date: make.inDays(3), seatsSold: 5 });
    const first = await get('/departures', { productId: product.id, limit: 1 });
    const second = await get('/departures', {
      productId: product.id,
      cursor: first.nextCursor,
    });

    expect(
      [...first.items, ...second.items].map(
        ({ date, seatsLeft }: DepartureDto) => [date, seatsLeft],
      ),
    ).toEqual([
      ['2027-01-13', 0],
      ['2027-02-09', 2],
    ]);
  });

  it("gives each choice's seats on its own date, and rooms free on every night", async () => {
    const trip = await make.trip();
    await make.extraLeg(trip, 'return', {
      seats: 4,
      extraPerAdult: 5_000,
      leg: { departureTime: '19:00' },
    });
    await make.extraLeg(trip, 'outbound', {
      leg: { departureTime: '06:00', hasAllotment: true },
    });
    const suite = await make.extraRoomPlan(trip, {
      rooms: 3,
      extraPerAdult: 9_000,
    });
    await app.db.em.nativeUpdate(
      RoomAllotment,
      { roomPlanId: suite.id, date: '2027-02-10' },
      { sold: 2 },
    );
    const villa = await make.extraRoomPlan(trip, {
      extraPerAdult: 20_000,
      roomPlan: { hasAllotment: true },
    });
    await make.roomAllotment(villa.id, '2027-02-09', 5);

    expect(await get(`/departures/${trip.departure.id}`)).toMatchObject({
      outboundLegs: [
        { departureTime: '06:00', seatsLeft: 0 },
        { isDefault: true, seatsLeft: null },
      ],
      returnLegs: [
        { isDefault: true },
        { date: '2027-02-11', seatsLeft: 4, extraPerAdult: 5_000 },
      ],
      roomPlans: [
        { isDefault: true, roomsLeft: null },
        { id: suite.id, roomsLeft: 1 },
        { id: villa.id, roomsLeft: 0 },
      ],
      nightDates: ['2027-02-09', '2027-02-10'],
    });
  });

  it('has tables that refuse overselling, a second departure on a date and a second default', async () => {
    const trip = await make.trip();
    const { id: legId } = await make.leg();

    await expect(
      app.db.em.nativeUpdate(Departure, trip.departure.id, {
        seatsHeld: 3,
        seatsSold: 3,
      }),
    ).rejects.toThrow('departure_seats');
    await expect(make.departure(trip.product.id)).rejects.toThrow(
      'departure_once_a_day',
    );
    await expect(
      make.offerLeg(trip.product, legId, 'outbound', { isDefault: true }),
    ).rejects.toThrow('product_leg_default');
  });
});
