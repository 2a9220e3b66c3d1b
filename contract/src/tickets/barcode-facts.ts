export const BARCODE_FORMATS = [
  'PDF417',
  'Aztec',
  'QR',
  'Data Matrix',
] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

/** What one upload may hold. */
export const BARCODE_LIMITS = {
  bytes: 15 * 1024 * 1024,
  pixels: 50_000_000,
  pages: 20,
  codes: 80,
  pastedCharacters: 10_000,
  /** What a Wallet file may unpack to. */
  unpackedBytes: 30 * 1024 * 1024,
} as const;

/** Error codes of `POST /staff/barcodes`. */
export type BarcodeRefusal =
  | 'no_barcode_found'
  | 'file_unsupported'
  | 'wallet_without_barcode'
  | 'wallet_voided'
  | 'wallet_too_large'
  | 'pdf_locked'
  | 'too_many_pixels'
  | 'too_many_pages'
  | 'too_many_codes'
  | 'payload_too_long'
  | 'reading_too_slow';
