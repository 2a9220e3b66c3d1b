import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keepAppForOffline } from '../services/device/offline-shell';
import { useSavedTrips } from '../stores/saved-trips.store';
import { useSession } from '../stores/session.store';
import { syncTrips } from '../stores/trip-sync';
import { useOnline } from './use-online';

const RETRY_MS = 30_000;

/** Syncs at launch, on sign-in, on return to the app and on reconnecting. */
export function useTripSync(): void {
  const token = useSession((session) => session.token);
  const syncError = useSavedTrips((state) => state.syncError);

  useEffect(keepAppForOffline, []);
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
