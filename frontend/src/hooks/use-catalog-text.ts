import {
  FORMATS,
  type Locale,
  localized,
  type NamedPlaceDto,
} from '@travel-booking/contract';
import { i18n } from '../services/i18n';
import {
  NEAR_DAYS,
  type SearchDates,
  type SearchParty,
} from '../utils/search/trip-search';
import { useLocale } from './use-format';

export interface CatalogText {
  /** A bilingual field in the reader's language. */
  read: <Key extends string>(
    record: Parameters<typeof localized<Key>>[0],
    key: Key,
  ) => string;
  /** "Anywhere" when there is no place. */
  place: (place: NamedPlaceDto | null | undefined) => string;
  dates: (dates: SearchDates) => string;
  /** With the number of rooms, where one was asked for. */
  party: (party: SearchParty) => string;
  /** `3泊5日` where an overnight flight adds a day. */
  length: (nights: number, days: number) => string;
}

function catalogText(locale: Locale): CatalogText {
  const t = i18n.getFixedT(locale);
  const format = FORMATS[locale];
  return {
    read: (record, key) => localized(record, key, locale),
    place: (place) =>
      place ? localized(place, 'name', locale) : t('search.form.anywhere'),
    dates: ({ date, flex }) => {
      if (flex === 'month') return format.month(date);
      return flex === 'near'
        ? t('search.dates.around', {
            date: format.date(date),
            days: NEAR_DAYS,
          })
        : format.date(date);
    },
    party: ({ adults, children, infants, rooms }) => {
      const party = format.party(adults, children, infants);
      return rooms ? t('search.party.inRooms', { party, count: rooms }) : party;
    },
    length: (nights, days) =>
      days === nights + 1
        ? format.nights(nights)
        : t('search.longerTrip', { count: nights, days }),
  };
}

const TEXTS = { en: catalogText('en'), ja: catalogText('ja') };

export function useCatalogText(): CatalogText {
  return TEXTS[useLocale()];
}
