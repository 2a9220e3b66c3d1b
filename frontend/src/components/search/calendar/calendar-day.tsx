import { weekdayOf, type PriceCalendarDayDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { type ColorName, colors, radius } from '../../../styles';
import { Tappable, Text } from '../../ui';

const MILLION = 1_000_000;
const NOTE_SIZE = 11;
const BORDER = 1;
// The widest among system fonts, in bold.
const DIGIT_EM = 0.66;
const COMMA_EM = 0.36;

export const CALENDAR_COLUMN = { width: `${100 / 7}%` } as const;

/** As on every Japanese calendar: Saturdays blue, Sundays and holidays red. */
export function weekdayColor(date: string): ColorName {
  const weekday = weekdayOf(date);
  if (weekday === 0) return 'danger';
  return weekday === 6 ? 'primary' : 'text';
}

/** As large as the reader's text size asks, but never wider than a day. */
export function noteSizeFor(
  totals: number[],
  dayWidth: number,
  fontScale: number,
): number {
  const digits = String(
    Math.min(Math.max(10_000, ...totals), MILLION - 1),
  ).length;
  const fitting = (dayWidth - 2 * BORDER) / (digits * DIGIT_EM + COMMA_EM);
  return Math.min(NOTE_SIZE * Math.min(fontScale, 1.3), fitting);
}

interface CalendarDayProps {
  date: string;
  /** Undefined while prices load. */
  day: PriceCalendarDayDto | undefined;
  mark: 'chosen' | 'included' | undefined;
  isCheapest: boolean;
  /** The member holds seats on this day. */
  isHeld: boolean;
  isPast: boolean;
  disabled: boolean;
  /** From `noteSizeFor`, so that a month's prices are all one size. */
  noteSize: number;
  onPress: () => void;
}

export function CalendarDay({
  date,
  day,
  mark,
  isCheapest,
  isHeld,
  isPast,
  disabled,
  noteSize,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const { read } = useCatalogText();
  const total = day?.lowestTotalYen ?? null;
  const chosen = mark === 'chosen';

  /** Seven digits don't fit a cell; rounding up never promises too low a price. */
  const shortPrice = (yen: number): string => {
    if (yen < MILLION) return format.yen(yen).slice(1);
    const tenThousands = Math.ceil(yen / 10_000);
    return locale === 'ja'
      ? `${tenThousands}万`
      : `${(tenThousands / 100).toFixed(2)}M`;
  };
  let [note, spokenNote] = ['', ''];
  if (total !== null)
    [note, spokenNote] = [shortPrice(total), format.yen(total)];
  else if (isHeld)
    [note, spokenNote] = [
      t('search.calendar.held'),
      t('search.calendar.heldByYou'),
    ];
  else if (day?.state === 'sold_out')
    [note, spokenNote] = [t('search.calendar.full'), t('search.soldOut')];
  else if (day && !isPast)
    [note, spokenNote] = ['–', t('search.calendar.noDeparture')];
  const label = [
    format.date(date),
    day?.holiday && read(day.holiday, 'name'),
    spokenNote,
    isCheapest && t('search.calendar.cheapest'),
  ];

  const dayColor = day?.holiday ? 'danger' : weekdayColor(date);
  const noteColor = isCheapest ? 'success' : 'secondaryText';
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={label.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, mark && styles[mark], isPast && styles.past]}
    >
      <Text
        bold={total !== null}
        tabular
        maxFontSizeMultiplier={1.3}
        color={chosen ? 'text' : dayColor}
      >
        {Number(date.slice(8))}
      </Text>
      <Text
        bold={isCheapest}
        color={chosen ? 'text' : noteColor}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.note, { fontSize: noteSize }]}
      >
        {note}
      </Text>
      {day?.holiday && <View style={styles.holiday} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...CALENDAR_COLUMN,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: BORDER,
    borderColor: colors.background,
  },
  chosen: { backgroundColor: colors.sage, borderColor: colors.text },
  included: { backgroundColor: colors.sageFill },
  past: { opacity: 0.35 },
  note: {
    alignSelf: 'stretch',
    textAlign: 'center',
    lineHeight: 17,
    minHeight: 17,
    letterSpacing: -0.3,
  },
  holiday: {
    position: 'absolute',
    top: 7,
    right: 6,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
