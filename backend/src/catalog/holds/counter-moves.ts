import type { Database } from '../../database/database';
import type { HoldState, StockNeeds } from './seat-hold.entity';

/** What one departure's seats, or one claim, adds to the two counters. */
interface Move extends Record<HoldState, number> {
  kind: 'departure' | 'leg' | 'room';
  id: string;
  date: string | null;
}

export function movesOf(
  { departureId, seats, claims }: StockNeeds,
  counter: HoldState,
  sign: 1 | -1,
): Move[] {
  const all = [
    { kind: 'departure', id: departureId, date: null, quantity: seats },
    ...claims,
  ] as const;
  return all.map(({ kind, id, date, quantity }) => ({
    kind,
    id,
    date,
    held: 0,
    sold: 0,
    [counter]: sign * quantity,
  }));
}

/** Makes the row of a date that has no block, so that a block set later starts from the truth. */
function countSql(table: string, owner: string, net: string): string {
  return `insert into ${table} as counter (${owner}, date, held, sold)
    select id, date, greatest(held, 0), greatest(sold, 0) from ${net} order by id, date
    on conflict (${owner}, date) do update set (held, sold) = (
      select counter.held + net.held, counter.sold + net.sold from ${net} net
      where net.id = counter.${owner} and net.date = counter.date)
    returning ${owner} as id, date, held + sold > coalesce(total, 0) as is_over`;
}

const IS_TAKING = 'net.held + net.sold > 0';
const SUMS = 'sum(held)::int as held, sum(sold)::int as sold';
const MOVES_ANY = 'having sum(held) <> 0 or sum(sold) <> 0';

// The last select runs the parts in its order, so every sale locks plans, the departure,
// runs and nights in that one order. The plans' lock waits for staff who are joining two blocks.
const MOVE_COUNTERS = `with move as (
    select * from json_to_recordset($1) as move (kind text, id uuid, date date, held int, sold int)
  ), plan as (
    select id, coalesce(same_room_as_id, id) as block_id, has_allotment from room_plan
    where id = any (array(select id from move where kind = 'room')) order by id for key share
  ), seats as (
    select id, ${SUMS} from move where kind = 'departure' group by id ${MOVES_ANY}
  ), runs as (
    select id, date, ${SUMS} from move where kind = 'leg' and (select true from leg where leg.id = move.id)
    group by id, date ${MOVES_ANY}
  ), nights as (
    select block_id as id, date, ${SUMS} from move join plan using (id) group by block_id, date ${MOVES_ANY}
  ), moved_seats as (
    update departure set seats_held = seats_held + net.held, seats_sold = seats_sold + net.sold from seats net
    where departure.id = (select id from seats) and seats_held + seats_sold + net.held + net.sold <= seats_total
    returning departure.id
  ), moved_runs as (${countSql('leg_allotment', 'leg_id', 'runs')}
  ), moved_nights as (${countSql('room_allotment', 'room_plan_id', 'nights')})
  select (select count(*) from plan) as plans,
    array(select id from seats except select id from moved_seats) as departures,
    array(select id from moved_runs join runs net using (id, date)
      where is_over and ${IS_TAKING} and (select has_allotment from leg where leg.id = net.id)) as legs,
    array(select plan.id from moved_nights join nights net using (id, date) join plan on plan.block_id = net.id
      where is_over and ${IS_TAKING} and has_allotment) as "roomPlans"`;

/**
 * Adds up the moves, which are of one departure, and makes them in one statement. Returns the ids of the departure,
 * legs and plans that had too little; if there are any, the caller must roll back.
 */
export async function moveCounters(
  db: Database,
  moves: Move[],
): Promise<string[]> {
  const [{ departures, legs, roomPlans }] = await db.query<
    Record<'departures' | 'legs' | 'roomPlans', string[]>
  >(MOVE_COUNTERS, [JSON.stringify(moves)]);
  return [...departures, ...legs, ...roomPlans];
}
