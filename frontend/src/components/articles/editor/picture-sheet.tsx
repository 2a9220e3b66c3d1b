import { ARTICLE_LIMITS } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePictureUpload } from '../../../hooks/articles/use-picture-upload';
import { useIsUploading } from '../../../hooks/articles/use-uploading';
import { problemText } from '../../../services/error-text';
import type {
  BodyPicture,
  EditorCommand,
} from '../../../services/articles/rich-text/editor-protocol';
import { Button, Column, Input, Sheet, useGuardedClose } from '../../ui';
import { UploadField } from '../picture-field';

interface PictureSheetProps {
  /** The picture to change; null to insert one. */
  selected: BodyPicture | null;
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
}

export function PictureSheet({
  selected,
  onCommand,
  onClose,
}: PictureSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pictureId, setPictureId] = useState(selected?.pictureId);
  const [alt, setAlt] = useState(selected?.alt ?? '');
  const [caption, setCaption] = useState(selected?.caption ?? '');
  const [wasSubmitted, setSubmitted] = useState(false);
  const upload = usePictureUpload(({ id }) => setPictureId(id));
  const isUploading = useIsUploading();
  const required = wasSubmitted ? problemText('required') : undefined;

  const submit = (): void => {
    setSubmitted(true);
    if (!pictureId || !alt.trim()) return;
    onCommand({
      kind: 'setPicture',
      picture: { pictureId, alt: alt.trim(), caption: caption.trim() },
    });
  };

  const isUntouched =
    !isUploading &&
    pictureId === selected?.pictureId &&
    alt === (selected?.alt ?? '') &&
    caption === (selected?.caption ?? '');
  const close = useGuardedClose(!isUntouched, onClose);

  return (
    <Sheet
      visible
      title={t(`articles.editor.${selected ? 'edit' : 'insert'}Picture`)}
      onClose={close}
      footer={
        <>
          <Button
            label={t(selected ? 'common.done' : 'articles.editor.insert')}
            disabled={isUploading}
            onPress={submit}
          />
          {selected && (
            <Button
              variant="dangerLink"
              label={t('articles.editor.removePicture')}
              onPress={() => onCommand({ kind: 'removePicture' })}
            />
          )}
        </>
      }
    >
      <Column>
        <UploadField
          upload={upload}
          hideLabel
          whole
          label={t('articles.editor.picture')}
          value={pictureId}
          onChange={(picture) => setPictureId(picture?.id)}
          error={pictureId ? undefined : required}
        />
        <Input
          label={t('articles.editor.alt')}
          hint={t('articles.editor.altHint')}
          value={alt}
          onChangeText={setAlt}
          maxLength={ARTICLE_LIMITS.pictureText}
          error={alt.trim() ? undefined : required}
        />
        <Input
          label={t('articles.editor.caption')}
          value={caption}
          onChangeText={setCaption}
          maxLength={ARTICLE_LIMITS.pictureText}
        />
      </Column>
    </Sheet>
  );
}
