import { useTripSync } from '../../hooks/trips/use-trip-sync';
import { TicketScreen } from '../../screens/trips/ticket-screen';
import { TripScreen, type TripTab } from '../../screens/trips/trip-screen';
import { TripsScreen } from '../../screens/trips/trips-screen';
import { wipeSavedTrips } from '../../stores/trips/saved-trips.store';
import type { Area, Tab } from '../area';

export type TripsParams = {
  Trip: { bookingId: string; tab?: TripTab };
  Ticket: { bookingId: string; ticketId: string };
};

export const tripsTab: Tab = { screen: TripsScreen };

export const tripsArea: Area<TripsParams> = {
  routes: {
    Trip: { path: 'trips/:bookingId', access: 'signed-in', screen: TripScreen },
    Ticket: {
      path: 'trips/:bookingId/tickets/:ticketId',
      access: 'signed-in',
      screen: TicketScreen,
      uninterrupted: true,
    },
  },
  useBackground: useTripSync,
  wipe: wipeSavedTrips,
};
