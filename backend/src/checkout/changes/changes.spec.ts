import {
  addDays,
  MINUTE_MS,
  type BookingDto,
  type ChangeDto,
} from '@travel-booking/contract';
import { submitCheckout } from '../../../test/support/booking-fixtures';
import { atOnce, startShop, type Shop } from '../../../test/support/shop';
import type { TestPerson } from '../../../test/support/test-app';
import { Departure, ProductRoomPlan } from '../../catalog/entities';

let shop: Shop;
let member: TestPerson;
let agent: TestPerson;
let sale: Awaited<ReturnType<typeof newSale>>;
let booking: BookingDto;

/** Ten days ahead, so the fee is 20%. One alone in a room pays 9,000 more. */
async function newSale() {
  const { make } = shop;
  const trip = await make.trip({
    departure: { seatsTotal: 9, date: make.inDays(10) },
    product: { infantAgeLimit: 3, infantsPerAdult: 1 },
  });
  await shop.app.db.em.nativeUpdate(
    ProductRoomPlan,
    { productId: trip.product.id },
    { amountsByGuests: [{ guests: 1, perAdult: 9000, perChild: 0 }] },
  );
  const green = await make.extraLeg(trip, 'outbound', {
    seats: 3,
    extraPerAdult: 5000,
    leg: {
      serviceNumber: 'Nozomi 33',
      departureTime: '13:30',
      arrivalTime: '15:44',
    },
  });
  return {
    departureId: trip.departure.id,
    date: trip.departure.date,
    usual: trip.outboundLeg!.id,
    green: green.id,
    lateHome: (
      await make.extraLeg(trip, 'return', {
        leg: { departureTime: '19:00', arrivalTime: '21:15' },
      })
    ).id,
    suite: (await make.extraRoomPlan(trip, { rooms: 1, extraPerAdult: 8000 }))
      .id,
  };
}

beforeAll(async () => {
  shop = await startShop();
  agent = await shop.app.signIn('agent');
});
beforeEach(async () => {
  member = await shop.app.signIn();
  sale = await newSale();
  booking = await shop.book.paidBooking(member, {
    departureId: sale.departureId,
    adults: 2,
  });
});
afterEach(async () => {
  shop.gateway.recover();
  await shop.wait(2);
  await shop.wait(2);
  expect(await shop.audit()).toEqual([]);
});
afterAll(() => shop.close());

const trip = () => shop.read(member, booking);
const ask = (request: object, person = member) =>
  person.http.post(`/bookings/${booking.id}/changes`).send(request);
const quote = async (request: object, person = member): Promise<ChangeDto> =>
  (await ask(request, person).expect(201)).body;
const confirm = ({ id, dueYen }: ChangeDto, person = member) =>
  person.http
    .post(`/bookings/${booking.id}/changes/${id}/confirm`)
    .send({ dueYen });
const toGreen = () => ({ options: { outboundLegId: sale.green } });
const newcomer = { nameLatin: 'ABE MIO', birthDate: '1992-02-02' };

async function change(request: object, person = member): Promise<ChangeDto> {
  const quoted = await quote(request, person);
  const { checkoutUrl } = (await confirm(quoted, person).expect(200)).body;
  if (checkoutUrl) await submitCheckout(checkoutUrl, 'paid');
  expect((await trip()).history.at(-1)?.id).toBe(quoted.id);
  return quoted;
}

async function issueTickets() {
  const { itinerary, travellers } = await trip();
  const tickets = itinerary
    .filter(({ kind }) => kind === 'rail')
    .flatMap((item) =>
      travellers.map(({ id }) => ({
        itineraryItemId: item.id,
        travellerId: id,
        reservationNumber: 'K7QX2M',
      })),
    );
  await agent.http
    .post('/staff/tickets')
    .send({ bookingId: booking.id, tickets })
    .expect(201);
}

