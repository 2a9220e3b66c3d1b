import {
  CalendarDate,
  Flag,
  Id,
  ListOf,
  Optional,
  WholeNumber,
  Yen,
  wholeNumberRule,
} from '../common/fields';
import { PageQueryDto } from '../common/common.dto';
import { Version } from './staff-fields';

const STOCK = { min: 0, max: 100_000 };

export class DateRangeDto {
  @CalendarDate()
  dateFrom!: string;

  @CalendarDate()
  dateTo!: string;

  /** 0 is Sunday. */
  @ListOf(wholeNumberRule({ min: 0, max: 6 }), { min: 1, max: 7 })
  weekdays: number[] = [0, 1, 2, 3, 4, 5, 6];

  /** Dates that are already set up stay as they are unless this is true. */
  @Flag()
  overwrite: boolean = false;
}

export class RangeResultDto {
  created!: number;
  updated!: number;
  kept!: number;
}

export class DatePageQueryDto extends PageQueryDto {
  /** Today in Japan unless given. */
  @Optional()
  @CalendarDate()
  dateFrom?: string;
}

export class DepartureInputDto {
  @Id()
  productId!: string;

  @CalendarDate()
  date!: string;

  @Yen({ min: 1 })
  pricePerAdult!: number;

  @Yen()
  pricePerChild!: number;

  @WholeNumber(STOCK)
  seatsTotal!: number;
}

export class DepartureEditDto extends DepartureInputDto {
  @Version()
  version!: number;
}

export class StaffDepartureDto extends DepartureEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
  seatsHeld!: number;
  seatsSold!: number;
  seatsLeft!: number;
}

export class StaffDeparturePageDto {
  items!: StaffDepartureDto[];
  nextCursor!: string | null;
}

export class DepartureRangeDto extends DateRangeDto {
  @Id()
  productId!: string;

  @Yen({ min: 1 })
  pricePerAdult!: number;

  @Yen()
  pricePerChild!: number;

  @WholeNumber(STOCK)
  seatsTotal!: number;
}

export class StaffDepartureQueryDto extends DatePageQueryDto {
  @Id()
  productId!: string;
}

/** A leg's seats on a date, or a room plan's rooms on a night. */
export class AllotmentInputDto {
  /** The leg or the room plan. */
  @Id()
  ownerId!: string;

  @CalendarDate()
  date!: string;

  @WholeNumber(STOCK)
  total!: number;
}

export class AllotmentEditDto extends AllotmentInputDto {
  @Version()
  version!: number;
}

export class StaffAllotmentDto extends AllotmentEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
  held!: number;
  sold!: number;
}

export class StaffAllotmentPageDto {
  items!: StaffAllotmentDto[];
  nextCursor!: string | null;
}

export class AllotmentRangeDto extends DateRangeDto {
  @Id()
  ownerId!: string;

  @WholeNumber(STOCK)
  total!: number;
}

export class AllotmentQueryDto extends DatePageQueryDto {
  @Id()
  ownerId!: string;
}
