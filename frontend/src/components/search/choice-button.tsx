import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Column, Icon, type IconName, Row, Tappable, Text } from '../ui';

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
    <Tappable onPress={onPress} style={styles.button}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.button}>{content}</View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  change: { flexShrink: 0 },
});
