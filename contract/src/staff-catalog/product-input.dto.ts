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
  LEG_DIRECTIONS,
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
import { NOTE, TITLE, Twin, Version } from './staff-fields';

const TRIP_DAY = { min: 1, max: MAX_NIGHTS + 5 };
const PERCENT = { min: 0, max: 100 };
const LONG_TEXT = { min: 0, max: 4000 };
const EXTRA = { max: 2_000_000 };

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

export class RoomChoiceInputDto extends ChoiceInputDto {
  @Id()
  roomPlanId!: string;
}

export class ProductInputDto {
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
  @ListOf(idRule, { max: 12 })
  pictureIds: string[] = [];

  @ListOf(() => OutlineItemInputDto, { max: 100 })
  outline: OutlineItemInputDto[] = [];

  @ListOf(() => LegChoiceInputDto, { max: 60 })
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

  @Flag()
  companionEligible: boolean = false;

  @Flag()
  published: boolean = false;
}

export class ProductEditDto extends ProductInputDto {
  @Version()
  version!: number;
}

export class StaffProductDto extends ProductEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
  market!: Market;
}

export class StaffProductQueryDto extends SearchPageQueryDto {
  @Optional()
  @Flag()
  published?: boolean;
}

export class StaffProductRowDto {
  id!: string;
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
