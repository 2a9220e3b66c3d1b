import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type BookingDto,
  type UpdateBookingDto,
} from '@travel-booking/contract';
import {
  checkPayment,
  fetchHolds,
  updateBooking,
} from '../../services/booking/booking-service';
import { fetchTrip } from '../../services/trips/trips-service';
import { useSession } from '../../stores/session.store';
import { syncTrips } from '../../stores/trips/trip-sync';

/** A booking and the moment, by this device's clock, at which its hold ends. */
export type TimedBooking = BookingDto & { holdEndsAt: number | null };

const HOLDS_KEY = ['holds'];
const WAITING_POLL_MS = 3000;
const HELD_POLL_MS = 30_000;

export const bookingKey = (bookingId: string): string[] => [
  'booking',
  bookingId,
];

/** The server sends a length of time, so a phone whose clock is wrong still counts right. */
export function deadlineIn(seconds: number | null): number | null {
  return seconds === null ? null : Date.now() + seconds * 1000;
}

function timed(booking: BookingDto): TimedBooking {
  return { ...booking, holdEndsAt: deadlineIn(booking.holdSecondsLeft) };
}

/** A checkout may be open at the gateway, whether or not the hold still stands. */
export function awaitsPayment(booking: BookingDto): boolean {
  return booking.checkingPayment || booking.payment?.status === 'pending';
}

/** An open checkout may have been paid without the server having heard yet. */
async function fetchSettled(bookingId: string): Promise<TimedBooking> {
  const booking = timed(await fetchTrip(bookingId));
  if (!awaitsPayment(booking)) return booking;
  return checkPayment(bookingId).then(timed, () => booking);
}

export function pollInterval(booking: BookingDto | undefined): number | false {
  if (!booking) return false;
  const waiting = booking.refunds.some(
    ({ status, method }) => status === 'pending' && method === 'gateway',
  );
  if (waiting || awaitsPayment(booking)) return WAITING_POLL_MS;
  return booking.status === 'held' && HELD_POLL_MS;
}

export function useBooking(bookingId: string): UseQueryResult<TimedBooking> {
  return useQuery({
    queryKey: bookingKey(bookingId),
    queryFn: () => fetchSettled(bookingId),
    staleTime: WAITING_POLL_MS,
    refetchInterval: ({ state }) => pollInterval(state.data),
  });
}

/** Shows the server's latest word on a booking, which no older reply may then replace. */
export async function showBooking(
  queryClient: QueryClient,
  booking: BookingDto,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: bookingKey(booking.id) });
  queryClient.setQueryData(bookingKey(booking.id), timed(booking));
  void queryClient.invalidateQueries({ queryKey: HOLDS_KEY });
}

/** After a sale or a cancellation, seats, trips and notices have all changed. */
export function refreshEverything(queryClient: QueryClient): void {
  void queryClient.invalidateQueries();
  void syncTrips();
}

/** A request that answers with a booking. After a failure it asks what is true, since only the reply may have been lost. */
export function useBookingAction<
  Input = void,
  Reply extends BookingDto = BookingDto,
>(
  bookingId: string,
  send: (input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    scope: { id: bookingId },
    onSuccess: (booking) => showBooking(queryClient, booking),
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: bookingKey(bookingId) }),
  });
}

export function useUpdateBooking(
  bookingId: string,
): UseMutationResult<BookingDto, Error, UpdateBookingDto> {
  return useBookingAction(bookingId, (changes: UpdateBookingDto) =>
    updateBooking(bookingId, changes),
  );
}

export const HOLDS_QUERY = {
  queryKey: HOLDS_KEY,
  queryFn: async (): Promise<TimedBooking[]> => (await fetchHolds()).map(timed),
};

export function useHolds(): UseQueryResult<TimedBooking[]> {
  const signedIn = useSession((session) => session.status === 'signed-in');
  return useQuery({ ...HOLDS_QUERY, enabled: signedIn });
}
