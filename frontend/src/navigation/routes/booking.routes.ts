import type { Area } from '../area';
import { UnbuiltScreen } from '../unbuilt-screen';

export type BookingParams = {
  Book: {
    productId: string;
    departureId: string;
    adults: number;
    children: number;
  };
  Booking: { bookingId: string };
  CancelTrip: { bookingId: string };
};

export const bookingArea: Area<BookingParams> = {
  routes: {
    Book: {
      path: 'products/:productId/book',
      access: 'signed-in',
      screen: UnbuiltScreen,
      parse: { adults: Number, children: Number },
    },
    Booking: {
      path: 'booking/:bookingId',
      access: 'signed-in',
      screen: UnbuiltScreen,
    },
    CancelTrip: {
      path: 'trips/:bookingId/cancel',
      access: 'signed-in',
      screen: UnbuiltScreen,
    },
  },
};
