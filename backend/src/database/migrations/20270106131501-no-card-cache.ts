import { Migration } from '@mikro-orm/migrations';

export class NoCardCache extends Migration {
  override up(): void {
    // A trigger can't be dropped while it has events waiting for the commit.
    this.addSql('set constraints all immediate');
    this.addSql('drop function start_catalog_edition cascade');
    this.addSql('drop table catalog_edition');
  }
}
