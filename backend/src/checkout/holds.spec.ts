import { addDays, MINUTE_MS, PRODUCT_TYPES } from '@travel-booking/contract';
import { submitCheckout } from '../../test/support/booking-fixtures';
import { atOnce, startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import { BookingLock } from '../bookings/booking-lock';
import { Departure, Product, ProductRoomPlan } from '../catalog/entities';
import { ABANDON_LIMIT } from './holding/hold-prospect';

let shop: Shop;
let member: TestPerson;

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  member = await shop.app.signIn();
});
afterEach(async () => expect(await shop.audit()).toEqual([]));
afterAll(() => shop.close());

const hold = (departureId: string, adults = 1, children = 0, person = member) =>
  person.http.post('/bookings').send({ departureId, adults, children });
const patch = ({ id }: { id: string }, changes: object, person = member) =>
  person.http.patch(`/bookings/${id}`).send(changes);
const newDeparture = async (data: Partial<Departure> = {}) =>
  (await shop.make.trip({ departure: data })).departure.id;
const offerOf = async (departureId: string) =>
  (await shop.app.guest.get(`/departures/${departureId}`).expect(200)).body;

describe('holding seats', () => {
  it('holds them for 15 minutes at the server’s price, under a number with no look-alikes', async () => {
    const departureId = await newDeparture();
    const { body } = await hold(departureId, 2, 1).expect(201);
    expect(body).toMatchObject({
      status: 'held',
      channel: 'app',
      totalYen: 2 * 48_600 + 32_400,
      holdSecondsLeft: 900,
    });
    expect(body.number).toMatch(/^[^\W_0OQD1IL2Z5S8BUVa-z]{8}$/);
    expect(await shop.seats(departureId)).toEqual({ held: 3, sold: 0 });
    expect(await shop.read(member, body)).toMatchObject({
      ...body,
      holdSecondsLeft: expect.any(Number),
    });
    expect((await member.http.get('/holds')).body.items).toMatchObject([
      { id: body.id },
    ]);
  });

  it('Acceptance check 2: an unpaid hold is cancelled after 15 minutes and its seats are released', async () => {
    const departureId = await newDeparture();
    const { body: held } = await hold(departureId, 2);
    await shop.wait(14);
    expect((await shop.read(member, held)).status).toBe('held');
    await shop.wait(1);
    expect(await shop.seats(departureId)).toEqual({ held: 0, sold: 0 });
    const { body: cancelled } = await member.http.get(
      '/bookings?status=cancelled',
    );
    expect(cancelled.items).toMatchObject([
      {
        id: held.id,
        status: 'cancelled',
        cancellation: { reason: 'expired', neverPaid: true },
      },
    ]);
  });

  it('Acceptance check 11: a member is refused another member’s booking', async () => {
    const owner = await shop.app.signIn();
    const { id, totalYen, travellers } = await shop.book.holdBooking(owner);
    const path = `/bookings/${id}`;
    const replies = await Promise.all([
      ...['', '/receipt', '/calendar', '/cancellation'].map((part) =>
        member.http.get(path + part),
      ),
      ...['/cancel', '/release', '/hold-again', '/check-payment'].map((part) =>
        member.http.post(path + part),
      ),
      member.http.post(`${path}/pay`).send({ totalYen }),
      member.http.patch(path).send({ options: { request: 'Mine now' } }),
      member.http
        .patch(`${path}/travellers/${travellers[0].id}`)
        .send({ nameLatin: 'ITO KEN' }),
    ]);
    expect(replies.map(({ status, body }) => [status, body.code])).toEqual(
      replies.map(() => [403, 'access_refused']),
    );
    expect(await shop.read(owner, { id })).toMatchObject({
      status: 'held',
      travellers,
      payment: null,
    });
  });

  it('gives 5 free seats to exactly 5 of 200 simultaneous holds', async () => {
    const departureId = await newDeparture({ seatsTotal: 5 });
    const buyers = await atOnce(200, () => shop.app.signIn());
    const replies = await Promise.all(
      buyers.map((buyer) => hold(departureId, 1, 0, buyer)),
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(5);
    expect(replies.filter(({ body }) => body.code === 'sold_out')).toHaveLength(
      195,
    );
    expect(await shop.seats(departureId)).toEqual({ held: 5, sold: 0 });
  });

  it('keeps nothing of a hold whose seats went after it had read them', async () => {
    const { db } = shop.app;
    const departureId = await newDeparture({ seatsTotal: 1 });
    const rival = await shop.app.signIn();
    const lock = shop.app.get(BookingLock);
    const place = lock.place.bind(lock);
    jest.spyOn(lock, 'place').mockImplementationOnce(async (...given) => {
      await hold(departureId, 1, 0, rival).expect(201);
      return place(...given);
    });
    const { body } = await hold(departureId, 1, 0, member).expect(409);
    expect(body.code).toBe('sold_out');
    for (const table of ['booking', 'seat_hold'])
      expect(
        await db.query(`select from ${table} where departure_id = $1`, [
          departureId,
        ]),
      ).toHaveLength(1);
    expect(await shop.seats(departureId)).toEqual({ held: 1, sold: 0 });
  });

  it('would oversell in that race if it checked first and wrote after (the control)', async () => {
    const { db } = shop.app;
    await db.query('create table unguarded as select 5 as total, 0 as held');
    await atOnce(200, async () => {
      if (await db.queryOne('select from unguarded where held < total'))
        await db.query('update unguarded set held = held + 1');
    });
    expect(
      (await db.queryOne<{ held: number }>('select held from unguarded'))?.held,
    ).toBeGreaterThan(5);
  });

  it('gives the last 3 seats to exactly 3 of 12 simultaneous store sales, and keeps nothing of the rest', async () => {
    const departureId = await newDeparture({ seatsTotal: 3 });
    const agent = await shop.app.signIn('agent');
    const replies = await atOnce(12, () =>
      agent.http.post('/staff/bookings').send({
        email: member.email,
        channel: 'store',
        departureId,
        adults: 1,
        travellers: [{ nameLatin: 'SATO HANA', birthDate: '1990-04-23' }],
      }),
    );
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      ...Array(3).fill('confirmed'),
      ...Array(9).fill('sold_out'),
    ]);
    expect(await shop.seats(departureId)).toEqual({ held: 0, sold: 3 });
    expect((await member.http.get('/bookings')).body.items).toHaveLength(3);
  });

  it('refuses 2 adults and 2 children when 3 seats are free', async () => {
    const departureId = await newDeparture({ seatsTotal: 3 });
    expect((await hold(departureId, 2, 2).expect(409)).body.code).toBe(
      'sold_out',
    );
    await hold(departureId, 2, 1).expect(201);
  });

  it.each([
    [0, 0, 'adults'],
    [10, 0, 'adults'],
    [1, 1.5, 'children'],
    [1, 9, 'children'],
  ])(
    'refuses %d adults and %d children, naming %s',
    async (adults, children, field) => {
      const { body } = await hold(
        await newDeparture(),
        adults,
        children,
      ).expect(400);
      expect(Object.keys(body.fields)).toEqual([field]);
    },
  );

  it('refuses an unpublished product', async () => {
    const { departure } = await shop.make.trip({
      product: { published: false },
    });
    await hold(departure.id).expect(404);
  });

  it('closes sales at midnight in Japan, whatever the date in UTC', async () => {
    const date = shop.make.inDays(3);
    const departureId = await newDeparture({ date });
    shop.app.clock.set(`${addDays(date, -1)}T23:50:00+09:00`);
    await hold(departureId).expect(201);
    shop.app.clock.set(`${date}T00:30:00+09:00`);
    expect((await hold(departureId).expect(409)).body.code).toBe(
      'sales_closed',
    );
  });

  it('makes one hold of five taps on Book, even for the last seats', async () => {
    const departureId = await newDeparture({ seatsTotal: 2 });
    const replies = await atOnce(5, () =>
      hold(departureId, 2).set('Idempotency-Key', 'tap').expect(201),
    );
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(
      (
        await hold(await newDeparture())
          .set('Idempotency-Key', 'tap')
          .expect(409)
      ).body.code,
    ).toBe('key_reused');
    await hold(departureId).set('Idempotency-Key', 'x'.repeat(201)).expect(400);
  });

  it('lets a member keep three live holds, even in a race, and another once one is released', async () => {
    const departureId = await newDeparture({ seatsTotal: 50 });
    const replies = await atOnce(10, () => hold(departureId));
    const held = replies.filter(({ status }) => status === 201);
    expect(held).toHaveLength(3);
    expect(
      replies.filter(({ body }) => body.code === 'too_many_holds'),
    ).toHaveLength(7);
    const { body } = await member.http
      .post(`/bookings/${held[1].body.id}/release`)
      .expect(200);
    expect(body.cancellation).toMatchObject({
      reason: 'released',
      neverPaid: true,
    });
    await hold(departureId).expect(201);
  });

  it('throttles a member who keeps holding and leaving', async () => {
    const departureId = await newDeparture();
    for (let count = 0; count < ABANDON_LIMIT.max; count++) {
      await member.http
        .post(
          `/bookings/${(await hold(departureId).expect(201)).body.id}/cancel`,
        )
        .expect(200);
    }
    await hold(departureId).expect(429);
    await hold(departureId, 1, 0, await shop.app.signIn()).expect(201);
    shop.app.clock.advance(ABANDON_LIMIT.windowMs);
    await hold(departureId).expect(201);
  });

  it('sells an overdue hold’s seats without waiting for the sweeper', async () => {
    const departureId = await newDeparture({ seatsTotal: 2 });
    const { body: overdue } = await hold(departureId, 2);
    shop.app.clock.advance(15 * MINUTE_MS);
    expect((await patch(overdue, { options: {} }).expect(409)).body.code).toBe(
      'hold_expired',
    );
    await hold(departureId, 2, 0, await shop.app.signIn()).expect(201);
  });

  it('keeps the held price and terms when staff change them', async () => {
    const sale = await shop.make.trip({
      product: { cancellationTerms: 'Old terms' },
    });
    const suite = await shop.make.extraRoomPlan(sale, { extraPerAdult: 5000 });
    const held = await shop.book.holdBooking(member, {
      departureId: sale.departure.id,
      options: { roomPlanId: suite.id },
    });
    const { em } = shop.app.db;
    await em.nativeUpdate(Departure, sale.departure.id, {
      pricePerAdult: 99_000,
    });
    await em.nativeUpdate(
      ProductRoomPlan,
      { roomPlanId: suite.id },
      { extraPerAdult: 9000 },
    );
    await em.nativeUpdate(Product, sale.product.id, {
      cancellationTerms: 'New terms',
      cancellationSchedule: [{ fromDay: 90, percent: 100, peakPercent: null }],
      published: false,
    });
    await patch(held, {
      options: { roomPlanId: suite.id, seatPreference: 'window' },
    }).expect(200);
    await submitCheckout(await shop.book.openCheckout(member, held), 'paid');
    expect(await shop.read(member, held)).toMatchObject({
      status: 'confirmed',
      totalYen: 53_600,
      terms: { text: 'Old terms' },
    });
    expect(
      (await member.http.get(`/bookings/${held.id}/cancellation`)).body.feeYen,
    ).toBe(0);
  });
});

