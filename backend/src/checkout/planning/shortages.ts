import {
  CHOICE_FIELDS,
  type DepartureOfferDto,
} from '@travel-booking/contract';
import type { TripPlan } from '../../bookings/trip-plan';
import { StockShortage } from '../../catalog/holds/holds.service';
import type { StockNeeds } from '../../catalog/holds/seat-hold.entity';
import type { ApiError } from '../../common/api-error';
import { checkoutError } from '../checkout-error';
import { chosenIds } from './trip-planning';

/** The ids of what had too little left, or was off sale, when the offer was read. */
export function shortIds(
  { departure, outboundLegs, returnLegs, roomPlans }: DepartureOfferDto,
  { seats, claims }: StockNeeds,
): string[] {
  const left = new Map<string, number | null>([
    ...[...outboundLegs, ...returnLegs].map(
      ({ id, seatsLeft }) => [id, seatsLeft] as const,
    ),
    ...roomPlans.map(({ id, roomsLeft }) => [id, roomsLeft] as const),
  ]);
  const short = claims.filter(
    ({ id, quantity }) => quantity > (left.get(id) ?? Infinity),
  );
  return [
    ...(seats > departure.seatsLeft ? [departure.id] : []),
    ...short.map(({ id }) => id),
  ];
}

/** Names the choices among `ids`. Where it is only the departure's seats, it is `sold_out`. */
export function shortageError(
  code: 'sold_out' | 'choice_sold_out',
  plan: TripPlan,
  ids: string[],
): ApiError {
  const chosen = chosenIds(plan);
  const fields = CHOICE_FIELDS.filter((field) =>
    ids.some((id) => id === chosen[field]),
  ).map((field) => [`options.${field}`, 'sold_out']);
  return fields.length > 0
    ? checkoutError(code, Object.fromEntries(fields))
    : checkoutError('sold_out');
}

/** Takes more stock for a booking that stands: refuses what the offer lacks, and what has gone since it was read. */
export async function takeMore(
  offer: DepartureOfferDto,
  plan: TripPlan,
  excess: StockNeeds,
  take: () => Promise<void>,
): Promise<void> {
  const short = shortIds(offer, excess);
  if (short.length > 0) throw shortageError('choice_sold_out', plan, short);
  await take().catch((error: unknown) => {
    throw error instanceof StockShortage
      ? shortageError('choice_sold_out', plan, error.ids)
      : error;
  });
}
