import {
  FORMATS,
  localized,
  type ItineraryItemDto,
  type Locale,
} from '@travel-booking/contract';

/** `NH 186 · Fri 12 Feb 19:50` */
export function serviceAndTime(item: ItineraryItemDto, locale: Locale): string {
  const service = localized(
    { ...item, serviceNumber: item.serviceNumber ?? '' },
    'serviceNumber',
    locale,
  );
  return [service, FORMATS[locale].dateTime(item.start, item.startZone)]
    .filter(Boolean)
    .join(' · ');
}
