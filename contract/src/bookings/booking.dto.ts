import { OfferedRoomPlanDto } from '../catalog/accommodation.dto';
import type { Market, ProductType } from '../catalog/catalog-codes';
import { OfferedLegDto } from '../catalog/leg.dto';
import { CancellationTier } from '../catalog/product.dto';
import type {
  BookingChannel,
  BookingStatus,
  CancelReason,
  SeatPreference,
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
  companionEligible!: boolean;
}

/** The cancellation terms as they were when the seats were held. */
export class BookedTermsDto {
  text!: string;
  textJa!: string | null;
  schedule!: CancellationTier[];
}

export class BookedOptionsDto {
  outboundLeg!: OfferedLegDto | null;
  returnLeg!: OfferedLegDto | null;
  roomPlan!: OfferedRoomPlanDto | null;
  seatPreference!: SeatPreference;
  /** A request to the inn or hotel. */
  request!: string;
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
  /** The departure's price, before the choices' extras. */
  basePricePerAdult!: number;
  basePricePerChild!: number;
  /** With the choices' extras. */
  pricePerAdult!: number;
  pricePerChild!: number;
  totalYen!: number;
  holdExpiresAt!: string | null;
  /** By the server's clock at the time of the reply; count down from this. Null unless held. */
  holdSecondsLeft!: number | null;
  /** The departure's date, from which fees and ages count. */
  departureDate!: string;
  /** The start of the trip's first day. */
  startsAt!: string;
  /** The start of the day after the trip's last item. */
  endsAt!: string;
  /** The destination's IANA zone. */
  timeZone!: string;
  product!: BookedProductDto;
  options!: BookedOptionsDto;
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
  createdBy!: string;
  createdAt!: string;
}
