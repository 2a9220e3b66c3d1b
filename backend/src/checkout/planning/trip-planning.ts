import {
  boardedLeg,
  partyTotal,
  quoteTrip,
  roomProblems,
  type BookedLegDto,
  type BookedRoomPlanDto,
  type ChoiceExtra,
  type DepartureOfferDto,
  type LegChoiceDto,
  type LegDirection,
  type RoomChoiceDto,
  type RoomParty,
  type TripOptionsDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { InfantTerms, TripPlan } from '../../bookings/trip-plan';
import { invalidInput } from '../../common/api-error';
import { checkoutError } from '../checkout-error';

export interface Wishes {
  party: RoomParty;
  options: TripOptionsDto;
  rooms?: RoomParty[];
}

export interface Rewishes extends Wishes {
  /** The rooms to use where none are stated, if the plan has beds for them. */
  roomsAsTheyAre: RoomParty[];
  infantTerms: InfantTerms;
  /** In these directions no other choice costs more than the booked one. */
  freeLegs?: LegDirection[];
}

function bookedLeg(choice: LegChoiceDto): BookedLegDto {
  const { stops: _stops, status: _status, seatsLeft: _left, ...leg } = choice;
  return leg;
}

function bookedPlan(choice: RoomChoiceDto): BookedRoomPlanDto {
  const { pictureIds: _pictures, roomsLeft: _left, ...plan } = choice;
  return plan;
}

/** At the offer's prices, whatever is left of it. Refuses wishes that make no trip. */
export function planTrip(
  offer: DepartureOfferDto,
  { party, options, rooms }: Wishes,
): TripPlan {
  const { quote, problems } = quoteTrip(offer, party, options, rooms);
  if (!quote)
    throw Object.values(problems).includes('legs_overlap')
      ? checkoutError('legs_overlap', problems)
      : invalidInput(problems);
  const { outboundLeg, returnLeg, roomPlan, totalYen } = quote;
  return {
    adults: party.adults,
    children: party.children,
    infants: party.infants,
    rooms: quote.rooms.map((room) => ({
      ...room,
      adjustmentYen: 0,
      totalYen: partyTotal(room, room),
    })),
    totalYen,
    outboundLeg: outboundLeg && bookedLeg(outboundLeg),
    returnLeg: returnLeg && bookedLeg(returnLeg),
    roomPlan: roomPlan && bookedPlan(roomPlan),
    returnDaysLater: offer.returnDaysLater,
  };
}

/** The choices that a booking has, and over them those that `options` states. */
export function chosenIds(
  { outboundLeg, returnLeg, roomPlan, returnDaysLater }: TripPlan,
  options: TripOptionsDto = {},
): TripOptionsDto {
  return {
    outboundLegId: options.outboundLegId ?? outboundLeg?.id,
    returnLegId: options.returnLegId ?? returnLeg?.id,
    roomPlanId: options.roomPlanId ?? roomPlan?.id,
    returnDaysLater: options.returnDaysLater ?? returnDaysLater,
  };
}

/** Whether `options` leave the run and its stations as they are. */
export function keepsLeg(
  plan: TripPlan,
  direction: LegDirection,
  options: TripOptionsDto,
): boolean {
  const leg = plan[`${direction}Leg`];
  const pairs = [
    [options[`${direction}LegId`], leg?.id],
    [options[`${direction}From`], leg?.fromName],
    [options[`${direction}To`], leg?.toName],
    direction === 'return'
      ? [options.returnDaysLater, plan.returnDaysLater]
      : [],
  ];
  return pairs.every(([asked, booked]) => (asked ?? booked) === booked);
}

/** Where the party gets on and off now, as far as `choice` stops there. */
export function sameStations(
  booked: BookedLegDto,
  choice: LegChoiceDto,
): TripOptionsDto {
  const ridden = boardedLeg(choice, booked.fromName, booked.toName);
  return {
    [`${booked.direction}From`]: ridden.fromName,
    [`${booked.direction}To`]: ridden.toName,
  };
}

function extrasFor(
  choice: LegChoiceDto,
  booked: BookedLegDto,
  isFree: boolean,
): ChoiceExtra {
  const extra = (field: keyof ChoiceExtra): number => {
    if (choice.id === booked.id) return booked[field];
    return isFree ? Math.min(choice[field], booked[field]) : choice[field];
  };
  return {
    extraPerAdult: extra('extraPerAdult'),
    extraPerChild: extra('extraPerChild'),
  };
}

function legsOffered(
  booking: Booking,
  offer: DepartureOfferDto,
  direction: LegDirection,
  { options, freeLegs = [] }: Rewishes,
): { legs: LegChoiceDto[]; stations: TripOptionsDto } {
  const booked = booking[`${direction}Leg`];
  if (keepsLeg(booking, direction, options)) {
    const kept = { stops: [], status: 'running' as const, seatsLeft: null };
    return { legs: booked ? [{ ...booked, ...kept }] : [], stations: {} };
  }
  const [choice] = offer[`${direction}Legs`];
  if (!choice || !booked)
    return { legs: offer[`${direction}Legs`], stations: {} };
  const isFree = freeLegs.includes(direction);
  return {
    legs: [{ ...choice, ...extrasFor(choice, booked, isFree) }],
    stations: sameStations(booked, choice),
  };
}

function plansOffered(
  { roomPlan }: Booking,
  offer: DepartureOfferDto,
  { roomPlanId = roomPlan?.id }: TripOptionsDto,
): RoomChoiceDto[] {
  if (roomPlanId !== roomPlan?.id) return offer.roomPlans;
  return roomPlan
    ? [{ ...roomPlan, pictureIds: [], blockId: roomPlan.id, roomsLeft: null }]
    : [];
}

/**
 * A booking with other choices or another party. What stays keeps its price, and a new choice has today's.
 * `offer` is narrowed to `chosenIds(booking, wishes.options)`.
 */
export function replanTrip(
  booking: Booking,
  offer: DepartureOfferDto,
  wishes: Rewishes,
): TripPlan {
  const { party, options, roomsAsTheyAre, infantTerms } = wishes;
  const out = legsOffered(booking, offer, 'outbound', wishes);
  const back = legsOffered(booking, offer, 'return', wishes);
  const roomPlans = plansOffered(booking, offer, options);
  const keepsReturn = keepsLeg(booking, 'return', options);
  const asBooked: DepartureOfferDto = {
    ...offer,
    departure: {
      ...offer.departure,
      pricePerAdult: booking.basePricePerAdult,
      pricePerChild: booking.basePricePerChild,
    },
    outboundLegs: out.legs,
    returnLegs: back.legs,
    roomPlans,
    infantsPerAdult: infantTerms.infantsPerAdult,
    ...(keepsReturn && {
      returnDaysLater: booking.returnDaysLater,
      returnWithinDays: booking.returnDaysLater,
    }),
  };
  const roomsStillFit =
    options.roomCount === undefined &&
    Object.keys(roomProblems(roomsAsTheyAre, party, roomPlans[0]?.sleeps))
      .length === 0;
  const stated = Object.entries(options).filter(([, value]) => value != null);
  return planTrip(asBooked, {
    party,
    options: {
      ...out.stations,
      ...back.stations,
      ...Object.fromEntries(stated),
      ...chosenIds(booking, options),
    },
    rooms: wishes.rooms ?? (roomsStillFit ? roomsAsTheyAre : undefined),
  });
}
