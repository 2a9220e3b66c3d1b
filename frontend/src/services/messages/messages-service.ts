import type {
  MessagePageDto,
  MessageQueryDto,
  ThreadPageDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';

export async function fetchThreads(cursor?: string): Promise<ThreadPageDto> {
  return (
    await apiClient.get<ThreadPageDto>('/threads', { params: { cursor } })
  ).data;
}

export async function fetchMessages(
  bookingId: string,
  params: MessageQueryDto,
): Promise<MessagePageDto> {
  return (
    await apiClient.get<MessagePageDto>(
      `/bookings/${encodeURIComponent(bookingId)}/messages`,
      { params },
    )
  ).data;
}

export async function markMessagesRead(
  bookingId: string,
  seq: number,
): Promise<void> {
  await apiClient.post(`/bookings/${bookingId}/messages/read`, { seq });
}
