import type {
  ProductType,
  TransportComparisonDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { colors, radius, spacing } from '../../../styles';
import { Icon, Row, Tappable, Text } from '../../ui';
import { TYPE_ICONS } from '../catalog-icons';

/** Room for a price on one line. With large text the options stack. */
const OPTION_WIDTH = 130;

interface TransportSwitchProps {
  options: TransportComparisonDto['options'];
  value: ProductType;
  onSwitch: (type: ProductType) => void;
}

/** Rail beside air, where the destination has both. */
export function TransportSwitch({
  options,
  value,
  onSwitch,
}: TransportSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const flexBasis = OPTION_WIDTH * useWindowDimensions().fontScale;
  if (options.length < 2) return null;
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={t('search.results.transport')}
      align="stretch"
    >
      {options.map(({ type, lowestTotalYen, journeyMinutes }) => {
        const selected = type === value;
        return (
          <Tappable
            key={type}
            role="radio"
            aria-checked={selected}
            onPress={() => onSwitch(type)}
            style={[styles.option, { flexBasis }, selected && styles.selected]}
          >
            <Row gap="xs">
              <Icon name={TYPE_ICONS[type]} size={18} />
              <Text variant="small" bold style={styles.name}>
                {t(
                  type === 'stay_rail'
                    ? 'search.results.byRail'
                    : 'search.results.byAir',
                )}
              </Text>
              {selected && <Icon name="check" size={18} />}
            </Row>
            <Text bold>
              {t('search.fromPrice', { price: format.yen(lowestTotalYen) })}
            </Text>
            {journeyMinutes !== null && (
              <Text variant="caption" color="secondaryText">
                {t('search.results.oneWay', {
                  duration: format.duration(journeyMinutes),
                })}
              </Text>
            )}
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.md,
  },
  selected: { borderColor: colors.sage, backgroundColor: colors.sageFill },
  name: { flexGrow: 1 },
});
