import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  ArticleContentDto,
  ArticleDto,
  ArticleResultsDto,
  ArticleRevisionDto,
  ArticleRevisionListDto,
  ArticleVersionDto,
  CreateArticleDto,
  DatedTravellerFilterDto,
  LinkTranslationDto,
  PinArticleDto,
  PublishArticleDto,
  RescheduleArticleDto,
  SavedWorkingCopyDto,
  SaveWorkingCopyDto,
  StaffArticleDto,
  StaffArticlePageDto,
  StaffArticleQueryDto,
  UpdateArticleDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { ArticleComposer } from '../article-composer';
import { filledIn } from '../article-content';
import { ArticleCounts } from '../article-counts';
import { ArticlesService } from '../articles.service';
import { ArticleHistory } from './article-history';
import { ArticlePlacement } from './article-placement';
import { StaffArticleViews } from './staff-article-views';
import { StaffArticlesService } from './staff-articles.service';

@ApiTags('staff')
@Access('editor')
@Controller('staff/articles')
export class StaffArticlesController {
  constructor(
    private readonly editing: StaffArticlesService,
    private readonly composer: ArticleComposer,
    private readonly reading: ArticlesService,
    private readonly views: StaffArticleViews,
    private readonly history: ArticleHistory,
    private readonly placement: ArticlePlacement,
    private readonly counts: ArticleCounts,
  ) {}

  /** Articles in every state, last edited first. */
  @Get()
  list(@Query() query: StaffArticleQueryDto): Promise<StaffArticlePageDto> {
    return this.views.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffArticleDto> {
    return this.views.get(id);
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
  async preview(
    @Body() dto: ArticleContentDto,
    @Query() query: DatedTravellerFilterDto,
  ): Promise<ArticleDto> {
    return this.reading.preview(
      await this.composer.compose(filledIn(dto)),
      query,
    );
  }

  /** Saves some fields of the working copy, merged with what others have saved. Readers see no change. */
  @Patch(':id/working-copy')
  saveWorkingCopy(
    @IdParam() id: string,
    @Body() dto: SaveWorkingCopyDto,
    @CurrentActor() actor: Actor,
  ): Promise<SavedWorkingCopyDto> {
    return this.editing.saveWorkingCopy(id, dto, actor);
  }

  /** Earlier versions, newest first. To restore one, save its content to the working copy. */
  @Get(':id/revisions')
  async revisions(@IdParam() id: string): Promise<ArticleRevisionListDto> {
    return { items: await this.history.list(id), nextCursor: null };
  }

  @Get(':id/revisions/:revisionId')
  revision(
    @IdParam() id: string,
    @IdParam('revisionId') revisionId: string,
  ): Promise<ArticleRevisionDto> {
    return this.history.get(id, revisionId);
  }

  /** Reads, chip taps and the bookings that followed. */
  @Get(':id/results')
  results(@IdParam() id: string): Promise<ArticleResultsDto> {
    return this.counts.results(id);
  }

  /** Pins it above the other articles in its language, or lets it go. */
  @Put(':id/lead')
  pin(
    @IdParam() id: string,
    @Body() { isLead }: PinArticleDto,
  ): Promise<StaffArticleDto> {
    return this.placement.pin(id, isLead);
  }

  @Put(':id/translation')
  linkTranslation(
    @IdParam() id: string,
    @Body() dto: LinkTranslationDto,
  ): Promise<StaffArticleDto> {
    return this.placement.linkTranslation(id, dto.translationId ?? null);
  }

  /** For scripts: replaces the content, and if the article is published, publishes that at once. */
  @Put(':id')
  update(
    @IdParam() id: string,
    @Body() dto: UpdateArticleDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.editing.replace(id, dto, actor);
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

  /** Changes a scheduled article's time and nothing else. */
  @Post(':id/reschedule')
  @HttpCode(200)
  reschedule(
    @IdParam() id: string,
    @Body() { publishedAt }: RescheduleArticleDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.editing.reschedule(id, publishedAt, actor);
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
