import {
  OptionsInputDto,
  partySize,
  SEAT_PREFERENCES,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateBooking } from '../../hooks/booking/use-booking';
import { useKeepTyped } from '../../hooks/booking/use-booking-draft';
import { useDepartureOffer } from '../../hooks/search/use-catalog';
import { useChoices } from '../../hooks/booking/use-choices';
import { useDtoForm } from '../../hooks/use-dto-form';
import {
  type BookingDraft,
  draftOf,
} from '../../stores/booking/booking-drafts.store';
import {
  AfterFirstFrame,
  ChipsField,
  QueryState,
  RowSkeletons,
  Section,
  Text,
  TextField,
} from '../ui';
import { PriceBreakdown } from './price-breakdown';
import { StepFrame, type StepProps } from './step-frame';
import { TripChoices } from './trip-choices';

const toDraft = (wishes: OptionsInputDto): BookingDraft => ({ wishes });

export function OptionsStep(props: StepProps): ReactElement {
  const { booking, goTo } = props;
  const { t } = useTranslation();
  const update = useUpdateBooking(booking.id);
  const offer = useDepartureOffer(booking.departureId);
  const { seatPreference, request, outboundLeg, returnLeg, roomPlan } =
    booking.options;
  const { form, control, submit, submitting } = useDtoForm(
    OptionsInputDto,
    draftOf(booking.id).wishes ?? { seatPreference, request },
  );
  useKeepTyped(booking.id, form, toDraft);

  const choices = useChoices(booking.id, () => void offer.refetch());
  const save = submit(async (wishes) => {
    await update.mutateAsync({ options: wishes });
    goTo('payment');
  });

  const preferences = SEAT_PREFERENCES.filter(
    (value) => value !== 'together' || partySize(booking) > 1,
  );
  const requestLabel = t(
    roomPlan ? 'booking.options.requestToInn' : 'booking.options.request',
  );
  return (
    <StepFrame
      {...props}
      step="options"
      error={update.error ?? choices.error}
      action={{
        label: t('booking.options.review'),
        busy: submitting || choices.busy,
        onPress: save,
      }}
    >
      <QueryState query={offer} skeleton={<RowSkeletons />}>
        {(data) => (
          <>
            {[data.outboundLegs, data.returnLegs, data.roomPlans].some(
              ({ length }) => length > 1,
            ) && (
              <Text variant="small" color="secondaryText">
                {t('booking.options.intro')}
              </Text>
            )}
            <AfterFirstFrame>
              <TripChoices
                booking={booking}
                offer={data}
                pending={choices.pending}
                onChoose={choices.choose}
              />
            </AfterFirstFrame>
          </>
        )}
      </QueryState>
      <AfterFirstFrame>
        <Section
          title={t('booking.options.wishes')}
          hint={t('booking.options.wishesHint')}
        >
          {(outboundLeg ?? returnLeg) && (
            <ChipsField
              control={control}
              name="seatPreference"
              label={t('booking.options.seatPreference')}
              options={preferences.map((value) => ({
                value,
                label: t(`booking.seats.${value}`),
              }))}
            />
          )}
          <TextField
            multiline
            control={control}
            name="request"
            label={requestLabel}
            placeholder={t('booking.options.requestExample')}
          />
        </Section>
        <Section title={t('booking.price.title')}>
          <PriceBreakdown booking={booking} />
        </Section>
      </AfterFirstFrame>
    </StepFrame>
  );
}
