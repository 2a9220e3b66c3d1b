import {
  FORMATS,
  localized,
  type BookedLegDto,
  type BookedProductDto,
  type Locale,
  type RoomParty,
} from '@travel-booking/contract';

export function partyWords(
  { adults, children, infants }: RoomParty,
  locale: Locale,
): string {
  return FORMATS[locale].party(adults, children, infants);
}

export function legWords(leg: BookedLegDto, locale: Locale): string {
  const [service, from, to] = (
    ['serviceNumber', 'fromName', 'toName'] as const
  ).map((key) => localized(leg, key, locale));
  const date = FORMATS[locale].date(leg.date);
  const nextDay = leg.arrivalDayOffset > 0 ? ` (+${leg.arrivalDayOffset})` : '';
  return `${date} ${service} ${from} ${leg.departureTime} → ${to} ${leg.arrivalTime}${nextDay}`;
}

export function innName(
  { accommodationName: name, accommodationNameJa: nameJa }: BookedProductDto,
  locale: Locale,
): string | null {
  return name && localized({ name, nameJa }, 'name', locale);
}

export function namesInRoom(
  travellers: { nameLatin: string; room: number }[],
  position: number,
): string {
  return travellers
    .filter(({ room }) => room === position)
    .map(({ nameLatin }) => nameLatin)
    .join(', ');
}
