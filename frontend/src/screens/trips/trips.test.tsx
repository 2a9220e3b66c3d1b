import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { canOpenURL, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Alert, AppState, Platform } from 'react-native';
import { renderScreen } from '../../../test/render';
import {
  flight,
  flightHome,
  HANA,
  KEN,
  ticket,
  trip,
} from '../../../test/trip-samples';
import {
  dropConnection,
  network,
  resetDevice,
  restartApp,
  savedFiles,
  setTime,
} from '../../../test/trips-device';
import { queryClient } from '../../services/query-client';
import { wipeSavedTrips } from '../../stores/trips/saved-trips.store';
import { syncTrips } from '../../stores/trips/trip-sync';
import { TicketScreen } from './ticket-screen';
import { TripScreen } from './trip-screen';
import { TripsScreen } from './trips-screen';

/** `level` is null while the system is in charge of it. */
const mockDisplay = { level: null, system: 0.4, awake: new Set() };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDisplay.level ?? mockDisplay.system,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: async () => void (mockDisplay.level = null),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockDisplay.awake.add(tag),
  deactivateKeepAwake: async (tag) => void mockDisplay.awake.delete(tag),
}));
jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVA=' }));

const NAMES = ['hana', 'taro', 'yui', 'ren'];
const family = trip('hawaii', {
  tickets: NAMES.map((name) => ticket(name, name)),
});
const appStateListeners = new Set();

function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

async function saveThenGoOffline(...trips) {
  network.trips = trips;
  await syncTrips();
  onlineManager.setOnline(false);
  await restartApp();
}

async function show(ui, params, user = HANA) {
  const view = renderScreen(ui, {
    params,
    user,
    otherRoutes: ['Ticket', 'Trip'],
  });
  await act(syncTrips);
  return view;
}

const layOut = (area) =>
  act(() =>
    area.props.onLayout({
      nativeEvent: { layout: { width: 390, height: 700 } },
    }),
  );

async function showTicket() {
  const view = await show(<TicketScreen />, {
    bookingId: 'hawaii',
    ticketId: 'hana',
  });
  layOut(screen.getByTestId('pass-area'));
  return view;
}

afterAll(() => queryClient.clear());
beforeEach(async () => {
  await resetDevice();
  jest.clearAllMocks();
  jest
    .mocked(Brightness.setBrightnessAsync)
    .mockImplementation(async (level) => void (mockDisplay.level = level));
  mockDisplay.level = null;
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

it('says that a member’s own pass is removed when only the reply was lost', async () => {
  const tickets = [ticket('hana', 'hana', { addedByMember: true })];
  network.trips = [trip('hawaii', { tickets })];
  network.intercept = (config) => {
    if (config.method !== 'delete') return;
    network.trips = [trip('hawaii')];
    dropConnection(config);
  };
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, answers) =>
      answers.find(({ style }) => style === 'destructive').onPress(),
    );
  const { navigation } = await showTicket();
  fireEvent.press(screen.getByRole('button', { name: 'Remove this pass' }));
  expect(await screen.findByText('Pass removed')).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe('Trip');
});

it('offers to add a pass on every flight but a cancelled one', async () => {
  const cancelled = {
    barcode: null,
    barcodeImageUrl: null,
    barcodeWithheld: ['cancelled'],
  };
  network.trips = [
    trip('hawaii', {
      tickets: [{ ...ticket('hana', 'hana'), ...cancelled }],
    }),
  ];
  await show(<TripScreen />, { bookingId: 'hawaii', tab: 'tickets' });
  expect(await screen.findByText('This service is cancelled')).toBeTruthy();
  expect(screen.getAllByText('Add your boarding pass')).toHaveLength(1);
});

describe('scan mode', () => {
  const expectDisplay = (level, awake) =>
    waitFor(() =>
      expect([mockDisplay.level, mockDisplay.awake.size]).toEqual([
        level,
        awake,
      ]),
    );
  const expectRaised = () => expectDisplay(1, 1);
  const expectRestored = () =>
    expectDisplay(Platform.OS === 'ios' ? 0.4 : null, 0);

  beforeEach(() => saveThenGoOffline(family));

  it('returns to the first brightness after the background and four passes', async () => {
    const { navigation } = await showTicket();
    await expectRaised();
    setAppState('inactive');
    await expectRestored();
    for (const state of ['active', 'background', 'active']) setAppState(state);
    for (const name of ['TARO', 'YUI', 'REN']) {
      fireEvent.press(screen.getByLabelText('Next ticket'));
      expect(screen.getByLabelText(`Barcode for SATO ${name}`)).toBeTruthy();
      await expectRaised();
    }
    act(() => navigation.navigate('Ticket'));
    await expectRestored();
  });

  it.each([
    ['the screen closes', (view) => view.unmount()],
    ['the member signs out', () => act(wipeSavedTrips)],
  ])('ends when %s', async (_, leave) => {
    const view = await showTicket();
    await expectRaised();
    await leave(view);
    await expectRestored();
  });

  it('still shows the barcode and stays awake if brightness is refused', async () => {
    jest
      .mocked(Brightness.setBrightnessAsync)
      .mockRejectedValue(new Error('No activity'));
    await showTicket();
    await expectDisplay(null, 1);
    expect(screen.getByLabelText('Barcode for SATO HANA')).toBeTruthy();
  });
});

