import type { LegDirection } from '@travel-booking/contract';
import { seatsLeftSql } from '../catalog-sql';
import {
  FIRST_NIGHT,
  joinRunSql,
  legBlockLeftSql,
  legDateSql,
  ROOMS_LEFT,
  RUN_TIMES,
  runStatusSql,
} from '../departures/stock-sql';
import type { TripFilterSql } from './trip-filter-sql';

// The rule `cheapestOptions` in SQL, for rows aliased `product` and `departure`. A property test holds
// the two together. `offset 0` keeps each look-up a probe of an index, made only when its turn comes.

/** A trip's columns and their types. */
export const TRIP_COLUMNS = {
  product_id: 'uuid',
  date: 'date',
  total_yen: 'integer',
  outbound_leg_id: 'uuid',
  return_leg_id: 'uuid',
  room_plan_id: 'uuid',
  room_count: 'integer',
  price_per_adult: 'integer',
  price_per_child: 'integer',
  seats_left: 'integer',
  rooms_left: 'integer',
};

function partySizeSql({ adults, children }: TripFilterSql): string {
  return `(${adults} + ${children})`;
}

export function baseTotalSql({ adults, children }: TripFilterSql): string {
  return `(departure.price_per_adult * ${adults} + departure.price_per_child * ${children})`;
}

export function hasSeatsSql(sql: TripFilterSql): string {
  return `${seatsLeftSql('departure')} >= ${partySizeSql(sql)}`;
}

function extraTotalSql({ adults, children }: TripFilterSql): string {
  return `(link.extra_per_adult * ${adults} + link.extra_per_child * ${children})`;
}

function linksSql(direction: LegDirection): string {
  return `link.product_id = product.id and link.direction = '${direction}'`;
}

/** Dates decide it unless they are close, which spares nearly every trip the time zones. */
function leavesAfterArrivingSql(date: string): string {
  return `(outbound.id is null or ${date} > outbound.arrival_date + 2
    or (${date} + ${RUN_TIMES.departureTime}::time) at time zone leg.from_zone
      > (outbound.arrival_date + outbound.arrival_time::time) at time zone outbound.to_zone)`;
}

function dateOfLegSql(sql: TripFilterSql, direction: LegDirection): string {
  return legDateSql(direction === 'return' ? sql.returnDaysLater : '0');
}

/** The legs that run, at a time that suits, whether or not they have seats. A return must follow a row aliased `outbound`. */
function runningLegsSql(
  sql: TripFilterSql,
  direction: LegDirection,
  distance: string,
): string {
  const date = dateOfLegSql(sql, direction);
  return `select link.leg_id as id, link.extra_per_adult, link.extra_per_child, ${extraTotalSql(sql)} as yen, ride.*
    from product_leg link cross join lateral (
      select ${distance} as distance, leg.has_allotment, ${date} as date,
        ${date} + ${RUN_TIMES.arrivalDayOffset} as arrival_date, ${RUN_TIMES.arrivalTime} as arrival_time, leg.to_zone
      from leg ${joinRunSql(date)}
      where leg.id = link.leg_id and ${sql.leavesAt(direction, RUN_TIMES.departureTime)} and ${runStatusSql(date)} = 'running'
        ${direction === 'return' ? `and ${leavesAfterArrivingSql(date)}` : ''} offset 0
    ) ride
    where ${linksSql(direction)}`;
}

/** The same, best first. The included one is free and wins a tie, so the others are read only when it won't do. */
function legsByPreferenceSql(
  sql: TripFilterSql,
  direction: LegDirection,
): string {
  const time = `${RUN_TIMES.departureTime}::time`;
  const usualTime = `(select ${time}
    from product_leg link join leg on leg.id = link.leg_id ${joinRunSql(dateOfLegSql(sql, direction))}
    where ${linksSql(direction)} and link.is_default)`;
  const distance = `abs(date_part('epoch', ${time} - coalesce(usual.time, '00:00')))`;
  return `(${runningLegsSql(sql, direction, '-1::float8')} and link.is_default)
    union all (select other.* from (select ${usualTime} as time offset 0) usual,
      lateral (${runningLegsSql(sql, direction, distance)} and not link.is_default) other order by yen, distance, id)`;
}

/** Those of `legs` that have seats for the party, or one row of nulls where the product has no leg that way. */
function withSeatsSql(
  sql: TripFilterSql,
  direction: LegDirection,
  legs: string,
): string {
  return `select * from (
      select id, extra_per_adult, extra_per_child, yen, distance, arrival_date, arrival_time, to_zone,
        ${legBlockLeftSql('leg.date')} as seats_left
      from (${legs} offset 0) leg offset 0
    ) leg where coalesce(seats_left >= ${partySizeSql(sql)}, true)
    union all select null, 0, 0, 0, null, null, null, null, null
      where not exists (select from product_leg link where ${linksSql(direction)})`;
}

/**
 * The plans that suit the party, each with what it adds to the total. `splitParty` gives rooms of two sizes at most:
 * `fullest` of them have `guests`, and the others one fewer. `reduced` keeps a reduction within the departure's price.
 */