describe('a dearer train', () => {
  it('is held beside the old one, and made on payment with one notice and mail', async () => {
    const before = await trip();
    const quoted = await quote(toGreen());
    expect(quoted).toMatchObject({
      totalYen: 107_200,
      feeYen: 0,
      dueYen: 10_000,
    });
    expect(quoted.secondsLeft).toBeLessThanOrEqual(900);
    expect((await quote(toGreen())).id).toBe(quoted.id);
    expect((await shop.left(sale.departureId))[sale.green]).toBe(1);
    const replies = await atOnce(3, () => confirm(quoted).expect(200));
    expect(await trip()).toMatchObject({
      totalYen: 97_200,
      itinerary: before.itinerary,
      openChange: { id: quoted.id },
    });

    await submitCheckout(replies[0].body.checkoutUrl, 'paid');
    const after = await trip();
    expect(after).toMatchObject({
      totalYen: 107_200,
      openChange: null,
      payment: { amountYen: 97_200 },
      history: [
        {
          id: quoted.id,
          dueYen: 10_000,
          lines: { en: [expect.stringMatching(/Nozomi 33.*was.*Nozomi 21/)] },
        },
      ],
    });
    expect(after.itinerary[0]).toMatchObject({
      id: before.itinerary[0].id,
      serviceNumber: 'Nozomi 33',
    });
    expect(after.itinerary[1]).toMatchObject({
      id: before.itinerary[1].id,
      start: new Date(`${sale.date}T16:14+09:00`).toISOString(),
    });
    expect(after.itinerary.slice(2)).toEqual(before.itinerary.slice(2));
    expect(
      (await confirm(quoted).expect(200)).body.checkoutUrl,
    ).toBeUndefined();
    expect(shop.charges(booking)).toHaveLength(2);
    expect((await shop.notices(member)).map(({ kind }) => kind)).toEqual([
      'booking_changed',
      'booking_confirmed',
    ]);
    expect(await shop.app.mailTo(member.email)).toHaveLength(2);
  });

  it('leaves the trip as it was when the card is declined and the quote lapses', async () => {
    const quoted = await quote(toGreen());
    await submitCheckout((await confirm(quoted)).body.checkoutUrl, 'failed');
    expect((await trip()).openChange?.payment?.failure).toBe('declined');
    await shop.wait(15);
    expect(await trip()).toMatchObject({
      status: 'confirmed',
      options: booking.options,
      openChange: null,
    });
    expect((await shop.left(sale.departureId))[sale.green]).toBe(3);
    expect((await confirm(quoted)).body.code).toBe('change_lapsed');
  });

  it.each([
    ['the quote has lapsed', () => shop.app.clock.advance(16 * MINUTE_MS)],
    ['the old train has been ticketed', issueTickets],
    [
      'the new train has been cancelled',
      () => shop.cancelRun(sale.green, sale.date),
    ],
  ])(
    'is refunded if the payment is heard of after %s',
    async (_when, meanwhile) => {
      const withheld = shop.gateway.withholdWebhooks();
      await submitCheckout(
        (await confirm(await quote(toGreen()))).body.checkoutUrl,
        'paid',
      );
      await meanwhile();
      await shop.gateway.deliver(withheld[0]);
      expect(await trip()).toMatchObject({
        totalYen: 97_200,
        history: [],
        refunds: [{ reason: 'late', amountYen: 10_000 }],
      });
    },
  );

  it('and then a cheaper one and a cancellation, returns each payment no more than it was', async () => {
    await change(toGreen());
    expect(
      await change({ options: { outboundLegId: sale.usual } }),
    ).toMatchObject({ feeYen: 2000, dueYen: -8000 });
    await member.http.post(`/bookings/${booking.id}/cancel`).expect(200);
    expect(
      shop.charges(booking).map(({ refunds }) => Object.values(refunds)),
    ).toEqual([[75_760], [8000, 2000]]);
    expect((await trip()).feesYen).toBe(21_440);
    expect(
      (await member.http.get(`/bookings/${booking.id}/receipt`)).body.content,
    ).toContain('¥21,440-');
  });
});

describe('the party', () => {
  it('pays the fee on the share of one who drops out, whose tickets alone go; the other pays for a room alone', async () => {
    await issueTickets();
    const [stays, goes] = booking.travellers;
    expect(await change({ removeTravellerIds: [goes.id] })).toMatchObject({
      totalYen: 57_600,
      feeYen: 9720,
      dueYen: -29_880,
      voidedTickets: 2,
    });
    const after = await trip();
    expect(after).toMatchObject({
      adults: 1,
      travellers: [{ id: stays.id }],
      tickets: [{ travellerId: stays.id }, { travellerId: stays.id }],
      payment: { status: 'paid', refundedYen: 29_880 },
    });
    expect(await shop.seats(sale.departureId)).toEqual({ held: 0, sold: 1 });
    expect(
      (await member.http.get(`/bookings/${booking.id}/receipt`)).body.content,
    ).toContain('¥67,320-');
  });

  it('pays today’s price for one who is added, and gets that share back less the fee', async () => {
    await shop.app.db.em.nativeUpdate(Departure, sale.departureId, {
      pricePerAdult: 50_000,
    });
    const baby = { nameLatin: 'ABE RIO', birthDate: shop.make.inDays(-100) };
    const added = await change({ addTravellers: [baby, newcomer] });
    expect(added).toMatchObject({
      dueYen: 59_000,
      after: {
        rooms: [
          { adults: 2, infants: 1 },
          { adults: 1, adjustmentYen: 1400 },
        ],
      },
    });
    const { travellers } = await trip();
    expect(travellers.map(({ kind }) => kind)).toEqual([
      'adult',
      'adult',
      'adult',
      'infant',
    ]);
    expect(
      await change({ removeTravellerIds: [travellers[2].id] }),
    ).toMatchObject({ totalYen: 97_200, feeYen: 11_800 });
  });

  it('can say who moves to a room of their own', async () => {
    const [first] = booking.travellers;
    const rooms = [{ adults: 1 }, { adults: 1 }];
    expect(
      (await change({ rooms, travellerRooms: [{ id: first.id, room: 1 }] }))
        .dueYen,
    ).toBe(18_000);
    expect((await trip()).travellers.map(({ room }) => room)).toEqual([1, 0]);
  });
});

