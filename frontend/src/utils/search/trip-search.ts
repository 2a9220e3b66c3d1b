import {
  addDays,
  addMonths,
  DAY_PARTS,
  FACILITIES,
  isCalendarDate,
  isId,
  lastDateOfMonth,
  marketOfType,
  MAX_NIGHTS,
  MAX_YEN,
  MEAL_PLANS,
  monthOf,
  PARTY_LIMITS,
  partySize,
  PRODUCT_TYPES,
  PRODUCT_TYPES_BY_MARKET,
  textRule,
  usesDepartureArea,
  weekdayOf,
  type DatedTripFilterDto,
  type DayPart,
  type Facility,
  type Market,
  type MealPlan,
  type NumberRange,
  type ProductType,
  type RoomParty,
  type TripFilterDto,
} from '@travel-booking/contract';

export const FLEXIBILITIES = ['exact', 'near', 'month'] as const;
export type Flexibility = (typeof FLEXIBILITIES)[number];

export const NEAR_DAYS = 3;
const MONTHS_AHEAD = 12;
const SATURDAY = 6;
export const MAX_TYPED = 50;

export interface SearchDates {
  /** The day of departure, or any day of the month asked for. */
  date: string;
  flex: Flexibility;
}

export interface SearchParty extends RoomParty {
  /** Left out, the fewest that each inn allows. */
  rooms?: number;
}

/** What the search form asks. */
export interface TripSearch extends SearchDates, SearchParty {
  type: ProductType;
  destinationId?: string;
  departureAreaId?: string;
  nights?: number;
  /** An inn's name, or part of one. */
  inn?: string;
}

/** What narrows a list of results. */
export interface Refinements {
  maxTotalYen?: number;
  meals: MealPlan[];
  facilities: Facility[];
  timeOfDay: DayPart[];
  returnTimeOfDay: DayPart[];
}

const NO_REFINEMENTS: Refinements = {
  maxTotalYen: undefined,
  meals: [],
  facilities: [],
  timeOfDay: [],
  returnTimeOfDay: [],
};

/** Refinements as they travel in an address, with commas between a list's entries. */
export interface RefinementParams {
  maxTotalYen?: number;
  meals?: string;
  facilities?: string;
  timeOfDay?: string;
  returnTimeOfDay?: string;
}

export function dateBounds({ date, flex }: SearchDates): {
  dateFrom: string;
  dateTo: string;
} {
  if (flex === 'month')
    return {
      dateFrom: `${monthOf(date)}-01`,
      dateTo: lastDateOfMonth(monthOf(date)),
    };
  const slack = flex === 'near' ? NEAR_DAYS : 0;
  return { dateFrom: addDays(date, -slack), dateTo: addDays(date, slack) };
}

export function lastSearchableDate(firstOnSale: string): string {
  return lastDateOfMonth(addMonths(monthOf(firstOnSale), MONTHS_AHEAD));
}

export function isSearchableDate(date: string, firstOnSale: string): boolean {
  return (
    isCalendarDate(date) &&
    date >= firstOnSale &&
    date <= lastSearchableDate(firstOnSale)
  );
}

/** Keeps the dates while any of them is on sale. */
export function datesOnSale(
  { date = '', flex }: Partial<SearchDates>,
  firstOnSale: string,
): SearchDates | undefined {
  const dates: SearchDates = {
    date,
    flex: FLEXIBILITIES.find((known) => known === flex) ?? 'exact',
  };
  if (isSearchableDate(date, firstOnSale)) return dates;
  if (
    isCalendarDate(date) &&
    date < firstOnSale &&
    dateBounds(dates).dateTo >= firstOnSale
  )
    return { ...dates, date: firstOnSale };
  return undefined;
}

/** A weekend far enough off to cancel for free. */
function suggestedDates(firstOnSale: string): SearchDates {
  const later = addDays(firstOnSale, 24);
  return { date: addDays(later, SATURDAY - weekdayOf(later)), flex: 'near' };
}

export function within(
  value: number | undefined,
  { min, max }: NumberRange,
): number | undefined {
  return value !== undefined &&
    Number.isInteger(value) &&
    value >= min &&
    value <= max
    ? value
    : undefined;
}

