import { GuestsAmount, OfferedRoomPlanDto } from '../catalog/accommodation.dto';
import type {
  LegDirection,
  Market,
  ProductType,
  TicketDelivery,
} from '../catalog/catalog-codes';
import { OfferedLegDto } from '../catalog/leg.dto';
import { CancellationTier } from '../catalog/product.dto';
import type {
  BookingChannel,
  BookingStatus,
  CancelReason,
  HistoryKind,
  SeatPreference,
  TravellerKind,
} from './booking-codes';
import { PaymentDto, RefundDto } from './payment.dto';

/** The product as it was when the seats were held. */
export class BookedProductDto {
  id!: string;
  market!: Market;
  type!: ProductType;
  title!: string;
  titleJa!: string | null;
  nights!: number;
  /** The day of the trip on which the first night falls. */
  checkInDay!: number;
  /** The cover picture. */
  pictureId!: string | null;
  destinationId!: string;
  destinationName!: string;
  destinationNameJa!: string | null;
  accommodationId!: string | null;
  accommodationName!: string | null;
  accommodationNameJa!: string | null;
  /** What the inn itself charges. It is no part of the total. */
  paidOnSpot!: string | null;
  paidOnSpotJa!: string | null;
  companionEligible!: boolean;
  /** An infant is younger than this on the departure date. */
  infantAgeLimit!: number;
  /** 0 when the product takes no infants. */
  infantsPerAdult!: number;
  ticketDelivery!: TicketDelivery;
  ticketDaysBefore!: number | null;
}

/** The cancellation terms as they were when the seats were held. */
export class BookedTermsDto {
  text!: string;
  textJa!: string | null;
  schedule!: CancellationTier[];
}

/** One run, from where the party gets on to where it gets off. */
export class BookedLegDto extends OfferedLegDto {
  /** The local date on which it leaves. With `id`, it names the run. */
  date!: string;
  /** An agent has rewritten it as another train or flight, so it is no longer on that run. */
  replaced?: boolean;
}

export class BookedRoomPlanDto extends OfferedRoomPlanDto {
  amountsByGuests!: GuestsAmount[];
}

export class BookedRoomDto {
  adults!: number;
  children!: number;
  infants!: number;
  pricePerAdult!: number;
  pricePerChild!: number;
  /** What those who were added after a change of price pay beyond the two unit prices. Usually 0. */
  adjustmentYen!: number;
  totalYen!: number;
}

export class BookedOptionsDto {
  outboundLeg!: BookedLegDto | null;
  returnLeg!: BookedLegDto | null;
  roomPlan!: BookedRoomPlanDto | null;
  /** How many days later than usual the return is. */
  returnDaysLater!: number;
  seatPreference!: SeatPreference;
  /** A request to the inn or hotel. */
  request!: string;
  /** When the party expects to reach the inn, HH:mm. */
  arrivalTime!: string | null;
}

export class TravellerDto {
  id!: string;
  bookingId!: string;
  /** Family name first. */
  nameLatin!: string;
  familyName!: string;
  /** Empty for a person with one name. */
  givenName!: string;
  birthDate!: string;
  kind!: TravellerKind;
  /** A position in the booking's `rooms`, from 0. */
  room!: number;
}

export class ContactDto {
  email!: string;
  phone!: string;
}

export class CancellationDto {
  reason!: CancelReason;
  cancelledAt!: string;
  /** A hold that expired or was given up. */
  neverPaid!: boolean;
  feeYen!: number;
  refundYen!: number;
}

export class HistoryLinesDto {
  en!: string[];
  ja!: string[];
}

/** Something that was done to a paid booking. */
export class HistoryEntryDto {
  /** A change keeps the id of its quote. */
  id!: string;
  at!: string;
  kind!: HistoryKind;
  byAgent!: boolean;
  feeYen!: number;
  /** Negative for a refund. */
  dueYen!: number;
  /** The booking's total afterwards. */
  totalYen!: number;
  /** What it changed, a sentence each. */
  lines!: HistoryLinesDto;
}

export class BookingDto {
  id!: string;
  number!: string;
  userId!: string;
  productId!: string;
  departureId!: string;
  channel!: BookingChannel;
  status!: BookingStatus;
  adults!: number;
  children!: number;
  infants!: number;
  /** Never empty: with no room plan, the party is one group. */
  rooms!: BookedRoomDto[];
  /** The departure's price, before the choices' extras. */
  basePricePerAdult!: number;
  basePricePerChild!: number;
  /** The first room's. */
  pricePerAdult!: number;
  pricePerChild!: number;
  /** The sum of the rooms. */
  totalYen!: number;
  /** The fees kept for changes and a cancellation, less what was waived. */
  feesYen!: number;
  holdExpiresAt!: string | null;
  /** By the server's clock at the time of the reply; count down from this. Null unless held. */
  holdSecondsLeft!: number | null;
  /** The trip's first day, from which fees, reminders and ages count. It follows the itinerary. */
  departureDate!: string;
  /** The start of the trip's first day. */
  startsAt!: string;
  /** The start of the day after the trip's last item. */
  endsAt!: string;
  /** The destination's IANA zone. */
  timeZone!: string;
  product!: BookedProductDto;
  options!: BookedOptionsDto;
  /** The legs whose run is cancelled. Changing them, and cancelling the trip, is free. */
  cancelledLegs!: LegDirection[];
  terms!: BookedTermsDto;
  /** Empty until the names are entered. */
  travellers!: TravellerDto[];
  contact!: ContactDto | null;
  /** The payment that confirmed the booking, or else the latest attempt. */
  payment!: PaymentDto | null;
  /** A checkout was handed out and its outcome is not known yet, even if the hold has ended. */
  checkingPayment!: boolean;
  refunds!: RefundDto[];
  cancellation!: CancellationDto | null;
  /** The oldest first. */
  history!: HistoryEntryDto[];
  createdBy!: string;
  createdAt!: string;
}
