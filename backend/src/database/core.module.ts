import { Module, type DynamicModule } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Settings } from '../common/settings';
import { Broadcast } from './broadcast';
import { Database } from './database';
import { DueWork } from './due-work';
import { Heartbeat } from './heartbeat';
import { Once } from './once';
import { PublicReads } from './public-reads';
import { RateLimits } from './rate-limits';

export interface Core {
  settings: Settings;
  clock: Clock;
  database: Database;
}

/** What every feature may inject without importing a module. */
@Module({})
export class CoreModule {
  static of({ settings, clock, database }: Core): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Clock, useValue: clock },
        { provide: Database, useValue: database },
        Scheduler,
        DueWork,
        Broadcast,
        Heartbeat,
        Once,
        PublicReads,
        RateLimits,
      ],
      exports: [
        Settings,
        Clock,
        Database,
        Scheduler,
        DueWork,
        Broadcast,
        Heartbeat,
        Once,
        PublicReads,
        RateLimits,
      ],
    };
  }
}
