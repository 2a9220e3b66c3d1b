import { BookingDto } from '../bookings/booking.dto';
import { PARTY_LIMITS } from '../catalog/catalog-codes';
import { RoomPartyDto } from '../catalog/trip-options.dto';
import { Id, Nested, Optional, WholeNumber, Yen } from '../common/fields';
import { OptionsInputDto, Rooms } from './details.dto';
import { MAX_TOTAL_YEN } from './pay.dto';

/**
 * POST /bookings → 201 BookingDto. The same `Idempotency-Key` header gives the same booking.
 * POST /bookings/:id/release → BookingDto gives a hold up, and never touches a paid booking.
 */
export class HoldSeatsDto {
  @Id()
  departureId!: string;

  @WholeNumber(PARTY_LIMITS.adults)
  adults!: number;

  @WholeNumber(PARTY_LIMITS.children)
  children: number = 0;

  @Optional()
  @WholeNumber(PARTY_LIMITS.infants)
  infants?: number;

  /** Left out, the party gets the fewest rooms, filled evenly. */
  @Rooms()
  rooms?: RoomPartyDto[];

  /** A search result's `options`, as they are. */
  @Optional()
  @Nested(() => OptionsInputDto)
  options?: OptionsInputDto;

  /** The total that was shown. If it differs, nothing is held, and `fields.totalYen` is `now:<yen>`. */
  @Optional()
  @Yen({ max: MAX_TOTAL_YEN })
  totalYen?: number;
}

/** GET /holds: the member's live holds, the newest first. */
export class HoldListDto {
  items!: BookingDto[];
  nextCursor!: string | null;
}

export const CHOICE_FIELDS = [
  'outboundLegId',
  'returnLegId',
  'roomPlanId',
] as const;
export type ChoiceField = (typeof CHOICE_FIELDS)[number];

/** POST /bookings/:id/hold-again: a new booking at today's price, with all that was entered. */
export class HeldAgainDto extends BookingDto {
  /** Choices that are no longer available and fell back to the cheapest that is. */
  lostChoices!: ChoiceField[];
}
