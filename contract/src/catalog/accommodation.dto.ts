import type { Facility, MealPlan } from './catalog-codes';

export class AccommodationSummaryDto {
  id!: string;
  name!: string;
  nameJa!: string | null;
  facilities!: Facility[];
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

/** An offered room plan on one departure. */
export class RoomChoiceDto extends OfferedRoomPlanDto {
  /** Rooms free on every night of the stay; null when only the departure's seats limit it. */
  roomsLeft!: number | null;
}
