import {
  type AirportDelayDto,
  type IssueTicketsDto,
  type ItineraryInputDto,
  type PassMatchDto,
  type PassMatchListDto,
  type PastedBarcodeDto,
  type ReadBarcodeDto,
  type ReadBarcodeListDto,
  type SaveAirportDelayDto,
  type StaffItineraryDto,
  type StaffTicketDto,
  type StaffTicketListDto,
  type TicketQueueCountDto,
  type TicketQueueEntryDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { PickedPhoto } from '../device/photo-library';
import type { OnceHeaders } from '../staff/send-once';
import {
  staffResource,
  staffSource,
  type StaffResource,
} from '../staff/staff-service';
import { postPassFile, READING_TIMEOUT_MS } from '../trips/pass-upload';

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
  headers: OnceHeaders,
): Promise<AirportDelayDto> {
  return (
    await apiClient.put<AirportDelayDto>('/staff/airport-delays', delay, {
      headers,
    })
  ).data;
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

export async function issueTickets(
  request: IssueTicketsDto,
  headers: OnceHeaders,
): Promise<void> {
  await apiClient.post('/staff/tickets', request, { headers });
}

export async function withdrawTicket(
  { id, version }: StaffTicketDto,
  headers: OnceHeaders,
): Promise<void> {
  await apiClient.post(
    `/staff/tickets/${id}/withdraw`,
    { version },
    { headers },
  );
}

export const ticketQueue =
  staffSource<TicketQueueEntryDto>('ticket-desk/queue');

export async function countTicketQueue(): Promise<number> {
  return (await apiClient.get<TicketQueueCountDto>('/staff/ticket-desk/count'))
    .data.count;
}

export async function matchPasses(
  barcodeIds: string[],
): Promise<PassMatchDto[]> {
  const barcodes = barcodeIds.map((id) => ({ id }));
  return (
    await apiClient.post<PassMatchListDto>('/staff/ticket-desk/matches', {
      barcodes,
    })
  ).data.items;
}

export async function readBarcodeFile(
  file: PickedPhoto,
): Promise<ReadBarcodeDto[]> {
  return (await postPassFile<ReadBarcodeListDto>('/staff/barcodes', file))
    .items;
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
