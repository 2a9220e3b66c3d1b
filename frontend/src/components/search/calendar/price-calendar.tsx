import {
  addDays,
  addMonths,
  datesOfMonth,
  monthOf,
  weekdayOf,
  type TripFilterDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  firstOnSale,
  usePriceCalendar,
} from '../../../hooks/search/use-catalog';
import { useOwnHolds } from '../../../hooks/search/use-own-holds';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { spacing } from '../../../styles';
import {
  dateBounds,
  lastSearchableDate,
  readParty,
  type SearchDates,
} from '../../../utils/search/trip-search';
import { Column, ErrorBanner, IconButton, Row, Text } from '../../ui';
import {
  CALENDAR_COLUMN,
  CalendarDay,
  noteSizeFor,
  weekdayColor,
} from './calendar-day';

const A_SUNDAY = '2023-01-01';
const WEEK = Array.from({ length: 7 }, (_, index) => addDays(A_SUNDAY, index));

interface PriceCalendarProps {
  filter: TripFilterDto;
  month: string;
  onMonthChange: (month: string) => void;
  chosen: SearchDates | undefined;
  onChoose: (date: string) => void;
  /** Days with no room for the party cannot be chosen. */
  bookableOnly?: boolean;
}

/** A month with the party's lowest total under each day. */
export function PriceCalendar({
  filter,
  month,
  onMonthChange,
  chosen,
  onChoose,
  bookableOnly,
}: PriceCalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read, party } = useCatalogText();
  const calendar = usePriceCalendar({ ...filter, month });
  const days = calendar.data?.days;
  const heldDates = useOwnHolds(({ product }) =>
    filter.productId
      ? product.id === filter.productId
      : product.type === filter.type &&
        product.destinationId === filter.destinationId,
  ).map(({ departureDate }) => departureDate);
  const first = firstOnSale();
  const dates = datesOfMonth(month);
  const totals =
    days?.flatMap(({ lowestTotalYen }) => lowestTotalYen ?? []) ?? [];
  const cheapest = new Set(totals).size > 1 ? Math.min(...totals) : undefined;
  const bounds = chosen && dateBounds(chosen);
  const { width, fontScale } = useWindowDimensions();
  const dayWidth = (width - 2 * (spacing.lg - spacing.md)) / WEEK.length;
  const noteSize = noteSizeFor(totals, dayWidth, fontScale);

  const markOf = (date: string): 'chosen' | 'included' | undefined => {
    if (
      !bounds ||
      date < first ||
      date < bounds.dateFrom ||
      date > bounds.dateTo
    )
      return undefined;
    return date === chosen.date && chosen.flex !== 'month'
      ? 'chosen'
      : 'included';
  };

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('search.calendar.previous')}
          disabled={month <= monthOf(first)}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text variant="heading" aria-live="polite">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('search.calendar.next')}
          disabled={month >= monthOf(lastSearchableDate(first))}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.grid}>
        {WEEK.map((date) => (
          <Text
            key={date}
            variant="caption"
            align="center"
            color={weekdayColor(date)}
            maxFontSizeMultiplier={1.3}
            style={CALENDAR_COLUMN}
          >
            {format.weekday(date)}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={format.month(month)}
        style={styles.grid}
      >
        {WEEK.slice(0, weekdayOf(dates[0])).map((blank) => (
          <View key={blank} style={CALENDAR_COLUMN} />
        ))}
        {dates.map((date, index) => (
          <CalendarDay
            key={date}
            date={date}
            day={days?.[index]}
            mark={markOf(date)}
            isCheapest={
              cheapest !== undefined &&
              days?.[index].lowestTotalYen === cheapest
            }
            noteSize={noteSize}
            isHeld={heldDates.includes(date)}
            isPast={date < first}
            disabled={
              date < first ||
              (Boolean(bookableOnly) &&
                days?.[index].state !== 'available' &&
                !heldDates.includes(date))
            }
            onPress={() => onChoose(date)}
          />
        ))}
      </View>
      <ErrorBanner
        error={calendar.error}
        onRetry={() => void calendar.refetch()}
      />
      {(days ?? !calendar.error) && (
        <Text variant="caption" color="secondaryText">
          {days
            ? t('search.calendar.legend', {
                party: party(readParty(filter)),
              })
            : t(`search.calendar.${calendar.isPaused ? 'offline' : 'loading'}`)}
        </Text>
      )}
      {days?.map(
        ({ date, holiday }) =>
          holiday &&
          date >= first && (
            <Text key={date} variant="caption" color="danger">
              {`● ${format.date(date)} ${read(holiday, 'name')}`}
            </Text>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reaches into the margins, so that a day is wide enough for a thumb on a small phone.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.md,
  },
});
