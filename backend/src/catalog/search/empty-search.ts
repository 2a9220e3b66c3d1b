import {
  takesInfants,
  type EmptyReason,
  type SearchSuggestionsDto,
  type TripFilterDto,
} from '@travel-booking/contract';
import type { DateWindow } from '../sale-window';
import type { Product } from './copy/catalog-copy';
import { dateOf, dayOf } from './copy/days';
import type { Steps } from './steps';
import { productsOnRoute, travellersOf } from './trip-filter';
import type { Shelf } from './trip-finder';
import { TripSearch } from './trip-search';

function* reasonFor(
  shelf: Shelf,
  filter: TripFilterDto,
  dates: DateWindow,
  onRoute: Product[],
): Steps<EmptyReason | null> {
  const [from, to] = [dayOf(dates.from), dayOf(dates.to)];
  if (
    !onRoute.some(
      ({ fares }) => fares.positionOf(from) < fares.positionOf(to + 1),
    )
  )
    return 'no_departure';
  const findsAny = (wanted: TripFilterDto): Steps<boolean> =>
    new TripSearch(shelf, wanted, dates).hasTrip();
  if (yield* findsAny(filter)) return null;
  const { market, type, destinationId, productId, departureAreaId } = filter;
  const route = { market, type, destinationId, productId, departureAreaId };
  if (yield* findsAny({ ...route, ...travellersOf(filter) })) return 'filters';
  const { adults = 1, infants = 0 } = filter;
  if (!onRoute.some((product) => takesInfants(product, { adults, infants })))
    return 'infants_not_taken';
  return (yield* findsAny(route)) ? 'party_too_large' : 'sold_out';
}

/** Finds what stands between a search and a result, by taking its conditions away in turn. */
export function* explainEmptySearch(
  shelf: Shelf,
  filter: TripFilterDto,
  dates: DateWindow,
  firstDateOnSale: string,
): Steps<Pick<SearchSuggestionsDto, 'reason' | 'lastDateOnSale'>> {
  const onRoute = productsOnRoute(shelf.catalog, filter);
  const lastDay = onRoute.reduce(
    (last, { fares }) => Math.max(last, fares.lastDay),
    -Infinity,
  );
  if (lastDay < dayOf(firstDateOnSale))
    return { reason: 'route_not_sold', lastDateOnSale: null };
  const lastDateOnSale = dateOf(lastDay);
  const reason =
    dates.from > lastDateOnSale
      ? 'past_last_date'
      : yield* reasonFor(shelf, filter, dates, onRoute);
  return { reason, lastDateOnSale };
}
