import type { BookingDto } from '@travel-booking/contract';
import type { TFunction } from 'i18next';
import { confirm } from '../ui';

export function askToRelease(
  t: TFunction,
  { payment }: BookingDto,
): Promise<boolean> {
  return confirm({
    title: t('booking.leave.title'),
    message: t(
      payment?.status === 'pending'
        ? 'booking.leave.paymentOpen'
        : 'booking.leave.message',
    ),
    confirmLabel: t('booking.leave.release'),
    cancelLabel: t('booking.leave.stay'),
    destructive: true,
  });
}
