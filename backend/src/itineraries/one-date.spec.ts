import {
  addDays,
  toItineraryInput,
  type BookingDto,
  type ItineraryItemInputDto,
} from '@travel-booking/contract';
import { startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import type { TripFixture } from '../../test/support/catalog-fixtures';
import { Coupon } from '../coupons/coupon.entity';
import { OneDate } from '../database/migrations/20270106141500-one-date';

type Items = ItineraryItemInputDto[];

let shop: Shop;
let agent: TestPerson;
let member: TestPerson;
let sale: TripFixture;
let booking: BookingDto;
let date: string;

async function sell(options: Parameters<Shop['make']['trip']>[0] = {}) {
  date = shop.make.inDays(12);
  member = await shop.app.signIn();
  sale = await shop.make.trip({ ...options, departure: { date } });
  booking = await shop.book.paidBooking(member, {
    departureId: sale.departure.id,
  });
}

beforeAll(async () => {
  shop = await startShop();
  agent = await shop.app.signIn('agent');
});
afterAll(() => shop.close());

const trip = () => shop.read(member, booking);

async function edit(change: (items: Items) => Items, status = 200) {
  const path = `/staff/itineraries/${booking.id}`;
  const { body } = await agent.http.get(path).expect(200);
  const { items, contacts } = toItineraryInput(body);
  const input = { items: change(items), contacts, version: body.version };
  return (await agent.http.put(path).send(input).expect(status)).body;
}

const movedBy = (days: number) => (items: Items) =>
  items.map((item) => ({
    ...item,
    startDate: addDays(item.startDate, days),
    endDate: item.endDate && addDays(item.endDate, days),
  }));
const first =
  (fields: Partial<ItineraryItemInputDto>) =>
  ([item, ...rest]: Items) => [{ ...item, ...fields }, ...rest];
const goTo = (day: string, time: string) => {
  shop.app.clock.set(`${day}T${time}:00+09:00`);
  return shop.app.runJobs();
};
const fee = async () =>
  (await member.http.get(`/bookings/${booking.id}/cancellation`).expect(200))
    .body.feePercent;
const reminders = async () =>
  (await shop.notices(member)).filter(({ kind }) => kind === 'reminder');
const runPath = (day: string) =>
  `/staff/legs/${sale.outboundLeg!.id}/runs/${day}`;
const riders = async (day: string) =>
  (await agent.http.get(runPath(day))).body.bookingCount;
const changeTo = (outboundLegId: string) =>
  member.http
    .post(`/bookings/${booking.id}/changes`)
    .send({ options: { outboundLegId } });

test('a trip moved two days later has its dates, status, fee, reminders, coupons, run and stock there', async () => {
  await sell();
  const later = addDays(date, 2);
  const afterOldEnd = addDays(date, sale.product.nights + 1);
  await shop.make.save(Coupon, {
    destinationId: sale.product.destinationId,
    title: 'Tea',
    code: 'TEA',
    conditions: '',
    validFrom: afterOldEnd,
    validTo: afterOldEnd,
  });
  expect((await trip()).laterCoupons).toEqual([]);

  expect((await edit(movedBy(2))).outsideBlocks).toBe(false);

  expect(await trip()).toMatchObject({
    departureDate: later,
    options: { outboundLeg: { date: later, day: 1 } },
    laterCoupons: [{ code: 'TEA' }],
  });
  expect((await shop.notices(member))[0].body).toContain('It now starts on');
  expect([await riders(date), await riders(later)]).toEqual([0, 1]);
  expect(await shop.audit()).toEqual([]);
  await goTo(addDays(date, -3), '10:00');
  expect(await reminders()).toHaveLength(0);
  await goTo(addDays(date, -1), '10:00');
  expect(await reminders()).toMatchObject([
    { title: expect.stringContaining('3 days') },
  ]);
  await goTo(date, '15:00');
  expect([(await trip()).status, await fee()]).toEqual(['confirmed', 30]);

  const other = await shop.make.extraLeg(sale, 'outbound');
  expect((await changeTo(other.id).expect(409)).body.code).toBe('trip_moved');
  await agent.http
    .put(runPath(later))
    .send({ departureTime: '09:00', arrivalTime: '11:20' })
    .expect(200);
  expect((await trip()).itinerary[0].start).toBe(`${later}T00:00:00.000Z`);
});

test('a trip moved earlier starts on its new day', async () => {
  await sell();
  await edit(movedBy(-2));
  await goTo(addDays(date, -2), '15:00');
  expect(await trip()).toMatchObject({
    departureDate: addDays(date, -2),
    status: 'in_travel',
  });
});

test('a night added before the train starts the trip a day earlier, and leaves its trains and rooms alone', async () => {
  await sell();
  const eve = addDays(date, -1);
  await edit((items) => [
    { kind: 'activity', title: 'Dinner', startDate: eve, startTime: '19:00' },
    ...items,
  ]);
  const other = await shop.make.extraLeg(sale, 'outbound');
  const { body: quote } = await changeTo(other.id).expect(201);
  await member.http
    .post(`/bookings/${booking.id}/changes/${quote.id}/confirm`)
    .send({ dueYen: 0 })
    .expect(200);
  expect(await trip()).toMatchObject({
    departureDate: eve,
    product: { checkInDay: 2 },
    options: { outboundLeg: { id: other.id, date, day: 2 } },
  });
  expect(await shop.audit()).toEqual([]);
});

test('a flight rewritten as another has the new number in both languages, and is off the old run', async () => {
  await sell({
    product: { type: 'stay_flight' },
    outboundLeg: {
      serviceNumber: 'NH 467',
      serviceNumberJa: 'NH 467便',
      carrierCode: 'NH',
      checkInUrl: 'https://airline.example/check-in',
    },
  });
  await agent.http.put(runPath(date)).send({ status: 'cancelled' }).expect(200);

  await edit(first({ serviceNumber: 'NH 471' }));
  expect(await trip()).toMatchObject({
    cancelledLegs: [],
    options: { outboundLeg: { serviceNumberJa: 'NH 471便' } },
  });
  expect(await riders(date)).toBe(0);
  expect(await shop.audit()).toEqual([]);

  await edit(first({ serviceNumberJa: 'NH ４６７便' }));
  expect((await trip()).itinerary[0].serviceNumber).toBe('NH 467');
  expect(await riders(date)).toBe(1);

  const { items } = await edit(
    first({ serviceNumber: 'JL 905', toName: 'Ishigaki' }),
  );
  expect(items[0]).toMatchObject({
    serviceNumberJa: null,
    carrierCode: 'JL',
    checkInUrl: null,
    toNameJa: null,
    title: expect.stringMatching(/→ Ishigaki$/),
    titleJa: expect.stringMatching(/→ Ishigaki$/),
  });
});

test('an end takes its start’s zone, and a strange length is questioned once', async () => {
  await sell({ product: { type: 'flight_hotel', nights: 3 } });
  const withTrain = (fields: object) => (items: Items) => [
    {
      kind: 'rail' as const,
      title: 'To the airport',
      startDate: date,
      startTime: '08:30',
      startZone: 'Asia/Tokyo',
      endTime: '10:45',
      ...fields,
    },
    ...items,
  ];
  const abroad = { endZone: 'Pacific/Honolulu' };
  expect((await edit(withTrain(abroad), 400)).fields).toEqual({
    'items.0.endTime': 'strange_length:21',
  });
  expect((await edit(withTrain({}))).items[0].end).toBe(
    `${date}T01:45:00.000Z`,
  );
  await edit(first({ ...abroad, longOnPurpose: true }));
  await edit(first({ title: 'A long way round' }));
});

test('the upgrade gives a trip that was moved earlier the dates of its itinerary', async () => {
  await sell();
  await edit(first({ title: 'Edited' }));
  await shop.app.db.query(
    `update itinerary_item set starts_at = starts_at + interval '48 hours' where booking_id = $1`,
    [booking.id],
  );
  const migration = new OneDate(undefined as never, undefined as never);
  migration.up();
  for (const sql of migration.getQueries())
    await shop.app.db.query(String(sql));
  const later = addDays(date, 2);
  expect(await trip()).toMatchObject({
    departureDate: later,
    product: { checkInDay: 1 },
    options: { outboundLeg: { date: later, day: 1 } },
  });
  expect(await riders(later)).toBe(1);
});

test('a move to dates with no room in the block goes through, keeps its old seats and says so', async () => {
  await sell();
  const legId = sale.outboundLeg!.id;
  await shop.app.db.query(
    'update leg_allotment set total = 5 where leg_id = $1',
    [legId],
  );
  await shop.app.db.query('update leg set has_allotment = true where id = $1', [
    legId,
  ]);
  expect((await edit(movedBy(2))).outsideBlocks).toBe(true);
  expect((await shop.left(sale.departure.id))[legId]).toBe(4);
  expect((await edit(movedBy(-2))).outsideBlocks).toBe(false);
});
