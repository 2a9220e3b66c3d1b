import { Check, Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type {
  BookedLegDto,
  BookedProductDto,
  BookedRoomDto,
  BookedRoomPlanDto,
  BookedTermsDto,
  BookingChannel,
  BookingStatus,
  CancelReason,
  HistoryEntryDto,
  OutlineItem,
  SeatPreference,
} from '@travel-booking/contract';
import { References, Row } from '../database/row';
import { User } from '../users/user.entity';
import type { SoldConditions } from './sold-conditions';
import type { OpenChange, TripPlan } from './trip-plan';

function runIndex(
  name: string,
  leg: string,
): { name: string; expression: string } {
  return {
    name,
    expression: `create index ${name} on booking ((${leg} ->> 'id'), (${leg} ->> 'date')) where status <> 'cancelled'`,
  };
}

/** SQL for what agents find a booking by, spelled as `ACCOUNT_WORDS` is. */
export const BOOKING_WORDS = `translate(' ' || lower(number) || ' ' || coalesce(contact_email, '')
  || ' ' || replace(coalesce(contact_phone, ''), ' ', ''), '''()-', '')`;

/** Keeps its own copy of the product, prices, choices and terms, so no catalog edit changes it. */
@Entity()
@Check({ name: 'booking_party', expression: 'adults >= 1 and children >= 0' })
@Index({ name: 'booking_by_member', properties: ['userId', 'createdAt'] })
@Index({ name: 'booking_newest', properties: ['createdAt', 'id'] })
@Index({
  name: 'booking_search',
  expression: `create index booking_search on booking using gin (${BOOKING_WORDS} gin_trgm_ops) with (gin_pending_list_limit = 128)`,
})
@Index({
  name: 'booking_by_contact',
  expression:
    'create index booking_by_contact on booking (contact_email) where contact_email is not null',
})
@Index({
  name: 'booking_request_key',
  expression:
    'create unique index booking_request_key on booking (created_by, request_key) where request_key is not null',
})
@Index({
  name: 'booking_hold_slot',
  expression:
    "create unique index booking_hold_slot on booking (user_id, hold_slot) where status = 'held'",
})
@Index({
  name: 'booking_held_again',
  expression:
    "create unique index booking_held_again on booking (first_try_id) where first_try_id is not null and status <> 'cancelled'",
})
@Index({
  name: 'booking_hold_expiry',
  expression:
    "create index booking_hold_expiry on booking (hold_expires_at) where status = 'held'",
})
@Index({
  name: 'booking_change_expiry',
  expression:
    'create index booking_change_expiry on booking (change_expires_at) where change_expires_at is not null',
})
@Index({
  name: 'booking_unpaid',
  expression:
    'create index booking_unpaid on booking (user_id, created_at) where confirmed_at is null',
})
@Index(runIndex('booking_outbound_run', 'outbound_leg'))
@Index(runIndex('booking_return_run', 'return_leg'))
@Index({
  name: 'booking_travelling',
  expression:
    "create index booking_travelling on booking (departure_date, departure_id) where status in ('confirmed', 'in_travel')",
})
@Index({
  name: 'booking_to_start',
  expression:
    "create index booking_to_start on booking (starts_at) where status = 'confirmed'",
})
@Index({
  name: 'booking_to_complete',
  expression:
    "create index booking_to_complete on booking (ends_at) where status = 'in_travel'",
})
export class Booking extends Row implements TripPlan {
  @Property({ type: 'text', unique: true })
  number!: string;

  @References(() => User)
  userId!: string;

  /** No foreign key here or on the departure, which staff may delete once nothing is held or sold on it. */
  @Property({ type: 'uuid', index: true })
  productId!: string;

  @Property({ type: 'uuid', index: true })
  departureId!: string;

  @Property({ type: 'text' })
  channel!: BookingChannel;

  @Property({ type: 'text' })
  status!: BookingStatus;

  @Property({ type: 'integer' })
  adults!: number;

  @Property({ type: 'integer' })
  children!: number;

  @Property({ type: 'integer' })
  infants!: number;

  @Property({ type: 'jsonb' })
  rooms!: BookedRoomDto[];

  @Property({ type: 'integer' })
  basePricePerAdult!: number;

  @Property({ type: 'integer' })
  basePricePerChild!: number;

  @Property({ type: 'integer' })
  totalYen!: number;

  /** Its `SeatHold`, which is gone once it is cancelled. */
  @Property({ type: 'uuid' })
  holdId!: string;

  /** Unique among a member's live holds, which caps them even under a race. An agent's sale takes none. */
  @Property({ type: 'integer', nullable: true })
  holdSlot: number | null = null;

  @Property({ type: 'timestamptz', nullable: true })
  holdExpiresAt: Date | null = null;

  @Property({ type: 'date' })
  departureDate!: string;

  /** The start of the trip's first day. */
  @Property({ type: 'timestamptz' })
  startsAt!: Date;

  /** The start of the day after the trip's last item. */
  @Property({ type: 'timestamptz' })
  endsAt!: Date;

  /** The destination's. */
  @Property({ type: 'text' })
  timeZone!: string;

  @Property({ type: 'jsonb' })
  product!: BookedProductDto;

  @Property({ type: 'jsonb' })
  outline!: OutlineItem[];

  @Property({ type: 'jsonb' })
  terms!: BookedTermsDto;

  /** Null on a booking of the first release. */
  @Property({ type: 'jsonb', nullable: true })
  conditions: SoldConditions | null = null;

  @Property({ type: 'jsonb', nullable: true })
  outboundLeg: BookedLegDto | null = null;

  @Property({ type: 'jsonb', nullable: true })
  returnLeg: BookedLegDto | null = null;

  @Property({ type: 'jsonb', nullable: true })
  roomPlan: BookedRoomPlanDto | null = null;

  @Property({ type: 'integer' })
  returnDaysLater!: number;

  @Property({ type: 'text' })
  seatPreference: SeatPreference & Opt = 'none';

  @Property({ type: 'text' })
  request: string & Opt = '';

  @Property({ type: 'text', nullable: true })
  arrivalTime: string | null = null;

  @Property({ type: 'text', nullable: true })
  contactEmail: string | null = null;

  @Property({ type: 'text', nullable: true })
  contactPhone: string | null = null;

  @Property({ type: 'timestamptz', nullable: true })
  confirmedAt: Date | null = null;

  @Property({ type: 'timestamptz', nullable: true })
  cancelledAt: Date | null = null;

  @Property({ type: 'text', nullable: true })
  cancelReason: CancelReason | null = null;

  @Property({ type: 'integer' })
  cancellationFeeYen: number & Opt = 0;

  @Property({ type: 'integer' })
  changeFeesYen: number & Opt = 0;

  /** The one quote that may still be confirmed. */
  @Property({ type: 'jsonb', nullable: true })
  openChange: OpenChange | null = null;

  @Property({ type: 'timestamptz', nullable: true })
  changeExpiresAt: Date | null = null;

  @Property({ type: 'jsonb' })
  history!: HistoryEntryDto[];

  /** The creator's `Idempotency-Key`. */
  @Property({ type: 'text', nullable: true })
  requestKey: string | null = null;

  /** A hash of the order that came with the key. */
  @Property({ type: 'text', nullable: true })
  requestFingerprint: string | null = null;

  /** On one made by holding again: the first of the bookings that ended before it. */
  @Property({ type: 'uuid', nullable: true })
  firstTryId: string | null = null;

  /** The member, or the agent who recorded it. */
  @Property({ type: 'uuid' })
  createdBy!: string;

  @Property({ type: 'timestamptz' })
  createdAt!: Date;

  /** The address of the agent who last changed it. */
  @Property({ type: 'text', nullable: true })
  updatedBy: string | null = null;

  @Property({ type: 'timestamptz', nullable: true })
  updatedAt: Date | null = null;
}
