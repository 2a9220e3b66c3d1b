import { RequestsInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateBooking } from '../../hooks/booking/use-booking';
import { useKeepTyped } from '../../hooks/booking/use-booking-draft';
import { useChoices } from '../../hooks/booking/use-choices';
import { useDraftStatement } from '../../hooks/booking/use-draft-statement';
import { useDepartureOffer } from '../../hooks/search/use-catalog';
import { useDtoForm } from '../../hooks/use-dto-form';
import {
  type BookingDraft,
  draftOf,
} from '../../stores/booking/booking-drafts.store';
import { MissedWarning } from '../terms/missed-warning';
import { AfterFirstFrame, ErrorBanner, Section } from '../ui';
import { RequestFields, requestsOf } from './request-fields';
import { StepFrame, type StepProps } from './step-frame';
import { TripChoices } from './trip-choices';

const toDraft = (wishes: RequestsInputDto): BookingDraft => ({ wishes });

export function OptionsStep(props: StepProps): ReactElement {
  const { booking, goTo } = props;
  const { t } = useTranslation();
  const update = useUpdateBooking(booking.id);
  const draft = useDraftStatement(booking.id, booking);
  const offer = useDepartureOffer(
    booking.departureId,
    booking.options.returnDaysLater,
  );
  const { form, control, submit, submitting } = useDtoForm(RequestsInputDto, {
    ...requestsOf(booking),
    ...draftOf(booking.id).wishes,
  });
  useKeepTyped(booking.id, form, toDraft);

  const choices = useChoices(booking.id, () => void offer.refetch());
  const save = submit(async (wishes) => {
    await update.mutateAsync({ options: wishes });
    goTo('payment');
  });

  return (
    <StepFrame
      {...props}
      step="options"
      error={update.error ?? choices.error}
      action={{
        label: t(
          choices.busy ? 'booking.options.holding' : 'booking.options.review',
        ),
        busy: submitting || choices.busy,
        onPress: save,
      }}
    >
      {!offer.data && (
        <ErrorBanner error={offer.error} onRetry={() => void offer.refetch()} />
      )}
      <MissedWarning missed={draft.data?.missed} />
      <TripChoices
        booking={booking}
        offer={offer.data}
        onChoose={choices.choose}
      />
      <AfterFirstFrame>
        <Section
          title={t('booking.options.wishes')}
          hint={t('booking.options.wishesHint')}
        >
          <RequestFields booking={booking} control={control} />
        </Section>
      </AfterFirstFrame>
    </StepFrame>
  );
}
