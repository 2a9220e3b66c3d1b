import {
  passFlightNumber,
  passSeat,
  type IssueTicketsDto,
  type PassCandidateDto,
  type PassMatchDto,
  type ReadBarcodeDto,
  type TicketInputDto,
} from '@travel-booking/contract';
import { inputOf, withPassLeg } from './ticket-drafts';

/** One leg of one boarding pass among a day's files. */
export interface BatchPass extends PassMatchDto {
  key: string;
  fileName: string;
  /** The agent's word on a doubtful pass. */
  choice?: PassCandidateDto | 'skip';
  /** Why the server refused its booking's tickets. */
  refusal?: Error;
  isDone?: boolean;
}

export type PassQuestion =
  | 'noBooking'
  | 'differs'
  | 'namesakes'
  | 'refused'
  | 'twoPasses'
  | 'sameSeat'
  | 'otherHolder'
  | 'replaces';

export interface PlacedPass {
  pass: BatchPass;
  place: PassCandidateDto;
}

export interface SortedBatch {
  doubtful: { pass: BatchPass; question: PassQuestion }[];
  /** By booking. */
  ready: PlacedPass[][];
  issued: number;
  /** Skipped by the agent, or issued before. */
  leftOut: number;
}

/** Adds a file's passes. One that came before, in any file, counts once. */
export function withPasses(
  passes: BatchPass[],
  fileName: string,
  barcodes: ReadBarcodeDto[],
  matches: PassMatchDto[],
): BatchPass[] {
  const added = matches.map((match) => {
    const { payloadBase64 } = barcodes.find(
      ({ id }) => id === match.barcodeId,
    )!;
    return {
      ...match,
      fileName,
      key: payloadBase64 + match.leg.from + match.leg.dayOfYear,
    };
  });
  return [
    ...passes,
    ...added.filter(({ key }) => !passes.some((pass) => pass.key === key)),
  ];
}

const placeKey = ({ itineraryItemId, travellerId }: PassCandidateDto): string =>
  itineraryItemId + travellerId;

function seatKey({ leg }: BatchPass): string | null {
  const seat = passSeat(leg);
  return seat && [passFlightNumber(leg), leg.from, leg.dayOfYear, seat].join();
}

function placeOf({
  choice,
  candidates,
}: BatchPass): PassCandidateDto | undefined {
  if (choice) return choice === 'skip' ? undefined : choice;
  return candidates.length === 1 && candidates[0].differences.length === 0
    ? candidates[0]
    : undefined;
}

function counter(
  keys: (string | null | undefined)[],
): (key: string | null) => number {
  const counts = new Map<unknown, number>();
  for (const key of keys) if (key) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key) => counts.get(key) ?? 0;
}

/** What can be issued as it is, and what the agent has to look at first. */
export function sortBatch(passes: BatchPass[]): SortedBatch {
  const open = passes.filter(
    (pass) =>
      !pass.isDone &&
      pass.choice !== 'skip' &&
      !pass.candidates.some(({ isIssued }) => isIssued),
  );
  const inPlace = counter(
    open.map(placeOf).map((place) => place && placeKey(place)),
  );
  const inSeat = counter(open.map(seatKey));

  const questionOf = (pass: BatchPass): PassQuestion | undefined => {
    const place = placeOf(pass);
    if (place && inPlace(placeKey(place)) > 1) return 'twoPasses';
    if (pass.choice) return undefined;
    if (pass.candidates.length === 0) return 'noBooking';
    if (!place)
      return pass.candidates[0].differences.length > 0
        ? 'differs'
        : 'namesakes';
    if (place.otherHolders.length > 0) return 'otherHolder';
    if (pass.refusal) return 'refused';
    if (inSeat(seatKey(pass)) > 1) return 'sameSeat';
    return place.ticket?.barcode && place.ticket.barcodeWithheld.length === 0
      ? 'replaces'
      : undefined;
  };

  const doubtful: SortedBatch['doubtful'] = [];
  const ready = new Map<string, PlacedPass[]>();
  for (const pass of open) {
    const question = questionOf(pass);
    const place = placeOf(pass)!;
    if (question) doubtful.push({ pass, question });
    else
      ready.set(place.bookingId, [
        ...(ready.get(place.bookingId) ?? []),
        { pass, place },
      ]);
  }
  const issued = passes.filter(({ isDone }) => isDone).length;
  return {
    doubtful,
    ready: [...ready.values()],
    issued,
    leftOut: passes.length - open.length - issued,
  };
}

/** One booking's passes as a request. What the agency had typed on a ticket stays, unless the pass knows better. */
export function issueRequestOf(placed: PlacedPass[]): IssueTicketsDto {
  const tickets = placed.map(({ pass, place }): TicketInputDto => {
    const { itineraryItemId, travellerId, ticket } = place;
    const input = ticket ? inputOf(ticket) : { itineraryItemId, travellerId };
    return {
      ...withPassLeg(input, pass.leg, Boolean(ticket?.barcode)),
      barcodeId: pass.barcodeId,
      mismatchConfirmed: pass.choice !== undefined,
    };
  });
  return { bookingId: placed[0].place.bookingId, tickets };
}
