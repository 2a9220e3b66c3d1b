import { Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type { Facility } from '@travel-booking/contract';
import { References, StaffRecord } from '../../database/row';
import { WordIndexes } from '../../database/word-search';
import { Picture } from '../../media/picture.entity';

@Entity()
@Index({ name: 'accommodation_by_name', properties: ['name', 'id'] })
@WordIndexes('accommodation', 'name', 'name_ja')
export class Accommodation extends StaffRecord {
  @Property({ type: 'text' })
  name!: string;

  @Property({ type: 'text', nullable: true })
  nameJa: string | null = null;

  @Property({ type: 'text' })
  address!: string;

  @Property({ type: 'text', nullable: true })
  addressJa: string | null = null;

  @Property({ type: 'text', default: '' })
  description: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  descriptionJa: string | null = null;

  @Property({ type: 'text', default: '' })
  access: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  accessJa: string | null = null;

  @Property({ type: 'text', default: '' })
  paidOnSpot: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  paidOnSpotJa: string | null = null;

  @Property({ type: 'text' })
  phone!: string;

  @Property({ type: 'text' })
  checkInTime!: string;

  @Property({ type: 'text' })
  checkOutTime: string & Opt = '10:00';

  @Property({ type: 'array' })
  facilities: Facility[] & Opt = [];

  @References(() => Picture, { nullable: true })
  pictureId: string | null = null;

  @Property({ type: 'array', columnType: 'uuid[]', default: '{}' })
  pictureIds: string[] & Opt = [];
}
