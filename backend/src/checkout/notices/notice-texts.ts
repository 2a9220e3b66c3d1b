import {
  dateOfTripDay,
  feePeriods,
  FORMATS,
  localized,
  todayInJapan,
  type CancellationQuoteDto,
  type Locale,
  type NoticeText,
  type OfferedLegDto,
  type RefundReason,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';

export type Bilingual = Record<Locale, NoticeText>;
export type StrayReason = Exclude<RefundReason, 'cancellation'>;

const { en, ja } = FORMATS;
const { yen } = en;

function lines(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join('\n');
}

function legLine(booking: Booking, leg: OfferedLegDto, locale: Locale): string {
  const [service, from, to] = (
    ['serviceNumber', 'fromName', 'toName'] as const
  ).map((key) => localized(leg, key, locale));
  const date = FORMATS[locale].date(
    dateOfTripDay(booking.departureDate, leg.day),
  );
  const nextDay = leg.arrivalDayOffset > 0 ? ` (+${leg.arrivalDayOffset})` : '';
  return `${date} ${service} ${from} ${leg.departureTime} → ${to} ${leg.arrivalTime}${nextDay}`;
}

export function confirmedText(booking: Booking, now: Date): Bilingual {
  const {
    number,
    product,
    departureDate,
    adults,
    children,
    totalYen,
    outboundLeg,
    returnLeg,
    roomPlan,
  } = booking;
  const [freePeriod] = feePeriods(
    booking.terms.schedule,
    departureDate,
    totalYen,
  );
  const isStillFree =
    freePeriod.to >= todayInJapan(now) && freePeriod.to < departureDate;
  return {
    en: {
      title: `Booking ${number} is confirmed`,
      body: lines(
        product.title,
        `Departs: ${en.fullDate(departureDate)}`,
        `Travellers: ${en.party(adults, children)}`,
        outboundLeg && `Out: ${legLine(booking, outboundLeg, 'en')}`,
        returnLeg && `Back: ${legLine(booking, returnLeg, 'en')}`,
        roomPlan && `Room: ${roomPlan.name}`,
        `Paid: ${yen(totalYen)}`,
        isStillFree &&
          `Free cancellation until ${en.fullDate(freePeriod.to)}, Japan time.`,
      ),
    },
    ja: {
      title: `ご予約が確定しました（予約番号 ${number}）`,
      body: lines(
        localized(product, 'title', 'ja'),
        `ご出発日：${ja.fullDate(departureDate)}`,
        `人数：${ja.party(adults, children)}`,
        outboundLeg && `往路：${legLine(booking, outboundLeg, 'ja')}`,
        returnLeg && `復路：${legLine(booking, returnLeg, 'ja')}`,
        roomPlan && `お部屋：${localized(roomPlan, 'name', 'ja')}`,
        `お支払い額：${yen(totalYen)}`,
        isStillFree &&
          `${ja.fullDate(freePeriod.to)}まで取消料はかかりません。`,
      ),
    },
  };
}

export function cancelledText(
  { number, product }: Booking,
  { feeYen, refundYen, refundedByAgent }: CancellationQuoteDto,
): Bilingual {
  return {
    en: {
      title: `Booking ${number} is cancelled`,
      body: lines(
        product.title,
        `Cancellation fee: ${yen(feeYen)}`,
        `Refund: ${yen(refundYen)}`,
        refundYen > 0 &&
          (refundedByAgent
            ? 'Our staff will arrange the refund with you.'
            : 'The refund goes back the way you paid.'),
      ),
    },
    ja: {
      title: `ご予約を取り消しました（予約番号 ${number}）`,
      body: lines(
        localized(product, 'title', 'ja'),
        `取消料：${yen(feeYen)}`,
        `ご返金額：${yen(refundYen)}`,
        refundYen > 0 &&
          (refundedByAgent
            ? 'ご返金については担当者よりご案内します。'
            : 'お支払い時と同じ方法でご返金します。'),
      ),
    },
  };
}

const WHY_REFUNDED: Record<StrayReason, Record<Locale, string>> = {
  late: {
    en: 'Your payment arrived after the booking had ended, so no trip was booked with it.',
    ja: 'ご予約の終了後にお支払いが届いたため、このお支払いでのご予約は成立していません。',
  },
  duplicate: {
    en: 'This booking was already paid. Your trip is still confirmed.',
    ja: 'このご予約はすでにお支払い済みでした。ご予約は確定しています。',
  },
  old_total: {
    en: 'You paid an earlier total after changing the booking, so it is not confirmed. Pay the new total in the app to confirm it.',
    ja: 'ご予約内容の変更前の金額でお支払いいただいたため、ご予約は確定していません。アプリから変更後の金額をお支払いください。',
  },
};

export function strayPaymentText(
  { number, product }: Booking,
  amountYen: number,
  reason: StrayReason,
): Bilingual {
  return {
    en: {
      title: `We are refunding ${yen(amountYen)}`,
      body: lines(
        `${product.title} (booking ${number})`,
        WHY_REFUNDED[reason].en,
      ),
    },
    ja: {
      title: `${yen(amountYen)}をご返金します`,
      body: lines(
        `${localized(product, 'title', 'ja')}（予約番号 ${number}）`,
        WHY_REFUNDED[reason].ja,
      ),
    },
  };
}
