import { Body, Controller, Get, Put } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SaveItineraryDto, StaffItineraryDto } from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { IdParam } from '../common/input';
import { ItinerariesService } from './itineraries.service';

@ApiTags('staff')
@Access('agent')
@Controller('staff/itineraries')
export class StaffItinerariesController {
  constructor(private readonly itineraries: ItinerariesService) {}

  /** A booking's itinerary and local contacts. */
  @Get(':bookingId')
  read(@IdParam('bookingId') bookingId: string): Promise<StaffItineraryDto> {
    return this.itineraries.read(bookingId);
  }

  /** Replaces them, and sends the member one notice if anything changed. */
  @Put(':bookingId')
  save(
    @IdParam('bookingId') bookingId: string,
    @Body() edit: SaveItineraryDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffItineraryDto> {
    return this.itineraries.save(bookingId, edit, actor);
  }
}