describe('Ticket view', () => {
  it('shares a ticket with no barcode as a picture, under the traveller’s name', async () => {
    await saveThenGoOffline(
      trip('hawaii', { tickets: [ticket('hana', null)] }),
    );
    await showTicket();
    fireEvent.press(screen.getByLabelText('Send this pass'));
    fireEvent.press(screen.getByText('Send as a picture'));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri] = jest.mocked(shareAsync).mock.calls[0];
    expect(uri).toMatch(/\/SATO-HANA_NH-186_2027-03-10_23A\.png$/);
    expect([...new File(uri).bytesSync()]).toEqual([0x89, 0x50]);
    await act(wipeSavedTrips);
    expect(new File(uri).exists).toBe(false);
  });

  it('names who has no ticket, and gives each traveller their own check-in link', async () => {
    const travellers = ['hana', 'ken', 'yui'].map((id) => ({
      id,
      nameLatin: `SATO ${id.toUpperCase()}`,
    }));
    const tickets = ['hana', 'ken'].map((id) =>
      ticket(id, null, { checkInUrl: `https://air.example/${id}` }),
    );
    const withdrawnTickets = [
      { itineraryItemId: 'outbound', travellerId: 'yui' },
    ];
    await saveThenGoOffline(
      trip('hawaii', { travellers, tickets, withdrawnTickets }),
    );
    await renderScreen(<TripScreen />, {
      params: { bookingId: 'hawaii', tab: 'tickets' },
      user: HANA,
    });
    fireEvent.press(await screen.findByText('Check in online: SATO KEN'));
    await waitFor(() =>
      expect(openURL).toHaveBeenCalledWith('https://air.example/ken'),
    );
    expect(screen.getByText('SATO YUI')).toBeTruthy();
    expect(screen.getByText('No ticket: it was withdrawn')).toBeTruthy();
  });

  it('sends nobody to the counter while a first download is only slow', async () => {
    network.trips = [family];
    let fail;
    const failing = new Promise((resolve) => (fail = resolve));
    network.intercept = (config) =>
      config.url.startsWith('/barcodes/')
        ? failing.then(() => dropConnection(config))
        : undefined;
    const syncing = syncTrips();
    renderScreen(<TicketScreen />, {
      params: { bookingId: 'hawaii', ticketId: 'hana' },
      user: HANA,
    });
    layOut(await screen.findByTestId('pass-area'));
    expect(screen.getByText('Getting your barcode…')).toBeTruthy();
    fail();
    await act(() => syncing);
    expect(screen.getByText(/^Barcode not saved: connect/)).toBeTruthy();
  });

  it('takes a void barcode off the screen, though its successor cannot be fetched', async () => {
    await saveThenGoOffline(family);
    await showTicket();
    expect(screen.getByTestId('barcode')).toBeTruthy();
    network.trips = [
      { ...family, tickets: [ticket('hana', 'new', { version: 2 })] },
    ];
    network.intercept = (config) =>
      config.url === '/trips' ? undefined : dropConnection(config);
    act(() => onlineManager.setOnline(true));
    await act(syncTrips);
    expect(
      screen.getByText('Ticket changed: connect or go to the counter'),
    ).toBeTruthy();
    expect(screen.queryByTestId('barcode')).toBeNull();
    expect(screen.getByText('K7QX2M')).toBeTruthy();
  });

  it('shows a train’s car, seat and how to collect', async () => {
    const train = flight({
      kind: 'rail',
      airportIata: null,
      arrivalIata: null,
      serviceNumber: 'Nozomi 21',
    });
    await saveThenGoOffline(
      trip('hawaii', {
        itinerary: [train],
        tickets: [
          ticket('hana', null, {
            car: '7',
            seat: '12E',
            collection: 'Collect at any JR machine.',
          }),
        ],
      }),
    );
    await showTicket();
    for (const text of ['Nozomi 21', '7', '12E', 'Collect at any JR machine.'])
      expect(screen.getByText(text)).toBeTruthy();
    expect(mockDisplay.level).toBeNull();
  });
});

