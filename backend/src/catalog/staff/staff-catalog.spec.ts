import {
  addDays,
  PRODUCT_SHAPES,
  PRODUCT_TYPES,
  marketOfType,
  usesDepartureArea,
  weekdayOf,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import {
  bookingFixtures,
  type BookingFixtures,
} from '../../../test/support/booking-fixtures';
import {
  catalogFixtures,
  HONOLULU,
  type CatalogFixtures,
} from '../../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../../test/support/test-app';

let app: TestApp;
let agent: TestPerson;
let colleague: TestPerson;
let make: CatalogFixtures;
let book: BookingFixtures;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-02-01T03:00:00Z' });
  [agent, colleague] = [await app.signIn('agent'), await app.signIn('agent')];
  make = catalogFixtures(app);
  book = bookingFixtures(app);
});
afterAll(() => app.close());

const read = async (path: string) =>
  (await agent.http.get(`/staff/${path}`).expect(200)).body;
const create = async (path: string, body: object) =>
  (await agent.http.post(`/staff/${path}`).send(body).expect(201)).body;
const problemsOf = async (
  request: PromiseLike<{ status: number; body: any }>,
) => {
  const { status, body } = await request;
  expect(status).toBe(400);
  return body.fields;
};
const post = (path: string, body: object) =>
  agent.http.post(`/staff/${path}`).send(body);

/** A reply, less what is not input. */
const inputOf = ({
  id,
  updatedBy,
  updatedAt,
  market,
  seatsHeld,
  seatsSold,
  seatsLeft,
  held,
  sold,
  ...input
}: any) => input;
const edit = (path: string, opened: any, changes: object = {}, who = agent) =>
  who.http
    .put(`/staff/${path}/${opened.id}`)
    .send({ ...inputOf(opened), ...changes });

const SALE = { pricePerAdult: 48_600, pricePerChild: 32_400, seatsTotal: 10 };
const NOZOMI = {
  mode: 'rail',
  carrier: 'JR Central',
  serviceNumber: 'Nozomi 21',
  travelClass: 'Reserved seat',
  fromName: 'Tokyo',
  departureTime: '9:30',
  toName: 'Kyoto',
  arrivalTime: '11:44',
};
const FLIGHT = {
  ...NOZOMI,
  mode: 'flight',
  carrierCode: 'nh',
  fromAirport: 'ｈｎｄ',
  toAirport: 'ITM',
};

