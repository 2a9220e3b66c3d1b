import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ReadBarcodeDto,
  StaffTicketDto,
  TripDto,
} from '@travel-booking/contract';
import { useState } from 'react';
import type { PickedPhoto } from '../../services/device/photo-library';
import { hasErrorCode, RequestError } from '../../services/request-error';
import {
  fetchStaffTickets,
  issueTickets,
  readBarcodeFile,
  withdrawTicket,
} from '../../services/ticketing/ticketing-service';
import { fetchTrip } from '../../services/trips/trips-service';
import {
  addBarcodes,
  NO_DRAFTS,
  placeCode,
  slotsOf,
  withoutIssued,
  type Drafts,
  type LooseCode,
  type Slot,
  type TicketDraft,
} from '../../utils/ticketing/ticket-drafts';
import { refreshAfterStaffWrite } from '../staff/use-staff-records';

export interface TicketedTrip {
  trip: TripDto;
  tickets: StaffTicketDto[];
}

export function useTicketedTrip(
  bookingId: string,
): UseQueryResult<TicketedTrip> {
  return useQuery({
    queryKey: ['staff', 'ticketed-trip', bookingId],
    queryFn: async () => {
      const [trip, tickets] = await Promise.all([
        fetchTrip(bookingId),
        fetchStaffTickets(bookingId),
      ]);
      return { trip, tickets };
    },
    gcTime: 0,
    // A colleague's reissue must surface as a conflict, not slip in under the drafts.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

type FilePicker = () => Promise<PickedPhoto | null>;

export interface BarcodeReader {
  readFrom: (picker: FilePicker) => void;
  isReading: boolean;
  /** The server's refusal, or the picker's, which rejects a file that it can't open. */
  error: Error | null;
  clearError: () => void;
}

export function useBarcodeReader(
  onRead: (barcodes: ReadBarcodeDto[]) => void,
): BarcodeReader {
  const read = useMutation({
    mutationFn: readBarcodeFile,
    onSuccess: (barcodes) => onRead(barcodes),
  });
  const pick = useMutation({
    mutationFn: (picker: FilePicker) =>
      picker().catch(() => {
        throw new RequestError('file_unsupported');
      }),
    onSuccess: (file) => void (file && read.mutate(file)),
  });
  return {
    readFrom: pick.mutate,
    isReading: read.isPending,
    error: pick.error ?? read.error,
    clearError: () => {
      pick.reset();
      if (read.isError) read.reset();
    },
  };
}

export interface TicketDesk {
  slots: Slot[];
  drafts: Drafts;
  /** The slots that have a draft, in the order in which they are sent. */
  drafted: Slot[];
  add: (barcodes: ReadBarcodeDto[]) => void;
  place: (code: LooseCode, slot: Slot) => void;
  dropLoose: (code: LooseCode) => void;
  /** Null removes the draft. */
  setDraft: (slot: Slot, draft: TicketDraft | null) => void;
  issue: UseMutationResult<void, Error, void>;
  withdraw: UseMutationResult<void, Error, StaffTicketDto>;
}

function reloadOnConflict(error: Error): void {
  if (
    ['edit_conflict', 'not_found', 'pass_mismatch'].some((code) =>
      hasErrorCode(error, code),
    )
  )
    refreshAfterStaffWrite();
}

/** A booking's tickets, and the drafts that an agent gathers to issue together. */
export function useTicketDesk({ trip, tickets }: TicketedTrip): TicketDesk {
  const [drafts, setDrafts] = useState(NO_DRAFTS);
  const slots = slotsOf(trip, tickets);
  const drafted = slots.filter(({ key }) => key in drafts.bySlot);

  const issue = useMutation({
    mutationFn: async () => {
      const sent = drafts.bySlot;
      await issueTickets({
        bookingId: trip.id,
        tickets: drafted.map(({ key, ticket }) => {
          const { input, barcode } = sent[key];
          return { ...input, barcodeId: barcode?.id, version: ticket?.version };
        }),
      });
      setDrafts((current) => withoutIssued(current, sent));
    },
    onSuccess: refreshAfterStaffWrite,
    onError: reloadOnConflict,
  });
  const withdraw = useMutation({
    mutationFn: withdrawTicket,
    onSuccess: refreshAfterStaffWrite,
    onError: reloadOnConflict,
  });

  const change = (next: (current: Drafts) => Drafts): void => {
    if (!issue.isPending) issue.reset();
    withdraw.reset();
    setDrafts(next);
  };

  return {
    slots,
    drafts,
    drafted,
    issue,
    withdraw,
    add: (barcodes) =>
      change((current) => addBarcodes(current, barcodes, trip, slots)),
    place: (code, slot) => change((current) => placeCode(current, code, slot)),
    dropLoose: (code) =>
      change((current) => ({
        ...current,
        loose: current.loose.filter(({ key }) => key !== code.key),
      })),
    setDraft: ({ key }, draft) =>
      change(({ bySlot: { [key]: _replaced, ...others }, loose }) => ({
        loose,
        bySlot: draft ? { ...others, [key]: draft } : others,
      })),
  };
}
