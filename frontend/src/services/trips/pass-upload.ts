import { BARCODE_LIMITS, MINUTE_MS } from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { PickedPhoto } from '../device/photo-library';
import { RequestError } from '../request-error';

/** Sending 15 MB and reading 20 pages take far longer than an ordinary request, and a file may wait behind others. */
export const READING_TIMEOUT_MS = 5 * MINUTE_MS;

export type FilePicker = () => Promise<PickedPhoto | null>;

/** A picker rejects a file that it can't open. */
export function pickPassFile(picker: FilePicker): Promise<PickedPhoto | null> {
  return picker().catch(() => {
    throw new RequestError('file_unsupported');
  });
}

export async function postPassFile<Reply>(
  path: string,
  { file, bytes }: PickedPhoto,
  fields: object = {},
): Promise<Reply> {
  if (bytes > BARCODE_LIMITS.bytes) throw new RequestError('too_large', 413);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value) form.append(name, value);
  form.append('file', file);
  return (
    await apiClient.postForm<Reply>(path, form, { timeout: READING_TIMEOUT_MS })
  ).data;
}
