import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../styles';
import {
  Column,
  Icon,
  Picture,
  type PictureProps,
  Row,
  Tappable,
  Text,
} from '../ui';
import { type RecordLabel, RecordText } from './record-text';

const THUMBNAIL = 56;

/** Set by a list that is wide enough. A sheet over a wide window is not. */
export const InColumns = createContext(false);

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
  if (useContext(InColumns))
    return (
      <Tappable onPress={onPress} style={[styles.row, styles.tableRow]}>
        {leading}
        <Text bold style={styles.cell}>
          {label.title}
        </Text>
        <Text variant="small" color="secondaryText" style={styles.cell}>
          {label.subtitle}
        </Text>
        <Row wrap justify="flex-end" style={styles.marks}>
          {badges}
          {trailing}
        </Row>
        <Icon name="chevron-right" color="secondaryText" />
      </Tappable>
    );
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
  tableRow: { minHeight: 44, paddingVertical: spacing.xs },
  cell: { flex: 3 },
  marks: { flex: 2 },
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
