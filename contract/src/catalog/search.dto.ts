import { AccommodationCardDto, RoomPlanNameDto } from './accommodation.dto';
import type { MealPlan, ProductType } from './catalog-codes';
import { DepartureDto } from './departure.dto';
import { DestinationDto, NamedPlaceDto } from './destination.dto';
import { IncludedLegDto } from './leg.dto';
import { ProductBasicsDto } from './product.dto';
import { TripOptionsDto } from './trip-options.dto';

/** A product at its best departure for the search, with the cheapest choices that can be held. */
export class SearchResultDto extends ProductBasicsDto {
  destination!: NamedPlaceDto;
  accommodation!: AccommodationCardDto | null;
  meals!: MealPlan | null;
  outboundLeg!: IncludedLegDto | null;
  returnLeg!: IncludedLegDto | null;
  departure!: DepartureDto;
  /** POST /bookings takes these as they are, and holds them at `totalYen`. */
  options!: TripOptionsDto;
  roomPlan!: RoomPlanNameDto | null;
  /** 0 for a trip with no stay. */
  roomCount!: number;
  /** In the first room, which is the fullest. */
  pricePerAdult!: number;
  pricePerChild!: number;
  /** The fewest on the departure and on these two legs. */
  seatsLeft!: number;
  /** Null when only the seats limit this plan. */
  roomsLeft!: number | null;
  /** For the whole party. */
  totalYen!: number;
}

export class SearchResultPageDto {
  items!: SearchResultDto[];
  nextCursor!: string | null;
  /** How many products match, on all pages. */
  total!: number;
}

export class HolidayDto {
  name!: string;
  nameJa!: string;
}

export const CALENDAR_DAY_STATES = [
  'available',
  'sold_out',
  'no_departure',
] as const;
export type CalendarDayState = (typeof CALENDAR_DAY_STATES)[number];

export class PriceCalendarDayDto {
  date!: string;
  /** `sold_out`: something leaves that day, but this party can't be given seats and rooms. */
  state!: CalendarDayState;
  lowestTotalYen!: number | null;
  /** A Japanese public holiday. */
  holiday!: HolidayDto | null;
}

export class PriceCalendarDto {
  /** Every day of the month, in order. */
  days!: PriceCalendarDayDto[];
}

export class TransportOptionDto {
  type!: ProductType;
  lowestTotalYen!: number;
  /** The outbound leg of the cheapest trip, station to station or gate to gate. */
  journeyMinutes!: number | null;
}

export class TransportComparisonDto {
  /** Rail, then air; one that has no match is left out. */
  options!: TransportOptionDto[];
}

export class NearbyDateDto {
  date!: string;
  lowestTotalYen!: number;
}

export class NearbyPlaceDto {
  destination!: DestinationDto;
  type!: ProductType;
  date!: string;
  totalYen!: number;
}

export const EMPTY_REASONS = [
  'route_not_sold',
  'past_last_date',
  'no_departure',
  'sold_out',
  'party_too_large',
  'infants_not_taken',
  'filters',
] as const;
export type EmptyReason = (typeof EMPTY_REASONS)[number];

export class SearchSuggestionsDto {
  /** Why the search finds nothing; null when it finds something. */
  reason!: EmptyReason | null;
  /** The last departure to this place, of this type and from this area; null when there is none. */
  lastDateOnSale!: string | null;
  dates!: NearbyDateDto[];
  places!: NearbyPlaceDto[];
}
