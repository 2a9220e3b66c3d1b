import { StaffRecordDto, type Page } from '../common/common.dto';
import { Code, Nullable, OneOf, Optional, WholeNumber } from '../common/fields';

export const AIRPORT_CODE = /^[A-Z]{3}$/;

export const AIRPORT_STATUSES = [
  'on_time',
  'delayed',
  'ground_stop',
  'closed',
] as const;
export type AirportStatus = (typeof AIRPORT_STATUSES)[number];

export class DelayStatusDto {
  status!: AirportStatus;
  /** The usual wait, where the status is `delayed` and one is known. */
  delayMinutes!: number | null;
  updatedAt!: string;
}

export class AirportDelayDto extends StaffRecordDto {
  airportIata!: string;
  status!: AirportStatus;
  delayMinutes!: number | null;
}

export class AirportDelayListDto implements Page<AirportDelayDto> {
  items!: AirportDelayDto[];
  nextCursor!: string | null;
}

export class SaveAirportDelayDto {
  @Code(AIRPORT_CODE, 'airport_code')
  airportIata!: string;

  @OneOf(AIRPORT_STATUSES)
  status!: AirportStatus;

  @Nullable()
  @WholeNumber({ min: 1, max: 1440 })
  delayMinutes?: number | null;

  /** The version that the form was opened at, 0 for a new airport. A script leaves it out. */
  @Optional()
  @WholeNumber({ min: 0, max: 2 ** 31 - 1 })
  version?: number;
}
