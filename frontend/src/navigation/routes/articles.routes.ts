import { ArticleScreen } from '../../screens/articles/article-screen';
import { ArticlesScreen } from '../../screens/articles/articles-screen';
import { forgetReferral } from '../../services/articles/article-referral';
import {
  localDrafts,
  unsentDraftsWarning,
} from '../../services/articles/local-article-drafts';
import { wipeSavedArticles } from '../../services/articles/saved-articles';
import type { Area, Tab } from '../area';
import { staffScreen } from '../staff-screen';

export type ArticlesParams = {
  /** With no `language`, as in a link, it opens in the reader's. */
  Article: { articleId: string; language?: string };
  StaffArticles: undefined;
  StaffArticle: { articleId: string };
  StaffArticlePreview: { articleId: string };
};

export const articlesTab: Tab = { screen: ArticlesScreen };

export const articlesArea: Area<ArticlesParams> = {
  routes: {
    Article: {
      path: 'articles/:articleId',
      access: 'public',
      screen: ArticleScreen,
    },
    StaffArticles: {
      path: 'staff/articles',
      access: 'editor',
      screen: staffScreen('StaffArticlesScreen'),
    },
    StaffArticle: {
      path: 'staff/articles/:articleId',
      access: 'editor',
      screen: staffScreen('ArticleEditorScreen'),
    },
    StaffArticlePreview: {
      path: 'staff/articles/:articleId/preview',
      access: 'editor',
      screen: staffScreen('ArticlePreviewScreen'),
    },
  },
  wipe: () => Promise.all([wipeSavedArticles(), forgetReferral()]),
  unsent: { warning: unsentDraftsWarning, wipe: localDrafts.clear },
};
