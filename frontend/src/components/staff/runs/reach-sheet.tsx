import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendOnce } from '../../../hooks/staff/use-send-once';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import type { DtoForm } from '../../../hooks/use-dto-form';
import { RequestError } from '../../../services/request-error';
import type { OnceHeaders } from '../../../services/staff/send-once';
import { showToast } from '../../../stores/toast.store';
import { FormSheet } from '../../ticketing/form-sheet';
import { Banner } from '../../ui';

export type RunAction = 'write' | 'retime' | 'cancel' | 'reinstate';

interface ReachSheetProps<Values extends FieldValues> {
  action: RunAction;
  title?: string;
  bookingCount: number;
  dtoForm: DtoForm<Values>;
  send: (values: Values, headers: OnceHeaders) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A form that acts on many bookings once, and first says how many. */
export function ReachSheet<Values extends FieldValues>({
  action,
  title,
  bookingCount,
  dtoForm,
  send,
  onClose,
  children,
}: ReachSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const sendOnce = useSendOnce();
  const submit = async (values: Values): Promise<void> => {
    const { isEarlier } = await sendOnce(values, send).finally(
      refreshAfterStaffWrite,
    );
    if (isEarlier) throw new RequestError('first_went_through');
    showToast(t(`runs.${action}.done`));
  };
  return (
    <FormSheet
      title={title ?? t(`runs.${action}.action`)}
      area="runs"
      dtoForm={dtoForm}
      destructive={action === 'cancel'}
      submitLabel={t(`runs.${action}.submit`)}
      onSubmit={submit}
      onClose={onClose}
    >
      <Banner
        tone={action === 'cancel' ? 'warning' : 'info'}
        title={t('runs.reach', { count: bookingCount })}
        message={t(`runs.${action}.effect`)}
      />
      {children}
    </FormSheet>
  );
}
