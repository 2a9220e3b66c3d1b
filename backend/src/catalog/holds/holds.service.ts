import { Injectable } from '@nestjs/common';
import type { DatabaseError } from 'pg';
import { Database } from '../../database/database';
import type { Statement } from '../../database/sql-values';
import { countedAs, moveCountersSql, SHORTAGE_CODE } from './counter-moves';
import type { AllotmentClaim, HoldState, StockNeeds } from './seat-hold.entity';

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

function takeFirstSql([insertOwner, { length }]: Statement): string {
  const values = [1, 2, 3, 4].map((at) => `$${length + at}`);
  return moveCountersSql(`owner as (${insertOwner}), changed as (
    insert into seat_hold (id, departure_id, seats, claims, state) select ${values}, 'held' from owner
    returning ${countedAs(1)})`);
}

const SELL = moveCountersSql(`changed as (
  update seat_hold set state = 'sold' where id = $1 and state = 'held'
  returning departure_id, seats, claims, -1 as held, 1 as sold)`);

/** Takes the hold's id and those of other claims. `blocks` has the plans of either that draw on another plan's block. */
const HELD = `select seats, claims, (
    select coalesce(json_object_agg(id, same_room_as_id), '{}') from room_plan where same_room_as_id is not null
      and id = any ($2::uuid[] || array(select id from jsonb_to_recordset(claims) as claim (id uuid)))
  ) as blocks from seat_hold where id = $1`;

interface Held extends Pick<StockNeeds, 'seats' | 'claims'> {
  blocks: Record<string, string>;
}

/** It rolls back the transaction that asked for too much. */
export class StockShortage extends Error {
  /** `ids` are those of the departure, legs and room plans that have too little left. */
  constructor(readonly ids: string[]) {
    super('Too little is left.');
  }
}

function rethrowShortage(error: DatabaseError): never {
  throw error.code === SHORTAGE_CODE
    ? new StockShortage(error.detail!.split(' '))
    : error;
}

/**
 * Every sale moves the held and sold counters here. Call it under the booking's lock, once if you can and late:
 * the counters' rows stay locked until the commit.
 */
@Injectable()
export class HoldsService {
  constructor(private readonly db: Database) {}

  /**
   * Makes a new hold in the statement that inserts its owner's row, and so needs no transaction.
   * `insertOwner` runs first and returns one row. Throws `StockShortage`.
   */
  async takeFirst(
    id: string,
    { departureId, seats, claims }: StockNeeds,
    insertOwner: Statement,
  ): Promise<void> {
    const values = [
      ...insertOwner[1],
      id,
      departureId,
      seats,
      JSON.stringify(claims),
    ];
    await this.db
      .queryInTurn(takeFirstSql(insertOwner), values)
      .catch(rethrowShortage);
  }

  /** Makes the hold `id` or sets it anew, and gives back the other holds that it takes the place of. Throws `StockShortage`. */
  async take(
    id: string,
    { departureId, seats, claims }: StockNeeds,
    state: HoldState,
    inPlaceOf: string[] = [],
  ): Promise<void> {
    const values = [
      inPlaceOf,
      id,
      departureId,
      seats,
      JSON.stringify(claims),
      state,
    ];
    await this.db.query(TAKE, values).catch(rethrowShortage);
  }

  async sell(id: string): Promise<void> {
    const [{ holds }] = await this.db.query<{ holds: number }>(SELL, [id]);
    if (holds === 0) throw new Error('There is no such hold to sell.');
  }

  /** The holds are of one departure. */
  async release(ids: string[]): Promise<void> {
    if (ids.length > 0) await this.db.query(RELEASE, [ids]);
  }

  /** As much of `needs` as the hold does not have already. Plans that share a block stand in for each other. */
  async excessOver(id: string, needs: StockNeeds): Promise<StockNeeds> {
    const [hold] = await this.db.query<Held>(HELD, [
      id,
      needs.claims.map((claim) => claim.id),
    ]);
    const counterOf = (claim: AllotmentClaim): string =>
      `${hold.blocks[claim.id] ?? claim.id} ${claim.date}`;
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
