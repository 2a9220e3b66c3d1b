import { useQuery } from '@tanstack/react-query';
import { type BookingDto, partySize } from '@travel-booking/contract';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateBooking } from '../../hooks/booking/use-booking';
import { useKeepTyped } from '../../hooks/booking/use-booking-draft';
import { useCheckedForm } from '../../hooks/use-dto-form';
import { fetchPastTravellers } from '../../services/booking/booking-service';
import { serverNow } from '../../services/server-clock';
import {
  type BookingDraft,
  draftOf,
} from '../../stores/booking/booking-drafts.store';
import { useSession } from '../../stores/session.store';
import {
  BLANK_TRAVELLER,
  bookedParty,
  entryFromProfile,
  entryOf,
  keepingRooms,
  moved,
  type TravellerEntry,
  travellerInput,
  entryProblems,
} from '../../utils/booking/traveller-entry';
import { headCount } from '../../utils/search/trip-search';
import { AfterFirstFrame, Column, Text } from '../ui';
import { BookingSummary } from './booking-summary';
import { StepFrame, type StepProps } from './step-frame';
import { type NamesForm, TravellerFields } from './traveller-fields';

const toDraft = ({ travellers }: NamesForm): BookingDraft => ({ travellers });

function startingEntries(booking: BookingDto): TravellerEntry[] {
  const { user } = useSession.getState();
  const saved = draftOf(booking.id).travellers ?? booking.travellers;
  const known = saved.length === 0 && user ? [entryFromProfile(user)] : saved;
  return Array.from({ length: headCount(booking) }, (_, index) =>
    entryOf(known[index] ?? BLANK_TRAVELLER),
  );
}

export function NamesStep(props: StepProps): ReactElement {
  const { booking, goTo } = props;
  const { t } = useTranslation();
  const update = useUpdateBooking(booking.id);
  const party = bookedParty(booking);
  const past = useQuery({
    queryKey: ['past-travellers'],
    queryFn: fetchPastTravellers,
  });
  const { form, submit, submitting } = useCheckedForm<NamesForm>(
    (value) => ({
      value,
      fields: entryProblems(value.travellers, party, new Date(serverNow())),
    }),
    { travellers: startingEntries(booking) },
  );
  useKeepTyped(booking.id, form, toDraft);

  const save = submit(async ({ travellers }) => {
    await update.mutateAsync({ travellers: keepingRooms(travellers, booking) });
    goTo('contact');
  });

  // The order changes first, so that it is right even if the reply is lost.
  const rebook = (index: number, kind: 'adult' | 'child'): void => {
    const adults = booking.adults + (kind === 'adult' ? 1 : -1);
    const entries = moved(
      form.getValues('travellers'),
      index,
      Math.min(adults, booking.adults),
    );
    form.setValue('travellers', entries);
    form.clearErrors();
    update.mutate({
      adults,
      children: partySize(booking) - adults,
      // Names that the server already has would no longer fit the party.
      travellers:
        booking.travellers.length > 0 ? entries.map(travellerInput) : undefined,
    });
  };
  useEffect(() => form.clearErrors(), [form, booking.adults]);

  return (
    <StepFrame
      {...props}
      step="names"
      error={update.error}
      action={{ label: t('common.continue'), busy: submitting, onPress: save }}
    >
      <BookingSummary booking={booking} />
      <AfterFirstFrame>
        <Column gap="lg">
          <Text variant="small" color="secondaryText">
            {t(`booking.names.intro.${booking.product.market}`)}
          </Text>
          {Array.from({ length: headCount(booking) }, (_, index) => (
            <TravellerFields
              key={index}
              form={form}
              index={index}
              booking={booking}
              pastTravellers={past.data ?? []}
              onRebook={(kind) => rebook(index, kind)}
            />
          ))}
        </Column>
      </AfterFirstFrame>
    </StepFrame>
  );
}
