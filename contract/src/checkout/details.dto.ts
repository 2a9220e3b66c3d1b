import {
  MAX_REQUEST_LENGTH,
  SEAT_PREFERENCES,
  type SeatPreference,
} from '../bookings/booking-codes';
import { PARTY_LIMITS } from '../catalog/catalog-codes';
import { RoomPartyDto, TripOptionsDto } from '../catalog/trip-options.dto';
import {
  CalendarDate,
  Email,
  LatinName,
  ListOf,
  Nested,
  Nullable,
  OneOf,
  Optional,
  Phone,
  Text,
  TimeOfDay,
  WholeNumber,
} from '../common/fields';

export const MAX_TRAVELLERS =
  PARTY_LIMITS.adults.max +
  PARTY_LIMITS.children.max +
  PARTY_LIMITS.infants.max;

function allOf(...decorators: PropertyDecorator[]): PropertyDecorator {
  return (target, key) => {
    for (const decorate of decorators.reverse()) decorate(target, key);
  };
}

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

  /** A position in the booking's `rooms`, from 0. Those who state none fill the rooms in order. */
  @Optional()
  @WholeNumber({ min: 0, max: PARTY_LIMITS.rooms.max - 1 })
  room?: number;
}

/** Adults, children, then infants. */
export function Travellers(): PropertyDecorator {
  return ListOf(() => TravellerInputDto, { min: 1, max: MAX_TRAVELLERS });
}

export class ContactInputDto {
  @Email()
  email!: string;

  @Phone()
  phone!: string;
}

function SeatWish(): PropertyDecorator {
  return allOf(Optional(), OneOf(SEAT_PREFERENCES));
}

function InnRequest(): PropertyDecorator {
  return allOf(Nullable(), Text({ max: MAX_REQUEST_LENGTH }));
}

function ArrivalTime(): PropertyDecorator {
  return allOf(Nullable(), TimeOfDay());
}

/** PATCH /bookings/:id/requests → BookingDto, until the day before departure. What is left out stays. */
export class RequestsInputDto {
  @SeatWish()
  seatPreference?: SeatPreference;

  /** A request to the inn or hotel; blank clears it. */
  @InnRequest()
  request?: string | null;

  /** When the party expects to reach the inn; blank clears it. */
  @ArrivalTime()
  arrivalTime?: string | null;
}

/** Choices and requests. On a booking that has them already, what is left out stays as it is. */
export class OptionsInputDto
  extends TripOptionsDto
  implements RequestsInputDto
{
  @SeatWish()
  seatPreference?: SeatPreference;

  /** A request to the inn or hotel; blank clears it. */
  @InnRequest()
  request?: string | null;

  /** When the party expects to reach the inn; blank clears it. */
  @ArrivalTime()
  arrivalTime?: string | null;
}

/** Who sleeps in each room. They must add up to the party. */
export function Rooms(): PropertyDecorator {
  return allOf(
    Optional(),
    ListOf(() => RoomPartyDto, PARTY_LIMITS.rooms),
  );
}

/** PATCH /bookings/:id → BookingDto, while held. All of it is saved, or none. */
export class UpdateBookingDto {
  /** Adults, children, then infants. */
  @Optional()
  @Travellers()
  travellers?: TravellerInputDto[];

  @Optional()
  @Nested(() => ContactInputDto)
  contact?: ContactInputDto;

  @Optional()
  @Nested(() => OptionsInputDto)
  options?: OptionsInputDto;

  /** Moves someone to the adult price at the held prices. The number of seats stays. */
  @Optional()
  @WholeNumber(PARTY_LIMITS.adults)
  adults?: number;

  @Optional()
  @WholeNumber(PARTY_LIMITS.children)
  children?: number;

  @Optional()
  @WholeNumber(PARTY_LIMITS.infants)
  infants?: number;

  @Rooms()
  rooms?: RoomPartyDto[];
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
