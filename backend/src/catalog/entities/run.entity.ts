import { Check, Entity, Property, Unique, type Opt } from '@mikro-orm/core';
import type { LegStop } from '@travel-booking/contract';
import { References, StaffRecord } from '../../database/row';
import { Leg } from './leg.entity';

/** How a service differs from its timetable on one date. Most runs have no row. */
@Entity()
@Unique({ name: 'run_once_a_day', properties: ['legId', 'date'] })
@Check({
  name: 'run_times',
  expression:
    'num_nulls(departure_time, arrival_time, arrival_day_offset, stops) % 4 = 0',
})
export class Run extends StaffRecord {
  @References(() => Leg, { deleteRule: 'cascade' })
  legId!: string;

  /** The local date on which it leaves. */
  @Property({ type: 'date' })
  date!: string;

  @Property({ type: 'boolean' })
  cancelled: boolean & Opt = false;

  /** It runs, but is not on sale. */
  @Property({ type: 'boolean' })
  stopped: boolean & Opt = false;

  /** This and the next three are all null, or all as the rule `retimed` gives them. */
  @Property({ type: 'text', nullable: true })
  departureTime: string | null = null;

  @Property({ type: 'text', nullable: true })
  arrivalTime: string | null = null;

  @Property({ type: 'integer', nullable: true })
  arrivalDayOffset: number | null = null;

  @Property({ type: 'jsonb', nullable: true })
  stops: LegStop[] | null = null;
}
