import { Migration } from '@mikro-orm/migrations';

export class RunUpdates extends Migration {
  override up(): void {
    this.addSql(
      `create table "run_update" ("id" uuid not null, "leg_id" uuid not null, "date" date not null, "position" int not null, "kind" text not null, "summary" text not null, "booking_count" int not null, "is_done" boolean not null, "due_at" timestamptz null, "attempts" int not null default 0, "created_by" text not null, "created_at" timestamptz not null, constraint "run_update_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "run_update_due_at_index" on "run_update" ("due_at")`,
    );
    this.addSql(
      `alter table "run_update" add constraint "run_update_leg_id_date_position_unique" unique ("leg_id", "date", "position")`,
    );
    this.addSql(
      `alter table "run_update" add constraint "run_update_leg_id_foreign" foreign key ("leg_id") references "leg" ("id") on update cascade on delete cascade`,
    );
  }
}
