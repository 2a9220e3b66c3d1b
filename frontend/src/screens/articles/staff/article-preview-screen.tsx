import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticlePage } from '../../../components/articles/article-page';
import { Text } from '../../../components/ui';
import { useParams } from '../../../hooks/use-navigation';
import { staffArticles } from '../../../services/articles/staff-articles-service';
import { toContentDto } from '../../../stores/articles/article-draft-session';
import { draftContent } from '../../../stores/articles/open-article-drafts';

export function ArticlePreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { articleId } = useParams<'StaffArticlePreview'>();
  const preview = useQuery({
    queryKey: ['article-preview', articleId],
    queryFn: async () =>
      staffArticles.preview(toContentDto(await draftContent(articleId))),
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
