import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { apiClient } from '../../services/api-client';
import { followConnectivity } from '../../services/connection';
import { jsonSecret } from '../../services/session-storage';
import { useSessionUpkeep } from './use-session-upkeep';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => 'tabiji://signed-in?code=abc&state=left',
}));

let hasSignal;
let asked;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove() {} });
  hasSignal = false;
  asked = [];
  apiClient.defaults.adapter = async (config) => {
    asked.push(config.url);
    if (!hasSignal) throw new AxiosError('No signal', 'ERR_NETWORK', config);
    return { status: 200, data: {}, headers: {}, config };
  };
  followConnectivity();
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  report({ isConnected: false });
});

test('after a landing that the device never reported, coming to the front finds the server', async () => {
  focusManager.setFocused(false);
  renderHook(useSessionUpkeep);
  hasSignal = true;
  await pass(120_000);
  expect(asked).toEqual([]);

  act(() => focusManager.setFocused(true));
  await pass(0);
  expect(onlineManager.isOnline()).toBe(true);
});

test('in front and offline, it asks every half minute until the server answers', async () => {
  focusManager.setFocused(true);
  renderHook(useSessionUpkeep);
  await pass(60_000);
  expect(onlineManager.isOnline()).toBe(false);

  hasSignal = true;
  await pass(30_000);
  expect(onlineManager.isOnline()).toBe(true);
  await pass(120_000);
  expect(asked).toEqual(['/health', '/health', '/health']);
});

test('a sign-in that was finished after the app was killed is redeemed at launch', async () => {
  jsonSecret('pending-sign-ins').write([{ state: 'left', codeVerifier: 'v' }]);
  renderHook(useSessionUpkeep);
  await pass(0);
  expect(asked).toEqual(['/auth/session']);
});
