import type { DraftStatementDto } from '@travel-booking/contract';
import { apiClient } from '../api-client';

export async function fetchDraftStatement(
  bookingId: string,
): Promise<DraftStatementDto> {
  const path = `/bookings/${bookingId}/draft-statement`;
  return (await apiClient.get<DraftStatementDto>(path)).data;
}
