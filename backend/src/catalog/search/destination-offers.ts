import { Injectable } from '@nestjs/common';
import type {
  CheapestTripDto,
  DatedTravellerFilterDto,
  DestinationOfferDto,
  DestinationOfferQueryDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { destinationFields, placesWithinSql } from '../catalog-sql';
import { columns, jsonObject, type SqlFields } from '../../database/json-sql';
import { PublicReads } from '../../database/public-reads';
import { saleWindow } from '../sale-window';
import { SqlValues } from '../../database/sql-values';
import { bestPerTypeSql } from './best-trips-sql';
import { travellersOf, tripFilterSql } from './trip-filter-sql';

const POPULAR_COUNT = 10;

const DESTINATION_JSON = jsonObject(destinationFields('place'));
const AT_PLACE = `product.destination_id = any (${placesWithinSql('place.id')})`;
const CHEAPEST_FIRST = 'order by total_yen, date, product_id';

const cheapestFields: SqlFields<CheapestTripDto> = {
  ...columns('trip', 'productId', 'type', 'date', 'totalYen'),
  nights: '(select nights from product where id = trip.product_id)',
};

/** What a reader can book at each place: the first result of a search for it by price. */
@Injectable()
export class DestinationOffers {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reads: PublicReads,
  ) {}

  /** In the order of `ids`; an unknown id is left out. */
  async at(
    ids: readonly string[],
    filter: DatedTravellerFilterDto = {},
  ): Promise<DestinationOfferDto[]> {
    if (ids.length === 0) return [];
    const values = new SqlValues();
    const chosen = `select * from unnest(${values.add(ids, 'uuid[]')}) with ordinality asked (id, position)`;
    return this.reads.chips(() => this.offers(chosen, 'true', filter, values));
  }

  /** The places with most products. A room alone would undercut every trip, and is no trip from the area. */
  async popular(
    query: DestinationOfferQueryDto,
  ): Promise<DestinationOfferDto[]> {
    const values = new SqlValues();
    const { market, departureAreaId } = query;
    const fromArea = departureAreaId
      ? `product.departure_area_id = ${values.add(departureAreaId, 'uuid')}`
      : 'true';
    const chosen = `select id, position from (
        select destination_id as id, -count(*) as position from product
        where published and market = coalesce(${values.add(market, 'text')}, market) and ${fromArea} group by destination_id
      ) counted join destination using (id) order by position, name limit ${POPULAR_COUNT}`;
    const offers = await this.reads.long(() =>
      this.offers(chosen, fromArea, query, values),
    );
    return offers.filter(({ cheapest }) => cheapest);
  }

  /** `chosen` yields each destination's `id` and `position`. */
  private offers(
    chosen: string,
    condition: string,
    filter: DatedTravellerFilterDto,
    values: SqlValues,
  ): Promise<DestinationOfferDto[]> {
    const sql = tripFilterSql(
      travellersOf(filter),
      saleWindow(filter, this.clock.now()),
      values,
    );
    const statement = values.statement(`
      select ${DESTINATION_JSON} as destination, offer.*
      from (${chosen}) chosen
      join destination place on place.id = chosen.id
      cross join lateral (
        select (array_agg(${jsonObject(cheapestFields)} ${CHEAPEST_FIRST}))[1] as cheapest,
          (array_agg(price_per_adult ${CHEAPEST_FIRST}))[1] as "lowestPricePerAdult",
          coalesce(array_agg(type ${CHEAPEST_FIRST}), '{}') as types
        from (${bestPerTypeSql(sql, 'price', `${AT_PLACE} and ${condition}`)}) trip
      ) offer
      order by chosen.position, place.name`);
    return this.db.query(...statement);
  }
}
