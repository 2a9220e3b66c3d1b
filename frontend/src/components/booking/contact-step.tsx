import { type BookingDto, ContactInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateBooking } from '../../hooks/booking/use-booking';
import { useKeepTyped } from '../../hooks/booking/use-booking-draft';
import { useDtoForm } from '../../hooks/use-dto-form';
import {
  type BookingDraft,
  draftOf,
  useBookingDrafts,
} from '../../stores/booking/booking-drafts.store';
import { useSession } from '../../stores/session.store';
import { Column, Text, TextField } from '../ui';
import { StepFrame, type StepProps } from './step-frame';

const toDraft = (contact: ContactInputDto): BookingDraft => ({ contact });

function startingContact(booking: BookingDto): ContactInputDto {
  const { user } = useSession.getState();
  const usual = {
    email: user?.email ?? '',
    phone: user?.phone ?? useBookingDrafts.getState().lastPhone,
  };
  return draftOf(booking.id).contact ?? booking.contact ?? usual;
}

export function ContactStep(props: StepProps): ReactElement {
  const { booking, goTo } = props;
  const { t } = useTranslation();
  const update = useUpdateBooking(booking.id);
  const { form, control, submit, submitting } = useDtoForm(
    ContactInputDto,
    startingContact(booking),
  );
  useKeepTyped(booking.id, form, toDraft);

  const save = submit(async (contact) => {
    await update.mutateAsync({ contact });
    useBookingDrafts.setState({ lastPhone: contact.phone });
    goTo('options');
  });

  return (
    <StepFrame
      {...props}
      step="contact"
      error={update.error}
      action={{ label: t('common.continue'), busy: submitting, onPress: save }}
    >
      <Column gap="lg">
        <Text variant="title" role="heading" aria-level={2}>
          {t('booking.contact.question')}
        </Text>
        <TextField
          control={control}
          name="email"
          label={t('booking.contact.email')}
          hint={t('booking.contact.emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          label={t('booking.contact.phone')}
          hint={t('booking.contact.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={save}
        />
      </Column>
    </StepFrame>
  );
}
