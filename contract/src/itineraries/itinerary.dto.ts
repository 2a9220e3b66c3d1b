import type { OutlineKind } from '../catalog/catalog-codes';
import { StaffRecordDto } from '../common/common.dto';
import { DelayStatusDto } from './airport-delay.dto';

export class ItineraryItemDto {
  id!: string;
  bookingId!: string;
  /** The day of the trip, from 1. */
  day!: number;
  kind!: OutlineKind;
  title!: string;
  titleJa!: string | null;
  detail!: string;
  detailJa!: string | null;
  start!: string;
  /** The IANA zone in which `start` is shown. */
  startZone!: string;
  end!: string | null;
  endZone!: string | null;
  fromName!: string | null;
  fromNameJa!: string | null;
  toName!: string | null;
  toNameJa!: string | null;
  /** The departure airport. */
  airportIata!: string | null;
  arrivalIata!: string | null;
  /** The departure terminal. */
  terminal!: string | null;
  /** The airline's IATA code. */
  carrierCode!: string | null;
  /** "Nozomi 21" or "NH 186". */
  serviceNumber!: string | null;
  serviceNumberJa!: string | null;
  /** The airline's online check-in. A ticket's own link comes first. */
  checkInUrl!: string | null;
  accommodationId!: string | null;
  /** Only on a flight that leaves within a day, from a US airport whose status is at most six hours old. */
  delayStatus!: DelayStatusDto | null;
}

export class LocalContactDto {
  id!: string;
  bookingId!: string;
  label!: string;
  labelJa!: string | null;
  phone!: string;
  hours!: string;
  hoursJa!: string | null;
}

/** A booking's itinerary and local contacts, which are edited and saved as one. */
export class StaffItineraryDto extends StaffRecordDto {
  bookingId!: string;
  items!: ItineraryItemDto[];
  contacts!: LocalContactDto[];
  /** The trip has moved to dates on which the agency's blocks had no room for it. */
  outsideBlocks!: boolean;
}
