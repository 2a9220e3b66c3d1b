import { Entity, Property, Unique } from '@mikro-orm/core';
import { Booking } from '../bookings/booking.entity';
import { Traveller } from '../bookings/traveller.entity';
import { References, StaffRecord } from '../database/row';
import { ItineraryItem } from '../itineraries/itinerary-item.entity';
import { Barcode } from './barcodes/barcode.entity';

/** One per traveller and leg. A reissue overwrites it; a withdrawn one stays, to show who withdrew it. */
@Entity()
@Unique({
  name: 'ticket_per_traveller_and_leg',
  properties: ['itineraryItemId', 'travellerId'],
})
export class Ticket extends StaffRecord {
  @References(() => Booking, { index: true, deleteRule: 'cascade' })
  bookingId!: string;

  @References(() => ItineraryItem, { deleteRule: 'cascade' })
  itineraryItemId!: string;

  @References(() => Traveller, { index: true, deleteRule: 'cascade' })
  travellerId!: string;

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
  collection: string | null = null;

  @Property({ type: 'text', nullable: true })
  collectionJa: string | null = null;

  @Property({ type: 'text', nullable: true })
  checkInUrl: string | null = null;

  @References(() => Barcode, { nullable: true, index: true })
  barcodeId: string | null = null;

  @Property({ type: 'timestamptz' })
  issuedAt!: Date;

  @Property({ type: 'timestamptz', nullable: true })
  withdrawnAt: Date | null = null;
}
