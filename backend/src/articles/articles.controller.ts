import { Controller, Get, HttpCode, Ip, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  ArticleDto,
  ArticleIdsDto,
  ArticleIdsQueryDto,
  ArticleLanguageQueryDto,
  ArticlePageDto,
  ArticlePlaceListDto,
  ArticleQueryDto,
  CountArticleQueryDto,
  ReadArticleQueryDto,
} from '@travel-booking/contract';
import { Access } from '../common/access';
import { IdParam } from '../common/input';
import { PublicReads } from '../database/public-reads';
import { ArticleCounts } from './article-counts';
import { ArticleLists } from './article-lists';
import { ArticlesService } from './articles.service';

@ApiTags('articles')
@Access('public')
@Controller('articles')
export class ArticlesController {
  constructor(
    private readonly articles: ArticlesService,
    private readonly lists: ArticleLists,
    private readonly counts: ArticleCounts,
    private readonly reads: PublicReads,
  ) {}

  /** Published articles, the lead story and then the newest first. `q` puts those about its words before those that mention them. */
  @Get()
  list(@Query() query: ArticleQueryDto): Promise<ArticlePageDto> {
    return this.reads[query.q ? 'long' : 'short'](() => this.lists.list(query));
  }

  /** The destinations that published articles are about. */
  @Get('destinations')
  async places(
    @Query() { language }: ArticleLanguageQueryDto,
  ): Promise<ArticlePlaceListDto> {
    const items = await this.reads.long(() => this.lists.places(language));
    return { items, nextCursor: null };
  }

  /** Those of the given articles that are still published. */
  @Get('published')
  async published(
    @Query() { ids }: ArticleIdsQueryDto,
  ): Promise<ArticleIdsDto> {
    return {
      ids: await this.reads.short(() => this.lists.visibleAmong(ids)),
    };
  }

  /** Adds one to today's reads, chip taps or bookings. */
  @Post(':id/count')
  @HttpCode(204)
  count(
    @IdParam() id: string,
    @Query() query: CountArticleQueryDto,
    @Ip() network: string,
  ): void {
    this.counts.add(id, query.of, network);
  }

  /** A published article, with the live price of each chip. */
  @Get(':id')
  read(
    @IdParam() id: string,
    @Query() query: ReadArticleQueryDto,
  ): Promise<ArticleDto> {
    return this.articles.read(id, query);
  }
}
