import { Entity, Property } from '@mikro-orm/core';
import { References, Row } from '../../database/row';
import { Departure } from '../entities';

export type HoldState = 'held' | 'sold';

/** Seats on a run, or rooms of a plan on a night. */
export interface AllotmentClaim {
  kind: 'leg' | 'room';
  /** The leg's, or that of the plan that was chosen, whichever block it draws on. */
  id: string;
  date: string;
  quantity: number;
}

/** All that a party takes from the stock. */
export interface StockNeeds {
  departureId: string;
  seats: number;
  claims: AllotmentClaim[];
}

/** What a booking, or a quoted change, has on the counters. Giving it back deletes the row. */
@Entity()
export class SeatHold extends Row implements StockNeeds {
  @References(() => Departure, { index: true })
  departureId!: string;

  @Property({ type: 'integer' })
  seats!: number;

  @Property({ type: 'jsonb' })
  claims!: AllotmentClaim[];

  @Property({ type: 'text' })
  state!: HoldState;
}
