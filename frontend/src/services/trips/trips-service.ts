import type {
  TicketDto,
  TripDto,
  TripGroup,
  TripListDto,
  TripSyncDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import { sha256Of } from './checksum';
import { RequestError } from '../request-error';

/** What a login portal or a proxy answers is a network failure, whatever it claims to be. */
function requireOurs(isOurs: boolean): void {
  if (!isOurs) throw new RequestError('network');
}

export interface LiveTrips {
  trips: TripDto[];
  etag: string | null;
  /** Left out when nothing has changed. */
  cancelledIds?: string[];
}

/** Every upcoming and in-travel trip; `known` itself when nothing has changed. */
export async function fetchLiveTrips(
  userId: string,
  known: LiveTrips,
): Promise<LiveTrips> {
  const { status, headers, data } = await apiClient.get<TripSyncDto | null>(
    '/trips',
    {
      headers: { 'If-None-Match': known.etag },
      validateStatus: (code) =>
        code === 200 || (code === 304 && known.etag !== null),
    },
  );
  if (status === 304) return known;
  requireOurs(data?.userId === userId);
  return { ...data!, etag: headers.etag ?? null };
}

export async function fetchTrip(bookingId: string): Promise<TripDto> {
  const { data } = await apiClient.get<TripDto | null>(
    `/bookings/${encodeURIComponent(bookingId)}`,
  );
  requireOurs(Array.isArray(data?.tickets));
  return data!;
}

export async function fetchTripList(
  status: TripGroup,
  cursor?: string,
): Promise<TripListDto> {
  const { data } = await apiClient.get<TripListDto | null>('/bookings', {
    params: { status, cursor },
  });
  requireOurs(Array.isArray(data?.items));
  return data!;
}

export async function fetchBarcode(
  ticket: TicketDto,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await apiClient.get<ArrayBuffer>(ticket.barcodeImageUrl!, {
    responseType: 'arraybuffer',
  });
  const png = new Uint8Array(data);
  requireOurs((await sha256Of(png)) === ticket.barcode?.sha256);
  return png;
}
