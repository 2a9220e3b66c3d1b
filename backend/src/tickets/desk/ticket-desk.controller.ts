import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  MatchPassesDto,
  PageQueryDto,
  PassMatchListDto,
  TicketQueueCountDto,
  TicketQueueDto,
} from '@travel-booking/contract';
import { Access } from '../../common/access';
import { PassMatcher } from './pass-matcher';
import { TicketQueue } from './ticket-queue';

@ApiTags('staff')
@Access('agent')
@Controller('staff/ticket-desk')
export class TicketDeskController {
  constructor(
    private readonly queue: TicketQueue,
    private readonly matcher: PassMatcher,
  ) {}

  /** The legs on which someone still needs a ticket, soonest departure first. */
  @Get('queue')
  list(@Query() query: PageQueryDto): Promise<TicketQueueDto> {
    return this.queue.list(query);
  }

  @Get('count')
  count(): Promise<TicketQueueCountDto> {
    return this.queue.count();
  }

  /** Finds the booking, traveller and flight for each leg of each boarding pass. Other codes are left out. */
  @Post('matches')
  @HttpCode(200)
  match(@Body() { barcodes }: MatchPassesDto): Promise<PassMatchListDto> {
    return this.matcher.match(barcodes.map(({ id }) => id));
  }
}
