import {
  Check,
  Entity,
  Index,
  Property,
  Unique,
  type Opt,
} from '@mikro-orm/core';
import type { GuestsAmount, LegDirection } from '@travel-booking/contract';
import { References, Row } from '../../database/row';
import { Leg } from './leg.entity';
import { Product } from './product.entity';
import { RoomPlan } from './room-plan.entity';

const DEFAULT_IS_FREE =
  'extra_per_adult >= 0 and extra_per_child >= 0 and (not is_default or extra_per_adult + extra_per_child = 0)';

/** The default is the included choice, and costs nothing extra. */
@Entity({ abstract: true })
export abstract class ProductChoice extends Row {
  @References(() => Product, { deleteRule: 'cascade' })
  productId!: string;

  @Property({ type: 'boolean' })
  isDefault: boolean & Opt = false;

  @Property({ type: 'integer' })
  extraPerAdult: number & Opt = 0;

  @Property({ type: 'integer' })
  extraPerChild: number & Opt = 0;
}

@Entity()
@Check({ name: 'product_leg_extras', expression: DEFAULT_IS_FREE })
@Check({ name: 'product_leg_day', expression: 'day >= 1' })
@Unique({ name: 'product_leg_once', properties: ['productId', 'legId'] })
@Index({
  name: 'product_leg_default',
  expression:
    'create unique index product_leg_default on product_leg (product_id, direction) where is_default',
})
export class ProductLeg extends ProductChoice {
  @References(() => Leg, { index: true })
  legId!: string;

  @Property({ type: 'text' })
  direction!: LegDirection;

  /** The day of the trip on which it leaves, from 1. */
  @Property({ type: 'integer' })
  day!: number;
}

@Entity()
@Check({ name: 'product_room_plan_extras', expression: DEFAULT_IS_FREE })
@Unique({
  name: 'product_room_plan_once',
  properties: ['productId', 'roomPlanId'],
})
@Index({
  name: 'product_room_plan_default',
  expression:
    'create unique index product_room_plan_default on product_room_plan (product_id) where is_default',
})
export class ProductRoomPlan extends ProductChoice {
  @References(() => RoomPlan, { index: true })
  roomPlanId!: string;

  @Property({ type: 'jsonb', default: '[]' })
  amountsByGuests: GuestsAmount[] & Opt = [];
}
