import { readSettings, type Environment } from '../common/read-settings';
import { StartupError } from '../common/startup-error';
import { Database } from '../database/database';
import { DemoSeeder, type SeedOptions } from '../demo/demo-seeder';
import { DemoSeeding } from '../demo/demo-seeding.entity';
import {
  startServer,
  type RunningServer,
  type StartOptions,
} from './start-server';

export function startDemo(
  environment: Environment,
  options: SeedOptions & Pick<StartOptions, 'clock'> = {},
): Promise<RunningServer> {
  return startServer(readSettings('demo', environment), {
    clock: options.clock,
    prepare: (app) => app.get(DemoSeeder).run(options),
  });
}

export function startService(environment: Environment): Promise<RunningServer> {
  return startServer(readSettings('service', environment), {
    prepare: async (app) => {
      if ((await app.get(Database).em.count(DemoSeeding)) > 0) {
        throw new StartupError(
          'The demo seeded this database, and its passwords are public. Serve from another one.',
        );
      }
    },
  });
}
