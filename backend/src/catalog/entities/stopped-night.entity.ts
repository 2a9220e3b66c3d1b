import { Entity, Property, Unique } from '@mikro-orm/core';
import { References, StaffRecord } from '../../database/row';
import { Accommodation } from './accommodation.entity';

/** A night on which none of an inn's rooms is on sale. */
@Entity()
@Unique({ name: 'stopped_night_once', properties: ['accommodationId', 'date'] })
export class StoppedNight extends StaffRecord {
  @References(() => Accommodation, { deleteRule: 'cascade' })
  accommodationId!: string;

  @Property({ type: 'date' })
  date!: string;
}
