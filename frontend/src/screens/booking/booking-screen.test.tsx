import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@travel-booking/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { renderScreen } from '../../../test/render';
import { HANA, trip } from '../../../test/trip-samples';
import { firstOnSale } from '../../hooks/search/use-catalog';
import * as bookings from '../../services/booking/booking-service';
import {
  fetchDepartureOffer,
  fetchProduct,
} from '../../services/search/catalog-service';
import { RequestError } from '../../services/request-error';
import { fetchTrip } from '../../services/trips/trips-service';
import {
  draftOf,
  saveDraft,
  wipeBookingDrafts,
} from '../../stores/booking/booking-drafts.store';
import { BookingScreen } from './booking-screen';

jest.mock('../../services/booking/booking-service');
jest.mock('../../services/search/catalog-service');
jest.mock('../../services/trips/trips-service');
jest.mock('expo-web-browser');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const departureDate = addDays(firstOnSale(), 40);
const room = (name, changes = {}) => ({
  id: name,
  name,
  meals: 'breakfast',
  sleeps: 2,
  isDefault: false,
  extraPerAdult: 0,
  extraPerChild: 0,
  roomsLeft: null,
  ...changes,
});
const train = (serviceNumber, changes = {}) => ({
  id: serviceNumber,
  serviceNumber,
  direction: 'outbound',
  mode: 'rail',
  carrier: 'JR',
  travelClass: 'Reserved seat',
  day: 1,
  date: departureDate,
  fromName: 'Tokyo',
  fromZone: 'Asia/Tokyo',
  departureTime: '09:30',
  toName: 'Kyoto',
  toZone: 'Asia/Tokyo',
  arrivalTime: '11:45',
  arrivalDayOffset: 0,
  isDefault: false,
  extraPerAdult: 0,
  extraPerChild: 0,
  seatsLeft: null,
  ...changes,
});
const TWIN = room('Twin', { isDefault: true });
const SUITE = room('Suite');
const NOZOMI = train('Nozomi 21', { isDefault: true });
const HIKARI = train('Hikari 7', { seatsLeft: 2 });

const ENTERED = {
  travellers: [
    {
      id: 'hana',
      nameLatin: 'SATO HANA',
      familyName: 'SATO',
      givenName: 'HANA',
      birthDate: '1990-04-23',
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
    basePricePerAdult: 48_600,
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
    .mockImplementation(async (_, { options, ...details }) => change(details));
  jest.mocked(bookings.fetchPastTravellers).mockResolvedValue([]);
  jest.mocked(fetchProduct).mockResolvedValue({} as never);
  jest.mocked(fetchDepartureOffer).mockResolvedValue({
    outboundLegs: [NOZOMI, HIKARI],
    returnLegs: [],
    roomPlans: [TWIN, SUITE],
  } as never);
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
    totalYen: 48_600,
    returnUrl,
  });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.example/1',
    returnUrl,
    expect.anything(),
  );
});

it('on a slow connection, shows both choices and the refusal of the first', async () => {
  let refuse;
  jest
    .mocked(bookings.updateBooking)
    .mockReturnValueOnce(new Promise((_, reject) => (refuse = reject)))
    .mockImplementationOnce(async () =>
      change({ options: { ...booking.options, roomPlan: SUITE } }),
    );
  const chosen = (name: RegExp) =>
    screen.findByRole('radio', { name, checked: true });
  change(ENTERED);
  saveDraft('kyoto', { step: 'options' });
  open();
  await press(/Hikari 7/, 'radio');
  await press(/Suite/, 'radio');
  await chosen(/Suite/);
  await chosen(/Hikari 7/);

  await act(async () => refuse(new RequestError('choice_sold_out', 409)));
  await screen.findByRole('button', { name: 'Review', disabled: false });
  await chosen(/Nozomi 21/);
  await chosen(/Suite/);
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
  jest
    .mocked(bookings.holdAgain)
    .mockResolvedValue({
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
