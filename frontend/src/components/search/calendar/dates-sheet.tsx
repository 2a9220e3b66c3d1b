import { monthOf } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOnSale } from '../../../hooks/search/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import {
  FLEXIBILITIES,
  isSearchableDate,
  lastSearchableDate,
  NEAR_DAYS,
  type Refinements,
  type SearchDates,
  tripFilter,
  type TripSearch,
} from '../../../utils/search/trip-search';
import { AfterFirstFrame, Button, ChipGroup, DateInput, Sheet } from '../../ui';
import { PriceCalendar } from './price-calendar';

interface DatesSheetProps {
  search: TripSearch;
  refinements?: Refinements;
  onChange: (dates: SearchDates) => void;
  onClose: () => void;
}

/** Every choice applies at once, so closing the sheet loses nothing. Mount it to open it. */
export function DatesSheet({
  search,
  refinements,
  onChange,
  onClose,
}: DatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useCatalogText();
  const { date, flex, adults, children } = search;
  const [month, setMonth] = useState(monthOf(date));
  const [refusedDate, setRefusedDate] = useState<string>();
  const first = firstOnSale();

  const change = (dates: SearchDates): void => {
    setRefusedDate(undefined);
    setMonth(monthOf(dates.date));
    onChange(dates);
  };
  const chooseDay = (day: string): void =>
    change({ date: day, flex: flex === 'month' ? 'exact' : flex });
  const chooseMonth = (shown: string): void =>
    change({
      date: shown === monthOf(first) ? first : `${shown}-01`,
      flex: 'month',
    });
  const range = {
    from: format.fullDate(first),
    to: format.fullDate(lastSearchableDate(first)),
  };

  return (
    <Sheet
      visible
      tall
      title={t('search.dates.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('search.dates.use', { dates: text.dates(search) })}
          onPress={onClose}
        />
      }
    >
      <ChipGroup
        label={t('search.dates.flexibility')}
        options={FLEXIBILITIES.map((value) => ({
          value,
          label: t(`search.dates.${value}`, { days: NEAR_DAYS }),
        }))}
        value={flex}
        onChange={(value) =>
          value === 'month' && month !== monthOf(date)
            ? chooseMonth(month)
            : change({ date, flex: value })
        }
      />
      <AfterFirstFrame>
        <PriceCalendar
          filter={{ ...tripFilter(search, refinements), adults, children }}
          month={month}
          onMonthChange={flex === 'month' ? chooseMonth : setMonth}
          chosen={search}
          onChoose={chooseDay}
        />
        <DateInput
          label={t('search.dates.jump')}
          value={refusedDate ?? date}
          error={
            refusedDate === undefined
              ? undefined
              : t('search.dates.outOfRange', range)
          }
          onChange={(typed) =>
            isSearchableDate(typed, first)
              ? chooseDay(typed)
              : setRefusedDate(typed)
          }
        />
      </AfterFirstFrame>
    </Sheet>
  );
}
