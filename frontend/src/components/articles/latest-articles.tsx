import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuggestedArticles } from '../../hooks/articles/use-articles';
import { useOpenTab } from '../../hooks/use-navigation';
import { Column, Section } from '../ui';
import { ArticlePost } from './article-cards';

/** For Home. It draws nothing until there is something to read. */
export function LatestArticles(): ReactElement | null {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const articles = useSuggestedArticles();
  if (articles.length === 0) return null;
  return (
    <Section
      title={t('articles.latest')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('articles.seeAll'),
        onPress: () => openTab('Articles'),
      }}
    >
      <Column gap="lg">
        {articles.map((article) => (
          <ArticlePost key={article.id} article={article} />
        ))}
      </Column>
    </Section>
  );
}
