import { parseArgs } from 'node:util';
import { log } from '../backend/src/common/log';
import { Random } from '../bench/frame/random';
import { startPostgres } from '../scripts/postgres';
import { startUnreliableGateway } from '../backend/test/support/unreliable-gateway';
import { Agency } from './frame/agency';
import { loadDrills, type Drill, type Stage } from './frame/drill';

const { values: options } = parseArgs({
  options: {
    short: { type: 'boolean', default: false },
    only: { type: 'string', default: '' },
    seed: { type: 'string', default: '1' },
  },
});

const TIME_LIMIT_MS = (options.short ? 10 : 30) * 60_000;

async function perform(drill: Drill, stage: Stage): Promise<void> {
  const began = performance.now();
  const report = (mark: string, found: unknown): void =>
    console.log(
      `${mark} ${drill.name} (${Math.round((performance.now() - began) / 1000)} s):`,
      found,
    );
  try {
    const figures = await drill.run(stage);
    if (!drill.standsAlone) {
      stage.gateway.recover();
      await stage.agency.audit(() => stage.gateway.ledger.entries());
    }
    report('PASS', figures);
  } catch (error) {
    report('FAIL', error);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const drills = loadDrills().filter(({ name }) => name.includes(options.only));
  if (drills.length === 0)
    throw new Error(`No drill's name contains "${options.only}".`);
  console.log(
    `Running ${drills.length} fault drills with seed ${options.seed}${options.short ? ', in their short form' : ''}.`,
  );

  // The drills' own connections are cut too, which is no news.
  log.level = 'error';
  const random = new Random(options.seed);
  const postgres = await startPostgres();
  const gateway = await startUnreliableGateway();
  const agency = new Agency({
    databaseUrl: postgres.createDatabase('agency'),
    nodes: 2,
    env: gateway.env,
    random,
    skipsWaits: options.short,
  });
  const stage: Stage = {
    isShort: options.short,
    random,
    postgres,
    gateway,
    agency,
  };
  const alone = drills
    .filter(({ standsAlone }) => standsAlone)
    .map((drill) => perform(drill, stage));
  try {
    await agency.start();
    gateway.serverUrl = () => random.pick(agency.nodes).url;
    for (const drill of drills)
      if (!drill.standsAlone) await perform(drill, stage);
  } finally {
    await Promise.all(alone);
    await agency.stop();
    gateway.close();
    await postgres.stop();
  }
}

// Leaving by process.exit lets each child process be ended by its exit hook.
process
  .on('SIGINT', () => process.exit(130))
  .on('SIGTERM', () => process.exit(143));
setTimeout(() => {
  console.error('The drills ran out of time.');
  process.exit(1);
}, TIME_LIMIT_MS);

main().then(
  () => process.exit(),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
