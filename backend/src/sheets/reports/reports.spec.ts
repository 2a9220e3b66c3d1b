import { toItineraryInput } from '@travel-booking/contract';
import { bookingFixtures } from '../../../test/support/booking-fixtures';
import { catalogFixtures } from '../../../test/support/catalog-fixtures';
import {
  csvRows,
  sheetClient,
  workbookRows,
} from '../../../test/support/sheet-files';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../../test/support/test-app';
import { RoomAllotment } from '../../catalog/entities';

const REQUEST = '=HYPERLINK("https://example.com")\nNo crab, please';

let app: TestApp;
let agent: TestPerson;
let member: TestPerson;
let catalog: ReturnType<typeof catalogFixtures>;
let bookings: ReturnType<typeof bookingFixtures>;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-01-10T03:00:00Z' });
  [agent, member] = [await app.signIn('agent'), await app.signIn()];
  [catalog, bookings] = [catalogFixtures(app), bookingFixtures(app)];
});
afterAll(() => app.close());

async function report(name: string, query: object) {
  const { columns, rows, totals } = (
    await agent.http.get(`/staff/reports/${name}`).query(query).expect(200)
  ).body;
  return [...rows, ...(totals ? [totals] : [])].map((row) =>
    Object.fromEntries(
      columns.map(({ key }: any, at: number) => [key, row[at]]),
    ),
  );
}

async function cancel(id: string) {
  const { feeYen } = (await agent.http.get(`/bookings/${id}/cancellation`))
    .body;
  await agent.http
    .post(`/staff/bookings/${id}/cancel`)
    .send({ feeYen })
    .expect(200);
  return feeYen;
}

describe('the lists of guests', () => {
  let trip: Awaited<ReturnType<typeof catalog.trip>>;
  let number: string;
  const dates = { dateFrom: '2027-02-01', dateTo: '2027-02-28' };

  beforeAll(async () => {
    trip = await catalog.trip({
      accommodation: {
        name: "Inn's [east/west]: a name too long for a worksheet?",
      },
      departure: { date: '2027-02-06', seatsTotal: 9 },
    });
    const departureId = trip.departure.id;
    ({ number } = await bookings.storeBooking(agent, member.email, {
      departureId,
      adults: 2,
      children: 1,
      rooms: [
        { adults: 1, children: 1, infants: 0 },
        { adults: 1, children: 0, infants: 0 },
      ],
      contact: { email: member.email, phone: '09012345678' },
      options: {
        request: REQUEST,
        arrivalTime: '17:30',
        seatPreference: 'window',
      },
    }));
    await bookings.holdBooking(member, { departureId });
    await cancel((await bookings.paidBooking(member, { departureId })).id);
    await bookings.paidBooking(member);
  });

  test("an inn's has each paid room on each night", async () => {
    const accommodationId = trip.accommodation!.id;
    const stay = {
      booking: number,
      plan: 'Standard twin',
      meals: 'breakfast',
      request: REQUEST,
    };
    const [first, second] = [
      {
        ...stay,
        room: '1 of 2',
        guests: 'SATO HANA, SATO YUI',
        adults: 1,
        children: 1,
      },
      { ...stay, room: '2 of 2', guests: 'SATO TARO', adults: 1, children: 0 },
    ];
    const arriving = {
      date: '2027-02-06',
      night: '1 of 2',
      arrivalTime: '17:30',
    };
    const staying = { date: '2027-02-07', night: '2 of 2', arrivalTime: null };
    expect(await report('rooms', { accommodationId, ...dates })).toMatchObject([
      { ...first, ...arriving },
      { ...second, ...arriving },
      { ...first, ...staying },
      { ...second, ...staying },
    ]);
    expect(
      await report('rooms', {
        accommodationId,
        dateFrom: '2027-02-07',
        language: 'ja',
      }),
    ).toMatchObject([
      { night: '2泊中2泊目', room: '2室中1室目', meals: '朝食' },
      {},
    ]);
    expect(
      await report('rooms', { accommodationId, dateFrom: '2027-02-08' }),
    ).toEqual([]);
  });

  test("a train's has each paid traveller on the day that it runs", async () => {
    const ride = {
      date: '2027-02-08',
      booking: number,
      from: 'Kyoto',
      departureTime: '16:01',
      seatPreference: 'Window',
    };
    expect(
      await report('passengers', { legId: trip.returnLeg!.id, ...dates }),
    ).toMatchObject([
      { ...ride, name: 'SATO HANA', kind: 'Adult', age: 36 },
      { ...ride, name: 'SATO TARO' },
      { ...ride, name: 'SATO YUI', kind: 'Child', age: 5 },
    ]);
  });

  test("a train's says on which dates it is cancelled", async () => {
    const legId = trip.returnLeg!.id;
    const statusAfter = async (date: string, status: string) => {
      await agent.http
        .put(`/staff/legs/${legId}/runs/${date}`)
        .send({ status })
        .expect(200);
      const [row] = await report('passengers', {
        legId,
        ...dates,
        language: 'ja',
      });
      return row.status;
    };
    expect(await statusAfter('2027-02-09', 'cancelled')).toBe('運行');
    expect(await statusAfter('2027-02-08', 'cancelled')).toBe('運休');
    expect(await statusAfter('2027-02-08', 'running')).toBe('運行');
  });

  test('a column is as wide as its Japanese, and only long text wraps', async () => {
    const { body } = await agent.http.get('/staff/reports/rooms').query({
      accommodationId: trip.accommodation!.id,
      ...dates,
      language: 'ja',
    });
    expect(
      Object.fromEntries(
        body.columns.map(({ key, width }: any) => [key, width]),
      ),
    ).toMatchObject({ night: 10, room: 10, arrivalTime: 8, request: 32 });
  });

  test("a member's text stays text, a telephone keeps its zero, and the export is recorded", async () => {
    const exporter = await app.signIn('agent');
    const file = (format: string) =>
      sheetClient(exporter).download('reports/rooms', {
        accommodationId: trip.accommodation!.id,
        ...dates,
        format,
      });
    expect(csvRows(await file('csv'))[1].slice(-2)).toEqual([
      "'09012345678",
      `'${REQUEST}`,
    ]);
    const [, row] = workbookRows(await file('xlsx'));
    expect([row[0], ...row.slice(-2)]).toEqual([
      '2027-02-06T00:00:00.000Z',
      '09012345678',
      REQUEST,
    ]);
    expect(
      await app.db.query(
        'select request from staff_action where user_id = $1 order by request',
        [exporter.id],
      ),
    ).toEqual(
      ['csv', 'xlsx'].map((format) => ({
        request: expect.stringMatching(
          `^GET /staff/reports/rooms.*${trip.accommodation!.id}.*${format}`,
        ),
      })),
    );
  });
});

