import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { catalogFixtures } from './support/catalog-fixtures';
import { startTestApp, type TestApp } from './support/test-app';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => app.close());

test('every connection has the time limits, whether it opened before or after the migrations', async () => {
  const limits = await Promise.all(
    Array.from({ length: app.settings.databasePoolSize }, () =>
      app.db.queryOne(`select current_setting('lock_timeout') as lock,
        current_setting('idle_in_transaction_session_timeout') as idle,
        current_setting('statement_timeout') as statement from pg_sleep(0.2)`),
    ),
  );
  for (const limit of limits)
    expect(limit).toEqual({ lock: '7s', idle: '8s', statement: '25s' });
});

test('a write behind a lock that is never freed gets 503, and reads go on meanwhile', async () => {
  const { id, http } = await app.signIn();
  // The next search must first bring the node's copy of the catalog up to date.
  await catalogFixtures(app).trip();
  const outsider = new Client(app.settings.databaseUrl);
  await outsider.connect();
  try {
    await outsider.query('begin');
    await outsider.query('select from account where id = $1 for update', [id]);
    const answered: number[] = [];
    const writes = Array.from({ length: app.settings.databasePoolSize }, () =>
      http
        .patch('/me')
        .send({ nameLocal: '花' })
        .then(({ status }) => answered.push(status)),
    );
    const waiting = async () =>
      (
        await app.db.query(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).length;
    while ((await waiting()) < app.settings.databasePoolSize - 3)
      await sleep(20);
    await http.get('/me').expect(200);
    expect((await app.guest.get('/products').expect(200)).body.total).toBe(1);
    expect(answered).toEqual([]);

    await Promise.race(writes);
    expect(answered[0]).toBe(503);
    await outsider.query('rollback');
    await Promise.all(writes);
  } finally {
    await outsider.end();
  }
});
