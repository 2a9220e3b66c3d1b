import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  BookingTicketsQueryDto,
  IssueTicketsDto,
  StaffTicketListDto,
  WithdrawTicketDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { Attempt, type KeyedAttempt } from '../common/attempt';
import { IdParam } from '../common/input';
import { Once } from '../database/once';
import { TicketsService } from './tickets.service';

@ApiTags('staff')
@Access('agent')
@Controller('staff/tickets')
export class StaffTicketsController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly once: Once,
  ) {}

  @Get()
  list(
    @Query() { bookingId }: BookingTicketsQueryDto,
  ): Promise<StaffTicketListDto> {
    return this.tickets.list(bookingId);
  }

  /** Issues or reissues tickets; 409 `pass_mismatch` until the agent confirms a pass that differs. */
  @Post()
  async issue(
    @Body() request: IssueTicketsDto,
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<StaffTicketListDto> {
    // What `Once` remembers must hold no names.
    await this.once.run(
      attempt,
      async () => void (await this.tickets.issue(request, actor)),
    );
    return this.tickets.list(request.bookingId);
  }

  @Post(':id/withdraw')
  @HttpCode(204)
  withdraw(
    @IdParam() id: string,
    @Body() { version }: WithdrawTicketDto,
    @CurrentActor() actor: Actor,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<void> {
    return this.once.run(attempt, () =>
      this.tickets.withdraw(id, version, actor),
    );
  }
}
