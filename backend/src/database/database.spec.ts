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

describe('queued writes', () => {
  const tally = (table: string, change: string, by: number) =>
    app.db.write(table, [`update ${table} set n = n ${change} $1`, [by]]);
  const tallies = () =>
    app.db.queryOne('select (table one) as one, (table other) as other');

  beforeAll(async () => {
    for (const table of ['one', 'other'])
      await app.db.query(`create table ${table} as select 0 as n`);
  });
  beforeEach(async () => {
    for (const table of ['one', 'other']) await tally(table, '*', 0);
  });
  afterAll(() => app.db.query('drop table one, other'));

  it('go out as one statement, each with its own values', async () => {
    await app.db.transaction(async () => {
      await tally('one', '+', 2);
      await tally('other', '+', 3);
    });
    expect(await tallies()).toEqual({ one: 2, other: 3 });
    expect(
      await app.db.query('select from one, other where one.cmin = other.cmin'),
    ).toHaveLength(1);
  });

  it('keep their order within a table, and are seen by the next query', async () => {
    const seen = await app.db.transaction(async () => {
      await tally('one', '+', 2);
      await tally('other', '+', 1);
      await tally('one', '*', 5);
      return tallies();
    });
    expect(seen).toEqual({ one: 10, other: 1 });
  });

  it('are refused when the transaction fails while they wait their turn', async () => {
    let late: Promise<PromiseSettledResult<void>[]> | undefined;
    const failed = app.db.transaction(async () => {
      await tally('one', '+', 1);
      late = Promise.allSettled([tally('one', '+', 2)]);
      await tally('one', '+', 4);
      throw new Error('Refused.');
    });
    await expect(failed).rejects.toThrow('Refused.');
    expect(await late).toMatchObject([{ status: 'rejected' }]);
    expect(await tallies()).toEqual({ one: 0, other: 0 });
  });

  it('fail the transaction when one fails at its end', async () => {
    expect(await attempt(() => tally('one', '/', 0))).toEqual({
      failure: 'division by zero',
      users: 0,
      mails: 0,
      effects: 0,
    });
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
