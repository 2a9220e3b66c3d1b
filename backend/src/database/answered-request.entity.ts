import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** A write that came with an `Idempotency-Key`, and went through. */
@Entity()
export class AnsweredRequest {
  @PrimaryKey({ type: 'uuid' })
  userId!: string;

  @PrimaryKey({ type: 'text' })
  key!: string;

  @Property({ type: 'text' })
  fingerprint!: string;

  /** An id or counts, and never personal data. */
  @Property({ type: 'jsonb' })
  result!: { value: unknown };

  @Property({ type: 'timestamptz', index: true })
  answeredAt!: Date;
}
