import type {
  AgencyDto,
  SessionDto,
  UpdateProfileDto,
  UserDto,
} from '@travel-booking/contract';
import { apiClient } from './api-client';
import type { Grant } from './authorization';

export async function createSession(grant: Grant): Promise<SessionDto> {
  return (await apiClient.post<SessionDto>('/auth/session', grant)).data;
}

export async function deleteSession(token: string): Promise<void> {
  await apiClient.delete('/auth/session', {
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function fetchMe(): Promise<UserDto> {
  return (await apiClient.get<UserDto>('/me')).data;
}

export async function updateMe(changes: UpdateProfileDto): Promise<UserDto> {
  return (await apiClient.patch<UserDto>('/me', changes)).data;
}

export async function fetchAgency(): Promise<AgencyDto> {
  return (await apiClient.get<AgencyDto>('/agency')).data;
}
