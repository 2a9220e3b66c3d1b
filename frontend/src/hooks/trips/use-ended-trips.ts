import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import type { TripListDto } from '@travel-booking/contract';
import { useEffect } from 'react';
import { BY_CURSOR } from '../../services/query-client';
import type { EndedGroup } from '../../services/trips/trip-archive';
import { fetchTripList } from '../../services/trips/trips-service';
import { openSavedTrips } from '../../stores/trips/saved-trips.store';
import { endedListKey } from '../../stores/trips/trip-sync';

type Pages = InfiniteData<TripListDto, unknown>;

/** Past or cancelled trips. The pages seen last replace the sync's copy, which is read only when the list is opened. */
export function useEndedTrips(
  group: EndedGroup,
): UseInfiniteQueryResult<Pages> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: endedListKey(group),
    queryFn: ({ pageParam }) => fetchTripList(group, pageParam),
    staleTime: 0,
  });
  const { data, dataUpdatedAt } = query;

  useEffect(() => {
    const opening = openSavedTrips();
    let current = true;
    void opening.then(async (archive) => {
      if (!archive || !current) return;
      if (data && dataUpdatedAt > 0) {
        await archive.write(
          `list_${group}`,
          data.pages.flatMap((page) => page.items),
        );
      } else if (!data) {
        const items = await archive.read(`list_${group}`);
        if (!items || !current) return;
        const saved = {
          pages: [{ items, nextCursor: null }],
          pageParams: [undefined],
        };
        queryClient.setQueryData<Pages>(
          endedListKey(group),
          (newer) => (newer ? undefined : saved),
          { updatedAt: 0 },
        );
      }
    });
    return () => {
      current = false;
    };
  }, [group, data, dataUpdatedAt, queryClient]);

  return query;
}
