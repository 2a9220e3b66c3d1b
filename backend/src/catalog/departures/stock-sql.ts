// What is left of a choice, for rows aliased `product`, `departure`, `link`, and `leg` or `plan`.

export const FIRST_NIGHT = '(departure.date + product.check_in_day - 1)';

const DURING_STAY = `date >= ${FIRST_NIGHT} and date < ${FIRST_NIGHT} + product.nights`;

export function legDateSql(daysLater: string): string {
  return `(departure.date + link.day - 1 + ${daysLater})`;
}

/** Adds the leg's `run` on that date, which is all nulls where it keeps to the timetable. */
export function joinRunSql(date: string): string {
  return `left join lateral (
    select * from run where run.leg_id = leg.id and run.date = ${date} offset 0) run on true`;
}

export const RUN_TIMES = {
  departureTime: 'coalesce(run.departure_time, leg.departure_time)',
  arrivalTime: 'coalesce(run.arrival_time, leg.arrival_time)',
  arrivalDayOffset: 'coalesce(run.arrival_day_offset, leg.arrival_day_offset)',
};

/** A `RunStatus`. */
export function runStatusSql(date: string): string {
  return `case
    when ${date} < leg.first_date or ${date} > leg.last_date
      or date_part('dow', ${date})::int <> all (leg.weekdays) then 'not_running'
    when run.cancelled then 'cancelled'
    when run.stopped then 'stopped'
    else 'running' end`;
}

/** What is left of a run that is on sale; null when nothing limits it. */
function legBlockLeftSql(date: string): string {
  return `case when leg.has_allotment then greatest(0, (
    select total - held - sold from leg_allotment where leg_id = leg.id and date = ${date})) end`;
}

/** Null when nothing limits it. */
export function legSeatsLeftSql(date: string): string {
  return `case when ${runStatusSql(date)} = 'running' then ${legBlockLeftSql(date)} else 0 end`;
}

/** Null when nothing limits it. */
export const ROOMS_LEFT = `case
  when (select true from stopped_night where accommodation_id = plan.accommodation_id and ${DURING_STAY} limit 1) then 0
  when plan.has_allotment then (
    select case when count(total) = product.nights then greatest(0, min(total - held - sold)) else 0 end
    from room_allotment where room_plan_id = coalesce(plan.same_room_as_id, plan.id) and ${DURING_STAY}) end`;
