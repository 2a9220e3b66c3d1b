import {
  Flag,
  Id,
  ListOf,
  Nullable,
  OneOf,
  Optional,
  Text,
  TimeOfDay,
  WholeNumber,
  Yen,
  idRule,
} from '../common/fields';
import {
  ESCORTS,
  LEG_DIRECTIONS,
  MAX_RETURN_DAYS_LATER,
  MAX_SLEEPS,
  TICKET_DELIVERIES,
  type Escort,
  type TicketDelivery,
  MAX_NIGHTS,
  OUTLINE_KINDS,
  PRODUCT_TYPES,
  type LegDirection,
  type Market,
  type OutlineKind,
  type ProductType,
} from '../catalog/catalog-codes';
import { NamedPlaceDto } from '../catalog/destination.dto';
import { SearchPageQueryDto } from '../common/common.dto';
import {
  GALLERY,
  LONG_TEXT,
  NOTE,
  ShortCode,
  TITLE,
  Twin,
  Version,
} from './staff-fields';

const TRIP_DAY = { min: 1, max: MAX_NIGHTS + 5 };
const PERCENT = { min: 0, max: 100 };
const EXTRA = { max: 2_000_000 };
const MORE_OR_LESS = { min: -EXTRA.max, max: EXTRA.max };

export class OutlineItemInputDto {
  @WholeNumber(TRIP_DAY)
  day!: number;

  @TimeOfDay()
  time!: string;

  @Nullable()
  @TimeOfDay()
  endTime: string | null = null;

  @OneOf(OUTLINE_KINDS)
  kind!: OutlineKind;

  @Text(TITLE)
  title!: string;

  @Twin(TITLE)
  titleJa: string | null = null;

  @Text(NOTE)
  detail: string = '';

  @Twin(NOTE)
  detailJa: string | null = null;
}

export class CancellationTierInputDto {
  /** Days before departure on which the fee begins; 0 is the day itself. */
  @WholeNumber({ min: 0, max: 365 })
  fromDay!: number;

  @WholeNumber(PERCENT)
  percent!: number;

  @Nullable()
  @WholeNumber(PERCENT)
  peakPercent: number | null = null;
}

export class ChoiceInputDto {
  /** The default is in the departure's price, so its extras are 0. */
  @Flag()
  isDefault: boolean = false;

  @Yen(EXTRA)
  extraPerAdult: number = 0;

  @Yen(EXTRA)
  extraPerChild: number = 0;
}

export class LegChoiceInputDto extends ChoiceInputDto {
  @Id()
  legId!: string;

  @OneOf(LEG_DIRECTIONS)
  direction!: LegDirection;

  /** The day of the trip on which it leaves, from 1. */
  @WholeNumber(TRIP_DAY)
  day!: number;
}

/** What each guest pays more, or less, for the whole stay when this many share a room. */
export class GuestsAmountInputDto {
  @WholeNumber({ min: 1, max: MAX_SLEEPS })
  guests!: number;

  @Yen(MORE_OR_LESS)
  perAdult: number = 0;

  @Yen(MORE_OR_LESS)
  perChild: number = 0;
}

export class RoomChoiceInputDto extends ChoiceInputDto {
  @Id()
  roomPlanId!: string;

  @ListOf(() => GuestsAmountInputDto, { max: MAX_SLEEPS })
  amountsByGuests: GuestsAmountInputDto[] = [];
}

export class ProductInputDto {
  @ShortCode()
  code: string | null = null;

  /** The market follows from it. */
  @OneOf(PRODUCT_TYPES)
  type!: ProductType;

  @Text(TITLE)
  title!: string;

  @Twin(TITLE)
  titleJa: string | null = null;

  @Text(LONG_TEXT)
  description: string = '';

  @Twin(LONG_TEXT)
  descriptionJa: string | null = null;

  @Id()
  destinationId!: string;

  @Nullable()
  @Id()
  departureAreaId: string | null = null;

  @Nullable()
  @Id()
  accommodationId: string | null = null;

  @WholeNumber({ min: 0, max: MAX_NIGHTS })
  nights!: number;

  /** The day of the trip on which the first night falls: 2 after an overnight flight. */
  @WholeNumber({ min: 1, max: 3 })
  checkInDay: number = 1;

  /** The first is the cover. */
  @ListOf(idRule, GALLERY)
  pictureIds: string[] = [];

  @ListOf(() => OutlineItemInputDto, { max: 100 })
  outline: OutlineItemInputDto[] = [];

  @ListOf(() => LegChoiceInputDto, { max: 300 })
  legs: LegChoiceInputDto[] = [];

  @ListOf(() => RoomChoiceInputDto, { max: 20 })
  roomPlans: RoomChoiceInputDto[] = [];

  /** Empty means the standard schedule for its market. */
  @ListOf(() => CancellationTierInputDto, { max: 12 })
  cancellationSchedule: CancellationTierInputDto[] = [];

  @Text(LONG_TEXT)
  cancellationTerms: string = '';

  @Twin(LONG_TEXT)
  cancellationTermsJa: string | null = null;

  @Text(NOTE)
  ageBands: string = '';

  @Twin(NOTE)
  ageBandsJa: string | null = null;

  /** An infant is younger than this on the departure date. */
  @WholeNumber({ min: 0, max: 6 })
  infantAgeLimit: number = 0;

  /** 0 takes no infants. */
  @WholeNumber({ min: 0, max: 4 })
  infantsPerAdult: number = 0;

  /** How many days later than usual the return may be, with no hotel. */
  @WholeNumber({ min: 0, max: MAX_RETURN_DAYS_LATER })
  returnWithinDays: number = 0;

  @OneOf(TICKET_DELIVERIES)
  ticketDelivery: TicketDelivery = 'app';

  /** Tickets come at least this many days before departure; blank promises no day. */
  @Nullable()
  @WholeNumber({ min: 0, max: 60 })
  ticketDaysBefore: number | null = null;

  /** What the price includes besides the legs, room and meals. */
  @Text(NOTE)
  priceIncludes: string = '';

  @Twin(NOTE)
  priceIncludesJa: string | null = null;

  @Text(NOTE)
  priceExcludes: string = '';

  @Twin(NOTE)
  priceExcludesJa: string | null = null;

  /** The fewest people, over all bookings, with whom a departure goes ahead. */
  @WholeNumber({ min: 1, max: 200 })
  minimumParty: number = 1;

  /** An escorted tour is always `escorted`. */
  @OneOf(ESCORTS)
  escort: Escort = 'none';

  @Flag()
  companionEligible: boolean = false;

  @Flag()
  published: boolean = false;
}

export class ProductEditDto extends ProductInputDto {
  @Version()
  version!: number;

  /** Ignored. It is accepted so that a product which was read can be sent back. */
  @Optional()
  @WholeNumber({ min: 0, max: 2 ** 31 - 1 })
  departureCount?: number;
}

export class StaffProductDto extends ProductEditDto {
  override code: string = '';
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
  market!: Market;
  /** How many departures would be deleted with it. */
  override departureCount: number = 0;
}

export class StaffProductQueryDto extends SearchPageQueryDto {
  @Optional()
  @Flag()
  published?: boolean;
}

export class StaffProductRowDto {
  id!: string;
  code!: string;
  type!: ProductType;
  title!: string;
  titleJa!: string | null;
  nights!: number;
  published!: boolean;
  destination!: NamedPlaceDto;
  pictureId!: string | null;
  /** Null when no departure is still on sale. */
  lastDepartureDate!: string | null;
}

export class StaffProductRowPageDto {
  items!: StaffProductRowDto[];
  nextCursor!: string | null;
}
