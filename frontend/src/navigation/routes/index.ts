import type { NavigatorScreenParams } from '@react-navigation/native';
import type { TabName } from '../../hooks/use-navigation';
import { SignInScreen } from '../../screens/sign-in/sign-in-screen';
import type { Route } from '../area';
import { accountArea, type AccountParams } from './account.routes';
import { articlesArea, type ArticlesParams } from './articles.routes';
import { bookingArea, type BookingParams } from './booking.routes';
import { messagesArea, type MessagesParams } from './messages.routes';
import { searchArea, type SearchParams } from './search.routes';
import { staffArea, type StaffParams } from './staff.routes';
import { ticketingArea, type TicketingParams } from './ticketing.routes';
import { tripsArea, type TripsParams } from './trips.routes';

export type RootParams = {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  SignIn: undefined;
} & SearchParams &
  BookingParams &
  TripsParams &
  TicketingParams &
  ArticlesParams &
  MessagesParams &
  AccountParams &
  StaffParams;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation's way to type `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
/* eslint-enable */

export const AREAS = [
  searchArea,
  bookingArea,
  tripsArea,
  ticketingArea,
  articlesArea,
  messagesArea,
  accountArea,
  staffArea,
];

export const ROUTES: Record<string, Route> = Object.assign(
  {
    SignIn: {
      path: 'sign-in',
      access: 'public',
      screen: SignInScreen,
      uninterrupted: true,
    } satisfies Route,
  },
  ...AREAS.map((area) => area.routes),
);
