import { BARCODE_LIMITS, type BarcodeFormat } from '@travel-booking/contract';
import AdmZip from 'adm-zip';
import iconv from 'iconv-lite';
import JSON5 from 'json5';
import { Refused, type PrintedFacts } from './barcode-job';
import { printedOn, recordsIn } from './wallet-fields';

const FORMATS = new Map<unknown, BarcodeFormat>([
  ['PKBarcodeFormatPDF417', 'PDF417'],
  ['PKBarcodeFormatAztec', 'Aztec'],
  ['PKBarcodeFormatQR', 'QR'],
]);
/** A pass with pictures in forty languages has fewer. */
const MAX_ENTRIES = 1000;
const MAX_JSON_BYTES = 512 * 1024;

export interface WalletCode {
  format: BarcodeFormat;
  payload: Uint8Array;
  printed: PrintedFacts;
}

export function isArchive(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
}

function entriesOf(archive: Buffer): AdmZip.IZipEntry[] {
  const zip = new AdmZip(archive);
  if (zip.getEntryCount() > MAX_ENTRIES) throw new Refused('wallet_too_large');
  // The library inflates no further than an entry's stated size, unless that is 0.
  return zip
    .getEntries()
    .filter(
      ({ header, entryName }) =>
        header.size > 0 && !entryName.startsWith('__MACOSX/'),
    );
}

function unpack(entries: AdmZip.IZipEntry[], maxBytes: number): Buffer[] {
  if (entries.reduce((sum, { header }) => sum + header.size, 0) > maxBytes)
    throw new Refused('wallet_too_large');
  return entries.map((entry) => entry.getData());
}

/** Wallet takes UTF-16, a byte-order mark and trailing commas, so airlines send them. */
function passIn(
  entries: AdmZip.IZipEntry[],
): Record<string, unknown> | undefined {
  const [json] = unpack(
    entries.filter(({ entryName }) => entryName === 'pass.json'),
    MAX_JSON_BYTES,
  );
  return (
    json &&
    recordsIn([
      JSON5.parse(iconv.decode(json, json.includes(0) ? 'utf-16' : 'utf8')),
    ])[0]
  );
}

function passesIn(archive: Buffer): Record<string, unknown>[] {
  const entries = entriesOf(archive);
  const single = passIn(entries);
  if (single) return [single];
  const bundled = entries.filter(({ entryName }) =>
    /\.pkpass$/i.test(entryName),
  );
  if (bundled.length > BARCODE_LIMITS.codes)
    throw new Refused('too_many_codes');
  return unpack(bundled, BARCODE_LIMITS.unpackedBytes).flatMap((each) =>
    recordsIn([passIn(entriesOf(each))]),
  );
}

/** The bytes that Wallet itself would draw. A message that its stated encoding can't hold makes no code. */
function payloadOf({
  message,
  messageEncoding,
}: Record<string, unknown>): Buffer | undefined {
  const encoding = String(messageEncoding ?? 'iso-8859-1');
  if (
    typeof message !== 'string' ||
    !message ||
    !iconv.encodingExists(encoding)
  )
    return undefined;
  const payload = iconv.encode(message, encoding);
  return iconv.decode(payload, encoding) === message ? payload : undefined;
}

function codeOf(pass: Record<string, unknown>): WalletCode | undefined {
  for (const barcode of [
    ...recordsIn(pass.barcodes),
    ...recordsIn([pass.barcode]),
  ]) {
    const format = FORMATS.get(barcode.format);
    const payload = payloadOf(barcode);
    if (format && payload) return { format, payload, printed: printedOn(pass) };
  }
  return undefined;
}

/** The code of each pass in a `.pkpass` or `.pkpasses` file. Signatures are not checked. */
export function openWallet(bytes: Uint8Array): WalletCode[] {
  let passes: Record<string, unknown>[];
  try {
    passes = passesIn(
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    );
  } catch (error) {
    throw error instanceof Refused ? error : new Refused('file_unsupported');
  }
  if (passes.length === 0) throw new Refused('file_unsupported');
  const valid = passes.filter(({ voided }) => voided !== true);
  if (valid.length === 0) throw new Refused('wallet_voided');
  const codes = valid.flatMap((pass) => codeOf(pass) ?? []);
  if (codes.length === 0) throw new Refused('wallet_without_barcode');
  return codes;
}
