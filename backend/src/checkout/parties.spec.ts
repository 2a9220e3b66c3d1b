import { addDays, DAY_MS, MINUTE_MS } from '@travel-booking/contract';
import { atOnce, startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import { UNPAID_LIFETIME_MS } from '../bookings/hold-expiry';
import { DeparturesService } from '../catalog/departures/departures.service';
import { Leg, ProductRoomPlan } from '../catalog/entities';
import { UNPAID_SEAT_LIMIT } from './holding/hold-prospect';

let shop: Shop;
let member: TestPerson;
let agent: TestPerson;

beforeAll(async () => {
  shop = await startShop();
  agent = await shop.app.signIn('agent');
});
beforeEach(async () => {
  member = await shop.app.signIn();
});
afterEach(async () => expect(await shop.audit()).toEqual([]));
afterAll(() => shop.close());

const hold = (order: object, person = member) =>
  person.http.post('/bookings').send({ adults: 1, ...order });
const patch = ({ id }: { id: string }, changes: object) =>
  member.http.patch(`/bookings/${id}`).send(changes);
const post = ({ id }: { id: string }, action: string) =>
  member.http.post(`/bookings/${id}/${action}`);

/** Its included train and room are under blocks. */
async function blockedTrip(seats: number, rooms: number) {
  const { make } = shop;
  const sale = await make.trip({
    departure: { seatsTotal: 40 },
    product: { infantAgeLimit: 3, infantsPerAdult: 1 },
    outboundLeg: { hasAllotment: true },
    roomPlan: { hasAllotment: true, sleeps: 3 },
  });
  const { date, id: departureId } = sale.departure;
  await make.legAllotment(sale.outboundLeg!.id, date, seats);
  for (const night of [0, 1])
    await make.roomAllotment(sale.roomPlan!.id, addDays(date, night), rooms);
  await shop.app.db.em.nativeUpdate(
    ProductRoomPlan,
    { roomPlanId: sale.roomPlan!.id },
    {
      amountsByGuests: [
        { guests: 1, perAdult: 9000, perChild: 0 },
        { guests: 3, perAdult: -2000, perChild: -1000 },
      ],
    },
  );
  return {
    ...sale,
    departureId,
    legId: sale.outboundLeg!.id,
    planId: sale.roomPlan!.id,
  };
}

describe('stock', () => {
  it('refuses a hold when the included train and room have none left, naming both', async () => {
    const { departureId } = await blockedTrip(0, 0);
    expect((await hold({ departureId }).expect(409)).body).toMatchObject({
      code: 'sold_out',
      fields: {
        'options.outboundLegId': 'sold_out',
        'options.roomPlanId': 'sold_out',
      },
    });
  });

  it('sells an inn’s three rooms once among two products and two plans of one room', async () => {
    const first = await blockedTrip(40, 3);
    const second = await shop.make.trip({
      departure: { seatsTotal: 40 },
      product: { accommodationId: first.product.accommodationId },
    });
    const withDinner = await shop.make.extraRoomPlan(second, {
      roomPlan: { sameRoomAsId: first.planId, hasAllotment: true },
    });
    const orders = [
      { departureId: first.departureId },
      {
        departureId: second.departure.id,
        options: { roomPlanId: withDinner.id },
      },
    ];
    const buyers = await atOnce(12, () => shop.app.signIn());
    const replies = await Promise.all(
      buyers.map((buyer, index) => hold(orders[index % 2], buyer)),
    );
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      ...Array(3).fill('held'),
      ...Array(9).fill('sold_out'),
    ]);
  });

  it('lets the holder of the last room switch to another plan of that room', async () => {
    const sale = await blockedTrip(9, 1);
    const withDinner = await shop.make.extraRoomPlan(sale, {
      roomPlan: { sameRoomAsId: sale.planId, hasAllotment: true },
    });
    const { body: held } = await hold({ departureId: sale.departureId });
    await patch(held, { options: { roomPlanId: withDinner.id } }).expect(200);
  });

  it('counts what is sold before a block is turned on', async () => {
    const { departure, outboundLeg } = await shop.make.trip({
      departure: { seatsTotal: 20 },
    });
    await shop.book.paidBooking(member, {
      departureId: departure.id,
      adults: 4,
    });
    await agent.http
      .post('/staff/leg-allotments')
      .send({ ownerId: outboundLeg!.id, date: departure.date, total: 4 })
      .expect(201);
    await shop.app.db.em.nativeUpdate(Leg, outboundLeg!.id, {
      hasAllotment: true,
    });
    await hold({ departureId: departure.id }).expect(409);
  });

  it.each(['productId', 'accommodationId', 'legId'])(
    'honours a stop on the %s',
    async (field) => {
      const { product, departure, legId } = await blockedTrip(9, 9);
      const ids = {
        productId: product.id,
        accommodationId: product.accommodationId,
        legId,
      };
      const stop = (stopped: boolean) =>
        agent.http
          .post('/staff/stop-sales')
          .send({
            [field]: ids[field as keyof typeof ids],
            dateFrom: departure.date,
            dateTo: departure.date,
            stopped,
          })
          .expect(({ ok }) => expect(ok).toBe(true));
      await stop(true);
      await hold({ departureId: departure.id }).expect(409);
      await stop(false);
      await hold({ departureId: departure.id }).expect(201);
    },
  );

  it('lets a departure go once its only hold is released, and not while one is live', async () => {
    const { departureId } = await blockedTrip(9, 9);
    const { body: held } = await hold({ departureId });
    const remove = () =>
      agent.http.delete(`/staff/departures/${departureId}?version=1`);
    await remove().expect(409);
    await post(held, 'release').expect(200);
    await remove().expect(204);
    await post(held, 'hold-again').expect(404);
  });
});

