import type {
  LegDirection,
  LegMode,
  RunStatus,
  StopUse,
} from './catalog-codes';

/** As much of a train or flight as a result card shows. */
export class LegSummaryDto {
  mode!: LegMode;
  /** "Nozomi 21" or "NH 186". */
  serviceNumber!: string;
  serviceNumberJa!: string | null;
  fromName!: string;
  fromNameJa!: string | null;
  /** IANA zone of `departureTime`. */
  fromZone!: string;
  /** Local clock time, HH:mm. */
  departureTime!: string;
  toName!: string;
  toNameJa!: string | null;
  /** IANA zone of `arrivalTime`. */
  toZone!: string;
  /** Local clock time, HH:mm. */
  arrivalTime!: string;
  /** The arrival's local date less the departure's: 1 for "+1". */
  arrivalDayOffset!: number;
}

/** A leg of a result's `options`, with the times of that day's run. */
export class IncludedLegDto extends LegSummaryDto {
  /** The day of the trip on which it leaves, from 1. */
  day!: number;
}

export class LegDto extends LegSummaryDto {
  id!: string;
  carrier!: string;
  carrierJa!: string | null;
  /** The airline's IATA code. */
  carrierCode!: string | null;
  travelClass!: string;
  travelClassJa!: string | null;
  /** IATA code. */
  fromAirport!: string | null;
  fromTerminal!: string | null;
  /** IATA code. */
  toAirport!: string | null;
  toTerminal!: string | null;
  checkInUrl!: string | null;
}

/** A leg as one product offers it; `id` is the leg's. */
export class OfferedLegDto extends LegDto {
  direction!: LegDirection;
  /** The day of the trip on which it leaves, from 1. */
  day!: number;
  isDefault!: boolean;
  extraPerAdult!: number;
  extraPerChild!: number;
}

/** A station between a train's two ends. */
export class LegStop {
  name!: string;
  nameJa!: string | null;
  /** Local clock time, HH:mm: when it leaves a stop to `board` at, or reaches one to `alight` at. */
  time!: string;
  use!: StopUse;
}

/** An offered leg on one departure, with the times of that day's run. */
export class LegChoiceDto extends OfferedLegDto {
  /** In the order of the journey. */
  stops!: LegStop[];
  status!: RunStatus;
  /** The local date on which it leaves. */
  date!: string;
  /** 0 unless it is `running`; null when only the departure's own seats limit it. */
  seatsLeft!: number | null;
}
