import { Migration } from '@mikro-orm/migrations';

export class Bookings extends Migration {
  override up(): void {
    this.addSql(
      `create table "seat_hold" ("id" uuid not null, "departure_id" uuid not null, "holder_id" uuid not null, "slot" int null, "seats" int not null, "claims" jsonb not null, "state" text not null, "expires_at" timestamptz not null, constraint "seat_hold_pkey" primary key ("id"), constraint seat_hold_slot_range check (slot >= 1 and slot <= 3))`,
    );
    this.addSql(
      `create index "seat_hold_departure_id_index" on "seat_hold" ("departure_id")`,
    );
    this.addSql(
      `create index seat_hold_expiry on seat_hold (expires_at) where state = 'held'`,
    );
    this.addSql(
      `create unique index seat_hold_slot on seat_hold (holder_id, slot) where state = 'held'`,
    );
    this.addSql(
      `create table "booking" ("id" uuid not null, "number" text not null, "user_id" uuid not null, "product_id" uuid not null, "departure_id" uuid not null, "channel" text not null, "status" text not null, "adults" int not null, "children" int not null, "base_price_per_adult" int not null, "base_price_per_child" int not null, "price_per_adult" int not null, "price_per_child" int not null, "total_yen" int not null, "hold_expires_at" timestamptz null, "departure_date" date not null, "starts_at" timestamptz not null, "ends_at" timestamptz not null, "time_zone" text not null, "product" jsonb not null, "outline" jsonb not null, "terms" jsonb not null, "outbound_leg" jsonb null, "return_leg" jsonb null, "room_plan" jsonb null, "seat_preference" text not null default 'none', "request" text not null default '', "contact_email" text null, "contact_phone" text null, "confirmed_at" timestamptz null, "cancelled_at" timestamptz null, "cancel_reason" text null, "cancellation_fee_yen" int not null default 0, "request_key" text null, "created_by" uuid not null, "created_at" timestamptz not null, "updated_by" text null, "updated_at" timestamptz null, constraint "booking_pkey" primary key ("id"), constraint booking_party check (adults >= 1 and children >= 0), constraint booking_total check (total_yen = adults * price_per_adult + children * price_per_child))`,
    );
    this.addSql(
      `alter table "booking" add constraint "booking_number_unique" unique ("number")`,
    );
    this.addSql(
      `create index "booking_product_id_index" on "booking" ("product_id")`,
    );
    this.addSql(
      `create index "booking_departure_id_index" on "booking" ("departure_id")`,
    );
    this.addSql(
      `create index booking_departing on booking (departure_date) where status = 'confirmed'`,
    );
    this.addSql(
      `create unique index booking_request_key on booking (created_by, request_key) where request_key is not null`,
    );
    this.addSql(
      `create index "booking_newest" on "booking" ("created_at", "id")`,
    );
    this.addSql(
      `create index "booking_by_member" on "booking" ("user_id", "created_at")`,
    );
    this.addSql(
      `create table "traveller" ("id" uuid not null, "booking_id" uuid not null, "position" int not null, "name_latin" text not null, "family_name" text not null, "ticket_name" text not null, "birth_date" date not null, constraint "traveller_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index traveller_name_search on traveller using gin (ticket_name gin_trgm_ops)`,
    );
    this.addSql(
      `alter table "traveller" add constraint "traveller_position" unique ("booking_id", "position")`,
    );
    this.addSql(
      `create table "payment" ("id" uuid not null, "booking_id" uuid not null, "amount_yen" int not null, "status" text not null, "method" text not null, "failure" text null, "gateway_ref" text null, "accepted" boolean not null default false, "next_check_at" timestamptz null, "paid_at" timestamptz null, "created_at" timestamptz not null, constraint "payment_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "payment_booking_id_index" on "payment" ("booking_id")`,
    );
    this.addSql(
      `create index payment_due on payment (next_check_at) where next_check_at is not null`,
    );
    this.addSql(
      `create unique index payment_one_accepted on payment (booking_id) where accepted`,
    );
    this.addSql(
      `create unique index payment_one_open on payment (booking_id) where status = 'pending'`,
    );
    this.addSql(
      `create table "refund" ("id" uuid not null, "booking_id" uuid not null, "payment_id" uuid not null, "amount_yen" int not null, "reason" text not null, "method" text not null, "status" text not null default 'pending', "attempts" int not null default 0, "next_attempt_at" timestamptz null, "created_at" timestamptz not null, "completed_at" timestamptz null, "completed_by" text null, constraint "refund_pkey" primary key ("id"), constraint refund_amount check (amount_yen > 0))`,
    );
    this.addSql(
      `create index "refund_booking_id_index" on "refund" ("booking_id")`,
    );
    this.addSql(
      `alter table "refund" add constraint "refund_payment_id_unique" unique ("payment_id")`,
    );
    this.addSql(
      `create index refund_due on refund (next_attempt_at) where next_attempt_at is not null`,
    );
    this.addSql(
      `create index "refund_by_status" on "refund" ("status", "created_at", "id")`,
    );
    this.addSql(
      `alter table "seat_hold" add constraint "seat_hold_departure_id_foreign" foreign key ("departure_id") references "departure" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "booking" add constraint "booking_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "booking" add constraint "booking_product_id_foreign" foreign key ("product_id") references "product" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "booking" add constraint "booking_departure_id_foreign" foreign key ("departure_id") references "departure" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "traveller" add constraint "traveller_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "payment" add constraint "payment_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "refund" add constraint "refund_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "refund" add constraint "refund_payment_id_foreign" foreign key ("payment_id") references "payment" ("id") on update cascade on delete restrict`,
    );
  }
}
