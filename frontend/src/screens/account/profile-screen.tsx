import {
  splitLatinName,
  ticketName,
  UpdateProfileDto,
  type UserDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, Text, TextField } from '../../components/ui';
import { rememberAccount } from '../../hooks/use-account';
import { useDtoForm } from '../../hooks/use-dto-form';
import { updateMe } from '../../services/session-service';
import { useSession } from '../../stores/session.store';
import { showToast } from '../../stores/toast.store';

const LATIN = { autoCapitalize: 'characters', autoCorrect: false } as const;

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

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const dtoForm = useDtoForm(UpdateProfileDto, formValues(user));
  const { form, control } = dtoForm;
  const onTicket = ticketName(
    useWatch({ control, name: ['familyNameLatin', 'givenNameLatin'] }).join(
      ' ',
    ),
  );

  const save = async (changes: UpdateProfileDto): Promise<void> => {
    const saved = await updateMe(changes);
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
      <TextField
        control={control}
        name="familyNameLatin"
        label={t('account.profile.familyName')}
        placeholder="SATO"
        autoComplete="family-name"
        {...LATIN}
      />
      <TextField
        control={control}
        name="givenNameLatin"
        label={t('account.profile.givenName')}
        hint={
          onTicket
            ? t('account.profile.onTicket', { name: onTicket })
            : undefined
        }
        placeholder="HANA"
        autoComplete="given-name"
        {...LATIN}
      />
      <TextField
        control={control}
        name="nameLocal"
        label={t('account.profile.nameLocal')}
        placeholder={t('account.profile.nameLocalExample')}
        autoComplete="name"
      />
      <TextField
        control={control}
        name="birthDate"
        label={t('account.profile.birthDate')}
        hint={t('account.profile.birthDateHint')}
        inputMode="numeric"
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
