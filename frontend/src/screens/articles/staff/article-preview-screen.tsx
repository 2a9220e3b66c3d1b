import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticlePage } from '../../../components/articles/article-page';
import { Text } from '../../../components/ui';
import { usePricing } from '../../../hooks/articles/use-pricing';
import { useParams } from '../../../hooks/use-navigation';
import { staffArticles } from '../../../services/articles/staff-articles-service';
import { draftContent } from '../../../stores/articles/open-article-drafts';

export function ArticlePreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { articleId } = useParams<'StaffArticlePreview'>();
  const pricing = usePricing();
  const preview = useQuery({
    queryKey: ['article-preview', articleId, pricing],
    queryFn: async () =>
      staffArticles.preview(await draftContent(articleId), pricing!),
    enabled: pricing !== undefined,
    gcTime: 0,
  });
  return (
    <ArticlePage
      query={preview}
      card={preview.data}
      footer={
        <Text variant="small" color="secondaryText" align="center">
          {t('articles.editor.previewNote')}
        </Text>
      }
    />
  );
}
