import {
  checkDto,
  type Checked,
  isCalendarDate,
  isPastDate,
  readDate,
  splitLatinName,
  UpdateProfileDto,
  type UserDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameFields } from '../../components/booking/name-fields';
import {
  BirthDateField,
  Column,
  FormScreen,
  Text,
  TextField,
} from '../../components/ui';
import { rememberAccount } from '../../hooks/account/use-account';
import { useCheckedForm } from '../../hooks/use-dto-form';
import { serverNow } from '../../services/server-clock';
import { updateMe } from '../../services/session-service';
import { useSession } from '../../stores/session.store';
import { showToast } from '../../stores/toast.store';

function formValues(user: UserDto | null): UpdateProfileDto {
  const { family, given } = splitLatinName(
    user?.nameLatin ?? '',
    user?.familyNameLatin,
  );
  return {
    familyNameLatin: family,
    givenNameLatin: given,
    nameLocal: user?.nameLocal ?? '',
    birthDate: user?.birthDate ?? '',
    phone: user?.phone ?? '',
  };
}

/** The DTO has no clock, so the server's rule for a birth date is added to it. */
function checkProfile(input: UpdateProfileDto): Checked<UpdateProfileDto> {
  const checked = checkDto(UpdateProfileDto, input);
  const born = readDate(input.birthDate ?? '');
  return isCalendarDate(born) && !isPastDate(born, new Date(serverNow()))
    ? { fields: { ...checked.fields, birthDate: 'not_past' } }
    : checked;
}

const SAVED_TOGETHER: (keyof UpdateProfileDto)[][] = [
  ['familyNameLatin', 'givenNameLatin'],
  ['nameLocal'],
  ['birthDate'],
  ['phone'],
];

/** Leaves out what was not edited here, since another phone may have changed it. */
function editedOnly(
  values: UpdateProfileDto,
  isEdited: (field: keyof UpdateProfileDto) => boolean,
): UpdateProfileDto {
  const edited = SAVED_TOGETHER.filter((fields) => fields.some(isEdited));
  return Object.fromEntries(
    edited.flat().map((field) => [field, values[field]]),
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const dtoForm = useCheckedForm(checkProfile, formValues(user));
  const { form, control } = dtoForm;

  const save = async (values: UpdateProfileDto): Promise<void> => {
    const saved = await updateMe(
      editedOnly(
        values,
        (field) =>
          form.getValues(field) !== form.formState.defaultValues?.[field],
      ),
    );
    rememberAccount(saved);
    form.reset(formValues(saved));
    showToast(t('common.saved'));
  };

  return (
    <FormScreen
      title={t('account.profile.title')}
      dtoForm={dtoForm}
      onSubmit={save}
    >
      <Text color="secondaryText">{t('account.profile.lead')}</Text>
      <Column gap="sm">
        <NameFields
          control={control}
          family="familyNameLatin"
          given="givenNameLatin"
        />
      </Column>
      <TextField
        control={control}
        name="nameLocal"
        label={t('account.profile.nameLocal')}
        placeholder={t('account.profile.nameLocalExample')}
        autoComplete="name"
      />
      <BirthDateField
        control={control}
        name="birthDate"
        label={t('account.profile.birthDate')}
        hint={t('booking.names.birthDateHint')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('account.profile.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
