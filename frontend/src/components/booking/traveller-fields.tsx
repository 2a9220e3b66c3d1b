import {
  ageOn,
  birthDateProblem,
  cleanLatinName,
  isCalendarDate,
  isLatinName,
  type PastTravellerDto,
  type Party,
  readDate,
  type TravellerKind,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TimedBooking } from '../../hooks/booking/use-booking';
import { useFormat } from '../../hooks/use-format';
import { serverNow } from '../../services/server-clock';
import {
  bookedParty,
  entryOf,
  nameInput,
  type TravellerEntry,
} from '../../utils/booking/traveller-entry';
import { BirthDateField, Card, Chip, Column, Row, Text } from '../ui';
import { NameFields } from './name-fields';
import { TravellerRefusal } from './traveller-refusal';

export interface NamesForm {
  travellers: TravellerEntry[];
}

interface TravellerFieldsProps {
  form: UseFormReturn<NamesForm>;
  index: number;
  booking: TimedBooking;
  pastTravellers: PastTravellerDto[];
  onRebook: (kind: 'adult' | 'child') => void;
}

const MAX_SUGGESTIONS = 6;

/** The list is adults, children, then infants, each counted from 1. */
function placeAt(
  index: number,
  { adults, children }: Party,
): { kind: TravellerKind; number: number } {
  if (index < adults) return { kind: 'adult', number: index + 1 };
  return index < adults + children
    ? { kind: 'child', number: index - adults + 1 }
    : { kind: 'infant', number: index - adults - children + 1 };
}

/** Reads a typed date back, with the age that it gives on departure. */
export function useBirthDateHint(
  birthDate: string,
  departureDate: string,
): string {
  const { t } = useTranslation();
  const format = useFormat();
  const age = isCalendarDate(birthDate) ? ageOn(birthDate, departureDate) : -1;
  return age >= 0
    ? t('booking.names.born', { date: format.birthDate(birthDate), age })
    : t('booking.names.birthDateHint');
}

export function TravellerFields({
  form,
  index,
  booking,
  pastTravellers,
  onRebook,
}: TravellerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const entries = useWatch({ control, name: 'travellers' });
  const refused = useFormState({ control }).errors.travellers?.[index];

  const { kind, number } = placeAt(index, booking);
  const title = t(`booking.names.${kind}`, { number });
  const birthDateHint = useBirthDateHint(
    readDate(entries[index].birthDate),
    booking.departureDate,
  );
  const entered = entries.map((entry) => nameInput(entry).nameLatin);
  const takenByOthers = entered.filter((_, position) => position !== index);
  // The chips stay while a name is typed, so that the input doesn't move.
  const suggestions = pastTravellers
    .filter(
      (person) =>
        !takenByOthers.includes(person.nameLatin) &&
        !birthDateProblem(
          person.birthDate,
          kind,
          bookedParty(booking),
          new Date(serverNow()),
        ),
    )
    .slice(0, MAX_SUGGESTIONS);
  const focus = (field: keyof TravellerEntry): void =>
    form.setFocus(`travellers.${index}.${field}`);
  const leadFamily = cleanLatinName(entries[0].familyName);
  const offersFamilyName =
    index > 0 && suggestions.length === 0 && isLatinName(leadFamily);
  const takeFamilyName = (): void => {
    form.setValue(`travellers.${index}.familyName`, leadFamily, {
      shouldValidate: true,
    });
    focus('givenName');
  };

  return (
    <Card variant="outline">
      <Column role="group" aria-label={title}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {kind === 'infant' && (
          <Text variant="small" color="secondaryText">
            {t('booking.names.infantHint', {
              age: booking.product.infantAgeLimit,
            })}
          </Text>
        )}
        {suggestions.length > 0 && (
          <Row wrap style={{ rowGap: 0 }}>
            {suggestions.map((person) => (
              <Chip
                key={person.nameLatin + person.birthDate}
                role="button"
                icon="account-plus-outline"
                selected={person.nameLatin === entered[index]}
                label={person.nameLatin}
                onPress={() =>
                  form.setValue(`travellers.${index}`, entryOf(person), {
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </Row>
        )}
        {offersFamilyName && (
          <Row>
            <Chip
              role="button"
              icon="account-multiple-outline"
              selected={nameInput(entries[index]).familyName === leadFamily}
              label={t('booking.names.sameFamily', { name: leadFamily })}
              onPress={takeFamilyName}
            />
          </Row>
        )}
        <NameFields
          control={control}
          onReturn={(part) =>
            focus(part === 'family' ? 'givenName' : 'birthDate')
          }
          family={`travellers.${index}.familyName`}
          given={`travellers.${index}.givenName`}
        />
        <BirthDateField
          control={control}
          name={`travellers.${index}.birthDate`}
          label={t('booking.names.birthDate')}
          placeholder={t('booking.names.birthDateExample')}
          hint={birthDateHint}
        />
        <TravellerRefusal
          name={entered[index] || title}
          problem={refused?.birthDate?.message ?? refused?.familyName?.message}
          booking={booking}
          onRebook={onRebook}
        />
      </Column>
    </Card>
  );
}
