import { Migration } from '@mikro-orm/migrations';

export class NoticeAudiencesAndAddressSearch extends Migration {
  override up(): void {
    this.addSql(
      `create index account_mailbox_ending on account ((reverse(split_part(email, '@', 1)) collate "C"))`,
    );
    this.addSql(
      `alter table "announcement" add column "booking_number" text null, add column "departure_id" uuid null`,
    );
    this.addSql(
      `alter table "announcement" add constraint "announcement_departure_id_foreign" foreign key ("departure_id") references "departure" ("id") on update cascade on delete set null`,
    );
    this.addSql(
      `create index "announcement_departure_id_index" on "announcement" ("departure_id")`,
    );
  }
}