describe('a family in two rooms', () => {
  const party = { adults: 3, children: 1, infants: 1 };
  const rooms = [
    { adults: 2, children: 1, infants: 1 },
    { adults: 1, children: 0, infants: 0 },
  ];
  const [firstYen, secondYen] = [2 * 46_600 + 31_400, 57_600];

  it('pays as it sleeps, takes no seat for the baby, and is listed by room in the mail and the receipt', async () => {
    const { departureId, legId, planId } = await blockedTrip(9, 9);
    const travellers = shop.book
      .travellersFor(3, 1, 1)
      .map((person, index) => (index === 0 ? { ...person, room: 1 } : person));
    const booking = await shop.book.paidBooking(member, {
      departureId,
      ...party,
      rooms,
      travellers,
    });
    expect(booking).toMatchObject({
      ...party,
      totalYen: firstYen + secondYen,
      pricePerAdult: 46_600,
      rooms: [
        { ...rooms[0], pricePerAdult: 46_600, pricePerChild: 31_400 },
        { ...rooms[1], pricePerAdult: 57_600 },
      ],
    });
    expect(
      booking.travellers.map(({ kind, room }) => `${kind} ${room}`),
    ).toEqual(['adult 1', 'adult 0', 'adult 0', 'child 0', 'infant 0']);
    expect(await shop.left(departureId)).toMatchObject({
      [legId]: 5,
      [planId]: 7,
    });
    const [{ text }] = await shop.app.mailTo(member.email);
    const { content } = (
      await member.http.get(`/bookings/${booking.id}/receipt`)
    ).body;
    for (const document of [text, content])
      for (const words of [
        'Kamogawa Inn',
        'Room 1: SATO TARO, SATO YUI, SATO REN, SATO AOI',
        'Room 2: SATO HANA',
        '¥182,200',
      ])
        expect(document).toContain(words);
  });

  it('is sold in a store at the same total', async () => {
    const { departureId } = await blockedTrip(9, 9);
    await shop.book.storeBooking(agent, member.email, {
      departureId,
      ...party,
      rooms,
      totalYen: firstYen + secondYen,
    });
  });

  it('is refused with the field and the reason, and its hold stays as it was', async () => {
    const { departureId } = await blockedTrip(9, 2);
    const held = await shop.book.holdBooking(member, {
      departureId,
      ...party,
      rooms,
    });
    const people = shop.book.travellersFor(3, 1, 1);
    const grown = {
      ...people[4],
      birthDate: addDays(held.departureDate, -1200),
    };
    for (const [changes, fields] of [
      [{ rooms: [rooms[0]] }, { rooms: 'rooms_differ_from_party' }],
      [{ rooms: [party] }, { 'rooms.0': 'room_sleeps:3' }],
      [{ infants: 4 }, { infants: 'infants_per_adult:1' }],
      [
        { travellers: [...people.slice(0, 4), grown] },
        { 'travellers.4.birthDate': 'infant_too_old:3' },
      ],
      [
        { travellers: [...people.slice(0, 4), { ...people[4], room: 1 }] },
        { 'travellers.4.room': 'room_mismatch' },
      ],
      [{ options: { roomCount: 3 } }, { 'options.roomPlanId': 'sold_out' }],
    ])
      expect((await patch(held, changes)).body.fields).toEqual(fields);
    expect(await shop.read(member, held)).toMatchObject({
      rooms: held.rooms,
      travellers: held.travellers,
    });
  });
});

