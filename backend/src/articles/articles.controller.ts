import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  ArticleDto,
  ArticlePageDto,
  ArticlePlaceListDto,
  ArticleQueryDto,
  ReadArticleQueryDto,
} from '@travel-booking/contract';
import { Access } from '../common/access';
import { IdParam } from '../common/input';
import { ArticlesService } from './articles.service';

@ApiTags('articles')
@Access('public')
@Controller('articles')
export class ArticlesController {
  constructor(private readonly articles: ArticlesService) {}

  /** Published articles, newest first. `q` searches English and Japanese text. */
  @Get()
  list(@Query() query: ArticleQueryDto): Promise<ArticlePageDto> {
    return this.articles.list(query);
  }

  /** The destinations that published articles are about. */
  @Get('destinations')
  async places(): Promise<ArticlePlaceListDto> {
    return { items: await this.articles.places(), nextCursor: null };
  }

  /** A published article, with the live price of each chip. */
  @Get(':id')
  read(
    @IdParam() id: string,
    @Query() { departureAreaId }: ReadArticleQueryDto,
  ): Promise<ArticleDto> {
    return this.articles.read(id, departureAreaId);
  }
}
