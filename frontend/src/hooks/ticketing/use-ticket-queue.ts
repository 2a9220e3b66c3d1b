import { useQuery } from '@tanstack/react-query';
import { MAX_QUEUE_COUNT, MINUTE_MS } from '@travel-booking/contract';
import { countTicketQueue } from '../../services/ticketing/ticketing-service';
import { useSession } from '../../stores/session.store';

/** How many tickets are still needed, for the console's menu; nothing while none is. */
export function useTicketQueueCount(): string | undefined {
  const { data: count } = useQuery({
    queryKey: ['staff', 'ticket-queue-count'],
    queryFn: countTicketQueue,
    enabled: useSession(({ user }) => user?.role === 'agent'),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  if (!count) return undefined;
  return count < MAX_QUEUE_COUNT ? String(count) : `${MAX_QUEUE_COUNT - 1}+`;
}
