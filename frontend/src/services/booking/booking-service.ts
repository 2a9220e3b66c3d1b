import type {
  BookingDto,
  BookingFileDto,
  CancellationQuoteDto,
  CheckoutDto,
  HeldAgainDto,
  HoldListDto,
  HoldSeatsDto,
  PastTravellerDto,
  PastTravellerListDto,
  PayDto,
  ReceiptQueryDto,
  RequestsInputDto,
  TravellerNameDto,
  UpdateBookingDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';

async function act<Reply = BookingDto>(
  bookingId: string,
  action: string,
  body?: object,
): Promise<Reply> {
  return (await apiClient.post<Reply>(`/bookings/${bookingId}/${action}`, body))
    .data;
}

export async function holdSeats(
  hold: HoldSeatsDto,
  idempotencyKey: string,
): Promise<BookingDto> {
  return (
    await apiClient.post<BookingDto>('/bookings', hold, {
      headers: { 'Idempotency-Key': idempotencyKey },
    })
  ).data;
}

export async function fetchHolds(): Promise<BookingDto[]> {
  return (await apiClient.get<HoldListDto>('/holds')).data.items;
}

export async function fetchPastTravellers(): Promise<PastTravellerDto[]> {
  return (await apiClient.get<PastTravellerListDto>('/past-travellers')).data
    .items;
}

export async function updateBooking(
  bookingId: string,
  changes: UpdateBookingDto,
): Promise<BookingDto> {
  return (await apiClient.patch<BookingDto>(`/bookings/${bookingId}`, changes))
    .data;
}

export async function correctName(
  bookingId: string,
  travellerId: string,
  name: TravellerNameDto,
): Promise<BookingDto> {
  return (
    await apiClient.patch<BookingDto>(
      `/bookings/${bookingId}/travellers/${travellerId}`,
      name,
    )
  ).data;
}

export async function saveRequests(
  bookingId: string,
  requests: RequestsInputDto,
): Promise<BookingDto> {
  return (
    await apiClient.patch<BookingDto>(
      `/bookings/${bookingId}/requests`,
      requests,
    )
  ).data;
}

export const releaseHold = (bookingId: string): Promise<BookingDto> =>
  act(bookingId, 'release');

export const holdAgain = (bookingId: string): Promise<HeldAgainDto> =>
  act(bookingId, 'hold-again');

export const openCheckout = (
  bookingId: string,
  payment: PayDto,
): Promise<CheckoutDto> => act(bookingId, 'pay', payment);

export const checkPayment = (bookingId: string): Promise<BookingDto> =>
  act(bookingId, 'check-payment');

export const cancelBooking = (
  bookingId: string,
  { feeYen, paidYen }: CancellationQuoteDto,
): Promise<BookingDto> => act(bookingId, 'cancel', { feeYen, paidYen });

export async function fetchCancellationQuote(
  bookingId: string,
): Promise<CancellationQuoteDto> {
  return (
    await apiClient.get<CancellationQuoteDto>(
      `/bookings/${bookingId}/cancellation`,
    )
  ).data;
}

export async function fetchReceipt(
  bookingId: string,
  params: ReceiptQueryDto,
): Promise<BookingFileDto> {
  return (
    await apiClient.get<BookingFileDto>(`/bookings/${bookingId}/receipt`, {
      params,
    })
  ).data;
}

export async function fetchCalendarFile(
  bookingId: string,
): Promise<BookingFileDto> {
  return (
    await apiClient.get<BookingFileDto>(`/bookings/${bookingId}/calendar`)
  ).data;
}
