import type { ItemDraft } from './drafts';

const NUMBER = /\d+/;

const numberIn = (text: string | null): string | undefined =>
  text?.normalize('NFKC').match(NUMBER)?.[0];

const withNumber = (text: string, number: string): string =>
  text.normalize('NFKC').replace(NUMBER, number);

const airlineOf = (flightNumber: string | null): string | undefined =>
  flightNumber
    ?.toUpperCase()
    .match(/^([A-Z]{2}|[A-Z]\d|\d[A-Z])[ -]?\d+$/)?.[1];

/** The number typed in one language goes into the other. Another name leaves the Japanese to fall back on it. */
function serviceNumbers(was: ItemDraft, is: ItemDraft): Partial<ItemDraft> {
  const { serviceNumber: en, serviceNumberJa: ja } = is;
  const [keptEn, keptJa] = [
    en === was.serviceNumber,
    ja === was.serviceNumberJa,
  ];
  if (!ja || keptEn === keptJa) return {};
  const number = numberIn(keptEn ? ja : en);
  if (keptEn)
    return en && number ? { serviceNumber: withNumber(en, number) } : {};
  const letters = (text: string | null): string | undefined =>
    text?.replace(/[\d -]/g, '').toUpperCase();
  const isSameName = letters(en) === letters(was.serviceNumber);
  return {
    serviceNumberJa:
      isSameName && number && numberIn(ja) ? withNumber(ja, number) : null,
  };
}

/** Another airline's flight has neither the old one's code nor its check-in page. */
function airline(was: ItemDraft, is: ItemDraft): Partial<ItemDraft> {
  const carrierCode = airlineOf(is.serviceNumber);
  const isLeftOver =
    is.kind === 'flight' &&
    is.carrierCode === was.carrierCode &&
    airlineOf(was.serviceNumber) === was.carrierCode;
  if (!isLeftOver || !carrierCode || carrierCode === was.carrierCode) return {};
  return {
    carrierCode,
    ...(is.checkInUrl === was.checkInUrl && { checkInUrl: null }),
  };
}

/** A title that only named the two ends goes on naming them. */
function stations(was: ItemDraft, is: ItemDraft): Partial<ItemDraft> {
  const now = { ...is };
  for (const end of ['fromName', 'toName'] as const)
    if (is[end] !== was[end] && is[`${end}Ja`] === was[`${end}Ja`])
      now[`${end}Ja`] = null;
  const route = (item: ItemDraft): string =>
    `${item.fromName} → ${item.toName}`;
  const routeJa = (item: ItemDraft): string =>
    `${item.fromNameJa ?? item.fromName} → ${item.toNameJa ?? item.toName}`;
  const hasEnds = now.fromName && now.toName;
  return {
    fromNameJa: now.fromNameJa,
    toNameJa: now.toNameJa,
    ...(hasEnds && is.title === route(was) && { title: route(now) }),
    ...(hasEnds && is.titleJa === routeJa(was) && { titleJa: routeJa(now) }),
  };
}

/** An edited item, without what its old train, flight or stations left in the fields that were not touched. */
export function withoutLeftOvers(was: ItemDraft, is: ItemDraft): ItemDraft {
  return {
    ...is,
    ...serviceNumbers(was, is),
    ...airline(was, is),
    ...stations(was, is),
  };
}
