import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { StaffCatalogModule } from '../catalog/staff/staff-catalog.module';
import { MediaModule } from '../media/media.module';
import { ArticleComposer } from './article-composer';
import { ArticleCounts } from './article-counts';
import { ArticleIndexer } from './article-indexer';
import { ArticleLists } from './article-lists';
import { ArticleSearch } from './article-search';
import { ArticlesController } from './articles.controller';
import { ArticlesService } from './articles.service';
import { ShareController } from './share.controller';
import { ArticleHistory } from './staff/article-history';
import { ArticlePlacement } from './staff/article-placement';
import { StaffArticleViews } from './staff/staff-article-views';
import { StaffArticlesController } from './staff/staff-articles.controller';
import { StaffArticlesService } from './staff/staff-articles.service';

@Module({
  imports: [CatalogModule, StaffCatalogModule, MediaModule],
  controllers: [ArticlesController, ShareController, StaffArticlesController],
  providers: [
    ArticleComposer,
    ArticleCounts,
    ArticleHistory,
    ArticleIndexer,
    ArticleLists,
    ArticlePlacement,
    ArticleSearch,
    ArticlesService,
    StaffArticleViews,
    StaffArticlesService,
  ],
  exports: [ArticlePlacement, StaffArticlesService],
})
export class ArticlesModule {}
