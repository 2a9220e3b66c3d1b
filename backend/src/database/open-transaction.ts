import type { EntityManager, Knex, MikroORM } from '@mikro-orm/postgresql';
import type { Client } from 'pg';
import { QueuedWrites } from './queued-writes';
import type { Statement } from './sql-values';

/**
 * One connection between its BEGIN and its end. The ORM's own transactions build
 * a whole knex instance each, which costs more than the statements of a sale.
 */
export class OpenTransaction {
  readonly afterCommit: (() => unknown)[] = [];
  readonly em: EntityManager;
  isOver: boolean = false;
  private readonly queued = new QueuedWrites();

  constructor(
    orm: MikroORM,
    pool: Knex.Client,
    private readonly connection: Client,
    private readonly run: (statement: Statement) => Promise<unknown>,
  ) {
    // All that knex asks of a transaction: a client that always hands out the one connection.
    const client: Knex.Client = Object.assign(Object.create(pool), {
      transacting: true,
      acquireConnection: () => this.acquireConnection(),
      releaseConnection: async () => {},
    });
    this.em = orm.em.fork();
    this.em.setTransactionContext({ client });
  }

  /** For a statement that must see all that came before it. Refuses once the connection may be another's. */
  async acquireConnection(): Promise<Client> {
    if (!this.queued.isEmpty) await this.sendQueued();
    this.requireOpen();
    return this.connection;
  }

  async queue(table: string, writes: Statement[]): Promise<void> {
    await this.flush();
    while (this.queued.has(table)) await this.sendQueued();
    this.requireOpen();
    this.queued.add(table, writes);
  }

  /** Sends all that still waits, and takes no more. */
  async finish(): Promise<void> {
    await this.flush();
    while (!this.queued.isEmpty) await this.sendQueued();
    this.isOver = true;
  }

  /** Writes entity changes. Most transactions track no entity, and an idle flush is not free. */
  flush(): Promise<void> | void {
    const tracked = this.em.getUnitOfWork();
    const pending =
      tracked.getPersistStack().size + tracked.getRemoveStack().size;
    if (pending > 0 || tracked.getIdentityMap().values().length > 0)
      return this.em.flush();
  }

  private async sendQueued(): Promise<void> {
    this.requireOpen();
    await this.run(this.queued.take());
  }

  private requireOpen(): void {
    if (this.isOver) throw new Error('The transaction is over.');
  }
}