describe('products', () => {
  test.each(PRODUCT_TYPES)(
    'a %s made through the staff routes alone is found and booked',
    async (type) => {
      const { legMode, stay } = PRODUCT_SHAPES[type];
      const place =
        marketOfType(type) === 'domestic'
          ? {
              name: 'Kyoto',
              country: 'jp',
              region: 'Kansai',
              timeZone: 'Asia/Tokyo',
            }
          : HONOLULU;
      const destination = await create('destinations', place);
      const house =
        stay === 'none'
          ? null
          : await create('accommodations', {
              name: 'Inn',
              address: '1 Lane',
              phone: '075-000-0000',
              checkInTime: '15:00',
            });
      const plan =
        house &&
        (await create('room-plans', {
          accommodationId: house.id,
          name: 'Twin',
          meals: 'breakfast',
          sleeps: 2,
        }));
      const legs = [];
      for (const [direction, day] of legMode
        ? [
            ['outbound', 1],
            ['return', 3],
          ]
        : []) {
        legs.push({
          legId: (
            await create('legs', {
              ...(legMode === 'rail' ? NOZOMI : FLIGHT),
              ...(direction === 'return' && {
                fromName: 'Kyoto',
                toName: 'Tokyo',
              }),
            })
          ).id,
          direction,
          day,
          isDefault: true,
        });
      }
      const product = await create('products', {
        type,
        title: `A ${type}`,
        destinationId: destination.id,
        departureAreaId: usesDepartureArea(type)
          ? (await create('departure-areas', { name: 'Tokyo' })).id
          : null,
        accommodationId: house?.id,
        nights: 2,
        legs,
        roomPlans: plan ? [{ roomPlanId: plan.id, isDefault: true }] : [],
        cancellationSchedule: [{ fromDay: 3, percent: 20 }],
        published: true,
      });
      const departure = await create('departures', {
        productId: product.id,
        date: make.inDays(10),
        ...SALE,
      });

      const { body: found } = await app.guest
        .get('/products')
        .query({ destinationId: destination.id, type })
        .expect(200);
      expect(found.items.map((item: any) => item.id)).toEqual([product.id]);
      expect(
        await book.paidBooking(await app.signIn(), {
          departureId: departure.id,
        }),
      ).toMatchObject({ totalYen: 48_600, product: { type } });
    },
  );

  test('an edit replaces the choices, orders the outline and fees, and reads back the same', async () => {
    const sale = await make.trip();
    const opened = await read(`products/${sale.product.id}`);
    const green = await create('legs', { ...NOZOMI, travelClass: 'Green Car' });
    const step = (day: number, time: string) => ({
      day,
      time,
      kind: 'activity',
      title: `<b>${day} ${time}</b>`,
    });
    const { body: saved } = await edit('products', opened, {
      legs: [
        ...opened.legs,
        {
          legId: green.id,
          direction: 'outbound',
          day: 1,
          extraPerAdult: '¥3,900',
        },
      ],
      outline: [step(2, '14:00'), step(1, '19:00'), step(2, '9:00')],
      cancellationSchedule: [
        { fromDay: 0, percent: 50 },
        { fromDay: 7, percent: 10, peakPercent: 20 },
      ],
    }).expect(200);

    expect(saved.outline.map((item: any) => item.title)).toEqual([
      '<b>1 19:00</b>',
      '<b>2 9:00</b>',
      '<b>2 14:00</b>',
    ]);
    expect(saved.cancellationSchedule.map((tier: any) => tier.fromDay)).toEqual(
      [7, 0],
    );
    const { body: offer } = await app.guest.get(
      `/departures/${sale.departure.id}`,
    );
    expect(offer.outboundLegs.map((leg: any) => leg.extraPerAdult)).toEqual([
      0, 3900,
    ]);
    const { body: again } = await edit('products', saved).expect(200);
    expect(inputOf(again)).toEqual({
      ...inputOf(saved),
      version: saved.version + 1,
    });
  });

  test('a draft may be incomplete, but publishing names each missing part', async () => {
    const draft = await create('products', {
      type: 'stay_rail',
      title: 'Draft',
      destinationId: (await make.destination()).id,
      nights: 1,
    });
    expect(
      await problemsOf(edit('products', draft, { published: true })),
    ).toEqual({
      departureAreaId: 'needed_to_publish',
      accommodationId: 'needed_to_publish',
      legs: 'needs_outbound',
    });
    expect(await read(`products/${draft.id}`)).toEqual(draft);
  });

  test('refuses parts that are gone or belong elsewhere', async () => {
    const opened = await read(`products/${(await make.trip()).product.id}`);
    const elsewhere = await make.roomPlan((await make.accommodation()).id);
    const [outbound, back] = opened.legs;
    expect(
      await problemsOf(
        edit('products', opened, {
          destinationId: (await make.destination(HONOLULU)).id,
          departureAreaId: randomUUID(),
          pictureIds: [randomUUID()],
          legs: [
            { ...outbound, legId: (await create('legs', FLIGHT)).id },
            { ...back, legId: randomUUID() },
          ],
          roomPlans: [{ roomPlanId: elsewhere.id, isDefault: true }],
        }),
      ),
    ).toEqual({
      destinationId: 'other_market',
      departureAreaId: 'gone',
      pictureIds: 'gone',
      'legs.0.legId': 'not_for_type',
      'legs.1.legId': 'gone',
      'roomPlans.0.roomPlanId': 'other_accommodation',
    });
  });

  test('unpublished with bookings on it, it is gone from search and the trips are whole', async () => {
    const { product, departure } = await make.trip();
    const member = await app.signIn();
    const { id } = await book.paidBooking(member, {
      departureId: departure.id,
    });
    const trip = async () =>
      (await member.http.get(`/bookings/${id}`).expect(200)).body;
    const search = async () =>
      (
        await app.guest
          .get('/products')
          .query({ destinationId: product.destinationId })
      ).body.items;
    const before = await trip();
    expect(await search()).toHaveLength(1);

    await edit('products', await read(`products/${product.id}`), {
      published: false,
      title: 'Withdrawn',
      outline: [],
    }).expect(200);
    expect(await search()).toEqual([]);
    expect(before.itinerary.length).toBeGreaterThan(2);
    expect(await trip()).toEqual(before);
  });
});

