import { Migration } from '@mikro-orm/migrations';

export class StaffActions extends Migration {
  override up(): void {
    this.addSql(
      `create table "staff_action" ("id" uuid not null, "user_id" uuid not null, "request" text not null, "status" int null, "requested_at" timestamptz not null, constraint "staff_action_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "staff_action_requested_at_index" on "staff_action" ("requested_at")`,
    );
    this.addSql(
      `alter table "staff_action" add constraint "staff_action_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `create index account_search on account using gin (email gin_trgm_ops, name_local gin_trgm_ops)`,
    );
  }
}
