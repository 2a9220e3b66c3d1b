import {
  ChangeRequestDto,
  type ChangeDto,
  type TripDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuoteChange } from '../../../hooks/booking/use-trip-change';
import { useDtoForm } from '../../../hooks/use-dto-form';
import { draftFrom, requestFor } from '../../../utils/booking/change-draft';
import { Button, Column, ErrorBanner, TextField } from '../../ui';

interface FeeWaiverProps {
  trip: TripDto;
  change: ChangeDto;
  onQuoted: (changeId: string) => void;
}

/** An agent has the same change priced again, less some or all of its fee. */
export function FeeWaiver({
  trip,
  change,
  onQuoted,
}: FeeWaiverProps): ReactElement {
  const { t } = useTranslation();
  const quote = useQuoteChange(trip.id);
  const { control, submit, submitting, error } = useDtoForm(ChangeRequestDto, {
    waiveYen: change.feeYen,
  });
  const waive = submit(async ({ waiveYen }) => {
    const request = requestFor(trip, draftFrom(trip, change.after));
    onQuoted((await quote.mutateAsync({ ...request, waiveYen })).id);
  });
  return (
    <Column>
      <TextField
        control={control}
        name="waiveYen"
        inputMode="numeric"
        label={t('booking.change.waiveAmount')}
      />
      <ErrorBanner error={error} />
      <Button
        compact
        variant="outline"
        label={t('booking.change.waive')}
        busy={submitting}
        onPress={waive}
      />
    </Column>
  );
}
