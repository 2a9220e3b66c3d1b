import { recordError } from '@react-native-firebase/crashlytics';
import { onlineManager } from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from 'react-native';
import {
  reportError,
  startCrashReports,
} from '../services/device/crash-reports';
import { queryClient, SAVED_ON_DEVICE } from '../services/query-client';
import { ErrorBoundary } from './error-boundary';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

const mockUncaught = jest.fn();
// As the library does, the first call installs a handler that sends whatever it is given.
jest.mock('@react-native-firebase/crashlytics', () => {
  let installed = false;
  return {
    recordError: jest.fn(),
    getCrashlytics() {
      if (!installed) globalThis.ErrorUtils.setGlobalHandler(mockUncaught);
      installed = true;
      return {};
    },
  };
});

const PRIVATE = ['SATO', '佐藤', 'K7M2PQ4R', 'wheelchair', 'eyJhbGciOi'];

function leakyError() {
  const error = new TypeError(
    'SATO HANA 佐藤 K7M2PQ4R\n    at SATO (wheelchair:1:1)\nBearer eyJhbGciOi',
  );
  error.name = 'K7M2PQ4R';
  error.stack +=
    '\n    at draw (https://trips.example/app/index.js?token=eyJhbGciOi:12:34)';
  return Object.assign(error, {
    config: { data: 'a wheelchair, please' },
    cause: 'SATO',
  });
}

function expectAnonymous(report) {
  const everything =
    JSON.stringify(report, Object.getOwnPropertyNames(report)) + report.name;
  expect(PRIVATE.filter((secret) => everything.includes(secret))).toEqual([]);
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('at draw (index.js:12:34)');
}

test('nothing is reported without the Firebase files', async () => {
  startCrashReports();
  await reportError(leakyError());
  expect(recordError).not.toHaveBeenCalled();
});

test('a retry drops the answer that broke the screen, but not what is saved for offline', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  onlineManager.setOnline(false);
  queryClient.setQueryDefaults(['agency'], SAVED_ON_DEVICE);
  queryClient.setQueryData(['agency'], 'hours');
  queryClient.setQueryData(['areas'], [null]);
  function Areas() {
    const areas = queryClient.getQueryData(['areas']) ?? [{ name: 'Tokyo' }];
    return <Text>{areas[0].name}</Text>;
  }
  render(
    <ErrorBoundary>
      <Areas />
    </ErrorBoundary>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Tokyo')).toBeOnTheScreen();
  expect(queryClient.getQueryData(['agency'])).toBe('hours');
});

describe('with the Firebase files', () => {
  beforeAll(async () => {
    Constants.expoConfig.extra.crashReports = true;
    startCrashReports();
    await reportError(new Error('started'));
  });

  test('a screen that throws offers a retry, and its report names nobody', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    recordError.mockClear();
    let broken = true;
    function Trip() {
      if (broken) throw leakyError();
      return <Text>Kyoto</Text>;
    }
    render(
      <ErrorBoundary>
        <Trip />
      </ErrorBoundary>,
    );
    await waitFor(() => expect(recordError).toHaveBeenCalledTimes(1));
    expectAnonymous(recordError.mock.calls[0][1]);

    broken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Kyoto')).toBeOnTheScreen();
  });

  test('an uncaught error names nobody', () => {
    ErrorUtils.getGlobalHandler()(leakyError(), true);
    expect(mockUncaught).toHaveBeenCalledWith(expect.any(Error), true);
    expectAnonymous(mockUncaught.mock.calls[0][0]);
  });

  test('a report that cannot be made is dropped silently', async () => {
    recordError.mockImplementation(() => {
      throw new Error('unreachable');
    });
    await expect(reportError(leakyError())).resolves.toBeUndefined();
  });
});
