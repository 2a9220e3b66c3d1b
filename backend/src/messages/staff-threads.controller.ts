import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  InboxPageDto,
  InboxThreadDto,
  SearchPageQueryDto,
  SeenThroughDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { IdParam } from '../common/input';
import { ThreadsService } from './threads.service';

/** A thread goes by its booking's id. */
@Controller('staff/threads')
@Access('agent')
export class StaffThreadsController {
  constructor(private readonly threads: ThreadsService) {}

  /** The inbox. `q` matches a booking number, a name or an e-mail address. */
  @Get()
  inbox(@Query() query: SearchPageQueryDto): Promise<InboxPageDto> {
    return this.threads.inbox(query);
  }

  @Get(':id')
  get(
    @CurrentActor() actor: Actor,
    @IdParam() bookingId: string,
  ): Promise<InboxThreadDto> {
    return this.threads.inboxThread(actor, bookingId);
  }

  /** Marks the thread as needing no answer. The member's next message reopens it. */
  @Post(':id/close')
  @HttpCode(204)
  close(
    @CurrentActor() actor: Actor,
    @IdParam() bookingId: string,
    @Body() { seq }: SeenThroughDto,
  ): Promise<void> {
    return this.threads.close(actor, bookingId, seq);
  }
}
