import { Migration } from '@mikro-orm/migrations';

const JOINED = `coalesce(name, '') || ' ' || coalesce(name_ja, '')`;
const NAMES = `(case when (${JOINED}) is nfkc normalized then ${JOINED} else normalize(${JOINED}, nfkc) end)`;

export class InnNameSearch extends Migration {
  override up(): void {
    this.addSql(
      `create index accommodation_name_search on accommodation using gin (${NAMES} gin_trgm_ops)`,
    );
    this.addSql(
      `create index accommodation_name_characters on accommodation using gin (string_to_array(lower(${NAMES}), null))`,
    );
  }
}
