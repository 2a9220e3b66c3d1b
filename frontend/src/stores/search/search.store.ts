import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NamedPlaceDto } from '@travel-booking/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TripSearch } from '../../utils/search/trip-search';

const MAX_RECENT = 5;

export interface SearchDraft extends Partial<TripSearch> {
  /** The type was picked for this destination, so it stands even if nothing of it is on sale. */
  typeChosen?: boolean;
  /** The reader picked these dates, so no link replaces them. */
  datesChosen?: boolean;
}

export interface RecentSearch {
  search: TripSearch;
  destination: NamedPlaceDto | null;
}

interface SearchState {
  /** The form as the reader last left it. */
  draft: SearchDraft;
  /** Newest first. */
  recent: RecentSearch[];
}

const EMPTY: SearchState = { draft: {}, recent: [] };

export const useSearchStore = create<SearchState>()(
  persist(() => EMPTY, {
    name: 'search',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // A link can fill the form before the disk has been read.
    merge: (saved, current) => {
      const { draft, recent } = (saved ?? EMPTY) as SearchState;
      return { draft: { ...draft, ...current.draft }, recent };
    },
  }),
);

export function editDraft(changes: SearchDraft): void {
  useSearchStore.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
}

/** A newer search for the same place and type replaces the older one. */
export function rememberSearch(entry: RecentSearch): void {
  const isOther = ({ search }: RecentSearch): boolean =>
    search.destinationId !== entry.search.destinationId ||
    search.type !== entry.search.type;
  useSearchStore.setState(({ recent }) => ({
    recent: [entry, ...recent.filter(isOther)].slice(0, MAX_RECENT),
  }));
}

export function clearRecentSearches(): void {
  useSearchStore.setState({ recent: [] });
}

export function wipeSearches(): void {
  useSearchStore.setState(EMPTY);
}
