import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Clock } from '../common/clock';
import { log } from '../common/log';
import { Broadcast } from './broadcast';
import { Database } from './database';
import { DatabaseClock } from './database-clock';

const INTERVAL_MS = 2000;
const MAX_ANSWER_MS = 6000;

interface Pulse {
  now: Date;
  isReadOnly: boolean;
}

const PULSE = `select clock_timestamp() as now, current_setting('transaction_read_only')::boolean as "isReadOnly"`;

/**
 * Keeps a node in touch with its database server, on the listener's connection, which never waits behind
 * other work. A failover leaves old connections silent and not closed, so no answer means that all are dead.
 */
@Injectable()
export class Heartbeat implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;
  private isAsking: boolean = false;

  constructor(
    private readonly db: Database,
    private readonly broadcast: Broadcast,
    private readonly clock: Clock,
  ) {}

  /** The clock is right before the first job or request reads it. */
  async onApplicationBootstrap(): Promise<void> {
    if (this.db.isEmbedded) return;
    await this.canWrite();
    this.timer = setInterval(() => void this.beat(), INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  /** Asks on a connection such as requests use. */
  canWrite(): Promise<boolean> {
    return this.heed(() => this.db.query<Pulse>(PULSE));
  }

  private async beat(): Promise<void> {
    const { listener } = this.broadcast;
    if (!listener || this.isAsking) return;
    this.isAsking = true;
    // An answer that came while this process was busy is read before `setImmediate` runs.
    const deadline = setTimeout(
      () => setImmediate(() => this.isAsking && this.giveUp()),
      MAX_ANSWER_MS,
    );
    // It fails only with its connection, which the listener replaces.
    const canWrite = await this.heed(
      async () => (await listener.query<Pulse>(PULSE)).rows,
    ).catch(() => true);
    clearTimeout(deadline);
    this.isAsking = false;
    if (!canWrite) await listener.end();
  }

  private async heed(ask: () => Promise<Pulse[]>): Promise<boolean> {
    const askedAt = performance.now();
    const [{ now, isReadOnly }] = await ask();
    if (this.clock instanceof DatabaseClock)
      this.clock.follow(new Date(now), performance.now() - askedAt);
    // New connections may reach the server that has taken over.
    if (isReadOnly) this.db.server?.retireAll();
    return !isReadOnly;
  }

  private giveUp(): void {
    log.warn('the database went silent');
    this.db.server?.cutAll();
  }
}
