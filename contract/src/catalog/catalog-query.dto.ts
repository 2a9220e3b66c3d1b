import { MAX_PAGE_SIZE, PageQueryDto } from '../common/common.dto';
import { Field } from '../common/field';
import {
  CalendarDate,
  choiceRule,
  Id,
  idRule,
  ListOf,
  OneOf,
  Optional,
  stringRule,
  Text,
  WholeNumber,
  Yen,
} from '../common/fields';
import { plainWidth } from '../common/typed-input';
import { isCalendarDate } from '../rules/calendar';
import {
  DAY_PARTS,
  FACILITIES,
  MARKETS,
  MAX_NIGHTS,
  MAX_RETURN_DAYS_LATER,
  MEAL_PLANS,
  PARTY_LIMITS,
  PRODUCT_TYPES,
  SEARCH_SORTS,
  type DayPart,
  type Facility,
  type Market,
  type MealPlan,
  type ProductType,
  type SearchSort,
} from './catalog-codes';

/** Who travels, and from where. A party left out is one adult. */
export class TravellerFilterDto {
  /** Products with no departure area match every area. */
  @Optional()
  @Id()
  departureAreaId?: string;

  @Optional()
  @WholeNumber(PARTY_LIMITS.adults)
  adults?: number;

  @Optional()
  @WholeNumber(PARTY_LIMITS.children)
  children?: number;

  @Optional()
  @WholeNumber(PARTY_LIMITS.infants)
  infants?: number;

  /** Shares the party evenly among this many rooms. Left out, the fewest that each plan needs. */
  @Optional()
  @WholeNumber(PARTY_LIMITS.rooms)
  rooms?: number;
}

export class DatedTravellerFilterDto extends TravellerFilterDto {
  /** The earliest departure date. */
  @Optional()
  @CalendarDate()
  dateFrom?: string;

  /** The latest departure date. */
  @Optional()
  @CalendarDate()
  dateTo?: string;
}

/** What a trip must be like, whatever its date. */
export class TripFilterDto extends TravellerFilterDto {
  @Optional()
  @OneOf(MARKETS)
  market?: Market;

  @Optional()
  @OneOf(PRODUCT_TYPES)
  type?: ProductType;

  /** Includes the places inside it. */
  @Optional()
  @Id()
  destinationId?: string;

  @Optional()
  @Id()
  productId?: string;

  /** Words that the inn's name has, in either language. */
  @Optional()
  @Text({ max: 100 })
  inn?: string;

  @Optional()
  @WholeNumber({ min: 0, max: MAX_NIGHTS })
  nights?: number;

  /** The budget for the whole party. */
  @Optional()
  @Yen({ min: 1 })
  maxTotalYen?: number;

  /** The room plan has one of these. */
  @Optional()
  @ListOf(choiceRule(MEAL_PLANS), { max: MEAL_PLANS.length })
  meals?: MealPlan[];

  /** The hotel has all of these. */
  @Optional()
  @ListOf(choiceRule(FACILITIES), { max: FACILITIES.length })
  facilities?: Facility[];

  /** The outbound train or flight leaves in one of these. */
  @Optional()
  @ListOf(choiceRule(DAY_PARTS), { max: DAY_PARTS.length })
  timeOfDay?: DayPart[];

  /** The train or flight back leaves in one of these. */
  @Optional()
  @ListOf(choiceRule(DAY_PARTS), { max: DAY_PARTS.length })
  returnTimeOfDay?: DayPart[];

  /** The return is this many days later than usual, with no hotel. */
  @Optional()
  @WholeNumber({ min: 0, max: MAX_RETURN_DAYS_LATER })
  returnDaysLater?: number;
}

export class DatedTripFilterDto extends TripFilterDto {
  /** The earliest departure date. */
  @Optional()
  @CalendarDate()
  dateFrom?: string;

  /** The latest departure date. */
  @Optional()
  @CalendarDate()
  dateTo?: string;
}

export class ProductSearchQueryDto
  extends DatedTripFilterDto
  implements PageQueryDto
{
  /** By the party's total unless given. */
  @Optional()
  @OneOf(SEARCH_SORTS)
  sort?: SearchSort;

  /** The `nextCursor` of the page before. */
  @Optional()
  @Text({ max: 200 })
  cursor?: string;

  @Optional()
  @WholeNumber({ min: 1, max: MAX_PAGE_SIZE })
  limit?: number;
}

export class PriceCalendarQueryDto extends TripFilterDto {
  @Field(
    stringRule({ example: '2027-02' }, plainWidth, (text) =>
      isCalendarDate(`${text}-01`) ? null : 'date',
    ),
  )
  month!: string;
}

export class DepartureQueryDto extends PageQueryDto {
  @Optional()
  @Id()
  productId?: string;

  @Optional()
  @CalendarDate()
  dateFrom?: string;

  @Optional()
  @CalendarDate()
  dateTo?: string;
}

export class DestinationQueryDto extends PageQueryDto {
  /** Any part of a name, in Latin letters, kana or kanji. */
  @Optional()
  @Text({ max: 100 })
  q?: string;

  @Optional()
  @OneOf(MARKETS)
  market?: Market;
}

export class DestinationOfferQueryDto extends DatedTravellerFilterDto {
  /** Left out, the reply holds the destinations with the most products. */
  @Optional()
  @ListOf(idRule, { max: 20 })
  ids?: string[];

  @Optional()
  @OneOf(MARKETS)
  market?: Market;
}
