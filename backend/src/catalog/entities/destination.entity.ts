import {
  BeforeCreate,
  BeforeUpdate,
  Check,
  Entity,
  Property,
  type Opt,
} from '@mikro-orm/core';
import { References, StaffRecord } from '../../database/row';
import { Picture } from '../../media/picture.entity';
import { searchKey, searchKeysOf } from '../destinations/search-keys';

@Entity()
@Check({ name: 'destination_not_own_parent', expression: 'parent_id <> id' })
export class Destination extends StaffRecord {
  @Property({ type: 'text' })
  name!: string;

  @Property({ type: 'text', nullable: true })
  nameJa: string | null = null;

  /** Other names that people type, such as the kana reading. */
  @Property({ type: 'array' })
  aliases: string[] & Opt = [];

  @Property({ type: 'text' })
  country!: string;

  @Property({ type: 'text' })
  region!: string;

  @References(() => Destination, { nullable: true, index: true })
  parentId: string | null = null;

  @Property({ type: 'text' })
  timeZone!: string;

  @References(() => Picture, { nullable: true })
  pictureId: string | null = null;

  @Property({ type: 'array' })
  searchKeys: string[] & Opt = [];

  @Property({ type: 'text' })
  regionKey: string & Opt = '';

  @BeforeCreate()
  @BeforeUpdate()
  refreshSearchKeys(): void {
    this.searchKeys = searchKeysOf([this.name, this.nameJa, ...this.aliases]);
    this.regionKey = searchKey(this.region);
  }
}
