import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { fetchCancellationQuote } from '../../../services/booking/booking-service';
import { cancelAsAgent } from '../../../services/staff/staff-bookings-service';
import { showToast } from '../../../stores/toast.store';
import { CancellationFigures } from '../../booking/cancellation-figures';
import {
  Button,
  Column,
  ErrorBanner,
  QueryState,
  Sheet,
  SwitchRow,
  Text,
} from '../../ui';

/** Shows what cancelling costs today, and lets the agent waive it. */
export function CancelSheet({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [waiveFee, setWaiveFee] = useState(false);
  const quote = useQuery({
    queryKey: ['staff-cancellation', bookingId],
    queryFn: () => fetchCancellationQuote(bookingId),
    gcTime: 0,
  });
  const cancel = useMutation({
    mutationFn: () =>
      cancelAsAgent(
        bookingId,
        waiveFee ? { waiveFee } : { feeYen: quote.data?.feeYen },
      ),
    onError: () => quote.refetch(),
    onSuccess: () => {
      refreshAfterStaffWrite();
      showToast(t('staff.cancel.done'));
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={t('staff.cancel.title')}
      onClose={onClose}
      footer={
        quote.data && (
          <Button
            variant="danger"
            label={t('staff.cancel.confirm')}
            busy={cancel.isPending}
            onPress={() => cancel.mutate()}
          />
        )
      }
    >
      <QueryState query={quote}>
        {({ paidYen, feeYen, feePercent, refundYen, refundedByAgent }) => (
          <Column>
            <CancellationFigures
              {...(waiveFee
                ? { feeYen: 0, refundYen: paidYen }
                : { feeYen, refundYen, feePercent })}
            />
            {feeYen > 0 && (
              <SwitchRow
                label={t('staff.cancel.waive')}
                value={waiveFee}
                onChange={setWaiveFee}
              />
            )}
            <Text variant="small" color="secondaryText">
              {t(
                paidYen === 0
                  ? 'staff.cancel.unpaid'
                  : refundedByAgent
                    ? 'staff.cancel.byHand'
                    : 'staff.cancel.automatic',
              )}
            </Text>
            <ErrorBanner error={cancel.error} />
          </Column>
        )}
      </QueryState>
    </Sheet>
  );
}
