import { Controller, Get, Query } from '@nestjs/common';
import {
  BookingFileDto,
  DraftStatementDto,
  ReceiptQueryDto,
  StatementListDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { IdParam } from '../../common/input';
import { DocumentsService } from './documents.service';
import { StatementsService } from './statements.service';

@Controller('bookings/:id')
@Access('signed-in')
export class DocumentsController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly statements: StatementsService,
  ) {}

  /** The statement of terms that paying for the hold, or confirming the open change, would agree to. */
  @Get('draft-statement')
  draftStatement(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<DraftStatementDto> {
    return this.statements.draft(actor, id);
  }

  /** Every statement of terms that was handed over for the booking. */
  @Get('statements')
  allStatements(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<StatementListDto> {
    return this.statements.list(actor, id);
  }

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
