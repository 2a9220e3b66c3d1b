import {
  addDays,
  type BookingDto,
  type RunDto,
  toItineraryInput,
} from '@travel-booking/contract';
import { submitCheckout } from '../../test/support/booking-fixtures';
import { atOnce, startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import { Leg } from '../catalog/entities';
import { TripAnnouncer } from '../itineraries/trip-announcer';
import { RunsService } from './runs.service';

let shop: Shop;
let agent: TestPerson;
let member: TestPerson;
let sale: Awaited<ReturnType<typeof newSale>>;
let booking: BookingDto;
let trains = 0;

/** A train from Tokyo at 08:30 by way of Shinagawa, in two classes, ten days ahead. */
async function newSale() {
  const { make } = shop;
  const train = {
    serviceNumber: `Hikari ${++trains}`,
    departureTime: '08:30',
    arrivalTime: '10:45',
    stops: [
      {
        name: 'Shinagawa',
        nameJa: '品川',
        time: '08:37',
        use: 'board' as const,
      },
    ],
  };
  const trip = await make.trip({
    departure: { seatsTotal: 20, date: make.inDays(10) },
    outboundLeg: train,
  });
  const later = { departureTime: '13:30', arrivalTime: '15:44' };
  return {
    ...trip,
    departureId: trip.departure.id,
    date: trip.departure.date,
    legId: trip.outboundLeg!.id,
    green: (await make.extraLeg(trip, 'outbound', { leg: train })).id,
    later: (
      await make.extraLeg(trip, 'outbound', { leg: later, extraPerAdult: 900 })
    ).id,
  };
}

beforeAll(async () => {
  shop = await startShop();
  agent = await shop.app.signIn('agent');
});
beforeEach(async () => {
  member = await shop.app.signIn();
  sale = await newSale();
  booking = await book(member);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await shop.wait(2);
  await shop.wait(2);
  expect(await shop.audit()).toEqual([]);
});
afterAll(() => shop.close());

const DELAYED = { departureTime: '09:10', arrivalTime: '11:30' };
const CANCELLED = { status: 'cancelled' } as const;

const book = (person: TestPerson, order = {}) =>
  shop.book.paidBooking(person, { departureId: sale.departureId, ...order });
const hold = (person: TestPerson) =>
  shop.book.holdBooking(person, { departureId: sale.departureId });
const path = () => `/staff/legs/${sale.legId}/runs/${sale.date}`;
const read = async (): Promise<RunDto> =>
  (await agent.http.get(path()).expect(200)).body;
const put = (body: object) => agent.http.put(path()).send(body);
const told = async (person: TestPerson) =>
  (await shop.notices(person)).filter(
    ({ kind }) => kind !== 'booking_confirmed',
  );
const leaves = async (person: TestPerson, trip: { id: string }) =>
  (await shop.read(person, trip)).options.outboundLeg!.departureTime;
const quote = async (outboundLegId: string) =>
  (
    await member.http
      .post(`/bookings/${booking.id}/changes`)
      .send({ options: { outboundLegId } })
      .expect(201)
  ).body;
const confirm = ({ id, dueYen }: { id: string; dueYen: number }) =>
  member.http
    .post(`/bookings/${booking.id}/changes/${id}/confirm`)
    .send({ dueYen });
/** What a node leaves behind when it dies straight after the commit. */
const saveAndDie = (edit: object) =>
  shop.app
    .get(RunsService)
    .save({ legId: sale.legId, date: sale.date }, edit, agent);

test('a run lists everyone on it across products, with their tickets, and names its other class', async () => {
  const other = await shop.make.trip({ departure: { date: sale.date } });
  await shop.make.offerLeg(other.product, sale.legId, 'outbound');
  const second = await book(member, {
    departureId: other.departure.id,
    adults: 2,
    options: { outboundLegId: sale.legId },
  });
  await book(member, { options: { outboundLegId: sale.green } });
  const trip = await shop.read(member, booking);
  const ticket = {
    itineraryItemId: trip.itinerary[0].id,
    travellerId: trip.travellers[0].id,
    reservationNumber: '2041',
    car: '7',
    seat: '12A',
  };
  await agent.http
    .post('/staff/tickets')
    .send({ bookingId: booking.id, tickets: [ticket] })
    .expect(201);

  const run = await read();
  expect(run).toMatchObject({
    status: 'running',
    bookingCount: 2,
    passengerCount: 3,
    twins: [{ leg: { id: sale.green }, bookingCount: 1, sameRoute: true }],
  });
  const party = (id: string) => run.bookings.find((one) => one.id === id)!;
  expect(party(booking.id)).toMatchObject({
    email: member.email,
    travellers: [{ nameLatin: 'SATO HANA', ticketed: true, seat: '12A' }],
  });
  expect(party(second.id).travellers[1].ticketed).toBe(false);
});

test('a retime moves each party from its own station, keeps what agents wrote, and tells each once', async () => {
  const [late, holder] = [
    await shop.app.signIn('member', { locale: 'ja' }),
    await shop.app.signIn(),
  ];
  const boarding = await book(late, { options: { outboundFrom: 'Shinagawa' } });
  const held = await hold(holder);
  const green = await book(late, { options: { outboundLegId: sale.green } });
  const editor = `/staff/itineraries/${booking.id}`;
  const stored = (await agent.http.get(editor)).body;
  const edit = { ...toItineraryInput(stored), version: stored.version };
  edit.items[0].detail = 'Meet at the Yaesu gate';
  await agent.http.put(editor).send(edit).expect(200);

  await atOnce(2, () => put(DELAYED).expect(200));
  await shop.wait(2);

  const [item] = (await shop.read(member, booking)).itinerary;
  expect(item).toMatchObject({
    id: stored.items[0].id,
    detail: 'Meet at the Yaesu gate',
    start: `${sale.date}T00:10:00.000Z`,
    end: `${sale.date}T02:30:00.000Z`,
  });
  expect(await leaves(late, boarding)).toBe('09:17');
  expect(await leaves(holder, held)).toBe('09:10');
  expect(await leaves(late, green)).toBe('08:30');
  expect((await told(late)).map(({ body }) => body)).toEqual([
    expect.stringMatching(
      /変更前.*品川 08:37.*10:45\n変更後.*品川 09:17.*11:30/,
    ),
  ]);
  const mails = (await shop.app.mailTo(member.email)).filter(({ subject }) =>
    subject.startsWith('New times'),
  );
  expect(mails.map(({ text }) => text)).toEqual([
    expect.stringMatching(/Was: .*08:30.*10:45\nNow: .*09:10.*11:30/),
  ]);
  expect(await leaves(member, await book(member))).toBe('09:10');
});

test('a retime ends a quoted change, which had the old times', async () => {
  await book(await shop.app.signIn());
  const quoted = await quote(sale.later);
  await put(DELAYED).expect(200);
  expect((await confirm(quoted).expect(409)).body.code).toBe('change_lapsed');
});

test('a cancelled run leaves sale, ends its holds, and lists who has yet to choose', async () => {
  const [leaver, holder] = [await shop.app.signIn(), await shop.app.signIn()];
  const left = await book(leaver, { options: { outboundLegId: sale.green } });
  const stays = await book(await shop.app.signIn());
  const held = await hold(holder);

  await put({ ...CANCELLED, alsoLegIds: [sale.green] }).expect(200);
  await put(CANCELLED).expect(200);

  expect((await shop.left(sale.departureId))[sale.legId]).toBe(0);
  await holder.http
    .post(`/bookings/${held.id}/pay`)
    .send({ totalYen: held.totalYen })
    .expect(409);
  const wayOut = await quote(sale.later);
  await shop.wait(2);
  expect(wayOut.dueYen).toBe(0);
  await confirm(wayOut).expect(200);
  expect((await told(leaver)).map(({ title }) => title)).toEqual([
    expect.stringMatching(/^Hikari \d+ on .* is cancelled$/),
  ]);
  expect(await told(holder)).toHaveLength(1);
  await leaver.http
    .post(`/bookings/${left.id}/cancel`)
    .send({ feeYen: 0 })
    .expect(200);
  expect(await read()).toMatchObject({
    status: 'cancelled',
    bookings: [{ id: stays.id }],
    updates: [{ kind: 'cancelled', bookingCount: 3, isDone: true }],
  });
});

test('money for a hold on a run that was just cancelled goes back', async () => {
  const held = await hold(member);
  const checkoutUrl = await shop.book.openCheckout(member, held);
  await saveAndDie(CANCELLED);
  await submitCheckout(checkoutUrl, 'paid');
  await shop.wait(1);
  expect(await shop.read(member, held)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountYen: held.totalYen }],
  });
});

