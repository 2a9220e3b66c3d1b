import { picturePath } from '@travel-booking/contract';
import { PixelRatio } from 'react-native';
import { serverUrl } from './device/server-address';

/** The address of the served size that suits a picture drawn `width` points wide. */
export function pictureUrl(pictureId: string, width: number): string {
  // A third pixel per point more than doubles the bytes and can't be seen in a photo.
  return (
    serverUrl + picturePath(pictureId, width * Math.min(PixelRatio.get(), 2))
  );
}
