import { skipToken, useQuery } from '@tanstack/react-query';
import {
  type BookingMemberDto,
  checkDto,
  type ContactInputDto,
  type CreateStaffBookingDto,
  MemberQueryDto,
  STAFF_CHANNELS,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../../hooks/use-debounced';
import { findMember } from '../../../services/staff/staff-bookings-service';
import { Banner, Checkbox, ChipsField, Section, TextField } from '../../ui';
import { FieldRow } from '../field-layout';
import { type FieldsProps, PLAIN_INPUT } from '../labelled';

function useMember(
  typed: string | undefined,
): BookingMemberDto | null | undefined {
  const email = checkDto(MemberQueryDto, { email: useDebounced(typed) }).value
    ?.email;
  return useQuery({
    queryKey: ['staff', 'members', email],
    queryFn: email ? () => findMember(email) : skipToken,
  }).data;
}

/** Says whose address is being typed, so that a slip shows before it is saved. */
export function MemberCheck({
  typed,
}: {
  typed: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const member = useMember(typed);
  if (member === undefined) return null;
  return member?.signedUp ? (
    <Banner
      tone="success"
      title={t('staff.newBooking.memberFound')}
      message={[member.nameLocal, member.nameLatin, member.phone]
        .filter(Boolean)
        .join(' · ')}
    />
  ) : (
    <Banner
      title={t('staff.newBooking.noAccount')}
      message={t('staff.newBooking.noAccountHint')}
    />
  );
}

export function ContactFields<
  Values extends { contact?: ContactInputDto },
>(props: { control: Control<Values> }): ReactElement {
  const { t } = useTranslation();
  const control = props.control as unknown as Control<{
    contact: ContactInputDto;
  }>;
  return (
    <FieldRow>
      <TextField
        control={control}
        name="contact.phone"
        label={t('staff.field.phone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="contact.email"
        label={t('booking.contact.email')}
        inputMode="email"
        autoCapitalize="none"
      />
    </FieldRow>
  );
}

export function MemberFields({
  form: { control, setValue, getValues },
}: FieldsProps<CreateStaffBookingDto>): ReactElement {
  const { t } = useTranslation();
  const [typed, contact] = useWatch({ control, name: ['email', 'contact'] });
  const member = useMember(typed);
  const giveContact = (give: boolean): void =>
    setValue(
      'contact',
      give
        ? { email: getValues('email'), phone: member?.phone ?? '' }
        : undefined,
    );
  return (
    <Section title={t('staff.booking.member')}>
      <TextField
        control={control}
        name="email"
        label={t('staff.newBooking.email')}
        inputMode="email"
        {...PLAIN_INPUT}
      />
      <MemberCheck typed={typed} />
      <ChipsField
        control={control}
        name="channel"
        label={t('staff.newBooking.channel')}
        options={STAFF_CHANNELS.map((value) => ({
          value,
          label: t(`staff.newBooking.channels.${value}`),
        }))}
      />
      <Checkbox
        label={t('staff.newBooking.giveContact')}
        value={contact !== undefined}
        onChange={giveContact}
      />
      {contact && <ContactFields control={control} />}
    </Section>
  );
}
