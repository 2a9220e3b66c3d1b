import { Migration } from '@mikro-orm/migrations';

export class ItinerariesAndTickets extends Migration {
  override up(): void {
    this.addSql(
      `create table "airport_delay" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "airport_iata" text not null, "status" text not null, "delay_minutes" int null, constraint "airport_delay_pkey" primary key ("id"))`,
    );
    this.addSql(
      `alter table "airport_delay" add constraint "airport_delay_airport_iata_unique" unique ("airport_iata")`,
    );
    this.addSql(
      `create table "barcode" ("id" uuid not null, "format" text not null, "payload" bytea not null, "png" bytea not null, "sha256" text not null, "width" int not null, "height" int not null, "module_size" int null, "is_sample" boolean not null default false, "discard_after" timestamptz null, constraint "barcode_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index barcode_due on barcode (discard_after) where discard_after is not null`,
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
      `create index booking_to_complete on booking (ends_at) where status = 'in_travel'`,
    );
    this.addSql(
      `create index booking_to_start on booking (starts_at) where status = 'confirmed'`,
    );
  }
}
