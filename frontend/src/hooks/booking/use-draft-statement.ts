import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BookingDto, DraftStatementDto } from '@travel-booking/contract';
import { fetchDraftStatement } from '../../services/booking/statement-service';

export const draftStatementKey = (bookingId: string): string[] => [
  'draft-statement',
  bookingId,
];

/** The statement of a hold, or of a trip as its quote would leave it. It is read again whenever a choice changes. */
export function useDraftStatement(
  bookingId: string,
  { rooms, options }: Pick<BookingDto, 'rooms' | 'options'>,
): UseQueryResult<DraftStatementDto> {
  const { outboundLeg, returnLeg, roomPlan } = options;
  return useQuery({
    queryKey: [
      ...draftStatementKey(bookingId),
      { rooms, outboundLeg, returnLeg, roomPlan },
    ],
    queryFn: () => fetchDraftStatement(bookingId),
  });
}

/** Agrees to the version on show. With none, all is read again, since the hold or quote may have ended. */
export function useAgree(
  draft: DraftStatementDto | undefined,
  send: (statementVersion: string) => void,
): () => void {
  const queryClient = useQueryClient();
  return () =>
    draft ? send(draft.version) : void queryClient.invalidateQueries();
}
