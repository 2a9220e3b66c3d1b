export * from './article-editor-screen';
export * from './article-preview-screen';
export * from './staff-articles-screen';
