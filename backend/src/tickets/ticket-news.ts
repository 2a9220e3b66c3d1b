import {
  dateInZone,
  FORMATS,
  localized,
  type Locale,
} from '@travel-booking/contract';
import type { ItineraryItem } from '../itineraries/itinerary-item.entity';
import type { TripNews } from '../itineraries/trip-announcer';

export const ISSUED: TripNews = {
  kind: 'ticket_issued',
  text: {
    en: (trip) => ({
      title: 'Your tickets are ready',
      body: `We have issued tickets for ${trip}. Open the app while you are online to save them to your phone.`,
    }),
    ja: (trip) => ({
      title: 'チケットを発券しました',
      body: `${trip}のチケットを発券しました。電波の届く場所でアプリを開き、端末に保存してください。`,
    }),
  },
};

export const REISSUED: TripNews = {
  ...ISSUED,
  text: {
    en: (trip) => ({
      title: 'A ticket has changed',
      body: `We have reissued a ticket for ${trip}, and the earlier one is no longer valid. Open the app while you are online to save the new one.`,
    }),
    ja: (trip) => ({
      title: 'チケットを再発券しました',
      body: `${trip}のチケットを再発券しました。以前のチケットはご利用いただけません。電波の届く場所でアプリを開き、新しいチケットを保存してください。`,
    }),
  },
};

export function withheldNews(names: string[]): TripNews {
  const who = [...new Set(names)];
  return {
    ...ISSUED,
    text: {
      en: (trip) => ({
        title: 'A ticket has changed',
        body: `We have changed the ticket of ${who.join(', ')} for ${trip}. Its barcode no longer matches it, so it is hidden until we have checked it. Open the app while you are online to save the change.`,
      }),
      ja: (trip) => ({
        title: 'チケットの内容が変わりました',
        body: `${trip}の${who.join('様、')}様のチケットを変更しました。バーコードは内容と一致しないため、確認が済むまで表示されません。電波の届く場所でアプリを開き、最新の内容を保存してください。`,
      }),
    },
  };
}

export function withdrawnNews(name: string, item: ItineraryItem): TripNews {
  const leg = (locale: Locale): string =>
    `${FORMATS[locale].date(dateInZone(item.start, item.startZone))} ${localized(item, 'title', locale)}`;
  return {
    ...ISSUED,
    text: {
      en: (trip) => ({
        title: 'A ticket has been withdrawn',
        body: `${name} now has no ticket for ${leg('en')}, on ${trip}. Open the app while you are online to save the change.`,
      }),
      ja: (trip) => ({
        title: 'チケットを取り消しました',
        body: `${trip}の${name}様のチケット（${leg('ja')}）を取り消しました。現在、この区間のチケットはありません。電波の届く場所でアプリを開き、最新の内容を保存してください。`,
      }),
    },
  };
}
