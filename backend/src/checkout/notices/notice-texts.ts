import {
  feePeriods,
  FORMATS,
  localized,
  todayInJapan,
  type CancellationQuoteDto,
  type Locale,
  type NoticeText,
  type RefundReason,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { Traveller } from '../../bookings/traveller.entity';
import { innName, legWords, namesInRoom, partyWords } from './trip-words';

export type Bilingual = Record<Locale, NoticeText>;
export type StrayReason = Exclude<
  RefundReason,
  'cancellation' | 'change' | 'waiver'
>;

const { en, ja } = FORMATS;
const { yen } = en;

export function lines(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join('\n');
}

/** The inn, the plan, and each room with who is in it. */
function stayLines(
  { product, roomPlan, rooms }: Booking,
  travellers: Traveller[],
  locale: Locale,
): string {
  if (!roomPlan) return '';
  const isJapanese = locale === 'ja';
  const inn = innName(product, locale);
  const plan = localized(roomPlan, 'name', locale);
  const onSpot = (isJapanese && product.paidOnSpotJa) || product.paidOnSpot;
  return lines(
    inn && (isJapanese ? `ご宿泊：${inn}` : `Stay: ${inn}`),
    isJapanese ? `お部屋：${plan}` : `Room: ${plan}`,
    ...rooms.map(({ totalYen }, index) => {
      const names = namesInRoom(travellers, index);
      return isJapanese
        ? `${index + 1}室目：${names}（${yen(totalYen)}）`
        : `Room ${index + 1}: ${names} (${yen(totalYen)})`;
    }),
    onSpot &&
      (isJapanese ? `現地払い：${onSpot}` : `Paid at the inn: ${onSpot}`),
  );
}

export function confirmedText(
  booking: Booking,
  travellers: Traveller[],
  now: Date,
): Bilingual {
  const { number, product, departureDate, totalYen, outboundLeg, returnLeg } =
    booking;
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
        `Travellers: ${partyWords(booking, 'en')}`,
        outboundLeg && `Out: ${legWords(outboundLeg, 'en')}`,
        returnLeg && `Back: ${legWords(returnLeg, 'en')}`,
        stayLines(booking, travellers, 'en'),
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
        `人数：${partyWords(booking, 'ja')}`,
        outboundLeg && `往路：${legWords(outboundLeg, 'ja')}`,
        returnLeg && `復路：${legWords(returnLeg, 'ja')}`,
        stayLines(booking, travellers, 'ja'),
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

const CHANGE_NOT_MADE = {
  en: 'Your payment arrived when the change could no longer be made, so the trip was not changed with it.',
  ja: '変更を承れなくなった後にお支払いが届いたため、このお支払いでの変更は行っていません。',
};

export function strayPaymentText(
  { number, product }: Booking,
  amountYen: number,
  reason: StrayReason,
  isForChange: boolean,
): Bilingual {
  const why =
    isForChange && reason !== 'duplicate'
      ? CHANGE_NOT_MADE
      : WHY_REFUNDED[reason];
  return {
    en: {
      title: `We are refunding ${yen(amountYen)}`,
      body: lines(`${product.title} (booking ${number})`, why.en),
    },
    ja: {
      title: `${yen(amountYen)}をご返金します`,
      body: lines(
        `${localized(product, 'title', 'ja')}（予約番号 ${number}）`,
        why.ja,
      ),
    },
  };
}
