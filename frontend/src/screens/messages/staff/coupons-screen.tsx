import { useNavigation } from '@react-navigation/native';
import {
  couponState,
  type CouponState,
  localized,
  type StaffCouponDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_RECORD, RecordList, RecordRow } from '../../../components/staff';
import { Badge, type Tone } from '../../../components/ui';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { serverNow } from '../../../services/server-clock';
import { coupons } from '../../../services/staff-messages-service';

const TONES: Record<CouponState, Tone> = {
  upcoming: 'info',
  valid: 'success',
  expired: 'neutral',
};

export function StaffCouponsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const locale = useLocale();
  const open = (couponId: string): void =>
    navigation.navigate('StaffCoupon', { couponId });

  const renderCoupon = (coupon: StaffCouponDto): ReactElement => {
    const state = couponState(coupon, new Date(serverNow()));
    const period = t('messages.coupons.period', {
      from: format.fullDate(coupon.validFrom),
      to: format.fullDate(coupon.validTo),
    });
    return (
      <RecordRow
        title={localized(coupon, 'title', locale)}
        subtitle={`${localized(coupon, 'destinationName', locale)} · ${coupon.code}\n${period}`}
        trailing={
          <Badge
            tone={TONES[state]}
            label={t(`messages.coupons.states.${state}`)}
          />
        }
        onPress={() => open(coupon.id)}
      />
    );
  };

  return (
    <RecordList
      title={t('messages.coupons.title')}
      source={coupons}
      searchLabel={t('messages.coupons.search')}
      add={{
        label: t('messages.coupons.new'),
        onPress: () => open(NEW_RECORD),
      }}
      renderItem={renderCoupon}
      empty={{
        icon: 'ticket-percent-outline',
        title: t('messages.coupons.empty'),
        message: t('messages.coupons.emptyHint'),
      }}
    />
  );
}
