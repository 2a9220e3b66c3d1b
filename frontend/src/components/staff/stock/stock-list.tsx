import { isCalendarDate, todayInJapan } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { serverNow } from '../../../services/server-clock';
import { Column, DateInput, Row } from '../../ui';
import { Links } from '../links';
import { NEW_RECORD } from '../record-form';
import { RecordList } from '../record-list';
import { RecordRow } from '../record-row';
import type { StockDay, StockProps } from './stock';
import { StockLeft } from './stock-left';

/** The days in order, from today or from a date that is asked for. */
export function StockList<Day extends StockDay, Amounts extends FieldValues>({
  stock,
}: StockProps<Day, Amounts>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [dateFrom, setDateFrom] = useState(() =>
    todayInJapan(new Date(serverNow())),
  );
  const { words, openDay } = stock;
  return (
    <RecordList
      title={words.list}
      subtitle={stock.ownerName}
      source={stock.resource}
      params={{
        ...stock.ownerField,
        dateFrom: isCalendarDate(dateFrom) ? dateFrom : undefined,
        limit: 50,
      }}
      header={
        <Column>
          <Links
            links={[
              {
                label: t('staff.range.title'),
                icon: 'calendar-range',
                onPress: stock.openRange,
              },
              {
                label: t('staff.range.addDay'),
                icon: 'plus',
                onPress: () => openDay(NEW_RECORD),
              },
              ...(stock.rangeLinks ?? []),
            ]}
          />
          <Row>
            <DateInput
              label={t('staff.range.showFrom')}
              value={dateFrom}
              onChange={setDateFrom}
            />
          </Row>
        </Column>
      }
      empty={{
        icon: 'calendar-month-outline',
        title: words.none,
        message: words.noneHint,
      }}
      renderItem={(day) => (
        <RecordRow
          title={format.fullDate(day.date)}
          subtitle={stock.subtitleOf?.(day)}
          trailing={<StockLeft {...stock.countsOf(day)} />}
          onPress={() => openDay(day.id)}
        />
      )}
    />
  );
}
