import { Id, Optional, Text, WholeNumber } from '../common/fields';
import { MAX_RETURN_DAYS_LATER, PARTY_LIMITS } from './catalog-codes';

const STATION = { max: 80 };

/** Who sleeps in one room. */
export class RoomPartyDto {
  @WholeNumber({ ...PARTY_LIMITS.adults, min: 0 })
  adults!: number;

  @WholeNumber(PARTY_LIMITS.children)
  children: number = 0;

  @WholeNumber(PARTY_LIMITS.infants)
  infants: number = 0;
}

export class DepartureOfferQueryDto {
  /** Days after the usual return, up to the product's `returnWithinDays`. */
  @Optional()
  @WholeNumber({ min: 0, max: MAX_RETURN_DAYS_LATER })
  returnDaysLater?: number;
}

/** What is chosen on a departure. The ids are those of GET /departures/:id; one left out means the included choice. */
export class TripOptionsDto extends DepartureOfferQueryDto {
  @Optional()
  @Id()
  outboundLegId?: string;

  @Optional()
  @Id()
  returnLegId?: string;

  @Optional()
  @Id()
  roomPlanId?: string;

  /** Shares the party evenly among this many rooms, where the request lists none. Left out, the fewest. */
  @Optional()
  @WholeNumber(PARTY_LIMITS.rooms)
  roomCount?: number;

  /** Where to get on: the leg's `fromName` unless this names one of its stops. */
  @Optional()
  @Text(STATION)
  outboundFrom?: string;

  /** Where to get off: the leg's `toName` unless this names one of its stops. */
  @Optional()
  @Text(STATION)
  outboundTo?: string;

  @Optional()
  @Text(STATION)
  returnFrom?: string;

  @Optional()
  @Text(STATION)
  returnTo?: string;
}
