import type { DatedTravellerFilterDto } from '@travel-booking/contract';
import { useDepartureAreas } from '../search/use-catalog';
import { useOfferQuery } from '../search/use-search-form';

/** What the Search form will ask, which is what chips are priced for. Undefined until that is known. */
export function usePricing(): DatedTravellerFilterDto | undefined {
  const isAreaPending = useDepartureAreas().isLoading;
  const query = useOfferQuery();
  return isAreaPending ? undefined : query;
}
