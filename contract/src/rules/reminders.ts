import type { Locale } from '../common/locale';
import { addDays, AGENCY_ZONE, instantInZone, todayInJapan } from './calendar';

export const REMINDER_DAYS = [3, 1] as const;
export type ReminderDays = (typeof REMINDER_DAYS)[number];

const REMINDER_TIME = '09:00';

export interface NoticeText {
  title: string;
  body: string;
}

/** One name on the server and on the phone, so that a reminder shows once. */
export function reminderKey(departureDate: string, days: ReminderDays): string {
  return `reminder:${departureDate}:${days}`;
}

export function reminderTime(departureDate: string, days: ReminderDays): Date {
  return instantInZone(
    addDays(departureDate, -days),
    REMINDER_TIME,
    AGENCY_ZONE,
  );
}

/** The departure date whose reminder is due now. "In 3 days" is true for one day only. */
export function departureDueAReminder(
  days: ReminderDays,
  now: Date,
): string | null {
  const departureDate = addDays(todayInJapan(now), days);
  return reminderTime(departureDate, days) <= now ? departureDate : null;
}

const WORDING: Record<
  ReminderDays,
  Record<Locale, (trip: string) => NoticeText>
> = {
  3: {
    en: (trip) => ({
      title: 'Your trip starts in 3 days',
      body: `${trip}: check your itinerary, and message us if anything needs changing.`,
    }),
    ja: (trip) => ({
      title: 'ご出発まであと3日です',
      body: `「${trip}」の旅程をご確認ください。変更のご相談はメッセージで承ります。`,
    }),
  },
  1: {
    en: (trip) => ({
      title: 'Your trip starts tomorrow',
      body: `${trip}: open the app while you are online, so that your tickets are saved on your phone.`,
    }),
    ja: (trip) => ({
      title: 'いよいよ明日ご出発です',
      body: `「${trip}」のチケットを端末に保存するため、通信できる場所でアプリを開いてください。`,
    }),
  },
};

export function reminderText(
  days: ReminderDays,
  tripTitle: string,
  locale: Locale,
): NoticeText {
  return WORDING[days][locale](tripTitle);
}
