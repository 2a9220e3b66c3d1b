import type { Page, StaffRecordDto } from '../common/common.dto';
import { CalendarDate, Id, Text } from '../common/fields';
import { TITLE, Twin, Version } from '../staff-catalog/staff-fields';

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

export class StaffCouponDto extends CouponDto implements StaffRecordDto {
  destinationName!: string;
  destinationNameJa!: string | null;
  /** Send it back with an edit; a stale one gets 409 `edit_conflict`. */
  version!: number;
  /** The e-mail address of whoever saved it last. */
  updatedBy!: string;
  updatedAt!: string;
}

export class StaffCouponPageDto implements Page<StaffCouponDto> {
  items!: StaffCouponDto[];
  nextCursor!: string | null;
}

export class CreateCouponDto {
  @Id()
  destinationId!: string;

  @Text(TITLE)
  title!: string;

  @Twin(TITLE)
  titleJa?: string | null;

  /** Kept as typed: a partner's till may tell upper case from lower. */
  @Text({ max: 40 })
  code!: string;

  @Text({ max: 1000 })
  conditions!: string;

  @Twin({ max: 1000 })
  conditionsJa?: string | null;

  @CalendarDate()
  validFrom!: string;

  @CalendarDate()
  validTo!: string;
}

export class UpdateCouponDto extends CreateCouponDto {
  @Version()
  version!: number;
}
