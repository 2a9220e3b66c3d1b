import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { References } from '../database/row';
import { User } from '../users/user.entity';

@Entity()
export class AuthorizationCode {
  @PrimaryKey({ type: 'text' })
  codeHash!: string;

  @References(() => User)
  userId!: string;

  @Property({ type: 'text' })
  codeChallenge!: string;

  @Property({ type: 'text' })
  redirectUri!: string;

  @Property({ type: 'timestamptz' })
  expiresAt!: Date;
}
