import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '@travel-booking/contract';
import { Column, DateInput, Text } from '../../ui';
import { RecordList, type RecordListProps } from '../record-list';
import { Links } from '../links';

interface DatedListProps<Item> extends Pick<
  RecordListProps<Item>,
  'title' | 'source' | 'params' | 'renderItem' | 'empty'
> {
  /** Whose days these are. */
  owner: string | undefined;
  onAddRange: () => void;
  onAddDay: () => void;
}

/** Departures or allotments by date, from today or from a date that is asked for. */
export function DatedList<Item>({
  owner,
  onAddRange,
  onAddDay,
  params,
  ...list
}: DatedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [dateFrom, setDateFrom] = useState('');
  return (
    <RecordList
      {...list}
      params={{
        ...params,
        dateFrom: isCalendarDate(dateFrom) ? dateFrom : undefined,
        limit: 50,
      }}
      filters={
        <Column gap="sm">
          <Text numberOfLines={2} color="secondaryText">
            {owner}
          </Text>
          <Links
            links={[
              {
                label: t('staff.range.title'),
                icon: 'calendar-range',
                onPress: onAddRange,
              },
              {
                label: t('staff.range.addDay'),
                icon: 'plus',
                onPress: onAddDay,
              },
            ]}
          />
          <DateInput
            label={t('staff.range.showFrom')}
            value={dateFrom}
            onChange={setDateFrom}
          />
        </Column>
      }
    />
  );
}
