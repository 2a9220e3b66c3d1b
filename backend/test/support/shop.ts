import {
  MINUTE_MS,
  type DepartureOfferDto,
  type NoticeDto,
  type TripDto,
} from '@travel-booking/contract';
import { bookingFixtures } from './booking-fixtures';
import { catalogFixtures } from './catalog-fixtures';
import { auditSales } from './sales-audit';
import { startTestApp, type TestPerson } from './test-app';
import { startUnreliableGateway } from './unreliable-gateway';

/** A test server that pays through a gateway which the test controls. */
export async function startShop() {
  const gateway = await startUnreliableGateway();
  const app = await startTestApp({ env: gateway.env });
  Object.assign(gateway, {
    serverUrl: () => app.url,
    now: () => app.clock.now(),
  });
  const make = catalogFixtures(app);

  return {
    app,
    gateway,
    make,
    book: bookingFixtures(app),

    async read(person: TestPerson, { id }: { id: string }): Promise<TripDto> {
      return (await person.http.get(`/bookings/${id}`).expect(200)).body;
    },

    async seats(departureId: string) {
      const { seatsHeld, seatsSold } = await make.reloadDeparture(departureId);
      return { held: seatsHeld, sold: seatsSold };
    },

    /** The gateway's own record of a booking, the oldest attempt first. */
    charges: ({ number }: { number: string }) =>
      gateway.ledger.entries().filter(({ reference }) => reference === number),

    async notices(member: TestPerson): Promise<NoticeDto[]> {
      return (await member.http.get('/notices').expect(200)).body.items;
    },

    async wait(minutes: number) {
      app.clock.advance(minutes * MINUTE_MS);
      await app.runJobs();
    },

    /** What is left of each run and room of a departure, by id. */
    async left(departureId: string, returnDaysLater = 0) {
      const offer: DepartureOfferDto = (
        await app.guest
          .get(`/departures/${departureId}`)
          .query({ returnDaysLater })
          .expect(200)
      ).body;
      return Object.fromEntries([
        ...[...offer.outboundLegs, ...offer.returnLegs].map((leg) => [
          leg.id,
          leg.seatsLeft,
        ]),
        ...offer.roomPlans.map((plan) => [plan.id, plan.roomsLeft]),
      ]);
    },

    async cancelRun(legId: string, date: string) {
      const agent = await app.signIn('agent');
      await agent.http
        .put(`/staff/legs/${legId}/runs/${date}`)
        .send({ status: 'cancelled' })
        .expect(200);
    },

    /** Copies every table, and gives the function that puts the copies back. The gateway keeps its own record. */
    async backUp() {
      const tables = await app.db.query<{ name: string }>(
        `select tablename as name from pg_tables where schemaname = 'public'`,
      );
      await app.db.query('drop schema if exists backup cascade');
      await app.db.query('create schema backup');
      for (const { name } of tables)
        await app.db.query(
          `create table backup."${name}" as table public."${name}"`,
        );
      return () =>
        app.db.transaction(async () => {
          await app.db.query('set local session_replication_role = replica');
          for (const { name } of tables) {
            await app.db.query(`delete from public."${name}"`);
            await app.db.query(
              `insert into public."${name}" table backup."${name}"`,
            );
          }
        });
    },

    audit: () =>
      auditSales(
        (sql, values) => app.db.query(sql, values),
        gateway.ledger.entries(),
      ),

    async close() {
      await app.close();
      gateway.close();
    },
  };
}

export type Shop = Awaited<ReturnType<typeof startShop>>;

/** Runs the same request several times at once. */
export function atOnce<Result>(
  count: number,
  work: (index: number) => PromiseLike<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => work(index)));
}
