import type { Market, ProductType } from './catalog-codes';

export class NamedPlaceDto {
  id!: string;
  name!: string;
  nameJa!: string | null;
}

export class DestinationDto extends NamedPlaceDto {
  /** ISO 3166-1 alpha-2. */
  country!: string;
  region!: string;
  market!: Market;
  /** IANA zone. */
  timeZone!: string;
  pictureId!: string | null;
  /** The wider place that holds this one: Kansai for Kyoto. */
  parent!: NamedPlaceDto | null;
}

export class DestinationListDto {
  items!: DestinationDto[];
  nextCursor!: string | null;
}

export class CheapestTripDto {
  productId!: string;
  type!: ProductType;
  nights!: number;
  date!: string;
  /** For the whole party. */
  totalYen!: number;
}

/** What is on sale at a destination and at the places inside it. */
export class DestinationOfferDto {
  destination!: DestinationDto;
  /** The cheapest trip that the party can book; null when there is none. */
  cheapest!: CheapestTripDto | null;
  /** That trip's `pricePerAdult`, as its search result shows it. */
  lowestPricePerAdult!: number | null;
  /** The types on sale, cheapest first. */
  types!: ProductType[];
}

export class DestinationOfferListDto {
  items!: DestinationOfferDto[];
  nextCursor!: string | null;
}

export class DepartureAreaDto extends NamedPlaceDto {}

export class DepartureAreaListDto {
  items!: DepartureAreaDto[];
  nextCursor!: string | null;
}
