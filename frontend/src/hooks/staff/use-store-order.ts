import type { UseQueryResult } from '@tanstack/react-query';
import {
  type CreateStaffBookingDto,
  type DepartureOfferDto,
  type FieldProblems,
  quoteTrip,
  type RoomChoiceDto,
  type RoomParty,
  type TripQuote,
} from '@travel-booking/contract';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import {
  type SleepingPlan,
  sleepingPlan,
} from '../../utils/staff/sleeping-plan';
import { useDepartureOffer } from '../search/use-catalog';

/** What follows from a store booking's form as it is filled in now. */
export interface StoreOrder extends SleepingPlan {
  party: RoomParty;
  offer: UseQueryResult<DepartureOfferDto>;
  roomPlan: RoomChoiceDto | undefined;
  /** Undefined until a departure has loaded, and while there are problems. */
  quote: TripQuote | undefined;
  problems: FieldProblems;
}

export function useStoreOrder({
  control,
}: UseFormReturn<CreateStaffBookingDto>): StoreOrder {
  const [departureId, adults, children, infants = 0, options = {}, travellers] =
    useWatch({
      control,
      name: [
        'departureId',
        'adults',
        'children',
        'infants',
        'options',
        'travellers',
      ],
    });
  const party = { adults, children, infants };
  const offer = useDepartureOffer(
    departureId || undefined,
    options.returnDaysLater,
  );
  const roomPlan = offer.data?.roomPlans.find(({ id, isDefault }) =>
    options.roomPlanId ? id === options.roomPlanId : isDefault,
  );
  const sleeping = sleepingPlan(
    party,
    roomPlan?.sleeps,
    options.roomCount,
    travellers.map(({ room }) => room),
  );
  const { quote, problems = {} } = offer.data
    ? quoteTrip(offer.data, party, options, sleeping.rooms)
    : {};
  return { ...sleeping, party, offer, roomPlan, quote, problems };
}
