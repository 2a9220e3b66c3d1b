import type {
  DatedTripFilterDto,
  DepartureAreaDto,
  DepartureDto,
  DepartureOfferDto,
  DestinationDto,
  DestinationOfferDto,
  DestinationOfferQueryDto,
  DestinationQueryDto,
  Page,
  PriceCalendarDto,
  PriceCalendarQueryDto,
  ProductDto,
  ProductSearchQueryDto,
  SearchResultPageDto,
  SearchSuggestionsDto,
  TransportComparisonDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';

async function get<Reply>(path: string, params?: object): Promise<Reply> {
  return (await apiClient.get<Reply>(path, { params })).data;
}

async function getItems<Item>(path: string, params?: object): Promise<Item[]> {
  return (await get<Page<Item>>(path, params)).items;
}

export function fetchDestinations(
  query: DestinationQueryDto,
): Promise<DestinationDto[]> {
  return getItems('/destinations', query);
}

export function fetchDestination(id: string): Promise<DestinationDto> {
  return get(`/destinations/${id}`);
}

export function fetchDestinationOffers(
  query: DestinationOfferQueryDto,
): Promise<DestinationOfferDto[]> {
  return getItems('/destination-offers', query);
}

export function fetchDepartureAreas(): Promise<DepartureAreaDto[]> {
  return getItems('/departure-areas');
}

export function searchProducts(
  query: ProductSearchQueryDto,
): Promise<SearchResultPageDto> {
  return get('/products', query);
}

export function fetchPriceCalendar(
  query: PriceCalendarQueryDto,
): Promise<PriceCalendarDto> {
  return get('/price-calendar', query);
}

export function fetchTransportComparison(
  filter: DatedTripFilterDto,
): Promise<TransportComparisonDto> {
  return get('/transport-comparison', filter);
}

export function fetchSearchSuggestions(
  filter: DatedTripFilterDto,
): Promise<SearchSuggestionsDto> {
  return get('/search-suggestions', filter);
}

export function fetchProduct(id: string): Promise<ProductDto> {
  return get(`/products/${encodeURIComponent(id)}`);
}

/** The first page holds more than a year of departures, which is as far as the calendar goes. */
export function fetchDepartures(productId: string): Promise<DepartureDto[]> {
  return getItems('/departures', { productId });
}

export function fetchDepartureOffer(
  id: string,
  returnDaysLater = 0,
): Promise<DepartureOfferDto> {
  return get(`/departures/${id}`, {
    returnDaysLater: returnDaysLater || undefined,
  });
}
