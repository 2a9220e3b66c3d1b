import type { BoardingPassDto } from '../tickets/barcode.dto';
import {
  passLegFor,
  passMismatches,
  passSeat,
  PASS_MISMATCHES,
  plainSeat,
  type PassPlace,
} from './boarding-pass';

/** What an agent types on a ticket that its barcode may carry too. */
export const TICKET_DETAILS = [
  'car',
  'seat',
  'ticketNumber',
  'reservationNumber',
] as const;
export type TicketDetail = (typeof TICKET_DETAILS)[number];
export type TicketDetails = Partial<Record<TicketDetail, string | null>>;

/** The facts in which a barcode can contradict its ticket. */
export const BARCODE_DOUBTS = [...PASS_MISMATCHES, ...TICKET_DETAILS] as const;
export type BarcodeDoubt = (typeof BARCODE_DOUBTS)[number];

/** `cancelled`: the train or flight does not run that day, which no agent can confirm away. */
export type WithheldReason = BarcodeDoubt | 'cancelled';

export interface BarcodeUse extends PassPlace {
  /** Null for a code that is no IATA boarding pass, of which only its history is known. */
  pass: BoardingPassDto | null;
  ticket: TicketDetails;
  /** The ticket being replaced, if it carries this same code. */
  earlier?: TicketDetails & { barcodeWithheld: WithheldReason[] };
}

function detailOf(ticket: TicketDetails, detail: TicketDetail): string {
  const value = (ticket[detail] ?? '').replace(/[ -]/g, '');
  return detail === 'seat' ? plainSeat(value) : value;
}

/** What a boarding pass itself says of a ticket for this flight. */
export function passDetails(
  pass: BoardingPassDto,
  item: PassPlace['item'],
): TicketDetails {
  const leg = passLegFor(pass, item);
  const { ticketNumber, reservationNumber } = leg;
  return { seat: passSeat(leg), ticketNumber, reservationNumber };
}

/** What an agent must confirm before a member sees this barcode on this ticket. */
export function barcodeDoubts({
  pass,
  ticket,
  earlier,
  ...place
}: BarcodeUse): BarcodeDoubt[] {
  const wasGood = (fact: BarcodeDoubt): boolean =>
    earlier !== undefined && !earlier.barcodeWithheld.includes(fact);
  const ofPlace = pass
    ? passMismatches(pass, place)
    : earlier
      ? PASS_MISMATCHES
      : [];
  const stated = pass ? passDetails(pass, place.item) : {};

  const isDoubtful = (detail: TicketDetail): boolean => {
    const [typed, onPass, before] = [ticket, stated, earlier ?? {}].map(
      (side) => detailOf(side, detail),
    );
    if (onPass && (!typed || typed === onPass)) return false;
    if (wasGood(detail) && typed === before) return false;
    // An agency's reservation number is often not the operating airline's.
    if (onPass && detail !== 'reservationNumber') return true;
    return earlier !== undefined && (before !== '' || !wasGood(detail));
  };
  return [
    ...ofPlace.filter((fact) => !wasGood(fact)),
    ...TICKET_DETAILS.filter(isDoubtful),
  ];
}

/** An infant travels free on a train, but flies on a ticket with no seat. */
export function needsTicket(
  traveller: { kind: string },
  item: { kind: string },
): boolean {
  return traveller.kind !== 'infant' || item.kind === 'flight';
}

export const TICKET_CLASHES = ['seat', 'ticketNumber'] as const;
export type TicketClash = (typeof TICKET_CLASHES)[number];
export type PlacedTicket = TicketDetails & {
  itineraryItemId: string;
  travellerId: string;
};

/** What a ticket has in common with another traveller's, though it should be theirs alone. */
export function ticketClashes(
  ticket: PlacedTicket,
  all: PlacedTicket[],
): TicketClash[] {
  const others = all.filter(
    ({ travellerId }) => travellerId !== ticket.travellerId,
  );
  const shares = (other: PlacedTicket, detail: TicketDetail): boolean =>
    detailOf(other, detail) === detailOf(ticket, detail);
  const clashes: TicketClash[] = [];
  // "Unreserved" and the like are no seat of one's own.
  if (
    /\d/.test(ticket.seat ?? '') &&
    others.some(
      (other) =>
        other.itineraryItemId === ticket.itineraryItemId &&
        shares(other, 'car') &&
        shares(other, 'seat'),
    )
  )
    clashes.push('seat');
  if (
    ticket.ticketNumber &&
    others.some((other) => shares(other, 'ticketNumber'))
  )
    clashes.push('ticketNumber');
  return clashes;
}
