import {
  CalendarDate,
  Flag,
  Id,
  Optional,
  WholeNumber,
  Yen,
} from '../common/fields';
import { PageQueryDto } from '../common/common.dto';
import { EVERY_WEEKDAY, Version, Weekdays } from './staff-fields';

const STOCK = { min: 0, max: 100_000 };

export class DateRangeDto {
  @CalendarDate()
  dateFrom!: string;

  @CalendarDate()
  dateTo!: string;

  /** 0 is Sunday. */
  @Weekdays()
  weekdays: number[] = [...EVERY_WEEKDAY];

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

  /** Off sale. Left out, it stays as it is. */
  @Optional()
  @Flag()
  stopped?: boolean;
}

export class StaffDepartureDto extends DepartureEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
  seatsHeld!: number;
  seatsSold!: number;
  seatsLeft!: number;
  override stopped: boolean = false;
}

export class StaffDeparturePageDto {
  items!: StaffDepartureDto[];
  nextCursor!: string | null;
}

/** What is left out stays as it is, and only dates that are already set up are then changed. Stops always stay. */
export class DepartureRangeDto extends DateRangeDto {
  @Id()
  productId!: string;

  @Optional()
  @Yen({ min: 1 })
  pricePerAdult?: number;

  @Optional()
  @Yen()
  pricePerChild?: number;

  @Optional()
  @WholeNumber(STOCK)
  seatsTotal?: number;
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

/** One of the three: a product's departures, an inn's nights, or a train's or flight's runs. */
export class StopSaleTargetDto {
  @Optional()
  @Id()
  productId?: string;

  @Optional()
  @Id()
  accommodationId?: string;

  @Optional()
  @Id()
  legId?: string;
}

export class StopSaleDto extends StopSaleTargetDto {
  @CalendarDate()
  dateFrom!: string;

  @CalendarDate()
  dateTo!: string;

  /** 0 is Sunday. */
  @Weekdays()
  weekdays: number[] = [...EVERY_WEEKDAY];

  /** False resumes sales. */
  @Flag()
  stopped!: boolean;
}

export class StopSaleResultDto {
  /** How many dates were not already as asked. */
  changed!: number;
}

export class StoppedDatesDto {
  /** From today on, in order. */
  dates!: string[];
}
