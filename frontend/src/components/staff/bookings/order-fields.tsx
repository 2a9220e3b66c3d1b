import { skipToken, useQuery } from '@tanstack/react-query';
import {
  checkDto,
  CHOICE_FIELDS,
  type ChoiceField,
  type CreateStaffBookingDto,
  type DepartureOfferDto,
  extraTotal,
  type LegChoiceDto,
  MemberQueryDto,
  type OptionsInputDto,
  PARTY_LIMITS,
  partySize,
  type RoomChoiceDto,
  roomsNeeded,
  SEAT_PREFERENCES,
  STAFF_CHANNELS,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import { useDebounced } from '../../../hooks/use-debounced';
import { useFormat } from '../../../hooks/use-format';
import { findMember } from '../../../services/staff/staff-bookings-service';
import {
  Banner,
  BirthDateField,
  Checkbox,
  ChipsField,
  Section,
  SelectField,
  Stepper,
  TextField,
} from '../../ui';
import { FieldRow } from '../field-layout';
import { CODE_INPUT, PLAIN_INPUT } from '../labelled';
import { ListError, RowCard } from '../repeating-rows';

interface OrderProps {
  form: UseFormReturn<CreateStaffBookingDto>;
}

type Choice = LegChoiceDto | RoomChoiceDto;

export const NO_TRAVELLER = { nameLatin: '', birthDate: '' };

function choicesFor(offer: DepartureOfferDto, field: ChoiceField): Choice[] {
  return {
    outboundLegId: offer.outboundLegs,
    returnLegId: offer.returnLegs,
    roomPlanId: offer.roomPlans,
  }[field];
}

/** Those that were picked; the defaults add nothing. */
export function pickedChoices(
  offer: DepartureOfferDto,
  options: OptionsInputDto = {},
): Choice[] {
  return CHOICE_FIELDS.flatMap((field) =>
    choicesFor(offer, field).filter(({ id }) => id === options[field]),
  );
}

export function MemberFields({
  form: { control, setValue, getValues },
}: OrderProps): ReactElement {
  const { t } = useTranslation();
  const [typed, contact] = useWatch({ control, name: ['email', 'contact'] });
  const email = checkDto(MemberQueryDto, { email: useDebounced(typed) }).value
    ?.email;
  const member = useQuery({
    queryKey: ['staff', 'members', email],
    queryFn: email ? () => findMember(email) : skipToken,
  }).data;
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
      {member?.signedUp ? (
        <Banner
          tone="success"
          title={t('staff.newBooking.memberFound')}
          message={[member.nameLocal, member.nameLatin, member.phone]
            .filter(Boolean)
            .join(' · ')}
        />
      ) : (
        member !== undefined && (
          <Banner
            title={t('staff.newBooking.noAccount')}
            message={t('staff.newBooking.noAccountHint')}
          />
        )
      )}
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
      {contact && (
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
      )}
    </Section>
  );
}

export function PartyFields({
  form: { control, setValue },
}: OrderProps): ReactElement {
  const { t } = useTranslation();
  const [adults, children] = useWatch({
    control,
    name: ['adults', 'children'],
  });
  const { fields, insert, remove } = useFieldArray({
    control,
    name: 'travellers',
  });
  // Adults come first, so each kind grows and shrinks at its own end.
  const stepper = (
    kind: 'adults' | 'children',
    count: number,
    end: number,
  ): ReactElement => (
    <Stepper
      {...PARTY_LIMITS[kind]}
      label={t(`staff.newBooking.${kind}`)}
      value={count}
      onChange={(wanted) => {
        setValue(kind, wanted, { shouldDirty: true });
        if (wanted > count) insert(end, NO_TRAVELLER, { shouldFocus: false });
        else remove(end - 1);
      }}
    />
  );
  return (
    <Section title={t('booking.steps.names')}>
      {stepper('adults', adults, adults)}
      {stepper('children', children, adults + children)}
      {fields.map(({ id }, index) => (
        <RowCard
          key={id}
          title={
            index < adults
              ? t('booking.names.adult', { number: index + 1 })
              : t('booking.names.child', { number: index - adults + 1 })
          }
        >
          <FieldRow>
            <TextField
              control={control}
              name={`travellers.${index}.nameLatin`}
              label={t('staff.newBooking.name')}
              hint={t('staff.newBooking.nameHint')}
              {...CODE_INPUT}
            />
            <BirthDateField
              control={control}
              name={`travellers.${index}.birthDate`}
              label={t('booking.names.birthDate')}
              hint={t('booking.names.birthDateHint')}
            />
          </FieldRow>
        </RowCard>
      ))}
      <ListError control={control} name="travellers" />
    </Section>
  );
}

const CHOICE_LABELS = {
  outboundLegId: 'outbound',
  returnLegId: 'return',
  roomPlanId: 'room',
} as const;

export function OptionFields({
  form: { control },
  offer,
}: OrderProps & { offer: DepartureOfferDto }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useCatalogLabels();
  const [adults, children] = useWatch({
    control,
    name: ['adults', 'children'],
  });
  const party = { adults, children };

  const labelOf = (choice: Choice): string => {
    const [{ title, subtitle }, left, needed] =
      'mode' in choice
        ? [labels.leg(choice), choice.seatsLeft, partySize(party)]
        : [
            labels.roomPlan(choice),
            choice.roomsLeft,
            roomsNeeded(party, choice.sleeps),
          ];
    const price = choice.isDefault
      ? t('search.product.included')
      : format.yenDifference(extraTotal(choice, party));
    return `${title}\n${subtitle}\n${left !== null && left < needed ? t('booking.options.soldOut') : price}`;
  };

  return (
    <Section title={t('booking.steps.options')}>
      {CHOICE_FIELDS.filter((field) => choicesFor(offer, field).length > 0).map(
        (field) => (
          <SelectField
            key={field}
            control={control}
            name={`options.${field}`}
            label={t(`booking.options.${CHOICE_LABELS[field]}`)}
            options={choicesFor(offer, field).map((choice) => ({
              value: choice.isDefault ? '' : choice.id,
              label: labelOf(choice),
            }))}
          />
        ),
      )}
      {offer.outboundLegs.length > 0 && (
        <ChipsField
          control={control}
          name="options.seatPreference"
          label={t('booking.options.seatPreference')}
          options={SEAT_PREFERENCES.map((value) => ({
            value,
            label: t(`booking.seats.${value}`),
          }))}
        />
      )}
      <TextField
        multiline
        control={control}
        name="options.request"
        label={t('booking.options.wishes')}
      />
    </Section>
  );
}
