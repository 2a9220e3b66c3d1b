import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../scripts/free-port';
import { runAs } from '../../scripts/postgres';
import { eventually } from './eventually';

/** Runs `work` with the port of a PgBouncer that has its default settings but for `settings`. */
export async function withPgBouncer<Result>(
  postgresUrl: string,
  settings: string[],
  work: (port: number) => Promise<Result>,
): Promise<Result> {
  const folder = mkdtempSync(join(tmpdir(), 'travel-booking-pgbouncer-'));
  chmodSync(folder, 0o755);
  const file = join(folder, 'pgbouncer.ini');
  const port = await freePort();
  const lines = [
    '[databases]',
    `* = host=127.0.0.1 port=${new URL(postgresUrl).port} user=postgres`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    ...settings,
  ];
  writeFileSync(file, lines.join('\n'));
  const pooler = spawn('pgbouncer', [file], {
    ...runAs,
    stdio: 'ignore',
    // Debian keeps it outside an ordinary user's path.
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  try {
    await once(pooler, 'spawn');
    await eventually(() => once(connect(port, '127.0.0.1').end(), 'connect'));
    return await work(port);
  } finally {
    pooler.kill();
    rmSync(folder, { recursive: true });
  }
}
