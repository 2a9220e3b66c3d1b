import { holidays } from '@holiday-jp/holiday_jp';
import { Injectable } from '@nestjs/common';
import {
  datesOfMonth,
  type HolidayDto,
  type PriceCalendarDayDto,
  type PriceCalendarDto,
  type PriceCalendarQueryDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { saleWindow } from '../sale-window';
import { calendarStatement, type CalendarRow } from './calendar-statement';

const HOLIDAYS: Record<string, { name: string; name_en: string } | undefined> =
  holidays;

function holidayOn(date: string): HolidayDto | null {
  const holiday = HOLIDAYS[date];
  return holiday ? { name: holiday.name_en, nameJa: holiday.name } : null;
}

function calendarDay(
  date: string,
  row: CalendarRow | undefined,
): PriceCalendarDayDto {
  const holiday = holidayOn(date);
  if (!row)
    return { date, state: 'no_departure', lowestTotalYen: null, holiday };
  const { lowestTotalYen } = row;
  return {
    date,
    state: lowestTotalYen === null ? 'sold_out' : 'available',
    lowestTotalYen,
    holiday,
  };
}

@Injectable()
export class PriceCalendarService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async month(query: PriceCalendarQueryDto): Promise<PriceCalendarDto> {
    const dates = datesOfMonth(query.month);
    const onSale = saleWindow(
      { dateFrom: dates[0], dateTo: dates.at(-1) },
      this.clock.now(),
    );
    const rows = await this.db.query<CalendarRow>(
      ...calendarStatement(query, onSale),
    );
    const rowOn = new Map(rows.map((row) => [row.date, row]));
    return { days: dates.map((date) => calendarDay(date, rowOn.get(date))) };
  }
}
