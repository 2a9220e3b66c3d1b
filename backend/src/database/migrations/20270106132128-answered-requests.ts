import { Migration } from '@mikro-orm/migrations';

export class AnsweredRequests extends Migration {
  override up(): void {
    this.addSql(
      `create table "answered_request" ("user_id" uuid not null, "key" text not null, "fingerprint" text not null, "result" jsonb not null, "answered_at" timestamptz not null, constraint "answered_request_pkey" primary key ("user_id", "key"))`,
    );
    this.addSql(
      `create index "answered_request_answered_at_index" on "answered_request" ("answered_at")`,
    );
  }
}
