import { Injectable } from '@nestjs/common';
import type { SearchResultDto } from '@travel-booking/contract';
import { Database } from '../../database/database';
import {
  accommodationSummaryFields,
  jsonObject,
  legSummaryFields,
  placeFields,
  productBasicsFields,
  type SqlFields,
} from '../catalog-sql';
import type { Offer } from './search-statement';
import { defaultLegSql } from './trip-filter-sql';

/** About 1.5 kB each. */
const MAX_CARDS = 10_000;

const LEG_JSON = jsonObject({ ...legSummaryFields('leg'), day: 'link.day' });

const cardFields: SqlFields<Omit<SearchResultDto, keyof Offer>> = {
  ...productBasicsFields('product'),
  destination: `(select ${jsonObject(placeFields('place'))} from destination place where place.id = product.destination_id)`,
  accommodation: `(select ${jsonObject(accommodationSummaryFields('hotel'))}
    from accommodation hotel where hotel.id = product.accommodation_id)`,
  meals: `(select plan.meals from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
    where link.product_id = product.id and link.is_default)`,
  outboundLeg: defaultLegSql(LEG_JSON, 'product.id', 'outbound'),
  returnLeg: defaultLegSql(LEG_JSON, 'product.id', 'return'),
};

const READ_CARDS = `select id, ${jsonObject(cardFields)}::text as card from product where id = any ($1::uuid[])`;

const encoder = new TextEncoder();

/**
 * The part of a search result that holds no price or seat, as JSON. Cards are kept only
 * while the catalog's edition stands, and every search reads that with its prices.
 */
@Injectable()
export class ProductCards {
  private edition?: string;
  private cards = new Map<string, Uint8Array>();

  constructor(private readonly db: Database) {}

  /** Has each of `productIds`, unless it was deleted this very moment. */
  async including(
    productIds: string[],
    edition: string,
  ): Promise<ReadonlyMap<string, Uint8Array>> {
    if (edition !== this.edition || this.cards.size >= MAX_CARDS) {
      this.edition = edition;
      this.cards = new Map();
    }
    // Held here, so that a slow read can't land among a later edition's cards.
    const { cards } = this;
    const missing = productIds.filter((id) => !cards.has(id));
    if (missing.length > 0) {
      const rows = await this.db.query<{ id: string; card: string }>(
        READ_CARDS,
        [missing],
      );
      for (const { id, card } of rows) cards.set(id, encoder.encode(card));
    }
    return cards;
  }
}
