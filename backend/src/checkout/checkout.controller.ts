import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import {
  BookingDto,
  CancelBookingDto,
  CancellationQuoteDto,
  CheckoutDto,
  HeldAgainDto,
  HoldListDto,
  HoldSeatsDto,
  PastTravellerListDto,
  PayDto,
  RequestsInputDto,
  TravellerNameDto,
  UpdateBookingDto,
} from '@travel-booking/contract';
import { BookingViews } from '../bookings/booking-views';
import { Access, CurrentActor, type Actor } from '../common/access';
import { Attempt, type KeyedAttempt } from '../common/attempt';
import { IdParam } from '../common/input';
import { CancellationService } from './cancellation/cancellation.service';
import { CorrectionsService } from './changes/corrections.service';
import { DetailsService } from './details/details.service';
import { BookingHoldsService } from './holding/booking-holds.service';
import { PaymentsService } from './payments/payments.service';

@Controller()
@Access('signed-in')
export class CheckoutController {
  constructor(
    private readonly holds: BookingHoldsService,
    private readonly details: DetailsService,
    private readonly corrections: CorrectionsService,
    private readonly payments: PaymentsService,
    private readonly cancellation: CancellationService,
    private readonly views: BookingViews,
  ) {}

  /** Holds seats for 15 minutes. */
  @Post('bookings')
  hold(
    @CurrentActor() member: Actor,
    @Body() seats: HoldSeatsDto,
    @Attempt() attempt: KeyedAttempt | null,
  ): Promise<BookingDto> {
    return this.holds.hold(member, seats, attempt);
  }

  /** The member's live holds, the newest first. */
  @Get('holds')
  async liveHolds(@CurrentActor() member: Actor): Promise<HoldListDto> {
    return { items: await this.holds.liveHolds(member), nextCursor: null };
  }

  /** People on the member's earlier bookings. */
  @Get('past-travellers')
  async pastTravellers(
    @CurrentActor() member: Actor,
  ): Promise<PastTravellerListDto> {
    return {
      items: await this.details.pastTravellers(member),
      nextCursor: null,
    };
  }

  /** Saves names, contact and options on a held booking. */
  @Patch('bookings/:id')
  update(
    @CurrentActor() member: Actor,
    @IdParam() id: string,
    @Body() changes: UpdateBookingDto,
  ): Promise<BookingDto> {
    return this.details.update(member, id, changes);
  }

  /** Opens a checkout at the payment service, or gives the one that is open. */
  @Post('bookings/:id/pay')
  @HttpCode(200)
  pay(
    @CurrentActor() member: Actor,
    @IdParam() id: string,
    @Body() request: PayDto,
  ): Promise<CheckoutDto> {
    return this.payments.pay(member, id, request);
  }

  /** Asks the payment service how the open checkout ended. */
  @Post('bookings/:id/check-payment')
  @HttpCode(200)
  checkPayment(
    @CurrentActor() member: Actor,
    @IdParam() id: string,
  ): Promise<BookingDto> {
    return this.payments.check(member, id);
  }

  /** Gives up a hold. A paid booking is never touched. */
  @Post('bookings/:id/release')
  @HttpCode(200)
  async release(
    @CurrentActor() member: Actor,
    @IdParam() id: string,
  ): Promise<BookingDto> {
    return this.views.of(await this.cancellation.release(member, id));
  }

  /** Makes a new hold from an expired one, with all that was entered. */
  @Post('bookings/:id/hold-again')
  holdAgain(
    @CurrentActor() member: Actor,
    @IdParam() id: string,
  ): Promise<HeldAgainDto> {
    return this.holds.holdAgain(member, id);
  }

  /** Corrects a name on a confirmed booking, until a ticket is issued. */
  @Patch('bookings/:id/travellers/:travellerId')
  async correctName(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @IdParam('travellerId') travellerId: string,
    @Body() name: TravellerNameDto,
  ): Promise<BookingDto> {
    return this.views.of(
      await this.corrections.correctName(actor, id, travellerId, name),
    );
  }

  /** Changes the seat wish, the request to the inn or the arrival time of a paid trip. */
  @Patch('bookings/:id/requests')
  editRequests(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() requests: RequestsInputDto,
  ): Promise<BookingDto> {
    return this.details.editRequests(actor, id, requests);
  }

  /** What cancelling would cost now. */
  @Get('bookings/:id/cancellation')
  quote(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<CancellationQuoteDto> {
    return this.cancellation.quote(actor, id);
  }

  /** Frees the seats and refunds what the terms allow. */
  @Post('bookings/:id/cancel')
  @HttpCode(200)
  async cancel(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() request: CancelBookingDto,
  ): Promise<BookingDto> {
    return this.views.of(await this.cancellation.cancel(actor, id, request));
  }
}
