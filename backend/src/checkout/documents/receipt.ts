import {
  FORMATS,
  localized,
  todayInJapan,
  type BookedRoomDto,
  type BookingDto,
  type PaymentMethod,
  type RefundDto,
} from '@travel-booking/contract';
import { join } from 'node:path';
import { template } from '../../common/pages/render-page';
import type { Settings } from '../../common/settings';
import { innName, namesInRoom } from '../notices/trip-words';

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
  /** Of each payment that was accepted. A change may be paid another way than the booking. */
  paidBy: PaymentMethod[];
  now: Date;
}

/** The tax inside a tax-inclusive price, rounded down once for the whole receipt. */
function includedTax(amountYen: number): number {
  return Math.floor(
    (amountYen * CONSUMPTION_TAX_PERCENT) / (100 + CONSUMPTION_TAX_PERCENT),
  );
}

interface PriceLine {
  label: string;
  english: string;
  count?: number;
  price?: string;
  amount: string;
}

function priceLines(room: BookedRoomDto): PriceLine[] {
  const { adults, children, infants, adjustmentYen } = room;
  const people = [
    ['大人', 'Adult', adults, room.pricePerAdult],
    ['子ども', 'Child', children, room.pricePerChild],
    ['幼児', 'Infant', infants, 0],
  ] as const;
  const lines: PriceLine[] = people
    .filter(([, , count]) => count > 0)
    .map(([label, english, count, price]) => ({
      label,
      english,
      count,
      price: yen(price),
      amount: yen(count * price),
    }));
  if (adjustmentYen !== 0)
    lines.push({
      label: '追加された方の料金差額',
      english: 'Price difference of those added',
      amount: yen(adjustmentYen),
    });
  return lines;
}

/** What the bought trip and its fees have had returned, or are still to. Stray money was never received for it. */
function refundsYen(
  { refunds }: BookingDto,
  status: RefundDto['status'],
): number {
  return refunds
    .filter(
      (refund) =>
        refund.status === status &&
        ['cancellation', 'change', 'waiver'].includes(refund.reason),
    )
    .reduce((sum, { amountYen }) => sum + amountYen, 0);
}

/** For what the agency has received and not yet returned. A fee bears no consumption tax. */
export function receiptPage({
  booking,
  addressee,
  agency,
  paidAt,
  paidBy,
  now,
}: ReceiptFacts): string {
  const { product, options, cancellation, totalYen, feesYen } = booking;
  const title = localized(product, 'title', 'ja');
  const owedYen = refundsYen(booking, 'pending');
  const changeFeesYen = feesYen - (cancellation?.feeYen ?? 0);
  const travelYen = cancellation ? 0 : totalYen;
  const receivedYen = travelYen + feesYen + owedYen;
  const taxedYen = product.market === 'domestic' ? travelYen : 0;
  const elsewhere = METHODS[booking.channel === 'web' ? 'web' : 'store'];
  return page({
    agency,
    addressee,
    number: booking.number,
    issuedOn: plainDate(todayInJapan(now)),
    paidOn: plainDate(todayInJapan(paidAt)),
    departsOn: plainDate(booking.departureDate),
    title,
    englishTitle: title !== product.title && product.title,
    stay: options.roomPlan && {
      inn: innName(product, 'ja'),
      plan: localized(options.roomPlan, 'name', 'ja'),
    },
    methods: [...new Set(paidBy)].map((method) =>
      method === 'gateway' ? METHODS.app : elsewhere,
    ),
    isPaidElsewhere: paidBy.includes('elsewhere'),
    rooms: booking.rooms.map((room, index) => ({
      number: options.roomPlan && index + 1,
      names: namesInRoom(booking.travellers, index),
      lines: priceLines(room),
    })),
    isFee: cancellation !== null && owedYen === 0,
    changeFees: changeFeesYen > 0 && yen(changeFeesYen),
    refund: cancellation && yen(-cancellation.refundYen),
    owed: owedYen > 0 && yen(owedYen),
    amount: yen(receivedYen),
    tax: taxedYen > 0 && {
      percent: CONSUMPTION_TAX_PERCENT,
      base: yen(taxedYen),
      amount: yen(includedTax(taxedYen)),
    },
    untaxed:
      (taxedYen === 0 || receivedYen > taxedYen) && yen(receivedYen - taxedYen),
  });
}