/** A name from an address, if it is one that the server would take. */
export function readName(
  text: string | undefined,
  max: number,
): string | undefined {
  const name = typeof text === 'string' ? text.trim() : undefined;
  return textRule({ max }).problem(name) ? undefined : name;
}

/** Never more rooms than people to sleep in them. */
export function readParty(asked: Partial<SearchParty>): SearchParty {
  const party = {
    adults: within(asked.adults, PARTY_LIMITS.adults) ?? 2,
    children: within(asked.children, PARTY_LIMITS.children) ?? 0,
    infants: within(asked.infants, PARTY_LIMITS.infants) ?? 0,
  };
  const rooms = within(asked.rooms, PARTY_LIMITS.rooms);
  return { ...party, rooms: rooms && Math.min(rooms, partySize(party)) };
}

/** Infants are counted, as a family counts itself. */
export function headCount(party: RoomParty): number {
  return partySize(party) + party.infants;
}

export function hasRooms(type: ProductType): boolean {
  return type !== 'flight';
}

/** Makes a whole, valid search of what an address or an old saved form holds. */
export function readSearch(
  asked: Partial<TripSearch>,
  firstOnSale: string,
): TripSearch {
  return {
    type: PRODUCT_TYPES.find((type) => type === asked.type) ?? 'stay_rail',
    destinationId: isId(asked.destinationId) ? asked.destinationId : undefined,
    departureAreaId: isId(asked.departureAreaId)
      ? asked.departureAreaId
      : undefined,
    nights: within(asked.nights, { min: 0, max: MAX_NIGHTS }),
    inn: readName(asked.inn, MAX_TYPED),
    ...(datesOnSale(asked, firstOnSale) ?? suggestedDates(firstOnSale)),
    ...readParty(asked),
  };
}

export function readRefinements(params: RefinementParams): Refinements {
  const known = <Code extends string>(
    codes: readonly Code[],
    list = '',
  ): Code[] => codes.filter((code) => list.split(',').includes(code));
  return {
    maxTotalYen: within(params.maxTotalYen, { min: 1, max: MAX_YEN }),
    meals: known(MEAL_PLANS, params.meals),
    facilities: known(FACILITIES, params.facilities),
    timeOfDay: known(DAY_PARTS, params.timeOfDay),
    returnTimeOfDay: known(DAY_PARTS, params.returnTimeOfDay),
  };
}

export function refinementParams({
  maxTotalYen,
  meals,
  facilities,
  timeOfDay,
  returnTimeOfDay,
}: Refinements): RefinementParams {
  const joined = (codes: string[]): string | undefined =>
    codes.join(',') || undefined;
  return {
    maxTotalYen,
    meals: joined(meals),
    facilities: joined(facilities),
    timeOfDay: joined(timeOfDay),
    returnTimeOfDay: joined(returnTimeOfDay),
  };
}

/** The params that clear everything `countFilters` counts. */
export const NO_FILTERS = {
  ...refinementParams(NO_REFINEMENTS),
  nights: undefined,
};

/** The nights are asked in the form, and are a filter among the others in the results. */
export function countFilters(
  { nights }: TripSearch,
  refinements: Refinements,
): number {
  return [nights, ...Object.values(refinements).flat()].filter(
    (filter) => filter !== undefined,
  ).length;
}

export function tripFilter(
  search: TripSearch,
  refinements: Refinements = NO_REFINEMENTS,
): TripFilterDto {
  const { type, destinationId, nights, inn } = search;
  const departureAreaId = usesDepartureArea(type)
    ? search.departureAreaId
    : undefined;
  return {
    market: marketOfType(type),
    type,
    destinationId,
    departureAreaId,
    nights,
    ...readParty(search),
    ...(hasRooms(type) ? { inn } : { rooms: undefined }),
    ...refinements,
  };
}

export function datedTripFilter(
  search: TripSearch,
  refinements?: Refinements,
): DatedTripFilterDto {
  return { ...tripFilter(search, refinements), ...dateBounds(search) };
}

/** The wanted type if the place sells it; otherwise the nearest thing that it does sell. */
export function fittingType(
  wanted: ProductType,
  market: Market,
  onSale: readonly ProductType[] = [],
): ProductType {
  const types = PRODUCT_TYPES_BY_MARKET[market];
  const candidates = types.includes(wanted) ? [wanted, ...types] : types;
  return candidates.find((type) => onSale.includes(type)) ?? candidates[0];
}
