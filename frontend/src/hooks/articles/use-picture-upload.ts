import { useMutation } from '@tanstack/react-query';
import type { PictureDto } from '@travel-booking/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { keepPageOpen } from '../../services/device/close-warning';
import { pickPhoto } from '../../services/device/photo-library';
import { errorText } from '../../services/error-text';
import { uploadPicture } from '../../services/pictures-service';
import { RequestError } from '../../services/request-error';
import { showToast } from '../../stores/toast.store';
import { useSignedInSince } from '../use-signed-in-since';
import { PICTURE_UPLOAD } from './use-uploading';

export interface PictureUpload {
  choose: () => void;
  isPending: boolean;
  /** Why the last photo wasn't stored. */
  problem?: string;
  /** Sends the same photo again, unless it was itself at fault. */
  retry?: () => void;
}

function isBadPicture(failure: unknown): boolean {
  return failure instanceof RequestError && failure.code.startsWith('picture_');
}

export function usePictureUpload(
  onStored: (picture: PictureDto) => void,
): PictureUpload {
  const { t } = useTranslation();
  const notUploaded = t('articles.picture.notUploaded');
  // The field's own error may be out of view, or on a tab that has been left.
  const onError = (): void => showToast(notUploaded);
  const upload = useMutation({
    mutationKey: PICTURE_UPLOAD,
    mutationFn: uploadPicture,
    onSuccess: onStored,
    onError,
  });
  const pick = useMutation({
    mutationFn: () =>
      pickPhoto().catch(() => {
        throw new RequestError('picture_format');
      }),
    onSuccess: (photo) => void (photo && upload.mutate(photo)),
    onError,
  });
  const failure = pick.error ?? upload.error;
  const isSignedInSince = useSignedInSince(failure);
  const unsent =
    failure && !isBadPicture(failure) ? upload.variables : undefined;
  // Signing in must not reload the page, which alone holds the photo.
  useEffect(() => unsent && keepPageOpen(), [unsent]);

  return {
    choose: () => pick.mutate(),
    isPending: upload.isPending,
    problem: isSignedInSince
      ? notUploaded
      : failure
        ? errorText(failure)
        : undefined,
    retry: unsent && (() => upload.mutate(unsent)),
  };
}
