import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ThreadDto, ThreadPageDto } from '@travel-booking/contract';
import { fetchThreads } from '../../services/messages/messages-service';
import { BY_CURSOR, SAVED_ON_DEVICE } from '../../services/query-client';
import { useSession } from '../../stores/session.store';

export function useThreads(): UseInfiniteQueryResult<
  InfiniteData<ThreadPageDto>
> {
  return useInfiniteQuery({
    queryKey: ['threads'],
    queryFn: ({ pageParam }) => fetchThreads(pageParam),
    enabled: useSession(({ user }) => user !== null),
    ...BY_CURSOR,
    ...SAVED_ON_DEVICE,
  });
}

export function useThread(bookingId: string): ThreadDto | undefined {
  return useThreads()
    .data?.pages.flatMap(({ items }) => items)
    .find((thread) => thread.bookingId === bookingId);
}

export function useUnreadMessages(): number {
  return useThreads().data?.pages[0].unreadCount ?? 0;
}
