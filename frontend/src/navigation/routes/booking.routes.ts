import type { LegDirection } from '@travel-booking/contract';
import { lazy } from 'react';
import { BookScreen } from '../../screens/booking/book-screen';
import { BookingScreen } from '../../screens/booking/booking-screen';
import { CancelTripScreen } from '../../screens/booking/cancel-trip-screen';
import { TripTermsScreen } from '../../screens/booking/trip-terms-screen';
import { wipeBookingDrafts } from '../../stores/booking/booking-drafts.store';
import type { OptionParams } from '../../utils/search/product-params';
import type { Area } from '../area';

export type BookingParams = {
  Book: OptionParams & {
    productId: string;
    departureId: string;
    adults: number;
    children: number;
    infants?: number;
    rooms?: number;
    /** The total that the person saw. A hold at another says so. */
    totalYen?: number;
  };
  Booking: { bookingId: string };
  CancelTrip: { bookingId: string };
  TripTerms: { bookingId: string };
  ChangeTrip: {
    bookingId: string;
    /** The quote on screen, to which the payment page returns. */
    changeId?: string;
    /** Arrives with this way's timetable open. */
    leg?: LegDirection;
  };
};

export const bookingArea: Area<BookingParams> = {
  routes: {
    Book: {
      path: 'products/:productId/book',
      access: 'signed-in',
      screen: BookScreen,
      parse: {
        adults: Number,
        children: Number,
        infants: Number,
        rooms: Number,
        returnDaysLater: Number,
        totalYen: Number,
      },
    },
    Booking: {
      path: 'booking/:bookingId',
      access: 'signed-in',
      screen: BookingScreen,
    },
    TripTerms: {
      path: 'trips/:bookingId/terms',
      access: 'signed-in',
      uninterrupted: true,
      screen: TripTermsScreen,
    },
    CancelTrip: {
      path: 'trips/:bookingId/cancel',
      access: 'signed-in',
      screen: CancelTripScreen,
    },
    ChangeTrip: {
      path: 'trips/:bookingId/change',
      access: 'signed-in',
      screen: lazy(async () => ({
        default: (await import('../../screens/booking/change-trip-screen'))
          .ChangeTripScreen,
      })),
    },
  },
  wipe: wipeBookingDrafts,
};
