import {
  FORMATS,
  localized,
  type ItineraryItemDto,
  type Locale,
  type StaffItineraryDto,
} from '@travel-booking/contract';
import ical from 'ical-generator';
import type { Booking } from '../../bookings/booking.entity';

const WORDS: Record<Locale, { booking: string; localTime: string }> = {
  en: { booking: 'Booking', localTime: 'local time' },
  ja: { booking: '予約番号', localTime: '現地時間' },
};

function localTimes(
  { start, startZone, end, endZone }: ItineraryItemDto,
  locale: Locale,
): string {
  const { dateTime } = FORMATS[locale];
  const until = end ? ` → ${dateTime(end, endZone ?? startZone)}` : '';
  return `${dateTime(start, startZone)}${until} (${WORDS[locale].localTime})`;
}

/**
 * Times are UTC instants, which every calendar reads alike even when a flight starts and ends
 * in different zones. The clock times of the ticket go in the description.
 */
export function tripCalendar(
  booking: Booking,
  itinerary: StaffItineraryDto,
  locale: Locale,
): string {
  const tripTitle = localized(booking.product, 'title', locale);
  const calendar = ical({
    prodId: { company: 'Tabiji', product: 'Trips', language: locale },
  });
  for (const item of itinerary.items) {
    const { fromName, fromNameJa } = item;
    calendar.createEvent({
      // A later download with the same ids updates the events instead of doubling them.
      id: item.id,
      sequence: itinerary.version,
      stamp: new Date(itinerary.updatedAt),
      start: new Date(item.start),
      end: item.end ? new Date(item.end) : null,
      summary: localized(item, 'title', locale),
      location:
        fromName && localized({ fromName, fromNameJa }, 'fromName', locale),
      description: [
        localTimes(item, locale),
        localized(item, 'detail', locale),
        tripTitle,
        `${WORDS[locale].booking} ${booking.number}`,
      ]
        .filter(Boolean)
        .join('\n'),
    });
  }
  return calendar.toString();
}
