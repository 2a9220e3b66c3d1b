import { Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type { OutlineKind } from '@travel-booking/contract';
import { Booking } from '../bookings/booking.entity';
import { Accommodation } from '../catalog/entities';
import { References, Row } from '../database/row';

@Entity()
@Index({
  name: 'itinerary_item_departures',
  expression: `create index itinerary_item_departures on itinerary_item (starts_at, id) where kind in ('flight', 'rail')`,
})
@Index({
  name: 'itinerary_item_run',
  expression:
    'create index itinerary_item_run on itinerary_item (leg_id, run_date) where leg_id is not null',
})
export class ItineraryItem extends Row {
  @References(() => Booking, { index: true, deleteRule: 'cascade' })
  bookingId!: string;

  @Property({ type: 'integer' })
  position!: number;

  @Property({ type: 'integer' })
  day!: number;

  @Property({ type: 'text' })
  kind!: OutlineKind;

  @Property({ type: 'text' })
  title!: string;

  @Property({ type: 'text', nullable: true })
  titleJa: string | null = null;

  @Property({ type: 'text' })
  detail: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  detailJa: string | null = null;

  @Property({ type: 'timestamptz', fieldName: 'starts_at' })
  start!: Date;

  @Property({ type: 'text' })
  startZone!: string;

  @Property({ type: 'timestamptz', fieldName: 'ends_at', nullable: true })
  end: Date | null = null;

  @Property({ type: 'text', nullable: true })
  endZone: string | null = null;

  @Property({ type: 'text', nullable: true })
  fromName: string | null = null;

  @Property({ type: 'text', nullable: true })
  fromNameJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  toName: string | null = null;

  @Property({ type: 'text', nullable: true })
  toNameJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  airportIata: string | null = null;

  @Property({ type: 'text', nullable: true })
  arrivalIata: string | null = null;

  @Property({ type: 'text', nullable: true })
  terminal: string | null = null;

  @Property({ type: 'text', nullable: true })
  carrierCode: string | null = null;

  @Property({ type: 'text', nullable: true })
  serviceNumber: string | null = null;

  @Property({ type: 'text', nullable: true })
  serviceNumberJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  checkInUrl: string | null = null;

  /** With `runDate`, the run of the booked leg that it stands for. Null on every other item. */
  @Property({ type: 'uuid', nullable: true })
  legId: string | null = null;

  @Property({ type: 'date', nullable: true })
  runDate: string | null = null;

  @References(() => Accommodation, { nullable: true, index: true })
  accommodationId: string | null = null;
}
