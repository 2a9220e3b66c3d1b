import {
  MAX_REQUEST_LENGTH,
  SEAT_PREFERENCES,
  type SeatPreference,
} from '../bookings/booking-codes';
import { PARTY_LIMITS } from '../catalog/catalog-codes';
import {
  CalendarDate,
  Email,
  Id,
  LatinName,
  ListOf,
  Nested,
  Nullable,
  OneOf,
  Optional,
  Phone,
  Text,
  WholeNumber,
} from '../common/fields';

export const MAX_TRAVELLERS =
  PARTY_LIMITS.adults.max + PARTY_LIMITS.children.max;

/** PATCH /bookings/:id/travellers/:travellerId → BookingDto, until a ticket is issued. */
export class TravellerNameDto {
  /** Family name first. */
  @LatinName()
  nameLatin!: string;

  /** The part of `nameLatin` that is the family name; the first word when left out. */
  @Optional()
  @LatinName()
  familyName?: string;
}

export class TravellerInputDto extends TravellerNameDto {
  @CalendarDate()
  birthDate!: string;
}

/** One for each seat, adults first. */
export function Travellers(): PropertyDecorator {
  return ListOf(() => TravellerInputDto, { min: 1, max: MAX_TRAVELLERS });
}

export class ContactInputDto {
  @Email()
  email!: string;

  @Phone()
  phone!: string;
}

/** What is left out stays as it is. The ids are those of GET /departures/:id. */
export class OptionsInputDto {
  @Optional()
  @Id()
  outboundLegId?: string;

  @Optional()
  @Id()
  returnLegId?: string;

  @Optional()
  @Id()
  roomPlanId?: string;

  @Optional()
  @OneOf(SEAT_PREFERENCES)
  seatPreference?: SeatPreference;

  /** A request to the inn or hotel; blank clears it. */
  @Nullable()
  @Text({ max: MAX_REQUEST_LENGTH })
  request?: string | null;
}

/** PATCH /bookings/:id → BookingDto, while held. All of it is saved, or none. */
export class UpdateBookingDto {
  /** One for each seat, adults first. */
  @Optional()
  @Travellers()
  travellers?: TravellerInputDto[];

  @Optional()
  @Nested(() => ContactInputDto)
  contact?: ContactInputDto;

  @Optional()
  @Nested(() => OptionsInputDto)
  options?: OptionsInputDto;

  /** Moves someone to the adult price at the held prices. The party's size stays. */
  @Optional()
  @WholeNumber(PARTY_LIMITS.adults)
  adults?: number;

  @Optional()
  @WholeNumber(PARTY_LIMITS.children)
  children?: number;
}

export class PastTravellerDto {
  nameLatin!: string;
  familyName!: string;
  givenName!: string;
  birthDate!: string;
}

/** GET /past-travellers: people on the member's earlier bookings, the latest first. */
export class PastTravellerListDto {
  items!: PastTravellerDto[];
  nextCursor!: string | null;
}
