import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../styles';
import { Text } from '../../ui';

const NOTCH = 20;
const DASHES = Array.from({ length: 28 }, (_, index) => index);

type PassLabel =
  | 'passenger'
  | 'flight'
  | 'train'
  | 'date'
  | 'terminal'
  | 'car'
  | 'seat'
  | 'gate'
  | 'boardingTime'
  | 'boardingGroup'
  | 'cabin'
  | 'sequenceNumber'
  | 'airlineReservation'
  | 'railReservation'
  | 'ticketNumber';

interface PassFieldProps {
  label: PassLabel;
  value: string | null;
  large?: boolean;
  align?: 'left' | 'right';
}

/** A small label above a large value; nothing where the ticket has no value. */
export const PassField = memo(function PassField({
  label,
  value,
  large,
  align,
}: PassFieldProps): ReactElement | null {
  const { t } = useTranslation();
  if (!value) return null;
  return (
    <View accessible style={styles.field}>
      <Text
        variant="caption"
        color="secondaryText"
        align={align}
        maxFontSizeMultiplier={1.5}
      >
        {t(`trips.ticket.${label}`)}
      </Text>
      <Text
        variant={large ? 'title' : 'heading'}
        align={align}
        tabular
        maxFontSizeMultiplier={1.5}
      >
        {value}
      </Text>
    </View>
  );
});

/** The tear-off line. Dashes are drawn one by one, since iOS can't dash a single border. */
export const Perforation = memo(function Perforation(): ReactElement {
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      {DASHES.map((dash) => (
        <View key={dash} style={styles.dash} />
      ))}
      <View style={styles.notch} />
    </View>
  );
});

const styles = StyleSheet.create({
  field: { flexShrink: 1 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -NOTCH / 2,
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH / 2,
    backgroundColor: colors.primary,
  },
  dash: { flex: 1, height: 1, backgroundColor: colors.border },
});
