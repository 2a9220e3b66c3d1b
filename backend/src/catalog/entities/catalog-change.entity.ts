import { BigIntType, Entity, PrimaryKey } from '@mikro-orm/core';

/** Triggers add a row as each edit of the catalog commits, so that every node can keep its copy right. Sales add none. */
@Entity()
export class CatalogChange {
  /** One for each transaction, in microseconds since 1970. Editions rise in the order of their commits. */
  @PrimaryKey({ type: new BigIntType('number'), autoincrement: false })
  edition!: number;

  /** The product, leg, plan, inn or destination that changed, or whose dates or choices did. */
  @PrimaryKey({ type: 'uuid' })
  recordId!: string;
}
