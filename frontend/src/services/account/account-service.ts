import type { DeletionRequestDto, UserDto } from '@travel-booking/contract';
import { apiClient } from '../api-client';

export async function requestDeletion(): Promise<UserDto> {
  return (await apiClient.post<UserDto>('/me/deletion-request')).data;
}

export async function withdrawDeletionRequest(): Promise<UserDto> {
  return (await apiClient.delete<UserDto>('/me/deletion-request')).data;
}

export async function eraseMember({ id }: DeletionRequestDto): Promise<void> {
  await apiClient.post(`/staff/deletion-requests/${id}/erase`);
}
