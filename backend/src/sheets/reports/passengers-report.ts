import { Injectable } from '@nestjs/common';
import {
  ageOn,
  localized,
  MAX_REPORT_ROWS,
  type Locale,
  type ReportDto,
  type SeatPreference,
  type TravellerKind,
} from '@travel-booking/contract';
import { Leg, Run } from '../../catalog/entities';
import { notFound } from '../../common/api-error';
import { Database } from '../../database/database';
import { Riders } from '../../runs/riders';
import type { Words } from '../layouts/cell-kinds';
import { reportOf, type DateSpan, type ReportColumn } from './report';

const COLUMNS = {
  date: ['Date', '運行日', 'date', 11],
  status: ['Status', '運行状況', 'text', 7],
  booking: ['Booking', '予約番号', 'text', 11],
  name: ['Name', '氏名', 'text', 18],
  kind: ['Fare', '区分', 'text', 6],
  age: ['Age', '年齢', 'number', 4],
  from: ['From', '出発地', 'text', 12],
  departureTime: ['Leaves', '出発時刻', 'text', 7],
  to: ['To', '到着地', 'text', 12],
  seatPreference: ['Prefers', '座席希望', 'text', 8],
  car: ['Car', '号車', 'text', 4],
  seat: ['Seat', '座席', 'text', 5],
  ticketNumber: ['Ticket', '券番号', 'text', 15],
  phone: ['Telephone', '電話番号', 'text', 14],
} satisfies Record<string, ReportColumn>;

const STATUSES = {
  rail: {
    running: { en: 'Runs', ja: '運行' },
    cancelled: { en: 'Cancelled', ja: '運休' },
  },
  flight: {
    running: { en: 'Runs', ja: '運航' },
    cancelled: { en: 'Cancelled', ja: '欠航' },
  },
} satisfies Record<Leg['mode'], Record<string, Words>>;

const KINDS: Record<TravellerKind, Words> = {
  adult: { en: 'Adult', ja: '大人' },
  child: { en: 'Child', ja: '子ども' },
  infant: { en: 'Infant', ja: '幼児' },
};

const PREFERENCES: Partial<Record<SeatPreference, Words>> = {
  window: { en: 'Window', ja: '窓側' },
  aisle: { en: 'Aisle', ja: '通路側' },
  together: { en: 'Together', ja: '並び席' },
};

/** A train's or flight's passengers, by date. */
@Injectable()
export class PassengersReport {
  constructor(
    private readonly db: Database,
    private readonly riders: Riders,
  ) {}

  async read(
    legId: string,
    { dateFrom, dateTo }: DateSpan,
    locale: Locale,
  ): Promise<ReportDto> {
    const leg = await this.db.em.findOne(Leg, legId);
    if (!leg) throw notFound('train or flight');
    const parties = await this.riders.paidUntil(
      { legId, date: dateFrom },
      dateTo,
      MAX_REPORT_ROWS + 1,
    );
    const cancelledRuns = await this.db.em.find(Run, {
      legId,
      cancelled: true,
      date: { $gte: dateFrom, $lte: dateTo },
    });
    const cancelledDates = new Set(cancelledRuns.map(({ date }) => date));
    const { running, cancelled } = STATUSES[leg.mode];
    const rows = parties.flatMap(({ date, party }) =>
      party.travellers.map((traveller) => ({
        date,
        status: (cancelledDates.has(date) ? cancelled : running)[locale],
        booking: party.number,
        name: traveller.nameLatin,
        kind: KINDS[traveller.kind][locale],
        age: ageOn(traveller.birthDate, date),
        from: localized(party, 'fromName', locale),
        departureTime: party.departureTime,
        to: localized(party, 'toName', locale),
        seatPreference: PREFERENCES[party.seatPreference]?.[locale] ?? null,
        car: traveller.car,
        seat: traveller.seat,
        ticketNumber: traveller.ticketNumber ?? traveller.reservationNumber,
        phone: party.phone,
      })),
    );
    const title = `${localized(leg, 'serviceNumber', locale)} · ${localized(leg, 'travelClass', locale)}`;
    return reportOf(title, COLUMNS, locale, rows);
  }
}
