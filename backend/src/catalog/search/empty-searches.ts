import { Injectable } from '@nestjs/common';
import {
  firstDateOnSale,
  type EmptyReason,
  type SearchSuggestionsDto,
  type TripFilterDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import type { DateWindow } from '../sale-window';
import { SqlValues } from '../../database/sql-values';
import { hasTripSql, suitedProductsSql } from './best-trips-sql';
import { routeSql, travellersOf, tripFilterSql } from './trip-filter-sql';

interface RouteFacts {
  lastDateOnSale: string | null;
  leavesThen: boolean | null;
  infantsPerAdult: number | null;
}

/** Finds what stands between a search and a result, by taking its conditions away in turn. */
@Injectable()
export class EmptySearches {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async explain(
    filter: TripFilterDto,
    dates: DateWindow,
  ): Promise<Pick<SearchSuggestionsDto, 'reason' | 'lastDateOnSale'>> {
    const route = await this.routeFacts(filter, dates);
    return {
      reason: await this.reason(filter, dates, route),
      lastDateOnSale: route.lastDateOnSale,
    };
  }

  private async reason(
    filter: TripFilterDto,
    dates: DateWindow,
    { lastDateOnSale, leavesThen, infantsPerAdult }: RouteFacts,
  ): Promise<EmptyReason | null> {
    if (!lastDateOnSale) return 'route_not_sold';
    if (dates.from > lastDateOnSale) return 'past_last_date';
    if (!leavesThen) return 'no_departure';
    if (await this.findsAny(filter, dates)) return null;
    const {
      market,
      type,
      destinationId,
      productId,
      departureAreaId,
      adults = 1,
      infants = 0,
    } = filter;
    const route = { market, type, destinationId, productId, departureAreaId };
    if (await this.findsAny({ ...route, ...travellersOf(filter) }, dates))
      return 'filters';
    if (infants > adults * (infantsPerAdult ?? 0)) return 'infants_not_taken';
    return (await this.findsAny(route, dates)) ? 'party_too_large' : 'sold_out';
  }

  private async routeFacts(
    filter: TripFilterDto,
    { from, to }: DateWindow,
  ): Promise<RouteFacts> {
    const values = new SqlValues();
    const [facts] = await this.db.query<RouteFacts>(
      ...values.statement(`
        select max((select max(date) from departure
            where product_id = product.id and date >= ${values.add(firstDateOnSale(this.clock.now()), 'date')})) as "lastDateOnSale",
          bool_or((select true from departure
            where product_id = product.id and date between ${values.add(from, 'date')} and ${values.add(to, 'date')} limit 1)) as "leavesThen",
          max(infants_per_adult) as "infantsPerAdult"
        from product where ${routeSql(filter, values)}`),
    );
    return facts;
  }

  private async findsAny(
    filter: TripFilterDto,
    dates: DateWindow,
  ): Promise<boolean> {
    const values = new SqlValues();
    const sql = tripFilterSql(filter, dates, values);
    const rows = await this.db.query(
      ...values.statement(
        `select from (select from (${suitedProductsSql(sql)}) product where ${hasTripSql(sql)} limit 1) product`,
      ),
    );
    return rows.length > 0;
  }
}
