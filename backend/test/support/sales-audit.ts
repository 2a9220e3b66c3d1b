import type { LedgerEntry } from '../../src/sandbox/ledger';

export type Query = <Row>(sql: string, values?: unknown[]) => Promise<Row[]>;

const SOLD = `status in ('confirmed', 'in_travel', 'completed')`;

// Everything is worked out from the bookings alone, never from the holds that move the counters.
const STOCK_CHECKS: Record<string, string> = {
  'seats differ from bookings': `
    select departure.id from departure left join (
      select departure_id, sum(adults + children) filter (where status = 'held') as held,
        sum(adults + children) filter (where ${SOLD}) as sold
      from booking group by departure_id) taken on taken.departure_id = departure.id
    where seats_held <> coalesce(taken.held, 0) or seats_sold <> coalesce(taken.sold, 0)`,
  'leg allotment differs from bookings': `
    select a.id from leg_allotment a, lateral (
      select sum(adults + children) filter (where status = 'held') as held, sum(adults + children) filter (where ${SOLD}) as sold
      from booking, unnest(array[outbound_leg, return_leg]) leg
      where leg ->> 'id' = a.leg_id::text and leg ->> 'isDefault' = 'false' and departure_date + (leg ->> 'day')::int - 1 = a.date) taken
    where a.held <> coalesce(taken.held, 0) or a.sold <> coalesce(taken.sold, 0)`,
  'room allotment differs from bookings': `
    select a.id from room_allotment a, lateral (
      select sum(rooms) filter (where status = 'held') as held, sum(rooms) filter (where ${SOLD}) as sold
      from booking, ceil((adults + children) / (room_plan ->> 'sleeps')::numeric) rooms
      where room_plan ->> 'id' = a.room_plan_id::text and room_plan ->> 'isDefault' = 'false'
        and a.date - departure_date - (product ->> 'checkInDay')::int + 1 between 0 and (product ->> 'nights')::int - 1) taken
    where a.held <> coalesce(taken.held, 0) or a.sold <> coalesce(taken.sold, 0)`,
  'a paid booking lacks its itinerary, payment or single notice': `
    select id from booking where confirmed_at is not null and not (
      exists (select from itinerary where booking_id = booking.id)
      and exists (select from payment where booking_id = booking.id and accepted and amount_yen = total_yen)
      and (select count(*) from notice where booking_id = booking.id and kind = 'booking_confirmed') = 1)`,
};

const LEDGER = `json_to_recordset($1) as ledger (id uuid, paid bigint, refunded bigint)`;

const MONEY_CHECKS: Record<string, string> = {
  "a payment differs from the gateway's ledger": `
    select coalesce(payment.id, ledger.id) as id
    from (select * from payment where method = 'gateway') payment
      left join refund on refund.payment_id = payment.id and refund.status = 'succeeded'
      full join ${LEDGER} on ledger.id = payment.id
    where coalesce(ledger.paid, 0) <> case when payment.paid_at is null then 0 else payment.amount_yen end
      or coalesce(ledger.refunded, 0) <> coalesce(refund.amount_yen, 0)`,
  'money paid less refunded is not what is owed': `
    select booking.id from booking left join (
      select booking_id, sum(paid - refunded) as kept from payment join ${LEDGER} on ledger.id = payment.id
      group by booking_id) money on money.booking_id = booking.id
    where channel = 'app' and coalesce(kept, 0) <> case when ${SOLD} then total_yen else cancellation_fee_yen end`,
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
