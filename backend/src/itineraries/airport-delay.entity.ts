import { Entity, Property } from '@mikro-orm/core';
import type { AirportStatus } from '@travel-booking/contract';
import { StaffRecord } from '../database/row';

/** Only US airports have a row. */
@Entity()
export class AirportDelay extends StaffRecord {
  @Property({ type: 'text', unique: true })
  airportIata!: string;

  @Property({ type: 'text' })
  status!: AirportStatus;

  @Property({ type: 'integer', nullable: true })
  delayMinutes: number | null = null;
}
