import { picturePath } from '@travel-booking/contract';
import { PixelRatio } from 'react-native';
import { serverUrl } from './device/server-address';

let getStaffToken: () => string | null = () => null;

export function connectStaffToken(getter: () => string | null): void {
  getStaffToken = getter;
}

/**
 * Ends a picture's address for staff, who may see what isn't published yet. An
 * image can send no header, so it names the session, which opens nothing else.
 */
export function picturePassQuery(): string {
  const claims = getStaffToken()?.split('.')[1];
  if (!claims) return '';
  const base64 = claims
    .replace(/-/g, '+')
    .replace(/_/g, '/')
    .padEnd(Math.ceil(claims.length / 4) * 4, '=');
  return `?pass=${JSON.parse(atob(base64)).sid}`;
}

/** The address of the served size that suits a picture drawn `width` points wide. */
export function pictureUrl(pictureId: string, width: number): string {
  // A third pixel per point more than doubles the bytes and can't be seen in a photo.
  const path = picturePath(pictureId, width * Math.min(PixelRatio.get(), 2));
  return serverUrl + path + picturePassQuery();
}
