import { onlineManager } from '@tanstack/react-query';
import { Directory, File, Paths } from 'expo-file-system';
import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  HANA,
  imageOf,
  KEN,
  sha256,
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
  tripsFolder,
} from '../../../test/trips-device';
import { tripFiles } from '../../services/device/trip-files';
import { queryClient } from '../../services/query-client';
import {
  decodeRecord,
  encodeRecord,
} from '../../services/trips/trip-record-format';
import {
  openSavedTrips,
  useSavedTrips,
  wipeSavedTrips,
} from './saved-trips.store';
import {
  registerWipe,
  signOut,
  startSession,
  useSession,
} from '../session.store';
import { endedListKey, syncTrips } from './trip-sync';

const hawaii = trip('hawaii', {
  tickets: [ticket('hana', 'h1'), ticket('taro', 't1')],
});
const okinawa = trip('okinawa', { tickets: [ticket('hana', 'o1')] });
const reissued = {
  ...hawaii,
  tickets: [ticket('hana', 'h2', { version: 2 }), hawaii.tickets[1]],
};

const held = (state, ...barcodeIds) =>
  barcodeIds.filter((id) => state.barcodes[sha256(imageOf(id))]);
const fileNamed = (start) =>
  savedFiles().find((file) => file.name.startsWith(start));
const snapshot = () =>
  Object.fromEntries(
    savedFiles().map((file) => [file.name, file.base64Sync()]),
  );

async function expectWholeAfterRestart() {
  const state = await restartApp();
  expect(state.trips).toEqual([hawaii, okinawa]);
  expect(held(state, 'h1', 't1', 'o1')).toEqual(['h1', 't1', 'o1']);
}

/** Writes stop halfway, as they do on a full disk. */
function fillStorage() {
  const write = Object.getPrototypeOf(File.prototype).write;
  return jest
    .spyOn(File.prototype, 'write')
    .mockImplementation(function (bytes) {
      write.call(this, bytes.slice(0, bytes.length / 2));
      throw new Error('ENOSPC');
    });
}

registerWipe(wipeSavedTrips);
afterAll(() => queryClient.clear());
beforeEach(async () => {
  await resetDevice();
  network.trips = [hawaii, okinawa];
  await syncTrips();
  network.requests = [];
});

describe('a sync', () => {
  it('saves every trip and barcode unopened, and a cold start reads them with no request', async () => {
    await expectWholeAfterRestart();
    expect(network.requests).toEqual([]);
    expect(tripsFolder().uri.startsWith(Paths.document.uri)).toBe(true);
  });

  it('is one request when nothing has changed, before a restart and after it', async () => {
    const record = fileNamed('live_hawaii').name;
    await syncTrips();
    await restartApp();
    await syncTrips();
    expect(network.requests).toEqual(['/trips', '/trips']);
    expect(useSavedTrips.getState().syncError).toBeNull();
    expect(fileNamed('live_hawaii').name).toBe(record);
  });

  it('runs once more for calls made while it is under way', async () => {
    let later;
    network.intercept = () => {
      later ??= Promise.all([syncTrips(), syncTrips(), syncTrips()]);
    };
    await syncTrips();
    await later;
    expect(network.requests).toEqual(['/trips', '/trips']);
  });

  it('saves the past and cancelled lists unopened, and again when a trip joins them', async () => {
    const listed = async (group) =>
      (await (await openSavedTrips()).read(`list_${group}`)).map(
        ({ id }) => id,
      );
    await wipeSavedTrips();
    network.ended = { past: [trip('kyoto')], cancelled: [trip('paris')] };
    await syncTrips();
    expect([await listed('past'), await listed('cancelled')]).toEqual([
      ['kyoto'],
      ['paris'],
    ]);

    // By its dates alone, this trip would be taken for one that went ahead.
    setTime('2027-04-01T00:00:00Z');
    network.trips = [okinawa];
    network.ended.cancelled.unshift(hawaii);
    queryClient.setQueryData(endedListKey('cancelled'), { pages: [] });
    await syncTrips();
    expect(queryClient.getQueryData(endedListKey('cancelled'))).toBeUndefined();
    expect([await listed('past'), await listed('cancelled')]).toEqual([
      ['kyoto'],
      ['hawaii', 'paris'],
    ]);
  });

  it('files a trip as cancelled when it first hears of that after its dates', async () => {
    network.trips = [hawaii];
    await syncTrips();
    setTime('2027-04-01T00:00:00Z');
    Object.assign(network, { trips: [], ended: { cancelled: [hawaii] } });
    await syncTrips();
    expect(await (await openSavedTrips()).read('ended_hawaii')).toMatchObject({
      status: 'cancelled',
    });
  });

  it('drops the barcodes of a trip that was cancelled, and files it as such though the lists fail', async () => {
    network.trips = [okinawa];
    network.intercept = (config) =>
      config.url === '/bookings' ? dropConnection(config) : undefined;
    await syncTrips();
    const state = await restartApp();
    const archive = await openSavedTrips();
    expect(state.trips).toEqual([okinawa]);
    expect(
      savedFiles().filter(({ name }) => name.endsWith('.png')),
    ).toHaveLength(1);
    expect(await archive.read('list_cancelled')).toMatchObject([
      { id: 'hawaii' },
    ]);
    expect(await archive.read('ended_hawaii')).toMatchObject({
      status: 'cancelled',
      tickets: [{ barcode: null }, { barcode: null }],
    });
  });

  it('files finished trips as past, and reads none of them at launch', async () => {
    setTime('2027-04-01T00:00:00Z');
    network.trips = [];
    network.ended = { past: [hawaii, okinawa] };
    await syncTrips();
    const read = jest.spyOn(tripFiles, 'read');
    await restartApp();
    expect(read.mock.calls).toEqual([[expect.stringMatching(/^synced-at/)]]);
    expect(await (await openSavedTrips()).read('list_past')).toHaveLength(2);
  });
});

