import type { TripDto } from '@travel-booking/contract';
import { create } from 'zustand';
import { removeSharedFiles } from '../../services/device/share-file';
import { tripFiles } from '../../services/device/trip-files';
import { TripArchive } from '../../services/trips/trip-archive';
import { bySoonest, ticketsByBarcode } from '../../utils/trips/trip-tickets';
import { useSession } from '../session.store';

export interface BarcodeImage {
  png: Uint8Array<ArrayBuffer>;
  /** False when it arrived but storage refused it: it shows until the app closes. */
  saved: boolean;
}

export interface SavedTripsState {
  /** Whether the device's storage has been read. */
  loaded: boolean;
  /** Upcoming and in travel at the last sync, soonest first. */
  trips: TripDto[];
  /** Trips whose latest version is not in storage. */
  unsavedIds: string[];
  /** By SHA-256, and only images that match it. */
  barcodes: Partial<Record<string, BarcodeImage>>;
  /** The server's tag for `trips`. Never saved, so each launch checks the files against the whole reply. */
  etag: string | null;
  syncedAt: number | null;
  syncing: boolean;
  /** Why the last sync failed or left a barcode behind. */
  syncError: unknown;
}

const EMPTY: SavedTripsState = {
  loaded: false,
  trips: [],
  unsavedIds: [],
  barcodes: {},
  etag: null,
  syncedAt: null,
  syncing: false,
  syncError: null,
};

export const useSavedTrips = create<SavedTripsState>(() => EMPTY);

let current: { archive: TripArchive; loading: Promise<void> } | null = null;

/** Changes the store, unless the archive's account has left in the meantime. */
export function updateSavedTrips(
  archive: TripArchive,
  change: (state: SavedTripsState) => Partial<SavedTripsState>,
): void {
  if (current?.archive === archive) useSavedTrips.setState(change);
}

async function load(archive: TripArchive): Promise<void> {
  const [trips, syncedAt = null] = await Promise.all([
    archive.readLiveTrips(),
    archive.read('synced-at'),
  ]);
  const barcodes: SavedTripsState['barcodes'] = {};
  await Promise.all(
    [...ticketsByBarcode(trips).keys()].map(async (sha256) => {
      const png = await archive.readBarcode(sha256);
      if (png) barcodes[sha256] = { png, saved: true };
    }),
  );
  updateSavedTrips(archive, () => ({
    loaded: true,
    trips: trips.sort(bySoonest),
    barcodes,
    syncedAt,
  }));
}

/** Forgets what is in memory and leaves the files, as closing the app does. */
export function closeSavedTrips(): void {
  current?.archive.close();
  current = null;
  useSavedTrips.setState(EMPTY);
}

/** The archive of the account on this device, read into the store once. Needs no token and no network. */
export async function openSavedTrips(): Promise<TripArchive | null> {
  const userId = useSession.getState().user?.id;
  if (!userId) return null;
  if (current?.archive.userId !== userId) {
    closeSavedTrips();
    const archive = new TripArchive(userId);
    current = { archive, loading: load(archive) };
  }
  const { archive, loading } = current;
  await loading;
  return archive;
}

export async function wipeSavedTrips(): Promise<void> {
  closeSavedTrips();
  await tripFiles.clear();
  removeSharedFiles();
}
