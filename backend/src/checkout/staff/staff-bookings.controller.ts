import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  BookingMemberDto,
  CreateStaffBookingDto,
  MemberQueryDto,
  StaffBookingDto,
  StaffBookingPageDto,
  StaffBookingQueryDto,
  StaffCancelBookingDto,
  StaffRefundDto,
  StaffRefundPageDto,
  StaffRefundQueryDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { Attempt, type KeyedAttempt } from '../../common/attempt';
import { IdParam } from '../../common/input';
import { CancellationService } from '../cancellation/cancellation.service';
import { BookingLookup } from './booking-lookup';
import { RefundTasks } from './refund-tasks';
import { StaffBookingsService } from './staff-bookings.service';

@Controller('staff')
@Access('agent')
export class StaffBookingsController {
  constructor(
    private readonly bookings: StaffBookingsService,
    private readonly lookup: BookingLookup,
    private readonly access: BookingAccess,
    private readonly cancellation: CancellationService,
    private readonly refunds: RefundTasks,
  ) {}

  /** Finds bookings by number, e-mail address or name. */
  @Get('bookings')
  search(@Query() query: StaffBookingQueryDto): Promise<StaffBookingPageDto> {
    return this.lookup.search(query);
  }

  @Get('bookings/:id')
  async booking(
    @CurrentActor() agent: Actor,
    @IdParam() id: string,
  ): Promise<StaffBookingDto> {
    return this.lookup.describe(await this.access.readable(agent, id));
  }

  /** Records a store or web booking, confirmed at once. */
  @Post('bookings')
  async create(
    @CurrentActor() agent: Actor,
    @Body() order: CreateStaffBookingDto,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<StaffBookingDto> {
    return this.lookup.describe(
      await this.bookings.create(agent, order, { attempt }),
    );
  }

  /** Cancels with the fee, or waives it. */
  @Post('bookings/:id/cancel')
  @HttpCode(200)
  async cancel(
    @CurrentActor() agent: Actor,
    @IdParam() id: string,
    @Body() request: StaffCancelBookingDto,
  ): Promise<StaffBookingDto> {
    return this.lookup.describe(
      await this.cancellation.cancel(agent, id, request),
    );
  }

  @Get('members')
  member(@Query() { email }: MemberQueryDto): Promise<BookingMemberDto> {
    return this.lookup.member(email);
  }

  @Get('refunds')
  listRefunds(
    @Query() query: StaffRefundQueryDto,
  ): Promise<StaffRefundPageDto> {
    return this.refunds.list(query);
  }

  /** Records that money taken in a store or on the website was handed back. */
  @Post('refunds/:id/complete')
  @HttpCode(200)
  completeRefund(
    @CurrentActor() agent: Actor,
    @IdParam() id: string,
  ): Promise<StaffRefundDto> {
    return this.refunds.completeByHand(agent, id);
  }

  /** Asks the payment service again, ahead of the next automatic try. */
  @Post('refunds/:id/retry')
  @HttpCode(200)
  retryRefund(@IdParam() id: string): Promise<StaffRefundDto> {
    return this.refunds.retry(id);
  }
}
