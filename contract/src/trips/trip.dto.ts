import { BookingDto } from '../bookings/booking.dto';
import { AccommodationDto } from '../catalog/accommodation.dto';
import { ChangeDto } from '../checkout/change.dto';
import { StatementDto } from '../checkout/statement.dto';
import { CompanionDto } from '../common/agency.dto';
import { PageQueryDto, type Page } from '../common/common.dto';
import { OneOf, Optional } from '../common/fields';
import { CouponDto } from '../coupons';
import {
  ItineraryItemDto,
  LocalContactDto,
} from '../itineraries/itinerary.dto';
import { TRIP_GROUPS, type TripGroup } from '../rules/status';
import { TicketDto, WithdrawnTicketDto } from '../tickets/ticket.dto';

/** All that Trip detail and Ticket view show, so that a saved copy needs no network. */
export class TripDto extends BookingDto {
  /** In order of time; empty until the booking is confirmed. */
  itinerary!: ItineraryItemDto[];
  accommodations!: AccommodationDto[];
  /** In order of leg, then traveller. */
  tickets!: TicketDto[];
  withdrawnTickets!: WithdrawnTicketDto[];
  /** Valid today at the destination. */
  coupons!: CouponDto[];
  /** Not valid yet, but will be before the trip ends: the phone judges them offline. */
  laterCoupons!: CouponDto[];
  /** Empty on a domestic trip. */
  contacts!: LocalContactDto[];
  /** Set while the trip is eligible; its link already holds the booking number. */
  companion!: CompanionDto | null;
  /** A quoted change that can still be confirmed. */
  openChange!: ChangeDto | null;
  /** The latest. Null until it is paid, and on an unchanged booking of the first release. */
  statement!: StatementDto | null;
}

export class TripListQueryDto extends PageQueryDto {
  /** Upcoming and in-travel trips come soonest first, any other list latest first. */
  @Optional()
  @OneOf(Object.keys(TRIP_GROUPS))
  status?: TripGroup;
}

export class TripListDto implements Page<BookingDto> {
  items!: BookingDto[];
  nextCursor!: string | null;
}

export class TripSyncDto {
  userId!: string;
  /** Every upcoming and in-travel trip, soonest first, and any whose ticketed leg was due to end in the last 12 hours. */
  trips!: TripDto[];
  /** The trips that were cancelled after they were confirmed. Any other that is absent is over. */
  cancelledIds!: string[];
}
