import { Migration } from '@mikro-orm/migrations';

export class NoticeLanguages extends Migration {
  override up(): void {
    this.addSql(
      `alter table "notice" add column "title_ja" text null, add column "body_ja" text null`,
    );
  }
}
