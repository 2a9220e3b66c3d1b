import { Migration } from '@mikro-orm/migrations';

export class ChildPrices extends Migration {
  override up(): void {
    this.addSql(
      `create index "departure_child_prices" on "departure" ("product_id", "price_per_child")`,
    );
  }
}
