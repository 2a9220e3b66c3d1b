import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { colors, radius, spacing } from '../../styles';
import { Column, Icon, type IconName, Row, Tappable, Text } from '../ui';
import { localDay } from './message-list';

interface FeedRowProps {
  icon: IconName;
  /** Takes the icon's place. */
  picture?: ReactNode;
  title: string;

  at?: string;
  /** A count, or `true` for a plain dot. */
  unread: number | boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A row of the thread list, the inbox or the notice list. */
export function FeedRow({
  icon,
  picture,
  title,
  at,
  unread,
  onPress,
  children,
}: FeedRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = localDay(useNow().getTime());
  const day = at && localDay(Date.parse(at));
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {picture ?? (
        <View style={styles.disc}>
          <Icon name={icon} color="primary" />
        </View>
      )}
      <Column grow gap="none">
        <Row align="baseline" justify="space-between">
          <Text bold>{title}</Text>
          {at && day ? (
            <Text variant="caption" color="secondaryText" style={styles.when}>
              {day === today ? format.time(at) : format.date(day)}
            </Text>
          ) : null}
        </Row>
        <Row>
          <Column grow gap="none">
            {children}
          </Column>
          {unread ? (
            <View
              role="img"
              aria-label={
                unread === true
                  ? t('messages.unread')
                  : t('messages.unreadCount', { unread })
              }
              style={[styles.mark, unread === true ? styles.dot : styles.count]}
            >
              {unread !== true && (
                <Text
                  variant="caption"
                  bold
                  color="inverse"
                  maxFontSizeMultiplier={1.3}
                >
                  {unread}
                </Text>
              )}
            </View>
          ) : null}
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  disc: {
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.infoFill,
  },
  when: { flexShrink: 0 },
  mark: {
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentText,
  },
  dot: { width: 10, height: 10 },
  count: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 2 },
});