describe('names and contact', () => {
  const named = (nameLatin: string, birthDate = '1990-04-01') => ({
    travellers: [{ nameLatin, birthDate }],
  });

  it.each([
    ['ＳＡＴＯ　ＨＡＮＡ', 'SATO HANA'],
    [' sato  hana ', 'SATO HANA'],
    ['Satō', 'SATŌ'],
    ['O’Neil Anne-Marie', "O'NEIL ANNE-MARIE"],
    ['Ohno José', 'OHNO JOSÉ'],
  ])('accepts %j as %j', async (typed, nameLatin) => {
    const { body } = await patch(
      await shop.book.holdBooking(member),
      named(typed),
    ).expect(200);
    expect(body.travellers).toMatchObject([{ nameLatin }]);
  });

  it('refuses other scripts, no letters and 41 letters, and keeps what was there', async () => {
    const held = await shop.book.holdBooking(member);
    for (const typed of ['佐藤', 'サトウ', '---', 'A'.repeat(41)]) {
      expect((await patch(held, named(typed)).expect(400)).body.fields).toEqual(
        { 'travellers.0.nameLatin': 'latin_name' },
      );
    }
    expect((await shop.read(member, held)).travellers).toEqual(held.travellers);
  });

  it('refuses a birth date of today or later, and a list of the wrong length', async () => {
    const held = await shop.book.holdBooking(member);
    for (const days of [0, 1]) {
      const { body } = await patch(
        held,
        named('SATO HANA', shop.make.inDays(days)),
      ).expect(400);
      expect(body.fields).toEqual({ 'travellers.0.birthDate': 'not_past' });
    }
    expect(
      (
        await patch(held, { travellers: shop.book.travellersFor(2) }).expect(
          400,
        )
      ).body.fields,
    ).toEqual({ travellers: 'too_many:1' });
  });

  it.each([
    ['０９０－１２３４－５６７８', '090-1234-5678'],
    ['+81 90 1234 5678', '+81 90 1234 5678'],
  ])(
    'accepts the phone number %s, and an address with capitals',
    async (typed, phone) => {
      const { body } = await patch(await shop.book.holdBooking(member), {
        contact: { email: 'Hana@Example.com ', phone: typed },
      }).expect(200);
      expect(body.contact).toEqual({ email: 'hana@example.com', phone });
    },
  );

  it('says so when a child turns 12 before departure, and takes the adult price instead', async () => {
    const held = await shop.book.holdBooking(member, {
      adults: 1,
      children: 1,
    });
    const birthDate = `${Number(held.departureDate.slice(0, 4)) - 12}${held.departureDate.slice(4)}`;
    const travellers = [
      ...shop.book.travellersFor(1),
      { nameLatin: 'SATO REN', birthDate },
    ];
    expect((await patch(held, { travellers }).expect(400)).body.fields).toEqual(
      { 'travellers.1.birthDate': 'child_too_old' },
    );
    await patch(held, { travellers, adults: 3, children: 0 }).expect(400);
    expect(
      (await patch(held, { travellers, adults: 2, children: 0 }).expect(200))
        .body.totalYen,
    ).toBe(2 * 48_600);
    await patch(held, { adults: 1, children: 1 }).expect(400);
  });

  it('offers past companions once each, with family and given name apart', async () => {
    const travellers = [
      {
        nameLatin: 'VAN DYKE ANNE',
        familyName: 'Van Dyke',
        birthDate: '1985-01-02',
      },
    ];
    await shop.book.paidBooking(member, { travellers });
    await shop.book.paidBooking(member, { travellers });
    await shop.book.holdBooking(member);
    expect(
      (await member.http.get('/past-travellers').expect(200)).body.items,
    ).toEqual([
      {
        nameLatin: 'VAN DYKE ANNE',
        familyName: 'VAN DYKE',
        givenName: 'ANNE',
        birthDate: '1985-01-02',
      },
    ]);
  });
});

