import type { Locale, NoticeKind } from '@travel-booking/contract';
import type { Settings } from '../common/settings';

const TEXTS: Record<Locale, { booking: string; open: string }> = {
  en: {
    booking: 'Booking number: ',
    open: 'Open it in the app. If you have no account yet, create one with the address that you booked with.',
  },
  ja: {
    booking: '予約番号：',
    open: 'アプリでご確認いただけます。会員登録がお済みでない方は、ご予約時のメールアドレスでご登録ください。',
  },
};

interface Subject {
  kind: NoticeKind;
  bookingId: string | null;
  bookingNumber: string | null;
}

/** Says who wrote and about what, for a reader who may never have opened the app. */
export function mailFooter(
  { agency, publicUrl }: Settings,
  { kind, bookingId, bookingNumber }: Subject,
  locale: Locale,
): string {
  const section = kind === 'agent_message' ? 'messages' : 'trips';
  const path = bookingId ? `${section}/${bookingId}` : 'notices';
  const { booking, open } = TEXTS[locale];
  return [
    '-- ',
    agency.name,
    ...(bookingNumber ? [booking + bookingNumber] : []),
    open,
    `${publicUrl}/app/${path}`,
  ].join('\n');
}
