import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type AgencyDto, HOUR_MS } from '@travel-booking/contract';
import { SAVED_ON_DEVICE } from '../services/query-client';
import { fetchAgency } from '../services/session-service';

/** The agency's own settings, such as staff hours. Kept for offline use. */
export function useAgency(): UseQueryResult<AgencyDto> {
  return useQuery({
    queryKey: ['agency'],
    queryFn: fetchAgency,
    staleTime: HOUR_MS,
    ...SAVED_ON_DEVICE,
  });
}
