import { DateTime } from 'luxon';
import { dateInZone } from '../rules/calendar';
import type { ItineraryItemDto, StaffItineraryDto } from './itinerary.dto';
import type {
  ItineraryInputDto,
  ItineraryItemInputDto,
} from './save-itinerary.dto';

function clockTime(instant: string, zone: string): string {
  return DateTime.fromISO(instant, { zone }).toISOTime()!.slice(0, 5);
}

function toItemInput(item: ItineraryItemDto): ItineraryItemInputDto {
  const {
    bookingId: _bookingId,
    day: _day,
    delayStatus: _delayStatus,
    start,
    end,
    ...kept
  } = item;
  const endZone = item.endZone ?? item.startZone;
  return {
    ...kept,
    startDate: dateInZone(new Date(start), item.startZone),
    startTime: clockTime(start, item.startZone),
    endDate: end && dateInZone(new Date(end), endZone),
    endTime: end && clockTime(end, endZone),
  };
}

/** What an edit starts from: saving it unchanged changes nothing. */
export function toItineraryInput({
  items,
  contacts,
}: Pick<StaffItineraryDto, 'items' | 'contacts'>): ItineraryInputDto {
  return {
    items: items.map(toItemInput),
    contacts: contacts.map(
      ({ id: _id, bookingId: _bookingId, ...contact }) => contact,
    ),
  };
}
