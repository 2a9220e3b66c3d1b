import {
  addDays,
  DAY_MS,
  todayInJapan,
  type BookingDto,
  type TripDto,
} from '@travel-booking/contract';
import { usePlainPictures } from '../../../test/support/plain-pictures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../../test/support/test-app';
import { DemoSeeder } from '../demo-seeder';

let app: TestApp;
let member: TestPerson;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-12-29T03:00:00Z' });
  await usePlainPictures(app);
  await app.get(DemoSeeder).run({});
  member = await app.signIn('member', { email: 'member@example.com' });
}, 300_000);
afterAll(() => app.close());

it('has a past trip and a cancelled one', async () => {
  const bookings: BookingDto[] = (await member.http.get('/bookings')).body
    .items;
  expect(bookings.map(({ status }) => status).sort()).toEqual([
    'cancelled',
    'completed',
    'confirmed',
    'confirmed',
    'confirmed',
  ]);
});

it('leaves the member three notices to read, tomorrow’s reminder among them', async () => {
  await app.runJobs();
  expect((await member.http.get('/notices')).body.unreadCount).toBe(3);
});

it('shows the second member a delay on the flight home', async () => {
  const { http } = await app.signIn('member', { email: 'member2@example.com' });
  const [underWay]: TripDto[] = (await http.get('/trips')).body.trips;
  expect(underWay.status).toBe('in_travel');
  expect(underWay.itinerary.at(-1)?.delayStatus?.delayMinutes).toBe(25);
});

it.each([0, 1, 200])(
  'has a family flight tomorrow, a rail trip and Hawaii on a start %i days later',
  async (days) => {
    app.clock.advance(days * DAY_MS);
    await app.get(DemoSeeder).run({});
    const [family, rail, hawaii, ...more]: TripDto[] = (
      await member.http.get('/trips')
    ).body.trips;

    expect(more).toEqual([]);
    expect(family.departureDate).toBe(
      addDays(todayInJapan(app.clock.now()), 1),
    );
    expect(family.itinerary[0].airportIata).toBe('HND');
    expect(
      family.tickets.flatMap(({ barcode }) => barcode?.isSample ?? []),
    ).toEqual([true, true, true, true]);
    expect(rail.tickets[0]).toMatchObject({
      car: '7',
      barcode: { format: 'QR', isSample: true },
    });
    expect(hawaii.companion).not.toBeNull();
    expect(hawaii.contacts).toHaveLength(4);
    expect(hawaii.itinerary.at(-1)?.airportIata).toBe('HNL');
  },
  300_000,
);

it('starts without the family’s trip when its next flight has been cancelled', async () => {
  const [family]: TripDto[] = (await member.http.get('/trips')).body.trips;
  await app.db.query(
    `insert into run (id, updated_by, updated_at, leg_id, date, cancelled) values (gen_random_uuid(), '', now(), $1, $2, true)`,
    [family.options.outboundLeg!.id, addDays(family.departureDate, 1)],
  );
  app.clock.advance(DAY_MS);
  await app.get(DemoSeeder).run({});
  expect((await member.http.get('/trips')).body.trips).toHaveLength(2);
}, 300_000);
