import { useQuery } from '@tanstack/react-query';
import type { BarcodeDto, TicketDto, TripDto } from '@travel-booking/contract';
import { fetchBarcode } from '../../services/trips/trips-service';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { syncTrips } from '../../stores/trips/trip-sync';
import { barcodeOf } from '../../utils/trips/trip-tickets';

export type BarcodeState =
  | { kind: 'none' }
  | { kind: 'ready'; barcode: BarcodeDto; png: Uint8Array<ArrayBuffer> }
  | { kind: 'missing'; changed: boolean; busy: boolean; retry: () => void };

/** The image is looked up by the ticket's own checksum, so a replaced one can never be shown. */
export function useBarcode(trip: TripDto, ticket: TicketDto): BarcodeState {
  const barcode = trip.status === 'cancelled' ? null : barcodeOf(ticket);
  const isSavedTrip = useSavedTrips((state) => state.trips.includes(trip));
  const saved = useSavedTrips(
    (state) => barcode && state.barcodes[barcode.sha256],
  );
  // A pass that has its barcode is not drawn again as a sync starts and ends.
  const syncing = useSavedTrips((state) => !saved && state.syncing);
  const fetched = useQuery({
    queryKey: ['barcode', barcode?.sha256],
    queryFn: () => fetchBarcode(ticket),
    enabled: Boolean(barcode) && !isSavedTrip,
    staleTime: Infinity,
  });

  if (!barcode) return { kind: 'none' };
  const png = saved?.png ?? fetched.data;
  if (png) return { kind: 'ready', barcode, png };
  return {
    kind: 'missing',
    changed: ticket.version > 1,
    busy: isSavedTrip ? syncing : fetched.isFetching,
    retry: () => void (isSavedTrip ? syncTrips() : fetched.refetch()),
  };
}
