import {
  MINUTE_MS,
  TRIP_GROUPS,
  type BookingDto,
} from '@travel-booking/contract';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { catalogFixtures } from '../../test/support/catalog-fixtures';
import type { TestApp, TestPerson } from '../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../test/support/ticket-fixtures';
import { Booking } from '../bookings/booking.entity';
import { TripsService } from './trips.service';

const NOW = '2027-02-01T03:00:00Z';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(NOW, (ready) => ({ app, agent, desk } = ready));
afterEach(() => app.clock.set(NOW));

const hawaii = {
  product: { type: 'flight_hotel', nights: 3, companionEligible: true },
  departure: { date: '2027-03-12' },
} as const;

async function listed(member: TestPerson, status?: string) {
  const bookings: BookingDto[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await member.http
      .get('/bookings')
      .query({ status, cursor, limit: 2 })
      .expect(200);
    bookings.push(...body.items);
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return bookings;
}

async function groupsOf(member: TestPerson) {
  const groups = [];
  for (const group of Object.keys(TRIP_GROUPS)) {
    for (const { status } of await listed(member, group))
      groups.push(`${group}: ${status}`);
  }
  return groups;
}

async function addCoupon(
  destinationId: string,
  code: string,
  validFrom: string,
  validTo: string,
) {
  const editor = await app.signIn('editor');
  await editor.http
    .post('/staff/coupons')
    .send({
      destinationId,
      code,
      title: code,
      conditions: 'None',
      validFrom,
      validTo,
    })
    .expect(201);
}

describe('the list', () => {
  it('pages each trip once, upcoming ones soonest first and past ones latest first', async () => {
    const member = await app.signIn();
    const dates = [
      '2027-03-05',
      '2027-03-01',
      '2027-03-05',
      '2027-03-09',
      '2027-03-05',
    ];
    for (const date of dates)
      await desk.bookedTrip({ departure: { date } }, {}, member);
    await desk.bookedTrip();

    const upcoming = await listed(member, 'upcoming');
    expect(upcoming.map(({ departureDate }) => departureDate)).toEqual(
      [...dates].sort(),
    );
    expect(new Set(upcoming.map(({ id }) => id)).size).toBe(5);
    app.clock.set('2027-04-01T00:00:00Z');
    expect((await listed(member, 'past')).map(({ id }) => id)).toEqual(
      upcoming.map(({ id }) => id).reverse(),
    );
    expect(await listed(member)).toHaveLength(5);
  });

  it('lists a hold as held, then as cancelled and never paid, and one given up not at all', async () => {
    const member = await app.signIn();
    const { holdBooking } = bookingFixtures(app);
    await member.http
      .post(`/bookings/${(await holdBooking(member)).id}/release`)
      .expect(200);
    const { id } = await holdBooking(member);
    expect(await groupsOf(member)).toEqual(['held: held']);
    expect(await desk.readTrip(id)).toMatchObject({
      status: 'held',
      itinerary: [],
      tickets: [],
      coupons: [],
      contacts: [],
    });

    app.clock.advance(16 * MINUTE_MS);
    expect(await groupsOf(member)).toEqual(['cancelled: cancelled']);
    expect((await listed(member))[0].cancellation?.neverPaid).toBe(true);
  });

  it.each(['status=soon', 'cursor=nonsense', 'limit=0'])(
    'refuses %s',
    (query) => agent.http.get(`/bookings?${query}`).expect(400),
  );
});

describe('status', () => {
  it('moves on the first day and on the day after the last item, at once in replies and then in the table', async () => {
    const { member, trip } = await desk.bookedTrip({
      departure: { date: '2027-03-12' },
    });
    for (const [instant, group, status] of [
      ['2027-03-11T23:58:00+09:00', 'upcoming', 'confirmed'],
      ['2027-03-12T00:00:00+09:00', 'in_travel', 'in_travel'],
      ['2027-03-14T23:58:00+09:00', 'in_travel', 'in_travel'],
      ['2027-03-15T00:00:00+09:00', 'past', 'completed'],
    ]) {
      app.clock.set(instant);
      expect(await groupsOf(member)).toEqual([`${group}: ${status}`]);
      await app.runJobs();
      expect((await app.db.em.findOneOrFail(Booking, trip.id)).status).toBe(
        status,
      );
    }
  });

  it("is still in travel on the last evening in Honolulu, with that day's coupon", async () => {
    const { member, trip } = await desk.bookedTrip({
      ...hawaii,
      product: { type: 'hotel', nights: 3 },
    });
    await addCoupon(
      trip.product.destinationId,
      'LASTDAY',
      '2027-03-15',
      '2027-03-15',
    );
    app.clock.set('2027-03-15T21:00:00-10:00');
    expect(await groupsOf(member)).toEqual(['in_travel: in_travel']);
    expect((await desk.readTrip(trip.id)).coupons).toMatchObject([
      { code: 'LASTDAY' },
    ]);
    app.clock.set('2027-03-16T00:00:00-10:00');
    expect(await desk.readTrip(trip.id)).toMatchObject({
      status: 'completed',
      coupons: [],
    });
  });
});

describe('the detail', () => {
  it('is for the owner and agents alone', async () => {
    const { member, trip } = await desk.bookedTrip();
    await member.http.get(`/bookings/${trip.id}`).expect(200);
    await (await app.signIn()).http.get(`/bookings/${trip.id}`).expect(403);
    await (
      await app.signIn('editor')
    ).http
      .get(`/bookings/${trip.id}`)
      .expect(403);
    await member.http.get(`/bookings/${member.id}`).expect(404);
  });

  it('sets coupons that begin before the trip ends apart from those valid today', async () => {
    const { trip } = await desk.bookedTrip(hawaii);
    const { destinationId } = trip.product;
    await addCoupon(destinationId, 'OVER', '2027-01-01', '2027-01-30');
    await addCoupon(destinationId, 'NOW', '2027-01-01', '2027-12-31');
    await addCoupon(destinationId, 'DURING', '2027-03-13', '2027-03-14');
    await addCoupon(destinationId, 'AFTER', '2027-04-01', '2027-04-30');
    await addCoupon(
      (await catalogFixtures(app).destination()).id,
      'ELSEWHERE',
      '2027-01-01',
      '2027-12-31',
    );
    expect(await desk.readTrip(trip.id)).toMatchObject({
      coupons: [{ code: 'NOW' }],
      laterCoupons: [{ code: 'DURING' }],
    });
  });

  it('offers the companion app only for an eligible product, until the trip is over or cancelled', async () => {
    const { member, trip } = await desk.bookedTrip(hawaii);
    expect(trip.companion?.link).toContain(trip.number);
    expect((await desk.bookedTrip()).trip.companion).toBeNull();
    app.clock.set('2027-04-01T00:00:00Z');
    expect((await desk.readTrip(trip.id)).companion).toBeNull();
    app.clock.set(NOW);
    await member.http.post(`/bookings/${trip.id}/cancel`).expect(200);
    expect((await desk.readTrip(trip.id)).companion).toBeNull();
  });
});

describe('the sync', () => {
  it('carries every live trip whole, and answers 304 until one changes', async () => {
    const { member, trip } = await desk.bookedTrip(hawaii);
    await bookingFixtures(app).holdBooking(member);
    const sync = (tag: string) =>
      member.http
        .get('/trips')
        .set({ 'If-None-Match': tag, 'Cache-Control': 'no-cache' });
    const first = await sync('').expect(200);
    expect(first.body).toEqual({
      userId: member.id,
      trips: [trip],
      cancelledIds: [],
    });

    app.clock.advance(5 * MINUTE_MS);
    await sync(first.headers.etag).expect(304);
    await desk.issue(trip, { ticketNumber: '2051234567890' }).expect(201);
    const second = await sync(first.headers.etag).expect(200);
    expect(second.body.trips[0].tickets).toHaveLength(1);

    await member.http.post(`/bookings/${trip.id}/cancel`).expect(200);
    expect((await sync(second.headers.etag).expect(200)).body.trips).toEqual(
      [],
    );
  });

  it('makes as many queries for four trips as for one, as the list does', async () => {
    const { member } = await desk.bookedTrip(hawaii);
    const trips = app.get(TripsService);
    const connection = await app.db.pool.acquireConnection();
    await app.db.pool.releaseConnection(connection);
    const countQueries = async () => {
      const query = jest.spyOn(Object.getPrototypeOf(connection), 'query');
      await trips.sync(member.id);
      await trips.list(member.id, {});
      const { length } = query.mock.calls;
      query.mockRestore();
      return length;
    };
    const forOne = await countQueries();
    for (let more = 0; more < 3; more++)
      await desk.bookedTrip(hawaii, { adults: 2 }, member);
    expect(forOne).toBeGreaterThan(0);
    expect(await countQueries()).toBe(forOne);
  });
});
