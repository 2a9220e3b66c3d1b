import {
  FORMATS,
  localized,
  type ItineraryItemDto,
  type Locale,
  type TripDto,
} from '@travel-booking/contract';

/** `NH 186 · Fri 12 Feb 19:50` */
export function serviceAndTime(
  item: Pick<
    ItineraryItemDto,
    'serviceNumber' | 'serviceNumberJa' | 'start' | 'startZone'
  >,
  locale: Locale,
): string {
  const service = localized(
    { ...item, serviceNumber: item.serviceNumber ?? '' },
    'serviceNumber',
    locale,
  );
  return [service, FORMATS[locale].dateTime(item.start, item.startZone)]
    .filter(Boolean)
    .join(' · ');
}

/** The booking's number and its first traveller. */
export function bookingLine({ number, travellers }: TripDto): string {
  return [number, travellers[0]?.nameLatin].filter(Boolean).join(' · ');
}
