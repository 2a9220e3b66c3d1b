import { Body, Controller, Get, Put } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SaveItineraryDto, StaffItineraryDto } from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { Attempt, type KeyedAttempt } from '../common/attempt';
import { IdParam } from '../common/input';
import { Once } from '../database/once';
import { ItinerariesService } from './itineraries.service';

@ApiTags('staff')
@Access('agent')
@Controller('staff/itineraries')
export class StaffItinerariesController {
  constructor(
    private readonly itineraries: ItinerariesService,
    private readonly once: Once,
  ) {}

  /** A booking's itinerary and local contacts. */
  @Get(':bookingId')
  read(@IdParam('bookingId') bookingId: string): Promise<StaffItineraryDto> {
    return this.itineraries.read(bookingId);
  }

  /** Replaces them, and sends the member one notice if anything changed. */
  @Put(':bookingId')
  async save(
    @IdParam('bookingId') bookingId: string,
    @Body() edit: SaveItineraryDto,
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<StaffItineraryDto> {
    await this.once.run(attempt, () =>
      this.itineraries.save(bookingId, edit, actor),
    );
    return this.itineraries.read(bookingId);
  }
}
