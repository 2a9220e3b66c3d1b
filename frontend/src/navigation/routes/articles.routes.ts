import type { Area, Tab } from '../area';
import { UnbuiltScreen } from '../unbuilt-screen';

export type ArticlesParams = {
  Article: { articleId: string };
  StaffArticles: undefined;
};

export const articlesTab: Tab = { screen: UnbuiltScreen };

export const articlesArea: Area<ArticlesParams> = {
  routes: {
    Article: {
      path: 'articles/:articleId',
      access: 'public',
      screen: UnbuiltScreen,
    },
    StaffArticles: {
      path: 'staff/articles',
      access: 'editor',
      screen: UnbuiltScreen,
    },
  },
};
