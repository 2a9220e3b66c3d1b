import type {
  CorrectBookingDto,
  StaffBookingDto,
  StaffRecordDto,
} from '@travel-booking/contract';
import { same } from '../../utils/staff/merge-edits';
import { apiClient } from '../api-client';
import { hasErrorCode, RequestError } from '../request-error';
import { staffBookings } from './staff-bookings-service';
import { staffResource, type StaffResource } from './staff-service';

/** What an agent may correct on a booking, as a record whose version is the time of its last change. */
export interface BookingDetails extends StaffRecordDto {
  booking: StaffBookingDto;
}

export function correctionOf({
  booking: { member, contact, travellers },
}: BookingDetails): CorrectBookingDto {
  return {
    email: member.email,
    contact: { email: contact?.email ?? '', phone: contact?.phone ?? '' },
    travellers: travellers.map(({ id, nameLatin, familyName, birthDate }) => ({
      id,
      nameLatin,
      familyName,
      birthDate,
    })),
  };
}

/** Only what was edited is sent, so that the member's own corrections in the meantime stand. */
function editsOf(
  opened: BookingDetails,
  { email, contact, travellers = [] }: CorrectBookingDto,
): CorrectBookingDto {
  const before = correctionOf(opened);
  return {
    email: email === before.email ? undefined : email,
    contact: same(contact, before.contact) ? undefined : contact,
    travellers: travellers.map((one) =>
      before.travellers?.some((was) => same(was, one)) ? { id: one.id } : one,
    ),
    updatedAt: opened.booking.updatedAt,
  };
}

/** For one form, whose versions it remembers. */
export function bookingDetails(): StaffResource<
  BookingDetails,
  CorrectBookingDto
> {
  const versions = new Map<number, BookingDetails>();
  const asRecord = (booking: StaffBookingDto): BookingDetails => {
    const { id, updatedBy, updatedAt } = booking;
    const version = updatedAt ? Date.parse(updatedAt) : 0;
    const record = {
      id,
      version,
      updatedBy: updatedBy ?? '',
      updatedAt: updatedAt ?? '',
      booking,
    };
    versions.set(version, record);
    return record;
  };
  return {
    ...staffResource<BookingDetails, CorrectBookingDto>('booking-details'),
    get: async (id) => asRecord(await staffBookings.get(id)),
    update: async (id, { version, ...typed }, headers) => {
      try {
        const edits = editsOf(versions.get(version)!, typed);
        return asRecord(
          (
            await apiClient.patch<StaffBookingDto>(
              `/staff/bookings/${id}`,
              edits,
              { headers },
            )
          ).data,
        );
      } catch (failure) {
        throw hasErrorCode(failure, 'booking_changed')
          ? new RequestError('edit_conflict', failure.status)
          : failure;
      }
    },
  };
}
