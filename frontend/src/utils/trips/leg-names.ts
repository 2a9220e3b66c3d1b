import type { ItineraryItemDto, Locale } from '@travel-booking/contract';

export interface Place {
  /** The airport's code, where there is one. */
  code: string | null;
  name: string | null;
}

export interface LegNames {
  from: Place;
  to: Place;
  service: string | null;
  /** `HND → OKA`, `Tokyo → Kyoto`, or the item's title when it names no places. */
  route: string;
}

/** `localized` for text that may be absent in both languages. */
export function eitherLanguage(
  text: string | null,
  textJa: string | null,
  locale: Locale,
): string | null {
  return (locale === 'ja' ? textJa || text : text || textJa) || null;
}

export function namesOf(item: ItineraryItemDto, locale: Locale): LegNames {
  const from = {
    code: item.airportIata,
    name: eitherLanguage(item.fromName, item.fromNameJa, locale),
  };
  const to = {
    code: item.arrivalIata,
    name: eitherLanguage(item.toName, item.toNameJa, locale),
  };
  const ends = [from, to].map(({ code, name }) => code ?? name);
  return {
    from,
    to,
    service: eitherLanguage(item.serviceNumber, item.serviceNumberJa, locale),
    route: ends.every(Boolean)
      ? ends.join(' → ')
      : (eitherLanguage(item.title, item.titleJa, locale) ?? ''),
  };
}
