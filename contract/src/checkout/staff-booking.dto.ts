import {
  BOOKING_STATUSES,
  REFUND_STATUSES,
  STAFF_CHANNELS,
  type BookingStatus,
  type RefundStatus,
  type StaffChannel,
} from '../bookings/booking-codes';
import { BookingDto } from '../bookings/booking.dto';
import { PaymentDto, RefundDto } from '../bookings/payment.dto';
import { SearchPageQueryDto } from '../common/common.dto';
import {
  CalendarDate,
  Email,
  Id,
  Instant,
  LatinName,
  ListOf,
  Nested,
  Nullable,
  OneOf,
  Optional,
  Yen,
} from '../common/fields';
import {
  ContactInputDto,
  MAX_TRAVELLERS,
  TravellerInputDto,
  Travellers,
} from './details.dto';
import { HoldSeatsDto } from './hold.dto';
import { MAX_TOTAL_YEN } from './pay.dto';

/** POST /staff/bookings → 201 StaffBookingDto, confirmed. Takes an `Idempotency-Key` too. */
export class CreateStaffBookingDto extends HoldSeatsDto {
  /** The member's address; it need not have an account yet. */
  @Email()
  email!: string;

  @OneOf(STAFF_CHANNELS)
  channel!: StaffChannel;

  @Travellers()
  travellers!: TravellerInputDto[];

  @Optional()
  @Nested(() => ContactInputDto)
  contact?: ContactInputDto;
}

export class TravellerCorrectionDto {
  @Id()
  id!: string;

  @Optional()
  @LatinName()
  nameLatin?: string;

  /** The part of the name that is the family name. */
  @Optional()
  @LatinName()
  familyName?: string;

  /** It must leave them an adult, a child or an infant as booked. */
  @Optional()
  @CalendarDate()
  birthDate?: string;
}

/** PATCH /staff/bookings/:id → StaffBookingDto. All of it is saved, or none. */
export class CorrectBookingDto {
  @Optional()
  @Nested(() => ContactInputDto)
  contact?: ContactInputDto;

  /** Moves a store or web booking to the member with this address. */
  @Optional()
  @Email()
  email?: string;

  @Optional()
  @ListOf(() => TravellerCorrectionDto, { max: MAX_TRAVELLERS })
  travellers?: TravellerCorrectionDto[];

  /** The booking's, as it was shown; the request is refused if another agent has changed it since. */
  @Nullable()
  @Instant()
  updatedAt?: string | null;
}

/** POST /staff/bookings/:id/waive-fee → StaffBookingDto. Returns a fee that was kept, for a change or a cancellation. */
export class WaiveFeeDto {
  @Yen({ min: 1, max: MAX_TOTAL_YEN })
  amountYen!: number;

  /** The booking's `feesYen` as it was shown; the request is refused if it differs. */
  @Yen({ max: MAX_TOTAL_YEN })
  feesYen!: number;
}

/** GET /staff/members?email= → BookingMemberDto, or 404. */
export class MemberQueryDto {
  @Email()
  email!: string;
}

export class BookingMemberDto {
  id!: string;
  email!: string;
  nameLatin!: string | null;
  nameLocal!: string | null;
  birthDate!: string | null;
  phone!: string | null;
  /** False until someone has proved the address. */
  signedUp!: boolean;
}

/** GET /staff/bookings/:id */
export class StaffBookingDto extends BookingDto {
  member!: BookingMemberDto;
  /** Every attempt, the oldest first. */
  payments!: PaymentDto[];
  /** The address of the agent who last changed it, if one has. */
  updatedBy!: string | null;
  updatedAt!: string | null;
}

/** GET /staff/bookings, the newest first. `q` is a booking number, an e-mail address or a name, or part of one. */
export class StaffBookingQueryDto extends SearchPageQueryDto {
  @Optional()
  @OneOf(BOOKING_STATUSES)
  status?: BookingStatus;

  @Optional()
  @Id()
  departureId?: string;
}

export class StaffBookingPageDto {
  items!: StaffBookingDto[];
  nextCursor!: string | null;
}

/** GET /staff/refunds, the oldest first; the pending ones unless `status` says otherwise. `q` is as for bookings. */
export class StaffRefundQueryDto extends SearchPageQueryDto {
  @Optional()
  @OneOf(REFUND_STATUSES)
  status?: RefundStatus;
}

/**
 * POST /staff/refunds/:id/complete records a refund made by hand (method `elsewhere`).
 * POST /staff/refunds/:id/retry asks the payment service again now (method `gateway`).
 */
export class StaffRefundDto extends RefundDto {
  bookingId!: string;
  bookingNumber!: string;
  memberEmail!: string;
  /** How often the payment service has been asked. */
  attempts!: number;
  nextAttemptAt!: string | null;
  /** The address of the agent who made it by hand. */
  completedBy!: string | null;
}

export class StaffRefundPageDto {
  items!: StaffRefundDto[];
  nextCursor!: string | null;
}
