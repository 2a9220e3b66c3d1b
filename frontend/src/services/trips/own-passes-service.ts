import type {
  AddedPassesDto,
  OwnPassPlaceDto,
  TicketDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { PickedPhoto } from '../device/photo-library';
import { postPassFile } from './pass-upload';

export function addOwnPasses(
  bookingId: string,
  file: PickedPhoto,
  place: OwnPassPlaceDto,
): Promise<AddedPassesDto> {
  return postPassFile(`/bookings/${bookingId}/passes`, file, place);
}

export async function removeOwnPass({
  bookingId,
  id,
}: TicketDto): Promise<void> {
  await apiClient.delete(`/bookings/${bookingId}/passes/${id}`);
}
