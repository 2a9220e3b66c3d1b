import type { StaffRecordDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { Text } from '../ui';

export function SavedBy({
  record,
}: {
  record: Pick<StaffRecordDto, 'updatedBy' | 'updatedAt'>;
}): ReactElement {
  const { t } = useTranslation();
  const when = useFormat().dateTime(record.updatedAt);
  return (
    <Text variant="small" color="secondaryText">
      {t('staff.form.savedBy', { who: record.updatedBy, when })}
    </Text>
  );
}
