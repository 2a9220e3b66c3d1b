import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  ArticleContentDto,
  ArticleDto,
  ArticleVersionDto,
  CreateArticleDto,
  PublishArticleDto,
  StaffArticleDto,
  StaffArticlePageDto,
  StaffArticleQueryDto,
  UpdateArticleDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { IdParam } from '../common/input';
import { ArticleComposer } from './article-composer';
import { ArticlesService } from './articles.service';
import { StaffArticlesService } from './staff-articles.service';

@ApiTags('staff')
@Access('editor')
@Controller('staff/articles')
export class StaffArticlesController {
  constructor(
    private readonly editing: StaffArticlesService,
    private readonly composer: ArticleComposer,
    private readonly reading: ArticlesService,
  ) {}

  /** Articles in every state, last edited first. */
  @Get()
  list(@Query() query: StaffArticleQueryDto): Promise<StaffArticlePageDto> {
    return this.editing.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffArticleDto> {
    return this.editing.get(id);
  }

  @Post()
  create(
    @Body() dto: CreateArticleDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.editing.create(dto, actor);
  }

  /** What readers would get for this content. Nothing is stored. */
  @Post('preview')
  @HttpCode(200)
  async preview(@Body() dto: ArticleContentDto): Promise<ArticleDto> {
    return this.reading.preview(await this.composer.compose(dto));
  }

  /** Replaces the content. Readers of a published article see the change at once. */
  @Put(':id')
  update(
    @IdParam() id: string,
    @Body() dto: UpdateArticleDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.editing.update(id, dto, actor);
  }

  /** Publishes now, or schedules for `publishedAt`. */
  @Post(':id/publish')
  @HttpCode(200)
  publish(
    @IdParam() id: string,
    @Body() dto: PublishArticleDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.editing.publish(id, dto, actor);
  }

  /** Makes a published or scheduled article a draft again. */
  @Post(':id/unpublish')
  @HttpCode(200)
  unpublish(
    @IdParam() id: string,
    @Body() { version }: ArticleVersionDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.editing.unpublish(id, version, actor);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @IdParam() id: string,
    @Query() { version }: ArticleVersionDto,
  ): Promise<void> {
    return this.editing.remove(id, version);
  }
}
