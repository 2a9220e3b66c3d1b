import {
  Flag,
  Id,
  ListOf,
  Nullable,
  OneOf,
  Optional,
  Phone,
  Text,
  TimeOfDay,
  WholeNumber,
  choiceRule,
  idRule,
} from '../common/fields';
import {
  FACILITIES,
  MAX_SLEEPS,
  MEAL_PLANS,
  type Facility,
  type MealPlan,
} from '../catalog/catalog-codes';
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

const ACCESS = { min: 0, max: 200 };

export class AccommodationInputDto {
  @Text(TITLE)
  name!: string;

  @Twin(TITLE)
  nameJa: string | null = null;

  @Text({ max: 300 })
  address!: string;

  @Twin({ max: 300 })
  addressJa: string | null = null;

  @Text(LONG_TEXT)
  description: string = '';

  @Twin(LONG_TEXT)
  descriptionJa: string | null = null;

  /** How to reach it: "3 min on foot from Kyoto station". */
  @Text(ACCESS)
  access: string = '';

  @Twin(ACCESS)
  accessJa: string | null = null;

  /** What the inn itself charges, such as bath tax. */
  @Text(NOTE)
  paidOnSpot: string = '';

  @Twin(NOTE)
  paidOnSpotJa: string | null = null;

  @Phone()
  phone!: string;

  @TimeOfDay()
  checkInTime!: string;

  @TimeOfDay()
  checkOutTime: string = '10:00';

  @ListOf(choiceRule(FACILITIES), { max: FACILITIES.length })
  facilities: Facility[] = [];

  @Nullable()
  @Id()
  pictureId: string | null = null;

  /** The gallery, which follows `pictureId`. */
  @ListOf(idRule, GALLERY)
  pictureIds: string[] = [];
}

export class AccommodationEditDto extends AccommodationInputDto {
  @Version()
  version!: number;
}

export class StaffAccommodationDto extends AccommodationEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
}

export class StaffAccommodationPageDto {
  items!: StaffAccommodationDto[];
  nextCursor!: string | null;
}

export class RoomPlanInputDto {
  @ShortCode()
  code: string | null = null;

  @Id()
  accommodationId!: string;

  @Text(TITLE)
  name!: string;

  @Twin(TITLE)
  nameJa: string | null = null;

  @Text(NOTE)
  description: string = '';

  @Twin(NOTE)
  descriptionJa: string | null = null;

  @OneOf(MEAL_PLANS)
  meals!: MealPlan;

  @WholeNumber({ min: 1, max: MAX_SLEEPS })
  sleeps!: number;

  @ListOf(idRule, GALLERY)
  pictureIds: string[] = [];

  /** Another plan of the inn that sells the same rooms, whose allotment this one then shares. */
  @Nullable()
  @Id()
  sameRoomAsId: string | null = null;

  /** Everyone who takes it needs rooms in its allotment. It follows `sameRoomAsId` where that is set. */
  @Flag()
  hasAllotment: boolean = false;
}

export class RoomPlanEditDto extends RoomPlanInputDto {
  @Version()
  version!: number;
}

export class StaffRoomPlanDto extends RoomPlanEditDto {
  override code: string = '';
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
}

export class StaffRoomPlanPageDto {
  items!: StaffRoomPlanDto[];
  nextCursor!: string | null;
}

export class RoomPlanQueryDto extends SearchPageQueryDto {
  @Optional()
  @Id()
  accommodationId?: string;
}
