import { useNavigation } from '@react-navigation/native';
import {
  AnnouncementDraftDto,
  type AudienceQueryDto,
  type BookedDepartureDto,
  localized,
} from '@travel-booking/contract';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RecordSheet } from '../../../components/staff';
import {
  ChipGroup,
  confirm,
  FieldFrame,
  FormScreen,
  ListRow,
  PickerButton,
  TextField,
  useField,
} from '../../../components/ui';
import { useDtoForm } from '../../../hooks/use-dto-form';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { useParams } from '../../../hooks/use-navigation';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { hasErrorCode, RequestError } from '../../../services/request-error';
import {
  bookedDepartures,
  countAudience,
  sendAnnouncement,
} from '../../../services/messages/staff-messages-service';
import { showToast } from '../../../stores/toast.store';

type Target = keyof AudienceQueryDto;

const TARGETS: Target[] = ['bookingNumber', 'email', 'departureId'];
const BLANK: AnnouncementDraftDto = {
  bookingNumber: '',
  email: '',
  departureId: '',
  title: '',
  body: '',
};

function DepartureField({
  control,
}: {
  control: Control<AnnouncementDraftDto>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const { value, onChange, error } = useField({ control, name: 'departureId' });
  const [chosen, setChosen] = useState<BookedDepartureDto>();
  const [isOpen, setOpen] = useState(false);
  const label = t('messages.composer.departure');
  return (
    <>
      <PickerButton
        label={label}
        error={error}
        text={
          value && chosen
            ? `${format.date(chosen.date)} · ${localized(chosen, 'title', locale)}`
            : undefined
        }
        placeholder={t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <RecordSheet
          title={label}
          source={bookedDepartures}
          describe={(departure) => ({
            title: localized(departure, 'title', locale),
            subtitle: format.fullDate(departure.date),
          })}
          emptyHint={t('messages.composer.noDepartures')}
          onPick={(departure) => {
            setChosen(departure);
            onChange(departure.id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function NoticeComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bookingNumber = '' } = useParams<'StaffNotice'>();
  const dtoForm = useDtoForm(AnnouncementDraftDto, { ...BLANK, bookingNumber });
  const { control, form } = dtoForm;
  const [target, setTarget] = useState<Target>('bookingNumber');
  // Kept until the server has answered for it, so that a try after a lost reply can't send twice.
  const [id, setId] = useState(randomUUID);

  const changeTarget = (next: Target): void => {
    if (next === target) return;
    form.resetField(target, { defaultValue: '' });
    setTarget(next);
  };

  const review = async (draft: AnnouncementDraftDto): Promise<void> => {
    if (!draft[target])
      throw new RequestError('invalid_input', 400, { [target]: 'required' });
    const count = await countAudience({ [target]: draft[target] });
    const recipients = t('messages.composer.recipients', { count });
    const isSure = await confirm({
      title: t('messages.composer.confirm', { recipients }),
      message: t('messages.composer.confirmHint'),
      confirmLabel: t('messages.composer.send'),
    });
    if (!isSure) return;
    await sendAnnouncement({ ...draft, id, count }).catch((error: unknown) => {
      if (!hasErrorCode(error, 'already_exists')) throw error;
      setId(randomUUID());
      refreshAfterStaffWrite();
      throw new RequestError('earlier_notice_sent');
    });
    setId(randomUUID());
    form.reset(BLANK);
    refreshAfterStaffWrite();
    showToast(t('messages.composer.sent', { recipients }));
  };

  return (
    <FormScreen
      title={t('messages.composer.title')}
      dtoForm={dtoForm}
      onSubmit={review}
      submitLabel={t('messages.composer.review')}
    >
      <FieldFrame label={t('messages.composer.to')}>
        <ChipGroup
          label={t('messages.composer.to')}
          options={TARGETS.map((value) => ({
            value,
            label: t(`messages.composer.audiences.${value}`),
          }))}
          value={target}
          onChange={changeTarget}
        />
      </FieldFrame>
      {target === 'departureId' ? (
        <DepartureField control={control} />
      ) : (
        <TextField
          key={target}
          control={control}
          name={target}
          label={t(`messages.composer.${target}`)}
          inputMode={target === 'email' ? 'email' : 'text'}
          autoCapitalize={target === 'email' ? 'none' : 'characters'}
          autoCorrect={false}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('messages.composer.subject')}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t('messages.composer.body')}
        hint={t('messages.composer.bodyHint')}
      />
      <ListRow
        icon="history"
        title={t('messages.composer.history')}
        onPress={() => navigation.navigate('StaffSentNotices')}
      />
    </FormScreen>
  );
}
