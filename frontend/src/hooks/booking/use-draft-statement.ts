import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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
