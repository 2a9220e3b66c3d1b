import type { Facility, MealPlan } from './catalog-codes';

export class AccommodationSummaryDto {
  id!: string;
  name!: string;
  nameJa!: string | null;
  facilities!: Facility[];
}

/** An inn or hotel as a result shows it. */
export class AccommodationCardDto extends AccommodationSummaryDto {
  access!: string;
  accessJa!: string | null;
  /** What the inn itself charges, which is no part of the price. */
  paidOnSpot!: string;
  paidOnSpotJa!: string | null;
  pictureId!: string | null;
}

export class AccommodationDto extends AccommodationSummaryDto {
  address!: string;
  addressJa!: string | null;
  phone!: string;
  /** Local clock time, HH:mm. */
  checkInTime!: string;
  /** Local clock time, HH:mm. */
  checkOutTime!: string;
  pictureId!: string | null;
}

/** An inn or hotel as a product's page shows it. */
export class AccommodationDetailDto extends AccommodationDto {
  description!: string;
  descriptionJa!: string | null;
  /** How to reach it: "3 min on foot from Kyoto station". */
  access!: string;
  accessJa!: string | null;
  /** What the inn itself charges, such as bath tax. It is no part of any price. */
  paidOnSpot!: string;
  paidOnSpotJa!: string | null;
  /** The gallery, which follows `pictureId`. */
  pictureIds!: string[];
}

export class RoomPlanDto {
  id!: string;
  name!: string;
  nameJa!: string | null;
  description!: string;
  descriptionJa!: string | null;
  meals!: MealPlan;
  /** How many people one room sleeps. */
  sleeps!: number;
}

/** A room plan as one product offers it; `id` is the plan's. Extras cover the whole stay. */
export class OfferedRoomPlanDto extends RoomPlanDto {
  isDefault!: boolean;
  extraPerAdult!: number;
  extraPerChild!: number;
}

/** What each guest pays more, or less, for the whole stay when this many share a room. */
export class GuestsAmount {
  /** Adults and children; infants are not counted. */
  guests!: number;
  perAdult!: number;
  perChild!: number;
}

export class ProductRoomPlanDto extends OfferedRoomPlanDto {
  amountsByGuests!: GuestsAmount[];
  pictureIds!: string[];
}

/** An offered room plan on one departure. */
export class RoomChoiceDto extends ProductRoomPlanDto {
  /** The same on plans that sell the same rooms. */
  blockId!: string;
  /** Rooms free on every night of the stay; null when only the departure's seats limit it. */
  roomsLeft!: number | null;
}

export class RoomPlanNameDto {
  name!: string;
  nameJa!: string | null;
}