describe('a bad network', () => {
  const LOGIN_PAGE = '<html>Accept the terms to continue</html>';

  it.each([
    ['drops the request', dropConnection],
    [
      'answers with a login page',
      () => ({ data: LOGIN_PAGE, headers: { 'content-type': 'text/html' } }),
    ],
    ['answers with a login page of no type', () => ({ data: LOGIN_PAGE })],
    ['answers with JSON of its own', () => ({ data: { trips: [] } })],
    ['answers with nothing', () => ({ data: 'null' })],
    ['demands its own sign-in', () => ({ status: 401, data: LOGIN_PAGE })],
    [
      'finds the server failing',
      () => ({ status: 500, data: { code: 'internal' } }),
    ],
  ])('that %s changes no file', async (_, intercept) => {
    const before = snapshot();
    network.intercept = intercept;
    await syncTrips();
    expect(useSavedTrips.getState()).toMatchObject({
      syncError: expect.any(Error),
      trips: [hawaii, okinawa],
    });
    expect(useSession.getState().status).toBe('signed-in');
    expect(snapshot()).toEqual(before);
    await expectWholeAfterRestart();
  });

  it('that passes nothing does not hold up saved tickets', async () => {
    let release;
    const silence = new Promise((resolve) => (release = resolve));
    network.intercept = () => silence;
    const hanging = syncTrips();
    await expectWholeAfterRestart();
    release();
    await hanging;
  });

  it.each([
    ['fails', dropConnection],
    [
      'brings a login page',
      () => ({ data: new TextEncoder().encode(LOGIN_PAGE).buffer }),
    ],
  ])(
    'hides a reissued barcode when the new download %s, and fetches it next time',
    async (_, download) => {
      network.trips = [reissued, okinawa];
      network.intercept = (config) =>
        config.url === '/barcodes/h2' ? download(config) : undefined;
      await syncTrips();
      expect(held(useSavedTrips.getState(), 'h1', 'h2', 't1')).toEqual(['t1']);
      expect(fileNamed(sha256(imageOf('h1')))).toBeUndefined();
      network.intercept = undefined;
      await syncTrips();
      expect(held(await restartApp(), 'h1', 'h2', 't1')).toEqual(['h2', 't1']);
    },
  );
});

describe('saved trips', () => {
  it.each(['2027-03-02T00:00:01Z', '2027-03-31T00:00:00Z'])(
    'are still there offline on %s',
    async (instant) => {
      setTime(instant);
      onlineManager.setOnline(false);
      await syncTrips();
      await expectWholeAfterRestart();
    },
  );

  it('survive a move of the documents folder', async () => {
    const moved = new Directory(Paths.cache, `container-${Date.now()}`);
    new Directory(moved, 'saved-trips').create({ intermediates: true });
    for (const file of savedFiles())
      new File(moved, 'saved-trips', file.name).write(file.bytesSync());
    tripsFolder().delete();
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
    await expectWholeAfterRestart();
  });

  it('stay when the token expires', async () => {
    network.intercept = () => ({
      status: 401,
      data: { code: 'token_expired' },
    });
    await syncTrips();
    expect(useSession.getState().status).toBe('expired');
    await expectWholeAfterRestart();
  });

  it('go when the session is revoked', async () => {
    network.intercept = () => ({
      status: 401,
      data: { code: 'session_revoked' },
    });
    await syncTrips();
    await startSession({ token: 'again', user: HANA });
    expect(savedFiles()).toEqual([]);
  });

  it('leave nothing for the next member, even from a sync under way at sign-out', async () => {
    network.trips = [reissued, okinawa];
    network.intercept = async ({ url }) => {
      if (url === '/barcodes/h2') await signOut();
    };
    await syncTrips();
    await startSession({ token: 'other', user: KEN });
    expect(savedFiles()).toEqual([]);
    expect(await restartApp()).toMatchObject({
      trips: [],
      barcodes: {},
      syncedAt: null,
    });
  });

  it('are not read for another account, should a wipe have failed', async () => {
    useSession.setState({ user: KEN });
    expect(await restartApp()).toMatchObject({ trips: [], barcodes: {} });
  });
});

