import { Check, Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type {
  CancellationTier,
  Escort,
  TicketDelivery,
  Market,
  OutlineItem,
  ProductType,
} from '@travel-booking/contract';
import { References, StaffRecord } from '../../database/row';
import { WordIndexes } from '../../database/word-search';
import { Accommodation } from './accommodation.entity';
import { DepartureArea } from './departure-area.entity';
import { Destination } from './destination.entity';

@Entity()
@Check({
  name: 'product_stay',
  expression: 'nights >= 0 and check_in_day >= 1',
})
@Check({
  name: 'product_type_in_market',
  expression: `(market = 'domestic') = starts_with(type, 'stay')`,
})
@Index({
  name: 'product_by_destination',
  properties: ['destinationId', 'type', 'departureAreaId'],
})
@Index({ name: 'product_by_type', properties: ['type', 'departureAreaId'] })
@Index({
  name: 'product_on_sale',
  expression:
    'create index product_on_sale on product (departure_area_id, market, destination_id) where published',
})
@Index({ name: 'product_by_title', properties: ['title', 'id'] })
@WordIndexes('product', 'title', 'title_ja')
export class Product extends StaffRecord {
  @Property({ type: 'text', unique: true, defaultRaw: 'next_product_code()' })
  code!: string & Opt;

  @Property({ type: 'text' })
  market!: Market;

  @Property({ type: 'text' })
  type!: ProductType;

  @Property({ type: 'text' })
  title!: string;

  @Property({ type: 'text', nullable: true })
  titleJa: string | null = null;

  @References(() => Destination)
  destinationId!: string;

  @References(() => DepartureArea, { nullable: true })
  departureAreaId: string | null = null;

  @References(() => Accommodation, { nullable: true, index: true })
  accommodationId: string | null = null;

  @Property({ type: 'integer' })
  nights!: number;

  /** The day of the trip on which the first night falls: 2 after an overnight flight. */
  @Property({ type: 'integer' })
  checkInDay: number & Opt = 1;

  @Property({ type: 'text' })
  description: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  descriptionJa: string | null = null;

  @Property({ type: 'text' })
  cancellationTerms: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  cancellationTermsJa: string | null = null;

  /** Empty means the standard schedule for its market. */
  @Property({ type: 'jsonb' })
  cancellationSchedule: CancellationTier[] & Opt = [];

  @Property({ type: 'text' })
  ageBands: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  ageBandsJa: string | null = null;

  /** An infant is younger than this on the departure date. */
  @Property({ type: 'integer' })
  infantAgeLimit: number & Opt = 0;

  @Property({ type: 'integer' })
  infantsPerAdult: number & Opt = 0;

  /** How many days later than usual the return may be. */
  @Property({ type: 'integer' })
  returnWithinDays: number & Opt = 0;

  @Property({ type: 'text' })
  ticketDelivery: TicketDelivery & Opt = 'app';

  @Property({ type: 'integer', nullable: true })
  ticketDaysBefore: number | null = null;

  @Property({ type: 'text', default: '' })
  priceIncludes: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  priceIncludesJa: string | null = null;

  @Property({ type: 'text', default: '' })
  priceExcludes: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  priceExcludesJa: string | null = null;

  @Property({ type: 'integer' })
  minimumParty: number & Opt = 1;

  @Property({ type: 'text' })
  escort: Escort & Opt = 'none';

  @Property({ type: 'jsonb' })
  outline: OutlineItem[] & Opt = [];

  @Property({ type: 'array', columnType: 'uuid[]' })
  pictureIds: string[] & Opt = [];

  @Property({ type: 'boolean' })
  companionEligible: boolean & Opt = false;

  @Property({ type: 'boolean' })
  published: boolean & Opt = false;
}
