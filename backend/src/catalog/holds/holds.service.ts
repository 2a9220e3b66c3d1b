import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { readRows } from '../../database/read-rows';
import { countedAs, moveCountersSql, type Moved } from './counter-moves';
import {
  SeatHold,
  type AllotmentClaim,
  type HoldState,
  type StockNeeds,
} from './seat-hold.entity';

const GIVE_BACK = `delete from seat_hold where id = any ((select $1::uuid[])::uuid[]) returning ${countedAs(-1)}`;

const RELEASE = moveCountersSql(`changed as (${GIVE_BACK})`);

const TAKE = moveCountersSql(`given_back as (${GIVE_BACK}
  ), replaced as (select ${countedAs(-1)} from seat_hold where id = $2
  ), taken as (
    insert into seat_hold (id, departure_id, seats, claims, state) values ($2, $3, $4, $5, $6)
    on conflict (id) do update
      set departure_id = excluded.departure_id, seats = excluded.seats, claims = excluded.claims, state = excluded.state
    returning ${countedAs(1)}
  ), changed as (table given_back union all table replaced union all table taken)`);

const SELL = moveCountersSql(`changed as (
  update seat_hold set state = 'sold' where id = $1 and state = 'held'
  returning departure_id, seats, claims, -1 as held, 1 as sold)`);

/** It rolls back the transaction that asked for too much. */
export class StockShortage extends Error {
  /** `ids` are those of the departure, legs and room plans that have too little left. */
  constructor(readonly ids: string[]) {
    super('Too little is left.');
  }
}

/**
 * Every sale moves the held and sold counters here. Call it under the booking's lock, once if you can and late:
 * the counters' rows stay locked until the commit.
 */
@Injectable()
export class HoldsService {
  constructor(private readonly db: Database) {}

  /** Makes the hold `id` or sets it anew, and gives back the other holds that it takes the place of. Throws `StockShortage`. */
  async take(
    id: string,
    { departureId, seats, claims }: StockNeeds,
    state: HoldState,
    inPlaceOf: string[] = [],
  ): Promise<void> {
    const [{ short }] = await this.db.query<Moved>(TAKE, [
      inPlaceOf,
      id,
      departureId,
      seats,
      JSON.stringify(claims),
      state,
    ]);
    if (short.length > 0) throw new StockShortage(short);
  }

  async sell(id: string): Promise<void> {
    const [{ holds }] = await this.db.query<Moved>(SELL, [id]);
    if (holds === 0) throw new Error('There is no such hold to sell.');
  }

  /** The holds are of one departure. */
  async release(ids: string[]): Promise<void> {
    if (ids.length > 0) await this.db.query(RELEASE, [ids]);
  }

  /** As much of `needs` as the hold does not have already. Plans that share a block stand in for each other. */
  async excessOver(id: string, needs: StockNeeds): Promise<StockNeeds> {
    const [hold] = await readRows(this.db, SeatHold, 'where id = $1', [id]);
    const sharing = await this.db.query<{ id: string; blockId: string }>(
      'select id, same_room_as_id as "blockId" from room_plan where id = any ($1) and same_room_as_id is not null',
      [[...hold.claims, ...needs.claims].map((claim) => claim.id)],
    );
    const counterOf = (claim: AllotmentClaim): string =>
      `${sharing.find((plan) => plan.id === claim.id)?.blockId ?? claim.id} ${claim.date}`;
    const had = new Map(
      hold.claims.map((claim) => [counterOf(claim), claim.quantity]),
    );
    return {
      departureId: needs.departureId,
      seats: Math.max(0, needs.seats - hold.seats),
      claims: needs.claims
        .map((claim) => ({
          ...claim,
          quantity: claim.quantity - (had.get(counterOf(claim)) ?? 0),
        }))
        .filter(({ quantity }) => quantity > 0),
    };
  }
}
