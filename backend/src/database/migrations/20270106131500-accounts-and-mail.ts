import { Migration } from '@mikro-orm/migrations';

export class AccountsAndMail extends Migration {
  override up(): void {
    this.addSql(
      `alter table "mail" add column "topic" text null, add column "expires_at" timestamptz null`,
    );
    // A waiting sign-in code goes stale with the code.
    this.addSql(
      `update "mail" set "expires_at" = "created_at" + case
         when "subject" like 'Your % code' or "subject" like '%】確認コードのお知らせ' then interval '15 minutes'
         else interval '3 days' end`,
    );
    this.addSql(`alter table "mail" alter column "expires_at" set not null`);
    this.addSql(`create index "mail_topic_index" on "mail" ("topic")`);
    this.addSql(`alter table "session" add column "end_reason" text null`);
    this.addSql(`alter table "mailed_code" add column "used_in" text null`);
    this.addSql(`create index "notice_sent_at_index" on "notice" ("sent_at")`);
  }
}