describe('a refused change', () => {
  it('gives the reason and changes nothing', async () => {
    const before = await trip();
    const everyone = booking.travellers.map(({ id }) => id);
    const crowd = [...'ABCDEFGH'].map((letter) => ({
      ...newcomer,
      nameLatin: `ABE ${letter}`,
    }));
    for (const [request, refusal] of [
      [{}, { code: 'nothing_changed' }],
      [{ removeTravellerIds: everyone }, { fields: { adults: 'too_small:1' } }],
      [
        { removeTravellerIds: [booking.id] },
        { fields: { removeTravellerIds: 'choice' } },
      ],
      [{ addTravellers: crowd }, { fields: { adults: 'too_large:9' } }],
      [
        {
          addTravellers: [{ nameLatin: 'SATO HANA', birthDate: '1990-04-01' }],
        },
        { fields: { 'addTravellers.0.nameLatin': 'same_person' } },
      ],
      [
        { addTravellers: [newcomer], rooms: [{ adults: 3 }] },
        { fields: { 'rooms.0': 'room_sleeps:2' } },
      ],
      [
        { ...toGreen(), addTravellers: crowd.slice(0, 2) },
        { code: 'choice_sold_out' },
      ],
      [
        { options: { roomPlanId: sale.suite, roomCount: 2 } },
        { code: 'choice_sold_out' },
      ],
      [
        { ...toGreen(), waiveYen: 0 },
        { fields: { waiveYen: 'unknown_field' } },
      ],
    ])
      expect((await ask(request)).body).toMatchObject(refusal);
    expect(await trip()).toEqual(before);
  });

  it('is one whose quote was replaced, misread, or made before a correction or a higher fee', async () => {
    const replaced = await quote(toGreen());
    const quoted = await quote({
      options: { outboundLegId: sale.green, roomPlanId: sale.suite },
    });
    expect((await confirm(replaced)).body.code).toBe('change_lapsed');
    expect((await confirm({ ...quoted, dueYen: 1 })).body.code).toBe(
      'due_changed',
    );
    await member.http
      .patch(`/bookings/${booking.id}/travellers/${booking.travellers[0].id}`)
      .send({ nameLatin: 'SATOH HANA' })
      .expect(200);
    expect((await confirm(quoted)).body.code).toBe('change_lapsed');
    shop.app.clock.set(`${addDays(sale.date, -8)}T23:55:00+09:00`);
    const lastNight = await quote({
      removeTravellerIds: [booking.travellers[1].id],
    });
    shop.app.clock.advance(10 * MINUTE_MS);
    expect((await confirm(lastNight)).body.code).toBe('due_changed');
  });

  it('is a member’s of a ticketed leg, or of more than the way home once the train has left', async () => {
    shop.app.clock.set(`${sale.date}T10:00:00+09:00`);
    expect((await ask(toGreen())).body.code).toBe('trip_started');
    const home = { options: { returnLegId: sale.lateHome } };
    await quote(home);
    await issueTickets();
    expect((await ask(home)).body.code).toBe('leg_ticketed');
    expect((await change(home, agent)).voidedTickets).toBe(2);
    expect((await trip()).tickets).toHaveLength(2);
  });
});

describe('a cancelled run', () => {
  beforeEach(async () => {
    await issueTickets();
    await shop.cancelRun(sale.usual, sale.date);
    shop.app.clock.set(`${sale.date}T10:00:00+09:00`);
    expect((await trip()).cancelledLegs).toEqual(['outbound']);
  });

  it('is changed at no charge, though ticketed and past its time', async () => {
    expect(await change(toGreen())).toMatchObject({
      dueYen: 0,
      totalYen: 97_200,
      voidedTickets: 2,
    });
    expect((await trip()).cancelledLegs).toEqual([]);
  });

  it('is refunded in full, even after the trip’s dates', async () => {
    shop.app.clock.set(`${addDays(sale.date, 5)}T10:00:00+09:00`);
    const { body } = await member.http
      .post(`/bookings/${booking.id}/cancel`)
      .send({ feeYen: 0 })
      .expect(200);
    expect(body.refunds).toMatchObject([{ amountYen: 97_200 }]);
  });
});

