import { Migration } from '@mikro-orm/migrations';

export class CheapestDeparture extends Migration {
  override up(): void {
    this.addSql(`drop index "departure_cheapest"`);
    this.addSql(
      `create index "departure_cheapest" on "departure" ("product_id", "price_per_adult", "date")`,
    );
  }
}
