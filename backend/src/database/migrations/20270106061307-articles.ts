import { Migration } from '@mikro-orm/migrations';

export class Articles extends Migration {
  override up(): void {
    this.addSql(
      `create table "article" ("id" uuid not null, "version" int not null default 1, "updated_by" text not null, "updated_at" timestamptz not null, "title" text not null, "summary" text not null, "body" text not null, "hero_picture_id" uuid null, "hero_alt" text not null, "destination_ids" uuid[] not null, "published_at" timestamptz null, "save_id" uuid not null, "linked_destination_ids" uuid[] not null, "teaser" text not null, "locale" text not null, "reading_minutes" int not null, "search_terms" tsvector not null, constraint "article_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "article_search_terms_index" on "article" using gin ("search_terms")`,
    );
    this.addSql(
      `create index "article_linked_destination_ids_index" on "article" using gin ("linked_destination_ids")`,
    );
    this.addSql(
      `create index "article_updated_at_id_index" on "article" ("updated_at", "id")`,
    );
    this.addSql(
      `create index "article_published_at_id_index" on "article" ("published_at", "id")`,
    );
    this.addSql(
      `alter table "article" add constraint "article_hero_picture_id_foreign" foreign key ("hero_picture_id") references "picture" ("id") on update cascade on delete restrict`,
    );
  }
}
