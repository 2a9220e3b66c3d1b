import { Injectable } from '@nestjs/common';
import {
  localized,
  MAX_REPORT_ROWS,
  type Locale,
  type MealPlan,
  type ReportDto,
} from '@travel-booking/contract';
import { Accommodation } from '../../catalog/entities';
import { notFound } from '../../common/api-error';
import { Database } from '../../database/database';
import { MEALS } from '../../itineraries/plan-itinerary';
import {
  reportOf,
  type DateSpan,
  type ReportColumn,
  type ReportRow,
} from './report';

const COLUMNS = {
  date: ['Date', '宿泊日', 'date', 11],
  booking: ['Booking', '予約番号', 'text', 11],
  night: ['Night', '泊目', 'text', 7],
  room: ['Room', '客室', 'text', 7],
  plan: ['Plan', 'プラン', 'text', 12],
  meals: ['Meals', '食事', 'text', 9],
  guests: ['Guests', '宿泊者', 'text', 14],
  adults: ['Adults', '大人', 'number', 6],
  children: ['Children', '子ども', 'number', 8],
  infants: ['Infants', '幼児', 'number', 7],
  arrivalTime: ['Arrival', '到着予定', 'text', 7],
  phone: ['Telephone', '電話番号', 'text', 13],
  request: ['Request', 'ご要望', 'text', 18],
} satisfies Record<string, ReportColumn>;

const ROOM_NIGHTS = `with stay as (
    select *, departure_date + (product ->> 'checkInDay')::int - 1 as first_night, (product ->> 'nights')::int as nights
    from booking
    where departure_date <= $3 and ends_at >= $2::date - 1
      and product ->> 'accommodationId' = $1 and status in ('confirmed', 'in_travel', 'completed')
  )
  select first_night + night - 1 as date, number as booking,
    format($5, night, nights) as night, format($6, position, jsonb_array_length(rooms)) as room,
    coalesce(room_plan ->> $4, room_plan ->> 'name') as plan, room_plan ->> 'meals' as meals,
    (select string_agg(name_latin, ', ' order by traveller.position) from traveller
      where booking_id = stay.id and traveller.room = booked.position - 1) as guests,
    party -> 'adults' as adults, party -> 'children' as children, party -> 'infants' as infants,
    case when night = 1 then arrival_time end as "arrivalTime", contact_phone as phone, nullif(request, '') as request
  from stay, generate_series(1, nights) night, jsonb_array_elements(rooms) with ordinality booked (party, position)
  where first_night + night - 1 between $2 and $3
  order by date, number, position limit ${MAX_REPORT_ROWS + 1}`;

/** The plan's name, and how "night 1 of 2" and "room 1 of 2" read: a spreadsheet takes 1/2 for a date. */
const WORDING = {
  en: ['name', '%s of %s', '%s of %s'],
  ja: ['nameJa', '%2$s泊中%1$s泊目', '%2$s室中%1$s室目'],
};

/** An inn's rooming list: each room on each night. */
@Injectable()
export class RoomsReport {
  constructor(private readonly db: Database) {}

  async read(
    accommodationId: string,
    { dateFrom, dateTo }: DateSpan,
    locale: Locale,
  ): Promise<ReportDto> {
    const inn = await this.db.em.findOne(Accommodation, accommodationId);
    if (!inn) throw notFound('accommodation');
    const rows = await this.db.query<ReportRow<typeof COLUMNS>>(ROOM_NIGHTS, [
      accommodationId,
      dateFrom,
      dateTo,
      ...WORDING[locale],
    ]);
    for (const row of rows) row.meals &&= MEALS[row.meals as MealPlan][locale];
    return reportOf(localized(inn, 'name', locale), COLUMNS, locale, rows);
  }
}
