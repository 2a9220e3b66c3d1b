import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, FORMATS } from '@travel-booking/contract';
import { renderScreen } from '../../../test/render';
import { firstOnSale } from '../../hooks/search/use-catalog';
import { fetchTransportComparison } from '../../services/search/catalog-service';
import { editDraft, wipeSearches } from '../../stores/search/search.store';
import { SearchFormScreen } from './search-form-screen';

const { en } = FORMATS;
const id = (digit: number) => `00000000-0000-4000-8000-00000000000${digit}`;
const [KYOTO, HONOLULU, NAHA, OSAKA_AREA] = [1, 2, 3, 4].map(id);
const mockOffers = [
  {
    destination: { id: KYOTO, name: 'Kyoto', market: 'domestic' },
    types: ['stay', 'stay_rail'],
  },
  {
    destination: { id: HONOLULU, name: 'Honolulu', market: 'overseas' },
    types: ['hotel', 'flight_hotel'],
  },
  {
    destination: { id: NAHA, name: 'Naha', market: 'domestic' },
    types: ['stay_flight'],
  },
];
const mockAreas = [
  { id: id(5), name: 'Tokyo' },
  { id: OSAKA_AREA, name: 'Osaka' },
];

jest.mock('../../services/search/catalog-service', () => ({
  fetchDestination: async (asked: string) =>
    mockOffers.find(({ destination }) => destination.id === asked)?.destination,
  fetchDepartureAreas: async () => mockAreas,
  fetchDestinationOffers: async ({ ids }: { ids: string[] }) =>
    mockOffers.filter(({ destination }) => ids.includes(destination.id)),
  searchProducts: async () => ({ items: [], nextCursor: null, total: 0 }),
  fetchPriceCalendar: () => new Promise(() => {}),
  fetchTransportComparison: jest.fn(async () => ({ options: [] })),
}));

beforeEach(wipeSearches);

it("follows each new link while mounted, and keeps the reader's area, dates and party", async () => {
  const own = {
    departureAreaId: OSAKA_AREA,
    date: addDays(firstOnSale(), 40),
    flex: 'exact',
    adults: 3,
    children: 1,
  } as const;
  editDraft(own);
  const { navigation } = renderScreen(<SearchFormScreen />, {
    params: { destinationId: KYOTO } as never,
    otherRoutes: ['Results'] as never,
  });
  expect(await screen.findByLabelText('Destination: Kyoto')).toBeTruthy();

  act(() =>
    navigation.dispatch(
      CommonActions.navigate('Subject', { destinationId: HONOLULU }),
    ),
  );
  expect(await screen.findByLabelText('Destination: Honolulu')).toBeTruthy();
  expect(
    screen.getByRole('tab', { name: 'Overseas', selected: true }),
  ).toBeTruthy();

  await screen.findByText(/No exact match/);
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Results',
    params: { ...own, destinationId: HONOLULU, type: 'flight_hotel' },
  });
});

it("takes a link's date until the reader picks a day, which is then that day alone", async () => {
  const [first, second] = [40, 50].map((days) => addDays(firstOnSale(), days));
  const { navigation } = renderScreen(<SearchFormScreen />, {
    params: { destinationId: KYOTO, date: first } as never,
  });
  const follow = (date: string) =>
    act(() =>
      navigation.dispatch(
        CommonActions.navigate('Subject', { destinationId: KYOTO, date }),
      ),
    );
  const dates = (text: string) =>
    screen.findByLabelText(`Departure date: ${text}`);
  await dates(`${en.date(first)} ±3 days`);
  follow(second);

  fireEvent.press(await dates(`${en.date(second)} ±3 days`));
  fireEvent.press(
    await screen.findByRole('radio', {
      name: new RegExp(`^${en.date(second)}`),
    }),
  );
  fireEvent.press(
    screen.getByRole('button', { name: `Use ${en.date(second)}` }),
  );
  follow(first);
  expect(await dates(en.date(second))).toBeTruthy();
});

it('offers a type that the place sells, until the reader picks one', async () => {
  renderScreen(<SearchFormScreen />, {
    params: { destinationId: NAHA } as never,
  });
  expect(
    await screen.findByRole('radio', { name: 'Stay + flight', checked: true }),
  ).toBeTruthy();

  fireEvent.press(screen.getByRole('radio', { name: 'Stay + rail' }));
  await screen.findByText(/No exact match/);
  expect(
    screen.getByRole('radio', { name: 'Stay + rail', checked: true }),
  ).toBeTruthy();
  // Asked for already, so that Results need not wait for it.
  expect(fetchTransportComparison).toHaveBeenCalledWith(
    expect.objectContaining({ destinationId: NAHA }),
  );
});
