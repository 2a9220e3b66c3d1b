import { AccommodationSummaryDto } from './accommodation.dto';
import type { MealPlan, ProductType } from './catalog-codes';
import { DepartureDto } from './departure.dto';
import { DestinationDto, NamedPlaceDto } from './destination.dto';
import { IncludedLegDto } from './leg.dto';
import { ProductBasicsDto } from './product.dto';

/** A product at its best departure for the search, with what that price includes. */
export class SearchResultDto extends ProductBasicsDto {
  destination!: NamedPlaceDto;
  accommodation!: AccommodationSummaryDto | null;
  meals!: MealPlan | null;
  outboundLeg!: IncludedLegDto | null;
  returnLeg!: IncludedLegDto | null;
  departure!: DepartureDto;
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
  /** `sold_out`: something leaves that day, but nothing has room for this party. */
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

export class SearchSuggestionsDto {
  dates!: NearbyDateDto[];
  places!: NearbyPlaceDto[];
}
