import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@travel-booking/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { leg, offer, plan } from '../../../test/offers';
import { renderScreen } from '../../../test/render';
import { HANA, trip } from '../../../test/trip-samples';
import { firstOnSale } from '../../hooks/search/use-catalog';
import * as bookings from '../../services/booking/booking-service';
import { fetchDraftStatement } from '../../services/booking/statement-service';
import { fetchDepartureOffer } from '../../services/search/catalog-service';
import { RequestError } from '../../services/request-error';
import { fetchTrip } from '../../services/trips/trips-service';
import {
  draftOf,
  saveDraft,
  useBookingDrafts,
  wipeBookingDrafts,
} from '../../stores/booking/booking-drafts.store';
import { BookingScreen } from './booking-screen';

jest.mock('../../services/booking/booking-service');
jest.mock('../../services/booking/statement-service');
jest.mock('../../services/search/catalog-service');
jest.mock('../../services/trips/trips-service');
jest.mock('expo-web-browser');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const departureDate = addDays(firstOnSale(), 40);
const TWIN = plan('Twin', { isDefault: true });
const SUITE = plan('Suite');
const NOZOMI = leg('Nozomi 21', '09:30', '11:45', { isDefault: true });
const HIKARI = leg('Hikari 7', '10:03', '12:37', { seatsLeft: 2 });

const ENTERED = {
  travellers: [
    {
      id: 'hana',
      nameLatin: 'SATO HANA',
      familyName: 'SATO',
      givenName: 'HANA',
      birthDate: '1990-04-23',
      kind: 'adult',
      room: 0,
    },
  ],
  contact: { email: HANA.email, phone: '09012345678' },
};

let booking;
const change = (changes) => (booking = { ...booking, ...changes });
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const open = () =>
  renderScreen(<BookingScreen />, {
    params: { bookingId: 'kyoto' } as never,
    user: HANA as never,
    otherRoutes: ['Booking'] as never,
  });

beforeEach(() => {
  jest.clearAllMocks();
  wipeBookingDrafts();
  booking = trip('kyoto', {
    status: 'held',
    holdSecondsLeft: 900,
    departureId: 'departure',
    departureDate,
    adults: 1,
    infants: 0,
    rooms: [
      {
        adults: 1,
        children: 0,
        infants: 0,
        pricePerAdult: 48_600,
        adjustmentYen: 0,
      },
    ],
    basePricePerAdult: 48_600,
    basePricePerChild: 30_000,
    totalYen: 48_600,
    options: {
      outboundLeg: NOZOMI,
      returnLeg: null,
      roomPlan: TWIN,
      seatPreference: 'none',
      request: '',
    },
    terms: { text: '', schedule: [] },
    travellers: [],
    contact: null,
    payment: null,
    refunds: [],
  });
  jest.mocked(fetchTrip).mockImplementation(async () => booking);
  jest.mocked(bookings.checkPayment).mockImplementation(async () => booking);
  jest
    .mocked(bookings.updateBooking)
    .mockImplementation(async (_, { options, ...details }) =>
      change({
        ...details,
        ...(details.travellers && { travellers: ENTERED.travellers }),
      }),
    );
  jest
    .mocked(fetchDraftStatement)
    .mockResolvedValue({ version: 'v1', text: { en: [], ja: [] }, missed: [] });
  jest.mocked(bookings.fetchPastTravellers).mockResolvedValue([]);
  jest
    .mocked(fetchDepartureOffer)
    .mockResolvedValue(
      offer({ outboundLegs: [NOZOMI, HIKARI], roomPlans: [TWIN, SUITE] }),
    );
});

it('goes from names to the payment sheet, and says so when the card is declined', async () => {
  jest
    .mocked(bookings.openCheckout)
    .mockResolvedValue({ checkoutUrl: 'https://pay.example/1' } as never);
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    change({ payment: { status: 'failed', failure: 'declined' } });
    return { type: 'dismiss' } as never;
  });
  open();
  await type('Family name', 'ｓａｔｏ');
  await type('Given name', 'hana');
  await type('Date of birth', '19900423');
  await press('Continue');
  await type('Phone', '090-1234-5678');
  await press('Continue');
  await press('Review');
  await press('Pay now');

  expect(await screen.findByText('The payment was declined')).toBeTruthy();
  expect(bookings.updateBooking).toHaveBeenCalledWith('kyoto', {
    travellers: [expect.objectContaining({ nameLatin: 'SATO HANA' })],
  });
  const returnUrl = expect.stringMatching(/^tabiji:\/+booking\/kyoto$/);
  expect(bookings.openCheckout).toHaveBeenCalledWith('kyoto', {
    statementVersion: 'v1',
    totalYen: 48_600,
    returnUrl,
  });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.example/1',
    returnUrl,
    expect.anything(),
  );
});

