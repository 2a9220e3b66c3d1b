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
import { saleWindow } from '../sale-window';
import { dayOf } from './copy/days';
import { TripFinder } from './trip-finder';
import { TripSearch } from './trip-search';

const HOLIDAYS: Record<string, { name: string; name_en: string } | undefined> =
  holidays;

function holidayOn(date: string): HolidayDto | null {
  const holiday = HOLIDAYS[date];
  return holiday ? { name: holiday.name_en, nameJa: holiday.name } : null;
}

function calendarDay(
  date: string,
  lowestTotalYen: number | null | undefined,
): PriceCalendarDayDto {
  const holiday = holidayOn(date);
  if (lowestTotalYen === undefined)
    return { date, state: 'no_departure', lowestTotalYen: null, holiday };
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
    private readonly finder: TripFinder,
    private readonly clock: Clock,
  ) {}

  async month(query: PriceCalendarQueryDto): Promise<PriceCalendarDto> {
    const dates = datesOfMonth(query.month);
    const onSale = saleWindow(
      { dateFrom: dates[0], dateTo: dates.at(-1) },
      this.clock.now(),
    );
    const lowest = await this.finder.find((shelf) =>
      new TripSearch(shelf, query, onSale).lowestPerDay(),
    );
    return {
      days: dates.map((date) => calendarDay(date, lowest.get(dayOf(date)))),
    };
  }
}
