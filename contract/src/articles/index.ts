export * from './article-markup';
export * from './article.dto';
export * from './staff-article.dto';
export * from './text-facts';
export * from './working-copy.dto';
