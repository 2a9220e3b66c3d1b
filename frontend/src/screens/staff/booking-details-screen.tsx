import {
  CorrectBookingDto,
  type StaffBookingDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CODE_INPUT,
  FieldRow,
  type FieldsProps,
  ListError,
  PLAIN_INPUT,
  RecordForm,
  RowCard,
} from '../../components/staff';
import {
  ContactFields,
  MemberCheck,
} from '../../components/staff/bookings/member-fields';
import { BirthDateField, Section, TextField } from '../../components/ui';
import { useParams } from '../../hooks/use-navigation';
import {
  type BookingDetails,
  bookingDetails,
  correctionOf,
} from '../../services/staff/booking-details';

/** A store booking may have no contact of its own. */
function withoutBlankContact(typed: CorrectBookingDto): CorrectBookingDto {
  return typed.contact?.email || typed.contact?.phone
    ? typed
    : { ...typed, contact: undefined };
}

/** The server would take a blank for "leave it as it is". */
function requiredOf(record: BookingDetails | undefined): string[] {
  const { travellers = [], contact } = record?.booking ?? {};
  return [
    'email',
    ...(contact ? ['contact.email', 'contact.phone'] : []),
    ...travellers.flatMap((_one, index) => [
      `travellers.${index}.nameLatin`,
      `travellers.${index}.birthDate`,
    ]),
  ];
}

function Fields({
  form: { control },
  booking,
}: FieldsProps<CorrectBookingDto> & {
  booking: StaffBookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const [email, travellers = []] = useWatch({
    control,
    name: ['email', 'travellers'],
  });
  return (
    <>
      <Section
        title={t('booking.steps.names')}
        hint={t('staff.correction.namesHint')}
      >
        {travellers.map(({ id }, index) => (
          <RowCard
            key={id}
            title={
              booking.travellers.find((one) => one.id === id)?.nameLatin ?? ''
            }
          >
            <FieldRow>
              <TextField
                control={control}
                name={`travellers.${index}.nameLatin`}
                label={t('staff.newBooking.name')}
                {...CODE_INPUT}
              />
              <BirthDateField
                control={control}
                name={`travellers.${index}.birthDate`}
                label={t('booking.names.birthDate')}
              />
            </FieldRow>
          </RowCard>
        ))}
        <ListError control={control} name="travellers" />
      </Section>
      <Section title={t('staff.booking.contact')}>
        <ContactFields control={control} />
      </Section>
      {booking.channel !== 'app' && (
        <Section
          title={t('staff.booking.member')}
          hint={t('staff.correction.memberHint')}
        >
          <TextField
            control={control}
            name="email"
            label={t('staff.newBooking.email')}
            inputMode="email"
            {...PLAIN_INPUT}
          />
          <MemberCheck typed={email} />
        </Section>
      )}
    </>
  );
}

export function BookingDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const [resource] = useState(bookingDetails);
  return (
    <RecordForm
      permanent
      title={t('staff.correction.title')}
      subtitle={(record) =>
        t('staff.booking.title', { number: record?.booking.number })
      }
      id={useParams<'StaffBookingDetails'>().bookingId}
      resource={resource}
      dto={CorrectBookingDto}
      blank={{}}
      toValues={correctionOf}
      required={requiredOf}
      tidy={withoutBlankContact}
    >
      {({ form, record }) =>
        record && <Fields form={form} booking={record.booking} />
      }
    </RecordForm>
  );
}