describe('the ride', () => {
  const stops = [
    {
      name: 'Shin-Yokohama',
      nameJa: '新横浜',
      time: '09:48',
      use: 'board' as const,
    },
  ];

  it('starts at the chosen stop, also on another train and after holding again', async () => {
    const sale = await shop.make.trip({ outboundLeg: { stops } });
    const later = await shop.make.extraLeg(sale, 'outbound', {
      leg: { departureTime: '09:40', stops: [{ ...stops[0], time: '09:58' }] },
    });
    const departureId = sale.departure.id;
    const options = { outboundFrom: 'Shin-Yokohama' };
    const trip = await shop.read(
      member,
      await shop.book.paidBooking(member, { departureId, options }),
    );
    expect(trip.itinerary[0]).toMatchObject({
      title: 'Shin-Yokohama → Kyoto',
      start: new Date(`${sale.departure.date}T09:48+09:00`).toISOString(),
    });
    const { body: held } = await hold({ departureId, options });
    await patch(held, { options: { outboundLegId: later.id } }).expect(200);
    await post(held, 'release');
    expect(
      (await post(held, 'hold-again')).body.options.outboundLeg,
    ).toMatchObject({
      id: later.id,
      fromName: 'Shin-Yokohama',
      departureTime: '09:58',
    });
    expect(
      (await hold({ departureId, options: { outboundFrom: 'Nagoya' } })).body
        .fields,
    ).toEqual({
      'options.outboundFrom': 'no_such_stop',
    });
  });

  it('comes back days later, on that day’s run, if the service operates then', async () => {
    const sale = await shop.make.trip({ product: { returnWithinDays: 3 } });
    const { id: departureId, date } = sale.departure;
    await shop.app.db.em.nativeUpdate(Leg, sale.returnLeg!.id, {
      lastDate: addDays(date, 4),
    });
    await hold({ departureId, options: { returnDaysLater: 3 } }).expect(409);
    await hold({ departureId, options: { returnDaysLater: 4 } }).expect(400);
    const booking = await shop.book.paidBooking(member, {
      departureId,
      options: { returnDaysLater: 2 },
    });
    expect(booking).toMatchObject({
      options: { returnDaysLater: 2, returnLeg: { date: addDays(date, 4) } },
      endsAt: new Date(`${addDays(date, 5)}T00:00+09:00`).toISOString(),
    });
  });

  it('keeps its requests after payment, editable until the day before', async () => {
    const booking = await shop.book.paidBooking(member, {
      options: { request: 'Nut allergy', seatPreference: 'window' },
    });
    const edit = (person: TestPerson, requests: object) =>
      person.http.patch(`/bookings/${booking.id}/requests`).send(requests);
    shop.app.clock.set(`${addDays(booking.departureDate, -1)}T23:50:00+09:00`);
    expect(
      (await edit(member, { arrivalTime: '18:30' })).body.options,
    ).toMatchObject({
      request: 'Nut allergy',
      seatPreference: 'window',
      arrivalTime: '18:30',
    });
    shop.app.clock.advance(15 * MINUTE_MS);
    expect((await edit(member, { request: '' })).body.code).toBe(
      'requests_closed',
    );
    expect((await edit(agent, { request: '' })).body.options.request).toBe('');
  });
});

