import { useQuery } from '@tanstack/react-query';
import {
  addDays,
  addMonths,
  isCalendarDate,
  monthOf,
  REPORT_NAMES,
  todayInJapan,
  type ReportName,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/staff';
import { DownloadButtons } from '../../components/staff/sheets/download-buttons';
import { OwnerPicker } from '../../components/staff/sheets/owner-picker';
import { ReportTable } from '../../components/staff/sheets/report-table';
import {
  ChipGroup,
  Column,
  DateInput,
  QueryState,
  Screen,
  Select,
  Text,
} from '../../components/ui';
import { useFormat, useLocale } from '../../hooks/use-format';
import { serverNow } from '../../services/server-clock';
import { fetchReport } from '../../services/staff/sheets-service';
import type { ListParams } from '../../services/staff/staff-service';

const MONTHS_OFFERED = 36;

interface ReportProps {
  name: ReportName;
  params: ListParams;
}

function Report({ name, params }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const asked = { ...params, language: useLocale() };
  const query = useQuery({
    queryKey: ['staff', 'reports', name, asked],
    queryFn: () => fetchReport(name, asked),
    staleTime: 0,
  });
  return (
    <QueryState query={query}>
      {(report) => (
        <Column>
          <Text variant="heading">{report.title}</Text>
          <Text variant="small" color="secondaryText">
            {t(`sheets.reports.${name}.hint`)}
          </Text>
          {report.rows.length === 0 ? (
            <Text>{t('sheets.reports.none')}</Text>
          ) : (
            <>
              <DownloadButtons
                path={`reports/${name}`}
                params={params}
                fileName={`${report.title} ${params.dateFrom ?? t('sheets.reports.sales.name')}`}
              />
              <ReportTable {...report} />
            </>
          )}
        </Column>
      )}
    </QueryState>
  );
}

function GuestReport({ name }: { name: 'rooms' | 'passengers' }): ReactElement {
  const { t } = useTranslation();
  const today = todayInJapan(new Date(serverNow()));
  const [ownerId, setOwnerId] = useState<string>();
  const [dateFrom, setDateFrom] = useState(today);
  const [dateTo, setDateTo] = useState(addDays(today, 30));
  const field = name === 'rooms' ? 'accommodationId' : 'legId';
  const areDates = isCalendarDate(dateFrom) && isCalendarDate(dateTo);
  return (
    <>
      <FieldRow>
        <OwnerPicker field={field} value={ownerId} onChange={setOwnerId} />
        <FieldRow narrow>
          <DateInput
            label={t('sheets.from')}
            value={dateFrom}
            onChange={setDateFrom}
          />
          <DateInput
            label={t('sheets.to')}
            value={dateTo}
            error={
              areDates && dateTo < dateFrom
                ? t('staff.problems.before_first_date')
                : undefined
            }
            onChange={setDateTo}
          />
        </FieldRow>
      </FieldRow>
      {ownerId && areDates && dateFrom <= dateTo ? (
        <Report name={name} params={{ [field]: ownerId, dateFrom, dateTo }} />
      ) : (
        <Text color="secondaryText">{t(`sheets.reports.${name}.choose`)}</Text>
      )}
    </>
  );
}

function SalesReport(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(todayInJapan(new Date(serverNow())));
  const [month, setMonth] = useState(thisMonth);
  return (
    <>
      <Select
        label={t('sheets.month')}
        value={month}
        onChange={setMonth}
        options={Array.from({ length: MONTHS_OFFERED }, (_, back) => {
          const value = addMonths(thisMonth, -back);
          return { value, label: format.month(value) };
        })}
      />
      <Report name="sales" params={{ month }} />
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState<ReportName>('rooms');
  return (
    <Screen wide title={t('staff.menu.StaffReports.title')}>
      <ChipGroup
        label={t('sheets.reports.which')}
        value={name}
        onChange={setName}
        options={REPORT_NAMES.map((value) => ({
          value,
          label: t(`sheets.reports.${value}.name`),
        }))}
      />
      {name === 'sales' ? (
        <SalesReport />
      ) : (
        <GuestReport key={name} name={name} />
      )}
    </Screen>
  );
}
