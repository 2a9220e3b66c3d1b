import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ChangeDto,
  ChangeRequestDto,
  ConsentDto,
  TripDto,
} from '@travel-booking/contract';
import { checkPayment } from '../../services/booking/booking-service';
import {
  confirmChange,
  dropChange,
  quoteChange,
} from '../../services/booking/change-service';
import { appLink } from '../../services/device/app-links';
import { visitOutsidePage } from '../../services/device/outside-page';
import { fetchTrip } from '../../services/trips/trips-service';
import { useSession } from '../../stores/session.store';
import { deadlineIn, pollInterval } from './use-booking';
import { draftStatementKey } from './use-draft-statement';

/** A trip and the moment, by this device's clock, at which its quote lapses. */
export type ChangingTrip = TripDto & { changeEndsAt: number | null };

const tripKey = (bookingId: string): string[] => ['changing-trip', bookingId];

async function fetchChanging(bookingId: string): Promise<ChangingTrip> {
  let trip = await fetchTrip(bookingId);
  if (trip.checkingPayment && trip.userId === useSession.getState().user?.id)
    trip = await checkPayment(bookingId).then(
      () => fetchTrip(bookingId),
      () => trip,
    );
  return {
    ...trip,
    changeEndsAt: deadlineIn(trip.openChange?.secondsLeft ?? null),
  };
}

/** Never from memory, since a change is made against the trip as it is now. */
export function useChangingTrip(
  bookingId: string,
): UseQueryResult<ChangingTrip> {
  return useQuery({
    queryKey: tripKey(bookingId),
    queryFn: () => fetchChanging(bookingId),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => pollInterval(state.data),
  });
}

/** For after a failure too, since only the reply may have been lost. */
function useReadAgain(bookingId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: tripKey(bookingId) });
}

export function useQuoteChange(
  bookingId: string,
): UseMutationResult<ChangeDto, Error, ChangeRequestDto> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => quoteChange(bookingId, request),
    async onSuccess(openChange) {
      await queryClient.cancelQueries({ queryKey: tripKey(bookingId) });
      queryClient.setQueryData<ChangingTrip>(
        tripKey(bookingId),
        (trip) =>
          trip && {
            ...trip,
            openChange,
            changeEndsAt: deadlineIn(openChange.secondsLeft),
          },
      );
    },
    // A refusal may be of stale facts: a ticket just issued, or a seat just sold.
    onError: () => void queryClient.invalidateQueries(),
  });
}

/** Makes the change, by way of the payment page when something is due. */
export function useConfirmChange(
  bookingId: string,
): UseMutationResult<void, Error, ChangeDto & ConsentDto> {
  const queryClient = useQueryClient();
  const readAgain = useReadAgain(bookingId);
  return useMutation({
    async mutationFn({ id, dueYen, statementVersion }) {
      const returnUrl = appLink(`trips/${bookingId}/change?changeId=${id}`);
      const { checkoutUrl } = await confirmChange(bookingId, id, {
        dueYen,
        statementVersion,
        returnUrl,
      });
      if (checkoutUrl) await visitOutsidePage(checkoutUrl, returnUrl);
    },
    onSuccess: readAgain,
    onError() {
      void readAgain();
      void queryClient.invalidateQueries({
        queryKey: draftStatementKey(bookingId),
      });
    },
  });
}

export function useDropChange(
  bookingId: string,
): UseMutationResult<void, Error, string> {
  const readAgain = useReadAgain(bookingId);
  return useMutation({
    mutationFn: (changeId) => dropChange(bookingId, changeId),
    onError: () => void readAgain(),
  });
}
