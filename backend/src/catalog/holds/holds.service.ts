import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Scheduler } from '../../common/scheduler';
import { Database } from '../../database/database';
import { applyMoves, movesOf } from './allotment-moves';
import { isOverdueSql, lockHoldsSql } from './hold-sql';
import type { AllotmentClaim, HoldState, SeatHold } from './seat-hold.entity';

export type LockedHold = Pick<
  SeatHold,
  'id' | 'departureId' | 'seats' | 'claims' | 'state'
>;

/** Runs in the transaction that releases the holds. */
export type ExpiryListener = (holdIds: string[]) => Promise<void>;

const SWEEP_MS = 1000;
const SWEEP_BATCH = 500;
const IS_OVERDUE = isOverdueSql('$1');

/** Takes the holds, their new state, their departure, and what each seat adds to its two counters. */
const MOVE_SEATS = `with holds as (
    update seat_hold set state = $2 where id = any ((select $1::uuid[])::uuid[]) returning seats
  )
  update departure set seats_held = seats_held + $4 * moved.seats, seats_sold = seats_sold + $5 * moved.seats
  from (select sum(seats) as seats from holds) moved where id = $3`;

/** The only writer of the held and sold counters. Locks go hold, booking, departure, allotments. */
@Injectable()
export class HoldsService {
  private readonly expiryListeners: ExpiryListener[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('expire-holds', SWEEP_MS, () => this.releaseOverdue());
  }

  onExpired(listener: ExpiryListener): void {
    this.expiryListeners.push(listener);
  }

  /** Returns the id of a leg or room plan that has too few left; the caller must then roll back. */
  async swapClaims(
    hold: LockedHold,
    dropped: AllotmentClaim[],
    added: AllotmentClaim[],
  ): Promise<string | null> {
    if (dropped.length + added.length === 0) return null;
    const refused = await applyMoves(this.db, [
      ...movesOf(dropped, { held: -1, sold: 0 }),
      ...movesOf(added, { held: 1, sold: 0 }),
    ]);
    if (refused) return refused.id;
    hold.claims = [
      ...hold.claims.filter((claim) => !dropped.includes(claim)),
      ...added,
    ];
    await this.db.query('update seat_hold set claims = $2 where id = $1', [
      hold.id,
      JSON.stringify(hold.claims),
    ]);
    return null;
  }

  /** Call it last: the departure's row stays locked until the commit. */
  async setState(hold: LockedHold, state: HoldState): Promise<void> {
    if (hold.state !== state) await this.move([hold], state);
  }

  async releaseOverdue(): Promise<void> {
    const now = this.clock.now();
    for (;;) {
      const departures = await this.db.query<{ id: string }>(
        `select distinct departure_id as id from seat_hold where ${IS_OVERDUE}`,
        [now],
      );
      if (departures.length === 0) return;
      for (const departure of departures) {
        await this.db.transaction(async () => {
          const holds = await this.db.query<LockedHold>(
            lockHoldsSql(
              `${IS_OVERDUE} and departure_id = $2 order by id limit ${SWEEP_BATCH}`,
            ),
            [now, departure.id],
          );
          if (holds.length === 0) return;
          for (const listener of this.expiryListeners)
            await listener(holds.map(({ id }) => id));
          await this.move(holds, 'released');
        });
      }
    }
  }

  /** `holds` are of one departure and in one state. */
  private async move(holds: LockedHold[], to: HoldState): Promise<void> {
    const [{ departureId, state: from }] = holds;
    const change = (counter: HoldState): number =>
      Number(to === counter) - Number(from === counter);
    const perUnit = { held: change('held'), sold: change('sold') };
    await this.db.query(MOVE_SEATS, [
      holds.map(({ id }) => id),
      to,
      departureId,
      perUnit.held,
      perUnit.sold,
    ]);
    await applyMoves(
      this.db,
      movesOf(
        holds.flatMap(({ claims }) => claims),
        perUnit,
      ),
    );
  }
}
