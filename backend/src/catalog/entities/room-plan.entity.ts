import { Check, Entity, Property, type Opt } from '@mikro-orm/core';
import type { MealPlan } from '@travel-booking/contract';
import { References, StaffRecord } from '../../database/row';
import { Accommodation } from './accommodation.entity';

/** A kind of room with its meals, which any product at that accommodation may offer. */
@Entity()
@Check({ name: 'room_plan_sleeps', expression: 'sleeps >= 1' })
export class RoomPlan extends StaffRecord {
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

  /** Those who switch to it need rooms in its allotment; a night with no row has none. */
  @Property({ type: 'boolean' })
  hasAllotment: boolean & Opt = false;
}
