import { Migration } from '@mikro-orm/migrations';

export class SignIn extends Migration {
  override up(): void {
    this.addSql(
      `create table "demo_seeding" ("id" uuid not null, "current_on" date null, constraint "demo_seeding_pkey" primary key ("id"))`,
    );
    this.addSql(
      `create table "mailed_code" ("email" text not null, "code_hash" text not null, "tries" int not null, "expires_at" timestamptz not null, constraint "mailed_code_pkey" primary key ("email"))`,
    );
    this.addSql(
      `create table "authorization_code" ("code_hash" text not null, "user_id" uuid not null, "code_challenge" text not null, "redirect_uri" text not null, "expires_at" timestamptz not null, constraint "authorization_code_pkey" primary key ("code_hash"))`,
    );
    this.addSql(
      `alter table "authorization_code" add constraint "authorization_code_user_id_foreign" foreign key ("user_id") references "account" ("id") on update cascade on delete restrict`,
    );
  }
}
