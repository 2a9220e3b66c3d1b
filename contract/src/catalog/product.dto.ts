import {
  AccommodationDetailDto,
  ProductRoomPlanDto,
} from './accommodation.dto';
import type {
  Escort,
  Market,
  OutlineKind,
  ProductType,
  TicketDelivery,
} from './catalog-codes';
import { DepartureAreaDto, DestinationDto } from './destination.dto';
import { OfferedLegDto } from './leg.dto';

/** A fee that applies until the next tier begins. Before the first tier there is none. */
export class CancellationTier {
  /** Calendar days before departure on which the tier begins; 0 is the day itself. */
  fromDay!: number;
  percent!: number;
  /** Replaces `percent` when the trip starts in a peak season. */
  peakPercent!: number | null;
}

/** A step of the trip other than the chosen legs and the hotel's check-in and check-out. */
export class OutlineItem {
  /** The day of the trip, from 1. */
  day!: number;
  /** Clock time at the destination, HH:mm. */
  time!: string;
  endTime!: string | null;
  kind!: OutlineKind;
  title!: string;
  titleJa!: string | null;
  detail!: string;
  detailJa!: string | null;
}

export class ProductBasicsDto {
  id!: string;
  market!: Market;
  type!: ProductType;
  title!: string;
  titleJa!: string | null;
  destinationId!: string;
  nights!: number;
  /** The day of the trip on which the first night falls: 2 after an overnight flight. */
  checkInDay!: number;
  /** The first is the cover. */
  pictureIds!: string[];
}

export class ProductDto extends ProductBasicsDto {
  description!: string;
  descriptionJa!: string | null;
  destination!: DestinationDto;
  departureArea!: DepartureAreaDto | null;
  accommodation!: AccommodationDetailDto | null;
  outline!: OutlineItem[];
  legs!: OfferedLegDto[];
  roomPlans!: ProductRoomPlanDto[];
  cancellationTerms!: string;
  cancellationTermsJa!: string | null;
  cancellationSchedule!: CancellationTier[];
  /** Who pays which price, in words: rules for infants differ by carrier. */
  ageBands!: string;
  ageBandsJa!: string | null;
  /** An infant is younger than this on the departure date. */
  infantAgeLimit!: number;
  /** 0 when the product takes no infants. */
  infantsPerAdult!: number;
  /** How many days later than usual the return may be, with no hotel. */
  returnWithinDays!: number;
  ticketDelivery!: TicketDelivery;
  /** Tickets come at least this many days before departure; null when no day is promised. */
  ticketDaysBefore!: number | null;
  /** What the price includes besides the legs, room and meals. */
  priceIncludes!: string;
  priceIncludesJa!: string | null;
  priceExcludes!: string;
  priceExcludesJa!: string | null;
  /** The fewest people, over all bookings, with whom a departure goes ahead. */
  minimumParty!: number;
  escort!: Escort;
  companionEligible!: boolean;
  published!: boolean;
}
