import { sha256Of } from './checksum';
import { fromVersion1 } from './version-1-trips';

const CHECKSUM_LENGTH = 64;

export interface TripRecord {
  key: string;
  userId: string;
  data: unknown;
}

export type Migration = (record: TripRecord) => TripRecord;

/** Entry n turns version n + 1 into the next. Add one when a saved DTO changes shape. */
const MIGRATIONS: Migration[] = [
  (record) => ({ ...record, data: fromVersion1(record.key, record.data) }),
];

/** The SHA-256 of the JSON in hex, then the JSON. */
export async function encodeRecord(
  record: TripRecord,
  migrations = MIGRATIONS,
): Promise<Uint8Array<ArrayBuffer>> {
  const json = JSON.stringify({ version: migrations.length + 1, ...record });
  const encoder = new TextEncoder();
  return encoder.encode((await sha256Of(encoder.encode(json))) + json);
}

/** Undefined for a torn or damaged file, and for one that a newer app wrote. */
export async function decodeRecord(
  bytes: Uint8Array<ArrayBuffer>,
  migrations = MIGRATIONS,
): Promise<TripRecord | undefined> {
  const decoder = new TextDecoder();
  const json = bytes.slice(CHECKSUM_LENGTH);
  if (
    decoder.decode(bytes.slice(0, CHECKSUM_LENGTH)) !== (await sha256Of(json))
  )
    return undefined;
  const { version, ...record } = JSON.parse(
    decoder.decode(json),
  ) as TripRecord & { version: number };
  if (version > migrations.length + 1) return undefined;
  return migrations
    .slice(version - 1)
    .reduce((older, migrate) => migrate(older), record);
}
