import { useNavigation } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { NoticePageDto } from '@travel-booking/contract';
import { useCallback } from 'react';
import type { NoticeTarget } from '../../services/device/notification-types';
import { refreshLive } from '../../services/messages/message-cache';
import {
  fetchNotices,
  markNoticesRead,
} from '../../services/messages/notices-service';
import { BY_CURSOR, SAVED_ON_DEVICE } from '../../services/query-client';
import { useSession } from '../../stores/session.store';

export function useNotices(): UseInfiniteQueryResult<
  InfiniteData<NoticePageDto>
> {
  return useInfiniteQuery({
    queryKey: ['notices'],
    queryFn: ({ pageParam }) => fetchNotices(pageParam),
    enabled: useSession(({ user }) => user !== null),
    ...BY_CURSOR,
    ...SAVED_ON_DEVICE,
  });
}

export function useUnreadNotices(): number {
  return useNotices().data?.pages[0].unreadCount ?? 0;
}

/** Takes ids, or `undefined` for all. */
export function useMarkNoticesRead(): UseMutationResult<
  void,
  Error,
  string[] | undefined
> {
  return useMutation({
    mutationFn: markNoticesRead,
    onSuccess: () => refreshLive('notices'),
  });
}

/** Opens the thread or the trip that a notice is about. */
export function useOpenNotice(): (target: NoticeTarget) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNoticesRead();
  return useCallback(
    ({ id, kind, bookingId }) => {
      if (id) markRead([id]);
      if (!bookingId) return navigation.navigate('Notices');
      navigation.navigate(kind === 'agent_message' ? 'Thread' : 'Trip', {
        bookingId,
      });
    },
    [navigation, markRead],
  );
}
