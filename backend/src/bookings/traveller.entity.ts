import { Entity, Index, Property } from '@mikro-orm/core';
import type { TravellerKind } from '@travel-booking/contract';
import { References, Row } from '../database/row';
import { Booking } from './booking.entity';
import type { PartyMember, PriceDifferences } from './trip-plan';

/** SQL for the name, with a space before each word. */
export const TRAVELLER_WORDS = `(' ' || ticket_name)`;

@Entity()
@Index({
  name: 'traveller_name_search',
  expression: `create index traveller_name_search on traveller using gin (${TRAVELLER_WORDS} gin_trgm_ops) with (gin_pending_list_limit = 128)`,
})
export class Traveller extends Row implements PartyMember {
  @References(() => Booking, { index: true, deleteRule: 'cascade' })
  bookingId!: string;

  @Property({ type: 'integer' })
  position!: number;

  /** Family name first, spelled as it was typed. */
  @Property({ type: 'text' })
  nameLatin!: string;

  @Property({ type: 'text' })
  familyName!: string;

  /** The name in plain A–Z, by which agents find it. */
  @Property({ type: 'text' })
  ticketName!: string;

  @Property({ type: 'date' })
  birthDate!: string;

  @Property({ type: 'text' })
  kind!: TravellerKind;

  /** A position in the booking's `rooms`. */
  @Property({ type: 'integer' })
  room!: number;

  @Property({ type: 'jsonb' })
  priceDifferences!: PriceDifferences;
}
