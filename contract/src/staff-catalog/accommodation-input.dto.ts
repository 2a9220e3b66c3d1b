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
} from '../common/fields';
import {
  FACILITIES,
  MEAL_PLANS,
  type Facility,
  type MealPlan,
} from '../catalog/catalog-codes';
import { SearchPageQueryDto } from '../common/common.dto';
import { NOTE, TITLE, Twin, Version } from './staff-fields';

export class AccommodationInputDto {
  @Text(TITLE)
  name!: string;

  @Twin(TITLE)
  nameJa: string | null = null;

  @Text({ max: 300 })
  address!: string;

  @Twin({ max: 300 })
  addressJa: string | null = null;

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

  @WholeNumber({ min: 1, max: 20 })
  sleeps!: number;

  /** Those who switch to it need rooms in its allotment. */
  @Flag()
  hasAllotment: boolean = false;
}

export class RoomPlanEditDto extends RoomPlanInputDto {
  @Version()
  version!: number;
}

export class StaffRoomPlanDto extends RoomPlanEditDto {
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
