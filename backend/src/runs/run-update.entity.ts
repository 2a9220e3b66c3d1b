import { Entity, Property, Unique, type Opt } from '@mikro-orm/core';
import type { RunUpdateKind } from '@travel-booking/contract';
import { Leg } from '../catalog/entities';
import { References, Row } from '../database/row';

/** What an agent did to a run: its record, and the work of carrying it to the bookings. */
@Entity()
@Unique({ properties: ['legId', 'date', 'position'] })
export class RunUpdate extends Row {
  @References(() => Leg, { deleteRule: 'cascade' })
  legId!: string;

  @Property({ type: 'date' })
  date!: string;

  /** Among the run's updates, from 0. */
  @Property({ type: 'integer' })
  position!: number;

  @Property({ type: 'text' })
  kind!: RunUpdateKind;

  @Property({ type: 'text' })
  summary!: string;

  @Property({ type: 'integer' })
  bookingCount!: number;

  @Property({ type: 'boolean' })
  isDone!: boolean;

  @Property({ type: 'timestamptz', nullable: true, index: true })
  dueAt!: Date | null;

  @Property({ type: 'integer' })
  attempts: number & Opt = 0;

  @Property({ type: 'text' })
  createdBy!: string;

  @Property({ type: 'timestamptz' })
  createdAt!: Date;
}
