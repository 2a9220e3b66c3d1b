import {
  type ItineraryItemDto,
  type Locale,
  localized,
  type TripDto,
} from '@travel-booking/contract';
import type { TFunction } from 'i18next';
import { namesOf } from '../trips/leg-names';

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

/** With what one needs on the way there: the service, the terminal, or the hotel's address and phone. */
export function calendarEventOf(
  item: ItineraryItemDto,
  trip: Pick<TripDto, 'number' | 'accommodations'>,
  locale: Locale,
  t: TFunction,
): CalendarEvent {
  const { from, service } = namesOf(item, locale);
  const title = localized(item, 'title', locale);
  const stay = trip.accommodations.find(
    ({ id }) => id === item.accommodationId,
  );
  const place = stay
    ? [localized(stay, 'name', locale), localized(stay, 'address', locale)]
    : [
        from.name,
        item.terminal &&
          t('trips.ticket.terminalNamed', { terminal: item.terminal }),
      ];
  return {
    title: service && !title.includes(service) ? `${service} ${title}` : title,
    startDate: new Date(item.start),
    endDate: new Date(item.end ?? item.start),
    timeZone: item.startZone,
    location: place.filter(Boolean).join(', '),
    notes: [
      localized(item, 'detail', locale),
      stay?.phone,
      `${t('booking.done.number')} ${trip.number}`,
    ]
      .filter(Boolean)
      .join('\n'),
  };
}
