import type { ArticleCardDto, Locale } from '@travel-booking/contract';

/** Articles about the place lead those that only mention it. Within each, the reader's language comes first. */
export function byRelevance<
  Card extends Pick<ArticleCardDto, 'locale' | 'destinationIds'>,
>(articles: Card[], locale: Locale, destinationId?: string): Card[] {
  const rank = (article: Card): number =>
    (destinationId && !article.destinationIds.includes(destinationId) ? 2 : 0) +
    (article.locale === locale ? 0 : 1);
  return [...articles].sort((a, b) => rank(a) - rank(b));
}
