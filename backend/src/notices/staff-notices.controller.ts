import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  AnnouncementDto,
  AnnouncementPageDto,
  AudienceDto,
  AudienceQueryDto,
  BookedDeparturePageDto,
  SearchPageQueryDto,
  SendAnnouncementDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { AnnouncementsService } from './announcements.service';
import { Audiences } from './audiences';

@Controller('staff/notices')
@Access('agent')
export class StaffNoticesController {
  constructor(
    private readonly announcements: AnnouncementsService,
    private readonly audiences: Audiences,
  ) {}

  /** What agents have sent, newest first. */
  @Get()
  list(@Query() query: SearchPageQueryDto): Promise<AnnouncementPageDto> {
    return this.announcements.list(query);
  }

  @Post()
  send(
    @CurrentActor() actor: Actor,
    @Body() request: SendAnnouncementDto,
  ): Promise<AnnouncementDto> {
    return this.announcements.send(actor, request);
  }

  /** How many members a notice would reach. It sends nothing; POST keeps an address out of the URL. */
  @Post('audience')
  @HttpCode(200)
  async count(@Body() audience: AudienceQueryDto): Promise<AudienceDto> {
    return { count: (await this.audiences.recipients(audience)).length };
  }

  @Get('departures')
  departures(
    @Query() query: SearchPageQueryDto,
  ): Promise<BookedDeparturePageDto> {
    return this.audiences.departures(query);
  }
}
