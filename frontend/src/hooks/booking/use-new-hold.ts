import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type BookingDto,
  type HoldSeatsDto,
  quoteTrip,
} from '@travel-booking/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  holdSeats,
  updateBooking,
} from '../../services/booking/booking-service';
import { fetchDepartureOffer } from '../../services/search/catalog-service';
import { saveDraft } from '../../stores/booking/booking-drafts.store';
import { optionsOf } from '../../utils/booking/trip-picks';
import { HOLDS_QUERY, showBooking } from './use-booking';

function isFor(hold: BookingDto, wanted: HoldSeatsDto): boolean {
  return (
    hold.departureId === wanted.departureId &&
    hold.adults === wanted.adults &&
    hold.children === wanted.children &&
    hold.infants === (wanted.infants ?? 0)
  );
}

/** A live hold keeps what was entered, and takes the trains and rooms that are on screen now. */
async function resume(
  hold: BookingDto,
  { options = {} }: HoldSeatsDto,
): Promise<BookingDto> {
  if (!Object.values(options).some(Boolean)) return hold;
  const offer = await fetchDepartureOffer(
    hold.departureId,
    options.returnDaysLater,
  );
  const { quote } = quoteTrip(offer, hold, options);
  if (!quote) return updateBooking(hold.id, { options });
  const roomCount = quote.rooms.length;
  return updateBooking(hold.id, {
    options: {
      ...optionsOf({ ...quote, returnDaysLater: offer.returnDaysLater }),
      ...(roomCount !== hold.rooms.length && { roomCount }),
    },
  });
}

/** Holds the seats once, however often it is retried. `seenYen` is the total that the person saw. */
export function useNewHold(
  wanted: HoldSeatsDto,
  seenYen: number | undefined,
  enabled: boolean,
): UseQueryResult<BookingDto> {
  const queryClient = useQueryClient();
  const [attempt] = useState(randomUUID);
  return useQuery({
    queryKey: ['new-hold', attempt],
    queryFn: async () => {
      const holds = await queryClient.fetchQuery({
        ...HOLDS_QUERY,
        staleTime: 0,
      });
      const live = holds.find((hold) => isFor(hold, wanted));
      const booking = await (live
        ? resume(live, wanted)
        : holdSeats(wanted, attempt));
      if (seenYen)
        saveDraft(booking.id, {
          news: { lostChoices: [], seenYen, heldYen: booking.totalYen },
        });
      await showBooking(queryClient, booking);
      return booking;
    },
    enabled,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}
