import { OUTLINE_KINDS, type OutlineKind } from '../catalog/catalog-codes';
import {
  CalendarDate,
  Code,
  Flag,
  HttpsUrl,
  Id,
  ListOf,
  Nullable,
  OneOf,
  Optional,
  Phone,
  Text,
  TimeOfDay,
  TimeZone,
  WholeNumber,
} from '../common/fields';
import { AIRPORT_CODE } from './airport-delay.dto';

export const AIRLINE_CODE = /^[A-Z\d]{2}[A-Z]?$/;
export const MAX_ITINERARY_ITEMS = 200;
export const MAX_LOCAL_CONTACTS = 20;

/** Times are local, as on a timetable. A zone left out is the airport's; failing that, the start's is the destination's, and the end's is the start's. */
export class ItineraryItemInputDto {
  /** Left out for a new item. */
  @Optional()
  @Id()
  id?: string;

  @OneOf(OUTLINE_KINDS)
  kind!: OutlineKind;

  @Text({ max: 200 })
  title!: string;

  @Nullable()
  @Text({ max: 200 })
  titleJa?: string | null;

  @Nullable()
  @Text({ max: 2000 })
  detail?: string | null;

  @Nullable()
  @Text({ max: 2000 })
  detailJa?: string | null;

  @CalendarDate()
  startDate!: string;

  @TimeOfDay()
  startTime!: string;

  @Nullable()
  @TimeZone()
  startZone?: string | null;

  /** The start's date unless given. */
  @Nullable()
  @CalendarDate()
  endDate?: string | null;

  @Nullable()
  @TimeOfDay()
  endTime?: string | null;

  @Nullable()
  @TimeZone()
  endZone?: string | null;

  /** Answers the problem `strange_length`: it does take that long. */
  @Optional()
  @Flag()
  longOnPurpose?: boolean;

  @Nullable()
  @Text({ max: 120 })
  fromName?: string | null;

  @Nullable()
  @Text({ max: 120 })
  fromNameJa?: string | null;

  @Nullable()
  @Text({ max: 120 })
  toName?: string | null;

  @Nullable()
  @Text({ max: 120 })
  toNameJa?: string | null;

  @Nullable()
  @Code(AIRPORT_CODE, 'airport_code')
  airportIata?: string | null;

  @Nullable()
  @Code(AIRPORT_CODE, 'airport_code')
  arrivalIata?: string | null;

  @Nullable()
  @Text({ max: 60 })
  terminal?: string | null;

  @Nullable()
  @Code(AIRLINE_CODE, 'airline_code')
  carrierCode?: string | null;

  @Nullable()
  @Text({ max: 120 })
  serviceNumber?: string | null;

  @Nullable()
  @Text({ max: 120 })
  serviceNumberJa?: string | null;

  @Nullable()
  @HttpsUrl()
  checkInUrl?: string | null;

  @Nullable()
  @Id()
  accommodationId?: string | null;
}

export class LocalContactInputDto {
  @Text({ max: 200 })
  label!: string;

  @Nullable()
  @Text({ max: 200 })
  labelJa?: string | null;

  @Phone({ minDigits: 3 })
  phone!: string;

  @Nullable()
  @Text({ max: 120 })
  hours?: string | null;

  @Nullable()
  @Text({ max: 120 })
  hoursJa?: string | null;
}

/** Replaces the whole itinerary: an item left out is removed. */
export class ItineraryInputDto {
  @ListOf(() => ItineraryItemInputDto, { min: 1, max: MAX_ITINERARY_ITEMS })
  items!: ItineraryItemInputDto[];

  /** Overseas trips only. */
  @ListOf(() => LocalContactInputDto, { max: MAX_LOCAL_CONTACTS })
  contacts!: LocalContactInputDto[];
}

export class SaveItineraryDto extends ItineraryInputDto {
  @WholeNumber({ min: 1, max: 2 ** 31 - 1 })
  version!: number;
}
