import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuggestedArticles } from '../../hooks/articles/use-articles';
import { Section } from '../ui';
import { ArticleRows } from './article-cards';

/** For a product or a trip. It draws nothing when no article is about the place. */
export function DestinationArticles({
  destinationId,
}: {
  destinationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const articles = useSuggestedArticles(destinationId);
  if (articles.length === 0) return null;
  return (
    <Section title={t('articles.about')}>
      <ArticleRows articles={articles} />
    </Section>
  );
}