describe('an agent', () => {
  const correct = (request: object) =>
    agent.http.patch(`/staff/bookings/${booking.id}`).send(request);

  it('takes a card booking’s difference by hand, and the receipt names both ways', async () => {
    await change(toGreen(), agent);
    expect(
      (await member.http.get(`/bookings/${booking.id}/receipt`)).body.content,
    ).toMatch(/Online payment.*Paid in store/);
  });

  it('takes and returns a store booking’s difference by hand, waiving part of the fee', async () => {
    booking = await shop.book.storeBooking(agent, member.email, {
      departureId: sale.departureId,
    });
    expect(await change(toGreen(), agent)).toMatchObject({
      dueYen: 5000,
      settledByAgent: true,
    });
    const back = { options: { outboundLegId: sale.usual }, waiveYen: 400 };
    expect(await change(back, agent)).toMatchObject({
      feeYen: 600,
      dueYen: -4400,
      settledByAgent: true,
    });
    expect(
      (await agent.http.get(`/staff/bookings/${booking.id}`)).body,
    ).toMatchObject({
      payments: [
        { method: 'elsewhere' },
        { method: 'elsewhere', amountYen: 5000 },
      ],
      refunds: [{ method: 'elsewhere', status: 'pending', amountYen: 4400 }],
      history: [{ byAgent: true }, { byAgent: true }],
    });
    expect(shop.charges(booking)).toEqual([]);
  });

  it('keeps the items that they added or edited when the room changes', async () => {
    const { db } = shop.app;
    await db.query(
      `update itinerary_item set title = 'Tea first' where booking_id = $1 and kind = 'activity'`,
      [booking.id],
    );
    await db.query(
      `update itinerary_item set starts_at = starts_at + interval '1 hour' where booking_id = $1 and kind = 'stay'`,
      [booking.id],
    );
    const { itinerary } = await trip();
    await change({ options: { roomPlanId: sale.suite } });
    itinerary[1] = {
      ...itinerary[1],
      detail: expect.stringContaining('Garden suite'),
      detailJa: expect.any(String),
    };
    expect((await trip()).itinerary).toEqual(itinerary);
  });

  it('waives a fee after the cancellation, in parts, and once for each', async () => {
    await member.http.post(`/bookings/${booking.id}/cancel`).expect(200);
    const waive = (amountYen: number, feesYen: number) =>
      agent.http
        .post(`/staff/bookings/${booking.id}/waive-fee`)
        .send({ amountYen, feesYen });
    await waive(19_441, 19_440).expect(400);
    await waive(9720, 19_440).expect(200);
    expect((await waive(9720, 19_440)).body.code).toBe('fee_changed');
    expect((await waive(9720, 9720)).body).toMatchObject({
      feesYen: 0,
      cancellation: { feeYen: 0 },
      payment: { refundedYen: 97_200 },
    });
  });

  it('corrects a name, a birth date and the contact together, unless a colleague was first', async () => {
    const { id } = booking.travellers[0];
    expect(
      (await correct({ travellers: [{ id, birthDate: '2020-01-01' }] })).body
        .fields,
    ).toEqual({
      'travellers.0.birthDate': 'adult_too_young',
    });
    const contact = { email: 'hana@example.org', phone: '080-0000-0000' };
    const request = {
      travellers: [{ id, nameLatin: 'SATOH HANA', birthDate: '1991-04-01' }],
      contact,
      updatedAt: null,
    };
    await correct(request).expect(200);
    const { body } = await correct(request).expect(200);
    expect(body).toMatchObject({ contact, history: [{ kind: 'correction' }] });
    expect(body.travellers[0]).toMatchObject({
      familyName: 'SATOH',
      birthDate: '1991-04-01',
    });
    expect(
      (
        await correct({
          travellers: [{ id, nameLatin: 'SATOU HANA' }],
          updatedAt: null,
        })
      ).body.code,
    ).toBe('booking_changed');
    expect((await trip()).travellers[0].nameLatin).toBe('SATOH HANA');
  });

  it('moves a store booking from a mistyped address, and never an app booking', async () => {
    await correct({ email: 'other@example.com' }).expect(400);
    const stranger = await shop.app.signIn();
    booking = await shop.book.storeBooking(agent, stranger.email, {
      contact: { email: stranger.email, phone: '090-1234-5678' },
    });
    await correct({ email: member.email }).expect(200);
    await stranger.http.get(`/bookings/${booking.id}`).expect(403);
    expect((await trip()).contact?.email).toBe(member.email);
    expect(
      (await shop.app.mailTo(member.email)).map(({ subject }) => subject),
    ).toContain(`Booking ${booking.number} is confirmed`);
  });
});
