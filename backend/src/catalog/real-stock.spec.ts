import { addDays, type DepartureOfferDto } from '@travel-booking/contract';
import {
  catalogFixtures,
  type CatalogFixtures,
  type TripFixture,
} from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { blocksNeeded } from './blocks-needed';
import { Run } from './entities';

let app: TestApp;
let make: CatalogFixtures;
let agent: TestPerson;

beforeAll(async () => {
  app = await startTestApp();
  make = catalogFixtures(app);
  agent = await app.signIn('agent');
});
afterAll(() => app.close());

const get = async (path: string, query: object = {}) =>
  (await app.guest.get(path).query(query).expect(200)).body;
const found = async ({ product }: TripFixture, query: object = {}) =>
  (await get('/products', { productId: product.id, ...query })).items[0];
const offerOf = (
  { departure }: TripFixture,
  query: object = {},
): Promise<DepartureOfferDto> => get(`/departures/${departure.id}`, query);
const post = (path: string, body: object) =>
  agent.http.post(`/staff/${path}`).send(body);
const onDay = ({ departure: { date } }: TripFixture) => ({
  dateFrom: date,
  dateTo: date,
});

async function edit(path: string, id: string, changes: object) {
  const {
    id: _id,
    updatedBy,
    updatedAt,
    market,
    ...fields
  } = (await agent.http.get(`/staff/${path}/${id}`)).body;
  return agent.http.put(`/staff/${path}/${id}`).send({ ...fields, ...changes });
}

describe('stopping sales', () => {
  it.each([
    ['a departure', (trip: TripFixture) => ({ productId: trip.product.id })],
    [
      'an inn',
      (trip: TripFixture) => ({ accommodationId: trip.accommodation!.id }),
    ],
    ['a train', (trip: TripFixture) => ({ legId: trip.outboundLeg!.id })],
  ])('takes %s out of search until it is resumed', async (_what, targetOf) => {
    const trip = await make.trip();
    const target = targetOf(trip);
    const set = async (stopped: boolean) =>
      (
        await post('stop-sales', { ...target, ...onDay(trip), stopped }).expect(
          200,
        )
      ).body;
    const stoppedDates = async () =>
      (await agent.http.get('/staff/stop-sales').query(target).expect(200)).body
        .dates;

    expect([await set(true), await set(true)]).toEqual([
      { changed: 1 },
      { changed: 0 },
    ]);
    expect(await stoppedDates()).toEqual([trip.departure.date]);
    expect(await found(trip)).toBeUndefined();
    expect(await set(false)).toEqual({ changed: 1 });
    expect(await stoppedDates()).toEqual([]);
    expect(await found(trip)).toBeDefined();
  });

  it('needs exactly one thing to stop', async () => {
    const trip = await make.trip();
    const refusal = async (target: object) =>
      (
        await post('stop-sales', {
          ...target,
          ...onDay(trip),
          stopped: true,
        }).expect(400)
      ).body.fields;
    expect(await refusal({})).toEqual({ productId: 'required' });
    expect(await refusal({ legId: trip.product.id })).toEqual({
      legId: 'gone',
    });
    expect(
      await refusal({
        productId: trip.product.id,
        legId: trip.outboundLeg!.id,
      }),
    ).toEqual({ legId: 'only_one_target' });
  });

  it('outlasts a repricing, as do the seats', async () => {
    const trip = await make.trip({ departure: { stopped: true } });
    const productId = trip.product.id;
    const closed = await make.departure(productId, {
      date: make.inDays(31),
      seatsTotal: 0,
    });
    const range = {
      productId,
      dateFrom: make.inDays(29),
      dateTo: make.inDays(32),
      pricePerAdult: 50_000,
      pricePerChild: 30_000,
    };
    expect((await post('departures/range', range).expect(200)).body).toEqual({
      created: 0,
      updated: 2,
      kept: 0,
    });
    expect(await make.reloadDeparture(trip.departure.id)).toMatchObject({
      pricePerAdult: 50_000,
      seatsTotal: 5,
      stopped: true,
    });
    expect(await make.reloadDeparture(closed.id)).toMatchObject({
      pricePerChild: 30_000,
      seatsTotal: 0,
    });
  });
});

