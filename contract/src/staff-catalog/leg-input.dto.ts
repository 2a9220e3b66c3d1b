import {
  Code,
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
import { LEG_MODES, type LegMode } from '../catalog/catalog-codes';
import { SearchPageQueryDto } from '../common/common.dto';
import { AGENCY_ZONE } from '../rules/calendar';
import { Version } from './version';

const AIRPORT = /^[A-Z]{3}$/;

/** A daily train or flight in one class. Times are local; a flight needs its airline and airport codes. */
export class LegInputDto {
  @OneOf(LEG_MODES)
  mode!: LegMode;

  @Text({ max: 80 })
  carrier!: string;

  @Nullable()
  @Text({ max: 80 })
  carrierJa: string | null = null;

  @Nullable()
  @Code(/^[A-Z0-9]{2}$/, 'airline_code')
  carrierCode: string | null = null;

  @Text({ max: 60 })
  serviceNumber!: string;

  @Nullable()
  @Text({ max: 60 })
  serviceNumberJa: string | null = null;

  @Text({ max: 60 })
  travelClass!: string;

  @Nullable()
  @Text({ max: 60 })
  travelClassJa: string | null = null;

  @Text({ max: 80 })
  fromName!: string;

  @Nullable()
  @Text({ max: 80 })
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

  @Text({ max: 80 })
  toName!: string;

  @Nullable()
  @Text({ max: 80 })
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

  /** Those who switch to it need seats in its allotment. */
  @Flag()
  hasAllotment: boolean = false;
}

export class LegEditDto extends LegInputDto {
  @Version()
  version!: number;
}

export class StaffLegDto extends LegEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
}

export class StaffLegPageDto {
  items!: StaffLegDto[];
  nextCursor!: string | null;
}

export class LegQueryDto extends SearchPageQueryDto {
  @Optional()
  @OneOf(LEG_MODES)
  mode?: LegMode;
}
