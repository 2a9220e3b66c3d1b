import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  ChoiceField,
  ContactInputDto,
  RequestsInputDto,
} from '@travel-booking/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TravellerEntry } from '../../utils/booking/traveller-entry';

export const BOOKING_STEPS = [
  'names',
  'contact',
  'options',
  'payment',
] as const;
export type BookingStep = (typeof BOOKING_STEPS)[number];

/** Where the member is in a booking, and what they have typed, valid or not. */
export interface BookingDraft {
  step?: BookingStep;
  travellers?: TravellerEntry[];
  contact?: ContactInputDto;
  wishes?: RequestsInputDto;
  /** How the hold differed, when it was taken, from the product page or ended hold that led to it. */
  news?: { lostChoices: ChoiceField[]; seenYen: number; heldYen: number };
}

interface DraftsState {
  drafts: Record<string, BookingDraft>;
  /** Offered on the next booking when the profile has no phone number. */
  lastPhone: string;
}

/** Three holds can be live; the rest leaves room for expired ones to be held again. */
const MAX_DRAFTS = 10;
const EMPTY: DraftsState = { drafts: {}, lastPhone: '' };

export const useBookingDrafts = create<DraftsState>()(
  persist(() => EMPTY, {
    name: 'booking-drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function draftOf(bookingId: string): BookingDraft {
  return useBookingDrafts.getState().drafts[bookingId] ?? {};
}

export function dropDraft(bookingId: string): void {
  useBookingDrafts.setState(
    ({ drafts: { [bookingId]: _dropped, ...drafts } }) => ({ drafts }),
  );
}

export function saveDraft(bookingId: string, changes: BookingDraft): void {
  useBookingDrafts.setState(
    ({ drafts: { [bookingId]: draft, ...others } }) => ({
      drafts: Object.fromEntries(
        [
          ...Object.entries(others),
          [bookingId, { ...draft, ...changes }],
        ].slice(-MAX_DRAFTS),
      ),
    }),
  );
}

export function wipeBookingDrafts(): void {
  useBookingDrafts.setState(EMPTY);
}
