import { Migration } from '@mikro-orm/migrations';

export class StaffListIndexes extends Migration {
  override up(): void {
    this.addSql(
      `create index leg_by_route on leg ((from_name || ' ' || to_name || ' ' || departure_time), id)`,
    );
    this.addSql(
      `create index "accommodation_by_name" on "accommodation" ("name", "id")`,
    );
    this.addSql(
      `create index product_title_search on product using gin (normalize(coalesce(title, '') || ' ' || coalesce(title_ja, ''), nfkc) gin_trgm_ops)`,
    );
    this.addSql(`create index "product_by_title" on "product" ("title", "id")`);
  }
}
