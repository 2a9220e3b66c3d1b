import { Controller, Get, Query } from '@nestjs/common';
import { BookingFileDto, ReceiptQueryDto } from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { DocumentsService } from './documents.service';

@Controller('bookings/:id')
@Access('signed-in')
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  /** A receipt (領収書) as a page to print or share. */
  @Get('receipt')
  receipt(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query() { addressee }: ReceiptQueryDto,
  ): Promise<BookingFileDto> {
    return this.documents.receipt(actor, id, addressee);
  }

  /** The itinerary as an iCalendar file. */
  @Get('calendar')
  calendar(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<BookingFileDto> {
    return this.documents.calendar(actor, id);
  }
}
