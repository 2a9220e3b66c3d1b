import { Migration } from '@mikro-orm/migrations';

export class FirstRelease extends Migration {
  override up(): void {
    this.addSql(
      `create table "airport_delay" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "airport_iata" text not null, "status" text not null, "delay_minutes" int null, constraint "airport_delay_pkey" primary key ("id"))`,
    );
    this.addSql(
      `alter table "airport_delay" add constraint "airport_delay_airport_iata_unique" unique ("airport_iata")`,
    );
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
      `create table "barcode" ("id" uuid not null, "format" text not null, "payload" bytea not null, "png" bytea not null, "sha256" text not null, "width" int not null, "height" int not null, "module_size" int null, "is_sample" boolean not null default false, "discard_after" timestamptz null, constraint "barcode_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index barcode_due on barcode (discard_after) where discard_after is not null`,
    );
    this.addSql(
      `create table "demo_seeding" ("id" uuid not null, "current_on" date null, constraint "demo_seeding_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create table "departure_area" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "name" text not null, "name_ja" text null, "position" int not null default 0, constraint "departure_area_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create table "leg" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "mode" text not null, "carrier" text not null, "carrier_ja" text null, "carrier_code" text null, "service_number" text not null, "service_number_ja" text null, "travel_class" text not null, "travel_class_ja" text null, "from_name" text not null, "from_name_ja" text null, "from_airport" text null, "from_terminal" text null, "from_zone" text not null, "departure_time" text not null, "to_name" text not null, "to_name_ja" text null, "to_airport" text null, "to_terminal" text null, "to_zone" text not null, "arrival_time" text not null, "arrival_day_offset" int not null default 0, "check_in_url" text null, "has_allotment" boolean not null default false, constraint "leg_pkey" primary key ("id"), constraint leg_arrival_day check (arrival_day_offset >= -1 and arrival_day_offset <= 2))`,
    );
    this.addSql(
      `create index leg_by_route on leg ((from_name || ' ' || to_name || ' ' || departure_time), id)`,
    );
    this.addSql(
      `create table "leg_allotment" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "date" date not null, "total" int not null, "held" int not null default 0, "sold" int not null default 0, "leg_id" uuid not null, constraint "leg_allotment_pkey" primary key ("id"), constraint leg_allotment_seats check (held >= 0 and sold >= 0 and held + sold <= total))`,
    );
    this.addSql(
      `alter table "leg_allotment" add constraint "leg_allotment_once_a_day" unique ("leg_id", "date")`,
    );
    this.addSql(
      `create table "mail" ("id" uuid not null, "recipient" text not null, "subject" text not null, "text" text not null, "attachments" jsonb not null, "attempts" int not null default 0, "next_attempt_at" timestamptz not null, "created_at" timestamptz not null, constraint "mail_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "mail_next_attempt_at_index" on "mail" ("next_attempt_at")`,
    );
    this.addSql(
      `create table "mailed_code" ("email" text not null, "code_hash" text not null, "tries" int not null, "expires_at" timestamptz not null, constraint "mailed_code_pkey" primary key ("email"))`,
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
      `create index account_search on account using gin (email gin_trgm_ops, name_local gin_trgm_ops)`,
    );
    this.addSql(
      `create index account_deletion_requested on account (deletion_requested_at, id) where deletion_requested_at is not null`,
    );
    this.addSql(
      `create table "staff_action" ("id" uuid not null, "user_id" uuid not null, "request" text not null, "status" int null, "requested_at" timestamptz not null, constraint "staff_action_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "staff_action_requested_at_index" on "staff_action" ("requested_at")`,
    );
    this.addSql(
      `create table "session" ("id" uuid not null, "user_id" uuid not null, "expires_at" timestamptz not null, "revoked" boolean not null, constraint "session_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "session_user_id_index" on "session" ("user_id")`,
    );
    this.addSql(
      `create table "picture" ("id" uuid not null, "width" int not null, "height" int not null, "placeholder" text not null, "jpeg" bytea not null, "uploaded_by" uuid not null, "uploaded_at" timestamptz not null, constraint "picture_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create table "picture_copy" ("picture_id" uuid not null, "width" int not null, "webp" bytea not null, constraint "picture_copy_pkey" primary key ("picture_id", "width"))`,
    );
    this.addSql(
      `create table "destination" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "name" text not null, "name_ja" text null, "aliases" text[] not null, "country" text not null, "region" text not null, "parent_id" uuid null, "time_zone" text not null, "picture_id" uuid null, "search_keys" text[] not null, "region_key" text not null default '', constraint "destination_pkey" primary key ("id"), constraint destination_not_own_parent check (parent_id <> id))`,
    );
    this.addSql(
      `create index "destination_parent_id_index" on "destination" ("parent_id")`,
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
      `create table "article" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "title" text not null, "summary" text not null, "body" text not null, "hero_picture_id" uuid null, "hero_alt" text not null, "destination_ids" uuid[] not null, "published_at" timestamptz null, "save_id" uuid not null, "linked_destination_ids" uuid[] not null, "teaser" text not null, "locale" text not null, "reading_minutes" int not null, "search_terms" tsvector not null, constraint "article_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "article_search_terms_index" on "article" using gin ("search_terms")`,
    );
    this.addSql(
      `create index "article_linked_destination_ids_index" on "article" using gin ("linked_destination_ids")`,
    );
    this.addSql(
      `create index "article_updated_at_id_index" on "article" ("updated_at", "id")`,
    );
    this.addSql(
      `create index "article_published_at_id_index" on "article" ("published_at", "id")`,
    );
    this.addSql(
      `create table "accommodation" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "name" text not null, "name_ja" text null, "address" text not null, "address_ja" text null, "phone" text not null, "check_in_time" text not null, "check_out_time" text not null default '10:00', "facilities" text[] not null, "picture_id" uuid null, constraint "accommodation_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "accommodation_by_name" on "accommodation" ("name", "id")`,
    );
    this.addSql(
      `create table "room_plan" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "accommodation_id" uuid not null, "name" text not null, "name_ja" text null, "description" text not null default '', "description_ja" text null, "meals" text not null, "sleeps" int not null, "has_allotment" boolean not null default false, constraint "room_plan_pkey" primary key ("id"), constraint room_plan_sleeps check (sleeps >= 1))`,
    );
    this.addSql(
      `create index "room_plan_accommodation_id_index" on "room_plan" ("accommodation_id")`,
    );
    this.addSql(
      `create table "room_allotment" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "date" date not null, "total" int not null, "held" int not null default 0, "sold" int not null default 0, "room_plan_id" uuid not null, constraint "room_allotment_pkey" primary key ("id"), constraint room_allotment_rooms check (held >= 0 and sold >= 0 and held + sold <= total))`,
    );
    this.addSql(
      `alter table "room_allotment" add constraint "room_allotment_once_a_night" unique ("room_plan_id", "date")`,
    );
    this.addSql(
      `create table "product" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "market" text not null, "type" text not null, "title" text not null, "title_ja" text null, "destination_id" uuid not null, "departure_area_id" uuid null, "accommodation_id" uuid null, "nights" int not null, "check_in_day" int not null default 1, "description" text not null default '', "description_ja" text null, "cancellation_terms" text not null default '', "cancellation_terms_ja" text null, "cancellation_schedule" jsonb not null, "age_bands" text not null default '', "age_bands_ja" text null, "outline" jsonb not null, "picture_ids" uuid[] not null, "companion_eligible" boolean not null default false, "published" boolean not null default false, constraint "product_pkey" primary key ("id"), constraint product_type_in_market check ((market = 'domestic') = starts_with(type, 'stay')), constraint product_stay check (nights >= 0 and check_in_day >= 1))`,
    );
    this.addSql(
      `create index "product_accommodation_id_index" on "product" ("accommodation_id")`,
    );
    this.addSql(
      `create index product_title_search on product using gin (normalize(coalesce(title, '') || ' ' || coalesce(title_ja, ''), nfkc) gin_trgm_ops)`,
    );
    this.addSql(`create index "product_by_title" on "product" ("title", "id")`);
    this.addSql(
      `create index "product_by_type" on "product" ("type", "departure_area_id")`,
    );
    this.addSql(
      `create index "product_by_destination" on "product" ("destination_id", "type", "departure_area_id")`,
    );
    this.addSql(
      `create table "product_room_plan" ("id" uuid not null, "product_id" uuid not null, "is_default" boolean not null default false, "extra_per_adult" int not null default 0, "extra_per_child" int not null default 0, "room_plan_id" uuid not null, constraint "product_room_plan_pkey" primary key ("id"), constraint product_room_plan_extras check (extra_per_adult >= 0 and extra_per_child >= 0 and (not is_default or extra_per_adult + extra_per_child = 0)))`,
    );
    this.addSql(
      `create index "product_room_plan_room_plan_id_index" on "product_room_plan" ("room_plan_id")`,
    );
    this.addSql(
      `create unique index product_room_plan_default on product_room_plan (product_id) where is_default`,
    );
    this.addSql(
      `alter table "product_room_plan" add constraint "product_room_plan_once" unique ("product_id", "room_plan_id")`,
    );
    this.addSql(
      `create table "product_leg" ("id" uuid not null, "product_id" uuid not null, "is_default" boolean not null default false, "extra_per_adult" int not null default 0, "extra_per_child" int not null default 0, "leg_id" uuid not null, "direction" text not null, "day" int not null, constraint "product_leg_pkey" primary key ("id"), constraint product_leg_day check (day >= 1), constraint product_leg_extras check (extra_per_adult >= 0 and extra_per_child >= 0 and (not is_default or extra_per_adult + extra_per_child = 0)))`,
    );
    this.addSql(
      `create index "product_leg_leg_id_index" on "product_leg" ("leg_id")`,
    );
    this.addSql(
      `create unique index product_leg_default on product_leg (product_id, direction) where is_default`,
    );
    this.addSql(
      `alter table "product_leg" add constraint "product_leg_once" unique ("product_id", "leg_id")`,
    );
    this.addSql(
      `create table "departure" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "product_id" uuid not null, "date" date not null, "price_per_adult" int not null, "price_per_child" int not null, "seats_total" int not null, "seats_held" int not null default 0, "seats_sold" int not null default 0, constraint "departure_pkey" primary key ("id"), constraint departure_prices check (price_per_adult >= 0 and price_per_child >= 0), constraint departure_seats check (seats_held >= 0 and seats_sold >= 0 and seats_held + seats_sold <= seats_total))`,
    );
    this.addSql(
      `create index "departure_cheapest" on "departure" ("product_id", "price_per_adult", "date")`,
    );
    this.addSql(
      `alter table "departure" add constraint "departure_once_a_day" unique ("product_id", "date")`,
    );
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
      `create index booking_to_complete on booking (ends_at) where status = 'in_travel'`,
    );
    this.addSql(
      `create index booking_to_start on booking (starts_at) where status = 'confirmed'`,
    );
    this.addSql(
      `create index booking_travelling on booking (departure_date, departure_id) where status in ('confirmed', 'in_travel')`,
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
      `create table "thread" ("booking_id" uuid not null, "last_seq" int not null, "last_message_at" timestamptz not null, "waiting_since" timestamptz null, "member_unread" int not null, "agency_unread" int not null, "closed_by" text null, "closed_at" timestamptz null, constraint "thread_pkey" primary key ("booking_id"))`,
    );
    this.addSql(
      `create index thread_answered on thread (last_message_at, booking_id) where waiting_since is null`,
    );
    this.addSql(
      `create index thread_waiting on thread (waiting_since, booking_id) where waiting_since is not null`,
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
      `create table "notice" ("id" uuid not null, "user_id" uuid not null, "booking_id" uuid null, "kind" text not null, "title" text not null, "body" text not null, "title_ja" text null, "body_ja" text null, "dedupe_key" text null, "pushed" boolean not null, "sent_at" timestamptz not null, "read_at" timestamptz null, constraint "notice_pkey" primary key ("id"))`,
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
      `create table "message" ("id" uuid not null, "booking_id" uuid not null, "seq" int not null, "sender_id" uuid not null, "side" text not null, "client_id" text not null, "body" text not null, "sent_at" timestamptz not null, "read_at" timestamptz null, constraint "message_pkey" primary key ("id"))`,
    );
    this.addSql(
      `alter table "message" add constraint "message_sent_once" unique ("sender_id", "client_id")`,
    );
    this.addSql(
      `alter table "message" add constraint "message_booking_id_seq_unique" unique ("booking_id", "seq")`,
    );
    this.addSql(
      `create table "local_contact" ("id" uuid not null, "booking_id" uuid not null, "position" int not null, "label" text not null, "label_ja" text null, "phone" text not null, "hours" text not null, "hours_ja" text null, constraint "local_contact_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "local_contact_booking_id_index" on "local_contact" ("booking_id")`,
    );
    this.addSql(
      `create table "itinerary_item" ("id" uuid not null, "booking_id" uuid not null, "position" int not null, "day" int not null, "kind" text not null, "title" text not null, "title_ja" text null, "detail" text not null default '', "detail_ja" text null, "starts_at" timestamptz not null, "start_zone" text not null, "ends_at" timestamptz null, "end_zone" text null, "from_name" text null, "from_name_ja" text null, "to_name" text null, "to_name_ja" text null, "airport_iata" text null, "arrival_iata" text null, "terminal" text null, "carrier_code" text null, "service_number" text null, "service_number_ja" text null, "check_in_url" text null, "accommodation_id" uuid null, constraint "itinerary_item_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "itinerary_item_booking_id_index" on "itinerary_item" ("booking_id")`,
    );
    this.addSql(
      `create index "itinerary_item_accommodation_id_index" on "itinerary_item" ("accommodation_id")`,
    );
    this.addSql(
      `create table "ticket" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "booking_id" uuid not null, "itinerary_item_id" uuid not null, "traveller_id" uuid not null, "ticket_number" text null, "reservation_number" text null, "airline_code" text null, "car" text null, "seat" text null, "collection" text null, "collection_ja" text null, "check_in_url" text null, "barcode_id" uuid null, "issued_at" timestamptz not null, "withdrawn_at" timestamptz null, constraint "ticket_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "ticket_booking_id_index" on "ticket" ("booking_id")`,
    );
    this.addSql(
      `create index "ticket_traveller_id_index" on "ticket" ("traveller_id")`,
    );
    this.addSql(
      `create index "ticket_barcode_id_index" on "ticket" ("barcode_id")`,
    );
    this.addSql(
      `alter table "ticket" add constraint "ticket_per_traveller_and_leg" unique ("itinerary_item_id", "traveller_id")`,
    );
    this.addSql(
      `create table "itinerary" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "booking_id" uuid not null, constraint "itinerary_pkey" primary key ("id"))`,
    );
    this.addSql(
      `alter table "itinerary" add constraint "itinerary_booking_id_unique" unique ("booking_id")`,
    );
    this.addSql(
      `create table "authorization_code" ("code_hash" text not null, "user_id" uuid not null, "code_challenge" text not null, "redirect_uri" text not null, "expires_at" timestamptz not null, constraint "authorization_code_pkey" primary key ("code_hash"))`,
    );
    this.addSql(
      `alter table "leg_allotment" add constraint "leg_allotment_leg_id_foreign" foreign key ("leg_id") references "leg" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "staff_action" add constraint "staff_action_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "session" add constraint "session_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "picture" add constraint "picture_uploaded_by_foreign" foreign key ("uploaded_by") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "picture_copy" add constraint "picture_copy_picture_id_foreign" foreign key ("picture_id") references "picture" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "destination" add constraint "destination_parent_id_foreign" foreign key ("parent_id") references "destination" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "destination" add constraint "destination_picture_id_foreign" foreign key ("picture_id") references "picture" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "coupon" add constraint "coupon_destination_id_foreign" foreign key ("destination_id") references "destination" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "article" add constraint "article_hero_picture_id_foreign" foreign key ("hero_picture_id") references "picture" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "accommodation" add constraint "accommodation_picture_id_foreign" foreign key ("picture_id") references "picture" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "room_plan" add constraint "room_plan_accommodation_id_foreign" foreign key ("accommodation_id") references "accommodation" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "room_allotment" add constraint "room_allotment_room_plan_id_foreign" foreign key ("room_plan_id") references "room_plan" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "product" add constraint "product_destination_id_foreign" foreign key ("destination_id") references "destination" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "product" add constraint "product_departure_area_id_foreign" foreign key ("departure_area_id") references "departure_area" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "product" add constraint "product_accommodation_id_foreign" foreign key ("accommodation_id") references "accommodation" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "product_room_plan" add constraint "product_room_plan_product_id_foreign" foreign key ("product_id") references "product" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "product_room_plan" add constraint "product_room_plan_room_plan_id_foreign" foreign key ("room_plan_id") references "room_plan" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "product_leg" add constraint "product_leg_product_id_foreign" foreign key ("product_id") references "product" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "product_leg" add constraint "product_leg_leg_id_foreign" foreign key ("leg_id") references "leg" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "departure" add constraint "departure_product_id_foreign" foreign key ("product_id") references "product" ("id") on update cascade on delete cascade`,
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
      `alter table "thread" add constraint "thread_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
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
    this.addSql(
      `alter table "notice" add constraint "notice_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "notice" add constraint "notice_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "message" add constraint "message_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "message" add constraint "message_sender_id_foreign" foreign key ("sender_id") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "local_contact" add constraint "local_contact_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "itinerary_item" add constraint "itinerary_item_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "itinerary_item" add constraint "itinerary_item_accommodation_id_foreign" foreign key ("accommodation_id") references "accommodation" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "ticket" add constraint "ticket_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "ticket" add constraint "ticket_itinerary_item_id_foreign" foreign key ("itinerary_item_id") references "itinerary_item" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "ticket" add constraint "ticket_traveller_id_foreign" foreign key ("traveller_id") references "traveller" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "ticket" add constraint "ticket_barcode_id_foreign" foreign key ("barcode_id") references "barcode" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "itinerary" add constraint "itinerary_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "authorization_code" add constraint "authorization_code_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
  }
}
