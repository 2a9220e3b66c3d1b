import type {
  DepartureOfferDto,
  LegChoiceDto,
  RoomChoiceDto,
} from '@travel-booking/contract';

/** A train from Tokyo to Kyoto, named by its id. */
export const leg = (
  id: string,
  departureTime: string,
  arrivalTime: string,
  more: Partial<LegChoiceDto> = {},
) =>
  ({
    id,
    serviceNumber: id,
    mode: 'rail',
    direction: 'outbound',
    travelClass: 'Reserved seat',
    fromName: 'Tokyo',
    toName: 'Kyoto',
    fromZone: 'Asia/Tokyo',
    toZone: 'Asia/Tokyo',
    date: '2027-02-06',
    day: 1,
    departureTime,
    arrivalTime,
    arrivalDayOffset: 0,
    stops: [],
    status: 'running',
    seatsLeft: null,
    isDefault: false,
    extraPerAdult: 0,
    extraPerChild: 0,
    ...more,
  }) as LegChoiceDto;

export const plan = (id: string, more: Partial<RoomChoiceDto> = {}) =>
  ({
    id,
    name: id,
    meals: 'room_only',
    sleeps: 2,
    roomsLeft: null,
    isDefault: false,
    extraPerAdult: 0,
    extraPerChild: 0,
    amountsByGuests: [],
    pictureIds: [],
    ...more,
  }) as RoomChoiceDto;

/** ¥30,000 for an adult and ¥20,000 for a child. */
export const offer = (more: Partial<DepartureOfferDto>) =>
  ({
    departure: {
      id: 'departure',
      date: '2027-02-06',
      pricePerAdult: 30_000,
      pricePerChild: 20_000,
      seatsTotal: 20,
      seatsHeld: 0,
      seatsSold: 0,
    },
    outboundLegs: [],
    returnLegs: [],
    roomPlans: [],
    infantsPerAdult: 1,
    returnWithinDays: 0,
    returnDaysLater: 0,
    ...more,
  }) as DepartureOfferDto;
