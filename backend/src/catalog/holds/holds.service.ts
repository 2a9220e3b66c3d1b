import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { readRows } from '../../database/read-rows';
import { writeRows } from '../../database/write-rows';
import { moveCounters, movesOf } from './counter-moves';
import {
  SeatHold,
  type AllotmentClaim,
  type HoldState,
  type StockNeeds,
} from './seat-hold.entity';

const WHOLE_HOLD = 'departure_id as "departureId", seats, claims, state';

/** It rolls back the transaction that asked for too much. */
export class StockShortage extends Error {
  /** `ids` are those of the departure, legs and room plans that have too little left. */
  constructor(readonly ids: string[]) {
    super('Too little is left.');
  }
}

/**
 * Every sale moves the held and sold counters here. Call it in a transaction, once if you can and late:
 * the counters' rows stay locked until the commit.
 */
@Injectable()
export class HoldsService {
  constructor(private readonly db: Database) {}

  /** Makes the hold `id`, and gives back the holds that it takes the place of. Throws `StockShortage`. */
  async take(
    id: string,
    needs: StockNeeds,
    state: HoldState,
    inPlaceOf: string[] = [],
  ): Promise<void> {
    const replaced = await this.remove(inPlaceOf);
    await writeRows(this.db, SeatHold, [{ ...needs, id, state }]);
    const short = await moveCounters(this.db, [
      ...replaced.flatMap((hold) => movesOf(hold, hold.state, -1)),
      ...movesOf(needs, state, 1),
    ]);
    if (short.length > 0) throw new StockShortage(short);
  }

  async sell(id: string): Promise<void> {
    const [hold] = await this.db.query<SeatHold>(
      `update seat_hold set state = 'sold' where id = $1 and state = 'held' returning ${WHOLE_HOLD}`,
      [id],
    );
    await moveCounters(this.db, [
      ...movesOf(hold, 'held', -1),
      ...movesOf(hold, 'sold', 1),
    ]);
  }

  /** The holds are of one departure. */
  async release(ids: string[]): Promise<void> {
    const holds = await this.remove(ids);
    if (holds.length > 0)
      await moveCounters(
        this.db,
        holds.flatMap((hold) => movesOf(hold, hold.state, -1)),
      );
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

  private async remove(ids: string[]): Promise<SeatHold[]> {
    if (ids.length === 0) return [];
    return this.db.query<SeatHold>(
      `delete from seat_hold where id = any ((select $1::uuid[])::uuid[]) returning ${WHOLE_HOLD}`,
      [ids],
    );
  }
}
