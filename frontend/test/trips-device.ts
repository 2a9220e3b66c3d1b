import { onlineManager } from '@tanstack/react-query';
import { AxiosError, AxiosHeaders } from 'axios';
import { Directory, Paths } from 'expo-file-system';
import { apiClient } from '../src/services/api-client';
import {
  closeSavedTrips,
  openSavedTrips,
  useSavedTrips,
  wipeSavedTrips,
} from '../src/stores/trips/saved-trips.store';
import { useSession } from '../src/stores/session.store';
import { HANA, imageOf, sha256 } from './trip-samples';

// jest-expo's stand-in for the native module hashes nothing.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, bytes) =>
    require('node:crypto').subtle.digest(algorithm, bytes),
}));

/** What lies at the far end of the app's real HTTP client. `intercept` answers in the server's place. */
export const network = {
  trips: [],
  ended: {},
  requests: [],
  intercept: undefined,
};

function serverReply({ url, params, headers }) {
  if (url.startsWith('/barcodes/'))
    return { data: imageOf(url.split('/')[2]).buffer };
  if (url === '/bookings')
    return {
      data: { items: network.ended[params.status] ?? [], nextCursor: null },
    };
  if (url !== '/trips') return { status: 404, data: { code: 'not_found' } };
  const body = JSON.stringify({
    userId: useSession.getState().user.id,
    trips: network.trips,
    cancelledIds: (network.ended.cancelled ?? []).map(({ id }) => id),
  });
  const etag = sha256(body);
  return headers.get('If-None-Match') === etag
    ? { status: 304 }
    : { data: body, headers: { etag } };
}

apiClient.defaults.adapter = async (config) => {
  network.requests.push(config.url);
  const reply = (await network.intercept?.(config)) ?? serverReply(config);
  const response = {
    status: 200,
    ...reply,
    headers: new AxiosHeaders(reply.headers),
    config,
  };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
};

export function dropConnection(config) {
  throw new AxiosError('Network Error', 'ERR_NETWORK', config);
}

export const tripsFolder = () => new Directory(Paths.document, 'saved-trips');
export const savedFiles = () =>
  tripsFolder().exists ? tripsFolder().list() : [];

export const setTime = (instant) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));

/** Loses everything in memory, and reads the files again. */
export async function restartApp() {
  closeSavedTrips();
  await openSavedTrips();
  return useSavedTrips.getState();
}

/** A signed-in phone with nothing saved, nine days before the sample trip. */
export async function resetDevice() {
  jest.restoreAllMocks();
  setTime('2027-03-01T00:00:00Z');
  onlineManager.setOnline(true);
  Object.assign(network, {
    trips: [],
    ended: {},
    requests: [],
    intercept: undefined,
  });
  await wipeSavedTrips();
  useSession.setState({ status: 'signed-in', token: 'test-token', user: HANA });
}
