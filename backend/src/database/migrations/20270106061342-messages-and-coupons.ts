import { Migration } from '@mikro-orm/migrations';

export class MessagesAndCoupons extends Migration {
  override up(): void {
    this.addSql(
      `create table "announcement" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "title" text not null, "body" text not null, "count" int not null, "only_user_id" uuid null, constraint "announcement_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "announcement_only_user_id_index" on "announcement" ("only_user_id")`,
    );
    this.addSql(
      `create index "announcement_updated_at_id_index" on "announcement" ("updated_at", "id")`,
    );
    this.addSql(
      `create table "coupon" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "destination_id" uuid not null, "title" text not null, "title_ja" text null, "code" text not null, "conditions" text not null, "conditions_ja" text null, "valid_from" date not null, "valid_to" date not null, constraint "coupon_pkey" primary key ("id"), constraint coupon_period check (valid_from <= valid_to))`,
    );
    this.addSql(
      `create index "coupon_valid_to_id_index" on "coupon" ("valid_to", "id")`,
    );
    this.addSql(
      `create index "coupon_destination_id_valid_to_index" on "coupon" ("destination_id", "valid_to")`,
    );
    this.addSql(
      `create table "thread" ("booking_id" uuid not null, "last_seq" int not null, "last_message_at" timestamptz not null, "waiting_since" timestamptz null, "member_unread" int not null, "agency_unread" int not null, "closed_by" text null, "closed_at" timestamptz null, constraint "thread_pkey" primary key ("booking_id"))`,
    );
    this.addSql(
      `create index thread_answered on thread (last_message_at, booking_id) where waiting_since is null`,
    );
    this.addSql(
      `create index thread_waiting on thread (waiting_since, booking_id) where waiting_since is not null`,
    );
    this.addSql(
      `create table "message" ("id" uuid not null, "booking_id" uuid not null, "seq" int not null, "sender_id" uuid not null, "side" text not null, "client_id" text not null, "body" text not null, "sent_at" timestamptz not null, "read_at" timestamptz null, constraint "message_pkey" primary key ("id"))`,
    );
    this.addSql(
      `alter table "message" add constraint "message_sent_once" unique ("sender_id", "client_id")`,
    );
    this.addSql(
      `alter table "message" add constraint "message_booking_id_seq_unique" unique ("booking_id", "seq")`,
    );
    this.addSql(
      `alter table "coupon" add constraint "coupon_destination_id_foreign" foreign key ("destination_id") references "destination" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "thread" add constraint "thread_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "message" add constraint "message_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "message" add constraint "message_sender_id_foreign" foreign key ("sender_id") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "notice" add constraint "notice_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
    );
  }
}
