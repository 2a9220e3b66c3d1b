import {
  passLegFor,
  passMismatches,
  passSeat,
  placePass,
  takesTickets,
  type BoardingPassDto,
  type BoardingPassLegDto,
  type ItineraryItemDto,
  type PassMismatch,
  type ReadBarcodeDto,
  type StaffTicketDto,
  type TicketInputDto,
  type TravellerDto,
  type TripDto,
} from '@travel-booking/contract';

/** One traveller on one leg: the place for one ticket. */
export interface Slot {
  key: string;
  item: ItineraryItemDto;
  traveller: TravellerDto;
  party: TravellerDto[];
  ticket: StaffTicketDto | undefined;
}

export type DraftBarcode = Pick<
  ReadBarcodeDto,
  'id' | 'format' | 'barcodeImageUrl' | 'moduleSize' | 'boardingPass'
>;

/** A ticket that is ready on this screen and not yet issued. */
export interface TicketDraft {
  input: TicketInputDto;
  barcode: DraftBarcode | null;
}

/** A code, or one leg of a pass, that the agent has to place. */
export interface LooseCode {
  key: string;
  barcode: DraftBarcode;
  leg?: BoardingPassLegDto;
  travellerId: string | null;
  itineraryItemId: string | null;
}

export interface Drafts {
  bySlot: Record<string, TicketDraft>;
  loose: LooseCode[];
}

export const NO_DRAFTS: Drafts = { bySlot: {}, loose: [] };

type Party = Pick<TripDto, 'itinerary' | 'travellers'>;

export function slotsOf(
  { itinerary, travellers }: Party,
  tickets: StaffTicketDto[],
): Slot[] {
  return itinerary.filter(takesTickets).flatMap((item) =>
    travellers.map((traveller) => ({
      key: `${item.id}/${traveller.id}`,
      item,
      traveller,
      party: travellers,
      ticket: tickets.find(
        (each) =>
          each.itineraryItemId === item.id && each.travellerId === traveller.id,
      ),
    })),
  );
}

export function findSlot(
  slots: Slot[],
  {
    itineraryItemId,
    travellerId,
  }: Pick<LooseCode, 'itineraryItemId' | 'travellerId'>,
): Slot | undefined {
  return slots.find(
    ({ item, traveller }) =>
      item.id === itineraryItemId && traveller.id === travellerId,
  );
}

/** The slot's issued ticket as a draft, or an empty one. */
export function draftOf({ item, traveller, ticket }: Slot): TicketDraft {
  const place = { itineraryItemId: item.id, travellerId: traveller.id };
  if (!ticket)
    return {
      input: { ...place, airlineCode: item.carrierCode },
      barcode: null,
    };
  const {
    ticketNumber,
    reservationNumber,
    airlineCode,
    car,
    seat,
    collection,
    collectionJa,
  } = ticket;
  const { barcode, barcodeImageUrl, boardingPass } = ticket;
  // A link that came from the leg goes on following the leg.
  const checkInUrl =
    ticket.checkInUrl === item.checkInUrl ? null : ticket.checkInUrl;
  return {
    input: {
      ...place,
      ticketNumber,
      reservationNumber,
      airlineCode,
      car,
      seat,
      collection,
      collectionJa,
      checkInUrl,
    },
    barcode:
      barcode && barcodeImageUrl
        ? {
            ...barcode,
            barcodeImageUrl,
            boardingPass: boardingPass ?? undefined,
          }
        : null,
  };
}

/** Attaches a code. A boarding pass overwrites what it knows. */
export function withBarcode(
  { input }: TicketDraft,
  barcode: DraftBarcode,
  item: ItineraryItemDto,
): TicketDraft {
  const unconfirmed = { ...input, mismatchConfirmed: false };
  if (!barcode.boardingPass) return { input: unconfirmed, barcode };
  const leg = passLegFor(barcode.boardingPass, item);
  const isOtherReservation =
    Boolean(input.reservationNumber) &&
    input.reservationNumber !== leg.reservationNumber;
  return {
    barcode,
    input: {
      ...unconfirmed,
      airlineCode: leg.carrier,
      seat: passSeat(leg),
      reservationNumber: leg.reservationNumber,
      ticketNumber:
        leg.ticketNumber ?? (isOtherReservation ? null : input.ticketNumber),
    },
  };
}

export function placeCode(drafts: Drafts, code: LooseCode, slot: Slot): Drafts {
  const draft = withBarcode(
    drafts.bySlot[slot.key] ?? draftOf(slot),
    code.barcode,
    slot.item,
  );
  return {
    bySlot: { ...drafts.bySlot, [slot.key]: draft },
    loose: drafts.loose.filter(({ key }) => key !== code.key),
  };
}

/** Puts each leg of each pass with its traveller and flight, and leaves the rest loose. */
export function addBarcodes(
  drafts: Drafts,
  barcodes: ReadBarcodeDto[],
  trip: Party,
  slots: Slot[],
): Drafts {
  const codes = barcodes.flatMap((barcode): LooseCode[] => {
    const placements = barcode.boardingPass
      ? placePass(barcode.boardingPass, trip.travellers, trip.itinerary)
      : [{ travellerId: null, itineraryItemId: null }];
    return placements.map((placement, index) => ({
      ...placement,
      barcode,
      key: `${barcode.id}/${index}`,
    }));
  });
  const filled = new Set<string>();
  return codes.reduce((result, code) => {
    const slot = findSlot(slots, code);
    // Of two passes for one place in one file, only the agent can say which counts.
    if (!slot || filled.has(slot.key))
      return { ...result, loose: [...result.loose, code] };
    filled.add(slot.key);
    return placeCode(result, code, slot);
  }, drafts);
}

/** What was drafted or changed while the request was on its way stays. */
export function withoutIssued(drafts: Drafts, sent: Drafts['bySlot']): Drafts {
  const unsent = Object.entries(drafts.bySlot).filter(
    ([key, draft]) => sent[key] !== draft,
  );
  return { ...drafts, bySlot: Object.fromEntries(unsent) };
}

export function mismatchesOf(
  pass: BoardingPassDto | null | undefined,
  slot: Slot,
): PassMismatch[] {
  return pass ? passMismatches(pass, slot) : [];
}

export function needsConfirming(
  { input, barcode }: TicketDraft,
  slot: Slot,
): boolean {
  return (
    !input.mismatchConfirmed &&
    mismatchesOf(barcode?.boardingPass, slot).length > 0
  );
}

export function lacksNumber({
  ticketNumber,
  reservationNumber,
}: TicketInputDto): boolean {
  return !ticketNumber && !reservationNumber;
}
