import type { ArticleCardDto } from '@travel-booking/contract';
import type { Settings } from '../common/settings';

/** What `CARD_COLUMNS` selects. */
export type CardRow = Omit<
  ArticleCardDto,
  'heroImageUrl' | 'destinationIds' | 'publishedAt'
> & { publishedAt: Date };

export function toCard(row: CardRow, { publicUrl }: Settings): ArticleCardDto {
  return {
    ...row,
    heroImageUrl: row.hero && `${publicUrl}/pictures/${row.hero.id}`,
    destinationIds: row.places.map(({ id }) => id),
    publishedAt: row.publishedAt.toISOString(),
  };
}
