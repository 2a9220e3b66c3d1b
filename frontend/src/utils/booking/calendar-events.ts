import {
  calendarWords,
  type EventWords,
  type ItineraryItemDto,
  type Locale,
  type TripDto,
} from '@travel-booking/contract';

export interface CalendarEvent extends EventWords {
  startDate: Date;
  endDate: Date;
  timeZone: string;
}

export function calendarEventOf(
  item: ItineraryItemDto,
  trip: TripDto,
  locale: Locale,
): CalendarEvent {
  return {
    ...calendarWords(item, trip, locale),
    startDate: new Date(item.start),
    endDate: new Date(item.end ?? item.start),
    timeZone: item.startZone,
  };
}
