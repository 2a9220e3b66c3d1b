import { TRAVELLER_KINDS, type TravellerKind } from '../bookings/booking-codes';
import {
  BookedOptionsDto,
  BookedRoomDto,
  BookingDto,
  TravellerDto,
} from '../bookings/booking.dto';
import { PaymentDto } from '../bookings/payment.dto';
import { PARTY_LIMITS } from '../catalog/catalog-codes';
import { RoomPartyDto, TripOptionsDto } from '../catalog/trip-options.dto';
import {
  Id,
  idRule,
  ListOf,
  Nested,
  OneOf,
  Optional,
  Text,
  WholeNumber,
  Yen,
} from '../common/fields';
import { MAX_TRAVELLERS, Rooms, TravellerInputDto } from './details.dto';
import { MAX_TOTAL_YEN } from './pay.dto';
import { ConsentDto } from './statement.dto';

export class AddedTravellerDto extends TravellerInputDto {
  /** Left out, it goes by age. A baby who needs a seat or a bed is a `child`. */
  @Optional()
  @OneOf(TRAVELLER_KINDS)
  kind?: TravellerKind;
}

export class TravellerRoomDto {
  @Id()
  id!: string;

  /** A position in the stated `rooms`, or else in the booking's, where the next one is a new room. */
  @WholeNumber({ min: 0, max: PARTY_LIMITS.rooms.max - 1 })
  room!: number;
}

/** POST /bookings/:id/changes → 201 ChangeDto, by the owner or an agent. It takes the place of any earlier quote. */
export class ChangeRequestDto {
  /** What is left out stays. */
  @Optional()
  @Nested(() => TripOptionsDto)
  options?: TripOptionsDto;

  /** Left out, people stay in their rooms, and those added take a free bed or a new room. */
  @Rooms()
  rooms?: RoomPartyDto[];

  @Optional()
  @ListOf(idRule, { max: MAX_TRAVELLERS })
  removeTravellerIds?: string[];

  @Optional()
  @ListOf(() => AddedTravellerDto, { max: MAX_TRAVELLERS })
  addTravellers?: AddedTravellerDto[];

  /** Who, of those who stay, moves to which room. */
  @Optional()
  @ListOf(() => TravellerRoomDto, { max: MAX_TRAVELLERS })
  travellerRooms?: TravellerRoomDto[];

  /** Agents only: this much of the fee is not charged. */
  @Optional()
  @Yen({ max: MAX_TOTAL_YEN })
  waiveYen?: number;
}

export class ChangedTripDto {
  adults!: number;
  children!: number;
  infants!: number;
  rooms!: BookedRoomDto[];
  options!: BookedOptionsDto;
  travellers!: TravellerDto[];
}

/** A quote, which holds the new stock beside the old. DELETE /bookings/:id/changes/:changeId gives it up. */
export class ChangeDto {
  id!: string;
  /** The booking's total after the change. */
  totalYen!: number;
  /** Today's cancellation percentage, which is charged on what is given up. */
  feePercent!: number;
  feeYen!: number;
  /** The new total and the fee, less the old total. Negative for a refund. */
  dueYen!: number;
  expiresAt!: string;
  /** By the server's clock at the time of the reply. */
  secondsLeft!: number;
  /** An agent takes or returns the difference, or part of it, by hand. */
  settledByAgent!: boolean;
  after!: ChangedTripDto;
  /** How many tickets stop being valid. */
  voidedTickets!: number;
  /** On a trip's `openChange`, the latest attempt to pay for it. */
  payment!: PaymentDto | null;
}

/** POST /bookings/:id/changes/:changeId/confirm → ConfirmedChangeDto. It can be repeated. */
export class ConfirmChangeDto extends ConsentDto {
  /** The quote's, as it was shown. */
  @WholeNumber({ min: -MAX_TOTAL_YEN, max: MAX_TOTAL_YEN })
  dueYen!: number;

  /** An address of the app, to which the checkout page returns. */
  @Optional()
  @Text({ max: 500 })
  returnUrl?: string;
}

/** The change is made once `booking.history` has an entry with its id. */
export class ConfirmedChangeDto {
  booking!: BookingDto;
  /** Where to pay what is due. Until that is paid, the booking is as it was. */
  checkoutUrl?: string;
}
