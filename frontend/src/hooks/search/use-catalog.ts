import { useFocusEffect } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  firstDateOnSale,
  HOUR_MS,
  type DatedTripFilterDto,
  type DepartureAreaDto,
  type DepartureDto,
  type DepartureOfferDto,
  type DestinationDto,
  type DestinationOfferDto,
  type DestinationOfferQueryDto,
  type DestinationQueryDto,
  type PriceCalendarDto,
  type PriceCalendarQueryDto,
  type ProductDto,
  type ProductSearchQueryDto,
  type SearchResultPageDto,
  type SearchSuggestionsDto,
  type TransportComparisonDto,
} from '@travel-booking/contract';
import { useCallback, useRef } from 'react';
import * as catalog from '../../services/search/catalog-service';
import { BY_CURSOR } from '../../services/query-client';
import { serverNow } from '../../services/server-clock';
import { afterNextFrame } from '../use-after-focus';

export const RESULTS_KEY = 'search-results';

export type ResultPages = InfiniteData<SearchResultPageDto>;

/** By the server's clock and Japan's calendar, wherever the phone is. */
export function firstOnSale(): string {
  return firstDateOnSale(new Date(serverNow()));
}

/** Prices and seats may have changed while another screen lay on top. */
export function useRefetchOnReturn<
  Query extends { refetch: () => unknown; isEnabled: boolean },
>(query: Query): Query {
  const { refetch, isEnabled } = query;
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const cancel =
        hasLeft.current && isEnabled ? afterNextFrame(refetch) : undefined;
      hasLeft.current = false;
      return () => {
        cancel?.();
        hasLeft.current = isEnabled;
      };
    }, [refetch, isEnabled]),
  );
  return query;
}

/** An answer that holds prices or seats: asked for again whenever it comes into view. */
function useLiveQuery<Asked, Reply>(
  name: string,
  fetch: (asked: Asked) => Promise<Reply>,
  asked: Asked | undefined,
  { keepsLast = false } = {},
): UseQueryResult<Reply> {
  return useRefetchOnReturn(
    useQuery({
      queryKey: [name, asked],
      queryFn: asked ? () => fetch(asked) : skipToken,
      staleTime: 0,
      placeholderData: keepsLast ? keepPreviousData : undefined,
    }),
  );
}

export function useDestinations(
  query: DestinationQueryDto,
): UseQueryResult<DestinationDto[]> {
  return useQuery({
    queryKey: ['destination-matches', query],
    queryFn: () => catalog.fetchDestinations(query),
    placeholderData: keepPreviousData,
  });
}

export function useDestination(
  id: string | undefined,
): UseQueryResult<DestinationDto> {
  return useQuery({
    queryKey: ['destination', id],
    queryFn: id ? () => catalog.fetchDestination(id) : skipToken,
  });
}

export function useDepartureAreas(): UseQueryResult<DepartureAreaDto[]> {
  return useQuery({
    queryKey: ['departure-area-choices'],
    queryFn: catalog.fetchDepartureAreas,
    staleTime: HOUR_MS,
  });
}

export function useDestinationOffers(
  query: DestinationOfferQueryDto | undefined,
): UseQueryResult<DestinationOfferDto[]> {
  return useLiveQuery(
    'offers-by-destination',
    catalog.fetchDestinationOffers,
    query,
  );
}

export function useSearchResults(
  query: ProductSearchQueryDto,
): UseInfiniteQueryResult<ResultPages> {
  return useRefetchOnReturn(
    useInfiniteQuery({
      queryKey: [RESULTS_KEY, query],
      queryFn: ({ pageParam }) =>
        catalog.searchProducts({ ...query, cursor: pageParam }),
      select: withoutRepeats,
      staleTime: 0,
      ...BY_CURSOR,
    }),
  );
}

/** The first few results alone. */
export function useFirstResults(
  query: ProductSearchQueryDto | undefined,
): UseQueryResult<SearchResultPageDto> {
  return useLiveQuery('first-results', catalog.searchProducts, query);
}

/** A product whose price rises between two pages would otherwise be on both. */
function withoutRepeats(data: ResultPages): ResultPages {
  const seen = new Set<string>();
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => !seen.has(id) && seen.add(id)),
  }));
  return { ...data, pages };
}

export function usePriceCalendar(
  query: PriceCalendarQueryDto,
): UseQueryResult<PriceCalendarDto> {
  return useLiveQuery('price-calendar', catalog.fetchPriceCalendar, query);
}

/** Asks only for a search by rail or air to one destination. */
export function useTransportComparison(
  filter: DatedTripFilterDto,
): UseQueryResult<TransportComparisonDto> {
  const isComparable =
    filter.destinationId &&
    (filter.type === 'stay_rail' || filter.type === 'stay_flight');
  // Switching between rail and air asks the same question.
  return useLiveQuery(
    'transport-comparison',
    catalog.fetchTransportComparison,
    isComparable ? { ...filter, type: undefined } : undefined,
  );
}

export function useSearchSuggestions(
  filter: DatedTripFilterDto,
): UseQueryResult<SearchSuggestionsDto> {
  return useLiveQuery(
    'search-suggestions',
    catalog.fetchSearchSuggestions,
    filter,
  );
}

export function useProduct(id: string): UseQueryResult<ProductDto> {
  return useLiveQuery('product', catalog.fetchProduct, id);
}

export function useDepartures(
  productId: string,
): UseQueryResult<DepartureDto[]> {
  return useLiveQuery('product-departures', catalog.fetchDepartures, productId);
}

/** With `keepsLast`, the offer before stands in as `isPlaceholderData` while another loads. */
export function useDepartureOffer(
  id: string | undefined,
  returnDaysLater = 0,
  options?: { keepsLast: boolean },
): UseQueryResult<DepartureOfferDto> {
  return useLiveQuery(
    'departure-choices',
    (asked) => catalog.fetchDepartureOffer(asked.id, asked.returnDaysLater),
    id ? { id, returnDaysLater } : undefined,
    options,
  );
}
