import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AddedPassesDto, TicketDto } from '@travel-booking/contract';
import type { PickedPhoto } from '../../services/device/photo-library';
import {
  addOwnPasses,
  removeOwnPass,
} from '../../services/trips/own-passes-service';
import {
  pickPassFile,
  type FilePicker,
} from '../../services/trips/pass-upload';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { syncTrips } from '../../stores/trips/trip-sync';

export interface PassAdder {
  addFrom: (picker: FilePicker) => void;
  /** Sends the last file again, for a code that names nobody. */
  addFor: (travellerId: string) => void;
  isAdding: boolean;
  error: Error | null;
  added: AddedPassesDto | undefined;
}

export function usePassAdder(
  bookingId: string,
  itineraryItemId: string,
): PassAdder {
  const add = useMutation({
    mutationFn: ({
      file,
      travellerId,
    }: {
      file: PickedPhoto;
      travellerId?: string;
    }) => addOwnPasses(bookingId, file, { itineraryItemId, travellerId }),
    // After a failure too, since only the reply may have been lost.
    onSettled: syncTrips,
  });
  const pick = useMutation({
    mutationFn: pickPassFile,
    onSuccess: (file) => void (file && add.mutate({ file })),
  });
  return {
    addFrom: pick.mutate,
    addFor: (travellerId) =>
      add.variables && add.mutate({ ...add.variables, travellerId }),
    isAdding: add.isPending,
    error: pick.error ?? add.error,
    added: add.data,
  };
}

function isStillSaved({ id, bookingId }: TicketDto): boolean {
  const { trips } = useSavedTrips.getState();
  const trip = trips.find((saved) => saved.id === bookingId);
  return trip?.tickets.some((ticket) => ticket.id === id) ?? true;
}

export function usePassRemoval(): UseMutationResult<void, Error, TicketDto> {
  return useMutation({
    mutationFn: (ticket) =>
      removeOwnPass(ticket).catch(async (failure: unknown) => {
        // Only the reply may have been lost.
        await syncTrips();
        if (isStillSaved(ticket)) throw failure;
      }),
    onSuccess: () => void syncTrips(),
  });
}
