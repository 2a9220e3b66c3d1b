import { Migration } from '@mikro-orm/migrations';

export class RefuseShortage extends Migration {
  override up(): void {
    this
      .addSql(`create function refuse_shortage(ids uuid[]) returns void language plpgsql as $$
      begin
        if cardinality(ids) > 0 then
          raise 'too little stock' using errcode = 'STOCK', detail = array_to_string(ids, ' ');
        end if;
      end $$`);
  }
}
