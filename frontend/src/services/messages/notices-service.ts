import type { NoticePageDto } from '@travel-booking/contract';
import { apiClient } from '../api-client';

export async function fetchNotices(cursor?: string): Promise<NoticePageDto> {
  return (
    await apiClient.get<NoticePageDto>('/notices', { params: { cursor } })
  ).data;
}

/** All of them when `ids` is left out. */
export async function markNoticesRead(ids?: string[]): Promise<void> {
  await apiClient.post('/notices/read', { ids });
}