describe('departures', () => {
  test.each(['¥48,600', '48600円', '４８６００'])(
    'a price pasted as %s is 48,600 yen',
    async (pricePerAdult) => {
      const saved = await create('departures', {
        ...SALE,
        productId: (await make.product()).id,
        date: make.inDays(5),
        pricePerAdult,
      });
      expect(saved.pricePerAdult).toBe(48_600);
    },
  );

  test('a fraction, a negative price, a past date and a second departure on a date are refused by field', async () => {
    const day = {
      ...SALE,
      productId: (await make.product()).id,
      date: make.inDays(5),
    };
    expect(
      await problemsOf(post('departures', { ...day, pricePerAdult: '48.6' })),
    ).toEqual({ pricePerAdult: 'yen' });
    expect(
      await problemsOf(post('departures', { ...day, pricePerChild: -1 })),
    ).toEqual({ pricePerChild: 'too_small:0' });
    expect(
      await problemsOf(post('departures', { ...day, date: make.inDays(-1) })),
    ).toEqual({ date: 'already_past' });
    await create('departures', day);
    expect(
      await problemsOf(post('departures', { ...day, seatsTotal: 3 })),
    ).toEqual({ date: 'date_taken' });
    expect(
      (await read(`departures?productId=${day.productId}`)).items,
    ).toMatchObject([SALE]);
  });

  test('a seat total below those held and sold is refused, alone or in a range, and nothing changes', async () => {
    const { product, departure } = await make.trip();
    const opened = await read(`departures/${departure.id}`);
    await book.paidBooking(await app.signIn(), {
      departureId: departure.id,
      adults: 2,
    });
    await book.holdBooking(await app.signIn(), { departureId: departure.id });
    const all = () => read(`departures?productId=${product.id}`);
    const before = await all();

    expect(
      await problemsOf(
        edit('departures', opened, { seatsTotal: 2, pricePerAdult: 1 }),
      ),
    ).toEqual({ seatsTotal: 'below_taken:3' });
    const range = {
      ...SALE,
      productId: product.id,
      dateFrom: make.inDays(25),
      dateTo: make.inDays(35),
      overwrite: true,
      seatsTotal: 2,
    };
    expect(await problemsOf(post('departures/range', range))).toEqual({
      seatsTotal: 'below_taken:3',
    });
    expect(
      await problemsOf(edit('departures', opened, { date: make.inDays(31) })),
    ).toEqual({ date: 'fixed' });
    expect(await all()).toEqual(before);

    // Sales since the form was opened are no conflict, and are not written over.
    const { body } = await edit('departures', opened, { seatsTotal: 3 }).expect(
      200,
    );
    expect(body).toMatchObject({ seatsHeld: 1, seatsSold: 2, seatsLeft: 0 });
  });

  test('lowering the seats while they are being held never oversells or fails', async () => {
    const { departure } = await make.trip({ departure: { seatsTotal: 8 } });
    const opened = await read(`departures/${departure.id}`);
    const members = await Promise.all(
      Array.from({ length: 8 }, () => app.signIn()),
    );
    const hold = (member: TestPerson) =>
      member.http
        .post('/bookings')
        .send({ departureId: departure.id, adults: 1 });
    const [lowered, ...holds] = await Promise.all([
      edit('departures', opened, { seatsTotal: 3 }),
      ...members.map(hold),
    ]);

    const seats = lowered.status === 200 ? 3 : 8;
    expect([200, 400]).toContain(lowered.status);
    expect(holds.map(({ status }) => status).sort()).toEqual([
      ...Array(seats).fill(201),
      ...Array(8 - seats).fill(409),
    ]);
    expect(await make.reloadDeparture(departure.id)).toMatchObject({
      seatsTotal: seats,
      seatsHeld: seats,
    });
  });

  test('a range fills its weekdays, keeps what exists, and replaces it only when told to', async () => {
    const productId = (await make.product()).id;
    const saturday = await create('departures', {
      ...SALE,
      productId,
      date: '2027-03-06',
      pricePerAdult: 60_000,
    });
    const range = {
      ...SALE,
      productId,
      dateFrom: '2027-03-01',
      dateTo: '2027-03-14',
      weekdays: [6, 0],
    };
    const prices = async () =>
      (await read(`departures?productId=${productId}`)).items.map(
        (day: any) => [weekdayOf(day.date), day.pricePerAdult],
      );

    expect((await post('departures/range', range).expect(200)).body).toEqual({
      created: 3,
      updated: 0,
      kept: 1,
    });
    expect(await prices()).toEqual([
      [6, 60_000],
      [0, 48_600],
      [6, 48_600],
      [0, 48_600],
    ]);

    const { body } = await colleague.http
      .post('/staff/departures/range')
      .send({ ...range, pricePerAdult: 50_000, overwrite: true })
      .expect(200);
    expect(body).toEqual({ created: 0, updated: 4, kept: 0 });
    expect(await read(`departures/${saturday.id}`)).toMatchObject({
      pricePerAdult: 50_000,
      updatedBy: colleague.email,
    });
    await edit('departures', saturday).expect(409);

    expect(
      await problemsOf(
        post('departures/range', { ...range, dateTo: '2027-03-05' }),
      ),
    ).toEqual({ weekdays: 'no_dates' });
    expect(
      await problemsOf(
        post('departures/range', { ...range, dateTo: '2029-01-01' }),
      ),
    ).toEqual({ dateTo: 'range_too_long:366' });
    expect(
      await problemsOf(
        post('departures/range', { ...range, productId: randomUUID() }),
      ),
    ).toEqual({ productId: 'gone' });
  });
});

