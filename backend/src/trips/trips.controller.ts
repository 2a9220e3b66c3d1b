import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiResponse, ApiTags } from '@nestjs/swagger';
import {
  TripDto,
  TripListDto,
  TripListQueryDto,
  TripSyncDto,
} from '@travel-booking/contract';
import type { Response } from 'express';
import { createHash } from 'node:crypto';
import { Access, CurrentActor, type Actor } from '../common/access';
import { IdParam } from '../common/input';
import { TripsService } from './trips.service';

@ApiTags('trips')
@Access('signed-in')
@Controller()
export class TripsController {
  constructor(private readonly trips: TripsService) {}

  /** The member's own bookings, from every channel. */
  @Get('bookings')
  list(
    @Query() query: TripListQueryDto,
    @CurrentActor() actor: Actor,
  ): Promise<TripListDto> {
    return this.trips.list(actor.id, query);
  }

  /** A booking with its itinerary, tickets, coupons and contacts, for its owner and for agents. */
  @Get('bookings/:id')
  detail(
    @IdParam() id: string,
    @CurrentActor() actor: Actor,
  ): Promise<TripDto> {
    return this.trips.detail(actor, id);
  }

  /** Everything that a phone keeps for offline use. Send the last `ETag` as `If-None-Match`. */
  @Get('trips')
  @ApiOkResponse({ type: TripSyncDto })
  @ApiResponse({ status: 304, description: 'Nothing has changed.' })
  async sync(
    @CurrentActor() actor: Actor,
    @Res() reply: Response,
  ): Promise<void> {
    const body = JSON.stringify(await this.trips.sync(actor.id));
    const tag = `W/"${createHash('sha256').update(body).digest('base64url')}"`;
    reply.set({ ETag: tag, 'Cache-Control': 'private, no-store' });
    // Not `request.fresh`, which is false under the no-cache that browsers add to such a request.
    if (reply.req.get('If-None-Match') === tag) reply.status(304).end();
    else reply.type('json').end(body);
  }
}
