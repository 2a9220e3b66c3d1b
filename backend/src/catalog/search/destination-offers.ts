import { Injectable } from '@nestjs/common';
import type {
  DatedTravellerFilterDto,
  DestinationOfferDto,
  DestinationOfferQueryDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { PublicReads } from '../../database/public-reads';
import { saleWindow } from '../sale-window';
import type { CatalogCopy, Place, Product } from './copy/catalog-copy';
import { dateOf } from './copy/days';
import { compare } from './ranking';
import { unitPricesOf } from './search-result';
import { forEach } from './steps';
import { travellersOf } from './trip-filter';
import { TripFinder } from './trip-finder';
import type { Trip } from './trip-pricing';
import { TripSearch } from './trip-search';

const POPULAR_COUNT = 10;

function offerOf({ card }: Place, bestOfTypes: Trip[]): DestinationOfferDto {
  const trips = bestOfTypes.sort((a, b) => compare('price', a, b));
  const first = trips.at(0);
  return {
    destination: card,
    cheapest: first
      ? {
          productId: first.product.id,
          type: first.product.type,
          nights: first.product.nights,
          date: dateOf(first.day),
          totalYen: first.totalYen,
        }
      : null,
    lowestPricePerAdult: first ? unitPricesOf(first).pricePerAdult : null,
    types: trips.map(({ product }) => product.type),
  };
}

/** What a reader can book at each place: the first result of a search for it by price. */
@Injectable()
export class DestinationOffers {
  constructor(
    private readonly finder: TripFinder,
    private readonly clock: Clock,
    private readonly reads: PublicReads,
  ) {}

  /** In the order of `ids`; an unknown id is left out. */
  async at(
    ids: readonly string[],
    filter: DatedTravellerFilterDto = {},
  ): Promise<DestinationOfferDto[]> {
    if (ids.length === 0) return [];
    return this.reads.chips(() =>
      this.offers(filter, ({ places }) =>
        ids.flatMap((id) => places.get(id) ?? []),
      ),
    );
  }

  /** The places with most products. A room alone would undercut every trip, and is no trip from the area. */
  async popular(
    query: DestinationOfferQueryDto,
  ): Promise<DestinationOfferDto[]> {
    const { market, departureAreaId: area } = query;
    const isFromArea = ({ departureAreaId }: Product): boolean =>
      !area || departureAreaId === area;
    const counts = (product: Product): boolean =>
      isFromArea(product) && (!market || product.market === market);
    const fullest = ({ places }: CatalogCopy): Place[] =>
      [...places.values()]
        .map((place) => ({
          place,
          count: place.products.filter(counts).length,
        }))
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.count - a.count)
        .slice(0, POPULAR_COUNT)
        .map(({ place }) => place);
    const offers = await this.reads.long(() =>
      this.offers(query, fullest, isFromArea),
    );
    return offers.filter(({ cheapest }) => cheapest);
  }

  private offers(
    filter: DatedTravellerFilterDto,
    choose: (catalog: CatalogCopy) => Place[],
    isWanted?: (product: Product) => boolean,
  ): Promise<DestinationOfferDto[]> {
    const dates = saleWindow(filter, this.clock.now());
    return this.finder.find((shelf) =>
      forEach(choose(shelf.catalog), function* (place) {
        const there = {
          ...travellersOf(filter),
          destinationId: place.card.id,
        };
        const search = new TripSearch(shelf, there, dates, isWanted);
        return offerOf(place, yield* search.bestOfEachType('price'));
      }),
    );
  }
}
