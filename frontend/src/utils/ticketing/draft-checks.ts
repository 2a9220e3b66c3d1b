import {
  barcodeDoubts,
  parseProblem,
  PASS_MISMATCHES,
  TICKET_CLASHES,
  ticketClashes,
  type BarcodeDoubt,
  type FieldProblems,
  type TicketClash,
} from '@travel-booking/contract';
import { lacksNumber, type Drafts, type Slot } from './ticket-drafts';

export interface DraftClash {
  clash: TicketClash;
  /** Left out when the other traveller is on this booking. */
  bookingNumber?: string;
}

export interface DraftCheck {
  /** Unless the agent confirms, the barcode is withheld for these. */
  doubts: BarcodeDoubt[];
  clashes: DraftClash[];
  /** The ticket has changed since the draft began. */
  isStale: boolean;
  /** The server would refuse it as it is. */
  isBlocked: boolean;
}

/** What stands between a slot's draft and the member, by the server's own rules. */
export function checkDraft(
  slot: Slot,
  slots: Slot[],
  { bySlot }: Drafts,
): DraftCheck {
  const { ticket } = slot;
  const draft = bySlot[slot.key];
  if (!draft)
    return {
      doubts:
        ticket?.barcodeWithheld.filter((reason) => reason !== 'cancelled') ??
        [],
      clashes: [],
      isStale: false,
      isBlocked: false,
    };

  const { input, barcode } = draft;
  const pass = barcode?.boardingPass ?? null;
  // The same bytes are drawn as the same picture.
  const earlier =
    ticket?.barcode?.sha256 === barcode?.sha256 ? ticket : undefined;
  const doubts = barcode
    ? barcodeDoubts({ ...slot, pass, ticket: input, earlier })
    : [];
  const party = slots.flatMap(
    (each) => bySlot[each.key]?.input ?? each.ticket ?? [],
  );
  const clashes: DraftClash[] = [
    ...ticketClashes(input, party).map((clash) => ({ clash })),
    ...(draft.otherHolders ?? []).filter(
      ({ clash, value }) => input[clash] === value,
    ),
  ];
  const isStale = input.version !== ticket?.version;
  const needsWord =
    clashes.length > 0 ||
    (pass !== null && PASS_MISMATCHES.some((fact) => doubts.includes(fact)));
  return {
    doubts,
    clashes,
    isStale,
    isBlocked:
      isStale || lacksNumber(input) || (needsWord && !input.mismatchConfirmed),
  };
}

/** Only the server sees other bookings. What it refused for their sake is noted on each draft, for the agent to confirm. */
export function withOtherHolders(
  drafts: Drafts,
  sent: Slot[],
  problems: FieldProblems,
): Drafts {
  const bySlot = { ...drafts.bySlot };
  sent.forEach(({ key }, index) => {
    const draft = bySlot[key];
    if (!draft) return;
    const otherHolders = TICKET_CLASHES.flatMap((clash) => {
      const bookingNumber = parseProblem(
        problems[`tickets.${index}.${clash}`] ?? '',
      ).limit;
      return bookingNumber
        ? { clash, bookingNumber, value: draft.input[clash] }
        : [];
    });
    bySlot[key] = { ...draft, otherHolders };
  });
  return { ...drafts, bySlot };
}
