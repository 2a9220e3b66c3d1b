import type { articles as english } from '../en/articles';

export const articles: typeof english = {
  errors: {},
  problems: {},
};
