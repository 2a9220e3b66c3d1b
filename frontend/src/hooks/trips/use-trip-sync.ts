import { focusManager, onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { keepAppForOffline } from '../../services/device/offline-shell';
import { pictureUrl } from '../../services/picture-url';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { useSession } from '../../stores/session.store';
import { syncTrips } from '../../stores/trips/trip-sync';
import { sizes } from '../../styles';
import { useOnline } from '../use-online';

const RETRY_MS = 30_000;

/** Puts the trips' pictures in the image cache, at the size that their screens ask for. */
function useTripPictures(): void {
  const width = Math.min(useWindowDimensions().width, sizes.readableWidth);
  const urls = useSavedTrips(
    useShallow(({ trips, etag }) =>
      // Only after a sync has succeeded, so that an offline launch asks for nothing.
      (etag ? trips : [])
        .flatMap((trip) => [trip.product, ...trip.accommodations])
        .flatMap(({ pictureId }) =>
          pictureId ? [pictureUrl(pictureId, width)] : [],
        ),
    ),
  );
  useEffect(() => {
    if (urls.length > 0) void Image.prefetch(urls, 'disk');
  }, [urls]);
}

/** Syncs at launch, on sign-in, on return to the app and on reconnecting. */
export function useTripSync(): void {
  const token = useSession((session) => session.token);
  const syncError = useSavedTrips((state) => state.syncError);

  useEffect(keepAppForOffline, []);
  useTripPictures();
  useEffect(() => void syncTrips(), [token]);
  useEffect(
    () => focusManager.subscribe((focused) => focused && void syncTrips()),
    [],
  );
  useEffect(
    () => onlineManager.subscribe((online) => online && void syncTrips()),
    [],
  );
  // Getting past a Wi-Fi login page raises no event, so a failed sync is tried again.
  useEffect(() => {
    if (!syncError) return;
    const timer = setTimeout(() => void syncTrips(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [syncError]);
}

/** False on a network that is joined but let the last sync down, too. */
export function useConnected(): boolean {
  const failed = useSavedTrips((state) => Boolean(state.syncError));
  return useOnline() && !failed;
}
