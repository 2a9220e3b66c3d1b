import type { LedgerEntry } from '../../src/sandbox/ledger';

export type Query = <Row>(sql: string, values?: unknown[]) => Promise<Row[]>;

const SOLD = `status in ('confirmed', 'in_travel', 'completed')`;

const OWED = `case when ${SOLD} then total_yen else 0 end + cancellation_fee_yen + change_fees_yen`;

// Everything is worked out from the bookings alone, never from the holds that move the counters.
// A quoted change holds what its plan needs beyond the booking's own.
const TAKEN = `with plan as (
    select id, departure_id, departure_date, product, status, false as is_quote,
      adults + children as seats, outbound_leg, return_leg, room_plan, rooms from booking where status <> 'cancelled'
    union all
    select id, departure_id, departure_date, product, status, true, (quoted ->> 'adults')::int + (quoted ->> 'children')::int,
      quoted -> 'outboundLeg', quoted -> 'returnLeg', quoted -> 'roomPlan', quoted -> 'rooms'
    from booking, lateral (select open_change -> 'plan' as quoted) change where open_change is not null
  ), need as (
    select id, status, is_quote, 'seats' as kind, departure_id as owner_id, null::date as date, seats as quantity from plan
    union all
    select id, status, is_quote, 'runs', (leg ->> 'id')::uuid, departure_date + (leg ->> 'day')::int - 1, seats
    from plan, unnest(array[outbound_leg, return_leg]) leg where leg ->> 'id' is not null and not leg @> '{"replaced": true}'
    union all
    select plan.id, status, is_quote, 'nights', coalesce(room.same_room_as_id, room.id),
      departure_date + (product ->> 'checkInDay')::int + night - 2, jsonb_array_length(rooms)
    from plan join room_plan room on room.id = (plan.room_plan ->> 'id')::uuid, generate_series(1, (product ->> 'nights')::int) night
  ), taken as (
    select kind, owner_id, date, sum(case when status = 'held' then own else greatest(quoted - own, 0) end) as held,
      coalesce(sum(own) filter (where ${SOLD}), 0) as sold
    from (select kind, owner_id, date, status, sum(quantity * (not is_quote)::int) as own, sum(quantity * is_quote::int) as quoted
      from need group by id, kind, owner_id, date, status) booked
    group by kind, owner_id, date
  )`;

function counterCheck(table: string, owner: string, kind: string): string {
  return `${TAKEN} select coalesce(a.id, owner_id) as id from ${table} a
    full join (select * from taken where kind = '${kind}') taken on owner_id = a.${owner} and taken.date = a.date
    where coalesce(a.held, 0) <> coalesce(taken.held, 0) or coalesce(a.sold, 0) <> coalesce(taken.sold, 0)`;
}

