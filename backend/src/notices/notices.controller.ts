import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  NoticePageDto,
  PageQueryDto,
  ReadNoticesDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { NoticesService } from './notices.service';

@Controller('notices')
@Access('signed-in')
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  /** The caller's notices, newest first, in their account's language. */
  @Get()
  list(
    @CurrentActor() actor: Actor,
    @Query() query: PageQueryDto,
  ): Promise<NoticePageDto> {
    return this.notices.list(actor, query);
  }

  @Post('read')
  @HttpCode(204)
  markRead(
    @CurrentActor() actor: Actor,
    @Body() { ids }: ReadNoticesDto,
  ): Promise<void> {
    return this.notices.markRead(actor.id, ids);
  }
}
