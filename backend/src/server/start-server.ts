import type { NestExpressApplication } from '@nestjs/platform-express';
import { createRequire } from 'node:module';
import { Clock } from '../common/clock';
import { log } from '../common/log';
import type { Settings } from '../common/settings';
import type { Database } from '../database/database';
import { DatabaseClock } from '../database/database-clock';
import { openDatabase } from '../database/open-database';
import { requireFreePort } from './require-free-port';

/** Nest and the features take as long to load as the embedded database to open, so the two overlap. */
function loadApp(): typeof import('./create-app') {
  return createRequire(__filename)('./create-app');
}

export interface StartOptions {
  clock?: Clock;
  /** Runs on the migrated database before the first request. */
  prepare?: (app: NestExpressApplication, database: Database) => Promise<void>;
}

export interface RunningServer {
  app: NestExpressApplication;
  settings: Settings;
  /** Finishes the requests and jobs under way, then closes the database. */
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  {
    clock = settings.databaseUrl ? new DatabaseClock() : new Clock(),
    prepare,
  }: StartOptions = {},
): Promise<RunningServer> {
  log.level = settings.logLevel;
  await requireFreePort(settings);
  const database = await openDatabase(settings, loadApp);
  let app: NestExpressApplication | undefined;
  const close = async (): Promise<void> => {
    await app?.close();
    await database.close();
  };
  try {
    await database.migrate();
    app = await loadApp().createApp({ settings, clock, database });
    await app.init();
    await prepare?.(app, database);
    await database.server?.limitTime();
    await loadApp().beginServing(app, settings);
    return { app, settings, close };
  } catch (error) {
    await close();
    throw error;
  }
}
