import { Migration } from '@mikro-orm/migrations';

export class Extensions extends Migration {
  override up(): void {
    this.addSql('create extension if not exists pg_trgm');
  }
}