describe('a train', () => {
  it('that is full or cancelled gives way to the nearest in time at the same price', async () => {
    const trip = await make.trip();
    await make.extraLeg(trip, 'outbound', { leg: { departureTime: '06:00' } });
    const next = await make.extraLeg(trip, 'outbound', {
      leg: { departureTime: '10:00' },
    });
    expect((await found(trip)).options.outboundLegId).toBe(
      trip.outboundLeg!.id,
    );
    await make.save(Run, {
      legId: trip.outboundLeg!.id,
      date: trip.departure.date,
      cancelled: true,
    });
    expect(await found(trip)).toMatchObject({
      options: { outboundLegId: next.id },
      outboundLeg: { departureTime: '10:00' },
    });
    expect((await offerOf(trip)).outboundLegs[1]).toMatchObject({
      status: 'cancelled',
      seatsLeft: 0,
    });
  });

  it('is offered days later only as far as the product allows', async () => {
    const trip = await make.trip({ product: { returnWithinDays: 3 } });
    expect(
      (await offerOf(trip, { returnDaysLater: 3 })).returnLegs[0],
    ).toMatchObject({ day: 6, date: addDays(trip.departure.date, 5) });
    expect(await found(trip, { returnDaysLater: 4 })).toBeUndefined();
  });

  it('keeps its stops, dates and weekdays, and refuses stops out of order', async () => {
    const { id } = await make.leg();
    const timetable = {
      stops: [
        { name: 'Shinagawa', nameJa: '品川', time: '09:37', use: 'board' },
      ],
      firstDate: '2027-03-13',
      weekdays: [0, 6],
    };
    expect((await edit('legs', id, timetable)).body).toMatchObject(timetable);
    expect(
      (
        await edit('legs', id, {
          departureTime: '09:40',
          lastDate: '2027-03-12',
        })
      ).body.fields,
    ).toEqual({
      'stops.0.time': 'stop_out_of_order',
      lastDate: 'before_first_date',
    });
  });

  it("can't point the wrong way in a published product", async () => {
    const { product, outboundLeg, returnLeg } = await make.trip();
    const fromOsaka = await make.leg({
      fromName: 'Shin-Osaka',
      fromNameJa: null,
      toName: 'Shinagawa',
      toNameJa: null,
    });
    const link = (legId: string, direction: string, isDefault = true) => ({
      legId,
      direction,
      day: direction === 'return' ? 3 : 1,
      isDefault,
    });
    const swapped = [
      link(returnLeg!.id, 'outbound'),
      link(outboundLeg!.id, 'return'),
    ];
    expect(
      (await edit('products', product.id, { legs: swapped })).body.fields,
    ).toEqual({
      'legs.0.legId': 'wrong_way',
      'legs.1.legId': 'wrong_way',
    });
    const openJaw = [
      link(outboundLeg!.id, 'outbound'),
      link(returnLeg!.id, 'return'),
      link(fromOsaka.id, 'return', false),
    ];
    expect((await edit('products', product.id, { legs: openJaw })).status).toBe(
      200,
    );
    expect(
      (await edit('legs', outboundLeg!.id, { fromName: 'Kyoto' })).body.fields,
    ).toEqual({ fromName: 'wrong_way' });
    expect(
      (await edit('products', product.id, { legs: swapped, published: false }))
        .status,
    ).toBe(200);
  });

  describe('with no station named after either place', () => {
    const between = async (home: string, away: string, awayZone?: string) => {
      const unnamed = { fromNameJa: null, toNameJa: null };
      const out = { fromName: home, toName: away };
      const back = { fromName: away, toName: home };
      return [
        await make.leg({
          ...unnamed,
          ...out,
          ...(awayZone && { toZone: awayZone }),
        }),
        await make.leg({
          ...unnamed,
          ...back,
          ...(awayZone && { fromZone: awayZone }),
        }),
      ];
    };
    const offer = (productId: string, [out, back]: { id: string }[]) =>
      edit('products', productId, {
        legs: [
          { legId: out.id, direction: 'outbound', day: 1, isDefault: true },
          { legId: back.id, direction: 'return', day: 3, isDefault: true },
        ],
      });
    const BOTH = { 'legs.0.legId': 'wrong_way', 'legs.1.legId': 'wrong_way' };

    it('are told apart by the stations of other products', async () => {
      const { product: first } = await make.trip();
      expect(
        (await offer(first.id, await between('Ueno', 'Maibara'))).status,
      ).toBe(200);
      const { product } = await make.trip({
        product: { destinationId: first.destinationId },
      });
      const [out, back] = await between('Omiya', 'Maibara');
      expect((await offer(product.id, [back, out])).body.fields).toEqual(BOTH);
      expect((await offer(product.id, [out, back])).status).toBe(200);
    });

    it("are told apart by the destination's time zone", async () => {
      const { id } = await make.destination({ timeZone: 'Asia/Taipei' });
      const { product } = await make.trip({ product: { destinationId: id } });
      const [out, back] = await between('Narita', 'Taoyuan', 'Asia/Taipei');
      expect((await offer(product.id, [back, out])).body.fields).toEqual(BOTH);
      expect((await offer(product.id, [out, back])).status).toBe(200);
    });
  });
});

