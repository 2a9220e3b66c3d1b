import {
  passLegFor,
  passSeat,
  placePass,
  takesTickets,
  type BoardingPassLegDto,
  type ItineraryItemDto,
  type OtherHolderDto,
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
  'id' | 'sha256' | 'format' | 'barcodeImageUrl' | 'moduleSize' | 'boardingPass'
>;

/** A ticket that is ready on this screen and not yet issued. */
export interface TicketDraft {
  input: TicketInputDto;
  barcode: DraftBarcode | null;
  /** The ticket as it stood when the draft began. */
  base: Omit<TicketDraft, 'base'>;
  /** What the server found in other bookings, each for the value that was sent. */
  otherHolders?: (OtherHolderDto & { value: string | null | undefined })[];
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

const TYPED_FIELDS = [
  'ticketNumber',
  'reservationNumber',
  'airlineCode',
  'car',
  'seat',
  'gate',
  'boardingTime',
  'boardingGroup',
  'deadlineMinutes',
  'collection',
  'collectionJa',
] as const;

/** What reissues a ticket as it stands. A link that came from the leg goes on following the leg. */
export function inputOf(ticket: StaffTicketDto): TicketInputDto {
  const { itineraryItemId, travellerId, version, ownCheckInUrl } = ticket;
  const typed = Object.fromEntries(
    TYPED_FIELDS.map((field) => [field, ticket[field]]),
  );
  return {
    ...typed,
    itineraryItemId,
    travellerId,
    version,
    checkInUrl: ownCheckInUrl,
  };
}

/** The slot's issued ticket as a draft, or an empty one. */
export function draftOf({ item, traveller, ticket }: Slot): TicketDraft {
  const { barcode, barcodeImageUrl, boardingPass } = ticket ?? {};
  const base = {
    input: ticket
      ? inputOf(ticket)
      : {
          itineraryItemId: item.id,
          travellerId: traveller.id,
          airlineCode: item.carrierCode,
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
  return { ...base, base };
}

/** Only the agent's own changes, laid over the ticket as it now stands. */
export function rebased(
  { input, barcode, base }: TicketDraft,
  slot: Slot,
): TicketDraft {
  const standing = draftOf(slot);
  if (!slot.ticket)
    return {
      ...standing,
      input: { ...input, version: undefined },
      barcode: barcode === base.barcode ? null : barcode,
    };
  const changed = ([...TYPED_FIELDS, 'checkInUrl'] as const).filter(
    (field) => (input[field] ?? null) !== (base.input[field] ?? null),
  );
  return {
    ...standing,
    input: {
      ...standing.input,
      ...Object.fromEntries(changed.map((field) => [field, input[field]])),
    },
    barcode: barcode === base.barcode ? standing.barcode : barcode,
  };
}

/** A boarding pass overwrites what it knows. The gate and time of a pass that it replaces go too. */
export function withPassLeg(
  input: TicketInputDto,
  leg: BoardingPassLegDto,
  replacesPass: boolean,
): TicketInputDto {
  const isOtherReservation =
    Boolean(input.reservationNumber) &&
    input.reservationNumber !== leg.reservationNumber;
  return {
    ...input,
    ...(replacesPass && {
      gate: null,
      boardingTime: null,
      boardingGroup: null,
    }),
    airlineCode: leg.carrier,
    seat: passSeat(leg),
    reservationNumber: leg.reservationNumber,
    ticketNumber:
      leg.ticketNumber ?? (isOtherReservation ? null : input.ticketNumber),
  };
}

export function withBarcode(
  draft: TicketDraft,
  barcode: DraftBarcode,
  item: ItineraryItemDto,
): TicketDraft {
  const input = { ...draft.input, mismatchConfirmed: false };
  const leg = barcode.boardingPass && passLegFor(barcode.boardingPass, item);
  return {
    ...draft,
    barcode,
    input: leg ? withPassLeg(input, leg, draft.barcode !== null) : input,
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

export function lacksNumber({
  ticketNumber,
  reservationNumber,
}: TicketInputDto): boolean {
  return !ticketNumber && !reservationNumber;
}
