import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { StaffCatalogModule } from '../catalog/staff/staff-catalog.module';
import { MediaModule } from '../media/media.module';
import { ArticleComposer } from './article-composer';
import { ArticlesController } from './articles.controller';
import { ArticlesService } from './articles.service';
import { PlaceFollower } from './place-follower';
import { ShareController } from './share.controller';
import { StaffArticlesController } from './staff-articles.controller';
import { StaffArticlesService } from './staff-articles.service';

@Module({
  imports: [CatalogModule, StaffCatalogModule, MediaModule],
  controllers: [ArticlesController, ShareController, StaffArticlesController],
  providers: [
    ArticleComposer,
    ArticlesService,
    PlaceFollower,
    StaffArticlesService,
  ],
  exports: [StaffArticlesService],
})
export class ArticlesModule {}
