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

/** Where to resume on a device that has no draft. */
function firstOpenStep({
  travellers,
  contact,
  payment,
}: BookingDto): BookingStep {
  if (travellers.length === 0) return 'names';
  if (!contact) return 'contact';
  return payment ? 'payment' : 'options';
}

export function HeldBooking({
  booking,
}: {
  booking: TimedBooking;
}): ReactElement {
  const { t } = useTranslation();
  const step =
    useBookingDrafts((state) => state.drafts[booking.id]?.step) ??
    firstOpenStep(booking);
  const goTo = (next: BookingStep): void =>
    saveDraft(booking.id, { step: next, heldAgain: undefined });
  const previous: BookingStep | undefined =
    BOOKING_STEPS[BOOKING_STEPS.indexOf(step) - 1];
  const close = useLeaveHold({
    bookingId: booking.id,
    stepBack: previous && (() => goTo(previous)),
    ask: () => askToRelease(t),
  });
  const Step = STEPS[step];
  return <Step booking={booking} goTo={goTo} onClose={close} />;
}
