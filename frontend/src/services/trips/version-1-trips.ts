import {
  dateOfTripDay,
  type BookedLegDto,
  type BookingDto,
  type PaymentDto,
  type TicketDto,
  type TripDto,
} from '@travel-booking/contract';

// The fields that version 1 saved. Any other that a DTO gains fails to compile until it is filled in here.
type OldBooking = Pick<
  BookingDto,
  | 'id'
  | 'number'
  | 'userId'
  | 'productId'
  | 'departureId'
  | 'channel'
  | 'status'
  | 'adults'
  | 'children'
  | 'basePricePerAdult'
  | 'basePricePerChild'
  | 'pricePerAdult'
  | 'pricePerChild'
  | 'totalYen'
  | 'holdExpiresAt'
  | 'holdSecondsLeft'
  | 'departureDate'
  | 'startsAt'
  | 'endsAt'
  | 'timeZone'
  | 'product'
  | 'options'
  | 'terms'
  | 'travellers'
  | 'contact'
  | 'payment'
  | 'refunds'
  | 'cancellation'
  | 'createdBy'
  | 'createdAt'
>;
type OldTrip = OldBooking &
  Pick<
    TripDto,
    | 'itinerary'
    | 'accommodations'
    | 'tickets'
    | 'contacts'
    | 'coupons'
    | 'laterCoupons'
    | 'companion'
  >;

function upgradePayment({ payment, refunds }: OldBooking): PaymentDto | null {
  if (!payment) return null;
  const returned = refunds.filter(
    ({ paymentId, status }) =>
      paymentId === payment.id && status === 'succeeded',
  );
  return {
    ...payment,
    refundedYen: returned.reduce((sum, { amountYen }) => sum + amountYen, 0),
  };
}

function upgradeBooking(old: OldBooking): BookingDto {
  const { adults, children, pricePerAdult, pricePerChild, totalYen, options } =
    old;
  const dated = (leg: BookedLegDto | null): BookedLegDto | null =>
    leg && { ...leg, date: dateOfTripDay(old.departureDate, leg.day) };
  return {
    ...old,
    infants: 0,
    rooms: [
      {
        adults,
        children,
        infants: 0,
        pricePerAdult,
        pricePerChild,
        adjustmentYen: 0,
        totalYen,
      },
    ],
    travellers: old.travellers.map((traveller, index) => ({
      ...traveller,
      kind: index < adults ? 'adult' : 'child',
      room: 0,
    })),
    product: {
      ...old.product,
      accommodationName: null,
      accommodationNameJa: null,
      paidOnSpot: null,
      paidOnSpotJa: null,
      infantAgeLimit: 0,
      infantsPerAdult: 0,
      ticketDelivery: 'app',
      ticketDaysBefore: null,
    },
    options: {
      ...options,
      outboundLeg: dated(options.outboundLeg),
      returnLeg: dated(options.returnLeg),
      roomPlan: options.roomPlan && {
        ...options.roomPlan,
        amountsByGuests: [],
      },
      returnDaysLater: 0,
      arrivalTime: null,
    },
    cancelledLegs: [],
    feesYen: old.cancellation?.feeYen ?? 0,
    history: [],
    payment: upgradePayment(old),
    checkingPayment: false,
  };
}

function upgradeTicket(old: TicketDto): TicketDto {
  return {
    ...old,
    cabin: null,
    sequenceNumber: null,
    gate: null,
    boardingTime: null,
    boardingGroup: null,
    deadlineMinutes: null,
    barcodeWithheld: [],
    addedByMember: false,
  };
}

function upgradeTrip(old: OldTrip): TripDto {
  return {
    ...old,
    ...upgradeBooking(old),
    tickets: old.tickets.map(upgradeTicket),
    withdrawnTickets: [],
    openChange: null,
    statement: null,
  };
}

/** A record's data as version 2 holds it: a list of bookings, a trip, or the time of the last sync. */
export function fromVersion1(key: string, data: unknown): unknown {
  if (key.startsWith('list_'))
    return (data as OldBooking[]).map(upgradeBooking);
  return key === 'synced-at' ? data : upgradeTrip(data as OldTrip);
}
