import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  BookingMemberDto,
  CorrectBookingDto,
  CreateStaffBookingDto,
  MemberQueryDto,
  StaffBookingDto,
  StaffBookingPageDto,
  StaffBookingQueryDto,
  StaffCancelBookingDto,
  StaffRefundDto,
  StaffRefundPageDto,
  StaffRefundQueryDto,
  WaiveFeeDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { Access, CurrentActor, type Actor } from '../../common/access';
import { Attempt, type KeyedAttempt } from '../../common/attempt';
import { IdParam } from '../../common/input';
import { Once } from '../../database/once';
import { CancellationService } from '../cancellation/cancellation.service';
import { CorrectionsService } from '../changes/corrections.service';
import { RefundSender } from '../payments/refund-sender';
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
    private readonly corrections: CorrectionsService,
    private readonly refunds: RefundTasks,
    private readonly sender: RefundSender,
    private readonly once: Once,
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

  /** Corrects names, birth dates, the contact or the member's address. */
  @Patch('bookings/:id')
  async correct(
    @CurrentActor() agent: Actor,
    @IdParam() id: string,
    @Body() request: CorrectBookingDto,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<StaffBookingDto> {
    await this.once.run(attempt, async () => {
      await this.corrections.correct(agent, id, request);
    });
    return this.booking(agent, id);
  }

  /** Returns all or part of the fees that were kept. */
  @Post('bookings/:id/waive-fee')
  @HttpCode(200)
  async waiveFee(
    @CurrentActor() agent: Actor,
    @IdParam() id: string,
    @Body() request: WaiveFeeDto,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<StaffBookingDto> {
    await this.once.run(attempt, () =>
      this.corrections.waiveFee(agent, id, request),
    );
    await this.sender.sendAllOf(id);
    return this.booking(agent, id);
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
