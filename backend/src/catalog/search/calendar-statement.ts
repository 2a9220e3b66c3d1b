import type { TripFilterDto } from '@travel-booking/contract';
import type { DateWindow } from '../sale-window';
import { SqlValues, type Statement } from '../../database/sql-values';
import { lowestPerDateSql } from './best-trips-sql';
import { tripFilterSql } from './trip-filter-sql';

export interface CalendarRow {
  date: string;
  /** Null when the party can hold nothing on that day. */
  lowestTotalYen: number | null;
}

/** A row for each date on which something leaves. */
export function calendarStatement(
  filter: TripFilterDto,
  dates: DateWindow,
): Statement {
  const values = new SqlValues();
  const sql = tripFilterSql(filter, dates, values);
  return values.statement(
    `select date, total_yen as "lowestTotalYen" from (${lowestPerDateSql(sql, 'date')}) lowest`,
  );
}