describe('trains, flights and rooms', () => {
  it('raises the unit prices and moves the allotments, and gives them back with the default', async () => {
    const sale = await shop.make.trip();
    const green = await shop.make.extraLeg(sale, 'outbound', {
      seats: 4,
      extraPerAdult: 5000,
      extraPerChild: 2500,
    });
    const suite = await shop.make.extraRoomPlan(sale, {
      rooms: 2,
      extraPerAdult: 8000,
      extraPerChild: 4000,
    });
    const left = async () => {
      const { outboundLegs, roomPlans } = await offerOf(sale.departure.id);
      return [outboundLegs[1].seatsLeft, roomPlans[1].roomsLeft];
    };
    const options = { outboundLegId: green.id, roomPlanId: suite.id };
    const held = await shop.book.holdBooking(member, {
      departureId: sale.departure.id,
      adults: 2,
      children: 1,
      options,
    });
    expect(held).toMatchObject({
      pricePerAdult: 61_600,
      pricePerChild: 38_900,
      totalYen: 162_100,
    });
    expect(await left()).toEqual([1, 0]);
    const { body } = await patch(held, {
      options: { roomPlanId: sale.roomPlan!.id },
    }).expect(200);
    expect(body).toMatchObject({
      totalYen: 142_100,
      options: { outboundLeg: { id: green.id } },
    });
    expect(await left()).toEqual([1, 2]);
  });

  it('leaves the rest of the hold standing when a choice has just sold out', async () => {
    const sale = await shop.make.trip();
    const green = await shop.make.extraLeg(sale, 'outbound', {
      seats: 5,
      extraPerAdult: 5000,
    });
    const [loft, suite] = [
      await shop.make.extraRoomPlan(sale, { rooms: 1 }),
      await shop.make.extraRoomPlan(sale, { rooms: 1 }),
    ];
    const departureId = sale.departure.id;
    await shop.book.holdBooking(await shop.app.signIn(), {
      departureId,
      options: { roomPlanId: suite.id },
    });
    const held = await shop.book.holdBooking(member, {
      departureId,
      options: { roomPlanId: loft.id },
    });
    const { body } = await patch(held, {
      options: { outboundLegId: green.id, roomPlanId: suite.id },
    }).expect(409);
    expect(body).toMatchObject({
      code: 'choice_sold_out',
      fields: { 'options.roomPlanId': 'sold_out' },
    });
    expect(await shop.read(member, held)).toMatchObject({
      status: 'held',
      options: held.options,
      totalYen: held.totalYen,
    });
  });

  it('gives the last room of a plan that two products share to one of those who race for it', async () => {
    const first = await shop.make.trip();
    const second = await shop.make.trip({
      product: { accommodationId: first.product.accommodationId },
    });
    const suite = await shop.make.extraRoomPlan(first, { rooms: 1 });
    await shop.make.offerRoomPlan(second.product, suite.id);
    const buyers = await atOnce(8, async (index) => {
      const buyer = await shop.app.signIn();
      return {
        buyer,
        held: (await hold([first, second][index % 2].departure.id, 1, 0, buyer))
          .body,
      };
    });
    const replies = await Promise.all(
      buyers.map(({ buyer, held }) =>
        patch(held, { options: { roomPlanId: suite.id } }, buyer),
      ),
    );
    expect(
      replies
        .map(({ body }) => body.code)
        .filter((code) => code !== 'choice_sold_out'),
    ).toEqual([undefined]);
  });

  it('refuses a leg of the other direction or of another product', async () => {
    const [sale, other] = [await shop.make.trip(), await shop.make.trip()];
    const held = await shop.book.holdBooking(member, {
      departureId: sale.departure.id,
    });
    for (const leg of [sale.returnLeg, other.outboundLeg]) {
      expect(
        (await patch(held, { options: { outboundLegId: leg!.id } }).expect(400))
          .body.fields,
      ).toEqual({ 'options.outboundLegId': 'choice' });
    }
  });

  it('holds again after expiry with everything kept, and says which choice is gone', async () => {
    const sale = await shop.make.trip();
    const green = await shop.make.extraLeg(sale, 'return', { seats: 2 });
    const suite = await shop.make.extraRoomPlan(sale, { rooms: 1 });
    const departureId = sale.departure.id;
    const options = {
      returnLegId: green.id,
      roomPlanId: suite.id,
      seatPreference: 'aisle' as const,
      request: 'A quiet room',
    };
    const old = await shop.book.holdBooking(member, {
      departureId,
      adults: 2,
      options,
    });
    await member.http.post(`/bookings/${old.id}/hold-again`).expect(409);
    shop.app.clock.advance(15 * MINUTE_MS);
    await shop.book.holdBooking(await shop.app.signIn(), {
      departureId,
      options: { roomPlanId: suite.id },
    });

    const replies = await atOnce(3, () =>
      member.http.post(`/bookings/${old.id}/hold-again`).expect(201),
    );
    for (const { body } of replies) {
      expect(body).toMatchObject({
        id: replies[0].body.id,
        status: 'held',
        contact: old.contact,
        travellers: [{ nameLatin: 'SATO HANA' }, { nameLatin: 'SATO TARO' }],
        options: {
          returnLeg: { id: green.id },
          roomPlan: { isDefault: true },
          seatPreference: 'aisle',
          request: 'A quiet room',
        },
        lostChoices: ['roomPlanId'],
      });
    }

    shop.app.clock.advance(15 * MINUTE_MS);
    const { body: third } = await member.http
      .post(`/bookings/${old.id}/hold-again`)
      .expect(201);
    expect(third).toMatchObject({ status: 'held', contact: old.contact });
    expect(await shop.seats(departureId)).toEqual({ held: 2, sold: 0 });
  });

  it('refuses a way home that leaves before the way out arrives', async () => {
    const sale = await shop.make.trip({ product: { nights: 0 } });
    const { arrivalTime } = sale.outboundLeg!;
    const tooEarly = await shop.make.extraLeg(sale, 'return', {
      leg: { departureTime: arrivalTime },
    });
    const held = await shop.book.holdBooking(member, {
      departureId: sale.departure.id,
    });
    const { body } = await member.http
      .patch(`/bookings/${held.id}`)
      .send({ options: { returnLegId: tooEarly.id } })
      .expect(409);
    expect(body.code).toBe('legs_overlap');
    expect((await shop.read(member, held)).options).toEqual(held.options);
  });
});

it.each(PRODUCT_TYPES)(
  'books a product of type %s, with an itinerary that fits it',
  async (type) => {
    const cancellationSchedule = [
      { fromDay: 3, percent: 50, peakPercent: null },
    ];
    const sale = await shop.make.trip({
      product: { type, cancellationSchedule },
    });
    const trip = await shop.read(
      member,
      await shop.book.paidBooking(member, {
        departureId: sale.departure.id,
        adults: 2,
      }),
    );
    const count = (kind: string) =>
      trip.itinerary.filter((item) => item.kind === kind).length;
    expect(trip).toMatchObject({
      status: 'confirmed',
      product: { type },
      payment: { status: 'paid', amountYen: 97_200 },
    });
    expect(count('rail') + count('flight')).toBe(sale.outboundLeg ? 2 : 0);
    expect(count('stay') > 0).toBe(type !== 'flight');
    expect(await shop.seats(sale.departure.id)).toEqual({ held: 0, sold: 2 });
  },
);
