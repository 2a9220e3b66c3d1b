import { type StaffBookingDto, WaiveFeeDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendOnce } from '../../../hooks/staff/use-send-once';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { useDtoForm } from '../../../hooks/use-dto-form';
import { useFormat } from '../../../hooks/use-format';
import { hasErrorCode, RequestError } from '../../../services/request-error';
import { waiveFee } from '../../../services/staff/staff-bookings-service';
import { showToast } from '../../../stores/toast.store';
import { Button, Column, DetailRow, Sheet, Text } from '../../ui';
import { NumberField } from '../field-layout';
import { StaffErrorBanner } from '../staff-error-banner';

/** Returns all or part of the fees that were kept for changes or a cancellation. */
export function WaiveFeeSheet({
  booking: { id, feesYen },
  onClose,
}: {
  booking: StaffBookingDto;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sendOnce = useSendOnce();
  const { control, submit, submitting, error } = useDtoForm(WaiveFeeDto, {
    amountYen: feesYen,
    feesYen,
  });
  const save = submit(async ({ amountYen }) => {
    const { sent, isEarlier } = await sendOnce(
      { amountYen, feesYen },
      (waiver, headers) => waiveFee(id, waiver, headers),
    ).catch((failure: unknown) => {
      if (hasErrorCode(failure, 'fee_changed')) refreshAfterStaffWrite();
      throw failure;
    });
    refreshAfterStaffWrite();
    if (isEarlier && sent.amountYen !== amountYen)
      throw new RequestError('first_went_through');
    showToast(t('staff.waiver.done', { amount: format.yen(amountYen) }));
    onClose();
  });
  return (
    <Sheet
      visible
      title={t('staff.waiver.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('staff.waiver.confirm')}
          busy={submitting}
          disabled={feesYen === 0}
          onPress={save}
        />
      }
    >
      <Column>
        <StaffErrorBanner error={error} />
        <DetailRow
          strong
          label={t('staff.booking.feesKept')}
          value={format.yen(feesYen)}
        />
        <NumberField
          control={control}
          name="amountYen"
          label={t('staff.waiver.amount')}
        />
        <Text variant="small" color="secondaryText">
          {t('staff.waiver.hint')}
        </Text>
      </Column>
    </Sheet>
  );
}
