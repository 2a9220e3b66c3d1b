import { Check, Entity, Property, type Opt } from '@mikro-orm/core';
import type { MealPlan } from '@travel-booking/contract';
import { References, StaffRecord } from '../../database/row';
import { Accommodation } from './accommodation.entity';

/** A kind of room with its meals, which any product at that accommodation may offer. */
@Entity()
@Check({ name: 'room_plan_not_its_own', expression: 'same_room_as_id <> id' })
@Check({ name: 'room_plan_sleeps', expression: 'sleeps >= 1' })
export class RoomPlan extends StaffRecord {
  @Property({ type: 'text', unique: true, defaultRaw: 'next_room_plan_code()' })
  code!: string & Opt;

  @References(() => Accommodation, { index: true })
  accommodationId!: string;

  @Property({ type: 'text' })
  name!: string;

  @Property({ type: 'text', nullable: true })
  nameJa: string | null = null;

  @Property({ type: 'text' })
  description: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  descriptionJa: string | null = null;

  @Property({ type: 'text' })
  meals!: MealPlan;

  @Property({ type: 'integer' })
  sleeps!: number;

  @Property({ type: 'array', columnType: 'uuid[]', default: '{}' })
  pictureIds: string[] & Opt = [];

  /** The plan whose allotment this one shares. That plan names none itself. */
  @References(() => RoomPlan, { nullable: true, index: true })
  sameRoomAsId: string | null = null;

  /** A night with no total then has no rooms. The same on all plans that share an allotment. */
  @Property({ type: 'boolean' })
  hasAllotment: boolean & Opt = false;
}
