import {
  isId,
  MAX_RETURN_DAYS_LATER,
  type SearchResultDto,
  type TripOptionsDto,
} from '@travel-booking/contract';
import { readName, readParty, type SearchParty, within } from './trip-search';

const MAX_STATION = 80;

/** In an address the number of rooms is the party's `rooms`. */
export type OptionParams = Omit<TripOptionsDto, 'roomCount'>;

export interface ProductParams extends Partial<SearchParty>, OptionParams {
  productId: string;
  departureId?: string;
  /** Arrives with this sheet open. */
  open?: 'calendar';
}

/** Has every key, so that set on a route it also clears what is no longer chosen. */
export function readOptions(asked: OptionParams): OptionParams {
  const id = (value: unknown): string | undefined =>
    isId(value) ? value : undefined;
  return {
    outboundLegId: id(asked.outboundLegId),
    returnLegId: id(asked.returnLegId),
    roomPlanId: id(asked.roomPlanId),
    outboundFrom: readName(asked.outboundFrom, MAX_STATION),
    outboundTo: readName(asked.outboundTo, MAX_STATION),
    returnFrom: readName(asked.returnFrom, MAX_STATION),
    returnTo: readName(asked.returnTo, MAX_STATION),
    returnDaysLater: within(asked.returnDaysLater, {
      min: 1,
      max: MAX_RETURN_DAYS_LATER,
    }),
  };
}

/** Opens a result with the very trains and room that its card priced. */
export function productParams(
  result: SearchResultDto,
  party: Partial<SearchParty>,
): ProductParams {
  return {
    productId: result.id,
    departureId: result.departure.id,
    ...readParty(party),
    ...readOptions(result.options),
  };
}
