import type { EntityManager, Knex, MikroORM } from '@mikro-orm/postgresql';
import type { Client } from 'pg';

/**
 * One connection between its BEGIN and its end. The ORM's own transactions build
 * a whole knex instance each, which costs more than the statements of a sale.
 */
export class OpenTransaction {
  readonly afterCommit: (() => unknown)[] = [];
  readonly em: EntityManager;
  isOver: boolean = false;

  constructor(
    orm: MikroORM,
    pool: Knex.Client,
    private readonly connection: Client,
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

  /** Refuses once the connection may be another's. */
  async acquireConnection(): Promise<Client> {
    if (this.isOver) throw new Error('The transaction is over.');
    return this.connection;
  }

  /** Writes entity changes. Most transactions track no entity, and an idle flush is not free. */
  flush(): Promise<void> | void {
    const tracked = this.em.getUnitOfWork();
    const pending =
      tracked.getPersistStack().size + tracked.getRemoveStack().size;
    if (pending > 0 || tracked.getIdentityMap().values().length > 0)
      return this.em.flush();
  }
}
