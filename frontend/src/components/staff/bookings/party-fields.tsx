import {
  type CreateStaffBookingDto,
  PARTY_LIMITS,
  partySize,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StoreOrder } from '../../../hooks/staff/use-store-order';
import { problemText } from '../../../services/error-text';
import {
  BirthDateField,
  ChipGroup,
  FieldError,
  Section,
  Stepper,
  TextField,
} from '../../ui';
import { FieldRow } from '../field-layout';
import { CODE_INPUT, type FieldsProps } from '../labelled';
import { ListError, RowCard } from '../repeating-rows';

export interface OrderProps extends FieldsProps<CreateStaffBookingDto> {
  order: StoreOrder;
}

export const NO_TRAVELLER = { nameLatin: '', birthDate: '' };

export function PartyFields({
  form: { control, setValue },
  order,
}: OrderProps): ReactElement {
  const { t } = useTranslation();
  const { party, rooms, roomOf, roomPlan, offer, quote, problems } = order;
  const { fields, insert, remove } = useFieldArray({
    control,
    name: 'travellers',
  });
  const firstOf = {
    adults: 0,
    children: party.adults,
    infants: partySize(party),
  };
  const takesInfants = party.infants > 0 || offer.data?.infantsPerAdult !== 0;

  // Each kind grows and shrinks at its own end of the list.
  const stepper = (kind: keyof typeof party): ReactElement => (
    <Stepper
      {...PARTY_LIMITS[kind]}
      label={t(`staff.newBooking.${kind}`)}
      value={party[kind]}
      onChange={(wanted) => {
        const end = firstOf[kind] + party[kind];
        setValue(kind, wanted, { shouldDirty: true });
        if (wanted > party[kind])
          insert(end, NO_TRAVELLER, { shouldFocus: false });
        else remove(end - 1);
      }}
    />
  );
  const titleOf = (index: number): string => {
    if (index < firstOf.children)
      return t('booking.names.adult', { number: index + 1 });
    return index < firstOf.infants
      ? t('booking.names.child', { number: index - firstOf.children + 1 })
      : t('staff.newBooking.infant', { number: index - firstOf.infants + 1 });
  };
  const roomName = (room: number): string =>
    t('staff.newBooking.room', { number: room + 1 });

  return (
    <Section title={t('booking.steps.names')}>
      {stepper('adults')}
      {stepper('children')}
      {takesInfants && stepper('infants')}
      {problems.infants && (
        <FieldError message={problemText(problems.infants)} />
      )}
      {quote?.short.includes('departureId') && (
        <FieldError
          message={t('staff.newBooking.tooFewSeats', {
            left: offer.data?.departure.seatsLeft,
          })}
        />
      )}
      {roomPlan && (
        <Stepper
          label={t('staff.newBooking.rooms')}
          hint={t('staff.roomPlan.sleepsCount', { people: roomPlan.sleeps })}
          min={1}
          max={partySize(party)}
          value={rooms.length}
          onChange={(count) =>
            setValue('options.roomCount', count, { shouldDirty: true })
          }
        />
      )}
      {fields.map(({ id }, index) => (
        <RowCard key={id} title={titleOf(index)}>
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
          {rooms.length > 1 && (
            <ChipGroup
              label={t('staff.newBooking.sleepsIn')}
              options={rooms.map((_room, value) => ({
                value,
                label: roomName(value),
              }))}
              value={roomOf[index]}
              onChange={(room) =>
                setValue(`travellers.${index}.room`, room, {
                  shouldDirty: true,
                })
              }
            />
          )}
        </RowCard>
      ))}
      <ListError control={control} name="travellers" />
      {rooms.map(
        (_room, index) =>
          problems[`rooms.${index}`] && (
            <FieldError
              key={index}
              message={`${roomName(index)}: ${problemText(problems[`rooms.${index}`])}`}
            />
          ),
      )}
    </Section>
  );
}
