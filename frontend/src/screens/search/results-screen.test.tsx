import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { ResultsScreen } from './results-screen';

const HIROSHIMA = '00000000-0000-4000-8000-000000000001';
let mockCompare: (comparison: object) => void;

jest.mock('../../services/search/catalog-service', () => ({
  fetchDestination: async (id: string) => ({ id, name: 'Hiroshima' }),
  fetchDepartureAreas: async () => [],
  searchProducts: async () => ({ items: [], nextCursor: null, total: 3 }),
  fetchSearchSuggestions: async () => ({ dates: [], places: [] }),
  fetchTransportComparison: () =>
    new Promise((resolve) => (mockCompare = resolve)),
}));

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(async () => {
  jest.useFakeTimers();
  renderScreen(<ResultsScreen />, {
    params: { type: 'stay_rail', destinationId: HIROSHIMA } as never,
  });
  await pass(700);
});
afterEach(() => jest.useRealTimers());

it('draws the list together with the rail and air switch, so that it never shifts', async () => {
  expect(screen.queryByTestId('list')).toBeNull();
  mockCompare({
    options: ['stay_rail', 'stay_flight'].map((type) => ({
      type,
      lowestTotalYen: 48_600,
      journeyMinutes: 90,
    })),
  });
  await pass(10);
  expect(screen.getByTestId('list')).toBeTruthy();
  expect(screen.getByText('By air')).toBeTruthy();
});

it('waits only a second for a switch that does not come', async () => {
  await pass(300);
  expect(screen.getByTestId('list')).toBeTruthy();
  expect(screen.queryByText('By air')).toBeNull();
});
