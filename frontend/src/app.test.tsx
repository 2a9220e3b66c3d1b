import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { FakeSocket } from '../test/fake-socket';
import '../test/render';
import { ticket, trip } from '../test/trip-samples';
import {
  dropConnection,
  network,
  resetDevice,
  setTime,
} from '../test/trips-device';
import { App } from './app';
import { deviceNotifications } from './services/device/notifications';
import { secrets } from './services/device/secrets';
import { queryClient } from './services/query-client';
import { closeSavedTrips } from './stores/trips/saved-trips.store';
import { useSession } from './stores/session.store';
import { syncTrips } from './stores/trips/trip-sync';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => false),
}));
// Its throttle would wait for ever on a clock that stands still.
jest.mock('@tanstack/query-async-storage-persister', () => ({
  createAsyncStoragePersister: (options) =>
    jest
      .requireActual('@tanstack/query-async-storage-persister')
      .createAsyncStoragePersister({ ...options, throttleTime: 0 }),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: () => {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const openLink = (url) =>
  act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls)
      listener({ url });
  });

afterEach(() => queryClient.clear());

test('the whole app starts with no network, shows a saved barcode, opens every tab and follows links', async () => {
  await resetDevice();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove() {} });
  FakeSocket.install();
  useSession.setState(({ user }) => ({
    user: { ...user, locale: 'en', notifications: { reminders: true } },
  }));
  network.trips = [trip('hawaii', { tickets: [ticket('hana', 'first')] })];
  await syncTrips();
  closeSavedTrips();
  network.intercept = dropConnection;
  setTime('2027-03-09T12:00:00Z');

  render(<App />);
  fireEvent.press(await screen.findByTestId('next-ticket'));
  const { onLayout } = (await screen.findByTestId('pass-area')).props;
  act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 700 } } }));
  expect(screen.getByTestId('barcode')).toBeTruthy();

  // Android hands the sign-in page's redirect to the navigator too.
  await openLink('tabiji://signed-in?code=abc&state=xyz');
  expect(screen.getByTestId('barcode')).toBeTruthy();

  await openLink('tabiji://home');
  for (const name of ['Trips', 'Messages', 'Articles', 'Account']) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    expect(await screen.findByRole('heading', { name })).toBeTruthy();
  }

  // And the checkout's, which must not open the booking a second time.
  await openLink('tabiji://booking/hawaii');
  await openLink('tabiji://booking/hawaii');
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('heading', { name: 'Account' })).toBeTruthy();
});

test('a keychain that fails reads as empty, so the app still starts', () => {
  jest.spyOn(SecureStore, 'getItem').mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });
  expect(secrets.read('session-user')).toBeNull();
});

test('notifications can be allowed in Expo Go, which refuses to open a channel', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error());
  expect(await deviceNotifications.requestPermission()).toBe('granted');
});
