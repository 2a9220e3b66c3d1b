import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

/** Shown from the end of a hold until the gateway has said how its payment went. */
export function CheckingPayment({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} offlineMessage={t('booking.offline')}>
      <EmptyState
        icon="credit-card-clock-outline"
        title={t('booking.payment.checking')}
        message={message}
      />
    </Screen>
  );
}
