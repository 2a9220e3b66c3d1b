import type { TFunction } from 'i18next';
import { confirm } from '../ui';

export function askToRelease(t: TFunction): Promise<boolean> {
  return confirm({
    title: t('booking.leave.title'),
    message: t('booking.leave.message'),
    confirmLabel: t('booking.leave.release'),
    cancelLabel: t('booking.leave.stay'),
    destructive: true,
  });
}
