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

/** What is on sale at a destination and at the places inside it. */
export class DestinationOfferDto {
  destination!: DestinationDto;
  /** The lowest adult price with a seat left, or null when nothing is on sale. */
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
