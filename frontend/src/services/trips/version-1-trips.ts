import {
  dateOfTripDay,
  type BookingDto,
  type TicketDto,
  type TripDto,
} from '@travel-booking/contract';

// What version 1 saved lacks the fields that are filled in here, whatever the types say.

type Leg = BookingDto['options']['outboundLeg'];

function upgradeBooking(old: BookingDto): BookingDto {
  const { adults, children, pricePerAdult, pricePerChild, totalYen, options } =
    old;
  const dated = (leg: Leg): Leg =>
    leg && ({ ...leg, date: dateOfTripDay(old.departureDate, leg.day) } as Leg);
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
    checkingPayment: false,
  } as BookingDto;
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

function upgradeTrip(old: TripDto): TripDto {
  return {
    ...old,
    ...upgradeBooking(old),
    tickets: old.tickets.map(upgradeTicket),
    withdrawnTickets: [],
  };
}

/** A record's data as version 2 holds it: a list of bookings, a trip, or the time of the last sync. */
export function fromVersion1(key: string, data: unknown): unknown {
  if (key.startsWith('list_'))
    return (data as BookingDto[]).map(upgradeBooking);
  return key === 'synced-at' ? data : upgradeTrip(data as TripDto);
}
