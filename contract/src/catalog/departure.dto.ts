import { RoomChoiceDto } from './accommodation.dto';
import { LegChoiceDto } from './leg.dto';

export class DepartureDto {
  id!: string;
  productId!: string;
  date!: string;
  pricePerAdult!: number;
  pricePerChild!: number;
  seatsTotal!: number;
  seatsHeld!: number;
  seatsSold!: number;
  /** 0 while sales are stopped. */
  seatsLeft!: number;
  stopped!: boolean;
}

export class DepartureListDto {
  items!: DepartureDto[];
  nextCursor!: string | null;
}

/** One departure with everything that can be chosen on it. */
export class DepartureOfferDto {
  departure!: DepartureDto;
  /** In timetable order. */
  outboundLegs!: LegChoiceDto[];
  /** In timetable order. */
  returnLegs!: LegChoiceDto[];
  /** The default first, then by price. */
  roomPlans!: RoomChoiceDto[];
  /** The date of each night of the stay. */
  nightDates!: string[];
  /** An infant is younger than this on the departure date. */
  infantAgeLimit!: number;
  /** 0 when the product takes no infants. */
  infantsPerAdult!: number;
  /** How many days later than usual the return may be. */
  returnWithinDays!: number;
  /** How many days later than usual these `returnLegs` are. */
  returnDaysLater!: number;
}
