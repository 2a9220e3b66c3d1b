import type {
  BookedRunDto,
  BookedRunsDto,
  FollowTimetableDto,
  RunDto,
  RunMessageDto,
  SaveRunDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { OnceHeaders } from './send-once';

export type RunKey = { legId: string; date: string };

const pathOf = ({ legId, date }: RunKey): string =>
  `/staff/legs/${legId}/runs/${date}`;

export async function fetchBookedRuns(legId: string): Promise<BookedRunDto[]> {
  return (await apiClient.get<BookedRunsDto>(`/staff/legs/${legId}/runs`)).data
    .items;
}

export async function fetchRun(run: RunKey): Promise<RunDto> {
  return (await apiClient.get<RunDto>(pathOf(run))).data;
}

export async function saveRun(
  run: RunKey,
  edit: SaveRunDto,
  headers: OnceHeaders,
): Promise<void> {
  await apiClient.put(pathOf(run), edit, { headers });
}

export async function writeToRun(
  run: RunKey,
  message: RunMessageDto,
  headers: OnceHeaders,
): Promise<void> {
  await apiClient.post(`${pathOf(run)}/messages`, message, { headers });
}

export async function retimeSoldTrips(
  legId: string,
  since: FollowTimetableDto,
  headers: OnceHeaders,
): Promise<void> {
  await apiClient.post(`/staff/legs/${legId}/retime`, since, { headers });
}
