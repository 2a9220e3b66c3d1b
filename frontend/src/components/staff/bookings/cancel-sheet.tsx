import { useMutation, useQuery } from '@tanstack/react-query';
import {
  type CancellationQuoteDto,
  readYen,
  type StaffBookingDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { useFormat } from '../../../hooks/use-format';
import { fetchCancellationQuote } from '../../../services/booking/booking-service';
import { cancelAsAgent } from '../../../services/staff/staff-bookings-service';
import { showToast } from '../../../stores/toast.store';
import { CancellationFigures } from '../../booking/cancellation-figures';
import {
  Banner,
  Button,
  Column,
  Input,
  QueryState,
  Sheet,
  SwitchRow,
  Text,
} from '../../ui';
import { StaffErrorBanner } from '../staff-error-banner';

/** Null unless it is an amount within the fee. */
function readWaiver(typed: string | null, feeYen: number): number | null {
  const yen = typed === null || feeYen === 0 ? 0 : readYen(typed);
  return typeof yen === 'number' && yen >= 0 && yen <= feeYen ? yen : null;
}

interface CancellationTermsProps {
  quote: CancellationQuoteDto;
  /** As typed; null while nothing is waived. */
  waiver: string | null;
  onWaive: (waiver: string | null) => void;
}

function CancellationTerms({
  quote,
  waiver,
  onWaive,
}: CancellationTermsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { paidYen, feeYen, feePercent, refundYen, refundedByAgent } = quote;
  const waiveYen = readWaiver(waiver, feeYen);
  return (
    <Column>
      <CancellationFigures
        {...(waiveYen
          ? { feeYen: feeYen - waiveYen, refundYen: refundYen + waiveYen }
          : { feeYen, refundYen, feePercent })}
      />
      {feeYen > 0 && (
        <SwitchRow
          label={t('staff.cancel.waive')}
          value={waiver !== null}
          onChange={(on) => onWaive(on ? String(feeYen) : null)}
        />
      )}
      {feeYen > 0 && waiver !== null && (
        <Input
          label={t('staff.waiver.amount')}
          inputMode="numeric"
          value={waiver}
          onChangeText={onWaive}
          error={
            waiveYen === null
              ? t('staff.waiver.upTo', { amount: format.yen(feeYen) })
              : undefined
          }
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
    </Column>
  );
}

/** Shows what cancelling costs today, and lets the agent waive it. The server refuses figures that have moved since. */
export function CancelSheet({
  booking: { id, cancellation },
  onClose,
}: {
  booking: StaffBookingDto;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [waiver, setWaiver] = useState<string | null>(null);
  // Only a refusal reloads it, so that the figures never change unannounced.
  const quote = useQuery({
    queryKey: ['staff-cancellation', id],
    queryFn: () => fetchCancellationQuote(id),
    gcTime: 0,
    staleTime: 'static',
  });
  const shown = quote.data;
  const waiveYen = shown ? readWaiver(waiver, shown.feeYen) : null;
  const cancel = useMutation({
    mutationFn: ({ paidYen, feeYen }: CancellationQuoteDto) =>
      cancelAsAgent(id, { paidYen, feeYen, waiveYen: waiveYen ?? 0 }),
    onSettled: refreshAfterStaffWrite,
    onError: () => quote.refetch(),
    onSuccess: () => {
      showToast(t('staff.cancel.done'));
      onClose();
    },
  });
  if (cancellation && !cancel.isPending && !cancel.isSuccess)
    return (
      <Sheet visible title={t('staff.cancel.title')} onClose={onClose}>
        <Column>
          <Banner
            tone="warning"
            message={t('staff.errors.already_cancelled')}
          />
          {!cancellation.neverPaid && <CancellationFigures {...cancellation} />}
        </Column>
      </Sheet>
    );
  return (
    <Sheet
      visible
      title={t('staff.cancel.title')}
      onClose={onClose}
      footer={
        shown && (
          <Button
            variant="danger"
            label={t('staff.cancel.confirm')}
            busy={cancel.isPending}
            disabled={waiveYen === null}
            onPress={() => cancel.mutate(shown)}
          />
        )
      }
    >
      <Column>
        <StaffErrorBanner error={cancel.error} />
        <QueryState query={quote}>
          {(data) => (
            <CancellationTerms
              quote={data}
              waiver={waiver}
              onWaive={setWaiver}
            />
          )}
        </QueryState>
      </Column>
    </Sheet>
  );
}
