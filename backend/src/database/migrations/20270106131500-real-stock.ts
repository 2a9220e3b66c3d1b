import { Migration } from '@mikro-orm/migrations';

const CODE_PREFIXES = { product: 'P', leg: 'T', room_plan: 'RP' };

export class RealStock extends Migration {
  override up(): void {
    this.addCodeGenerators();
    this.addSql(
      `create table "run" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "leg_id" uuid not null, "date" date not null, "cancelled" boolean not null default false, "stopped" boolean not null default false, "departure_time" text null, "arrival_time" text null, "arrival_day_offset" int null, "stops" jsonb null, constraint "run_pkey" primary key ("id"), constraint run_times check (num_nulls(departure_time, arrival_time, arrival_day_offset, stops) % 4 = 0))`,
    );
    this.addSql(
      `alter table "run" add constraint "run_once_a_day" unique ("leg_id", "date")`,
    );
    this.addSql(
      `create table "stopped_night" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "accommodation_id" uuid not null, "date" date not null, constraint "stopped_night_pkey" primary key ("id"))`,
    );
    this.addSql(
      `alter table "stopped_night" add constraint "stopped_night_once" unique ("accommodation_id", "date")`,
    );
    this.addSql(
      `alter table "run" add constraint "run_leg_id_foreign" foreign key ("leg_id") references "leg" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "stopped_night" add constraint "stopped_night_accommodation_id_foreign" foreign key ("accommodation_id") references "accommodation" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "leg" add column "stops" jsonb not null default '[]', add column "first_date" date null, add column "last_date" date null, add column "weekdays" int[] not null default '{0,1,2,3,4,5,6}'`,
    );
    this.addSql(
      `alter table "leg_allotment" drop constraint leg_allotment_seats`,
    );
    this.addSql(
      `alter table "leg_allotment" alter column "id" set default gen_random_uuid()`,
    );
    this.addSql(
      `alter table "leg_allotment" alter column "updated_by" set default ''`,
    );
    this.addSql(
      `alter table "leg_allotment" alter column "updated_at" set default now()`,
    );
    this.addSql(
      `alter table "leg_allotment" alter column "total" drop not null`,
    );
    this.addSql(
      `alter table "leg_allotment" add constraint leg_allotment_seats check(held >= 0 and sold >= 0)`,
    );
    this.addSql(
      `alter table "accommodation" add column "description" text not null default '', add column "description_ja" text null, add column "access" text not null default '', add column "access_ja" text null, add column "paid_on_spot" text not null default '', add column "paid_on_spot_ja" text null, add column "picture_ids" uuid[] not null default '{}'`,
    );
    this.addSql(
      `alter table "room_plan" add column "picture_ids" uuid[] not null default '{}', add column "same_room_as_id" uuid null`,
    );
    this.addSql(
      `alter table "room_plan" add constraint "room_plan_same_room_as_id_foreign" foreign key ("same_room_as_id") references "room_plan" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `create index "room_plan_same_room_as_id_index" on "room_plan" ("same_room_as_id")`,
    );
    this.addSql(
      `alter table "room_plan" add constraint room_plan_not_its_own check(same_room_as_id <> id)`,
    );
    this.addSql(
      `alter table "room_allotment" drop constraint room_allotment_rooms`,
    );
    this.addSql(
      `alter table "room_allotment" alter column "id" set default gen_random_uuid()`,
    );
    this.addSql(
      `alter table "room_allotment" alter column "updated_by" set default ''`,
    );
    this.addSql(
      `alter table "room_allotment" alter column "updated_at" set default now()`,
    );
    this.addSql(
      `alter table "room_allotment" alter column "total" drop not null`,
    );
    this.addSql(
      `alter table "room_allotment" add constraint room_allotment_rooms check(held >= 0 and sold >= 0)`,
    );
    this.addSql(
      `alter table "product" add column "infant_age_limit" int not null default 0, add column "infants_per_adult" int not null default 0, add column "return_within_days" int not null default 0, add column "ticket_delivery" text not null default 'app', add column "ticket_days_before" int null, add column "price_includes" text not null default '', add column "price_includes_ja" text null, add column "price_excludes" text not null default '', add column "price_excludes_ja" text null, add column "minimum_party" int not null default 1, add column "escort" text not null default 'none'`,
    );
    this.addSql(
      `alter table "product_room_plan" add column "amounts_by_guests" jsonb not null default '[]'`,
    );
    this.addSql(
      `alter table "departure" add column "stopped" boolean not null default false`,
    );
    this.addSql(
      `update product set escort = 'escorted' where type = 'escorted_tour'`,
    );
  }

  /** P-1, P-2 and so on, passing over any that staff have typed themselves. */
  private addCodeGenerators(): void {
    for (const [table, prefix] of Object.entries(CODE_PREFIXES)) {
      this.addSql(`create sequence ${table}_code_number`);
      this.addSql(
        `alter table ${table} add column code text constraint ${table}_code_unique unique`,
      );
      this.addSql(
        `update ${table} set code = '${prefix}-' || nextval('${table}_code_number')`,
      );
      this.addSql('set constraints all immediate');
      this
        .addSql(`create function next_${table}_code() returns text language plpgsql as $$
        declare candidate text;
        begin
          loop
            candidate := '${prefix}-' || nextval('${table}_code_number');
            if not exists (select from ${table} where code = candidate) then return candidate; end if;
          end loop;
        end $$`);
      this.addSql(
        `alter table ${table} alter column code set not null, alter column code set default next_${table}_code()`,
      );
    }
  }
}
