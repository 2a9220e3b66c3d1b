import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows a retry button at once, rather than after silent attempts.
    queries: { retry: false, staleTime: 15_000 },
    // A write made offline fails visibly instead of firing at some later moment.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a small query's options to keep its last good answer on the device. */
export const SAVED_ON_DEVICE = {
  meta: { saved: true },
  gcTime: Infinity,
} as const;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'saved-queries',
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.meta?.saved === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

/** Forgets every answer, in memory and on the device. Open screens ask again. */
export async function wipeQueries(): Promise<void> {
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
  await persister.removeClient();
}

/** After a crash, which an answer may have caused. Offline, those saved on the device stay, as nothing could replace them. */
export function dropAnswers(): void {
  queryClient.removeQueries({
    predicate: ({ meta }) => onlineManager.isOnline() || !meta?.saved,
  });
}

/** Spread into `useInfiniteQuery` for any `{items, nextCursor}` list. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
};
