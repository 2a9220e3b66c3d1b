import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { serverNow } from '../services/server-clock';
import { useSavedTrips } from '../stores/trips/saved-trips.store';

const TICK_MS = 15_000;

const isOutOfStep = (shown: Date): boolean =>
  Math.abs(serverNow() - shown.getTime()) > TICK_MS;

/** The server's time, renewed a few times a minute and on return to the app. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date(serverNow()));
  useEffect(() => {
    const tick = (): void => setNow(new Date(serverNow()));
    const timer = setTimeout(tick, TICK_MS);
    const stopWatching = focusManager.subscribe(tick);
    // A sync's reply may have shown that the device's clock is wrong.
    const stopListening = useSavedTrips.subscribe((state, before) => {
      if (state.syncedAt !== before.syncedAt && isOutOfStep(now)) tick();
    });
    return () => {
      stopListening();
      clearTimeout(timer);
      stopWatching();
    };
  }, [now]);
  return now;
}
