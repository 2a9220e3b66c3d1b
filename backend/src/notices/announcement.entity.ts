import { Entity, Index, Property } from '@mikro-orm/core';
import { StaffRecord } from '../database/row';

/** What an agent sent from the composer. Each recipient has a notice of their own. */
@Entity()
@Index({ properties: ['updatedAt', 'id'] })
export class Announcement extends StaffRecord {
  @Property({ type: 'text' })
  title!: string;

  @Property({ type: 'text' })
  body!: string;

  @Property({ type: 'integer' })
  count!: number;

  /** Set when it went to one member, so that it is erased with their other details. */
  @Property({ type: 'uuid', nullable: true, index: true })
  onlyUserId: string | null = null;
}
