import { SHEET_NAMES, type SheetName } from '@travel-booking/contract';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportForm } from '../../components/staff/sheets/export-form';
import { ImportPanel } from '../../components/staff/sheets/import-panel';
import { ChipGroup, Screen, Section } from '../../components/ui';

export function SheetsScreen(): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState<SheetName>('departures');
  return (
    <Screen title={t('staff.menu.StaffSheets.title')}>
      <ChipGroup
        label={t('sheets.which')}
        value={name}
        onChange={setName}
        options={SHEET_NAMES.map((value) => ({
          value,
          label: t(`sheets.names.${value}`),
        }))}
      />
      <Fragment key={name}>
        <Section title={t('sheets.export')} hint={t('sheets.exportHint')}>
          <ExportForm name={name} />
        </Section>
        <Section title={t('sheets.import')} hint={t('sheets.importHint')}>
          <ImportPanel name={name} />
        </Section>
      </Fragment>
    </Screen>
  );
}
