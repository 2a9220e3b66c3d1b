import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSecondsLeft } from '../../hooks/booking/use-countdown';
import { useFormat } from '../../hooks/use-format';
import { colors, spacing } from '../../styles';
import { Icon, Row, Text } from '../ui';

const WARNING_SECONDS = 120;

export function HoldCountdown({
  endsAt,
}: {
  endsAt: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = useSecondsLeft(endsAt);
  const ending = seconds <= WARNING_SECONDS;
  const message = t(ending ? 'booking.hold.ending' : 'booking.hold.held');
  const ink = ending ? 'danger' : 'text';
  useEffect(() => {
    if (ending) AccessibilityInfo.announceForAccessibility(message);
  }, [ending, message]);
  return (
    <Row style={[styles.strip, ending && styles.ending]}>
      <Icon
        name={ending ? 'timer-alert-outline' : 'timer-outline'}
        size={18}
        color={ink}
      />
      <Text
        variant="small"
        color={ink}
        bold={ending}
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      <Text role="timer" bold tabular color={ink} maxFontSizeMultiplier={1.5}>
        {t('booking.hold.left', { time: format.countdown(seconds) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.infoFill,
  },
  ending: { backgroundColor: colors.dangerFill },
  message: { flex: 1 },
});
