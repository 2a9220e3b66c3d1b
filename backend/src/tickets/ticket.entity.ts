import { Entity, Index, Property, Unique, type Opt } from '@mikro-orm/core';
import { Booking } from '../bookings/booking.entity';
import { Traveller } from '../bookings/traveller.entity';
import { References, StaffRecord } from '../database/row';
import { ItineraryItem } from '../itineraries/itinerary-item.entity';
import { Barcode } from './barcodes/barcode.entity';

/** For each traveller and leg, one of the agency's and one of the member's own. A reissue overwrites it; a withdrawn one stays, to show who withdrew it. */
@Entity()
@Index({
  name: 'ticket_by_number',
  expression: `create index ticket_by_number on ticket (translate(ticket_number, ' -', ''))`,
})
@Unique({
  name: 'ticket_per_traveller_and_leg',
  properties: ['itineraryItemId', 'travellerId', 'addedByMember'],
})
export class Ticket extends StaffRecord {
  @References(() => Booking, { index: true, deleteRule: 'cascade' })
  bookingId!: string;

  @References(() => ItineraryItem, { deleteRule: 'cascade' })
  itineraryItemId!: string;

  @References(() => Traveller, { index: true, deleteRule: 'cascade' })
  travellerId!: string;

  @Property({ type: 'boolean' })
  addedByMember: boolean & Opt = false;

  @Property({ type: 'text', nullable: true })
  ticketNumber: string | null = null;

  @Property({ type: 'text', nullable: true })
  reservationNumber: string | null = null;

  @Property({ type: 'text', nullable: true })
  airlineCode: string | null = null;

  @Property({ type: 'text', nullable: true })
  car: string | null = null;

  @Property({ type: 'text', nullable: true })
  seat: string | null = null;

  @Property({ type: 'text', nullable: true })
  cabin: string | null = null;

  @Property({ type: 'text', nullable: true })
  sequenceNumber: string | null = null;

  @Property({ type: 'text', nullable: true })
  gate: string | null = null;

  @Property({ type: 'text', nullable: true })
  boardingTime: string | null = null;

  @Property({ type: 'text', nullable: true })
  boardingGroup: string | null = null;

  @Property({ type: 'integer', nullable: true })
  deadlineMinutes: number | null = null;

  @Property({ type: 'text', nullable: true })
  collection: string | null = null;

  @Property({ type: 'text', nullable: true })
  collectionJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  checkInUrl: string | null = null;

  @References(() => Barcode, { nullable: true, index: true })
  barcodeId: string | null = null;

  /** See `barcode-fit-sql.ts`. */
  @Property({ type: 'array' })
  barcodeFits: string[] & Opt = [];

  @Property({ type: 'timestamptz' })
  issuedAt!: Date;

  @Property({ type: 'timestamptz', nullable: true })
  withdrawnAt: Date | null = null;
}
