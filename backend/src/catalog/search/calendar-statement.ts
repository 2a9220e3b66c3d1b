import type { TripFilterDto } from '@travel-booking/contract';
import type { DateWindow } from '../sale-window';
import { SqlValues, type Statement } from '../sql-values';
import { tripFilterSql } from './trip-filter-sql';

export interface CalendarRow {
  date: string;
  /** Null when no departure of that day has room for the party. */
  lowestTotalYen: number | null;
}

/** A row for each date on which something leaves. */
export function calendarStatement(
  filter: TripFilterDto,
  dates: DateWindow,
): Statement {
  const values = new SqlValues();
  const sql = tripFilterSql(filter, dates, values);
  // `offset 0` keeps one index range per product, where a plain join may scan every departure.
  return values.statement(`
    select day.date, min(day.total_yen) as "lowestTotalYen"
    from product cross join lateral (
      select departure.date, case when ${sql.hasRoom} then ${sql.total} end as total_yen
      from departure where ${sql.departure} offset 0
    ) day
    where ${sql.product}
    group by day.date`);
}
