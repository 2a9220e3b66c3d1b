import type {
  ChangeDto,
  ChangeRequestDto,
  ConfirmChangeDto,
  ConfirmedChangeDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';

const changesOf = (bookingId: string): string =>
  `/bookings/${bookingId}/changes`;

export async function quoteChange(
  bookingId: string,
  request: ChangeRequestDto,
): Promise<ChangeDto> {
  return (await apiClient.post<ChangeDto>(changesOf(bookingId), request)).data;
}

export async function confirmChange(
  bookingId: string,
  changeId: string,
  confirmation: ConfirmChangeDto,
): Promise<ConfirmedChangeDto> {
  return (
    await apiClient.post<ConfirmedChangeDto>(
      `${changesOf(bookingId)}/${changeId}/confirm`,
      confirmation,
    )
  ).data;
}

export async function dropChange(
  bookingId: string,
  changeId: string,
): Promise<void> {
  await apiClient.delete(`${changesOf(bookingId)}/${changeId}`);
}
