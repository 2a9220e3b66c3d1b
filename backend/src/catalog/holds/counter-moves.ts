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

/**
 * Every sale locks in this one order, by counting each part's rows in turn. A part that is only joined
 * may be skipped, and PostgreSQL then runs it last, in an order of its own.
 */
const LOCK_ORDER = ['plan', 'moved_seats', 'moved_runs', 'moved_nights'];

/** The code of the error that `refuse_shortage` raises. Its detail lists the departure, legs and plans that had too little. */
export const SHORTAGE_CODE = 'STOCK';

/** A `seat_hold` row that goes on its state's counters, or comes off them. */
export function countedAs(sign: 1 | -1): string {
  return `departure_id, seats, claims, ${sign} * (state = 'held')::int as held, ${sign} * (state = 'sold')::int as sold`;
}

/**
 * One statement that changes holds of one departure and moves the counters to match. `changes` are its first parts.
 * They end in `changed`, which has each hold's needs, and in `held` and `sold` how often they add to that counter.
 *
 * The plans' lock waits for staff who are joining two blocks.
 * It gives the number of `holds`, and fails if it takes too much.
 */
export function moveCountersSql(changes: string): string {
  return `with ${changes}, claim as (
    select kind, id, date, quantity * held as held, quantity * sold as sold
    from changed, jsonb_to_recordset(claims) as claim (kind text, id uuid, date date, quantity int)
  ), plan as (
    select id, coalesce(same_room_as_id, id) as block_id, has_allotment from room_plan
    where id = any (array(select id from claim where kind = 'room')) order by id for key share
  ), seats as (
    select id, ${SUMS} from (select departure_id as id, seats * held as held, seats * sold as sold from changed) party
    group by id ${MOVES_ANY}
  ), runs as (
    select id, date, ${SUMS} from claim where kind = 'leg' and (select true from leg where leg.id = claim.id)
    group by id, date ${MOVES_ANY}
  ), nights as (
    select block_id as id, date, ${SUMS} from claim join plan using (id) group by block_id, date ${MOVES_ANY}
  ), moved_seats as (
    update departure set seats_held = seats_held + net.held, seats_sold = seats_sold + net.sold from seats net
    where departure.id = (select id from seats) and seats_held + seats_sold + net.held + net.sold <= seats_total
    returning departure.id
  ), moved_runs as (${countSql('leg_allotment', 'leg_id', 'runs')}
  ), moved_nights as (${countSql('room_allotment', 'room_plan_id', 'nights')})
  select (select count(*) from changed) as holds, array[${LOCK_ORDER.map((part) => `(select count(*) from ${part})`)}] as locked,
    refuse_shortage(array(select id from seats except select id from moved_seats)
    || array(select id from moved_runs join runs net using (id, date)
      where is_over and ${IS_TAKING} and (select has_allotment from leg where leg.id = net.id))
    || array(select plan.id from moved_nights join nights net using (id, date) join plan on plan.block_id = net.id
      where is_over and ${IS_TAKING} and has_allotment))`;
}
