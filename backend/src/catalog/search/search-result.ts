import {
  priceRooms,
  type LegDirection,
  type ProductBasicsDto,
  type SearchResultDto,
  type TripFilterDto,
  type UnitPrices,
} from '@travel-booking/contract';
import type { CatalogCopy } from './copy/catalog-copy';
import { dateOf } from './copy/days';
import { print } from './copy/printed';
import type { Ride } from './rides';
import type { Trip } from './trip-pricing';

const ANYONE = { adults: 1, children: 0, infants: 0 };

/** In the first room, which is the fullest. */
export function unitPricesOf(trip: Trip): UnitPrices {
  const { product, position, out, back, stay } = trip;
  return priceRooms(
    product.fares.prices(position),
    [out?.offer ?? null, back?.offer ?? null],
    stay?.offer ?? null,
    [stay?.rooms[0] ?? ANYONE],
  )[0];
}

const NO_INN = print({ accommodation: null });
const NO_PLAN = print({ roomPlan: null, meals: null });

function printLeg(ride: Ride | undefined, trip: Trip): string {
  return ride
    ? `{${ride.service.printed},"day":${ride.day - trip.day + 1}}`
    : 'null';
}

/** What is not printed beforehand. None of it is text that staff wrote, so it is all ASCII. */
type Figures = Omit<
  SearchResultDto,
  | keyof ProductBasicsDto
  | 'destination'
  | 'accommodation'
  | 'roomPlan'
  | 'meals'
  | `${LegDirection}Leg`
>;

function figuresOf(
  trip: Trip,
  { rooms, returnDaysLater }: TripFilterDto,
): Figures {
  const { product, position, seats, out, back, stay, totalYen } = trip;
  const { pricePerAdult, pricePerChild } = unitPricesOf(trip);
  const fare = product.fares.prices(position);
  const roomsLeft = stay?.left ?? Infinity;
  return {
    departure: {
      id: seats.id,
      productId: product.id,
      date: dateOf(trip.day),
      pricePerAdult: fare.pricePerAdult,
      pricePerChild: fare.pricePerChild,
      seatsTotal: seats.seatsTotal,
      seatsHeld: seats.seatsHeld,
      seatsSold: seats.seatsSold,
      seatsLeft: seats.seatsLeft,
      stopped: seats.stopped,
    },
    options: {
      outboundLegId: out?.offer.leg.id,
      returnLegId: back?.offer.leg.id,
      roomPlanId: stay?.offer.plan.id,
      roomCount: stay && rooms,
      returnDaysLater: returnDaysLater || undefined,
    },
    roomCount: stay?.rooms.length ?? 0,
    pricePerAdult,
    pricePerChild,
    seatsLeft: Math.min(
      seats.seatsLeft,
      out?.left ?? Infinity,
      back?.left ?? Infinity,
    ),
    roomsLeft: roomsLeft < Infinity ? roomsLeft : null,
    totalYen,
  };
}

/** A `SearchResultDto`, for `bytesOf`. */
export function printResult(
  trip: Trip,
  { places }: CatalogCopy,
  filter: TripFilterDto,
): string {
  const { product, out, back, stay } = trip;
  const place = places.get(product.destinationId)!.printed;
  const inn = product.inn?.printed ?? NO_INN;
  const plan = stay?.offer.plan.printed ?? NO_PLAN;
  const legs = `"outboundLeg":${printLeg(out, trip)},"returnLeg":${printLeg(back, trip)}`;
  const figures = JSON.stringify(figuresOf(trip, filter)).slice(1, -1);
  return `{${product.printed},${place},${inn},${plan},${legs},${figures}}`;
}
