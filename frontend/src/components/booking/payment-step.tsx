import type { PaymentDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckout } from '../../hooks/booking/use-checkout';
import {
  useAgree,
  useDraftStatement,
} from '../../hooks/booking/use-draft-statement';
import { ConsentNote, DraftStatement } from '../terms/draft-statement';
import { MissedWarning } from '../terms/missed-warning';
import { Banner, Fact, Section } from '../ui';
import { BookedTerms } from './booked-terms';
import { BookingReview } from './booking-review';
import { BookingSummary } from './booking-summary';
import { PriceBreakdown } from './price-breakdown';
import { RefundLines } from './refund-lines';
import { StepFrame, type StepProps } from './step-frame';

/** How the last visit to the payment page ended, if it needs saying. */
export function setbackOf(
  payment: PaymentDto | null,
): 'declined' | 'unfinished' | null {
  if (payment?.failure === 'declined') return 'declined';
  return payment?.status === 'pending' && payment.gatewayRef
    ? 'unfinished'
    : null;
}

export function PaymentStep(props: StepProps): ReactElement {
  const { booking, goTo } = props;
  const { t } = useTranslation();
  const checkout = useCheckout(booking);
  const draft = useDraftStatement(booking.id, booking);
  const { payment } = booking;
  const setback = checkout.isPending ? null : setbackOf(payment);
  const pay = useAgree(draft.data, (version) => {
    if (!checkout.isPending) checkout.mutate(version);
  });
  return (
    <StepFrame
      // News of a payment starts the page from its top. A phone would come back still scrolled to the terms.
      key={`${payment?.id} ${payment?.failure}`}
      {...props}
      step="payment"
      error={checkout.error}
      note={<ConsentNote draft={draft} action="pay" />}
      action={{
        label: t('booking.payment.pay'),
        busy: checkout.isPending || draft.isLoading,
        onPress: pay,
      }}
    >
      {setback && (
        <Banner
          tone={setback === 'declined' ? 'danger' : 'warning'}
          title={t(`booking.payment.${setback}`)}
          message={t(`booking.payment.${setback}Hint`)}
        />
      )}
      <RefundLines refunds={booking.refunds} />
      <MissedWarning missed={draft.data?.missed} />
      <BookingSummary booking={booking} />
      <BookingReview booking={booking} goTo={goTo} />
      <Section title={t('booking.price.title')}>
        <PriceBreakdown booking={booking} />
      </Section>
      <BookedTerms booking={booking} />
      <DraftStatement draft={draft.data} />
      <Fact icon="lock-outline" text={t('booking.payment.secure')} />
    </StepFrame>
  );
}
