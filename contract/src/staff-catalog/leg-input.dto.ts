import {
  CalendarDate,
  Code,
  ListOf,
  Flag,
  Nullable,
  OneOf,
  Optional,
  Text,
  TimeOfDay,
  TimeZone,
  WholeNumber,
  HttpsUrl,
} from '../common/fields';
import {
  LEG_MODES,
  STOP_USES,
  type LegMode,
  type StopUse,
} from '../catalog/catalog-codes';
import { SearchPageQueryDto } from '../common/common.dto';
import { AGENCY_ZONE } from '../rules/calendar';
import {
  EVERY_WEEKDAY,
  ShortCode,
  Twin,
  Version,
  Weekdays,
} from './staff-fields';

const NAME = { max: 80 };
const LABEL = { max: 60 };
const AIRPORT = /^[A-Z]{3}$/;

export class LegStopInputDto {
  @Text(NAME)
  name!: string;

  @Twin(NAME)
  nameJa: string | null = null;

  @TimeOfDay()
  time!: string;

  @OneOf(STOP_USES)
  use!: StopUse;
}

/** A train or flight in one class. Times are local; a flight needs its airline and airport codes. */
export class LegInputDto {
  @ShortCode()
  code: string | null = null;

  @OneOf(LEG_MODES)
  mode!: LegMode;

  @Text(NAME)
  carrier!: string;

  @Twin(NAME)
  carrierJa: string | null = null;

  @Nullable()
  @Code(/^[A-Z0-9]{2}$/, 'airline_code')
  carrierCode: string | null = null;

  @Text(LABEL)
  serviceNumber!: string;

  @Twin(LABEL)
  serviceNumberJa: string | null = null;

  @Text(LABEL)
  travelClass!: string;

  @Twin(LABEL)
  travelClassJa: string | null = null;

  @Text(NAME)
  fromName!: string;

  @Twin(NAME)
  fromNameJa: string | null = null;

  @Nullable()
  @Code(AIRPORT, 'airport_code')
  fromAirport: string | null = null;

  @Nullable()
  @Text({ max: 10 })
  fromTerminal: string | null = null;

  @TimeZone()
  fromZone: string = AGENCY_ZONE;

  @TimeOfDay()
  departureTime!: string;

  @Text(NAME)
  toName!: string;

  @Twin(NAME)
  toNameJa: string | null = null;

  @Nullable()
  @Code(AIRPORT, 'airport_code')
  toAirport: string | null = null;

  @Nullable()
  @Text({ max: 10 })
  toTerminal: string | null = null;

  @TimeZone()
  toZone: string = AGENCY_ZONE;

  @TimeOfDay()
  arrivalTime!: string;

  /** The arrival's local date less the departure's. */
  @WholeNumber({ min: -1, max: 2 })
  arrivalDayOffset: number = 0;

  @Nullable()
  @HttpsUrl()
  checkInUrl: string | null = null;

  /** A train's stations between its two ends, in the order of the journey. */
  @ListOf(() => LegStopInputDto, { max: 30 })
  stops: LegStopInputDto[] = [];

  /** The first date on which it runs; blank for no limit. */
  @Nullable()
  @CalendarDate()
  firstDate: string | null = null;

  @Nullable()
  @CalendarDate()
  lastDate: string | null = null;

  /** The days on which it leaves; 0 is Sunday. */
  @Weekdays()
  weekdays: number[] = [...EVERY_WEEKDAY];

  /** Everyone who takes it needs seats in its allotment. */
  @Flag()
  hasAllotment: boolean = false;
}

export class LegEditDto extends LegInputDto {
  @Version()
  version!: number;
}

export class StaffLegDto extends LegEditDto {
  override code: string = '';
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
}

export class StaffLegPageDto {
  items!: StaffLegDto[];
  nextCursor!: string | null;
}

export class AirportDto {
  timeZone!: string;
}

export class LegQueryDto extends SearchPageQueryDto {
  @Optional()
  @OneOf(LEG_MODES)
  mode?: LegMode;

  /** Exactly as on the leg, and not its Japanese twin. */
  @Optional()
  @Text(NAME)
  fromName?: string;

  @Optional()
  @Text(NAME)
  toName?: string;
}
