import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { UnreliableGateway } from '../../backend/test/support/unreliable-gateway';
import type { Random } from '../../bench/frame/random';
import type { ThrowawayPostgres } from '../../scripts/postgres';
import type { Agency } from './agency';

/** What the drills share: two service nodes on one PostgreSQL server, and their gateway. */
export interface Stage {
  isShort: boolean;
  random: Random;
  postgres: ThrowawayPostgres;
  gateway: UnreliableGateway;
  agency: Agency;
}

export interface Drill {
  name: string;
  /** It brings its own servers and its own audit, and runs beside the others. */
  standsAlone?: boolean;
  /** Throws if anything is lost, and returns its figures. The audit follows. */
  run: (stage: Stage) => Promise<string>;
}

const FOLDER = join(__dirname, '../drills');

/** Every `drills/*.drill.ts` exports `drill`. */
export function loadDrills(): Drill[] {
  const load = createRequire(__filename);
  const files = readdirSync(FOLDER).filter((file) =>
    file.endsWith('.drill.ts'),
  );
  return files
    .sort()
    .map((file) => (load(join(FOLDER, file)) as { drill: Drill }).drill);
}
