import { monthOf } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOnSale } from '../../../hooks/search/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { editDraft } from '../../../stores/search/search.store';
import {
  FLEXIBILITIES,
  type Flexibility,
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
  /** Besides the saved form, which always follows. */
  onChange?: (dates: SearchDates) => void;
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
  const { date, flex } = search;
  const [month, setMonth] = useState(monthOf(date));
  const [refusedDate, setRefusedDate] = useState<string>();
  // A picked day is that day, unless the reader asked here for the days around it.
  const [wantsNear, setWantsNear] = useState(false);
  const first = firstOnSale();

  const change = (dates: SearchDates): void => {
    setRefusedDate(undefined);
    setMonth(monthOf(dates.date));
    onChange?.(dates);
    editDraft({ ...dates, datesChosen: true });
  };
  const chooseDay = (day: string): void =>
    change({ date: day, flex: wantsNear ? 'near' : 'exact' });
  const chooseMonth = (shown: string): void =>
    change({
      date: shown === monthOf(first) ? first : `${shown}-01`,
      flex: 'month',
    });
  const chooseFlexibility = (chosen: Flexibility): void => {
    setWantsNear(chosen === 'near');
    if (chosen === 'month' && month !== monthOf(date)) chooseMonth(month);
    else change({ date, flex: chosen });
  };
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
        onChange={chooseFlexibility}
      />
      <AfterFirstFrame>
        <PriceCalendar
          filter={tripFilter(search, refinements)}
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
