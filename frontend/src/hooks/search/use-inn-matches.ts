import type { SearchResultDto } from '@travel-booking/contract';
import {
  readName,
  MAX_TYPED,
  type TripSearch,
} from '../../utils/search/trip-search';
import { useDebounced } from '../use-debounced';
import { useFirstResults } from './use-catalog';

/** One letter would match nearly every inn. */
const MIN_TYPED = 2;
const MAX_INNS = 8;

export interface InnMatches {
  /** One trip for each inn, of the kind being searched for where the inn has it. */
  trips: SearchResultDto[];
  isPending: boolean;
}

/** The inns on sale from the reader's area whose names hold what was typed. */
export function useInnMatches(
  typed: string,
  { type, departureAreaId }: TripSearch,
): InnMatches {
  const inn =
    typed.length >= MIN_TYPED ? readName(typed, MAX_TYPED) : undefined;
  const settled = useDebounced(inn);
  const found = useFirstResults(
    settled ? { inn: settled, departureAreaId } : undefined,
  );
  const byInn = new Map<string | undefined, SearchResultDto>();
  for (const trip of (inn && found.data?.items) || []) {
    const id = trip.accommodation?.id;
    if (!byInn.has(id) || trip.type === type) byInn.set(id, trip);
  }
  return {
    trips: [...byInn.values()].slice(0, MAX_INNS),
    isPending: settled !== inn || found.isLoading,
  };
}
