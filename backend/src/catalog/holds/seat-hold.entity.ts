import {
  Check,
  Entity,
  Index,
  PrimaryKey,
  Property,
  type Opt,
} from '@mikro-orm/core';
import { MAX_LIVE_HOLDS } from '@travel-booking/contract';
import { References } from '../../database/row';
import { Departure } from '../entities';

export type HoldState = 'held' | 'sold' | 'released';

/** Seats of a leg on a date, or rooms of a plan on a night. */
export interface AllotmentClaim {
  kind: 'leg' | 'room';
  /** The leg's or the room plan's. */
  id: string;
  date: string;
  quantity: number;
}

/** What one booking takes from the stock. Its row lock orders every change to that booking. */
@Entity()
@Check({
  name: 'seat_hold_slot_range',
  expression: `slot >= 1 and slot <= ${MAX_LIVE_HOLDS}`,
})
@Index({
  name: 'seat_hold_slot',
  expression:
    "create unique index seat_hold_slot on seat_hold (holder_id, slot) where state = 'held'",
})
@Index({
  name: 'seat_hold_expiry',
  expression:
    "create index seat_hold_expiry on seat_hold (expires_at) where state = 'held'",
})
export class SeatHold {
  /** The booking's id. */
  @PrimaryKey({ type: 'uuid' })
  id!: string;

  @References(() => Departure, { index: true })
  departureId!: string;

  @Property({ type: 'uuid' })
  holderId!: string;

  /** Unique among a holder's live holds, which caps them even under a race. An agent's sale takes none. */
  @Property({ type: 'integer', nullable: true })
  slot: number | null = null;

  @Property({ type: 'integer' })
  seats!: number;

  @Property({ type: 'jsonb' })
  claims: AllotmentClaim[] & Opt = [];

  @Property({ type: 'text' })
  state!: HoldState;

  @Property({ type: 'timestamptz' })
  expiresAt!: Date;
}
