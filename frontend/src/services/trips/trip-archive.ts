import type { BookingDto, TripDto } from '@travel-booking/contract';
import { sha256Of } from './checksum';
import { tripFiles } from '../device/trip-files';
import { decodeRecord, encodeRecord } from './trip-record-format';

export const ENDED_GROUPS = ['past', 'cancelled'] as const;
export type EndedGroup = (typeof ENDED_GROUPS)[number];

/** What each key holds. Only `live` records and `synced-at` are read at launch. */
type Records = Record<`live_${string}` | `ended_${string}`, TripDto> &
  Record<`list_${EndedGroup}`, BookingDto[]> &
  Record<'synced-at', number>;

const RECORD_NAME = /^(.+)\.(\d+)\.record$/;

interface Generation {
  name: string;
  key: string;
  number: number;
}

/** Newest first. */
async function listGenerations(): Promise<Generation[]> {
  return (await tripFiles.list())
    .flatMap((name) => {
      const match = RECORD_NAME.exec(name);
      return match ? [{ name, key: match[1], number: Number(match[2]) }] : [];
    })
    .sort((a, b) => b.number - a.number);
}

const generationsOf = async (key: string): Promise<Generation[]> =>
  (await listGenerations()).filter((generation) => generation.key === key);

const removeAll = (names: string[]): Promise<unknown> =>
  Promise.allSettled(names.map(tripFiles.remove));

/**
 * One account's saved trips. A good file is never written over: a record gets a
 * new generation before the old one goes, and a barcode is named by its content.
 * Nothing here throws; what can't be read is absent, and a failed write is `false`.
 */
export class TripArchive {
  private closed = false;

  constructor(readonly userId: string) {}

  /** Ends all writing, so that work still under way leaves nothing behind a wipe. */
  close(): void {
    this.closed = true;
  }

  async read<Key extends keyof Records>(
    key: Key,
  ): Promise<Records[Key] | undefined> {
    return this.newestOf(await generationsOf(key).catch(() => []));
  }

  async readLiveTrips(): Promise<TripDto[]> {
    const generations = await listGenerations().catch(() => []);
    const keys = new Set(
      generations
        .map(({ key }) => key)
        .filter((key) => key.startsWith('live_')),
    );
    const trips = await Promise.all(
      [...keys].map((key) =>
        this.newestOf<TripDto>(
          generations.filter((generation) => generation.key === key),
        ),
      ),
    );
    return trips.filter((trip) => trip !== undefined);
  }

  async write<Key extends keyof Records>(
    key: Key,
    data: Records[Key],
  ): Promise<boolean> {
    try {
      const bytes = await encodeRecord({ key, userId: this.userId, data });
      const older = await generationsOf(key);
      const written = await this.put(
        `${key}.${(older[0]?.number ?? 0) + 1}.record`,
        bytes,
      );
      if (written) await removeAll(older.map(({ name }) => name));
      return written;
    } catch {
      return false;
    }
  }

  async readBarcode(
    sha256: string,
  ): Promise<Uint8Array<ArrayBuffer> | undefined> {
    const png = await tripFiles.read(`${sha256}.png`).catch(() => undefined);
    return png && (await sha256Of(png)) === sha256 ? png : undefined;
  }

  writeBarcode(sha256: string, png: Uint8Array): Promise<boolean> {
    return this.put(`${sha256}.png`, png);
  }

  /** Removes every other live trip and barcode. Needs no free space. */
  async keepOnly(tripIds: string[], barcodeSha256s: string[]): Promise<void> {
    const kept = new Set([
      ...tripIds.map((id) => `live_${id}`),
      ...barcodeSha256s,
    ]);
    const names = await tripFiles.list().catch(() => []);
    if (this.closed) return;
    await removeAll(
      names.filter(
        (name) =>
          (name.startsWith('live_') || name.endsWith('.png')) &&
          !kept.has(name.split('.')[0]),
      ),
    );
  }

  private async put(name: string, bytes: Uint8Array): Promise<boolean> {
    if (this.closed) return false;
    try {
      await tripFiles.write(name, bytes);
      return true;
    } catch {
      await removeAll([name]);
      return false;
    }
  }

  private async newestOf<Data>(
    generations: Generation[],
  ): Promise<Data | undefined> {
    for (const { name } of generations) {
      const record = await tripFiles
        .read(name)
        .then((bytes) => bytes && decodeRecord(bytes))
        .catch(() => undefined);
      if (record?.userId === this.userId) return record.data as Data;
    }
    return undefined;
  }
}
