import type {
  Journey,
  JourneyLeg,
  ProductDto,
  BookedLegDto,
} from '@travel-booking/contract';

export const COPIED_CONDITIONS = [
  'priceIncludes',
  'priceIncludesJa',
  'priceExcludes',
  'priceExcludesJa',
  'ageBands',
  'ageBandsJa',
  'minimumParty',
  'escort',
] as const;

/** What the itinerary and the statement of terms need of the product, as it was when the seats were held. */
export interface SoldConditions extends Pick<
  ProductDto,
  (typeof COPIED_CONDITIONS)[number]
> {
  includedLegs: JourneyLeg[];
}

export type SoldJourney = Omit<Journey<BookedLegDto>, 'includedLegs'> & {
  conditions: SoldConditions | null;
};

export function journeyOf(booking: SoldJourney): Journey<BookedLegDto> {
  const { departureDate, timeZone, product, outline, conditions } = booking;
  const { outboundLeg, returnLeg, returnDaysLater } = booking;
  return {
    departureDate,
    timeZone,
    product,
    outline,
    outboundLeg,
    returnLeg,
    returnDaysLater,
    includedLegs:
      conditions?.includedLegs ??
      [outboundLeg, returnLeg].flatMap((leg) => (leg?.isDefault ? leg : [])),
  };
}
