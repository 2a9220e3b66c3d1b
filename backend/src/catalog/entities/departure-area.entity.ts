import { Entity, Property, type Opt } from '@mikro-orm/core';
import { StaffRecord } from '../../database/row';

@Entity()
export class DepartureArea extends StaffRecord {
  @Property({ type: 'text' })
  name!: string;

  @Property({ type: 'text', nullable: true })
  nameJa: string | null = null;

  /** The lowest is listed first and is a new reader's default. */
  @Property({ type: 'integer' })
  position: number & Opt = 0;
}
