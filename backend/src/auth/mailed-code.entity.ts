import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** The one live code that can prove an address. */
@Entity()
export class MailedCode {
  @PrimaryKey({ type: 'text' })
  email!: string;

  @Property({ type: 'text' })
  codeHash!: string;

  @Property({ type: 'integer' })
  tries!: number;

  @Property({ type: 'timestamptz' })
  expiresAt!: Date;
}
