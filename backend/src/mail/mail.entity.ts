import { Entity, Property, type Opt } from '@mikro-orm/core';
import { Row } from '../database/row';

export interface MailFile {
  filename: string;
  contentType: string;
  content: string;
}

/** A file, or the kind and id from which `MailFiles` makes one. */
export type MailAttachment = MailFile | { kind: string; id: string };

/** A mail that waits to be sent. It is deleted once the SMTP server has taken or refused it, or at `expiresAt`. */
@Entity()
export class Mail extends Row {
  @Property({ type: 'text' })
  recipient!: string;

  @Property({ type: 'text' })
  subject!: string;

  @Property({ type: 'text' })
  text!: string;

  @Property({ type: 'jsonb' })
  attachments!: MailAttachment[];

  @Property({ type: 'text', nullable: true, index: true })
  topic!: string | null;

  @Property({ type: 'integer' })
  attempts: number & Opt = 0;

  @Property({ type: 'timestamptz', index: true })
  nextAttemptAt!: Date;

  @Property({ type: 'timestamptz' })
  expiresAt!: Date;

  @Property({ type: 'timestamptz' })
  createdAt!: Date;
}