describe('faulty storage', () => {
  it('when full, keeps what is saved, never revives a void barcode, and catches up later', async () => {
    const full = fillStorage();
    network.trips = [reissued, okinawa];
    await syncTrips();
    expect(useSavedTrips.getState()).toMatchObject({
      unsavedIds: ['hawaii'],
      barcodes: { [sha256(imageOf('h2'))]: { saved: false } },
    });
    const state = await restartApp();
    expect(state.trips).toEqual([hawaii, okinawa]);
    expect(held(state, 'h1', 'h2', 't1', 'o1')).toEqual(['t1', 'o1']);

    await syncTrips();
    full.mockRestore();
    await syncTrips();
    expect(useSavedTrips.getState().unsavedIds).toEqual([]);
    expect(held(await restartApp(), 'h1', 'h2')).toEqual(['h2']);
  });

  it('falls back to the last whole copy when the app was killed in mid-write', async () => {
    new File(tripsFolder(), 'live_hawaii.2.record').write(
      fileNamed('live_hawaii').bytesSync().slice(0, 300),
    );
    await expectWholeAfterRestart();
  });

  it('fetches a damaged list of past trips again after a restart', async () => {
    fileNamed('list_past').write('torn');
    network.ended = { past: [trip('kyoto')] };
    await restartApp();
    await syncTrips();
    expect(await (await openSavedTrips()).read('list_past')).toHaveLength(1);
  });

  it('starts empty when the folder cannot be read', async () => {
    jest.spyOn(tripFiles, 'list').mockRejectedValue(new Error('EIO'));
    expect(await restartApp()).toMatchObject({ loaded: true, trips: [] });
  });

  it('loses only the damaged file, wherever it is cut or changed, and mends it at the next sync', async () => {
    const targets = fc.constantFrom('live_hawaii', sha256(imageOf('h1')));
    await fc.assert(
      fc.asyncProperty(
        targets,
        fc.nat(),
        fc.boolean(),
        async (target, position, cut) => {
          const file = fileNamed(target);
          const bytes = file.bytesSync().slice();
          const at = position % bytes.length;
          bytes[at] ^= 1;
          file.write(cut ? bytes.slice(0, at) : bytes);

          const state = await restartApp();
          const lostTrip = target === 'live_hawaii';
          expect(state.trips).toEqual(lostTrip ? [okinawa] : [hawaii, okinawa]);
          expect(held(state, 'h1', 't1', 'o1')).toEqual(
            lostTrip ? ['o1'] : ['t1', 'o1'],
          );
          await syncTrips();
          await expectWholeAfterRestart();
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });
});

describe('the stored format', () => {
  const record = { key: 'list_past', userId: HANA.id, data: ['京都'] };
  const append = (word) => (older) => ({
    ...older,
    data: [...older.data, word],
  });
  const migrations = [append('second'), append('third')];

  it('opens a store that version 1 wrote', async () => {
    const fixture = join(__dirname, '../../../test/fixtures/saved-trips-v1');
    await wipeSavedTrips();
    for (const name of readdirSync(fixture))
      await tripFiles.write(
        name,
        new Uint8Array(readFileSync(join(fixture, name))),
      );
    useSession.setState({
      user: { id: '698eb93b-a2b4-4c57-8ac8-1e14eaf50e22' },
    });

    const { trips, barcodes, syncedAt } = await restartApp();
    const archive = await openSavedTrips();
    const [cancelled] = await archive.read('list_cancelled');
    expect(syncedAt).toBe(1799216609500);
    expect(trips).toMatchObject([
      {
        product: { destinationNameJa: expect.stringContaining('沖縄') },
        tickets: [
          { travellerName: 'SATO HANA', seat: '23A' },
          { travellerName: 'SATO TARO', seat: '23B' },
        ],
      },
    ]);
    expect(
      trips[0].tickets.map(({ barcode }) => barcodes[barcode.sha256].saved),
    ).toEqual([true, true]);
    expect(await archive.read(`ended_${cancelled.id}`)).toMatchObject({
      status: 'cancelled',
    });
  });

  it('runs the migrations that a record has missed, in order', async () => {
    expect(
      (await decodeRecord(await encodeRecord(record, []), migrations)).data,
    ).toEqual(['京都', 'second', 'third']);
    expect(
      (
        await decodeRecord(
          await encodeRecord(record, migrations.slice(0, 1)),
          migrations,
        )
      ).data,
    ).toEqual(['京都', 'third']);
  });

  it('leaves a newer app’s record alone', async () => {
    expect(
      await decodeRecord(await encodeRecord(record, migrations), []),
    ).toBeUndefined();
  });
});
