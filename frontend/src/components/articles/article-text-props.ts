import type { Locale } from '@travel-booking/contract';
import type { LoadedPictures } from '../../hooks/articles/use-article';

export interface ArticleTextProps {
  /** From `readerHtml`. */
  html: string;
  locale: Locale;
  pictures: LoadedPictures;
  onChip: (destinationId: string) => void;
  onLink: (href: string) => void;
  /** The text has its height, so what follows can be drawn without moving later. */
  onLaidOut: () => void;
}
