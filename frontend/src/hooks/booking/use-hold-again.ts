import { StackActions, useNavigation } from '@react-navigation/native';
import type { BookingDto, HeldAgainDto } from '@travel-booking/contract';
import { useTranslation } from 'react-i18next';
import { holdAgain } from '../../services/booking/booking-service';
import {
  draftOf,
  dropDraft,
  saveDraft,
} from '../../stores/booking/booking-drafts.store';
import { showToast } from '../../stores/toast.store';
import { useBookingAction } from './use-booking';

function carryDraftOver(ended: BookingDto, held: HeldAgainDto): void {
  const draft = draftOf(ended.id);
  const { lostChoices } = held;
  const mustChooseAgain = lostChoices.length > 0 && draft.step === 'payment';
  saveDraft(held.id, {
    ...draft,
    ...(mustChooseAgain && { step: 'options' }),
    news: { lostChoices, seenYen: ended.totalYen, heldYen: held.totalYen },
  });
  dropDraft(ended.id);
}

/** Takes an ended hold up again. Asked a second time, it leads to the booking that the first time made. */
export function useHoldAgain(ended: BookingDto): {
  resume: () => void;
  busy: boolean;
  error: unknown;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const again = useBookingAction(ended.id, () => holdAgain(ended.id));

  function open(booking: HeldAgainDto): void {
    const params = { bookingId: booking.id };
    if (booking.status !== 'held') {
      showToast(t('booking.ended.alreadyBooked'));
      return navigation.dispatch(StackActions.replace('Trip', params));
    }
    const isResumed = Object.keys(draftOf(booking.id)).length > 0;
    if (!isResumed) carryDraftOver(ended, booking);
    navigation.dispatch(StackActions.replace('Booking', params));
  }

  return {
    resume: () => again.mutate(undefined, { onSuccess: open }),
    busy: again.isPending,
    error: again.error,
  };
}
