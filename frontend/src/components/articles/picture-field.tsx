import type { PictureDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  type PictureUpload,
  usePictureUpload,
} from '../../hooks/articles/use-picture-upload';
import { colors, radius, spacing } from '../../styles';
import {
  Button,
  FieldFrame,
  type FieldFrameProps,
  Icon,
  Picture,
  type PictureProps,
  Row,
  Tappable,
  Text,
} from '../ui';

const PREVIEW_WIDTH = 360;

interface PictureFieldProps extends FieldFrameProps {
  /** A picture or its id. */
  value: PictureProps['picture'];
  /** For a picture that readers see uncropped. */
  whole?: boolean;
  /** Called once the upload has been stored, and with null on removal. */
  onChange: (picture: PictureDto | null) => void;
}

/** A `PictureField` for a sheet, whose owner keeps the upload so that it outlives a sign-in. */
export function UploadField({
  upload,
  value,
  whole,
  onChange,
  error,
  ...frame
}: PictureFieldProps & { upload: PictureUpload }): ReactElement {
  const { t } = useTranslation();
  const named = (action: string): string => `${frame.label}: ${action}`;

  return (
    <FieldFrame {...frame} error={upload.problem ?? error}>
      {value ? (
        <>
          <Picture
            rounded
            whole={whole}
            picture={value}
            width={PREVIEW_WIDTH}
            aspectRatio={3 / 2}
            style={styles.preview}
          />
          <Row wrap gap="lg" style={styles.actions}>
            <Button
              compact
              variant="link"
              label={t('articles.picture.replace')}
              accessibilityLabel={named(t('articles.picture.replace'))}
              busy={upload.isPending}
              onPress={upload.choose}
            />
            <Button
              compact
              variant="dangerLink"
              label={t('common.remove')}
              accessibilityLabel={named(t('common.remove'))}
              onPress={() => onChange(null)}
            />
          </Row>
        </>
      ) : (
        <Tappable
          aria-label={named(t('articles.picture.choose'))}
          aria-busy={upload.isPending}
          disabled={upload.isPending}
          onPress={upload.choose}
          style={styles.well}
        >
          {upload.isPending ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="image-plus" size={28} color="primary" />
          )}
          <Text bold color="primary">
            {t(`articles.picture.${upload.isPending ? 'uploading' : 'choose'}`)}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {t('articles.picture.formats')}
          </Text>
        </Tappable>
      )}
      {upload.retry && (
        <Row>
          <Button
            compact
            variant="link"
            label={t('common.retry')}
            accessibilityLabel={named(t('common.retry'))}
            onPress={upload.retry}
          />
        </Row>
      )}
    </FieldFrame>
  );
}

/** Picks a photo, uploads it and shows it. For a list of pictures, add one with no value at its end. */
export function PictureField(props: PictureFieldProps): ReactElement {
  return <UploadField {...props} upload={usePictureUpload(props.onChange)} />;
}

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: PREVIEW_WIDTH },
  actions: { rowGap: 0 },
  well: {
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.md,
  },
});
