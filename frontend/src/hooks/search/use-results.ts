import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  usesDepartureArea,
  type DatedTripFilterDto,
  type DepartureAreaDto,
  type DestinationDto,
  type SearchSort,
  type TransportComparisonDto,
} from '@travel-booking/contract';
import { useEffect, useMemo, useState } from 'react';
import { editDraft, rememberSearch } from '../../stores/search/search.store';
import {
  datedTripFilter,
  readRefinements,
  readSearch,
  type RefinementParams,
  type Refinements,
  type TripSearch,
} from '../../utils/search/trip-search';
import {
  firstOnSale,
  type ResultPages,
  useDepartureAreas,
  useDestination,
  useSearchResults,
  useTransportComparison,
} from './use-catalog';
import { useOwnHolds } from './use-own-holds';
import type { TimedBooking } from '../booking/use-booking';
import { afterNextFrame } from '../use-after-focus';
import { useParams } from '../use-navigation';

export type ResultsParams = Partial<TripSearch> &
  RefinementParams & { sort?: SearchSort };

/** How long the results wait for the rail and air switch that stands above them. */
const SWITCH_WAIT_MS = 1000;

interface Transport {
  options: TransportComparisonDto['options'];
  /** A list drawn now would be pushed down when the options arrive. */
  isAwaited: boolean;
}

function useTransport(filter: DatedTripFilterDto): Transport {
  const { data, isLoading, isFetched } = useTransportComparison(filter);
  const isFirstAsk = isLoading && !isFetched;
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!isFirstAsk) return;
    const timer = setTimeout(() => setOverdue(true), SWITCH_WAIT_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [isFirstAsk]);
  return { options: data?.options ?? [], isAwaited: isFirstAsk && !isOverdue };
}

export interface Results {
  search: TripSearch;
  refinements: Refinements;
  sort: SearchSort;
  transport: Transport;
  list: UseInfiniteQueryResult<ResultPages>;
  destination: DestinationDto | undefined;
  area: DepartureAreaDto | undefined;
  change: (params: ResultsParams) => void;
  edit: () => void;
  /** The member's own holds of this kind on these dates. */
  holds: TimedBooking[];
}

/** The whole search lives in the route, so results can be reloaded and shared. */
export function useResults(): Results {
  const navigation = useNavigation();
  const params = useParams<'Results'>();
  const search = useMemo(() => readSearch(params, firstOnSale()), [params]);
  const refinements = readRefinements(params);
  const sort = params.sort === 'departure' ? 'departure' : 'price';
  const filter = datedTripFilter(search, refinements);
  const destination = useDestination(search.destinationId).data;
  const area = useDepartureAreas().data?.find(
    ({ id }) => id === search.departureAreaId,
  );

  useEffect(() => {
    if (search.destinationId && !destination) return;
    const { departureAreaId, ...rest } = search;
    // These redraw the form and Home underneath, which the tap should not wait for.
    return afterNextFrame(() => {
      editDraft({
        ...rest,
        ...(departureAreaId && { departureAreaId }),
        typeChosen: true,
      });
      rememberSearch({ search, destination: destination ?? null });
    });
  }, [search, destination]);

  return {
    search,
    refinements,
    sort,
    holds: useOwnHolds(
      ({ product, departureDate }) =>
        product.type === search.type &&
        departureDate >= filter.dateFrom! &&
        departureDate <= filter.dateTo!,
    ),
    list: useSearchResults({ ...filter, sort }),
    transport: useTransport(filter),
    destination,
    area: usesDepartureArea(search.type) ? area : undefined,
    change: (changes) => navigation.setParams(changes as never),
    edit: () => navigation.dispatch(StackActions.popTo('SearchForm')),
  };
}
