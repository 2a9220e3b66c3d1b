import type { Role, SessionDto } from '@travel-booking/contract';
import { cpSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TestClock } from '../../backend/test/support/test-clock';
import { freePort } from '../../scripts/free-port';

const {
  keepEngineCompiled,
} = require('../../backend/test/support/keep-engine-compiled');

/** A file of the built backend, such as `mail/mail.service`. */
export const built = (file: string) => require(`../../backend/dist/${file}.js`);

export const DEMO_PASSWORD = 'demo-travel-1';

/** The built product in this process, where a test can move its clock. */
export async function startDemoServer({
  copyOf,
  empty,
  now,
}: {
  copyOf?: string;
  empty?: boolean;
  now?: string;
}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'travel-booking-e2e-'));
  if (copyOf) cpSync(copyOf, dataDir, { recursive: true });
  await keepEngineCompiled();
  const clock = new TestClock(now);
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: dataDir,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
  const server = await built('server/modes').startDemo(env, { clock, empty });
  const url: string = server.settings.publicUrl;
  const get = (file: string, name: string) =>
    server.app.get(built(file)[name], { strict: false });

  const writes: string[] = [];
  server.app
    .getHttpServer()
    .on('request', ({ method, url: path }: IncomingMessage) => {
      if (method !== 'GET' && !/^\/(auth|articles)\//.test(path!))
        writes.push(`${method} ${path}`);
    });

  /** Calls the API and returns the reply's body; a refusal throws. */
  function client(token?: string) {
    const call =
      (method: string) =>
      async <Reply = any>(path: string, body?: object): Promise<Reply> => {
        const isJson = body && !(body instanceof FormData);
        const response = await fetch(url + path, {
          method,
          headers: {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(isJson && { 'Content-Type': 'application/json' }),
          },
          body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        });
        const text = await response.text();
        if (!response.ok) throw new Error(`${method} ${path}: ${text}`);
        return text ? JSON.parse(text) : (undefined as Reply);
      };
    return {
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }

  async function as(email: string) {
    const session = await client().post<SessionDto>('/auth/session', {
      email,
      password: DEMO_PASSWORD,
    });
    return { ...session, ...client(session.token) };
  }

  return {
    url,
    dataDir,
    clock,
    /** The requests that may have changed something, apart from signing in and counting an article's readers. */
    writes,
    get,
    guest: client(),
    /** An API client signed in as a demo account. */
    as,
    /** An account with no trips and the demo's password. */
    async addAccount(email: string, role: Role = 'member') {
      const users = get('users/users.service', 'UsersService');
      const passwordHash =
        await built('auth/passwords').hashPassword(DEMO_PASSWORD);
      await users.update((await users.findOrCreateByEmail(email)).id, {
        role,
        passwordHash,
        locale: 'en',
      });
      return as(email);
    },
    runJobs: (): Promise<void> => get('common/scheduler', 'Scheduler').runAll(),
    /** Newest first. */
    mailTo: (email: string): Promise<{ subject: string; text: string }[]> =>
      get('mail/mail.service', 'MailService').unsent(email),
    async stop() {
      // A browser keeps spare connections open, which a graceful stop would wait for.
      const closing = server.close();
      const cutter = setInterval(
        () => server.app.getHttpServer().closeAllConnections(),
        200,
      );
      await closing.finally(() => clearInterval(cutter));
    },
    removeData: () => rm(dataDir, { recursive: true }),
  };
}

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;
