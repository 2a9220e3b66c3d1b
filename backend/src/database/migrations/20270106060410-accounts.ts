import { Migration } from '@mikro-orm/migrations';

export class Accounts extends Migration {
  override up(): void {
    this.addSql(
      `create table "mail" ("id" uuid not null, "recipient" text not null, "subject" text not null, "text" text not null, "attachments" jsonb not null, "attempts" int not null default 0, "next_attempt_at" timestamptz not null, "created_at" timestamptz not null, constraint "mail_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "mail_next_attempt_at_index" on "mail" ("next_attempt_at")`,
    );
    this.addSql(
      `create table "rate_window" ("key" text not null, "used" int not null, "ends_at" timestamptz not null, constraint "rate_window_pkey" primary key ("key"))`,
    );
    this.addSql(
      `create table "account" ("id" uuid not null, "auth_id" uuid not null, "role" text not null default 'member', "email" text not null, "password_hash" text null, "name_latin" text null, "family_name_latin" text null, "name_local" text null, "birth_date" date null, "phone" text null, "locale" text not null default 'ja', "push_token" text null, "notifications" jsonb not null, "deletion_requested_at" timestamptz null, "created_at" timestamptz not null, constraint "account_pkey" primary key ("id"), constraint account_email_lower check (email = lower(email)))`,
    );
    this.addSql(
      `alter table "account" add constraint "account_email_unique" unique ("email")`,
    );
    this.addSql(
      `create index account_deletion_requested on account (deletion_requested_at, id) where deletion_requested_at is not null`,
    );
    this.addSql(
      `create table "session" ("id" uuid not null, "user_id" uuid not null, "expires_at" timestamptz not null, "revoked" boolean not null, constraint "session_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "session_user_id_index" on "session" ("user_id")`,
    );
    this.addSql(
      `alter table "session" add constraint "session_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
  }
}
