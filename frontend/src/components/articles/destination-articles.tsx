import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticles } from '../../hooks/use-articles';
import { Section } from '../ui';
import { ArticleRows } from './article-cards';

/** For a product or a trip. It draws nothing when no article is about the place. */
export function DestinationArticles({
  destinationId,
}: {
  destinationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const list = useArticles({ destinationId, limit: 3 });
  const articles = list.data?.pages[0].items;
  if (!articles?.length || list.isPlaceholderData) return null;
  return (
    <Section title={t('articles.about')}>
      <ArticleRows articles={articles} />
    </Section>
  );
}
