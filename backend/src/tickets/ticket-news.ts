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

export const WITHDRAWN: TripNews = {
  ...ISSUED,
  text: {
    en: (trip) => ({
      title: 'A ticket has been withdrawn',
      body: `A ticket for ${trip} is no longer valid. Open the app while you are online to save the change.`,
    }),
    ja: (trip) => ({
      title: 'チケットを取り消しました',
      body: `${trip}のチケットを1枚取り消しました。電波の届く場所でアプリを開き、最新の内容を保存してください。`,
    }),
  },
};
