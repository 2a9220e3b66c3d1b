import { Migration } from '@mikro-orm/migrations';

export class Statements extends Migration {
  override up(): void {
    this.addSql(
      `create table "statement" ("id" uuid not null, "booking_id" uuid not null, "number" int not null, "version" text not null, "agreed_at" timestamptz null, "text" jsonb null, "issued_at" timestamptz null, constraint "statement_pkey" primary key ("id"))`,
    );
    this.addSql(
      `alter table "statement" add constraint "statement_once" unique ("booking_id", "number")`,
    );
    this.addSql(
      `alter table "statement" add constraint "statement_booking_id_foreign" foreign key ("booking_id") references "booking" ("id") on update cascade on delete cascade`,
    );
  }
}
