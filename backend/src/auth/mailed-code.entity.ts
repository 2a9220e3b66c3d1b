import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** The one live code that can prove an address. */
@Entity()
export class MailedCode {
  @PrimaryKey({ type: 'text' })
  email!: string;

  @Property({ type: 'text' })
  codeHash!: string;

  /** The PKCE challenge of the visit that used it. That visit alone may repeat its request. */
  @Property({ type: 'text', nullable: true })
  usedIn!: string | null;

  /** Wrong guesses. */
  @Property({ type: 'integer' })
  tries!: number;

  @Property({ type: 'timestamptz' })
  expiresAt!: Date;
}
