import {
  Check,
  Entity,
  PrimaryKey,
  Property,
  Unique,
  type Opt,
} from '@mikro-orm/core';
import { randomUUID } from 'node:crypto';
import { References, StaffRecord } from '../../database/row';
import { Leg } from './leg.entity';
import { RoomPlan } from './room-plan.entity';

const COUNTED = 'held >= 0 and sold >= 0';

/**
 * Everyone on one run, or in one kind of room on one night, whichever product sold it. They are
 * counted with or without a block, so a block that is set later starts from the truth.
 */
@Entity({ abstract: true })
export abstract class Allotment extends StaffRecord {
  // A hold makes the row where staff have not.
  @PrimaryKey({ type: 'uuid', defaultRaw: 'gen_random_uuid()' })
  override id: string & Opt = randomUUID();

  @Property({ type: 'text', default: '' })
  override updatedBy: string & Opt = '';

  @Property({ type: 'timestamptz', defaultRaw: 'now()' })
  declare updatedAt: Date & Opt;

  @Property({ type: 'date' })
  date!: string;

  /** Null until staff set a block for this date. */
  @Property({ type: 'integer', nullable: true })
  total: number | null = null;

  @Property({ type: 'integer', default: 0 })
  held: number & Opt = 0;

  @Property({ type: 'integer', default: 0 })
  sold: number & Opt = 0;
}

/** Seats on the local date on which the leg leaves. */
@Entity()
@Check({ name: 'leg_allotment_seats', expression: COUNTED })
@Unique({ name: 'leg_allotment_once_a_day', properties: ['legId', 'date'] })
export class LegAllotment extends Allotment {
  @References(() => Leg, { deleteRule: 'cascade' })
  legId!: string;
}

/** Rooms for one night, kept on the plan that others name as the same room. */
@Entity()
@Check({ name: 'room_allotment_rooms', expression: COUNTED })
@Unique({
  name: 'room_allotment_once_a_night',
  properties: ['roomPlanId', 'date'],
})
export class RoomAllotment extends Allotment {
  @References(() => RoomPlan, { deleteRule: 'cascade' })
  roomPlanId!: string;
}
