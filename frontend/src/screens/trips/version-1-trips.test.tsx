import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderScreen } from '../../../test/render';
import {
  dropConnection,
  network,
  resetDevice,
  restartApp,
  setTime,
} from '../../../test/trips-device';
import { tripFiles } from '../../services/device/trip-files';
import { queryClient } from '../../services/query-client';
import { useSession } from '../../stores/session.store';
import {
  openSavedTrips,
  useSavedTrips,
} from '../../stores/trips/saved-trips.store';
import { TicketScreen } from './ticket-screen';
import { TripScreen } from './trip-screen';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

const FIXTURE = join(__dirname, '../../../test/fixtures/saved-trips-v1');
const user = { id: '698eb93b-a2b4-4c57-8ac8-1e14eaf50e22', role: 'member' };
const liveTrip = () => useSavedTrips.getState().trips[0];

afterAll(() => queryClient.clear());
beforeEach(async () => {
  await resetDevice();
  setTime('2027-01-06T07:00:00Z');
  onlineManager.setOnline(false);
  network.intercept = dropConnection;
  for (const name of readdirSync(FIXTURE))
    await tripFiles.write(
      name,
      new Uint8Array(readFileSync(join(FIXTURE, name))),
    );
  useSession.setState({ user });
  await restartApp();
});

it('gives trips that version 1 saved their rooms, travellers’ kinds and dated legs', async () => {
  const trip = liveTrip();
  expect(trip).toMatchObject({
    infants: 0,
    rooms: [{ adults: trip.adults, children: trip.children, totalYen: 68_800 }],
    travellers: [{ kind: 'adult', room: 0 }, { room: 0 }],
    options: { outboundLeg: { date: trip.departureDate } },
    payment: { refundedYen: 0 },
  });
  expect(await (await openSavedTrips()).read('list_cancelled')).toMatchObject([
    {
      rooms: [{ adults: 1, totalYen: 36_200 }],
      options: { returnLeg: { date: '2027-02-17' } },
    },
  ]);
});

it('opens every tab of such a trip offline', async () => {
  await renderScreen(<TripScreen />, {
    params: { bookingId: liveTrip().id },
    user,
  });
  for (const [tab, text] of [
    ['Tickets', '23B'],
    ['Stay', /Check-in from/],
    ['Details', /68,800/],
  ]) {
    fireEvent.press(await screen.findByRole('tab', { name: tab }));
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  }
});

it('opens its ticket offline', async () => {
  const { id: bookingId, tickets } = liveTrip();
  await renderScreen(<TicketScreen />, {
    params: { bookingId, ticketId: tickets[0].id },
    user,
  });
  const { onLayout } = (await screen.findByTestId('pass-area')).props;
  act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 700 } } }));
  expect(screen.getByLabelText('Barcode for SATO HANA')).toBeTruthy();
});
