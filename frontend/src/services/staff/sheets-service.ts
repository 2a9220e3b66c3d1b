import {
  MINUTE_MS,
  SHEET_LIMITS,
  type ReportDto,
  type ReportName,
  type SheetFormat,
  type SheetName,
  type SheetResultDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { NamedFile } from '../device/file-picker';
import { shareFile } from '../device/share-file';
import { currentLocale } from '../i18n';
import { RequestError } from '../request-error';
import type { ListParams } from './staff-service';

/** A large file waits its turn, and is then read whole. */
const TIMEOUT_MS = 5 * MINUTE_MS;

export interface FileRequest {
  path: `sheets/${SheetName}` | `reports/${ReportName}`;
  params: ListParams;
  /** Without its extension. */
  fileName: string;
}

export async function saveSheet(
  { path, params, fileName }: FileRequest,
  format: SheetFormat,
): Promise<void> {
  const { data, headers } = await apiClient.get<ArrayBuffer>(`/staff/${path}`, {
    params: { ...params, format, language: currentLocale() },
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
  });
  await shareFile({
    fileName: `${fileName.replace(/[\\/:*?"<>|%#]/g, ' ')}.${format}`,
    content: new Uint8Array(data),
    mimeType: String(headers['content-type']).split(';')[0],
    preferDownload: true,
  });
}

/** Previews the file, or with a preview's token applies it. `onSent` gets the share that has left the device. */
export async function sendSheet(
  name: SheetName,
  { file, bytes }: NamedFile,
  previewToken: string | undefined,
  onSent: (share: number) => void,
): Promise<SheetResultDto> {
  if (bytes > SHEET_LIMITS.bytes) throw new RequestError('sheet_too_large');
  const form = new FormData();
  form.append('file', file);
  const apply = previewToken !== undefined;
  const { data } = await apiClient.postForm<SheetResultDto>(
    `/staff/sheets/${name}`,
    form,
    {
      params: { apply, previewToken, language: currentLocale() },
      timeout: TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onSent(progress),
    },
  );
  return data;
}

export async function fetchReport(
  name: ReportName,
  params: ListParams,
): Promise<ReportDto> {
  return (await apiClient.get<ReportDto>(`/staff/reports/${name}`, { params }))
    .data;
}
