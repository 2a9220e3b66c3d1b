import { Migration } from '@mikro-orm/migrations';

const DESCRIBING_TABLES = [
  'product',
  'product_leg',
  'product_room_plan',
  'leg',
  'room_plan',
  'accommodation',
  'destination',
];

export class CatalogEdition extends Migration {
  override up(): void {
    this.addSql(
      `create table "catalog_edition" ("id" uuid not null, constraint "catalog_edition_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index product_on_sale on product (departure_area_id, market, destination_id) where published`,
    );
    this.addSql('insert into catalog_edition values (gen_random_uuid())');
    // The condition spares a transaction that changes many rows from writing it each time.
    this
      .addSql(`create function start_catalog_edition() returns trigger language plpgsql as $$
      begin
        update catalog_edition set id = gen_random_uuid() where xmin <> pg_current_xact_id()::xid;
        return null;
      end $$`);
    // Deferred to the commit, so that the row is locked last and briefly, and no two edits deadlock on it.
    for (const table of DESCRIBING_TABLES) {
      this
        .addSql(`create constraint trigger start_catalog_edition after insert or update or delete on ${table}
        deferrable initially deferred for each row execute function start_catalog_edition()`);
    }
  }
}
