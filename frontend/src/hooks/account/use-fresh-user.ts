import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@travel-booking/contract';
import { useEffect } from 'react';
import { fetchMe } from '../../services/session-service';
import { setUser, useSession } from '../../stores/session.store';

/** Keeps the saved profile and role in step with the server. */
export function useFreshUser({ staleTime = 5 * MINUTE_MS } = {}): void {
  const userId = useSession((session) =>
    session.token ? session.user?.id : undefined,
  );
  const { data } = useQuery({
    queryKey: ['me', userId],
    queryFn: fetchMe,
    enabled: Boolean(userId),
    staleTime,
  });
  useEffect(() => {
    if (data && data.id === useSession.getState().user?.id) setUser(data);
  }, [data]);
}
