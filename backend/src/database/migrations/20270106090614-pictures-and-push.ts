import { Migration } from '@mikro-orm/migrations';

export class PicturesAndPush extends Migration {
  override up(): void {
    this.addSql(`alter table "account" add column "push_session_id" uuid null`);
    this.addSql(
      `create index account_push_token on account (push_token) where push_token is not null`,
    );
    this.addSql(
      `alter table "picture" add column "is_public" boolean not null default false, add column "last_used_at" timestamptz not null default now()`,
    );
    this.addSql(
      `alter table "article" add column "picture_ids" uuid[] not null default '{}'`,
    );
    this.addSql(
      `create index "article_picture_ids_index" on "article" using gin ("picture_ids")`,
    );
    this.addSql(`update article set picture_ids = array(
      select hero_picture_id where hero_picture_id is not null
      union select (regexp_matches(body, '<img src="/pictures/([^/]+)/', 'g'))[1]::uuid)`);
    this.addSql(`update picture set is_public = true where id in (
      select picture_id from destination
      union select picture_id from accommodation
      union select unnest(picture_ids) from product where published
      union select (product ->> 'pictureId')::uuid from booking)`);
  }
}
