import { FORMATS, type HistoryLinesDto } from '@travel-booking/contract';
import type { TripNews } from '../../itineraries/trip-announcer';
import { lines } from '../notices/notice-texts';

const { yen } = FORMATS.en;

export interface ChangeOutcome {
  lines: HistoryLinesDto;
  /** Left out where the total stays. */
  totalYen?: number;
  feeYen?: number;
  dueYen?: number;
  isRefundByHand?: boolean;
  voidedTickets?: number;
}

/** The one notice and mail of a change, a correction or a waiver. */
export function changeNews({
  lines: changed,
  totalYen,
  feeYen = 0,
  dueYen = 0,
  isRefundByHand,
  voidedTickets = 0,
}: ChangeOutcome): TripNews {
  return {
    kind: 'booking_changed',
    text: {
      en: (trip) => ({
        title: 'Your booking has changed',
        body: lines(
          trip,
          ...changed.en,
          totalYen !== undefined && `New total: ${yen(totalYen)}`,
          feeYen > 0 && `Fee: ${yen(feeYen)}`,
          dueYen > 0 && `Paid for the change: ${yen(dueYen)}`,
          dueYen < 0 &&
            `Refund: ${yen(-dueYen)}, ${isRefundByHand ? 'which our staff will arrange with you' : 'the way you paid'}`,
          voidedTickets > 0 &&
            'The tickets of the legs and travellers that changed are no longer valid.',
        ),
      }),
      ja: (trip) => ({
        title: 'ご予約内容を変更しました',
        body: lines(
          trip,
          ...changed.ja,
          totalYen !== undefined && `変更後の旅行代金：${yen(totalYen)}`,
          feeYen > 0 && `取消料：${yen(feeYen)}`,
          dueYen > 0 && `追加のお支払い額：${yen(dueYen)}`,
          dueYen < 0 &&
            `ご返金額：${yen(-dueYen)}（${isRefundByHand ? '担当者よりご案内します' : 'お支払い時と同じ方法でご返金します'}）`,
          voidedTickets > 0 &&
            '変更した区間と、取消のご旅行者のチケットは無効になりました。',
        ),
      }),
    },
  };
}
