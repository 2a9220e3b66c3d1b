export interface Party {
  adults: number;
  children: number;
}

export interface UnitPrices {
  pricePerAdult: number;
  pricePerChild: number;
}

export interface ChoiceExtra {
  extraPerAdult: number;
  extraPerChild: number;
}

/** Choices raise the two unit prices, so the total keeps its one formula. */
export function unitPrices(
  base: UnitPrices,
  extras: readonly ChoiceExtra[],
): UnitPrices {
  return extras.reduce<UnitPrices>(
    (prices, extra) => ({
      pricePerAdult: prices.pricePerAdult + extra.extraPerAdult,
      pricePerChild: prices.pricePerChild + extra.extraPerChild,
    }),
    { pricePerAdult: base.pricePerAdult, pricePerChild: base.pricePerChild },
  );
}

export function partyTotal(prices: UnitPrices, party: Party): number {
  return (
    party.adults * prices.pricePerAdult + party.children * prices.pricePerChild
  );
}

/** What one choice adds to the party's total. */
export function extraTotal(extra: ChoiceExtra, party: Party): number {
  return partyTotal(
    { pricePerAdult: extra.extraPerAdult, pricePerChild: extra.extraPerChild },
    party,
  );
}
