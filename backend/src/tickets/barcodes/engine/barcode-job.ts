import type { BarcodeFormat, BarcodeRefusal } from '@travel-booking/contract';

export type BarcodeJob =
  | { kind: 'file'; bytes: Uint8Array }
  | { kind: 'payloads'; format: BarcodeFormat; payloads: Uint8Array[] };

/** What a Wallet pass shows beside its code. */
export interface PrintedFacts {
  gate?: string;
  /** In ISO 8601: a time of day at the airport, or an instant. */
  boardingTime?: string;
  boardingGroup?: string;
  seat?: string;
}

export interface BarcodePicture {
  /** Black on white, quiet zone included. */
  png: Uint8Array;
  width: number;
  height: number;
  /** Pixels per module; null for a crop, whose modules follow no grid. */
  moduleSize: number | null;
}

export interface ReadBarcode extends BarcodePicture {
  format: BarcodeFormat;
  payload: Uint8Array;
  printed?: PrintedFacts;
}

export type BarcodeOutcome =
  { barcodes: ReadBarcode[] } | { refusal: BarcodeRefusal };

/** A fault of the input. The worker returns it as data, since error classes do not cross threads. */
export class Refused extends Error {
  constructor(readonly refusal: BarcodeRefusal) {
    super(refusal);
  }
}
