import { Migration } from '@mikro-orm/migrations';

export class Pictures extends Migration {
  override up(): void {
    this.addSql(
      `create table "picture" ("id" uuid not null, "width" int not null, "height" int not null, "placeholder" text not null, "jpeg" bytea not null, "uploaded_by" uuid not null, "uploaded_at" timestamptz not null, constraint "picture_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create table "picture_copy" ("picture_id" uuid not null, "width" int not null, "webp" bytea not null, constraint "picture_copy_pkey" primary key ("picture_id", "width"))`,
    );
    this.addSql(
      `alter table "picture" add constraint "picture_uploaded_by_foreign" foreign key ("uploaded_by") references "account" ("id") on update cascade on delete restrict`,
    );
    this.addSql(
      `alter table "picture_copy" add constraint "picture_copy_picture_id_foreign" foreign key ("picture_id") references "picture" ("id") on update cascade on delete cascade`,
    );
  }
}
