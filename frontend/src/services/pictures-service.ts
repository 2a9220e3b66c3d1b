import {
  MAX_PICTURE_BYTES,
  MINUTE_MS,
  type PictureDto,
} from '@travel-booking/contract';
import { apiClient } from './api-client';
import type { PickedPhoto } from './device/photo-library';
import { pictureUrl } from './picture-url';
import { RequestError } from './request-error';

/** A 15 MB photo on a mobile connection needs far longer than an ordinary request. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export async function uploadPicture({
  file,
  bytes,
}: PickedPhoto): Promise<PictureDto> {
  if (bytes > MAX_PICTURE_BYTES) throw new RequestError('picture_too_large');
  const form = new FormData();
  form.append('file', file);
  const { data } = await apiClient.postForm<PictureDto>(
    '/staff/pictures',
    form,
    { timeout: UPLOAD_TIMEOUT_MS },
  );
  return data;
}

/** The picture as a `data:` address, which can be kept and shown with no network. */
export async function downloadPicture(
  pictureId: string,
  width: number,
): Promise<string> {
  const { data } = await apiClient.get<Blob>(pictureUrl(pictureId, width), {
    responseType: 'blob',
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}
