import { CreateCouponDto, localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  FieldRow,
  NEW_RECORD,
  RecordField,
  RecordForm,
} from '../../../components/staff';
import { DateField, TextField } from '../../../components/ui';
import { useLocale } from '../../../hooks/use-format';
import { useParams } from '../../../hooks/use-navigation';
import { staffDestinations } from '../../../services/staff-catalog-service';
import { coupons } from '../../../services/staff-messages-service';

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

export function CouponFormScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { couponId } = useParams<'StaffCoupon'>();
  return (
    <RecordForm
      title={t(
        couponId === NEW_RECORD
          ? 'messages.coupons.new'
          : 'messages.coupons.edit',
      )}
      id={couponId}
      resource={coupons}
      dto={CreateCouponDto}
      blank={BLANK}
    >
      {({ control }) => (
        <>
          <RecordField
            control={control}
            name="destinationId"
            label={t('messages.coupons.destination')}
            hint={t('messages.coupons.destinationHint')}
            source={staffDestinations}
            describe={(destination) => ({
              title: localized(destination, 'name', locale),
            })}
          />
          <BilingualField
            control={control}
            name="title"
            label={t('messages.coupons.couponTitle')}
          />
          <TextField
            control={control}
            name="code"
            label={t('messages.coupons.code')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <BilingualField
            multiline
            control={control}
            name="conditions"
            label={t('messages.coupons.conditions')}
          />
          <FieldRow>
            <DateField
              control={control}
              name="validFrom"
              label={t('messages.coupons.validFrom')}
            />
            <DateField
              control={control}
              name="validTo"
              label={t('messages.coupons.validTo')}
              hint={t('messages.coupons.periodHint')}
            />
          </FieldRow>
        </>
      )}
    </RecordForm>
  );
}