it('a block that is turned on counts what is already sold', async () => {
  const trip = await make.trip({ departure: { seatsTotal: 20 } });
  const [member, legId, planId] = [
    await app.signIn(),
    trip.outboundLeg!.id,
    trip.roomPlan!.id,
  ];
  const hold = (adults: number) =>
    member.http
      .post('/bookings')
      .send({ departureId: trip.departure.id, adults });
  await hold(4).expect(201);
  await edit('legs', legId, { hasAllotment: true });
  await edit('room-plans', planId, { hasAllotment: true });
  await post('leg-allotments', {
    ownerId: legId,
    date: trip.departure.date,
    total: 5,
  }).expect(201);
  await post('room-allotments/range', {
    ownerId: planId,
    dateFrom: make.inDays(30),
    dateTo: make.inDays(31),
    total: 9,
  }).expect(200);
  expect(await found(trip)).toMatchObject({ seatsLeft: 1, roomsLeft: 7 });
  await hold(2).expect(409);
  await hold(1).expect(201);
  expect(await found(trip)).toBeUndefined();
});

describe('plans of one room', () => {
  it('share a block, which either of them names', async () => {
    const trip = await make.trip({ roomPlan: { hasAllotment: true } });
    const withDinner = await make.extraRoomPlan(trip, { rooms: 7 });
    await app.db.query(
      'update room_allotment set sold = 2 where room_plan_id = $1',
      [withDinner.id],
    );
    expect(await blocksNeeded(app.db, make.inDays(1))).toMatchObject([
      { title: trip.product.title, departures: 1 },
    ]);

    expect(
      (
        await edit('room-plans', withDinner.id, {
          sameRoomAsId: trip.roomPlan!.id,
        })
      ).status,
    ).toBe(200);
    const nights = {
      ownerId: withDinner.id,
      dateFrom: make.inDays(30),
      dateTo: make.inDays(31),
    };
    expect(
      (await post('room-allotments/range', { ...nights, total: 1 }).expect(400))
        .body.fields,
    ).toEqual({ total: 'below_taken:2' });
    expect(
      (await post('room-allotments/range', { ...nights, total: 9 }).expect(200))
        .body.created,
    ).toBe(2);
    expect(
      (await offerOf(trip)).roomPlans.map(({ roomsLeft }) => roomsLeft),
    ).toEqual([7, 7]);
    expect(await blocksNeeded(app.db, make.inDays(1))).toEqual([]);

    expect(
      (
        await edit('room-plans', trip.roomPlan!.id, {
          sameRoomAsId: withDinner.id,
        })
      ).body.fields,
    ).toEqual({ sameRoomAsId: 'shared_by_others' });
    await edit('room-plans', trip.roomPlan!.id, { hasAllotment: false });
    expect(
      (await offerOf(trip)).roomPlans.map(({ roomsLeft }) => roomsLeft),
    ).toEqual([null, null]);
  });
});

describe('a short code', () => {
  it('is given when left out, tidied when typed, and never given twice', async () => {
    const [first, second] = [await make.leg(), await make.leg()];
    const next = `T-${Number(second.code.slice(2)) + 1}`;
    expect(
      (await edit('legs', first.id, { code: next.replace('T', 'ｔ') })).body
        .code,
    ).toBe(next);
    expect((await make.leg()).code).not.toBe(next);
    expect((await edit('legs', second.id, { code: next })).body.fields).toEqual(
      { code: 'code_taken' },
    );
    expect((await edit('legs', second.id, { code: '' })).body.code).toBe(
      second.code,
    );
  });

  it('finds its product, which says how many departures it has', async () => {
    const { product } = await make.trip();
    const { body } = await agent.http
      .get('/staff/products')
      .query({ q: product.code.toLowerCase() });
    expect(body.items).toMatchObject([{ id: product.id }]);
    expect(
      (await agent.http.get(`/staff/products/${product.id}`)).body
        .departureCount,
    ).toBe(1);
  });
});

