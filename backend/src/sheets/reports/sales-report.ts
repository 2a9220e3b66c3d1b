import { Injectable } from '@nestjs/common';
import {
  addMonths,
  AGENCY_ZONE,
  BOOKING_CHANNELS,
  FORMATS,
  instantInZone,
  type BookingChannel,
  type Locale,
  type ReportDto,
} from '@travel-booking/contract';
import { Database } from '../../database/database';
import type { Words } from '../layouts/cell-kinds';
import { reportOf, type ReportColumn, type ReportRow } from './report';

const COLUMNS = {
  channel: ['Channel', '販売チャネル', 'text', 11],
  bookings: ['Bookings', '予約件数', 'number', 8],
  sales: ['Sales', '売上', 'yen', 12],
  fees: ['Fees', '手数料', 'yen', 12],
  refunds: ['Refunds', '返金', 'yen', 12],
  payments: ['Payments', '入金', 'yen', 12],
  refundsOwed: ['Refunds still owed', '返金のうち未完了', 'yen', 17],
} satisfies Record<string, ReportColumn>;

const CHANNELS: Record<BookingChannel, Words> = {
  app: { en: 'App', ja: 'アプリ' },
  web: { en: 'Website', ja: 'ウェブサイト' },
  store: { en: 'Store', ja: '店舗' },
};

interface Sum {
  channel: BookingChannel;
  figure: keyof typeof COLUMNS;
  amount: number;
}

function inMonth(instant: string): string {
  return `${instant} >= $1 and ${instant} < $2`;
}

const ENTRIES =
  'jsonb_to_recordset(history) entry (at timestamptz, "feeYen" int)';

// A waiver lowers the booking's fees and has an entry of its own. So a cancellation's fee is taken
// as it first was, from what the entries leave unexplained, and a closed month stays as it is.
const SUMS = `select channel, figure, sum(amount) as amount from (
    select channel, 'bookings' as figure, 1 as amount from booking where ${inMonth('confirmed_at')}
    union all select channel, 'payments', amount_yen
      from payment join booking on booking.id = booking_id where ${inMonth('paid_at')}
    union all select channel, figure, amount_yen
      from refund join booking on booking.id = booking_id, unnest(array['refunds', 'refundsOwed']) figure
      where ${inMonth('refund.created_at')} and (figure = 'refunds' or refund.status = 'pending')
    union all select channel, 'fees', "feeYen" from booking, ${ENTRIES} where history <> '[]' and ${inMonth('at')}
    union all select channel, 'fees',
        cancellation_fee_yen + change_fees_yen - (select coalesce(sum("feeYen"), 0)::int from ${ENTRIES})
      from booking where confirmed_at is not null and ${inMonth('cancelled_at')}
  ) amounts group by channel, figure`;

/** Money that arrives is for a trip, a fee or a refund, so the sales are what the other two leave. */
function rowOf(channel: string, sums: Sum[]): ReportRow<typeof COLUMNS> {
  const total = (wanted: Sum['figure']): number =>
    sums
      .filter(({ figure }) => figure === wanted)
      .reduce((sum, { amount }) => sum + amount, 0);
  return {
    channel,
    bookings: total('bookings'),
    sales: total('payments') - total('refunds') - total('fees'),
    fees: total('fees'),
    refunds: total('refunds'),
    payments: total('payments'),
    refundsOwed: total('refundsOwed'),
  };
}

/** A month's money by channel. Everything counts on the day that it happened. */
@Injectable()
export class SalesReport {
  constructor(private readonly db: Database) {}

  async read(month: string, locale: Locale): Promise<ReportDto> {
    const sums = await this.db.query<Sum>(
      SUMS,
      [month, addMonths(month, 1)].map((each) =>
        instantInZone(`${each}-01`, '00:00', AGENCY_ZONE),
      ),
    );
    const rows = BOOKING_CHANNELS.map((channel) =>
      rowOf(
        CHANNELS[channel][locale],
        sums.filter((sum) => sum.channel === channel),
      ),
    );
    const totals = rowOf({ en: 'Total', ja: '合計' }[locale], sums);
    return reportOf(
      FORMATS[locale].month(month),
      COLUMNS,
      locale,
      rows,
      totals,
    );
  }
}
