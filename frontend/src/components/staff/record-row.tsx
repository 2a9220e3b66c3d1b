import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { Column, Icon, Picture, type PictureProps, Row, Tappable } from '../ui';
import { type RecordLabel, RecordText } from './record-text';

const THUMBNAIL = 56;

export function Thumbnail({
  picture,
}: Pick<PictureProps, 'picture'>): ReactElement {
  return (
    <Picture
      rounded
      picture={picture}
      width={THUMBNAIL}
      style={styles.thumbnail}
    />
  );
}

export interface RecordRowProps extends RecordLabel {
  /** A thumbnail. */
  leading?: ReactNode;
  /** Below the text. */
  badges?: ReactNode;
  /** A short badge: at the right where there is room, and otherwise below. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function RecordRow({
  leading,
  badges,
  trailing,
  onPress,
  ...label
}: RecordRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {leading}
      <Row wrap style={styles.middle}>
        <Column
          gap="none"
          style={[styles.words, { flexBasis: 170 * fontScale }]}
        >
          <RecordText {...label} />
          {badges ? <View style={styles.badges}>{badges}</View> : null}
        </Column>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
      <Icon name="chevron-right" color="secondaryText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL },
  middle: { flex: 1, rowGap: spacing.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
  badges: { paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