describe('offline, as time passes', () => {
  const coupon = (code, validFrom, validTo) => ({
    id: code,
    code,
    title: 'Offer',
    conditions: '',
    validFrom,
    validTo,
    timeZone: 'Pacific/Honolulu',
  });

  it('lists a trip that has begun since the last sync as in travel', async () => {
    await saveThenGoOffline(family);
    setTime('2027-03-09T15:00:00Z');
    await show(<TripsScreen />);
    expect(
      screen.getByRole('tab', { name: 'In travel (1)', selected: true }),
    ).toBeTruthy();
    expect(screen.getByText('Trip to hawaii')).toBeTruthy();
    expect(screen.getByText('Saved for offline')).toBeTruthy();
  });

  it('keeps the last evening in Honolulu in travel, with that day’s coupon to copy', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(true);
    jest.mocked(notificationAsync).mockResolvedValue();
    await saveThenGoOffline(
      trip('hawaii', {
        endsAt: '2027-03-14T10:00:00.000Z',
        coupons: [coupon('OVER', '2027-03-01', '2027-03-12')],
        laterCoupons: [
          coupon('TONIGHT', '2027-03-13', '2027-03-13'),
          coupon('TOMORROW', '2027-03-14', '2027-03-20'),
        ],
      }),
    );
    setTime('2027-03-14T07:00:00Z');
    await show(<TripScreen />, { bookingId: 'hawaii', tab: 'coupons' });
    expect(screen.getByText('In travel')).toBeTruthy();
    expect(screen.queryByText(/OVER|TOMORROW/)).toBeNull();
    fireEvent.press(screen.getByText('TONIGHT'));
    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('TONIGHT');
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['2027-03-13T21:00:00Z', 1],
    ['2027-03-13T21:01:00Z', 0],
  ])('at %s shows a six-hour-old delay %i times', async (instant, count) => {
    const delayStatus = {
      status: 'delayed',
      delayMinutes: 45,
      updatedAt: '2027-03-13T15:00:00Z',
    };
    await saveThenGoOffline(
      trip('hawaii', { itinerary: [flightHome({ delayStatus })] }),
    );
    setTime(instant);
    await show(<TripScreen />, { bookingId: 'hawaii' });
    expect(
      screen.queryAllByText('HNL: departures delayed about 45 min'),
    ).toHaveLength(count);
  });
});

describe('Trip detail', () => {
  it('says whose barcode is not saved', async () => {
    network.intercept = (config) =>
      config.url === '/barcodes/yui' ? dropConnection(config) : undefined;
    await saveThenGoOffline(family);
    await show(<TripScreen />, { bookingId: 'hawaii' });
    expect(
      screen.getByText('Barcode not saved for SATO YUI. Connect to save it.'),
    ).toBeTruthy();
    expect(screen.queryByText('Saved for offline')).toBeNull();
  });

  it('saves nothing of a member’s booking on an agent’s device', async () => {
    network.intercept = ({ url }) =>
      url === '/bookings/hawaii'
        ? { data: { ...family, status: 'completed' } }
        : undefined;
    await show(
      <TripScreen />,
      { bookingId: 'hawaii' },
      { ...KEN, role: 'agent' },
    );
    await screen.findByText('Trip to hawaii');
    await act(syncTrips);
    expect(
      savedFiles()
        .map(({ name }) => name.split('.')[0])
        .sort(),
    ).toEqual(['list_cancelled', 'list_past', 'synced-at']);
    expect(
      savedFiles()
        .map((file) => file.textSync())
        .join(),
    ).not.toContain('hawaii');
  });

  it('hands the booking to an installed companion, and otherwise leads to this phone’s store', async () => {
    const companion = {
      link: 'resortcompanion://booking/AC3479XY',
      iosStoreUrl: 'https://store.example/ios',
      androidStoreUrl: 'https://store.example/android',
    };
    await saveThenGoOffline({
      ...family,
      companion,
      product: { ...family.product, companionEligible: true },
    });
    await show(<TripScreen />, { bookingId: 'hawaii' });
    jest
      .mocked(canOpenURL)
      .mockResolvedValueOnce(true)
      .mockResolvedValueOnce(false);

    fireEvent.press(screen.getByText('Open resort companion'));
    await waitFor(() =>
      expect(openURL).toHaveBeenLastCalledWith(companion.link),
    );
    fireEvent.press(screen.getByText('Open resort companion'));
    fireEvent.press(await screen.findByText(/^Get it on/));
    expect(openURL).toHaveBeenLastCalledWith(
      `https://store.example/${Platform.OS}`,
    );
  });
});
