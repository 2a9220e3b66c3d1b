import { Migration } from '@mikro-orm/migrations';

export class Catalog extends Migration {
  override up(): void {
    this.addSql(
      `create table "departure_area" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "name" text not null, "name_ja" text null, "position" int not null default 0, constraint "departure_area_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create table "leg" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "mode" text not null, "carrier" text not null, "carrier_ja" text null, "carrier_code" text null, "service_number" text not null, "service_number_ja" text null, "travel_class" text not null, "travel_class_ja" text null, "from_name" text not null, "from_name_ja" text null, "from_airport" text null, "from_terminal" text null, "from_zone" text not null, "departure_time" text not null, "to_name" text not null, "to_name_ja" text null, "to_airport" text null, "to_terminal" text null, "to_zone" text not null, "arrival_time" text not null, "arrival_day_offset" int not null default 0, "check_in_url" text null, "has_allotment" boolean not null default false, constraint "leg_pkey" primary key ("id"), constraint leg_arrival_day check (arrival_day_offset >= -1 and arrival_day_offset <= 2))`,
    );
    this.addSql(
      `create table "leg_allotment" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "date" date not null, "total" int not null, "held" int not null default 0, "sold" int not null default 0, "leg_id" uuid not null, constraint "leg_allotment_pkey" primary key ("id"), constraint leg_allotment_seats check (held >= 0 and sold >= 0 and held + sold <= total))`,
    );
    this.addSql(
      `alter table "leg_allotment" add constraint "leg_allotment_once_a_day" unique ("leg_id", "date")`,
    );
    this.addSql(
      `create table "destination" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "name" text not null, "name_ja" text null, "aliases" text[] not null, "country" text not null, "region" text not null, "parent_id" uuid null, "time_zone" text not null, "picture_id" uuid null, "search_keys" text[] not null, "region_key" text not null default '', constraint "destination_pkey" primary key ("id"), constraint destination_not_own_parent check (parent_id <> id))`,
    );
    this.addSql(
      `create index "destination_parent_id_index" on "destination" ("parent_id")`,
    );
    this.addSql(
      `create table "accommodation" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "name" text not null, "name_ja" text null, "address" text not null, "address_ja" text null, "phone" text not null, "check_in_time" text not null, "check_out_time" text not null default '10:00', "facilities" text[] not null, "picture_id" uuid null, constraint "accommodation_pkey" primary key ("id"))`,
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
      `create index "departure_cheapest" on "departure" ("product_id", "price_per_adult")`,
    );
    this.addSql(
      `alter table "departure" add constraint "departure_once_a_day" unique ("product_id", "date")`,
    );
    this.addSql(
      `alter table "leg_allotment" add constraint "leg_allotment_leg_id_foreign" foreign key ("leg_id") references "leg" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "destination" add constraint "destination_parent_id_foreign" foreign key ("parent_id") references "destination" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "destination" add constraint "destination_picture_id_foreign" foreign key ("picture_id") references "picture" ("id") on update cascade on delete restrict`,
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
  }
}
