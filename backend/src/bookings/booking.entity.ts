import { Check, Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type {
  BookedProductDto,
  BookedTermsDto,
  BookingChannel,
  BookingStatus,
  CancelReason,
  OfferedLegDto,
  OfferedRoomPlanDto,
  OutlineItem,
  SeatPreference,
} from '@travel-booking/contract';
import { Departure, Product } from '../catalog/entities';
import { References, Row } from '../database/row';
import { User } from '../users/user.entity';

/** SQL for what agents find a booking by, spelled as `ACCOUNT_WORDS` is. */
export const BOOKING_WORDS = `translate(' ' || lower(number) || ' ' || coalesce(contact_email, '')
  || ' ' || replace(coalesce(contact_phone, ''), ' ', ''), '''()-', '')`;

/** Keeps its own copy of the product, prices, choices and terms, so no catalog edit changes it. */
@Entity()
@Check({
  name: 'booking_total',
  expression:
    'total_yen = adults * price_per_adult + children * price_per_child',
})
@Check({ name: 'booking_party', expression: 'adults >= 1 and children >= 0' })
@Index({ name: 'booking_by_member', properties: ['userId', 'createdAt'] })
@Index({ name: 'booking_newest', properties: ['createdAt', 'id'] })
@Index({
  name: 'booking_search',
  expression: `create index booking_search on booking using gin (${BOOKING_WORDS} gin_trgm_ops) with (gin_pending_list_limit = 128)`,
})
@Index({
  name: 'booking_request_key',
  expression:
    'create unique index booking_request_key on booking (created_by, request_key) where request_key is not null',
})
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
export class Booking extends Row {
  @Property({ type: 'text', unique: true })
  number!: string;

  @References(() => User)
  userId!: string;

  @References(() => Product, { index: true })
  productId!: string;

  @References(() => Departure, { index: true })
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
  basePricePerAdult!: number;

  @Property({ type: 'integer' })
  basePricePerChild!: number;

  @Property({ type: 'integer' })
  pricePerAdult!: number;

  @Property({ type: 'integer' })
  pricePerChild!: number;

  @Property({ type: 'integer' })
  totalYen!: number;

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

  @Property({ type: 'jsonb', nullable: true })
  outboundLeg: OfferedLegDto | null = null;

  @Property({ type: 'jsonb', nullable: true })
  returnLeg: OfferedLegDto | null = null;

  @Property({ type: 'jsonb', nullable: true })
  roomPlan: OfferedRoomPlanDto | null = null;

  @Property({ type: 'text' })
  seatPreference: SeatPreference & Opt = 'none';

  @Property({ type: 'text' })
  request: string & Opt = '';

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

  /** The creator's `Idempotency-Key`. */
  @Property({ type: 'text', nullable: true })
  requestKey: string | null = null;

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
