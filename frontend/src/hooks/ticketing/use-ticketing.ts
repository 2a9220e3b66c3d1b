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
import { hasErrorCode, RequestError } from '../../services/request-error';
import {
  fetchStaffTickets,
  issueTickets,
  readBarcodeFile,
  withdrawTicket,
} from '../../services/ticketing/ticketing-service';
import {
  pickPassFile,
  type FilePicker,
} from '../../services/trips/pass-upload';
import {
  checkDraft,
  withOtherHolders,
  type DraftCheck,
} from '../../utils/ticketing/draft-checks';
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
import { useSendOnce } from '../staff/use-send-once';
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
  });
}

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
    mutationFn: pickPassFile,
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
  check: (slot: Slot) => DraftCheck;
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
    [
      'edit_conflict',
      'not_found',
      'pass_mismatch',
      'ticket_clash',
      'first_went_through',
    ].some((code) => hasErrorCode(error, code))
  )
    refreshAfterStaffWrite();
}

/** A booking's tickets, and the drafts that an agent gathers to issue together. */
export function useTicketDesk({ trip, tickets }: TicketedTrip): TicketDesk {
  const [drafts, setDrafts] = useState(NO_DRAFTS);
  const issueOnce = useSendOnce();
  const slots = slotsOf(trip, tickets);
  const drafted = slots.filter(({ key }) => key in drafts.bySlot);

  const issue = useMutation({
    mutationFn: async () => {
      const { sent, isEarlier } = await issueOnce(
        drafts.bySlot,
        (bySlot, headers) => {
          const tickets = slots.flatMap(({ key }) =>
            key in bySlot
              ? { ...bySlot[key].input, barcodeId: bySlot[key].barcode?.id }
              : [],
          );
          return issueTickets({ bookingId: trip.id, tickets }, headers);
        },
      ).catch((error: unknown) => {
        if (error instanceof RequestError && error.code === 'ticket_clash')
          setDrafts((current) =>
            withOtherHolders(current, drafted, error.fields),
          );
        throw error;
      });
      setDrafts((current) => withoutIssued(current, sent));
      if (isEarlier) throw new RequestError('first_went_through');
    },
    onSuccess: refreshAfterStaffWrite,
    onError: reloadOnConflict,
  });
  const withdraw = useMutation({
    // One key for each version of a ticket, so that a repeat is answered as the first was.
    mutationFn: (ticket: StaffTicketDto) =>
      withdrawTicket(ticket, {
        'Idempotency-Key': `withdraw ${ticket.id} ${ticket.version}`,
      }),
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
    check: (slot) => checkDraft(slot, slots, drafts),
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
