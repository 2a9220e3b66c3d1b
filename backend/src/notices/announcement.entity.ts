import { Entity, Index, Property } from '@mikro-orm/core';
import { Departure } from '../catalog/entities';
import { References, StaffRecord } from '../database/row';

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

  /** Set when it was addressed to a booking. */
  @Property({ type: 'text', nullable: true })
  bookingNumber: string | null = null;

  /** Set when it was addressed to a departure. */
  @References(() => Departure, {
    nullable: true,
    index: true,
    deleteRule: 'set null',
  })
  departureId: string | null = null;
}
