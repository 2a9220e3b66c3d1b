import {
  FORMATS,
  localized,
  todayInJapan,
  type BookingDto,
  type RefundStatus,
} from '@travel-booking/contract';
import { join } from 'node:path';
import { template } from '../../common/pages/render-page';
import type { Settings } from '../../common/settings';

const CONSUMPTION_TAX_PERCENT = 10;

const page = template(join(__dirname, 'receipt.hbs'));
const { yen, birthDate: plainDate } = FORMATS.ja;

const METHODS = {
  app: { ja: 'オンライン決済', en: 'Online payment' },
  store: { ja: '店舗でのお支払い', en: 'Paid in store' },
  web: { ja: 'ウェブサイトでのお支払い', en: 'Paid on the website' },
};

export interface ReceiptFacts {
  booking: BookingDto;
  addressee: string;
  agency: Settings['agency'];
  paidAt: Date;
  now: Date;
}

/** The tax inside a tax-inclusive price, rounded down once for the whole receipt. */
function includedTax(amountYen: number): number {
  return Math.floor(
    (amountYen * CONSUMPTION_TAX_PERCENT) / (100 + CONSUMPTION_TAX_PERCENT),
  );
}

function priceLines({
  adults,
  children,
  pricePerAdult,
  pricePerChild,
}: BookingDto): object[] {
  return [
    { label: '大人', english: 'Adult', count: adults, price: pricePerAdult },
    {
      label: '子ども',
      english: 'Child',
      count: children,
      price: pricePerChild,
    },
  ]
    .filter(({ count }) => count > 0)
    .map((line) => ({
      ...line,
      price: yen(line.price),
      amount: yen(line.count * line.price),
    }));
}

/** For what the agency has received and not yet returned. A fee bears no consumption tax. */
export function receiptPage({
  booking,
  addressee,
  agency,
  paidAt,
  now,
}: ReceiptFacts): string {
  const { product, cancellation, totalYen } = booking;
  const sumOf = (status: RefundStatus): number =>
    booking.refunds
      .filter((one) => one.reason === 'cancellation' && one.status === status)
      .reduce((sum, { amountYen }) => sum + amountYen, 0);
  const [refundedYen, owedYen] = [sumOf('succeeded'), sumOf('pending')];
  const title = localized(product, 'title', 'ja');
  return page({
    agency,
    addressee,
    number: booking.number,
    issuedOn: plainDate(todayInJapan(now)),
    paidOn: plainDate(todayInJapan(paidAt)),
    departsOn: plainDate(booking.departureDate),
    title,
    englishTitle: title !== product.title && product.title,
    method: METHODS[booking.channel],
    isPaidElsewhere: booking.channel !== 'app',
    lines: priceLines(booking),
    amount: yen(totalYen - refundedYen),
    isFee: cancellation !== null && owedYen === 0,
    refund: refundedYen > 0 && yen(-refundedYen),
    owed: owedYen > 0 && yen(owedYen),
    tax: !cancellation &&
      product.market === 'domestic' && {
        percent: CONSUMPTION_TAX_PERCENT,
        amount: yen(includedTax(totalYen)),
      },
  });
}
