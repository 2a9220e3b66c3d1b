import { useRoute } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  isId,
  marketOfType,
  MARKETS,
  PRODUCT_TYPES,
  type DatedTripFilterDto,
  type DepartureAreaDto,
  type DestinationDto,
  type DestinationOfferDto,
  type Market,
  type ProductType,
  type SearchResultDto,
} from '@travel-booking/contract';
import { useLayoutEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { RequestError } from '../../services/request-error';
import {
  editDraft,
  type SearchDraft,
  useSearchStore,
} from '../../stores/search/search.store';
import {
  dateBounds,
  datesOnSale,
  fittingType,
  readParty,
  readSearch,
  type SearchDates,
  type SearchParty,
  type TripSearch,
} from '../../utils/search/trip-search';
import {
  firstOnSale,
  useDepartureAreas,
  useDestination,
  useDestinationOffers,
} from './use-catalog';

export interface SearchFormParams {
  market?: Market;
  type?: ProductType;
  destinationId?: string;
  /** A day to search around, for a reader who has picked none. */
  date?: string;
}

export interface SearchForm {
  search: TripSearch;
  /** Undefined for "anywhere", and until a linked destination has loaded. */
  destination: DestinationDto | undefined;
  areas: DepartureAreaDto[];
  /** A request that the form cannot be complete without. */
  failed: UseQueryResult | undefined;
}

/** The reader's last departure area, or the agency's first. */
export function useDepartureArea(): DepartureAreaDto | undefined {
  const areas = useDepartureAreas().data;
  return useSearchStore(
    ({ draft }) =>
      areas?.find(({ id }) => id === draft.departureAreaId) ?? areas?.[0],
  );
}

/** The places with most on sale from the reader's area. */
export function usePopularOffers(
  market: Market,
): UseQueryResult<DestinationOfferDto[]> {
  const areasKnown = useDepartureAreas().isFetched;
  const departureAreaId = useDepartureArea()?.id;
  return useDestinationOffers(
    areasKnown ? { market, departureAreaId } : undefined,
  );
}

function typeInMarket(market: Market): ProductType {
  return fittingType(
    useSearchStore.getState().draft.type ?? 'stay_rail',
    market,
  );
}

export function chooseDestination(
  destination: Pick<DestinationDto, 'id' | 'market'>,
): void {
  editDraft({
    destinationId: destination.id,
    inn: undefined,
    type: typeInMarket(destination.market),
    typeChosen: false,
  });
}

/** `trip` is one that stays there, and so shows a kind of trip that the inn is sold with. */
export function chooseInn(inn: string, trip: SearchResultDto): void {
  editDraft({
    inn,
    destinationId: trip.destinationId,
    type: trip.type,
    typeChosen: true,
  });
}

export function chooseMarket(market: Market): void {
  editDraft({
    destinationId: undefined,
    inn: undefined,
    type: typeInMarket(market),
  });
}

/** The dates that the reader picked, while any of them is on sale. */
function ownDates(draft: SearchDraft): SearchDates | undefined {
  return draft.datesChosen ? datesOnSale(draft, firstOnSale()) : undefined;
}

/** What the form would ask, for pricing a place before it is opened. Dates count only once the reader has picked them. */
export function useOfferQuery(): SearchParty &
  Pick<DatedTripFilterDto, 'departureAreaId' | 'dateFrom' | 'dateTo'> {
  const departureAreaId = useDepartureArea()?.id;
  const asked = useSearchStore(
    useShallow(({ draft }) => {
      const dates = ownDates(draft);
      return { ...readParty(draft), ...(dates && dateBounds(dates)) };
    }),
  );
  return { departureAreaId, ...asked };
}

/** A link says where to go, and perhaps when; the area, party and picked dates stay the reader's own. */
function followLink(params: SearchFormParams): void {
  const type = PRODUCT_TYPES.find((known) => known === params.type);
  const market = type
    ? marketOfType(type)
    : MARKETS.find((known) => known === params.market);
  const destinationId = isId(params.destinationId)
    ? params.destinationId
    : undefined;
  if (!market && !destinationId) return;
  if (market) chooseMarket(market);
  if (params.date && !ownDates(useSearchStore.getState().draft))
    editDraft({ date: params.date, flex: 'near', datesChosen: false });
  editDraft({
    destinationId,
    inn: undefined,
    nights: undefined,
    typeChosen: Boolean(type),
    ...(type && { type }),
  });
}

export function useSearchForm(): SearchForm {
  // Every navigation brings a new params object, even for a link that was followed before.
  const { params } = useRoute();
  useLayoutEffect(() => followLink(params ?? {}), [params]);

  const draft = useSearchStore((state) => state.draft);
  const areas = useDepartureAreas();
  const departureAreaId = useDepartureArea()?.id;
  const search = readSearch({ ...draft, departureAreaId }, firstOnSale());
  const { destinationId } = search;
  const place = useDestination(destinationId);
  const offer = useDestinationOffers(
    destinationId ? { ids: [destinationId], departureAreaId } : undefined,
  ).data?.[0];
  const isGone =
    place.error instanceof RequestError && place.error.status === 404;
  const typesOnSale = draft.typeChosen ? [] : offer?.types;
  return {
    search: {
      ...search,
      type: place.data
        ? fittingType(search.type, place.data.market, typesOnSale)
        : search.type,
      destinationId: isGone ? undefined : destinationId,
    },
    destination: place.data,
    areas: areas.data ?? [],
    failed: [areas, ...(isGone ? [] : [place])].find(
      ({ error, data }) => error && !data,
    ),
  };
}