it('finds a payment that was made after Android had ended the wait for its page', async () => {
  jest.useFakeTimers();
  change({ ...ENTERED, payment: { status: 'pending' } });
  open();
  await waitFor(() => expect(bookings.checkPayment).toHaveBeenCalled());
  expect(screen.queryByRole('button', { name: 'View trip' })).toBeNull();

  change({
    status: 'confirmed',
    holdSecondsLeft: null,
    payment: { status: 'paid' },
  });
  await act(() => jest.advanceTimersByTimeAsync(3100));
  expect(screen.getByRole('button', { name: 'View trip' })).toBeTruthy();
  jest.useRealTimers();
});

it('on a slow connection, takes a second choice and still shows the refusal of the first', async () => {
  let refuse;
  jest
    .mocked(bookings.updateBooking)
    .mockReturnValueOnce(new Promise((_, reject) => (refuse = reject)))
    .mockImplementationOnce(async () =>
      change({ options: { ...booking.options, roomPlan: SUITE } }),
    );
  change(ENTERED);
  saveDraft('kyoto', { step: 'options' });
  open();
  await press(/Nozomi 21/);
  await press(/Hikari 7/, 'radio');
  await press(/Twin/);
  await press(/Suite/, 'radio');
  expect(
    screen.getByRole('button', { name: 'Holding…', disabled: true }),
  ).toBeTruthy();

  await act(async () => refuse(new RequestError('choice_sold_out', 409)));
  await screen.findByRole('button', { name: 'Review', disabled: false });
  for (const name of [/Nozomi 21/, /Suite/])
    expect(screen.getByRole('button', { name })).toBeTruthy();
  expect(screen.getByText(/That choice has just sold out/)).toBeTruthy();
});

it.each([
  [[], /Nothing was charged/],
  [
    [{ id: 'r', amountYen: 48_600, status: 'succeeded', reason: 'late' }],
    /¥48,600 refunded/,
  ],
])(
  'checks an unanswered payment after the hold has ended, then gives the outcome',
  async (refunds, outcome) => {
    change({
      status: 'cancelled',
      holdSecondsLeft: null,
      checkingPayment: true,
      payment: { status: 'failed', failure: 'expired' },
      cancellation: { reason: 'expired', neverPaid: true },
    });
    const { queryClient } = open();
    expect(await screen.findByText('Checking your payment')).toBeTruthy();
    expect(screen.queryByText('Hold again')).toBeNull();

    jest
      .mocked(bookings.checkPayment)
      .mockImplementation(async () =>
        change({ checkingPayment: false, refunds }),
      );
    await act(() => queryClient.invalidateQueries());
    expect(await screen.findByText(outcome)).toBeTruthy();
  },
);

it('“Book this again” leads to the hold that it made before, as the member left it', async () => {
  change({
    status: 'cancelled',
    holdSecondsLeft: null,
    cancellation: { reason: 'expired', neverPaid: true },
  });
  saveDraft('again', { step: 'payment' });
  jest.mocked(bookings.holdAgain).mockResolvedValue({
    ...booking,
    id: 'again',
    status: 'held',
    totalYen: 60_000,
    lostChoices: [],
  });
  const { navigation } = open();
  await press('Hold again');
  await waitFor(() =>
    expect(navigation.getCurrentRoute().params).toEqual({ bookingId: 'again' }),
  );
  expect(draftOf('again')).toEqual({ step: 'payment' });
});

it('asks for the names when a hold has none, wherever its draft had got to', async () => {
  saveDraft('kyoto', { step: 'payment', travellers: ENTERED.travellers });
  open();
  expect(await screen.findByDisplayValue('HANA')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
});

it('opens a draft that version 0.1.0 saved', async () => {
  change(ENTERED);
  await AsyncStorage.setItem(
    'booking-drafts',
    '{"state":{"drafts":{"kyoto":{"step":"options","travellers":[{"familyName":"Sato","givenName":"Hana","birthDate":"19900423"}],"wishes":{"seatPreference":"window","request":"No buckwheat"},"heldAgain":{"lostChoices":[],"totalYen":48600}}},"lastPhone":"09012345678"},"version":0}',
  );
  await useBookingDrafts.persist.rehydrate();
  open();
  expect(await screen.findByDisplayValue('No buckwheat')).toBeTruthy();
  await press('Review');
  await screen.findByRole('button', { name: 'Pay now' });
  expect(bookings.updateBooking).toHaveBeenCalledWith('kyoto', {
    options: expect.objectContaining({
      seatPreference: 'window',
      request: 'No buckwheat',
    }),
  });
});
