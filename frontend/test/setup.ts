import 'reflect-metadata';
import { shiftDate } from '../../scripts/shift-date';
import { START_MS } from './start-time';

shiftDate(START_MS - Date.now());

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItem: (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      scheme: 'tabiji',
      extra: { serverUrl: 'http://localhost:3000' },
    },
    executionEnvironment: 'bare',
  },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));
// React Navigation's stack still reads InteractionManager, which warns in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual(
    'react-native/Libraries/Utilities/warnOnce',
  ).default;
  return {
    __esModule: true,
    default: (key, text) =>
      text.startsWith('InteractionManager') || warnOnce(key, text),
  };
});
