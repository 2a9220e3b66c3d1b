import { Migration } from '@mikro-orm/migrations';

export class Notices extends Migration {
  override up(): void {
    this.addSql(
      `create table "notice" ("id" uuid not null, "user_id" uuid not null, "booking_id" uuid null, "kind" text not null, "title" text not null, "body" text not null, "dedupe_key" text null, "pushed" boolean not null, "sent_at" timestamptz not null, "read_at" timestamptz null, constraint "notice_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index notice_unread on notice (user_id) where read_at is null`,
    );
    this.addSql(
      `create index "notice_user_id_sent_at_id_index" on "notice" ("user_id", "sent_at", "id")`,
    );
    this.addSql(
      `create unique index notice_once on notice (user_id, dedupe_key, booking_id) nulls not distinct where dedupe_key is not null`,
    );
    this.addSql(
      `alter table "notice" add constraint "notice_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
  }
}
