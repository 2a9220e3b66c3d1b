import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimedBooking } from '../../hooks/booking/use-booking';
import { useLeaveHold } from '../../hooks/booking/use-leave-hold';
import {
  BOOKING_STEPS,
  type BookingStep,
  saveDraft,
  useBookingDrafts,
} from '../../stores/booking/booking-drafts.store';
import { askToRelease } from './ask-to-release';
import { ContactStep } from './contact-step';
import { NamesStep } from './names-step';
import { OptionsStep } from './options-step';
import { PaymentStep } from './payment-step';

const STEPS = {
  names: NamesStep,
  contact: ContactStep,
  options: OptionsStep,
  payment: PaymentStep,
};

/** The draft's step, but never one past what the server still lacks. */
function stepOf(
  { travellers, contact, payment }: BookingDto,
  drafted: BookingStep | undefined,
): BookingStep {
  if (travellers.length === 0 || drafted === 'names') return 'names';
  if (!contact) return 'contact';
  return drafted ?? (payment ? 'payment' : 'options');
}

export function HeldBooking({
  booking,
}: {
  booking: TimedBooking;
}): ReactElement {
  const { t } = useTranslation();
  const step = stepOf(
    booking,
    useBookingDrafts((state) => state.drafts[booking.id]?.step),
  );
  const goTo = (next: BookingStep): void =>
    saveDraft(booking.id, { step: next, news: undefined });
  const previous: BookingStep | undefined =
    BOOKING_STEPS[BOOKING_STEPS.indexOf(step) - 1];
  const close = useLeaveHold({
    bookingId: booking.id,
    stepBack: previous && (() => goTo(previous)),
    ask: () => askToRelease(t, booking),
  });
  const Step = STEPS[step];
  return <Step booking={booking} goTo={goTo} onClose={close} />;
}
