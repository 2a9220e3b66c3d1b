import { Injectable } from '@nestjs/common';
import {
  addDays,
  type DatedTripFilterDto,
  type NearbyDateDto,
  type NearbyPlaceDto,
  type SearchSuggestionsDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { destinationFields } from '../catalog-sql';
import { jsonObject } from '../../database/json-sql';
import { saleWindow, type DateWindow } from '../sale-window';
import { SqlValues } from '../../database/sql-values';
import { bestPerTypeSql, lowestPerDateSql } from './best-trips-sql';
import { EmptySearches } from './empty-searches';
import { travellersOf, tripFilterSql } from './trip-filter-sql';

const NEARBY_DAYS = 30;
const MAX_DATES = 6;
const MAX_PLACES = 4;

const DESTINATION_JSON = jsonObject(destinationFields('place'));

/** Where to turn when a search finds nothing. Every suggestion can be booked by the party. */
@Injectable()
export class SuggestionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly empty: EmptySearches,
  ) {}

  async suggest(filter: DatedTripFilterDto): Promise<SearchSuggestionsDto> {
    const asked = saleWindow(filter, this.clock.now());
    // One after another, so that a request uses the one connection that its turn stands for.
    return {
      ...(await this.empty.explain(filter, asked)),
      dates: await this.nearbyDates(filter, asked),
      places: await this.nearbyPlaces(filter, asked),
    };
  }

  /** The closest dates outside those asked for, with every other filter kept. */
  private async nearbyDates(
    filter: DatedTripFilterDto,
    asked: DateWindow,
  ): Promise<NearbyDateDto[]> {
    const lastAsked = asked.to < asked.from ? asked.from : asked.to;
    const around = saleWindow(
      {
        dateFrom: addDays(asked.from, -NEARBY_DAYS),
        // With no last date, every later one was asked for already.
        dateTo: filter.dateTo
          ? addDays(lastAsked, NEARBY_DAYS)
          : addDays(asked.from, -1),
      },
      this.clock.now(),
    );
    if (around.to < around.from) return [];
    const values = new SqlValues();
    const sql = tripFilterSql(filter, around, values);
    const daysOutside = `greatest(${values.addShared(asked.from, 'date')} - date, date - ${values.addShared(asked.to, 'date')})`;
    const days = lowestPerDateSql(
      { ...sql, departure: `${sql.departure} and ${daysOutside} > 0` },
      `${daysOutside}, date`,
    );
    return this.db.query(
      ...values.statement(`
        select date, total_yen as "lowestTotalYen"
        from (select * from (${days}) day where total_yen is not null limit ${MAX_DATES}) closest
        order by date`),
    );
  }

  /** Other places of the region, and other ways to the same place, from the first date asked for. */
  private async nearbyPlaces(
    filter: DatedTripFilterDto,
    asked: DateWindow,
  ): Promise<NearbyPlaceDto[]> {
    const { destinationId, type } = filter;
    if (!destinationId) return [];
    const values = new SqlValues();
    const onward = saleWindow({ dateFrom: asked.from }, this.clock.now());
    const sql = tripFilterSql(travellersOf(filter), onward, values);
    const [origin, askedType, lastAsked] = [
      values.add(destinationId, 'uuid'),
      values.add(type, 'text'),
      values.add(asked.to, 'date'),
    ];
    const earliest = bestPerTypeSql(
      sql,
      'departure',
      `product.destination_id = place.id and (place.id <> origin.id or product.type <> ${askedType})`,
    );
    const preference = `greatest(date, ${lastAsked}), type <> ${askedType}, total_yen, date`;
    return this.db.query(
      ...values.statement(`
        select ${DESTINATION_JSON} as destination, type, date, total_yen as "totalYen"
        from destination origin
        join destination place on place.parent_id = origin.parent_id
          or (place.country = origin.country and place.region_key = origin.region_key)
        cross join lateral (select * from (${earliest}) trip order by ${preference} limit 1) best
        where origin.id = ${origin}
        order by place.id <> origin.id, ${preference}
        limit ${MAX_PLACES}`),
    );
  }
}
