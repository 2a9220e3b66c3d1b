import type {
  AgencyDto,
  SessionDto,
  UpdateProfileDto,
  UserDto,
} from '@travel-booking/contract';
import type { AxiosRequestConfig } from 'axios';
import { apiClient } from './api-client';
import type { Grant } from './authorization';
import { hasErrorCode, type RequestError } from './request-error';
import { tokensToEnd } from './session-storage';

export async function createSession(grant: Grant): Promise<SessionDto> {
  return (await apiClient.post<SessionDto>('/auth/session', grant)).data;
}

const as = (token: string): AxiosRequestConfig => ({
  headers: { Authorization: `Bearer ${token}` },
});

/** Ends at the server what was signed out here. A token waits until the server has answered for it. */
export async function endSignedOutSessions(): Promise<void> {
  for (const token of tokensToEnd.read() ?? []) {
    const failure = await apiClient.delete('/auth/session', as(token)).then(
      () => null,
      (error: RequestError) => error,
    );
    if (failure && failure.code !== 'session_changed' && failure.status !== 401)
      return;
    tokensToEnd.write(
      (tokensToEnd.read() ?? []).filter((other) => other !== token),
    );
  }
}

/** Why a token's session was revoked; undefined if it was not, or the server can't be reached. */
export function fetchEndReason(token: string): Promise<string | undefined> {
  return apiClient.get('/me', as(token)).then(
    () => undefined,
    (error: unknown) =>
      hasErrorCode(error, 'session_revoked') ? error.fields.session : undefined,
  );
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
