import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Column, Icon, type IconName, Row, Tappable, Text } from '../ui';

const InGroup = createContext(false);

/** Joins its buttons into one card. */
export function ChoiceGroup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.frame, styles.group]}>
      <InGroup value>{children}</InGroup>
    </View>
  );
}

interface ChoiceButtonProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
  children?: ReactNode;
  /** Left out where there is nothing else to choose. */
  onPress?: () => void;
}

/** A chosen train, flight or room, which opens the others. */
export function ChoiceButton({
  icon,
  label,
  value,
  detail,
  children,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const style = [
    styles.button,
    useContext(InGroup) ? styles.joined : styles.frame,
  ];
  const content = (
    <>
      <Icon name={icon} size={24} color="accent" />
      <Column grow gap="none">
        <Row justify="space-between" align="flex-start">
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          {onPress && (
            <Text variant="caption" bold color="primary" style={styles.change}>
              {t('search.product.change')}
            </Text>
          )}
        </Row>
        <Text bold tabular>
          {value}
        </Text>
        {detail ? (
          <Text variant="small" color="secondaryText">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
    </>
  );
  return onPress ? (
    <Tappable
      aria-label={`${label}: ${[value, detail].filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={style}
    >
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  group: { overflow: 'hidden' },
  // The first one's line is hidden under the group's edge.
  joined: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.divider },
  change: { flexShrink: 0 },
});
