import type {
  BookingMemberDto,
  CreateStaffBookingDto,
  StaffBookingDto,
  StaffCancelBookingDto,
  StaffRefundDto,
  WaiveFeeDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import { hasErrorCode } from '../request-error';
import type { OnceHeaders } from './send-once';
import { staffSource } from './staff-service';

export const staffBookings = {
  ...staffSource<StaffBookingDto>('bookings'),
  get: async (id: string): Promise<StaffBookingDto> =>
    (await apiClient.get<StaffBookingDto>(`/staff/bookings/${id}`)).data,
};

export const staffRefunds = staffSource<StaffRefundDto>('refunds');

export async function recordBooking(
  booking: CreateStaffBookingDto,
  headers: OnceHeaders,
): Promise<StaffBookingDto> {
  return (
    await apiClient.post<StaffBookingDto>('/staff/bookings', booking, {
      headers,
    })
  ).data;
}

export async function findMember(
  email: string,
): Promise<BookingMemberDto | null> {
  try {
    return (
      await apiClient.get<BookingMemberDto>('/staff/members', {
        params: { email },
      })
    ).data;
  } catch (failure) {
    if (hasErrorCode(failure, 'not_found')) return null;
    throw failure;
  }
}

export async function cancelAsAgent(
  bookingId: string,
  terms: StaffCancelBookingDto,
): Promise<void> {
  await apiClient.post(`/staff/bookings/${bookingId}/cancel`, terms);
}

export async function waiveFee(
  bookingId: string,
  waiver: WaiveFeeDto,
  headers: OnceHeaders,
): Promise<void> {
  await apiClient.post(`/staff/bookings/${bookingId}/waive-fee`, waiver, {
    headers,
  });
}

/** Records a refund made by hand, or asks the payment service again. */
export async function settleRefund({
  id,
  method,
}: StaffRefundDto): Promise<StaffRefundDto> {
  const step = method === 'elsewhere' ? 'complete' : 'retry';
  return (await apiClient.post<StaffRefundDto>(`/staff/refunds/${id}/${step}`))
    .data;
}
