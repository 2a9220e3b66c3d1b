import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  MessageDto,
  MessagePageDto,
  MessageQueryDto,
  NewMessageDto,
  PageQueryDto,
  SeenThroughDto,
  SOCKET_LIMITS,
  ThreadPageDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { IdParam } from '../common/input';
import { RateLimits, type RateLimit } from '../database/rate-limits';
import { MessagesService } from './messages.service';
import { ThreadsService } from './threads.service';

const POSTED_MESSAGES: RateLimit = {
  name: 'posted-messages',
  max: SOCKET_LIMITS.framesPerWindow,
  windowMs: SOCKET_LIMITS.windowMs,
};

@Controller()
@Access('signed-in')
export class MessagesController {
  constructor(
    private readonly messages: MessagesService,
    private readonly threads: ThreadsService,
    private readonly limits: RateLimits,
  ) {}

  /** The caller's own threads, latest first. */
  @Get('threads')
  listThreads(
    @CurrentActor() actor: Actor,
    @Query() query: PageQueryDto,
  ): Promise<ThreadPageDto> {
    return this.threads.ofMember(actor.id, query);
  }

  @Get('bookings/:id/messages')
  list(
    @CurrentActor() actor: Actor,
    @IdParam() bookingId: string,
    @Query() query: MessageQueryDto,
  ): Promise<MessagePageDto> {
    return this.messages.list(actor, bookingId, query);
  }

  /** What `message.send` does on the socket, for scripts. */
  @Post('bookings/:id/messages')
  async send(
    @CurrentActor() actor: Actor,
    @IdParam() bookingId: string,
    @Body() draft: NewMessageDto,
  ): Promise<MessageDto> {
    await this.limits.consume(POSTED_MESSAGES, actor.id);
    return this.messages.send(actor, { ...draft, bookingId });
  }

  @Post('bookings/:id/messages/read')
  @HttpCode(204)
  markRead(
    @CurrentActor() actor: Actor,
    @IdParam() bookingId: string,
    @Body() { seq }: SeenThroughDto,
  ): Promise<void> {
    return this.messages.markRead(actor, bookingId, seq);
  }
}
