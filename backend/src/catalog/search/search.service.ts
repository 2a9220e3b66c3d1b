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
import { saleWindow } from '../sale-window';
import { SqlValues } from '../../database/sql-values';
import { bestPerTypeSql } from './best-trips-sql';
import { tripLegSql } from './result-sql';
import { searchStatement, type SearchRow } from './search-statement';
import { tripFilterSql } from './trip-filter-sql';

interface CheapestOfType {
  type: ProductType;
  lowestTotalYen: number;
  date: string;
  leg: LegSummaryDto | null;
}

const COMPARED_TYPES: ProductType[] = ['stay_rail', 'stay_flight'];

@Injectable()
export class SearchService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** A `SearchResultPageDto` as JSON: parsing the rows only to print them would halve the rate. */
  async searchAsJson(query: ProductSearchQueryDto): Promise<Buffer> {
    const rows = await this.db.query<SearchRow>(
      ...searchStatement(query, this.clock.now()),
    );
    const { items, nextCursor } = toPage(rows, query, (row) => [
      row.totalYen,
      row.date,
      row.productId,
    ]);
    return Buffer.from(
      `{"total":${rows[0]?.matches ?? 0},"nextCursor":${JSON.stringify(nextCursor)},"items":[${items.map(({ result }) => result).join()}]}`,
    );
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
        select type, total_yen as "lowestTotalYen", date, ${tripLegSql('outbound')} as leg
        from (${bestPerTypeSql(sql, 'price')}) trip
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
}
