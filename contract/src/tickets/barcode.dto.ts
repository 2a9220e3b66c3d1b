import { Nullable, OneOf, Optional, Text } from '../common/fields';
import {
  BARCODE_FORMATS,
  BARCODE_LIMITS,
  type BarcodeFormat,
} from './barcode-facts';

/** Fields are as the pass spells them: flight `0186`, seat `023A`. */
export class BoardingPassLegDto {
  from!: string;
  to!: string;
  carrier!: string;
  flight!: string;
  /** 1–366; a pass names no year. */
  dayOfYear!: number;
  seat!: string | null;
  /** The compartment's letter, such as `Y`. */
  cabin!: string | null;
  /** The check-in sequence number. */
  sequenceNumber!: string | null;
  reservationNumber!: string | null;
  ticketNumber!: string | null;
}

export class BoardingPassDto {
  /** Family name first, cut at 20: `SATO/HANAMS`. */
  name!: string;
  legs!: BoardingPassLegDto[];
}

/** A PNG, black on white with its quiet zone. It never changes; a new barcode has a new id. */
export class BarcodeDto {
  id!: string;
  format!: BarcodeFormat;
  /** Of the PNG, in hex. */
  sha256!: string;
  width!: number;
  height!: number;
  /** Pixels per module, which divides both sides; null for a crop of the original. */
  moduleSize!: number | null;
  /** Made up by the demo; no kiosk accepts it. */
  isSample!: boolean;
}

export class ReadBarcodeDto extends BarcodeDto {
  payloadBase64!: string;
  /** A path on this server, for agents and for the member whose ticket carries it. */
  barcodeImageUrl!: string;
  boardingPass?: BoardingPassDto;
}

export class ReadBarcodeListDto {
  items!: ReadBarcodeDto[];
}

/** What `POST /staff/barcodes` takes in place of a `file`. */
export class PastedBarcodeDto {
  /** The code's content, kept exactly as UTF-8. Boarding passes on lines of their own make a code each. */
  @Nullable()
  @Text({ max: BARCODE_LIMITS.pastedCharacters, exact: true })
  text?: string | null;

  /** PDF417 unless given. */
  @Optional()
  @OneOf(BARCODE_FORMATS)
  format?: BarcodeFormat;
}