test("an inn's list and its block follow a check-in or check-out that an agent moves", async () => {
  const { departure, accommodation, roomPlan } = await catalog.trip({
    departure: { date: '2027-03-06' },
  });
  const { id } = await bookings.paidBooking(member, {
    departureId: departure.id,
  });
  const nightsAfterMoving = async (title: string, startDate: string) => {
    const path = `/staff/itineraries/${id}`;
    const { body } = await agent.http.get(path);
    const { items, contacts } = toItineraryInput(body);
    items.find((item) => item.title.startsWith(title))!.startDate = startDate;
    await agent.http
      .put(path)
      .send({ items, contacts, version: body.version })
      .expect(200);
    const listed = await report('rooms', {
      accommodationId: accommodation!.id,
      dateFrom: '2027-03-01',
      dateTo: '2027-03-31',
    });
    const taken = await app.db.em.find(
      RoomAllotment,
      { roomPlanId: roomPlan!.id, sold: 1 },
      { orderBy: { date: 'asc' } },
    );
    expect(taken.map(({ date }) => date)).toEqual(
      listed.map(({ date }) => date),
    );
    return listed.map(({ date, night }) => `${date.slice(-2)}: ${night}`);
  };

  expect(await nightsAfterMoving('Check out', '2027-03-09')).toEqual([
    '06: 1 of 3',
    '07: 2 of 3',
    '08: 3 of 3',
  ]);
  expect(await nightsAfterMoving('Check in', '2027-03-07')).toEqual([
    '07: 1 of 2',
    '08: 2 of 2',
  ]);
  expect(await nightsAfterMoving('Check out', '2027-03-08')).toEqual([
    '07: 1 of 1',
  ]);
});

test("a month's sales, fees and refunds add up to its payments, and a later waiver leaves it alone", async () => {
  const { departure } = await catalog.trip({
    product: { cancellationSchedule: [{ fromDay: 60, percent: 30 }] },
    departure: { date: '2027-05-20', pricePerAdult: 33_333, seatsTotal: 9 },
  });
  const departureId = departure.id;
  const sales = (month: string) => report('sales', { month });
  // The last hour of March in Japan.
  app.clock.set('2027-03-31T14:00:00Z');
  const pair = await bookings.paidBooking(member, { departureId, adults: 2 });
  await bookings.holdBooking(member, { departureId });
  const store = await bookings.storeBooking(agent, member.email, {
    departureId,
  });
  const cancelFee = await cancel(store.id);
  const march = await sales('2027-03');
  expect(cancelFee).toBeGreaterThan(0);
  const refund = 33_333 - cancelFee;
  expect(march).toMatchObject([
    {
      channel: 'App',
      bookings: 1,
      sales: 66_666,
      fees: 0,
      refunds: 0,
      payments: 66_666,
    },
    { channel: 'Website', bookings: 0, payments: 0 },
    {
      channel: 'Store',
      sales: 0,
      fees: cancelFee,
      refunds: refund,
      payments: 33_333,
      refundsOwed: refund,
    },
    {
      channel: 'Total',
      bookings: 2,
      sales: 66_666,
      fees: cancelFee,
      refunds: refund,
      payments: 99_999,
    },
  ]);

  app.clock.set('2027-03-31T15:00:00Z');
  const changes = `/bookings/${pair.id}/changes`;
  const { body: quote } = await member.http
    .post(changes)
    .send({ removeTravellerIds: [pair.travellers[1].id] });
  await member.http
    .post(`${changes}/${quote.id}/confirm`)
    .send({ dueYen: quote.dueYen })
    .expect(200);
  await agent.http
    .post(`/staff/bookings/${store.id}/waive-fee`)
    .send({ amountYen: 1001, feesYen: cancelFee })
    .expect(200);
  expect(await sales('2027-03')).toEqual(march);
  expect(await sales('2027-04')).toMatchObject([
    { sales: -33_333, fees: quote.feeYen, refunds: -quote.dueYen, payments: 0 },
    {},
    { sales: 0, fees: -1001, refunds: 1001, payments: 0 },
    { sales: -33_333, payments: 0 },
  ]);
});
