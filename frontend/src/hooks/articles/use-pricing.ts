import type { ReadArticleQueryDto } from '@travel-booking/contract';
import { useDepartureAreas } from '../search/use-catalog';
import { useDepartureArea } from '../search/use-search-form';

export type Pricing = Omit<ReadArticleQueryDto, 'language'>;

/** What the Search form will ask, which is what chips are priced for. Undefined until that is known. */
export function usePricing(): Pricing | undefined {
  const isAreaPending = useDepartureAreas().isLoading;
  const departureAreaId = useDepartureArea()?.id;
  return isAreaPending ? undefined : { departureAreaId };
}