describe('allotments', () => {
  test.each(['leg', 'room'] as const)(
    'a %s allotment limits the choice, and keeps what is taken',
    async (kind) => {
      const sale = await make.trip();
      const { date } = sale.departure;
      const path = `${kind}-allotments`;
      const { id: ownerId } =
        kind === 'leg'
          ? await make.extraLeg(sale, 'outbound', {
              leg: { hasAllotment: true },
            })
          : await make.extraRoomPlan(sale, {
              roomPlan: { hasAllotment: true, sleeps: 1 },
            });
      await post(`${path}/range`, {
        ownerId,
        dateFrom: date,
        dateTo: addDays(date, 1),
        total: 3,
      }).expect(200);
      const options =
        kind === 'leg' ? { outboundLegId: ownerId } : { roomPlanId: ownerId };
      await book.paidBooking(await app.signIn(), {
        departureId: sale.departure.id,
        adults: 2,
        options,
      });

      const [day] = (await read(`${path}?ownerId=${ownerId}`)).items;
      expect(day).toMatchObject({
        ownerId,
        date,
        total: 3,
        sold: 2,
        updatedBy: agent.email,
      });
      expect(await problemsOf(edit(path, day, { total: 1 }))).toEqual({
        total: 'below_taken:2',
      });
      await agent.http.delete(`/staff/${path}/${day.id}`).expect(409);
      await edit(path, day, { total: 2 }).expect(200);
      const spare = await create(path, {
        ownerId,
        date: addDays(date, 9),
        total: 1,
      });
      await agent.http.delete(`/staff/${path}/${spare.id}`).expect(204);
    },
  );
});

