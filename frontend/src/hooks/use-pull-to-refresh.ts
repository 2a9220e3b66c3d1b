import { useState } from 'react';
import { checkConnection } from '../services/api-client';
import { useOnline } from './use-online';

/** The spinner shows for a pull only, not for refetches in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  const stop = (): void => setPulled(false);
  return {
    // Offline, a query waits for the connection and its promise with it.
    refreshing: pulled && online,
    onRefresh: () => {
      setPulled(true);
      void checkConnection();
      refresh?.().then(stop, stop);
    },
  };
}
