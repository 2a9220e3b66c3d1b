import { useNavigation } from '@react-navigation/native';
import {
  couponState,
  type CouponState,
  CreateCouponDto,
  localized,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  CODE_INPUT,
  FieldRow,
  type FieldsProps,
  RecordField,
  useLabelled,
} from '../../components/staff';
import { CatalogForm, CatalogList } from '../../components/staff/catalog';
import { Badge, DateField, TextField, type Tone } from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { useFormat, useLocale } from '../../hooks/use-format';
import { serverNow } from '../../services/server-clock';
import {
  staffCoupons,
  staffDestinations,
} from '../../services/staff/staff-catalog-service';

const TONES: Record<CouponState, Tone> = {
  upcoming: 'info',
  valid: 'success',
  expired: 'neutral',
};

const BLANK: CreateCouponDto = {
  destinationId: '',
  title: '',
  titleJa: '',
  code: '',
  conditions: '',
  conditionsJa: '',
  validFrom: '',
  validTo: '',
};

export function CouponsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const locale = useLocale();
  return (
    <CatalogList
      kind="coupon"
      source={staffCoupons}
      rowOf={(coupon) => {
        const state = couponState(coupon, new Date(serverNow()));
        const period = t('staff.coupon.period', {
          from: format.fullDate(coupon.validFrom),
          to: format.fullDate(coupon.validTo),
        });
        return {
          title: localized(coupon, 'title', locale),
          subtitle: `${localized(coupon, 'destinationName', locale)} · ${coupon.code}\n${period}`,
          badges: (
            <Badge
              tone={TONES[state]}
              label={t(`staff.coupon.states.${state}`)}
            />
          ),
        };
      }}
      onOpen={(id) => navigate('StaffCoupon', { id })}
    />
  );
}

function Fields({ form }: FieldsProps<CreateCouponDto>): ReactElement {
  const field = useLabelled(form.control, 'coupon');
  return (
    <>
      <RecordField
        {...field('destinationId')}
        source={staffDestinations}
        describe={useCatalogLabels().destination}
      />
      <BilingualField {...field('title')} />
      <TextField {...field('code')} {...CODE_INPUT} />
      <BilingualField {...field('conditions')} multiline />
      <FieldRow>
        <DateField {...field('validFrom')} />
        <DateField {...field('validTo')} />
      </FieldRow>
    </>
  );
}

export function CouponScreen(): ReactElement {
  return (
    <CatalogForm
      kind="coupon"
      resource={staffCoupons}
      dto={CreateCouponDto}
      blank={BLANK}
    >
      {({ form }) => <Fields form={form} />}
    </CatalogForm>
  );
}
