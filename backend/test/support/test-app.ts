import type { Type } from '@nestjs/common';
import type { Locale, Role } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import supertest from 'supertest';
import { freePort } from '../../../scripts/free-port';
import { SessionsService } from '../../src/auth/sessions.service';
import { readSettings } from '../../src/common/read-settings';
import { Scheduler } from '../../src/common/scheduler';
import type { Mode } from '../../src/common/settings';
import { Database } from '../../src/database/database';
import { openDatabase } from '../../src/database/open-database';
import { MailService } from '../../src/mail/mail.service';
import { startServer } from '../../src/server/start-server';
import { UsersService } from '../../src/users/users.service';
import { TestClock } from './test-clock';

/** A Wednesday morning in Japan, so that no test depends on when it is run. */
const USUAL_START = '2026-12-02T10:00:00+09:00';

export interface TestAppOptions {
  env?: Record<string, string>;
  mode?: Mode;
  /** Where the clock starts. */
  now?: string;
  /** Leaves jobs on their timers; otherwise they run only on `runJobs()`. */
  timers?: boolean;
  /** The SQL of a stored database to start from. */
  dump?: string;
}

/** A database of its own on the server that `npm run test:postgres` started. */
export async function createServerDatabase(
  serverUrl: string,
  template: 'template1' | 'migrated' = 'template1',
) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name} template ${template}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}

/** A second connection asked for inside a transaction would hang the embedded database, whose pool has one. */
function refuseSecondConnections(db: Database) {
  const acquire = db.pool.acquireConnection.bind(db.pool);
  db.pool.acquireConnection = async () => {
    if (db['open']) throw new Error('This query is outside its transaction.');
    return acquire();
  };
}

/** The real server on a real, empty database and a free port. */
export async function startTestApp({
  env,
  mode = 'demo',
  now = USUAL_START,
  timers,
  dump,
}: TestAppOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'travel-booking-test-'));
  const serverUrl = process.env.TEST_DATABASE_URL;
  const { BLANK_DATABASE, MIGRATED_DATABASE } = process.env;
  if (!serverUrl)
    cpSync(
      (dump ? BLANK_DATABASE : MIGRATED_DATABASE)!,
      join(dataDir, 'postgres'),
      {
        recursive: true,
      },
    );
  const settings = readSettings(mode, {
    PORT: String(await freePort()),
    DATA_DIR: dataDir,
    DATABASE_URL:
      serverUrl &&
      (await createServerDatabase(serverUrl, dump ? 'template1' : 'migrated')),
    // debug adds error messages to the log.
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    SESSION_DAYS: '3650',
    ...env,
  });
  if (dump) {
    const stored = await openDatabase(settings);
    const connection = await stored.pool.acquireConnection();
    await connection.query(dump);
    await stored.pool.releaseConnection(connection);
    await stored.close();
  }
  const clock = new TestClock(now);
  const server = await startServer(settings, { clock });
  const get = <Service>(service: Type<Service>) =>
    server.app.get(service, { strict: false });
  refuseSecondConnections(get(Database));
  if (!timers) await get(Scheduler).stop();
  const url = `http://127.0.0.1:${settings.port}`;

  const client = (token?: string) => {
    const agent = supertest.agent(url);
    return token ? agent.auth(token, { type: 'bearer' }) : agent;
  };

  /** A new signed-in person: an `Actor` with a `token` and an `http` client. */
  async function signIn(
    role: Role = 'member',
    details: { email?: string; locale?: Locale } = {},
  ) {
    const { email = `${role}-${randomUUID()}@example.com`, locale = 'en' } =
      details;
    const users = get(UsersService);
    const user = await users.update(
      (await users.findOrCreateByEmail(email)).id,
      { role, locale },
    );
    const token = await get(SessionsService).open(user);
    return {
      id: user.id,
      role,
      email: user.email,
      locale,
      token,
      http: client(token),
    };
  }

  return {
    url,
    settings,
    clock,
    nest: server.app,
    db: get(Database),
    guest: client(),
    get,
    client,
    signIn,
    runJobs: () => get(Scheduler).runAll(),
    /** Newest first. */
    mailTo: (email: string) => get(MailService).unsent(email),
    async close() {
      await server.close();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;
export type TestPerson = Awaited<ReturnType<TestApp['signIn']>>;