describe('a repeated request', () => {
  it('with another name and room says which booking went through', async () => {
    const sale = await shop.make.trip();
    const suite = await shop.make.extraRoomPlan(sale);
    const sell = (nameLatin: string, options?: object) =>
      agent.http
        .post('/staff/bookings')
        .set('Idempotency-Key', 'till-9')
        .send({
          email: member.email,
          channel: 'store',
          departureId: sale.departure.id,
          adults: 1,
          travellers: [{ nameLatin, birthDate: '1980-01-01' }],
          options,
        });
    const { body: first } = await sell('ABE TARO').expect(201);
    expect(
      (await sell('ABE JIRO', { roomPlanId: suite.id })).body,
    ).toMatchObject({
      code: 'key_reused',
      fields: { 'Idempotency-Key': `used_for:${first.id}` },
    });
  });

  it('to hold again calls no room sold out that the member only changed, from any link of the chain', async () => {
    const sale = await shop.make.trip();
    const suite = await shop.make.extraRoomPlan(sale);
    const first = await shop.book.holdBooking(member, {
      departureId: sale.departure.id,
    });
    await post(first, 'release');
    const { body: second } = await post(first, 'hold-again');
    await post(second, 'release');
    const { body: third } = await post(second, 'hold-again');
    await patch(third, { options: { roomPlanId: suite.id } }).expect(200);
    expect((await post(first, 'hold-again')).body).toMatchObject({
      id: third.id,
      lostChoices: [],
    });
  });

  it('to hold again never leaves a hold without its names when others race for the last seat', async () => {
    const sale = await shop.make.trip({ departure: { seatsTotal: 20 } });
    const green = await shop.make.extraLeg(sale, 'outbound', { seats: 1 });
    const ended = [];
    for (let count = 0; count < 6; count++) {
      const buyer = await shop.app.signIn();
      const { id } = await shop.book.holdBooking(buyer, {
        departureId: sale.departure.id,
        options: { outboundLegId: green.id },
      });
      await buyer.http.post(`/bookings/${id}/release`).expect(200);
      ended.push({ buyer, id });
    }
    const replies = await Promise.all(
      ended.map(({ buyer, id }) =>
        buyer.http.post(`/bookings/${id}/hold-again`).expect(201),
      ),
    );
    expect(replies.map(({ body }) => body.travellers.length)).toEqual(
      Array(6).fill(1),
    );
    expect(
      replies.filter(({ body }) => body.lostChoices.length === 0),
    ).toHaveLength(1);
  });

  it('to hold again gives up a choice whose last seat goes just after it was seen free', async () => {
    const sale = await shop.make.trip();
    const green = await shop.make.extraLeg(sale, 'outbound', { seats: 1 });
    const order = {
      departureId: sale.departure.id,
      options: { outboundLegId: green.id },
    };
    const ended = await shop.book.holdBooking(member, order);
    await post(ended, 'release').expect(200);
    const rival = await shop.app.signIn();
    const departures = shop.app.get(DeparturesService);
    const read = departures.offer.bind(departures);
    jest.spyOn(departures, 'offer').mockImplementationOnce(async (...given) => {
      const offer = await read(...given);
      await hold(order, rival).expect(201);
      return offer;
    });

    const { body } = await post(ended, 'hold-again').expect(201);
    expect(body.lostChoices).toEqual(['outboundLegId']);
  });
});

describe('holds that are never paid', () => {
  it('stop for a day once a member has kept too many seats', async () => {
    const { departure } = await shop.make.trip({
      departure: { seatsTotal: 17 },
    });
    const order = { departureId: departure.id, adults: 9, children: 8 };
    for (let kept = 17; kept <= UNPAID_SEAT_LIMIT.max; kept += 17) {
      await hold(order).expect(201);
      await shop.wait(15);
    }
    await hold(order).expect(429);
    shop.app.clock.advance(DAY_MS);
    await hold(order).expect(201);
  });

  it('are forgotten with their keys after 30 days, and paid bookings stay', async () => {
    const { departure } = await shop.make.trip({
      departure: { date: shop.make.inDays(90) },
    });
    const keyed = () =>
      hold({ departureId: departure.id }).set('Idempotency-Key', 'old');
    const { body: unpaid } = await keyed();
    const tried = await shop.book.holdBooking(member);
    await shop.book.openCheckout(member, tried);
    const paid = await shop.book.paidBooking(member);
    await post(paid, 'cancel').expect(200);
    await shop.wait(20);
    await shop.wait(1);
    await shop.wait(UNPAID_LIFETIME_MS / MINUTE_MS);
    const { items } = (await member.http.get('/bookings')).body;
    expect(items).toMatchObject([{ id: paid.id }]);
    expect((await keyed().expect(201)).body.id).not.toBe(unpaid.id);
  });
});
