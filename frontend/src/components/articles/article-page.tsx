import type { ArticleCardDto, ArticleDto } from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticlePictures } from '../../hooks/articles/use-article';
import { type QueryLike, QueryState, Screen, TextSkeleton } from '../ui';
import { ArticleContent } from './article-content';
import { ArticleHeader } from './article-header';

interface ArticlePageProps {
  query: QueryLike<ArticleDto>;
  /** Draws the header before the text has come. */
  card: ArticleCardDto | undefined;
  isSavedCopy?: boolean;
  actions?: ReactNode;
  footer?: ReactNode;
}

export function ArticlePage({
  query,
  card,
  isSavedCopy,
  actions,
  footer,
}: ArticlePageProps): ReactElement {
  const { t } = useTranslation();
  const pictures = useArticlePictures(query.data);
  const heroId = isSavedCopy && card?.hero?.id;
  return (
    <Screen
      title={card?.title ?? t('articles.title')}
      header={card ? 'none' : 'bar'}
      offlineMessage={isSavedCopy ? t('articles.savedCopy') : undefined}
      footer={footer}
    >
      {card && (
        <ArticleHeader
          article={card}
          savedHero={heroId ? pictures[heroId] : undefined}
          actions={actions}
        />
      )}
      <QueryState query={query} skeleton={card && <TextSkeleton />}>
        {(article) => <ArticleContent article={article} pictures={pictures} />}
      </QueryState>
    </Screen>
  );
}
