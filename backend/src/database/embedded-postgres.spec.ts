import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openEmbeddedPostgres } from './embedded-postgres';
import { openDatabase } from './open-database';

let dataDir: string;

beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'travel-booking-test-'));
});
afterEach(() => rmSync(dataDir, { recursive: true }));

describe('the embedded database', () => {
  it('goes on opening while nobody waits for it', async () => {
    // Clearing this away is the first step of opening that needs the thread's event loop.
    const leftByKill = join(dataDir, 'postgres.new/leftover');
    mkdirSync(leftByKill, { recursive: true });

    const embedded = await openEmbeddedPostgres(dataDir);

    while (existsSync(leftByKill)) await sleep(20);
    await embedded.close();
    expect(existsSync(join(dataDir, 'postgres/PG_VERSION'))).toBe(true);
  });

  it('names a folder that it cannot open, and lets go of it', async () => {
    writeFileSync(join(dataDir, 'postgres'), 'Not a folder.');

    await expect(openDatabase({ dataDir })).rejects.toThrow(
      `The database in ${dataDir} cannot be opened`,
    );
    expect(existsSync(join(dataDir, 'in-use'))).toBe(false);
  });
});
