import {
  barcodeDoubts,
  PASS_MISMATCHES,
  ticketClashes,
  type BarcodeDoubt,
  type TicketClash,
} from '@travel-booking/contract';
import { lacksNumber, type Drafts, type Slot } from './ticket-drafts';

export interface DraftCheck {
  /** Unless the agent confirms, the barcode is withheld for these. */
  doubts: BarcodeDoubt[];
  clashes: TicketClash[];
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
  const clashes = ticketClashes(
    input,
    slots.flatMap((each) => bySlot[each.key]?.input ?? each.ticket ?? []),
  );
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
