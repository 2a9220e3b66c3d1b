import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticles } from '../../hooks/use-articles';
import { useOpenTab } from '../../hooks/use-navigation';
import { Column, Section } from '../ui';
import { ArticlePost } from './article-cards';

const LATEST = { limit: 3 };

/** For Home. It draws nothing until there is something to read. */
export function LatestArticles(): ReactElement | null {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const articles = useArticles(LATEST).data?.pages[0].items;
  if (!articles?.length) return null;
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
