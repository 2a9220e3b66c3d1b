import {
  type BookingDto,
  type Locale,
  localized,
  type NoticeText,
  REMINDER_DAYS,
  reminderKey,
  reminderText,
  reminderTime,
} from '@travel-booking/contract';

/** iOS keeps 64 scheduled notifications. Later ones are scheduled as these pass. */
const MAX_SCHEDULED = 60;

export type RemindedTrip = Pick<
  BookingDto,
  'id' | 'status' | 'departureDate'
> & {
  product: Pick<BookingDto['product'], 'title' | 'titleJa'>;
};

export interface PlannedReminder extends NoticeText {
  name: string;
  bookingId: string;
  at: number;
}

/** The same for the phone's own reminder and for the server's notice of it. */
export function reminderName(
  bookingId: string | null,
  dedupeKey: string | null,
): string {
  return `${bookingId}/${dedupeKey}`;
}

export function planReminders(
  trips: RemindedTrip[],
  locale: Locale,
  now: number,
): PlannedReminder[] {
  return trips
    .filter(({ status }) => status === 'confirmed')
    .flatMap(({ id, departureDate, product }) =>
      REMINDER_DAYS.map((days) => ({
        name: reminderName(id, reminderKey(departureDate, days)),
        bookingId: id,
        at: reminderTime(departureDate, days).getTime(),
        ...reminderText(days, localized(product, 'title', locale), locale),
      })),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);
}
