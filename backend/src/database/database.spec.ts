import { randomUUID } from 'node:crypto';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { MailService } from '../mail/mail.service';
import { User } from '../users/user.entity';

let app: TestApp;
let email: string;

beforeAll(async () => {
  app = await startTestApp();
});
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});
afterAll(() => app.close());

/** Writes an entity and a statement, then ends as `finish` does. */
async function attempt(finish: () => Promise<unknown>) {
  const { db } = app;
  const mail = app.get(MailService);
  const effect = jest.fn();
  const failure = await db
    .transaction(async (em) => {
      em.create(User, { email, createdAt: app.clock.now() });
      await mail.queue({ to: email, subject: 'Hello', text: 'Welcome.' });
      db.afterCommit(effect);
      await finish();
    })
    .catch((error: Error) => error.message);
  return {
    failure,
    users: await db.em.count(User, { email }),
    mails: (await mail.unsent(email)).length,
    effects: effect.mock.calls.length,
  };
}

describe('a transaction', () => {
  const nothing = { users: 0, mails: 0, effects: 0 };

  it('commits entities and statements together, and each sees the other', async () => {
    const outcome = await attempt(async () => {
      expect(
        await app.db.query('select from account where email = $1', [email]),
      ).toHaveLength(1);
      expect(await app.get(MailService).unsent(email)).toHaveLength(1);
    });
    expect(outcome).toEqual({ users: 1, mails: 1, effects: 1 });
  });

  it('keeps neither when its work fails', async () => {
    expect(await attempt(() => Promise.reject(new Error('No.')))).toEqual({
      ...nothing,
      failure: 'No.',
    });
  });

  it('fails when its work swallows a failed statement', async () => {
    expect(
      await attempt(() => app.db.query('select 1 / 0').catch(() => {})),
    ).toEqual({ ...nothing, failure: 'The transaction was rolled back.' });
  });

  it('does not lend its connection once it is over', async () => {
    const kept = await app.db.transaction(async (em) => em);
    await expect(kept.count(User)).rejects.toThrow('The transaction is over.');
  });
});

test('a running node goes on selling after the next release’s migration has added columns', async () => {
  const agent = await app.signIn('agent');
  const work = async () => {
    const member = await app.signIn();
    await bookingFixtures(app).paidBooking(member);
    await bookingFixtures(app).storeBooking(agent, member.email);
    for (const records of ['destinations', 'legs', 'products', 'bookings'])
      await agent.http.get(`/staff/${records}`).expect(200);
  };
  await work();

  const tables = await app.db.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of tables)
    await app.db.query(
      `alter table "${tablename}" add column added int not null default 0`,
    );

  await work();
});
