import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleEditor } from '../../../components/articles/editor/article-editor';
import { QueryState, Screen, TextSkeleton } from '../../../components/ui';
import { useDraftSession } from '../../../hooks/articles/use-article-draft';
import { useParams } from '../../../hooks/use-navigation';

export function ArticleEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { articleId } = useParams<'StaffArticle'>();
  const session = useDraftSession(articleId);
  if (session.data)
    return <ArticleEditor key={articleId} session={session.data} />;
  return (
    <Screen title={t('articles.editor.title')}>
      <QueryState query={session} skeleton={<TextSkeleton />} />
    </Screen>
  );
}
