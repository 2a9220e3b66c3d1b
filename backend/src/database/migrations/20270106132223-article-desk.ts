import { Migration } from '@mikro-orm/migrations';

export class ArticleDesk extends Migration {
  override up(): void {
    this.addSql(
      `create table "article_revision" ("id" uuid not null, "article_id" uuid not null, "position" int not null, "kind" text not null, "content" jsonb not null, "picture_ids" uuid[] not null, "writer_id" uuid not null, "saved_by" text not null, "started_at" timestamptz not null, "saved_at" timestamptz not null, constraint "article_revision_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create index "article_revision_article_id_position_index" on "article_revision" ("article_id", "position")`,
    );
    this.addSql(
      `create table "article_day" ("article_id" uuid not null, "date" date not null, "reads" int not null, "chip_taps" int not null, "bookings" int not null, constraint "article_day_pkey" primary key ("article_id", "date"))`,
    );
    this.addSql(
      `alter table "article_revision" add constraint "article_revision_article_id_foreign" foreign key ("article_id") references "article" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "article_day" add constraint "article_day_article_id_foreign" foreign key ("article_id") references "article" ("id") on update cascade on delete cascade`,
    );
    this.addSql(
      `alter table "article" add column "product_ids" uuid[] not null default '{}', add column "changes" jsonb null, add column "field_edits" jsonb not null default '{}', add column "is_lead" boolean not null default false, add column "translation_id" uuid null, add column "headline_terms" tsvector null`,
    );
    this.addSql(
      `alter table "article" add constraint "article_translation_id_foreign" foreign key ("translation_id") references "article" ("id") on update cascade on delete set null`,
    );
    this.addSql(
      `create index "article_translation_id_index" on "article" ("translation_id")`,
    );
    this.addSql(
      `create index "article_leads" on "article" ("locale") where is_lead`,
    );
    this.addSql(
      `create index "article_headline_terms_index" on "article" using gin ("headline_terms")`,
    );
    this.addSql(
      `create index "article_locale_published_at_id_index" on "article" ("locale", "published_at", "id")`,
    );
    // An edit that waits on a device from before this may clash with the article's last save.
    this.addSql(`update article set field_edits = (
      select jsonb_object_agg(field, jsonb_build_object('version', version, 'writerId', save_id, 'turn', 0, 'by', updated_by))
      from unnest(array['title', 'summary', 'body', 'hero', 'heroAlt', 'destinationIds']) field)`);
    this.addSql(`insert into article_revision
        (id, article_id, position, kind, content, picture_ids, writer_id, saved_by, started_at, saved_at)
      select gen_random_uuid(), id, 1, case when published_at is null then 'edited' else 'published' end,
        jsonb_build_object('title', title, 'summary', summary, 'body', body, 'heroPictureId', hero_picture_id,
          'heroAlt', hero_alt, 'destinationIds', destination_ids, 'productIds', product_ids),
        picture_ids, gen_random_uuid(), updated_by, updated_at, updated_at
      from article`);
  }
}
