import { StaffRecordDto, type Page } from '../common/common.dto';
import {
  CalendarDate,
  Id,
  Nullable,
  Text,
  WholeNumber,
} from '../common/fields';

export class CouponDto {
  id!: string;
  destinationId!: string;
  title!: string;
  titleJa!: string | null;
  code!: string;
  conditions!: string;
  conditionsJa!: string | null;
  validFrom!: string;
  validTo!: string;
  /** The destination's, in which the two dates are read. */
  timeZone!: string;
}

export class StaffCouponDto extends StaffRecordDto {
  destinationId!: string;
  destinationName!: string;
  destinationNameJa!: string | null;
  title!: string;
  titleJa!: string | null;
  code!: string;
  conditions!: string;
  conditionsJa!: string | null;
  validFrom!: string;
  validTo!: string;
  timeZone!: string;
}

export class StaffCouponPageDto implements Page<StaffCouponDto> {
  items!: StaffCouponDto[];
  nextCursor!: string | null;
}

export class CreateCouponDto {
  @Id()
  destinationId!: string;

  @Text({ max: 120 })
  title!: string;

  @Nullable()
  @Text({ max: 120 })
  titleJa?: string | null;

  /** Kept as typed: a partner's till may tell upper case from lower. */
  @Text({ max: 40 })
  code!: string;

  @Text({ max: 1000 })
  conditions!: string;

  @Nullable()
  @Text({ max: 1000 })
  conditionsJa?: string | null;

  @CalendarDate()
  validFrom!: string;

  @CalendarDate()
  validTo!: string;
}

export class UpdateCouponDto extends CreateCouponDto {
  @WholeNumber({ min: 1, max: 2 ** 31 - 1 })
  version!: number;
}
