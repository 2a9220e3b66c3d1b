import type { AccommodationDto } from '../catalog/accommodation.dto';
import { localized, type Locale } from '../common/locale';
import type { ItineraryItemDto } from '../itineraries/itinerary.dto';
import { FORMATS } from './format';

export interface EventWords {
  title: string;
  location: string;
  notes: string;
}

const WORDS = {
  en: {
    booking: 'Booking',
    localTime: 'local time',
    terminal: (name: string) => `Terminal ${name}`,
  },
  ja: {
    booking: '予約番号',
    localTime: '現地時間',
    terminal: (name: string) => `ターミナル ${name}`,
  },
};

/** An item with what one needs on the way there: the service and terminal, or the hotel's address and phone. */
export function itemWords(
  item: ItineraryItemDto,
  accommodations: AccommodationDto[],
  locale: Locale,
): EventWords {
  const read = (name: string | null, nameJa: string | null): string | null =>
    name && localized({ name, nameJa }, 'name', locale);
  const title = localized(item, 'title', locale);
  const service = read(item.serviceNumber, item.serviceNumberJa);
  const stay = accommodations.find(({ id }) => id === item.accommodationId);
  const place = stay
    ? [localized(stay, 'name', locale), localized(stay, 'address', locale)]
    : [
        read(item.fromName, item.fromNameJa),
        item.terminal && WORDS[locale].terminal(item.terminal),
      ];
  return {
    title: service && !title.includes(service) ? `${service} ${title}` : title,
    location: place.filter(Boolean).join(', '),
    notes: [localized(item, 'detail', locale), stay?.phone]
      .filter(Boolean)
      .join('\n'),
  };
}

/** A calendar shows instants in the reader's zone, so the notes repeat the clock times of the ticket. */
export function calendarWords(
  item: ItineraryItemDto,
  trip: {
    number: string;
    product: { title: string; titleJa: string | null };
    accommodations: AccommodationDto[];
  },
  locale: Locale,
): EventWords {
  const { start, startZone, end, endZone } = item;
  const { dateTime } = FORMATS[locale];
  const until = end ? ` → ${dateTime(end, endZone ?? startZone)}` : '';
  const words = itemWords(item, trip.accommodations, locale);
  const notes = [
    `${dateTime(start, startZone)}${until} (${WORDS[locale].localTime})`,
    words.notes,
    localized(trip.product, 'title', locale),
    `${WORDS[locale].booking} ${trip.number}`,
  ];
  return { ...words, notes: notes.filter(Boolean).join('\n') };
}
