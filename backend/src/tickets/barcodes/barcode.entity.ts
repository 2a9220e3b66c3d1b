import { Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type { BarcodeFormat } from '@travel-booking/contract';
import { Row } from '../../database/row';
import type { PrintedFacts } from './engine/barcode-job';

/** Never changed once stored. */
@Entity()
@Index({
  name: 'barcode_due',
  expression:
    'create index barcode_due on barcode (discard_after) where discard_after is not null',
})
export class Barcode extends Row {
  @Property({ type: 'text' })
  format!: BarcodeFormat;

  @Property({ type: 'blob' })
  payload!: Buffer;

  @Property({ type: 'blob', lazy: true })
  png!: Buffer;

  @Property({ type: 'text' })
  sha256!: string;

  @Property({ type: 'integer' })
  width!: number;

  @Property({ type: 'integer' })
  height!: number;

  @Property({ type: 'integer', nullable: true })
  moduleSize: number | null = null;

  @Property({ type: 'json', nullable: true })
  printed: PrintedFacts | null = null;

  @Property({ type: 'boolean' })
  isSample: boolean & Opt = false;

  /** When to delete it unless a ticket carries it; null once one was found to. */
  @Property({ type: 'timestamptz', nullable: true })
  discardAfter: Date | null = null;
}
