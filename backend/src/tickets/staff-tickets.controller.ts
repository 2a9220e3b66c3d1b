import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  BookingTicketsQueryDto,
  IssueTicketsDto,
  StaffTicketListDto,
  WithdrawTicketDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { IdParam } from '../common/input';
import { TicketsService } from './tickets.service';

@ApiTags('staff')
@Access('agent')
@Controller('staff/tickets')
export class StaffTicketsController {
  constructor(private readonly tickets: TicketsService) {}

  @Get()
  list(
    @Query() { bookingId }: BookingTicketsQueryDto,
  ): Promise<StaffTicketListDto> {
    return this.tickets.list(bookingId);
  }

  /** Issues or reissues tickets; 409 `pass_mismatch` until the agent confirms a pass that differs. */
  @Post()
  issue(
    @Body() request: IssueTicketsDto,
    @CurrentActor() actor: Actor,
  ): Promise<StaffTicketListDto> {
    return this.tickets.issue(request, actor);
  }

  @Post(':id/withdraw')
  @HttpCode(204)
  withdraw(
    @IdParam() id: string,
    @Body() { version }: WithdrawTicketDto,
    @CurrentActor() actor: Actor,
  ): Promise<void> {
    return this.tickets.withdraw(id, version, actor);
  }
}
