import {
  ageOn,
  type BookedProductDto,
  checkDto,
  type FieldProblems,
  isCalendarDate,
  isChildOn,
  isPastDate,
  isSamePerson,
  type Person,
  readDate,
  TravellerInputDto,
  type TripDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckedForm } from '../../../hooks/use-dto-form';
import { serverNow } from '../../../services/server-clock';
import type { DraftGuest } from '../../../utils/booking/change-draft';
import {
  BLANK_TRAVELLER,
  nameProblems,
  travellerInput,
  type TravellerEntry,
} from '../../../utils/booking/traveller-entry';
import {
  BirthDateField,
  Button,
  Checkbox,
  Sheet,
  Text,
  useGuardedClose,
} from '../../ui';
import { NameFields } from '../name-fields';
import { useBirthDateHint } from '../traveller-fields';

export type InfantTerms = Pick<
  BookedProductDto,
  'infantAgeLimit' | 'infantsPerAdult'
>;

interface AddTravellerSheetProps {
  trip: TripDto;
  others: Person[];
  infantTerms: InfantTerms | undefined;
  onAdd: (newcomer: Omit<DraftGuest, 'room'>) => void;
  onClose: () => void;
}

function problemsOf(entry: TravellerEntry, others: Person[]): FieldProblems {
  const person = travellerInput(entry);
  const birthDate =
    checkDto(TravellerInputDto, person).fields?.birthDate ??
    (isPastDate(person.birthDate, new Date(serverNow()))
      ? undefined
      : 'not_past');
  return {
    ...(others.some((other) => isSamePerson(other, person)) && {
      familyName: 'same_person',
    }),
    ...nameProblems(entry),
    ...(birthDate && { birthDate }),
  };
}

/** The date of birth says whether the newcomer is an adult, a child or an infant. */
export function AddTravellerSheet({
  trip,
  others,
  infantTerms,
  onAdd,
  onClose,
}: AddTravellerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { departureDate } = trip;
  const [needsSeat, setNeedsSeat] = useState(false);
  const { form, control, submit } = useCheckedForm<TravellerEntry>(
    (value) => ({ value, fields: problemsOf(value, others) }),
    BLANK_TRAVELLER,
  );
  const { isDirty } = form.formState;
  const born = readDate(useWatch({ control, name: 'birthDate' }));
  const isBaby =
    infantTerms !== undefined &&
    infantTerms.infantsPerAdult > 0 &&
    isCalendarDate(born) &&
    ageOn(born, departureDate) < infantTerms.infantAgeLimit;
  const add = submit((entry) => {
    const seated = isChildOn(born, departureDate) ? 'child' : 'adult';
    onClose();
    onAdd({
      ...travellerInput(entry),
      kind: isBaby && !needsSeat ? 'infant' : seated,
    });
  });
  const leave = useGuardedClose(isDirty, onClose);
  return (
    <Sheet
      visible
      title={t('booking.change.add')}
      onClose={leave}
      footer={<Button label={t('booking.change.addThis')} onPress={add} />}
    >
      <Text variant="small" color="secondaryText">
        {t(`booking.names.intro.${trip.product.market}`)}
      </Text>
      <NameFields
        control={control}
        family="familyName"
        given="givenName"
        onReturn={(part) =>
          form.setFocus(part === 'family' ? 'givenName' : 'birthDate')
        }
      />
      <BirthDateField
        control={control}
        name="birthDate"
        label={t('booking.names.birthDate')}
        placeholder={t('booking.names.birthDateExample')}
        hint={useBirthDateHint(born, departureDate)}
      />
      {isBaby && (
        <Checkbox
          label={t('booking.change.needsSeat')}
          value={needsSeat}
          onChange={setNeedsSeat}
        />
      )}
    </Sheet>
  );
}
