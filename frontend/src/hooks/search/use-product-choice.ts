import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  infantProblems,
  type DepartureDto,
  type DepartureOfferDto,
  type ProductDto,
  type SearchResultDto,
  type TripFilterDto,
  type TripOptionsDto,
} from '@travel-booking/contract';
import { useMemo, useState } from 'react';
import { useSearchStore } from '../../stores/search/search.store';
import {
  type ProductParams,
  productParams,
  readOptions,
} from '../../utils/search/product-params';
import {
  ownPicks,
  planObstacle,
  type SettledTrip,
  settleTrip,
  wishesOf,
} from '../../utils/search/settle-trip';
import { readParty, type SearchParty } from '../../utils/search/trip-search';
import type { TimedBooking } from '../booking/use-booking';
import { useParams } from '../use-navigation';
import {
  RESULTS_KEY,
  type ResultPages,
  useDepartureOffer,
  useDepartures,
  useFirstResults,
  useProduct,
} from './use-catalog';
import { useOwnHolds } from './use-own-holds';

/** Why the product cannot be booked as chosen. */
export type Obstacle =
  | 'no_departures'
  | 'closed'
  | 'no_room'
  | 'no_infants'
  | 'too_many_infants'
  | 'too_few_rooms';

export interface ProductChoice {
  product: UseQueryResult<ProductDto>;
  /** A request without which there is no price. */
  failed: UseQueryResult | undefined;
  /** What a list of results already knew, to draw until the product has loaded. */
  preview: SearchResultDto | undefined;
  departure: DepartureDto | undefined;
  party: SearchParty;
  /** The last date's, for the moment that another is loading. */
  offer: DepartureOfferDto | undefined;
  trip: SettledTrip | undefined;
  options: TripOptionsDto;
  /** Undefined until these very choices are priced, and when they can't be held. */
  totalYen: number | undefined;
  obstacle: Obstacle | undefined;
  /** The member's own holds on this product. */
  holds: TimedBooking[];
  /** What the calendar asks of other days. */
  filter: TripFilterDto & SearchParty;
  chooseDate: (date: string) => void;
  chooseParty: (party: SearchParty) => void;
  chooseOptions: (options: TripOptionsDto) => void;
}

/** The result whose card opened exactly these params. */
function usePreview(params: ProductParams): SearchResultDto | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      queryClient
        .getQueriesData<ResultPages>({ queryKey: [RESULTS_KEY] })
        .flatMap(([[, search], data]) =>
          (data?.pages ?? [])
            .flatMap(({ items }) => items)
            .filter(
              (result) =>
                result.id === params.productId &&
                Object.entries(
                  productParams(result, search as TripFilterDto),
                ).every(
                  ([key, value]) =>
                    params[key as keyof ProductParams] === value,
                ),
            ),
        )[0],
    [queryClient, params],
  );
}

function shortageOf(offer: DepartureOfferDto, party: SearchParty): Obstacle {
  if (infantProblems(party, offer).infants)
    return offer.infantsPerAdult === 0 ? 'no_infants' : 'too_many_infants';
  const { roomPlans } = offer;
  return roomPlans.length > 0 &&
    roomPlans.every((plan) => planObstacle(plan, party) === 'too_small')
    ? 'too_few_rooms'
    : 'no_room';
}

/** The departure, party and choices live in the route, so a reload or a sign-in comes back to them. */
export function useProductChoice(): ProductChoice {
  const navigation = useNavigation();
  const params = useParams<'Product'>();
  const { productId } = params;
  const [savedParty] = useState(() => useSearchStore.getState().draft);
  const party = readParty(params.adults ? params : savedParty);
  const product = useProduct(productId);
  const departures = useDepartures(productId);
  const preview = usePreview(params);
  // A link with no date opens on the cheapest day that can be held.
  const best = useFirstResults(
    params.departureId ? undefined : { productId, ...party },
  );

  const onSale = departures.data;
  const departureId =
    params.departureId ??
    (best.data && (best.data.items[0]?.departure ?? onSale?.[0])?.id);
  const departure = onSale
    ? onSale.find(({ id }) => id === departureId)
    : preview?.departure;
  const wanted = readOptions(params);
  const daysLater = Math.min(
    wanted.returnDaysLater ?? 0,
    product.data?.returnWithinDays ?? Infinity,
  );
  const offerQuery = useDepartureOffer(departure?.id, daysLater, {
    keepsLast: true,
  });
  const offer = departure && offerQuery.data;
  const isPriced = offer !== undefined && !offerQuery.isPlaceholderData;
  const trip = offer && settleTrip(offer, party, wanted);
  const options = trip?.options ?? wanted;
  // What gave way for now is still wanted on another date.
  const picks = offer ? ownPicks(offer, party, wanted) : wanted;

  let obstacle: Obstacle | undefined;
  if (onSale?.length === 0) obstacle = 'no_departures';
  else if (onSale && departureId && !departure) obstacle = 'closed';
  else if (isPriced && !trip) obstacle = shortageOf(offer, party);

  const choose = (
    chosen: TripOptionsDto,
    changes?: Partial<ProductParams>,
  ): void =>
    navigation.setParams({
      ...party,
      departureId,
      ...readOptions(chosen),
      ...changes,
    } as never);

  return {
    product,
    failed: [departures, best, offerQuery].find(
      ({ error }) => error && obstacle !== 'closed',
    ),
    preview,
    departure,
    party,
    offer,
    trip,
    options: isPriced
      ? options
      : { ...wanted, roomCount: preview?.options.roomCount },
    totalYen: isPriced ? trip?.quote.totalYen : departure && preview?.totalYen,
    obstacle,
    holds: useOwnHolds((hold) => hold.productId === productId),
    filter: {
      productId,
      ...party,
      ...(offer && wishesOf(offer, picks)),
      returnDaysLater: daysLater || undefined,
    },
    chooseDate: (date) =>
      choose(picks, {
        departureId: onSale?.find((each) => each.date === date)?.id,
      }),
    chooseParty: (next) => choose(picks, next),
    chooseOptions: (chosen) => choose(chosen),
  };
}