const STOCK_CHECKS: Record<string, string> = {
  'seats differ from bookings': `${TAKEN}
    select departure.id from departure left join taken on kind = 'seats' and owner_id = departure.id
    where seats_held <> coalesce(taken.held, 0) or seats_sold <> coalesce(taken.sold, 0)`,
  'leg allotment differs from bookings': counterCheck(
    'leg_allotment',
    'leg_id',
    'runs',
  ),
  'room allotment differs from bookings': counterCheck(
    'room_allotment',
    'room_plan_id',
    'nights',
  ),
  'a block is oversold': `
    select a.id from leg_allotment a join leg on leg.id = leg_id where has_allotment and held + sold > total
    union all
    select a.id from room_allotment a join room_plan on room_plan.id = room_plan_id where has_allotment and held + sold > total`,
  'rooms and travellers do not add up to the booking': `
    select id from booking, lateral (
      select sum((room ->> 'adults')::int) as adults, sum((room ->> 'children')::int) as children, sum((room ->> 'infants')::int) as infants,
        sum((room ->> 'adults')::int * (room ->> 'pricePerAdult')::int + (room ->> 'children')::int * (room ->> 'pricePerChild')::int
          + (room ->> 'adjustmentYen')::int) as total_yen,
        bool_and(named.people = array[(room ->> 'adults')::bigint, (room ->> 'children')::bigint, (room ->> 'infants')::bigint]) as is_named
      from jsonb_array_elements(booking.rooms) with ordinality as listed (room, number), lateral (
        select case when exists (select from traveller where booking_id = booking.id) then array[
          count(*) filter (where kind = 'adult'), count(*) filter (where kind = 'child'), count(*) filter (where kind = 'infant')] end as people
        from traveller where booking_id = booking.id and traveller.room = listed.number - 1) named) summed
    where (booking.adults, booking.children, booking.infants, booking.total_yen)
      <> (summed.adults, summed.children, summed.infants, summed.total_yen) or not summed.is_named`,
  'a paid booking lacks its itinerary, payment or single notice': `
    select id from booking where confirmed_at is not null and not (
      exists (select from itinerary where booking_id = booking.id)
      and exists (select from payment where booking_id = booking.id and accepted and change_id is null)
      and (select count(*) from notice where user_id = booking.user_id and booking_id = booking.id and kind = 'booking_confirmed') <= 1
      and (exists (select from notice where booking_id = booking.id and kind = 'booking_confirmed')
        or not exists (select from traveller where booking_id = booking.id)))`,
  'payments less refunds are not the total and the fees': `
    select id from booking where ${OWED} <>
      (select coalesce(sum(amount_yen), 0) from payment where booking_id = booking.id and paid_at is not null)
      - (select coalesce(sum(amount_yen), 0) from refund where booking_id = booking.id)`,
};

const LEDGER = `json_to_recordset($1) as ledger (id uuid, paid bigint, refunded bigint)`;

const MONEY_CHECKS: Record<string, string> = {
  "a payment differs from the gateway's ledger": `
    select coalesce(payment.id, ledger.id) as id
    from (select * from payment where method = 'gateway') payment
      left join (select payment_id, sum(amount_yen) as amount_yen from refund where status = 'succeeded' group by payment_id) refund
        on refund.payment_id = payment.id
      full join ${LEDGER} on ledger.id = payment.id
    where coalesce(ledger.paid, 0) <> case when payment.paid_at is null then 0 else payment.amount_yen end
      or coalesce(ledger.refunded, 0) <> coalesce(refund.amount_yen, 0)`,
  'money paid less refunded is not what is owed': `
    select booking.id from booking left join (
      select booking_id, sum(paid - refunded) as kept from payment join ${LEDGER} on ledger.id = payment.id
      group by booking_id) money on money.booking_id = booking.id
    where not exists (select from payment where booking_id = booking.id and method = 'elsewhere') and coalesce(kept, 0) <> ${OWED}`,
};

async function failures(
  query: Query,
  checks: Record<string, string>,
  values: unknown[] = [],
): Promise<string[]> {
  const problems: string[] = [];
  for (const [problem, sql] of Object.entries(checks)) {
    const rows = await query<{ id: string }>(sql, values);
    problems.push(...rows.map(({ id }) => `${problem}: ${id}`));
  }
  return problems;
}

/** Finds nothing at any moment. */
export function auditStock(query: Query): Promise<string[]> {
  return failures(query, STOCK_CHECKS);
}

/** Finds nothing once look-ups and refunds have caught up. */
export function auditMoney(
  query: Query,
  ledger: LedgerEntry[],
): Promise<string[]> {
  const money = ledger.map(({ id, status, amountYen, refunds }) => ({
    id,
    paid: status === 'paid' ? amountYen : 0,
    refunded: Object.values(refunds).reduce((sum, amount) => sum + amount, 0),
  }));
  return failures(query, MONEY_CHECKS, [JSON.stringify(money)]);
}

export async function auditSales(
  query: Query,
  ledger: LedgerEntry[],
): Promise<string[]> {
  return [...(await auditStock(query)), ...(await auditMoney(query, ledger))];
}
