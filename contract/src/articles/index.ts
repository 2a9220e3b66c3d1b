export * from './article-markup';
export * from './article.dto';
export * from './staff-article.dto';
