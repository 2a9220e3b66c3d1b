import {
  calendarWords,
  type Locale,
  type TripDto,
} from '@travel-booking/contract';
import ical from 'ical-generator';
import type { Booking } from '../../bookings/booking.entity';

export interface CalendarFacts extends Pick<
  TripDto,
  'itinerary' | 'accommodations'
> {
  version: number;
  updatedAt: string;
}

/** Times are UTC instants, which every calendar reads alike even when a flight starts and ends in different zones. */
export function tripCalendar(
  { number, product }: Booking,
  { itinerary, accommodations, version, updatedAt }: CalendarFacts,
  locale: Locale,
): string {
  const calendar = ical({
    prodId: { company: 'Tabiji', product: 'Trips', language: locale },
  });
  const trip = { number, product, accommodations };
  for (const item of itinerary) {
    const { title, location, notes } = calendarWords(item, trip, locale);
    calendar.createEvent({
      // A later download with the same ids updates the events instead of doubling them.
      id: item.id,
      sequence: version,
      stamp: new Date(updatedAt),
      start: new Date(item.start),
      end: item.end ? new Date(item.end) : null,
      summary: title,
      location: location || null,
      description: notes,
    });
  }
  return calendar.toString();
}
