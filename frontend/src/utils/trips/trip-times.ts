import {
  type BookingDto,
  dateInZone,
  dateOfTripDay,
  daysBetween,
  FORMATS,
  type ItineraryItemDto,
  lastTripDay,
  type Locale,
  MINUTE_MS,
  todayInJapan,
} from '@travel-booking/contract';

export interface ItemTimes {
  /** The local date of the start. */
  date: string;
  starts: string;
  ends: string | null;
  /** `+1` when it ends on the next local date, `−1` on the one before, else empty. */
  dayShift: string;
  duration: string | null;
}

/** Each end in its own place's time, as printed on a ticket. */
export function timesOf(item: ItineraryItemDto, locale: Locale): ItemTimes {
  const format = FORMATS[locale];
  const date = dateInZone(new Date(item.start), item.startZone);
  const starts = format.time(item.start, item.startZone);
  if (!item.end)
    return { date, starts, ends: null, dayShift: '', duration: null };
  const endZone = item.endZone ?? item.startZone;
  const days = daysBetween(date, dateInZone(new Date(item.end), endZone));
  return {
    date,
    starts,
    ends: format.time(item.end, endZone),
    dayShift: days === 0 ? '' : `${days > 0 ? '+' : '−'}${Math.abs(days)}`,
    duration: format.duration(
      Math.round((Date.parse(item.end) - Date.parse(item.start)) / MINUTE_MS),
    ),
  };
}

export interface ItineraryDay {
  day: number;
  date: string;
  items: ItineraryItemDto[];
}

/** Keeps the order of time, so a day comes twice if the date line puts it so. */
export function daysOf(items: ItineraryItemDto[]): ItineraryDay[] {
  const days: ItineraryDay[] = [];
  for (const item of items) {
    const last = days.at(-1);
    if (last?.day === item.day) last.items.push(item);
    else
      days.push({
        day: item.day,
        date: dateInZone(new Date(item.start), item.startZone),
        items: [item],
      });
  }
  return days;
}

/** What is under way or comes next. A stay or a hired car lasts for days, so only its start counts. */
export function nextItemOf(
  items: ItineraryItemDto[],
  now: Date,
): ItineraryItemDto | undefined {
  return items.find(
    ({ kind, start, end }) =>
      new Date(kind === 'stay' || kind === 'car' ? start : (end ?? start)) >
      now,
  );
}

/** From the departure to the last day of the itinerary, or of the product where none is at hand. */
export function tripDates(
  trip: BookingDto & { itinerary?: ItineraryItemDto[] },
  locale: Locale,
  now: Date,
): string {
  const last = trip.itinerary?.at(-1);
  const lastDate = last
    ? dateInZone(
        new Date(last.end ?? last.start),
        last.endZone ?? last.startZone,
      )
    : dateOfTripDay(
        trip.departureDate,
        lastTripDay(trip.product, trip.options.returnLeg),
      );
  const range = FORMATS[locale].dateRange(trip.departureDate, lastDate);
  const dated = locale === 'ja' ? trip.departureDate : lastDate;
  const year = dated.slice(0, 4);
  if (todayInJapan(now).startsWith(year)) return range;
  return locale === 'ja' ? `${year}年${range}` : `${range} ${year}`;
}
