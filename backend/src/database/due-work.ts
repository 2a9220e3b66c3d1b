import type { EntityClass } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { log } from '../common/log';
import { Scheduler } from '../common/scheduler';
import { Database } from './database';
import type { Row } from './row';
import { tableOf } from './table';

/** A try that takes longer gives up its place to the next row. */
const STUCK_AFTER_MS = 1000;
/** Stuck tries that one node carries, for each place. */
const STUCK_PER_PLACE = 20;

type DueRow = Row & { attempts?: number };

export interface DuePlan<Due extends DueRow> {
  name: string;
  /** If it has an `attempts` property, each claim adds one to it. */
  entity: EntityClass<Due>;
  /** The indexed property that says when a row's next try is. Null is never. */
  dueAt: keyof Due & string;
  pollMs: number;
  atOnce: number;
  /** A row returns after this if its node dies. Longer than a try can take. */
  claimMs: number;
  /** The wait before the next try doubles with `attempts`, from `firstMs` to `maxMs`. */
  retry: { firstMs: number; maxMs: number };
  /** Ends the tries by clearing `dueAt` or deleting the row. It may run twice, so it must be safe to repeat. */
  work: (row: Readonly<Due>) => Promise<void>;
}

/** One table's work that must happen later. */
export class DueQueue<Due extends DueRow> {
  private readonly underWay = new Set<string>();
  private readonly places = new Set<Promise<void>>();

  constructor(
    private readonly plan: DuePlan<Due>,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
  ) {
    scheduler.every(plan.name, plan.pollMs, (stopping) =>
      this.startDue(stopping),
    );
  }

  /** Looks for due rows as soon as the open transaction commits. */
  wake(): void {
    this.db.afterCommit(() => this.scheduler.wake(this.plan.name));
  }

  /** One try ahead of its turn, outside any transaction. A failure leaves the row for a later one. */
  async tryNow(id: string): Promise<void> {
    const [row] = await this.claim(
      `id = $2 and ${this.dueColumn} is not null`,
      [id],
    );
    if (row) await this.attempt(row);
  }

  private get dueColumn(): string {
    return tableOf(this.db, this.plan.entity).columns[this.plan.dueAt];
  }

  /** Ends once every due row is started, so that a stuck one never holds up the next look. */
  private async startDue(stopping: AbortSignal): Promise<void> {
    const { atOnce, entity } = this.plan;
    const { name } = tableOf(this.db, entity);
    while (!stopping.aborted && this.underWay.size < atOnce * STUCK_PER_PLACE) {
      if (this.places.size >= atOnce) await Promise.race(this.places);
      const free = atOnce - this.places.size;
      const rows = await this.claim(
        `id = any (array(select id from "${name}" where ${this.dueColumn} <= $2 and id <> all ($3)
                         order by ${this.dueColumn} limit $4 for update skip locked))`,
        [this.clock.now(), [...this.underWay], free],
      );
      for (const row of rows) this.start(row);
      if (rows.length < free) return;
    }
  }

  /** Moves the rows' turn past the claim, so that no other node takes them and a kill loses nothing. */
  private claim(which: string, values: unknown[]): Promise<Due[]> {
    const { name, columns, selectList } = tableOf(this.db, this.plan.entity);
    const counted = 'attempts' in columns ? ', attempts = attempts + 1' : '';
    return this.db.query<Due>(
      `update "${name}" set ${this.dueColumn} = $1${counted} where ${which} returning ${selectList}`,
      [this.clock.after(this.plan.claimMs), ...values],
    );
  }

  private start(row: Due): void {
    this.underWay.add(row.id);
    const attempt = this.attempt(row).finally(() =>
      this.underWay.delete(row.id),
    );
    const over = this.scheduler.leaveRunning(this.plan.name, attempt);
    const place: Promise<void> = new Promise<void>((free) => {
      const stuck = setTimeout(free, STUCK_AFTER_MS);
      void over.then(() => {
        clearTimeout(stuck);
        free();
      });
    }).then(() => void this.places.delete(place));
    this.places.add(place);
  }

  private async attempt(row: Due): Promise<void> {
    const { name: job, entity, dueAt, retry, work } = this.plan;
    const { id, attempts = 1 } = row;
    const claimedUntil = row[dueAt];
    await work(row).catch((error: unknown) =>
      log.warn({ job, id, attempts, error }, 'work will be retried'),
    );
    const waitMs = Math.min(retry.firstMs * 2 ** (attempts - 1), retry.maxMs);
    // A turn that the work or anyone else has set since the claim stands.
    await this.db.query(
      `update "${tableOf(this.db, entity).name}" set ${this.dueColumn} = $3 where id = $1 and ${this.dueColumn} = $2`,
      [id, claimedUntil, this.clock.after(waitMs)],
    );
  }
}

/** The one mechanism for rows that wait for their turn: claimed across nodes, and tried until done. */
@Injectable()
export class DueWork {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
  ) {}

  /** Call while the app is being built, as from a constructor. */
  queue<Due extends DueRow>(plan: DuePlan<Due>): DueQueue<Due> {
    return new DueQueue(plan, this.db, this.clock, this.scheduler);
  }
}
