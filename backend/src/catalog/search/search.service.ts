import { Injectable } from '@nestjs/common';
import {
  legMinutes,
  type DatedTripFilterDto,
  type LegSummaryDto,
  type ProductSearchQueryDto,
  type ProductType,
  type TransportComparisonDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { toPage } from '../../common/paging';
import { Database } from '../../database/database';
import { jsonObject, legSummaryFields } from '../catalog-sql';
import { saleWindow } from '../sale-window';
import { SqlValues } from '../sql-values';
import { ProductCards } from './product-cards';
import {
  searchStatement,
  type Offer,
  type SearchRow,
} from './search-statement';
import {
  bestDeparturesSql,
  defaultLegSql,
  tripFilterSql,
} from './trip-filter-sql';

interface CheapestOfType {
  type: ProductType;
  lowestTotalYen: number;
  date: string;
  leg: LegSummaryDto | null;
}

const COMPARED_TYPES: ProductType[] = ['stay_rail', 'stay_flight'];
const OUTBOUND_LEG = defaultLegSql(
  jsonObject(legSummaryFields('leg')),
  'cheapest.product_id',
  'outbound',
);

@Injectable()
export class SearchService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly cards: ProductCards,
  ) {}

  /** A `SearchResultPageDto` as JSON: parsing the rows only to print them would halve the rate. */
  async searchAsJson(query: ProductSearchQueryDto): Promise<Buffer> {
    const rows = await this.db.query<SearchRow>(
      ...searchStatement(query, this.clock.now()),
    );
    const { items, nextCursor } = toPage(
      rows,
      query,
      ({ offer, productId }) => {
        const { totalYen, departure } = JSON.parse(offer) as Offer;
        return [totalYen, departure.date, productId];
      },
    );
    return Buffer.concat([
      Buffer.from(
        `{"total":${rows[0]?.matches ?? 0},"nextCursor":${JSON.stringify(nextCursor)},"items":[`,
      ),
      ...(await this.withCards(items)),
      Buffer.from(']}'),
    ]);
  }

  async compareTransport(
    filter: DatedTripFilterDto,
  ): Promise<TransportComparisonDto> {
    const values = new SqlValues();
    const sql = tripFilterSql(
      filter,
      saleWindow(filter, this.clock.now()),
      values,
      COMPARED_TYPES,
    );
    const rows = await this.db.query<CheapestOfType>(
      ...values.statement(`
        select type, total_yen as "lowestTotalYen", date, ${OUTBOUND_LEG} as leg
        from (
          select distinct on (product.type) product.type, departure.product_id, departure.date, departure.total_yen
          from ${bestDeparturesSql(sql, sql.cheapestFirst)}
          order by product.type, departure.total_yen, departure.date, departure.product_id
        ) cheapest
        order by type desc`),
    );
    return {
      options: rows.map(({ type, lowestTotalYen, date, leg }) => ({
        type,
        lowestTotalYen,
        journeyMinutes: leg && legMinutes(leg, date),
      })),
    };
  }

  /** The pieces of a JSON list of `SearchResultDto`s, without its brackets. */
  private async withCards(rows: SearchRow[]): Promise<Uint8Array[]> {
    if (rows.length === 0) return [];
    const cards = await this.cards.including(
      rows.map(({ productId }) => productId),
      rows[0].edition,
    );
    return rows
      .filter(({ productId }) => cards.has(productId))
      .flatMap(({ productId, offer }, index) => [
        // Two JSON objects become one by dropping the braces where they meet.
        Buffer.from(`${index > 0 ? ',' : ''}${offer.slice(0, -1)},`),
        cards.get(productId)!.subarray(1),
      ]);
  }
}
