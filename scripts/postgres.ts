import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './free-port';

// PostgreSQL and PgBouncer refuse to run as root.
const NOBODY = 65534;
export const runAs =
  process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

export interface ThrowawayPostgres {
  /** The address of its `postgres` database. */
  url: string;
  /** Returns the new database's address. */
  createDatabase: (name: string) => string;
  /** Stops it without a checkpoint, as a crash would, and starts it again. */
  restart: (downMs?: number) => Promise<void>;
  stop: () => Promise<void>;
}

/** The path of a PostgreSQL program such as `initdb` or `pg_dump`. */
export function postgresTool(name: string): string {
  const advice =
    'Install the PostgreSQL server (15 or newer), or set PG_BIN to the folder that holds initdb.';
  let folder: string;
  try {
    folder =
      process.env.PG_BIN ??
      execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error(advice);
  }
  if (!existsSync(join(folder, 'initdb'))) throw new Error(advice);
  return join(folder, name);
}

/** A server of its own on loopback, deleted when it stops. `options` are postgresql.conf settings. */
export async function startPostgres(
  options: Record<string, string> = {},
): Promise<ThrowawayPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'travel-booking-postgres-'));
  if (runAs.uid) chownSync(folder, NOBODY, NOBODY);
  const inFolder = { ...runAs, cwd: folder, stdio: 'ignore' } as const;
  execFileSync(
    postgresTool('initdb'),
    [
      '-D',
      folder,
      '-U',
      'postgres',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--locale=C.UTF-8',
      '--no-sync',
    ],
    inFolder,
  );

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 200,
    ...options,
  };
  const flags = Object.entries(settings).flatMap(([name, value]) => [
    '-c',
    `${name}=${value}`,
  ]);
  let server: ChildProcess;

  async function start(): Promise<void> {
    server = spawn(
      postgresTool('postgres'),
      ['-D', folder, ...flags],
      inFolder,
    );
    for (let tries = 0; tries < 600 && server.exitCode === null; tries++) {
      const [exitCode] = await once(
        spawn(postgresTool('pg_isready'), ['-q', '-d', url]),
        'exit',
      );
      if (exitCode === 0) return;
      await sleep(100);
    }
    throw new Error('PostgreSQL did not start.');
  }

  const quit = (): void => void server.kill('SIGQUIT');
  async function halt(): Promise<void> {
    if (server.exitCode !== null || server.signalCode !== null) return;
    quit();
    await once(server, 'exit');
  }

  process.once('exit', quit);
  await start();
  return {
    url,
    createDatabase: (name) => {
      execFileSync(postgresTool('createdb'), ['--maintenance-db', url, name]);
      return new URL(`/${name}`, url).href;
    },
    restart: async (downMs = 0) => {
      await halt();
      await sleep(downMs);
      await start();
    },
    stop: async () => {
      process.off('exit', quit);
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
