import {
  BARCODE_LIMITS,
  MINUTE_MS,
  type AirportDelayDto,
  type IssueTicketsDto,
  type ItineraryInputDto,
  type PastedBarcodeDto,
  type ReadBarcodeDto,
  type ReadBarcodeListDto,
  type SaveAirportDelayDto,
  type StaffItineraryDto,
  type StaffTicketDto,
  type StaffTicketListDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { PickedPhoto } from '../device/photo-library';
import { RequestError } from '../request-error';
import { staffResource, type StaffResource } from '../staff/staff-service';

/** Sending 15 MB and reading 20 pages take far longer than an ordinary request, and a pasted code may wait behind them. */
const READING_TIMEOUT_MS = 3 * MINUTE_MS;

const itineraryRoutes = staffResource<StaffItineraryDto, ItineraryInputDto>(
  'itineraries',
);

/** An itinerary is addressed by its booking, and not by its own id. */
export function itineraryOf(
  bookingId: string,
): StaffResource<StaffItineraryDto, ItineraryInputDto> {
  return {
    ...itineraryRoutes,
    get: () => itineraryRoutes.get(bookingId),
    update: (_id, ...edit) => itineraryRoutes.update(bookingId, ...edit),
  };
}

export const airportDelays = staffResource<
  AirportDelayDto,
  SaveAirportDelayDto
>('airport-delays');

export async function saveAirportDelay(
  delay: SaveAirportDelayDto,
): Promise<void> {
  await apiClient.put('/staff/airport-delays', delay);
}

export async function fetchStaffTickets(
  bookingId: string,
): Promise<StaffTicketDto[]> {
  return (
    await apiClient.get<StaffTicketListDto>('/staff/tickets', {
      params: { bookingId },
    })
  ).data.items;
}

export async function issueTickets(request: IssueTicketsDto): Promise<void> {
  await apiClient.post('/staff/tickets', request);
}

export async function withdrawTicket({
  id,
  version,
}: StaffTicketDto): Promise<void> {
  await apiClient.post(`/staff/tickets/${id}/withdraw`, { version });
}

export async function readBarcodeFile({
  file,
  bytes,
}: PickedPhoto): Promise<ReadBarcodeDto[]> {
  if (bytes > BARCODE_LIMITS.bytes) throw new RequestError('too_large');
  const form = new FormData();
  form.append('file', file);
  const reply = await apiClient.postForm<ReadBarcodeListDto>(
    '/staff/barcodes',
    form,
    { timeout: READING_TIMEOUT_MS },
  );
  return reply.data.items;
}

export async function drawPastedBarcode(
  pasted: PastedBarcodeDto,
): Promise<ReadBarcodeDto[]> {
  return (
    await apiClient.post<ReadBarcodeListDto>('/staff/barcodes', pasted, {
      timeout: READING_TIMEOUT_MS,
    })
  ).data.items;
}
