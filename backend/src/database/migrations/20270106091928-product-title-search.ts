import { Migration } from '@mikro-orm/migrations';

const TYPED = `coalesce(title, '') || ' ' || coalesce(title_ja, '')`;
const TITLES = `(case when (${TYPED}) is nfkc normalized then ${TYPED} else normalize(${TYPED}, nfkc) end)`;

export class ProductTitleSearch extends Migration {
  override up(): void {
    this.addSql('drop index product_title_search');
    this.addSql(
      `create index product_title_search on product using gin (${TITLES} gin_trgm_ops)`,
    );
    this.addSql(
      `create index product_title_characters on product using gin (string_to_array(lower(${TITLES}), null))`,
    );
  }
}
