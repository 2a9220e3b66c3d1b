import { Check, Entity, Property, Unique, type Opt } from '@mikro-orm/core';
import { References, StaffRecord } from '../../database/row';
import { Leg } from './leg.entity';
import { RoomPlan } from './room-plan.entity';

const NOT_OVERSOLD = 'held >= 0 and sold >= 0 and held + sold <= total';

/** A block for those who switch to a choice, shared by all products that offer it. */
@Entity({ abstract: true })
export abstract class Allotment extends StaffRecord {
  @Property({ type: 'date' })
  date!: string;

  @Property({ type: 'integer' })
  total!: number;

  @Property({ type: 'integer', default: 0 })
  held: number & Opt = 0;

  @Property({ type: 'integer', default: 0 })
  sold: number & Opt = 0;
}

/** Seats on the local date on which the leg leaves. */
@Entity()
@Check({ name: 'leg_allotment_seats', expression: NOT_OVERSOLD })
@Unique({ name: 'leg_allotment_once_a_day', properties: ['legId', 'date'] })
export class LegAllotment extends Allotment {
  @References(() => Leg, { deleteRule: 'cascade' })
  legId!: string;
}

/** Rooms for one night. */
@Entity()
@Check({ name: 'room_allotment_rooms', expression: NOT_OVERSOLD })
@Unique({
  name: 'room_allotment_once_a_night',
  properties: ['roomPlanId', 'date'],
})
export class RoomAllotment extends Allotment {
  @References(() => RoomPlan, { deleteRule: 'cascade' })
  roomPlanId!: string;
}
