import {
  barcodeDoubts,
  PASS_MISMATCHES,
  takesTickets,
  ticketClashes,
  type BarcodeDoubt,
  type FieldProblems,
  type OtherHolderDto,
  type PlacedTicket,
  type TicketInputDto,
} from '@travel-booking/contract';
import type { Traveller } from '../bookings/traveller.entity';
import { ApiError, editConflict, invalidInput } from '../common/api-error';
import type { ItineraryItem } from '../itineraries/itinerary-item.entity';
import type { Barcode } from './barcodes/barcode.entity';
import { parseBoardingPass } from './barcodes/boarding-pass';
import { fillTicket, isSamePlace, type FilledTicket } from './fill-ticket';
import type { StandingTicket } from './standing-tickets';

interface Choices {
  items: ItineraryItem[];
  travellers: Traveller[];
  barcodes: Barcode[];
  standing: StandingTicket[];
}

function checkChoices(
  inputs: TicketInputDto[],
  { items, travellers, barcodes }: Choices,
): void {
  const problems: FieldProblems = {};
  inputs.forEach((input, index) => {
    const path = `tickets.${index}`;
    const item = items.find(({ id }) => id === input.itineraryItemId);
    if (inputs.findIndex((other) => isSamePlace(other, input)) < index)
      problems[`${path}.travellerId`] = 'ticket_repeated';
    if (!item || !takesTickets(item))
      problems[`${path}.itineraryItemId`] = 'choice';
    if (!travellers.some(({ id }) => id === input.travellerId))
      problems[`${path}.travellerId`] = 'choice';
    if (input.barcodeId && !barcodes.some(({ id }) => id === input.barcodeId))
      problems[`${path}.barcodeId`] = 'barcode_gone';
  });
  if (Object.keys(problems).length) throw invalidInput(problems);
}

function fillAndDoubt(
  input: TicketInputDto,
  { items, travellers, barcodes, standing }: Choices,
): FilledTicket {
  const item = items.find(({ id }) => id === input.itineraryItemId)!;
  const barcode = barcodes.find(({ id }) => id === input.barcodeId);
  const filled = fillTicket(input, item, barcode);
  if (!barcode || input.mismatchConfirmed) return filled;
  // By its bytes, so that reading the same file again clears no doubt.
  const earlier = standing.find(
    (ticket) =>
      isSamePlace(ticket, input) && ticket.payload?.equals(barcode.payload),
  );
  const doubts = barcodeDoubts({
    pass: parseBoardingPass(barcode.payload),
    traveller: travellers.find(({ id }) => id === input.travellerId)!,
    party: travellers,
    item,
    ticket: filled.facts,
    earlier,
  });
  return { ...filled, doubts, isSameCode: earlier !== undefined };
}

const isOfPlace = (doubt: BarcodeDoubt): boolean =>
  PASS_MISMATCHES.some((kind) => kind === doubt);

/** Fills each ticket in from its boarding pass and leg, or refuses them all. */
export async function checkTickets(
  inputs: TicketInputDto[],
  choices: Choices,
  findHolders: (tickets: PlacedTicket[]) => Promise<OtherHolderDto[][]>,
): Promise<FilledTicket[]> {
  checkChoices(inputs, choices);
  const tickets = inputs.map((input) => fillAndDoubt(input, choices));
  const holders = await findHolders(tickets.map(({ facts }) => facts));
  const afterwards = [
    ...tickets.map(({ facts }) => facts),
    ...choices.standing.filter(
      (old) => !inputs.some((input) => isSamePlace(input, old)),
    ),
  ];
  const [problems, mismatches, clashes]: FieldProblems[] = [{}, {}, {}];
  let isStale = false;

  for (const [index, { facts, doubts, stated }] of tickets.entries()) {
    const path = `tickets.${index}`;
    const { version, mismatchConfirmed } = inputs[index];
    // A valid ticket is replaced only by an agent who has seen it as it stands.
    isStale ||=
      version !==
      choices.standing.find((old) => isSamePlace(old, facts))?.version;
    if (!facts.ticketNumber && !facts.reservationNumber)
      problems[`${path}.ticketNumber`] = 'ticket_or_reservation';
    const isBoardingPass = stated.length > 0;
    if (isBoardingPass && doubts.some(isOfPlace))
      mismatches[`${path}.barcodeId`] =
        `pass_mismatch:${doubts.filter(isOfPlace).join()}`;
    if (mismatchConfirmed) continue;
    for (const clash of ticketClashes(facts, afterwards))
      clashes[`${path}.${clash}`] = 'ticket_clash';
    for (const { clash, bookingNumber } of holders[index])
      clashes[`${path}.${clash}`] = `ticket_clash:${bookingNumber}`;
  }

  if (Object.keys(problems).length) throw invalidInput(problems);
  if (isStale) throw editConflict();
  if (Object.keys(mismatches).length) {
    const message =
      'A boarding pass differs from the booking. Check it, then send mismatchConfirmed.';
    throw new ApiError(409, 'pass_mismatch', message, mismatches);
  }
  if (Object.keys(clashes).length) {
    const message =
      'Two travellers have the same seat or ticket number. Check it, then send mismatchConfirmed.';
    throw new ApiError(409, 'ticket_clash', message, clashes);
  }
  return tickets;
}
