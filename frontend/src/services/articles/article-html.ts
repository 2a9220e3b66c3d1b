import {
  type ArticleDto,
  type DestinationOfferDto,
  escapeHtml,
  FORMATS,
  type Locale,
  localized,
  replaceChips,
  replacePictures,
} from '@travel-booking/contract';
import { i18n } from '../i18n';

/** On a wide screen a tall picture is narrowed to fit in view, but never below a phone's width. */
const TALLEST_PICTURE = 720;
const NARROWEST_PICTURE = 400;

export interface ChipWords {
  name: string;
  /** Null when nothing is on sale. */
  price: string | null;
  /** `Kyoto · from ¥24,800` */
  label: string;
  spoken: string;
}

export function chipWords(
  { destination, lowestPricePerAdult }: DestinationOfferDto,
  locale: Locale,
): ChipWords {
  const t = i18n.getFixedT(locale);
  const name = localized(destination, 'name', locale);
  const price =
    lowestPricePerAdult === null
      ? null
      : t('search.fromPrice', {
          price: FORMATS[locale].yen(lowestPricePerAdult),
        });
  const label = price ? `${name} · ${price}` : name;
  return {
    name,
    price,
    label,
    spoken: t('articles.findTripsTo', { place: label }),
  };
}

/**
 * The stored body as the reader shows it: chips become buttons with today's names
 * and prices, and each picture a blurred box of its final size, so nothing moves later.
 */
export function readerHtml({
  body,
  chips,
  pictures,
  locale,
}: ArticleDto): string {
  const alreadyPriced = new Set<string>();
  const withChips = replaceChips(body, (id, storedName) => {
    const offer = chips.find(({ destination }) => destination.id === id);
    if (!offer) return storedName;
    // A chip is part of a sentence, so it speaks the article's language.
    const { name, price, spoken } = chipWords(offer, locale);
    const suffix =
      price && !alreadyPriced.has(id) ? `<small> · ${price}</small>` : '';
    alreadyPriced.add(id);
    return `<button type="button" data-destination="${id}" aria-label="${escapeHtml(spoken)}">${escapeHtml(name)}${suffix}</button>`;
  });
  return replacePictures(withChips, (id, alt) => {
    const picture = pictures.find((candidate) => candidate.id === id);
    if (!picture) return '';
    const { width, height, placeholder } = picture;
    const widest = Math.max(
      NARROWEST_PICTURE,
      Math.round((TALLEST_PICTURE * width) / height),
    );
    return `<img data-picture="${id}" src="${placeholder}" alt="${alt}" style="aspect-ratio: ${width} / ${height}; max-width: ${widest}px" />`;
  });
}
