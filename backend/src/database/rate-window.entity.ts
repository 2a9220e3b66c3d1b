import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity()
export class RateWindow {
  /** A hash, since what is limited is often an e-mail or network address. */
  @PrimaryKey({ type: 'text' })
  key!: string;

  @Property({ type: 'integer' })
  used!: number;

  @Property({ type: 'timestamptz' })
  endsAt!: Date;
}
