import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BookedRunDto, RunDto } from '@travel-booking/contract';
import {
  fetchBookedRuns,
  fetchRun,
  type RunKey,
} from '../../services/staff/runs-service';

const WHILE_UNDER_WAY_MS = 2000;
const WHILE_MEMBERS_CHOOSE_MS = 30_000;

export function isUnderWay(run: RunDto): boolean {
  return run.updates.some(({ isDone }) => !isDone);
}

export function useRun({ legId, date }: RunKey): UseQueryResult<RunDto> {
  return useQuery({
    queryKey: ['staff', 'runs', legId, date],
    queryFn: () => fetchRun({ legId, date }),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) => {
      if (data && isUnderWay(data)) return WHILE_UNDER_WAY_MS;
      return data?.status === 'cancelled' && WHILE_MEMBERS_CHOOSE_MS;
    },
  });
}

/** `version` is the timetable's, where an answer for an earlier one must not show. */
export function useBookedRuns(
  legId: string,
  version?: number,
): UseQueryResult<BookedRunDto[]> {
  return useQuery({
    queryKey: ['staff', 'booked-runs', legId, version],
    queryFn: () => fetchBookedRuns(legId),
    staleTime: 0,
  });
}
