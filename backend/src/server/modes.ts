import { createRequire } from 'node:module';
import { readSettings, type Environment } from '../common/read-settings';
import { StartupError } from '../common/startup-error';
import type { SeedOptions } from '../demo/demo-seeder';
import {
  startServer,
  type RunningServer,
  type StartOptions,
} from './start-server';

const load = createRequire(__filename);

export function startDemo(
  environment: Environment,
  options: SeedOptions & Pick<StartOptions, 'clock'> = {},
): Promise<RunningServer> {
  return startServer(readSettings('demo', environment), {
    clock: options.clock,
    prepare: (app) => {
      const { DemoSeeder } = load(
        '../demo/demo-seeder',
      ) as typeof import('../demo/demo-seeder');
      return app.get(DemoSeeder).run(options);
    },
  });
}

export function startService(environment: Environment): Promise<RunningServer> {
  return startServer(readSettings('service', environment), {
    prepare: async (_app, database) => {
      if (await database.queryOne('select from demo_seeding')) {
        throw new StartupError(
          'The demo seeded this database, and its passwords are public. Serve from another one.',
        );
      }
    },
  });
}
