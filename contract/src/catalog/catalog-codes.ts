export const MARKETS = ['domestic', 'overseas'] as const;
export type Market = (typeof MARKETS)[number];

export const PRODUCT_TYPES = [
  'stay',
  'stay_rail',
  'stay_flight',
  'stay_car',
  'tour',
  'flight',
  'hotel',
  'flight_hotel',
  'escorted_tour',
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

/** Each market's types, in the order in which the app offers them. */
export const PRODUCT_TYPES_BY_MARKET: Record<Market, readonly ProductType[]> = {
  domestic: ['stay_rail', 'stay_flight', 'stay', 'stay_car'],
  overseas: ['flight_hotel', 'tour', 'escorted_tour', 'flight', 'hotel'],
};

export function marketOfType(type: ProductType): Market {
  return PRODUCT_TYPES_BY_MARKET.domestic.includes(type)
    ? 'domestic'
    : 'overseas';
}

export function marketOfCountry(country: string): Market {
  return country === 'JP' ? 'domestic' : 'overseas';
}

/** A stay or a hotel alone is the same product wherever the guest sets out from. */
export function usesDepartureArea(type: ProductType): boolean {
  return type !== 'stay' && type !== 'hotel';
}

export const LEG_MODES = ['rail', 'flight'] as const;
export type LegMode = (typeof LEG_MODES)[number];

export const LEG_DIRECTIONS = ['outbound', 'return'] as const;
export type LegDirection = (typeof LEG_DIRECTIONS)[number];

/** Whether one may get on or off at a stop between a train's two ends. */
export const STOP_USES = ['board', 'alight'] as const;
export type StopUse = (typeof STOP_USES)[number];

/** A service on one date. `stopped` runs but is not on sale; `not_running` is outside its timetable. */
export const RUN_STATUSES = [
  'running',
  'stopped',
  'cancelled',
  'not_running',
] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

/** In the app, by post, at one of the agency's stores, or at the station or airport. */
export const TICKET_DELIVERIES = ['app', 'post', 'store', 'station'] as const;
export type TicketDelivery = (typeof TICKET_DELIVERIES)[number];

export const ESCORTS = ['none', 'local_guide', 'escorted'] as const;
export type Escort = (typeof ESCORTS)[number];

export const MEAL_PLANS = [
  'room_only',
  'breakfast',
  'half_board',
  'full_board',
] as const;
export type MealPlan = (typeof MEAL_PLANS)[number];

export const FACILITIES = [
  'hot_spring',
  'open_air_bath',
  'public_bath',
  'pool',
  'beach',
  'spa',
  'gym',
  'restaurant',
  'near_station',
  'shuttle',
  'parking',
  'wifi',
  'laundry',
  'family_friendly',
  'accessible',
  'non_smoking',
] as const;
export type Facility = (typeof FACILITIES)[number];

export const OUTLINE_KINDS = [
  'flight',
  'rail',
  'car',
  'stay',
  'activity',
  'transfer',
] as const;
export type OutlineKind = (typeof OUTLINE_KINDS)[number];

export const DAY_PARTS = ['early', 'morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Local clock times; `from` is inside the band and `until` is not. */
export const DAY_PART_HOURS: Record<DayPart, { from: string; until: string }> =
  {
    early: { from: '00:00', until: '09:00' },
    morning: { from: '09:00', until: '12:00' },
    afternoon: { from: '12:00', until: '17:00' },
    evening: { from: '17:00', until: '24:00' },
  };

export const SEARCH_SORTS = ['price', 'departure'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const PARTY_LIMITS = {
  adults: { min: 1, max: 9 },
  children: { min: 0, max: 8 },
  infants: { min: 0, max: 9 },
  rooms: { min: 1, max: 17 },
} as const;

export const MAX_NIGHTS = 30;

/** The most people that one room can sleep. */
export const MAX_SLEEPS = 20;

/** How long after check-out a product may let the return be. */
export const MAX_RETURN_DAYS_LATER = 7;
