import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@travel-booking/contract';
import { BY_CURSOR, queryClient } from '../../services/query-client';
import type {
  ListParams,
  StaffSource,
} from '../../services/staff/staff-service';
import { useOnline } from '../use-online';

export interface RecordSource<Saved> {
  name: string;
  get: (id: string) => Promise<Saved>;
}

export function useStaffList<Item>(
  source: StaffSource<Item>,
  params: ListParams = {},
): UseInfiniteQueryResult<InfiniteData<Page<Item>>> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['staff', source.name, 'list', params],
    queryFn: ({ pageParam }) => source.list({ ...params, cursor: pageParam }),
    // Offline, the rows of another search would pass for this one's.
    placeholderData: useOnline() ? keepPreviousData : undefined,
    staleTime: 0,
  });
}

export function useStaffRecord<Saved>(
  source: RecordSource<Saved>,
  id: string | null | undefined,
): UseQueryResult<Saved> {
  return useQuery({
    queryKey: ['staff', source.name, 'record', id],
    queryFn: id ? () => source.get(id) : skipToken,
  });
}

/** Spares a request for a record that is already at hand. */
export function rememberRecord(
  source: { name: string },
  record: { id: string },
): void {
  queryClient.setQueryData(['staff', source.name, 'record', record.id], record);
}

/** After a write: the console's open lists reload now, and everything else when it next shows. */
export function refreshAfterStaffWrite(): void {
  void queryClient.invalidateQueries({ refetchType: 'none' });
  void queryClient.refetchQueries({ queryKey: ['staff'], type: 'active' });
}
