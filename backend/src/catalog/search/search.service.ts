import { Injectable } from '@nestjs/common';
import {
  dateRule,
  idRule,
  legMinutes,
  type DatedTripFilterDto,
  type ProductSearchQueryDto,
  type ProductType,
  type TransportComparisonDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import {
  cursorNumber,
  pageSize,
  readCursor,
  toPage,
} from '../../common/paging';
import { saleWindow } from '../sale-window';
import { dateOf, dayOf } from './copy/days';
import { bytesOf } from './copy/printed';
import type { Standing } from './ranking';
import { printResult } from './search-result';
import { TripFinder } from './trip-finder';
import { TripSearch } from './trip-search';

const COMPARED_TYPES: ProductType[] = ['stay_rail', 'stay_flight'];

function lastSeen(query: ProductSearchQueryDto): Standing | undefined {
  const cursor = readCursor<[number, string, string]>(query, [
    cursorNumber,
    dateRule,
    idRule,
  ]);
  if (!cursor) return undefined;
  const [totalYen, date, id] = cursor;
  return { totalYen, day: dayOf(date), product: { id } };
}

@Injectable()
export class SearchService {
  constructor(
    private readonly finder: TripFinder,
    private readonly clock: Clock,
  ) {}

  /** A `SearchResultPageDto` as JSON. */
  searchAsJson(query: ProductSearchQueryDto): Promise<Buffer> {
    const dates = saleWindow(query, this.clock.now());
    const after = lastSeen(query);
    return this.finder.find(function* (shelf) {
      const { trips, total } = yield* new TripSearch(shelf, query, dates).page(
        query.sort ?? 'price',
        pageSize(query) + 1,
        after,
      );
      const { items, nextCursor } = toPage(trips, query, (trip) => [
        trip.totalYen,
        dateOf(trip.day),
        trip.product.id,
      ]);
      const results = items.map((trip) =>
        printResult(trip, shelf.catalog, query),
      );
      return bytesOf(
        `{"total":${total},"nextCursor":${JSON.stringify(nextCursor)},"items":[${results.join()}]}`,
      );
    });
  }

  async compareTransport(
    filter: DatedTripFilterDto,
  ): Promise<TransportComparisonDto> {
    const dates = saleWindow(filter, this.clock.now());
    const trips = await this.finder.find((shelf) =>
      new TripSearch(
        shelf,
        { ...filter, market: undefined, type: undefined },
        dates,
        ({ type }) => COMPARED_TYPES.includes(type),
      ).bestOfEachType('price'),
    );
    return {
      options: COMPARED_TYPES.flatMap((type) =>
        trips
          .filter(({ product }) => product.type === type)
          .map(({ totalYen, day, out }) => ({
            type,
            lowestTotalYen: totalYen,
            journeyMinutes: out
              ? legMinutes(out.service.card, dateOf(day))
              : null,
          })),
      ),
    };
  }
}
