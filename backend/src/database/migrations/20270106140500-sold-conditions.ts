import { Migration } from '@mikro-orm/migrations';

export class SoldConditions extends Migration {
  override up(): void {
    this.addSql(`alter table "booking" add column "conditions" jsonb null`);
  }
}
