import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { MediaModule } from '../media/media.module';
import { ArticleComposer } from './article-composer';
import { ArticlesController } from './articles.controller';
import { ArticlesService } from './articles.service';
import { ShareController } from './share.controller';
import { StaffArticlesController } from './staff-articles.controller';
import { StaffArticlesService } from './staff-articles.service';

@Module({
  imports: [CatalogModule, MediaModule],
  controllers: [ArticlesController, ShareController, StaffArticlesController],
  providers: [ArticleComposer, ArticlesService, StaffArticlesService],
  exports: [StaffArticlesService],
})
export class ArticlesModule {}