test('a cancellation can be taken back, and the fee returns', async () => {
  await put(CANCELLED).expect(200);
  await put(DELAYED).expect(409);
  await put({ status: 'running' }).expect(200);
  await shop.wait(2);
  expect((await shop.read(member, booking)).cancelledLegs).toEqual([]);
  expect(await told(member)).toHaveLength(2);
  await member.http
    .post(`/bookings/${booking.id}/cancel`)
    .send({ feeYen: 0 })
    .expect(409);
});

test.each([DELAYED, CANCELLED])(
  'work that stops halfway goes on, and tells nobody twice: %j',
  async (edit) => {
    const holder = await shop.app.signIn();
    await hold(holder);
    const announcer = shop.app.get(TripAnnouncer);
    const announce = announcer.announceAll.bind(announcer);
    jest
      .spyOn(announcer, 'announceAll')
      .mockImplementationOnce(announce)
      .mockRejectedValueOnce(new Error('lost'));

    const { body } = await put(edit).expect(200);
    expect(body.updates[0].isDone).toBe(false);
    expect([await told(member), await told(holder)]).toMatchObject([[{}], []]);
    await shop.wait(1);
    expect([await told(member), await told(holder)]).toMatchObject([
      [{}],
      [{}],
    ]);
    expect((await read()).updates[0].isDone).toBe(true);
  },
);

