import {
  FORMATS,
  localized,
  type BookedLegDto,
  type Locale,
} from '@travel-booking/contract';
import { lines } from '../checkout/notices/notice-texts';
import { legWords } from '../checkout/notices/trip-words';
import type { TripNews } from '../itineraries/trip-announcer';

const VEHICLE = {
  rail: { en: 'train', ja: '列車' },
  flight: { en: 'flight', ja: '便' },
};

function runName(leg: BookedLegDto, locale: Locale): string {
  const service = localized(leg, 'serviceNumber', locale);
  const date = FORMATS[locale].date(leg.date);
  return locale === 'ja' ? `${date} ${service}` : `${service} on ${date}`;
}

export function retimedNews(was: BookedLegDto, is: BookedLegDto): TripNews {
  return {
    kind: 'itinerary_changed',
    text: {
      en: (trip) => ({
        title: `New times for ${runName(is, 'en')}`,
        body: lines(
          trip,
          `Was: ${legWords(was, 'en')}`,
          `Now: ${legWords(is, 'en')}`,
        ),
      }),
      ja: (trip) => ({
        title: `${runName(is, 'ja')}の時刻が変わりました`,
        body: lines(
          trip,
          `変更前：${legWords(was, 'ja')}`,
          `変更後：${legWords(is, 'ja')}`,
        ),
      }),
    },
  };
}

export function cancelledNews(leg: BookedLegDto, isHold: boolean): TripNews {
  const { en, ja } = VEHICLE[leg.mode];
  return {
    kind: isHold ? 'booking_cancelled' : 'booking_changed',
    text: {
      en: (trip) => ({
        title: `${runName(leg, 'en')} is cancelled`,
        body: lines(
          trip,
          legWords(leg, 'en'),
          isHold
            ? `We have released the seats that you were holding. Please book again with another ${en}.`
            : `Open the trip to choose another ${en} at no charge, or to cancel for a full refund.`,
        ),
      }),
      ja: (trip) => ({
        title: `${runName(leg, 'ja')}は${leg.mode === 'rail' ? '運休' : '欠航'}となりました`,
        body: lines(
          trip,
          legWords(leg, 'ja'),
          isHold
            ? `仮押さえを解除しました。お手数ですが、別の${ja}であらためてご予約ください。`
            : `アプリの旅行ページから、別の${ja}への変更（無料）または取消（全額返金）をお選びください。`,
        ),
      }),
    },
  };
}

export function reinstatedNews(leg: BookedLegDto): TripNews {
  return {
    kind: 'booking_changed',
    text: {
      en: (trip) => ({
        title: `${runName(leg, 'en')} will run after all`,
        body: lines(
          trip,
          legWords(leg, 'en'),
          'Your booking stands, and there is nothing that you need to do.',
        ),
      }),
      ja: (trip) => ({
        title: `${runName(leg, 'ja')}は${leg.mode === 'rail' ? '運転' : '運航'}されることになりました`,
        body: lines(
          trip,
          legWords(leg, 'ja'),
          'ご予約はそのまま有効です。お手続きは必要ありません。',
        ),
      }),
    },
  };
}
