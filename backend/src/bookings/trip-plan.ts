import {
  dateOfTripDay,
  partySize,
  type BookedLegDto,
  type BookedProductDto,
  type BookedRoomDto,
  type BookedRoomPlanDto,
  type HistoryLinesDto,
  type LegDirection,
  type RoomParty,
  type TravellerDto,
} from '@travel-booking/contract';
import type {
  AllotmentClaim,
  StockNeeds,
} from '../catalog/holds/seat-hold.entity';

/** The party, its rooms and its runs, priced: all of a booking that can be chosen again. */
export interface TripPlan extends RoomParty {
  rooms: BookedRoomDto[];
  totalYen: number;
  outboundLeg: BookedLegDto | null;
  returnLeg: BookedLegDto | null;
  roomPlan: BookedRoomPlanDto | null;
  returnDaysLater: number;
}

/** The parts of a person's price. */
export type PricePart = 'departure' | 'outboundLeg' | 'returnLeg' | 'roomPlan';

/** For someone added later: by how much that day's prices differed from those that the booking keeps. */
export type PriceDifferences = Partial<Record<PricePart, number>>;

/** A traveller's row, as a quote keeps it. */
export interface PartyMember extends Omit<TravellerDto, 'givenName'> {
  position: number;
  ticketName: string;
  priceDifferences: PriceDifferences;
}

export type InfantTerms = Pick<
  BookedProductDto,
  'infantAgeLimit' | 'infantsPerAdult'
>;

/** A quoted change: the paid booking as it would be. */
export interface OpenChange {
  id: string;
  /** The hold on what the plan needs beyond the booking's own stock. */
  holdId: string;
  plan: TripPlan;
  travellers: PartyMember[];
  infantTerms: InfantTerms;
  /** The legs that become another run, or get other stations. */
  changedLegs: LegDirection[];
  /** The booking's cancelled runs, which its price takes for granted. */
  cancelledLegs: LegDirection[];
  /** Whether it touches more than the return leg. */
  changesOutset: boolean;
  feePercent: number;
  feeYen: number;
  /** Negative for a refund. */
  dueYen: number;
  byAgent: boolean;
  settledByAgent: boolean;
  voidedTickets: number;
  lines: HistoryLinesDto;
}

/** Judged by the clock, so it never waits for the sweep. */
export function liveChange(
  booking: { openChange: OpenChange | null; changeExpiresAt: Date | null },
  now: Date,
): OpenChange | null {
  const { openChange, changeExpiresAt } = booking;
  return changeExpiresAt && changeExpiresAt > now ? openChange : null;
}

/** What an edit of the itinerary may move. */
export interface Arrangement extends Pick<
  TripPlan,
  'outboundLeg' | 'returnLeg'
> {
  departureDate: string;
  product: BookedProductDto;
}

/** The departure that a plan is for. */
export interface PlannedDeparture {
  departureId: string;
  departureDate: string;
  product: Pick<BookedProductDto, 'nights' | 'checkInDay'>;
}

export function stockNeeds(
  { departureId, departureDate, product }: PlannedDeparture,
  plan: TripPlan,
): StockNeeds {
  const { outboundLeg, returnLeg, roomPlan, rooms } = plan;
  const seats = partySize(plan);
  const runs = [outboundLeg, returnLeg].flatMap((leg): AllotmentClaim[] =>
    leg && !leg.replaced
      ? [{ kind: 'leg', id: leg.id, date: leg.date, quantity: seats }]
      : [],
  );
  const nights = roomPlan
    ? Array.from({ length: product.nights }, (_, night): AllotmentClaim => ({
        kind: 'room',
        id: roomPlan.id,
        date: dateOfTripDay(departureDate, product.checkInDay + night),
        quantity: rooms.length,
      }))
    : [];
  return { departureId, seats, claims: [...runs, ...nights] };
}
