import { legMinutes } from '@travel-booking/contract';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import type { LegRowFacts } from '../../../hooks/search/use-leg-picker';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { colors, spacing } from '../../../styles';
import { Column, Icon, Tappable, Text } from '../../ui';
import { arrivalClock } from '../leg-times';
import { PriceDifference } from '../price-difference';
import { areFewLeft } from '../seats-left';

/** One line of a timetable. */
export function LegRow({
  leg,
  isChosen,
  differenceYen,
  obstacle,
  onPress,
  ref,
}: LegRowFacts & { onPress: () => void; ref?: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  return (
    <Tappable
      ref={ref}
      role="radio"
      aria-checked={isChosen}
      disabled={Boolean(obstacle)}
      onPress={onPress}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'check-circle' : obstacle ? 'minus' : 'circle-outline'}
        color={isChosen ? 'success' : 'secondaryText'}
      />
      <Column grow gap="none">
        <Text
          bold={!obstacle}
          tabular
          color={obstacle ? 'secondaryText' : 'text'}
        >
          {`${leg.departureTime} → ${arrivalClock(leg)}`}
        </Text>
        <Text variant="small" color="secondaryText">
          {`${read(leg, 'serviceNumber')} · ${format.duration(legMinutes(leg, leg.date))}`}
        </Text>
      </Column>
      <Column gap="none" align="flex-end" style={styles.price}>
        {obstacle ? (
          <Text variant="small" color="secondaryText" align="right">
            {t(`search.legs.obstacle.${obstacle}`)}
          </Text>
        ) : (
          <PriceDifference yen={differenceYen} />
        )}
        {!obstacle && areFewLeft(leg.seatsLeft) && (
          <Text variant="caption" bold color="accentText" align="right">
            {t('search.onlyLeft', { seats: leg.seatsLeft })}
          </Text>
        )}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  chosen: { backgroundColor: colors.sageFill },
  price: { maxWidth: '40%' },
});
