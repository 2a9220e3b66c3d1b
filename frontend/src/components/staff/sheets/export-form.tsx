import { todayInJapan, type SheetName } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../services/server-clock';
import { Column, DateInput } from '../../ui';
import { FieldRow } from '../field-layout';
import { DownloadButtons } from './download-buttons';
import { type OwnerField, OwnerPicker } from './owner-picker';

const OWNERS: Record<SheetName, OwnerField> = {
  departures: 'productId',
  legs: 'legId',
  'leg-allotments': 'legId',
  'room-allotments': 'accommodationId',
};

export function ExportForm({ name }: { name: SheetName }): ReactElement {
  const { t } = useTranslation();
  const today = todayInJapan(new Date(serverNow()));
  const [ownerId, setOwnerId] = useState<string>();
  const [dateFrom, setDateFrom] = useState(today);
  const [dateTo, setDateTo] = useState('');
  const isDated = name !== 'legs';
  return (
    <Column>
      <OwnerPicker
        optional
        field={OWNERS[name]}
        value={ownerId}
        onChange={setOwnerId}
      />
      {isDated && (
        <FieldRow narrow>
          <DateInput
            label={t('sheets.from')}
            value={dateFrom}
            onChange={setDateFrom}
          />
          <DateInput
            label={t('sheets.toOptional')}
            value={dateTo}
            min={dateFrom}
            onChange={setDateTo}
          />
        </FieldRow>
      )}
      <DownloadButtons
        path={`sheets/${name}`}
        params={{
          [OWNERS[name]]: ownerId,
          ...(isDated && { dateFrom, dateTo }),
        }}
        fileName={`${name}-${today}`}
      />
    </Column>
  );
}