function plansSql(
  sql: TripFilterSql,
  reduced: (amount: string, price: string) => string,
): string {
  const { adults, children, rooms } = sql;
  const people = partySizeSql(sql);
  const [perAdult, perChild] = [
    reduced(`(amount ->> 'perAdult')::integer`, 'departure.price_per_adult'),
    reduced(`(amount ->> 'perChild')::integer`, 'departure.price_per_child'),
  ];
  const amountFor = (guests: string): string =>
    `jsonb_path_query_first(link.amounts_by_guests, '$[*] ? (@.guests == $n)', jsonb_build_object('n', ${guests}))`;
  const yenFor = (alias: string, yen: string): string =>
    `coalesce(${yen.replace('amount', `amounts.${alias}`)}, 0)`;
  const fullestAdults = `(${adults} / plan.room_count * plan.fullest + least(${adults} % plan.room_count, plan.fullest))`;
  const fullestChildren = `(plan.fullest * plan.guests - ${fullestAdults})`;
  return `select plan.*, link.is_default,
      link.extra_per_adult + ${yenFor('fullest', perAdult)} as extra_per_adult,
      link.extra_per_child + ${yenFor('fullest', perChild)} as extra_per_child,
      ${extraTotalSql(sql)}
        + ${fullestAdults} * ${yenFor('fullest', perAdult)} + (${adults} - ${fullestAdults}) * ${yenFor('others', perAdult)}
        + ${fullestChildren} * ${yenFor('fullest', perChild)} + (${children} - ${fullestChildren}) * ${yenFor('others', perChild)} as yen
    from product_room_plan link
    cross join lateral (
      select plan.id, plan.accommodation_id, plan.same_room_as_id, plan.has_allotment, room_count,
        (${people} - 1) / room_count + 1 as guests, (${people} - 1) % room_count + 1 as fullest
      from room_plan plan, lateral (select coalesce(${rooms}, (${people} - 1) / plan.sleeps + 1) as room_count) split
      where plan.id = link.room_plan_id and ${sql.plan}
        and ${people} between room_count and room_count * plan.sleeps offset 0
    ) plan
    cross join lateral (
      select ${amountFor('plan.guests')} as fullest,
        case when plan.fullest < plan.room_count then ${amountFor('plan.guests - 1')} end as others offset 0
    ) amounts
    where link.product_id = product.id`;
}

/** A product with no stay suits any party, unless meals were asked for. */
function needsNoPlanSql(sql: TripFilterSql): string {
  return `not exists (select from product_room_plan where product_id = product.id)
    and (select ${sql.plan} from (select null::text as meals) plan)`;
}

/** The least that a plan can add to `product`'s total on any date, or null when none suits. */
export function leastForPlanSql(sql: TripFilterSql): string {
  return `coalesce(
    (select min(yen) from (${plansSql(sql, (amount) => amount)}) plan),
    case when ${needsNoPlanSql(sql)} then 0 end)`;
}

/** The first plan in that order to have the rooms, or one row of nulls where the product has no stay. */
function planWithRoomsSql(sql: TripFilterSql, order: string): string {
  const plans = plansSql(
    sql,
    (amount, price) => `greatest(coalesce(${amount}, 0), -${price})`,
  );
  return `(select * from (
      select id, extra_per_adult, extra_per_child, yen, room_count, ${ROOMS_LEFT} as rooms_left
      from (${plans} ${order} offset 0) plan offset 0
    ) plan where coalesce(rooms_left >= room_count, true))
    union all select null, 0, 0, 0, 0, null where ${needsNoPlanSql(sql)}
    limit 1`;
}

/**
 * The best way out and back, with a null `yen` when there is no way back. The best way out settles it if it arrives
 * before the last night ends, since every return is later. Otherwise each is tried with the best way back after it.
 */
function bestLegsSql(sql: TripFilterSql): string {
  const legs = (direction: LegDirection): string =>
    withSeatsSql(sql, direction, legsByPreferenceSql(sql, direction));
  const sum = (column: string): string =>
    `outbound.${column} + back.${column} as ${column}`;
  return `select pair.* from (values (1), (null)) attempt (ways_out) cross join lateral (
      select outbound.id as outbound_leg_id, back.id as return_leg_id, outbound.arrival_date,
        ${sum('yen')}, ${sum('extra_per_adult')}, ${sum('extra_per_child')},
        least(outbound.seats_left, back.seats_left) as seats_left
      from (${legs('outbound')} limit attempt.ways_out) outbound
      left join lateral (${legs('return')} limit 1) back on true
      order by outbound.yen + back.yen, outbound.yen, outbound.distance, outbound.id limit 1
    ) pair
    where attempt.ways_out is null or pair.outbound_leg_id is null
      or (plan.id is not null and pair.arrival_date < ${FIRST_NIGHT} + product.nights)
    limit 1`;
}

/** One row of `TRIP_COLUMNS`, or none when nothing can be held. */
export function cheapestTripSql(sql: TripFilterSql): string {
  return `select product.id as product_id, departure.date, ${baseTotalSql(sql)} + legs.yen + plan.yen as total_yen,
      legs.outbound_leg_id, legs.return_leg_id, plan.id as room_plan_id, plan.room_count,
      departure.price_per_adult + legs.extra_per_adult + plan.extra_per_adult as price_per_adult,
      departure.price_per_child + legs.extra_per_child + plan.extra_per_child as price_per_child,
      least(${seatsLeftSql('departure')}, legs.seats_left) as seats_left, plan.rooms_left
    from (${planWithRoomsSql(sql, 'order by yen, link.is_default desc, plan.id')}) plan
    cross join lateral (${bestLegsSql(sql)}) legs
    where legs.yen is not null`;
}

/** True when the departure has a trip within the budget. The first choices that come to hand nearly always settle it. */
export function canBeHeldSql(sql: TripFilterSql): string {
  const legs = (direction: LegDirection): string =>
    withSeatsSql(sql, direction, runningLegsSql(sql, direction, '0'));
  return `((select ${baseTotalSql(sql)} + plan.yen + outbound.yen + back.yen <= ${sql.budget}
      from (${planWithRoomsSql(sql, '')}) plan
      cross join lateral (${legs('outbound')} limit 1) outbound
      cross join lateral (${legs('return')} limit 1) back)
    or (select total_yen <= ${sql.budget} from (${cheapestTripSql(sql)}) trip))`;
}
