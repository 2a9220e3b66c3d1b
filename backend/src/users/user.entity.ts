import { Check, Entity, Index, Property, type Opt } from '@mikro-orm/core';
import type {
  Locale,
  NotificationSettingsDto,
  Role,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { Row } from '../database/row';

/** SQL for what agents find a member by, in small letters with no accents or hyphens. 佐藤 花 loses its space. */
export const ACCOUNT_WORDS = `translate(lower(' ' || email
  || ' ' || regexp_replace(normalize(coalesce(name_latin, ''), nfd), '[\\u0300-\\u036f]', '', 'g')
  || ' ' || replace(normalize(coalesce(name_local, ''), nfkc), ' ', '')
  || ' ' || replace(coalesce(phone, ''), ' ', '')), '''()-', '')`;

/** The table is `account`, since `user` is a reserved word. */
@Entity({ tableName: 'account' })
@Check({ name: 'account_email_lower', expression: 'email = lower(email)' })
@Index({
  name: 'account_deletion_requested',
  expression:
    'create index account_deletion_requested on account (deletion_requested_at, id) where deletion_requested_at is not null',
})
@Index({
  name: 'account_search',
  expression: `create index account_search on account using gin (${ACCOUNT_WORDS} gin_trgm_ops) with (gin_pending_list_limit = 128)`,
})
@Index({
  name: 'account_characters',
  expression: `create index account_characters on account using gin (string_to_array(lower(${ACCOUNT_WORDS}), null)) with (gin_pending_list_limit = 128)`,
})
@Index({
  name: 'account_push_token',
  expression:
    'create index account_push_token on account (push_token) where push_token is not null',
})
export class User extends Row {
  /** The subject of this person's tokens. */
  @Property({ type: 'uuid' })
  authId: string & Opt = randomUUID();

  @Property({ type: 'text' })
  role: Role & Opt = 'member';

  @Property({ type: 'text', unique: true })
  email!: string;

  /** Set only together with a mailed code, so one without it has an unproved address. */
  @Property({ type: 'text', nullable: true })
  passwordHash: string | null = null;

  @Property({ type: 'text', nullable: true })
  nameLatin: string | null = null;

  @Property({ type: 'text', nullable: true })
  familyNameLatin: string | null = null;

  @Property({ type: 'text', nullable: true })
  nameLocal: string | null = null;

  @Property({ type: 'date', nullable: true })
  birthDate: string | null = null;

  @Property({ type: 'text', nullable: true })
  phone: string | null = null;

  @Property({ type: 'text' })
  locale: Locale & Opt = 'ja';

  @Property({ type: 'text', nullable: true })
  pushToken: string | null = null;

  /** The session that gave the token, which tells one of a member's phones from another. */
  @Property({ type: 'uuid', nullable: true })
  pushSessionId: string | null = null;

  @Property({ type: 'jsonb' })
  notifications: NotificationSettingsDto & Opt = {
    bookings: true,
    messages: true,
    itinerary: true,
    reminders: true,
  };

  @Property({ type: 'timestamptz', nullable: true })
  deletionRequestedAt: Date | null = null;

  @Property({ type: 'timestamptz' })
  createdAt!: Date;
}
