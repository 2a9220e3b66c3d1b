import type {
  AnnouncementDto,
  AudienceDto,
  AudienceQueryDto,
  BookedDepartureDto,
  InboxThreadDto,
  SendAnnouncementDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import { staffSource } from '../staff/staff-service';

export const inboxThreads = {
  ...staffSource<InboxThreadDto>('threads'),
  get: async (bookingId: string): Promise<InboxThreadDto> =>
    (await apiClient.get<InboxThreadDto>(`/staff/threads/${bookingId}`)).data,
};
export const announcements = staffSource<AnnouncementDto>('notices');
export const bookedDepartures =
  staffSource<BookedDepartureDto>('notices/departures');

export async function closeThread(
  bookingId: string,
  seq: number,
): Promise<void> {
  await apiClient.post(`/staff/threads/${bookingId}/close`, { seq });
}

export async function countAudience(
  audience: AudienceQueryDto,
): Promise<number> {
  return (
    await apiClient.post<AudienceDto>('/staff/notices/audience', audience)
  ).data.count;
}

export async function sendAnnouncement(
  request: SendAnnouncementDto,
): Promise<void> {
  await apiClient.post('/staff/notices', request);
}
