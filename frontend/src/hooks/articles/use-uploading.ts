import { useIsMutating } from '@tanstack/react-query';

export const PICTURE_UPLOAD = ['picture-upload'];

/** A chosen picture is still on its way, so saving now would leave it out. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: PICTURE_UPLOAD }) > 0;
}
