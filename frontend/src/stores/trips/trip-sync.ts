import { type TripDto, tripStatusAt } from '@travel-booking/contract';
import { queryClient } from '../../services/query-client';
import { serverNow } from '../../services/server-clock';
import {
  ENDED_GROUPS,
  type EndedGroup,
  type TripArchive,
} from '../../services/trips/trip-archive';
import {
  fetchBarcode,
  fetchLiveTrips,
  fetchTripList,
  type LiveTrips,
} from '../../services/trips/trips-service';
import { ticketsByBarcode } from '../../utils/trips/trip-tickets';
import {
  openSavedTrips,
  updateSavedTrips,
  useSavedTrips,
} from './saved-trips.store';
import { useSession } from '../session.store';

export const tripKey = (bookingId: string): string[] => [
  'trips',
  'detail',
  bookingId,
];

export const endedListKey = (group: EndedGroup): string[] => [
  'trips',
  'list',
  group,
];

/** A trip that has left the sync, as it shows until it is fetched again. */
function asEnded(trip: TripDto, cancelledIds: string[]): TripDto {
  const isOver =
    !cancelledIds.includes(trip.id) &&
    tripStatusAt(trip, new Date(serverNow())) === 'completed';
  return {
    ...trip,
    status: isOver ? 'completed' : 'cancelled',
    companion: null,
    tickets: trip.tickets.map((ticket) => ({
      ...ticket,
      barcode: null,
      barcodeImageUrl: null,
    })),
  };
}

async function fileEndedTrip(
  archive: TripArchive,
  trip: TripDto,
): Promise<void> {
  const listKey = trip.status === 'completed' ? 'list_past' : 'list_cancelled';
  const listed = (await archive.read(listKey)) ?? [];
  await archive.write(`ended_${trip.id}`, trip);
  await archive.write(listKey, [
    trip,
    ...listed.filter(({ id }) => id !== trip.id),
  ]);
}

async function saveTrips(
  archive: TripArchive,
  { trips: fetched, cancelledIds = [] }: LiveTrips,
): Promise<void> {
  const before = useSavedTrips.getState();
  // An unchanged trip keeps its identity, which spares a write and a render.
  const trips = fetched.map((trip) => {
    const known = before.trips.find(({ id }) => id === trip.id);
    return known && JSON.stringify(known) === JSON.stringify(trip)
      ? known
      : trip;
  });
  const ids = trips.map(({ id }) => id);
  const ended = before.trips
    .filter(({ id }) => !ids.includes(id))
    .map((trip) => asEnded(trip, cancelledIds));
  const toWrite = trips.filter(
    (trip) =>
      !before.trips.includes(trip) || before.unsavedIds.includes(trip.id),
  );
  const valid = [...ticketsByBarcode(trips).keys()];
  const changed = toWrite.length + ended.length > 0;
  const syncedAt = serverNow();

  // Void barcodes go first, so that neither a full disk nor a crash can bring one back.
  updateSavedTrips(archive, ({ barcodes }) => {
    for (const trip of ended) queryClient.setQueryData(tripKey(trip.id), trip);
    if (!changed) return { syncedAt };
    return {
      syncedAt,
      trips,
      unsavedIds: toWrite.map(({ id }) => id),
      barcodes: Object.fromEntries(
        valid.map((sha256) => [sha256, barcodes[sha256]]),
      ),
    };
  });
  await archive.keepOnly(ids, valid);

  const written = await Promise.all(
    toWrite.map((trip) => archive.write(`live_${trip.id}`, trip)),
  );
  const unsavedIds = toWrite
    .filter((_, index) => !written[index])
    .map(({ id }) => id);
  // Before a trip says "Saved for offline", at which the app may be closed.
  if (unsavedIds.length === 0) await archive.write('synced-at', syncedAt);
  updateSavedTrips(archive, () => ({ unsavedIds }));
  for (const trip of ended) await fileEndedTrip(archive, trip);
  if (changed) void queryClient.invalidateQueries({ queryKey: ['trips'] });
}

/** Tries every missing barcode, then reports the first that failed. */
async function saveBarcodes(
  archive: TripArchive,
  trips: TripDto[],
): Promise<void> {
  const results = await Promise.allSettled(
    [...ticketsByBarcode(trips)].map(async ([sha256, ticket]) => {
      const known = useSavedTrips.getState().barcodes[sha256];
      if (known?.saved) return;
      const png = known?.png ?? (await fetchBarcode(ticket));
      const saved = await archive.writeBarcode(sha256, png);
      updateSavedTrips(archive, ({ barcodes }) => ({
        barcodes: { ...barcodes, [sha256]: { png, saved } },
      }));
    }),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** The first page of Past and of Cancelled, fetched only if none is saved or a trip has joined them. */
async function saveEndedLists(
  archive: TripArchive,
  hasTripEnded: boolean,
): Promise<void> {
  for (const group of ENDED_GROUPS) {
    if (!hasTripEnded && (await archive.read(`list_${group}`))) continue;
    await archive.write(`list_${group}`, (await fetchTripList(group)).items);
    // Pages still in memory are older, and offline they would be shown and saved in its place.
    queryClient.removeQueries({
      queryKey: endedListKey(group),
      type: 'inactive',
    });
  }
}

async function syncOnce(): Promise<void> {
  const archive = await openSavedTrips();
  if (!archive || useSession.getState().status !== 'signed-in') return;
  updateSavedTrips(archive, () => ({ syncing: true }));
  let syncError: unknown = null;
  try {
    const known = useSavedTrips.getState();
    const live = await fetchLiveTrips(archive.userId, known);
    const { trips, etag } = live;
    await saveTrips(archive, live);
    updateSavedTrips(archive, () => ({ etag }));
    await saveBarcodes(archive, trips);
    if (etag !== known.etag || known.syncError)
      await saveEndedLists(
        archive,
        known.trips.some((old) => !trips.some(({ id }) => id === old.id)),
      );
  } catch (error) {
    syncError = error;
  }
  updateSavedTrips(archive, () => ({ syncing: false, syncError }));
}

let last: Promise<void> = Promise.resolve();
let waiting: Promise<void> | null = null;

/**
 * Saves every upcoming and in-travel trip with its barcodes. Calls made during a sync
 * share one more after it, since the running one may predate their news. Never rejects.
 */
export function syncTrips(): Promise<void> {
  waiting ??= last = last.then(() => {
    waiting = null;
    return syncOnce();
  });
  return waiting;
}
