import type { RefundDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { Banner } from '../ui';

/** Each refund, as pending until the money has really gone back. */
export function RefundLines({
  refunds,
}: {
  refunds: RefundDto[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {refunds.map(({ id, amountYen, status, reason, method }) => (
        <Banner
          key={id}
          tone={status === 'succeeded' ? 'success' : 'info'}
          icon={status === 'succeeded' ? undefined : 'clock-outline'}
          title={t(`booking.refund.${status}`, {
            amount: format.yen(amountYen),
          })}
          message={t(
            reason === 'cancellation'
              ? `booking.refund.${method}`
              : `booking.refund.${reason}`,
          )}
        />
      ))}
    </>
  );
}
