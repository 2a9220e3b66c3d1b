import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckout } from '../../hooks/use-checkout';
import { Banner, Fact, Section } from '../ui';
import { BookedTerms } from './booked-terms';
import { BookingReview } from './booking-review';
import { BookingSummary } from './booking-summary';
import { PriceBreakdown } from './price-breakdown';
import { RefundLines } from './refund-lines';
import { StepFrame, type StepProps } from './step-frame';

export function PaymentStep(props: StepProps): ReactElement {
  const { booking, goTo } = props;
  const { t } = useTranslation();
  const checkout = useCheckout(booking);
  const { payment } = booking;
  const pay = (): void => {
    if (!checkout.isPending) checkout.mutate();
  };
  return (
    <StepFrame
      {...props}
      step="payment"
      error={checkout.error}
      action={{
        label: t('booking.payment.pay'),
        busy: checkout.isPending,
        onPress: pay,
      }}
    >
      {payment?.failure === 'declined' && (
        <Banner
          tone="danger"
          title={t('booking.payment.declined')}
          message={t('booking.payment.declinedHint')}
        />
      )}
      {payment?.status === 'pending' && !checkout.isPending && (
        <Banner
          tone="warning"
          title={t('booking.payment.unfinished')}
          message={t('booking.payment.unfinishedHint')}
        />
      )}
      <RefundLines refunds={booking.refunds} />
      <BookingSummary booking={booking} />
      <BookingReview booking={booking} goTo={goTo} />
      <Section title={t('booking.price.title')}>
        <PriceBreakdown booking={booking} />
      </Section>
      <BookedTerms booking={booking} />
      <Fact icon="lock-outline" text={t('booking.payment.secure')} />
    </StepFrame>
  );
}
