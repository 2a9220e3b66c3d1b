import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  hasRoomFor,
  partyTotal,
  type DepartureDto,
  type Party,
  type ProductDto,
  type SearchResultDto,
} from '@travel-booking/contract';
import { useMemo } from 'react';
import { useSearchStore } from '../../stores/search/search.store';
import { readParty } from '../../utils/search/trip-search';
import {
  RESULTS_KEY,
  type ResultPages,
  useDepartures,
  useProduct,
} from './use-catalog';
import { useParams } from '../use-navigation';

/** Why the product cannot be booked as chosen. */
export type Obstacle = 'no_departures' | 'closed' | 'no_room';

export interface ProductChoice {
  product: UseQueryResult<ProductDto>;
  departures: UseQueryResult<DepartureDto[]>;
  /** What a list of results already knew, to draw until the product has loaded. */
  preview: SearchResultDto | undefined;
  departure: DepartureDto | undefined;
  party: Party;
  obstacle: Obstacle | undefined;
  chooseDate: (date: string) => void;
  chooseParty: (party: Party) => void;
}

function usePreview(
  productId: string,
  departureId: string | undefined,
): SearchResultDto | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      queryClient
        .getQueriesData<ResultPages>({ queryKey: [RESULTS_KEY] })
        .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
        .find(
          ({ id, departure }) =>
            id === productId && departure.id === departureId,
        ),
    [queryClient, productId, departureId],
  );
}

function cheapestWithRoom(
  departures: DepartureDto[],
  party: Party,
): DepartureDto | undefined {
  return departures
    .filter((departure) => hasRoomFor(departure, party))
    .sort((a, b) => partyTotal(a, party) - partyTotal(b, party))[0];
}

function obstacleTo(
  departure: DepartureDto | undefined,
  onSale: DepartureDto[] | undefined,
  party: Party,
): Obstacle | undefined {
  if (onSale?.length === 0) return 'no_departures';
  if (!departure) return onSale && 'closed';
  return hasRoomFor(departure, party) ? undefined : 'no_room';
}

/** The departure and party live in the route, so a reload or a sign-in comes back to them. */
export function useProductChoice(): ProductChoice {
  const navigation = useNavigation();
  const { productId, departureId, ...askedParty } = useParams<'Product'>();
  const draft = useSearchStore((state) => state.draft);
  const party = readParty(askedParty.adults ? askedParty : draft);
  const product = useProduct(productId);
  const departures = useDepartures(productId);
  const preview = usePreview(productId, departureId);

  const onSale = departures.data;
  let departure = preview?.departure;
  if (onSale) {
    departure = departureId
      ? onSale.find(({ id }) => id === departureId)
      : (cheapestWithRoom(onSale, party) ?? onSale[0]);
  }
  const choose = (changes: object): void =>
    navigation.setParams({
      ...party,
      departureId: departure?.id ?? departureId,
      ...changes,
    } as never);

  return {
    product,
    departures,
    preview,
    departure,
    party,
    obstacle: obstacleTo(departure, onSale, party),
    chooseDate: (date) =>
      choose({
        departureId: onSale?.find((candidate) => candidate.date === date)?.id,
      }),
    chooseParty: choose,
  };
}
