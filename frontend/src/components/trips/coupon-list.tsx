import {
  type CouponDto,
  isCouponValid,
  localized,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useHandOff } from '../../hooks/trips/use-hand-off';
import { colors, radius, spacing } from '../../styles';
import { Card, Column, EmptyState, Icon, Row, Text } from '../ui';
import type { TripPanelProps } from './trip-panel';

function Coupon({ coupon }: { coupon: CouponDto }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  const { copy } = useHandOff();
  return (
    <Card onPress={() => copy(coupon.code)}>
      <Column gap="xs">
        <Text variant="heading">{localized(coupon, 'title', locale)}</Text>
        <Text variant="small" color="secondaryText">
          {localized(coupon, 'conditions', locale)}
        </Text>
        <Text variant="small" bold>
          {t('trips.coupons.validTo', {
            date: format.fullDate(coupon.validTo),
          })}
        </Text>
      </Column>
      <Row justify="space-between" wrap style={styles.code}>
        <Text variant="heading" color="accentText">
          {coupon.code}
        </Text>
        <Row gap="xs">
          <Icon name="content-copy" size={18} color="accentText" />
          <Text variant="small" bold color="accentText">
            {t('trips.coupons.copy')}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}

/** Validity is judged here again, since a saved trip may be days old. */
export function CouponList({ trip, now }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const coupons = [...trip.coupons, ...trip.laterCoupons].filter((coupon) =>
    isCouponValid(coupon, now),
  );
  if (coupons.length === 0) {
    return (
      <EmptyState
        icon="ticket-percent-outline"
        title={t('trips.coupons.none')}
        message={t('trips.coupons.noneHint')}
      />
    );
  }
  return (
    <Column gap="lg">
      {coupons.map((coupon) => (
        <Coupon key={coupon.id} coupon={coupon} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.md,
    backgroundColor: colors.accentFill,
  },
});
