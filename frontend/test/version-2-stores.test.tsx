import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import stored from './fixtures/device-stores-v2.json';
import { files } from './memory-article-files';
import { renderScreen } from './render';
import {
  dropConnection,
  network,
  resetDevice,
  restartApp,
  setTime,
} from './trips-device';
import { TicketScreen } from '../src/screens/trips/ticket-screen';
import { TripScreen } from '../src/screens/trips/trip-screen';
import { localDrafts } from '../src/services/articles/local-article-drafts';
import {
  savedArticle,
  savedArticleCards,
} from '../src/services/articles/saved-articles';
import { tripFiles } from '../src/services/device/trip-files';
import {
  loadDraft,
  loadEntries,
} from '../src/services/messages/outbox-storage';
import { queryClient } from '../src/services/query-client';
import {
  draftOf,
  useBookingDrafts,
} from '../src/stores/booking/booking-drafts.store';
import { useSearchStore } from '../src/stores/search/search.store';
import { useSession } from '../src/stores/session.store';
import {
  openSavedTrips,
  useSavedTrips,
} from '../src/stores/trips/saved-trips.store';

// What release 0.2.0 left on the phone of a member of the server's `database-v2`.

jest.mock('expo-brightness');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));
jest.mock('../src/services/device/article-files', () =>
  require('./memory-article-files'),
);

const TRIP_FILES = join(__dirname, 'fixtures/saved-trips-v2');
const user = { id: stored.userId, role: 'member' };
const tripOf = (type) =>
  useSavedTrips.getState().trips.find(({ product }) => product.type === type);

afterAll(() => queryClient.clear());
beforeEach(async () => {
  await resetDevice();
  setTime('2027-01-07T02:00:00Z');
  onlineManager.setOnline(false);
  network.intercept = dropConnection;
  for (const name of readdirSync(TRIP_FILES))
    await tripFiles.write(
      name,
      new Uint8Array(readFileSync(join(TRIP_FILES, name))),
    );
  useSession.setState({ user });
  await restartApp();
});

it('keeps a changed trip’s rooms, infant, retimed train and refunds, and a cancelled trip', async () => {
  const trip = tripOf('stay_rail');
  expect(trip).toMatchObject({
    totalYen: 153_600,
    rooms: [
      { adults: 1, children: 1, infants: 1, totalYen: 91_000 },
      { adults: 1, children: 0, infants: 0, totalYen: 62_600 },
    ],
    history: [{ dueYen: 20_000 }, { dueYen: -33_880, feeYen: 10_720 }],
  });
  expect(trip.refunds.map(({ amountYen }) => amountYen).sort()).toEqual([
    13_880, 20_000,
  ]);
  expect(await (await openSavedTrips()).read('list_cancelled')).toMatchObject([
    { totalYen: 57_600, payment: { refundedYen: 46_080 } },
  ]);

  await renderScreen(<TripScreen />, { params: { bookingId: trip.id }, user });
  expect(await screen.findAllByText(/13:45/)).not.toHaveLength(0);
  for (const [tab, text] of [
    ['Stay', /Check-in from/],
    ['Details', /153,600/],
  ]) {
    fireEvent.press(await screen.findByRole('tab', { name: tab }));
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  }
});

it.each([
  ['23A', () => screen.getByLabelText('Barcode for SATO HANA')],
  ['8K', () => screen.getByLabelText('Barcode for SATO HANA')],
  ['30C', () => screen.getByText(/no longer matches this ticket’s seat/)],
])('opens the ticket for seat %s offline', async (seat, shown) => {
  const { id: bookingId, tickets } = tripOf('stay_flight');
  const ticketId = tickets.find((ticket) => ticket.seat === seat).id;
  await renderScreen(<TicketScreen />, {
    params: { bookingId, ticketId },
    user,
  });
  const { onLayout } = (await screen.findByTestId('pass-area')).props;
  act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 700 } } }));
  expect(shown()).toBeTruthy();
});

it('keeps searches, drafts and unsent messages', async () => {
  await AsyncStorage.multiSet(Object.entries(stored.storage));
  await useSearchStore.persist.rehydrate();
  await useBookingDrafts.persist.rehydrate();
  const bookingId = tripOf('stay_rail').id;

  const search = { date: '2027-01-17', infants: 1, rooms: 2, inn: 'Kamogawa' };
  expect(useSearchStore.getState()).toMatchObject({
    draft: search,
    recent: [{ search, destination: { nameJa: '京都' } }],
  });
  expect(draftOf(bookingId)).toMatchObject({
    step: 'options',
    travellers: [{ familyName: 'SATO', givenName: 'HANA' }],
    wishes: { request: '禁煙室' },
  });
  expect(await loadEntries(user.id)).toMatchObject([
    { bookingId, body: '到着が遅れます。', state: 'pending' },
  ]);
  expect(await loadDraft(user.id, bookingId)).toBe('夕食は');
  expect(await localDrafts.list()).toMatchObject([
    {
      content: { title: 'Kyoto in the snow' },
      unsent: ['title', 'productIds'],
      turn: 2,
    },
  ]);
});

it('finds a saved article by its translation', async () => {
  for (const [name, text] of Object.entries(stored.articleFiles))
    files.set(name, text);

  const [{ translation }] = await savedArticleCards();
  expect(translation).toMatchObject({ title: 'Kyoto in winter' });
  expect(await savedArticle(translation.id)).toMatchObject({
    locale: 'ja',
    body: expect.stringContaining('お寺も静かです'),
    chips: [{ cheapest: null }],
  });
});
