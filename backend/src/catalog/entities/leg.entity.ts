import {
  ArrayType,
  Check,
  Entity,
  Index,
  Property,
  type Opt,
} from '@mikro-orm/core';
import {
  EVERY_WEEKDAY,
  type LegMode,
  type LegStop,
} from '@travel-booking/contract';
import { StaffRecord } from '../../database/row';

/** A train or flight in one class, which any product may offer. Times are local. */
@Entity()
@Check({
  name: 'leg_arrival_day',
  expression: 'arrival_day_offset >= -1 and arrival_day_offset <= 2',
})
@Index({
  name: 'leg_by_route',
  expression: `create index leg_by_route on leg ((from_name || ' ' || to_name || ' ' || departure_time), id)`,
})
export class Leg extends StaffRecord {
  @Property({ type: 'text', unique: true, defaultRaw: 'next_leg_code()' })
  code!: string & Opt;

  @Property({ type: 'text' })
  mode!: LegMode;

  @Property({ type: 'text' })
  carrier!: string;

  @Property({ type: 'text', nullable: true })
  carrierJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  carrierCode: string | null = null;

  @Property({ type: 'text' })
  serviceNumber!: string;

  @Property({ type: 'text', nullable: true })
  serviceNumberJa: string | null = null;

  @Property({ type: 'text' })
  travelClass!: string;

  @Property({ type: 'text', nullable: true })
  travelClassJa: string | null = null;

  @Property({ type: 'text' })
  fromName!: string;

  @Property({ type: 'text', nullable: true })
  fromNameJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  fromAirport: string | null = null;

  @Property({ type: 'text', nullable: true })
  fromTerminal: string | null = null;

  @Property({ type: 'text' })
  fromZone!: string;

  @Property({ type: 'text' })
  departureTime!: string;

  @Property({ type: 'text' })
  toName!: string;

  @Property({ type: 'text', nullable: true })
  toNameJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  toAirport: string | null = null;

  @Property({ type: 'text', nullable: true })
  toTerminal: string | null = null;

  @Property({ type: 'text' })
  toZone!: string;

  @Property({ type: 'text' })
  arrivalTime!: string;

  @Property({ type: 'integer' })
  arrivalDayOffset: number & Opt = 0;

  @Property({ type: 'text', nullable: true })
  checkInUrl: string | null = null;

  @Property({ type: 'jsonb', default: '[]' })
  stops: LegStop[] & Opt = [];

  @Property({ type: 'date', nullable: true })
  firstDate: string | null = null;

  @Property({ type: 'date', nullable: true })
  lastDate: string | null = null;

  /** 0 is Sunday. */
  @Property({
    type: new ArrayType(Number),
    columnType: 'int[]',
    default: '{0,1,2,3,4,5,6}',
  })
  weekdays: number[] & Opt = [...EVERY_WEEKDAY];

  /** A date with no total then has no seats. */
  @Property({ type: 'boolean' })
  hasAllotment: boolean & Opt = false;
}
