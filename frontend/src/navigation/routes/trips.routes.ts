import type { Area, Tab } from '../area';
import { UnbuiltScreen } from '../unbuilt-screen';

export type TripsParams = {
  Trip: { bookingId: string };
  Ticket: { bookingId: string; ticketId: string };
};

export const tripsTab: Tab = { screen: UnbuiltScreen };

export const tripsArea: Area<TripsParams> = {
  routes: {
    Trip: {
      path: 'trips/:bookingId',
      access: 'signed-in',
      screen: UnbuiltScreen,
    },
    Ticket: {
      path: 'trips/:bookingId/tickets/:ticketId',
      access: 'signed-in',
      screen: UnbuiltScreen,
      uninterrupted: true,
    },
  },
};