test('a sale that read the old times a moment earlier is caught by the last pass', async () => {
  await put(DELAYED).expect(200);
  await shop.app.db.query(
    'update booking set outbound_leg = $2 where id = $1',
    [booking.id, booking.options.outboundLeg],
  );
  await shop.wait(1);
  expect(await leaves(member, booking)).toBe('09:10');
});

test('a message reaches each member once, also when it is sent again', async () => {
  await book(member, { options: { outboundLegId: sale.green } });
  const message = {
    title: 'Snow',
    body: 'Leave early.',
    alsoLegIds: [sale.green],
  };
  const replies = await atOnce(2, () =>
    agent.http
      .post(`${path()}/messages`)
      .set('Idempotency-Key', 'snow')
      .send(message)
      .expect(201),
  );
  expect(replies[1].body).toEqual({ bookingCount: 2 });
  expect(await told(member)).toMatchObject([{ body: 'Leave early.' }]);
});

test('after an edit of the timetable, sold trips move from the chosen date', async () => {
  const nextDay = addDays(sale.date, 1);
  const departure = await shop.make.departure(sale.product.id, {
    date: nextDay,
  });
  const second = await book(member, { departureId: departure.id });
  await shop.app.db.em.nativeUpdate(Leg, sale.legId, {
    departureTime: '08:21',
  });
  const behind = async () =>
    (await agent.http.get(`/staff/legs/${sale.legId}/runs`)).body.items.map(
      ({ behindCount }: { behindCount: number }) => behindCount,
    );
  expect(await behind()).toEqual([1, 1]);

  await agent.http
    .post(`/staff/legs/${sale.legId}/retime`)
    .send({ from: nextDay })
    .expect(200, { bookingCount: 1 });

  expect(await behind()).toEqual([1, 0]);
  expect(await leaves(member, booking)).toBe('08:30');
  expect(await leaves(member, second)).toBe('08:21');
});

test('what cannot be right is refused with its field, and changes nothing', async () => {
  const refusals: [object, object][] = [
    [{}, { departureTime: 'required' }],
    [
      { ...DELAYED, arrivalTime: '09:00' },
      { arrivalTime: 'arrives_before_leaving' },
    ],
    [{ ...DELAYED, arrivalTime: '23:50' }, { arrivalDayOffset: 'required' }],
    [{ ...DELAYED, ...CANCELLED }, { status: 'not_with_times' }],
    [
      { ...CANCELLED, alsoLegIds: [sale.later] },
      { alsoLegIds: 'another_service' },
    ],
  ];
  for (const [edit, fields] of refusals)
    expect((await put(edit).expect(400)).body.fields).toEqual(fields);
  await put({ ...CANCELLED, version: 3 }).expect(409);
  await agent.http.get(`/staff/legs/${sale.legId}/runs/2027-02-30`).expect(400);
  await agent.http.get(`/staff/legs/${booking.id}/runs`).expect(404);
  await agent.http
    .put(`/staff/legs/${sale.legId}/runs/${shop.make.inDays(-9)}`)
    .send(CANCELLED)
    .expect(409);
  expect(await read()).toMatchObject({ version: 0, updates: [] });

  const overnight = { departureTime: '22:40', arrivalTime: '00:55' };
  expect((await put(overnight).expect(200)).body.arrivalDayOffset).toBe(1);
});