describe('every record', () => {
  async function recordsOfOneTrip() {
    const sale = await make.trip();
    return {
      sale,
      paths: [
        `departures/${sale.departure.id}`,
        `products/${sale.product.id}`,
        `legs/${sale.outboundLeg!.id}`,
        `room-plans/${sale.roomPlan!.id}`,
        `accommodations/${sale.accommodation!.id}`,
        `destinations/${sale.product.destinationId}`,
        `departure-areas/${sale.product.departureAreaId}`,
      ],
    };
  }

  test('records who and when, and of two saves from one version takes one', async () => {
    app.clock.advance(60_000);
    for (const path of (await recordsOfOneTrip()).paths) {
      const [kind] = path.split('/');
      const opened = await read(path);
      app.clock.advance(60_000);
      const saves = await Promise.all(
        [agent, colleague].map((who) => edit(kind, opened, {}, who)),
      );
      expect(saves.map(({ status }) => status).sort()).toEqual([200, 409]);
      const [winner, loser] =
        saves[0].status === 200 ? [agent, saves[1]] : [colleague, saves[0]];
      expect(loser.body.code).toBe('edit_conflict');
      const saved = await read(path);
      expect(saved).toMatchObject({
        version: opened.version + 1,
        updatedBy: winner.email,
      });
      expect(
        Date.parse(saved.updatedAt) - Date.parse(opened.updatedAt),
      ).toBeGreaterThanOrEqual(60_000);
      expect(
        await problemsOf(edit(kind, saved, { version: undefined })),
      ).toEqual({ version: 'required' });
    }
  });

  test('can be deleted once nothing refers to it, and not before', async () => {
    const [departure, product, ...parts] = (await recordsOfOneTrip()).paths;
    for (const path of parts)
      expect(
        (await agent.http.delete(`/staff/${path}`).expect(409)).body.code,
      ).toBe('in_use');
    for (const path of [departure, product, ...parts]) {
      await agent.http.delete(`/staff/${path}`).expect(204);
      await agent.http.get(`/staff/${path}`).expect(404);
    }
  });

  test('stays while a booking refers to it, even after the product has dropped it', async () => {
    const { sale, paths } = await recordsOfOneTrip();
    await book.storeBooking(agent, 'someone@example.com', {
      departureId: sale.departure.id,
    });
    await edit('products', await read(paths[1]), {
      published: false,
      legs: [],
      roomPlans: [],
      accommodationId: null,
    }).expect(200);
    for (const path of paths)
      expect(
        (await agent.http.delete(`/staff/${path}`).expect(409)).body.code,
      ).toBe('in_use');
  });

  test('is listed a page at a time, each once, and found by any words in any width', async () => {
    const names = Array.from({ length: 7 }, (_, index) =>
      index < 4 ? 'Zeta 100% Inn' : `Zeta Lodge ${index}`,
    );
    const ids = [];
    for (const name of names)
      ids.push((await make.accommodation({ name, nameJa: 'ゼータ旅館' })).id);
    const search = async (q: string) => {
      const found: string[] = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await read(
          `accommodations?${new URLSearchParams({ q, cursor, limit: '3' })}`,
        );
        found.push(...page.items.map((item: any) => item.id));
        cursor = page.nextCursor;
      }
      return found.sort();
    };
    expect(await search('ＺＥＴＡ')).toEqual([...ids].sort());
    expect(await search('lodge　ｾﾞｰﾀ')).toEqual(ids.slice(4).sort());
    expect(await search('%')).toEqual(ids.slice(0, 4).sort());
    expect(await search('_')).toEqual([]);
    expect(
      await problemsOf(agent.http.get('/staff/products?cursor=nonsense')),
    ).toEqual({ cursor: 'invalid' });
  });

  test('a search needs every word, however many or short, in any width', async () => {
    const title = 'Two nights by the old canal at Otaru, no.';
    const [seven, eight] = [
      await make.product({ title: `${title} 7`, titleJa: '小樽ＳＰＡの宿' }),
      await make.product({ title: `${title} 8`, titleJa: '樽と小道' }),
    ];
    const search = async (q: string) =>
      (await read(`products?${new URLSearchParams({ q })}`)).items.map(
        (item: any) => item.id,
      );
    expect(await search(title)).toEqual([seven.id, eight.id]);
    expect(await search(`${title} ８`)).toEqual([eight.id]);
    expect(await search('樽')).toEqual([seven.id, eight.id]);
    for (const q of ['小樽', '樽s', 'spa 宿', 'OTARU ＡＴ 7'])
      expect(await search(q)).toEqual([seven.id]);
  });
});

test('a place cannot lie within itself, or change market under its products', async () => {
  const region = await make.destination({ name: 'Kansai' });
  const city = await make.destination({ parentId: region.id });
  await make.product({ destinationId: city.id });
  expect(
    await problemsOf(
      edit('destinations', await read(`destinations/${region.id}`), {
        parentId: city.id,
      }),
    ),
  ).toEqual({ parentId: 'inside_itself' });
  expect(
    await problemsOf(
      edit('destinations', await read(`destinations/${city.id}`), {
        country: 'US',
      }),
    ),
  ).toEqual({ country: 'fixed_by_products' });

  await edit('destinations', await read(`destinations/${city.id}`), {
    aliases: ['みやこ'],
  }).expect(200);
  expect(
    (await app.guest.get('/destinations?q=miyako')).body.items,
  ).toMatchObject([{ id: city.id }]);
});

test('a leg must arrive after it leaves, by its zones and not by its clock times', async () => {
  const pacific = {
    ...FLIGHT,
    departureTime: '19:50',
    toAirport: 'HNL',
    toZone: 'Pacific/Honolulu',
    arrivalTime: '08:00',
  };
  expect(await read('airports/HNL')).toEqual({ timeZone: pacific.toZone });
  await agent.http.get('/staff/airports/0X0').expect(404);
  expect(await create('legs', pacific)).toMatchObject({
    carrierCode: 'NH',
    fromAirport: 'HND',
  });
  const { id } = await create('legs', { ...pacific, toName: 'Oahu' });
  const between = async (fromName: string, toName: string) =>
    (await read(`legs?${new URLSearchParams({ fromName, toName })}`)).items;
  expect(await between(pacific.fromName, 'Oahu')).toMatchObject([{ id }]);
  expect(await between('Oahu', pacific.fromName)).toEqual([]);
  expect(
    await problemsOf(post('legs', { ...pacific, toZone: 'Asia/Tokyo' })),
  ).toEqual({ arrivalTime: 'arrives_before_leaving' });
  expect(await problemsOf(post('legs', { ...pacific, toAirport: '' }))).toEqual(
    { toAirport: 'required' },
  );
});
