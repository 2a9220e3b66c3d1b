import {
  type FetchStatus,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { isLiveStatus, type TripDto } from '@travel-booking/contract';
import { useEffect } from 'react';
import { fetchTrip } from '../../services/trips/trips-service';
import {
  openSavedTrips,
  useSavedTrips,
} from '../../stores/trips/saved-trips.store';
import { syncTrips, tripKey } from '../../stores/trips/trip-sync';

export interface TripQuery {
  data: TripDto | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Another member's booking, as an agent sees it, is never saved. */
async function fetchAndKeep(bookingId: string): Promise<TripDto> {
  const trip = await fetchTrip(bookingId);
  const archive = await openSavedTrips();
  if (trip.userId === archive?.userId) {
    if (isLiveStatus(trip.status)) void syncTrips();
    else if (trip.status !== 'held')
      void archive.write(`ended_${trip.id}`, trip);
  }
  return trip;
}

/** A live trip comes from the device at once. Any other is fetched, with its saved copy meanwhile. */
export function useTrip(bookingId: string): TripQuery {
  const queryClient = useQueryClient();
  const loaded = useSavedTrips((state) => state.loaded);
  const live = useSavedTrips((state) =>
    state.trips.find(({ id }) => id === bookingId),
  );
  const enabled = loaded && !live;
  const fetched = useQuery({
    queryKey: tripKey(bookingId),
    queryFn: () => fetchAndKeep(bookingId),
    enabled,
  });

  useEffect(() => {
    void openSavedTrips().then(async (archive) => {
      const copy = enabled && (await archive?.read(`ended_${bookingId}`));
      if (copy)
        queryClient.setQueryData<TripDto>(
          tripKey(bookingId),
          (newer) => (newer ? undefined : copy),
          { updatedAt: 0 },
        );
    });
  }, [bookingId, enabled, queryClient]);

  return live
    ? { data: live, error: null, fetchStatus: 'idle', refetch: syncTrips }
    : fetched;
}
