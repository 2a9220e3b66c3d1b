import type {
  BookingChannel,
  BookingStatus,
  SeatPreference,
  TravellerKind,
} from '../bookings/booking-codes';
import type { LegDirection, RunStatus } from '../catalog/catalog-codes';
import { LegDto, LegStop } from '../catalog/leg.dto';

export class RunTimesDto {
  /** Local clock time, HH:mm. */
  departureTime!: string;
  /** Local clock time, HH:mm. */
  arrivalTime!: string;
  /** The arrival's local date less the departure's. */
  arrivalDayOffset!: number;
}

export class PassengerDto {
  id!: string;
  nameLatin!: string;
  birthDate!: string;
  kind!: TravellerKind;
  /** Whether the agency has issued a ticket for this run. The rest is from that ticket. */
  ticketed!: boolean;
  car!: string | null;
  seat!: string | null;
  ticketNumber!: string | null;
  reservationNumber!: string | null;
}

/** A party on a run, with the stations and times that its trip shows. */
export class RunBookingDto extends RunTimesDto {
  id!: string;
  number!: string;
  status!: BookingStatus;
  channel!: BookingChannel;
  productId!: string;
  title!: string;
  titleJa!: string | null;
  direction!: LegDirection;
  fromName!: string;
  fromNameJa!: string | null;
  toName!: string;
  toNameJa!: string | null;
  adults!: number;
  children!: number;
  infants!: number;
  seatPreference!: SeatPreference;
  /** The booking's contact address, or else the member's. */
  email!: string;
  phone!: string | null;
  /** Empty on a hold with no names yet. */
  travellers!: PassengerDto[];
}

export type RunUpdateKind = 'retimed' | 'cancelled' | 'reinstated' | 'message';

/** Something that an agent did to a run. */
export class RunUpdateDto {
  id!: string;
  kind!: RunUpdateKind;
  /** The new times, or a message's title. */
  summary!: string;
  /** How many bookings were on the run. */
  bookingCount!: number;
  /** False until it has reached all of them. */
  isDone!: boolean;
  createdBy!: string;
  createdAt!: string;
}

/** The same train or flight on that date, sold in another class or between other stations. */
export class TwinRunDto {
  leg!: LegDto;
  status!: RunStatus;
  bookingCount!: number;
  /** Whether it has the same two ends, and so can take the same times. */
  sameRoute!: boolean;
}

/** A train or flight on one date. Its own times are that day's, and `leg` has the timetable's. */
export class RunDto extends RunTimesDto {
  leg!: LegDto;
  date!: string;
  status!: RunStatus;
  stops!: LegStop[];
  /** 0 while the run has never differed from the timetable. */
  version!: number;
  bookingCount!: number;
  /** Infants included. */
  passengerCount!: number;
  /** Held and paid, across products. On a cancelled run, those who have not yet chosen a way out. */
  bookings!: RunBookingDto[];
  twins!: TwinRunDto[];
  /** The newest first. */
  updates!: RunUpdateDto[];
}

export class BookedRunDto {
  date!: string;
  status!: RunStatus;
  bookingCount!: number;
  /** Those that show other times than the run now has. */
  behindCount!: number;
}

/** The dates from today on which a service has bookings. */
export class BookedRunsDto {
  items!: BookedRunDto[];
}

export class RunReachDto {
  bookingCount!: number;
}
