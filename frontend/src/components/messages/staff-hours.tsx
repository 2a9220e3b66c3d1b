import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAgency } from '../../hooks/use-agency';
import { colors, spacing } from '../../styles';
import { Icon, Row, Text } from '../ui';

export function StaffHours(): ReactElement | null {
  const { t } = useTranslation();
  const hours = useAgency().data?.staffHours;
  if (!hours) return null;
  return (
    <Row style={styles.strip}>
      <Icon name="clock-outline" size={18} />
      <Text variant="small" maxFontSizeMultiplier={1.5}>
        {t('messages.staffHours', { ...hours })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.infoFill,
  },
});
