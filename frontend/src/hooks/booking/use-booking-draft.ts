import { useEffect, useSyncExternalStore } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import {
  type BookingDraft,
  saveDraft,
  useBookingDrafts,
} from '../../stores/booking/booking-drafts.store';

export function useDraftsLoaded(): boolean {
  return useSyncExternalStore(
    useBookingDrafts.persist.onFinishHydration,
    useBookingDrafts.persist.hasHydrated,
  );
}

/** Saves each keystroke of a step, so that going back, a reload or a killed app loses nothing. */
export function useKeepTyped<Values extends FieldValues>(
  bookingId: string,
  form: UseFormReturn<Values>,
  toDraft: (values: Values) => BookingDraft,
): void {
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The form changes its values in place, so the draft takes a copy.
        callback: ({ values }) =>
          saveDraft(bookingId, toDraft(JSON.parse(JSON.stringify(values)))),
      }),
    [bookingId, form, toDraft],
  );
}
