import { addDays, type BookingDto } from '@travel-booking/contract';
import { submitCheckout } from '../../test/support/booking-fixtures';
import { atOnce, startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import { BookingErasure } from '../bookings/booking-erasure';
import { UsersService } from '../users/users.service';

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

const cancel = ({ id }: BookingDto, body?: object) =>
  member.http.post(`/bookings/${id}/cancel`).send(body);
const agentCancel = ({ id }: BookingDto, body?: object) =>
  agent.http.post(`/staff/bookings/${id}/cancel`).send(body);
const moveTo = (
  { departureDate }: BookingDto,
  daysBefore: number,
  time: string,
) =>
  shop.app.clock.set(`${addDays(departureDate, -daysBefore)}T${time}:00+09:00`);

async function oddlyPricedTrip() {
  const { departure } = await shop.make.trip({
    departure: { pricePerAdult: 100_001 },
  });
  return shop.book.paidBooking(member, { departureId: departure.id });
}

describe('cancelling ¥100,001 of domestic travel', () => {
  it.each([
    [21, '23:55', 0],
    [20, '00:30', 20_000],
    [8, '23:55', 20_000],
    [7, '00:30', 30_000],
    [1, '23:55', 40_000],
  ])(
    'on day %d at %s in Japan costs %d yen, as quoted',
    async (daysBefore, time, feeYen) => {
      const booking = await oddlyPricedTrip();
      moveTo(booking, daysBefore, time);
      const refundYen = 100_001 - feeYen;
      expect(
        (
          await member.http
            .get(`/bookings/${booking.id}/cancellation`)
            .expect(200)
        ).body,
      ).toMatchObject({ feeYen, refundYen });
      const { body } = await cancel(booking, { feeYen }).expect(200);
      expect(body).toMatchObject({
        status: 'cancelled',
        cancellation: { reason: 'member', neverPaid: false, feeYen, refundYen },
        payment: { status: 'refunded' },
        refunds: [{ amountYen: refundYen, status: 'succeeded' }],
      });
      expect(await shop.seats(booking.departureId)).toEqual({
        held: 0,
        sold: 0,
      });
    },
  );

  it('on the day costs half until the train leaves', async () => {
    const booking = await oddlyPricedTrip();
    moveTo(booking, 0, '09:29');
    const { body } = await cancel(booking, { feeYen: 50_000 }).expect(200);
    expect(body.cancellation).toMatchObject({ reason: 'member' });
  });

  it('is for an agent alone once the train has left', async () => {
    const booking = await oddlyPricedTrip();
    moveTo(booking, 0, '09:31');
    expect((await cancel(booking).expect(409)).body.code).toBe('trip_started');
    const { body } = await agentCancel(booking).expect(200);
    expect(body).toMatchObject({
      cancellation: { reason: 'agent', feeYen: 100_001 },
      updatedBy: agent.email,
    });
  });

  it('is refused once the trip is over', async () => {
    const booking = await oddlyPricedTrip();
    moveTo(booking, -5, '12:00');
    expect((await agentCancel(booking).expect(409)).body.code).toBe(
      'trip_over',
    );
  });

  it('is refused when midnight has raised the fee that the member saw', async () => {
    const booking = await oddlyPricedTrip();
    moveTo(booking, 20, '00:00');
    expect((await cancel(booking, { feeYen: 0 }).expect(409)).body.code).toBe(
      'fee_changed',
    );
    expect((await shop.read(member, booking)).status).toBe('confirmed');
  });

  it('costs nothing if an agent waives the fee, which a member cannot', async () => {
    const booking = await oddlyPricedTrip();
    moveTo(booking, 1, '12:00');
    await cancel(booking, { waiveFee: true }).expect(400);
    expect(
      (await agentCancel(booking, { waiveFee: true }).expect(200)).body.refunds,
    ).toMatchObject([{ amountYen: 100_001 }]);
  });

  it('twice frees the seats once, refunds once and tells the member once', async () => {
    const booking = await oddlyPricedTrip();
    await atOnce(2, () => cancel(booking).expect(200));
    expect(Object.values(shop.charges(booking)[0].refunds)).toEqual([100_001]);
    expect((await shop.notices(member)).map(({ kind }) => kind)).toEqual([
      'booking_cancelled',
      'booking_confirmed',
    ]);
  });
});

describe('a confirmed trip', () => {
  const file = async ({ id }: BookingDto, name: string): Promise<string> =>
    (await member.http.get(`/bookings/${id}/${name}`).expect(200)).body.content;

  it('has a receipt with the included tax, on which text stays text', async () => {
    const { departure } = await shop.make.trip({
      product: { titleJa: '<b>京都</b>' },
    });
    const booking = await shop.book.paidBooking(member, {
      departureId: departure.id,
      adults: 2,
    });
    const receipt = await file(
      booking,
      `receipt?addressee=${encodeURIComponent('<script>山田 & Co')}`,
    );
    for (const text of [
      '領収書',
      '¥97,200-',
      '¥8,836',
      '&lt;script&gt;山田 &amp; Co',
      '&lt;b&gt;京都',
      booking.number,
    ])
      expect(receipt).toContain(text);
    expect(receipt).not.toContain('<script');
  });

  it('has a receipt for the fee alone once cancelled; a hold has none', async () => {
    const booking = await oddlyPricedTrip();
    moveTo(booking, 10, '12:00');
    await cancel(booking).expect(200);
    expect(await file(booking, 'receipt')).toMatch(
      /¥20,000-[^]*取消料[^]*消費税対象外/,
    );
    await member.http
      .get(`/bookings/${(await shop.book.holdBooking(member)).id}/receipt`)
      .expect(409);
  });

  it('has a calendar whose flight from Haneda to Honolulu lands at the right instant', async () => {
    const { departure } = await shop.make.trip({
      product: { type: 'flight_hotel' },
    });
    const calendar = await file(
      await shop.book.paidBooking(member, { departureId: departure.id }),
      'calendar',
    );
    const day = departure.date.replaceAll('-', '');
    expect(calendar).toContain(
      `DTSTART:${day}T105000Z\r\nDTEND:${day}T180000Z`,
    );
    expect(calendar).toMatch(/19:50 → .* 08:00/);
  });

  it('lets a name be corrected until a ticket is issued', async () => {
    const { departure } = await shop.make.trip({
      product: { type: 'stay_flight' },
    });
    const trip = await shop.read(
      member,
      await shop.book.paidBooking(member, {
        departureId: departure.id,
        adults: 2,
      }),
    );
    const [first, second] = trip.travellers;
    const rename = (travellerId: string, nameLatin: string, person = member) =>
      person.http
        .patch(`/bookings/${trip.id}/travellers/${travellerId}`)
        .send({ nameLatin });
    expect(
      (await rename(first.id, 'Satoh Hana').expect(200)).body.travellers[0],
    ).toMatchObject({ id: first.id, familyName: 'SATOH' });
    const ticket = {
      travellerId: first.id,
      itineraryItemId: trip.itinerary[0].id,
      ticketNumber: '2051234567890',
      airlineCode: 'NH',
    };
    await agent.http
      .post('/staff/tickets')
      .send({ bookingId: trip.id, tickets: [ticket] })
      .expect(201);
    expect((await rename(first.id, 'Sato Hana').expect(409)).body.code).toBe(
      'ticket_issued',
    );
    await rename(second.id, 'Satoh Taro').expect(200);
    await rename(first.id, 'Sato Hana', agent).expect(200);
    await rename(
      (await shop.book.paidBooking(await shop.app.signIn())).travellers[0].id,
      'Ito Ken',
    ).expect(404);
    expect(
      (
        await member.http
          .patch(`/bookings/${trip.id}`)
          .send({ travellers: shop.book.travellersFor(2) })
          .expect(409)
      ).body.code,
    ).toBe('already_confirmed');
  });

  it('keeps its sales figures when the member is erased', async () => {
    const booking = await shop.book.paidBooking(member, {
      options: { request: 'Nut allergy' },
    });
    moveTo(booking, -5, '12:00');
    await shop.app.get(BookingErasure).eraseFor(member.id);
    expect(await shop.read(agent, booking)).toMatchObject({
      travellers: [],
      contact: null,
      options: { request: '' },
      totalYen: 48_600,
    });
  });
});

describe('agents', () => {
  const order = async (extra: object = {}) => ({
    email: member.email,
    channel: 'web',
    departureId: (await shop.make.trip()).departure.id,
    adults: 2,
    children: 0,
    travellers: shop.book.travellersFor(2),
    ...extra,
  });
  const search = async (
    query: object,
  ): Promise<{ items: BookingDto[]; nextCursor: string }> =>
    (await agent.http.get('/staff/bookings').query(query).expect(200)).body;

  it('record a store booking for an address with no account, confirmed on the same seats', async () => {
    await agent.http
      .get('/staff/members?email=hana.sato@example.com')
      .expect(404);
    const booking = await shop.book.storeBooking(
      agent,
      'Hana.Sato@Example.com',
      { adults: 2 },
    );
    expect(booking).toMatchObject({
      status: 'confirmed',
      channel: 'store',
      createdBy: agent.id,
      member: { email: 'hana.sato@example.com', signedUp: false },
      payment: { status: 'paid', method: 'elsewhere' },
    });
    expect(await shop.seats(booking.departureId)).toEqual({ held: 0, sold: 2 });
    const hana = await shop.app.signIn('member', {
      email: 'hana.sato@example.com',
    });
    expect((await shop.read(hana, booking)).itinerary).not.toEqual([]);
  });

  it('leave nothing behind when a sale is refused', async () => {
    const email = 'refused@example.com';
    for (const fault of [
      { adults: 6, travellers: shop.book.travellersFor(6) },
      { adults: 1 },
      { totalYen: 1 },
      { channel: 'app' },
    ]) {
      const sale = await order({ email, ...fault });
      expect([400, 409]).toContain(
        (await agent.http.post('/staff/bookings').send(sale)).status,
      );
      expect(await shop.seats(sale.departureId)).toEqual({ held: 0, sold: 0 });
    }
    await agent.http.get('/staff/members').query({ email }).expect(404);
  });

  it('make one sale of a repeated request, whatever the member is holding', async () => {
    await atOnce(3, () => shop.book.holdBooking(member));
    const sale = await order();
    await atOnce(3, () =>
      agent.http
        .post('/staff/bookings')
        .set('Idempotency-Key', 'till-7')
        .send(sale)
        .expect(201),
    );
    expect(await shop.seats(sale.departureId)).toEqual({ held: 0, sold: 2 });
  });

  it('sell an upgrade while members pay for the same one, with no deadlock', async () => {
    const sale = await shop.make.trip({ departure: { seatsTotal: 20 } });
    const suite = await shop.make.extraRoomPlan(sale, { rooms: 20 });
    const upgrade = {
      departureId: sale.departure.id,
      options: { roomPlanId: suite.id },
    };
    const pages = await atOnce(6, async () => {
      const buyer = await shop.app.signIn();
      return shop.book.openCheckout(
        buyer,
        await shop.book.holdBooking(buyer, upgrade),
      );
    });
    await Promise.all(
      pages.flatMap((page) => [
        submitCheckout(page, 'paid'),
        shop.book.storeBooking(agent, member.email, upgrade),
      ]),
    );
    expect(await shop.seats(sale.departure.id)).toEqual({ held: 0, sold: 12 });
  });

  it('refund a store booking by hand', async () => {
    const booking = await shop.book.storeBooking(agent, member.email);
    await cancel(booking).expect(200);
    await shop.wait(1);
    expect(
      (await agent.http.get('/staff/refunds?q=nobody')).body.items,
    ).toEqual([]);
    const { body: tasks } = await agent.http
      .get(`/staff/refunds?q=${booking.number}`)
      .expect(200);
    expect(tasks.items).toMatchObject([
      {
        bookingId: booking.id,
        memberEmail: member.email,
        method: 'elsewhere',
        amountYen: 48_600,
        attempts: 0,
      },
    ]);
    const { body } = await agent.http
      .post(`/staff/refunds/${tasks.items[0].id}/complete`)
      .expect(200);
    expect(body).toMatchObject({
      status: 'succeeded',
      completedBy: agent.email,
    });
    expect((await agent.http.get('/staff/refunds')).body.items).toEqual([]);
    expect((await shop.read(member, booking)).payment?.status).toBe('refunded');
  });

  it('find a booking by number, address or name, however it is typed', async () => {
    await shop.app
      .get(UsersService)
      .updateProfile(member.id, { nameLocal: '大野 譲' });
    const { id, number } = await shop.book.storeBooking(agent, member.email, {
      travellers: [{ nameLatin: 'Ōno José', birthDate: '1980-01-01' }],
    });
    for (const q of [
      number,
      number.slice(0, 6).toLowerCase(),
      member.email.toUpperCase(),
      member.email.slice(3),
      member.email.slice(9, -5),
      member.email.slice(0, member.email.indexOf('@') + 1),
      member.email.slice(9, 30),
      'jose ono',
      'ＪＯＳＥ',
      '大野',
    ]) {
      expect([q, (await search({ q })).items.map((item) => item.id)]).toEqual([
        q,
        [id],
      ]);
    }
    expect((await search({ q: '@example.com' })).items).not.toEqual([]);
    const elsewhere = member.email.replace('.com', '.org');
    for (const q of ['%', '_', '\\', "'", '...', '%@%', '😀@', elsewhere])
      expect([q, (await search({ q })).items]).toEqual([q, []]);
  });

  it('page through bookings and refunds, each once', async () => {
    const { departure } = await shop.make.trip();
    const made = await atOnce(5, () =>
      shop.book.storeBooking(agent, member.email, {
        departureId: departure.id,
      }),
    );
    await Promise.all(made.map((booking) => agentCancel(booking).expect(200)));
    for (const [path, idField] of [
      [`/staff/bookings?status=cancelled&departureId=${departure.id}&`, 'id'],
      ['/staff/refunds?', 'bookingId'],
    ]) {
      const seen: string[] = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const { body } = await agent.http
          .get(`${path}limit=2&cursor=${cursor}`)
          .expect(200);
        seen.push(
          ...body.items.map((item: Record<string, string>) => item[idField]),
        );
        cursor = body.nextCursor as string | null;
      }
      expect(seen.sort()).toEqual(made.map(({ id }) => id).sort());
    }
  });
});