it('refuses more rooms than people', async () => {
  const { body } = await app.guest
    .get('/products?adults=2&infants=1&rooms=3')
    .expect(400);
  expect(body.fields).toEqual({ rooms: 'too_large:2' });
});

describe('an empty search', () => {
  it.each([
    [{}, null],
    [{ type: 'stay_flight' }, 'route_not_sold'],
    [{ dateFrom: 40, dateTo: 41 }, 'past_last_date'],
    [{ dateFrom: 20, dateTo: 21 }, 'no_departure'],
    [{ dateFrom: 31, dateTo: 31 }, 'sold_out'],
    [{ adults: 6 }, 'party_too_large'],
    [{ adults: 3, rooms: 1 }, 'party_too_large'],
    [{ infants: 1 }, 'infants_not_taken'],
    [{ meals: 'half_board' }, 'filters'],
    [{ inn: 'no such inn' }, 'filters'],
  ])('%j has the reason %s', async (query: Record<string, unknown>, reason) => {
    const { product } = await make.trip();
    await make.departure(product.id, { date: make.inDays(31), seatsTotal: 0 });
    const dates = query.dateFrom && {
      dateFrom: make.inDays(Number(query.dateFrom)),
      dateTo: make.inDays(Number(query.dateTo)),
    };
    expect(
      await get('/search-suggestions', {
        destinationId: product.destinationId,
        ...query,
        ...(dates as object),
      }),
    ).toMatchObject({
      reason,
      lastDateOnSale: reason === 'route_not_sold' ? null : make.inDays(31),
    });
  });
});

describe('a place', () => {
  beforeAll(async () => {
    for (const [name, nameJa] of [
      ['Okinawa', '沖縄'],
      ['Hiroshima', '広島'],
      ['Osaka', '大阪'],
      ['Oita', '大分'],
      ['Fukuoka', '福岡'],
      ['Austin', 'オースティン'],
      ['Kyoto', '京都'],
    ])
      await make.destination({ name, nameJa, region: 'Anywhere' });
  });

  it.each([
    ['沖縄県', 'Okinawa'],
    ['京都府', 'Kyoto'],
    ['京都市', 'Kyoto'],
    ['京都府京都市', 'Kyoto'],
    ['Kyoto City', 'Kyoto'],
    ['おきなわけん', 'Okinawa'],
    ['hirosima', 'Hiroshima'],
    ['hirosima-ken', 'Hiroshima'],
    ['ohsaka', 'Osaka'],
    ['Ohita', 'Oita'],
    ['hukuoka', 'Fukuoka'],
    ['austin', 'Austin'],
    ['県', undefined],
  ])('is found as %s', async (q, name) => {
    expect((await get('/destinations', { q })).items[0]?.name).toBe(name);
  });
});

describe('a shared product', () => {
  it('has a preview in the asked language, with its text as typed', async () => {
    const { product } = await make.trip({
      product: { title: '<b>Fish & "chips"</b>', titleJa: '京都の旅' },
      accommodation: { access: '3 min from Kyoto station' },
    });
    const page = async (query: string) =>
      (
        await app.guest
          .get(`/products/${product.id}/share?${query}`)
          .expect(200)
      ).text;
    const english = await page('utm_source=line');
    expect(english).toContain(
      'og:title" content="&lt;b&gt;Fish &amp; &quot;chips&quot;&lt;/b&gt;"',
    );
    expect(english).toContain(
      'og:description" content="Kyoto · Kamogawa Inn · 3 min from Kyoto station"',
    );
    expect(await page('language=ja')).toContain('<h1>京都の旅</h1>');
  });

  it('shows nothing of one that is unpublished', async () => {
    const { id, title } = await make.product({ published: false });
    expect(
      (await app.guest.get(`/products/${id}/share`).expect(404)).text,
    ).not.toContain(title);
  });
});
