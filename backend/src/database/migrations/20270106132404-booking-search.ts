import { Migration } from '@mikro-orm/migrations';

export class BookingSearch extends Migration {
  override up(): void {
    this.addSql(`drop index "account_mailbox_ending"`);
    this
      .addSql(`create index account_characters on account using gin (string_to_array(lower(translate(lower(' ' || email
  || ' ' || regexp_replace(normalize(coalesce(name_latin, ''), nfd), '[\\u0300-\\u036f]', '', 'g')
  || ' ' || replace(normalize(coalesce(name_local, ''), nfkc), ' ', '')
  || ' ' || replace(coalesce(phone, ''), ' ', '')), '''()-', '')), null)) with (gin_pending_list_limit = 128)`);
    this
      .addSql(`create index booking_search on booking using gin (translate(' ' || lower(number) || ' ' || coalesce(contact_email, '')
  || ' ' || replace(coalesce(contact_phone, ''), ' ', ''), '''()-', '') gin_trgm_ops) with (gin_pending_list_limit = 128)`);
    this.addSql(`drop index if exists "account_search"`);
    this.addSql(
      `CREATE INDEX account_search ON account USING gin (translate(lower((((((((' '::text || email) || ' '::text) || regexp_replace(NORMALIZE(COALESCE(name_latin, ''::text), NFD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text)) || ' '::text) || replace(NORMALIZE(COALESCE(name_local, ''::text), NFKC), ' '::text, ''::text)) || ' '::text) || replace(COALESCE(phone, ''::text), ' '::text, ''::text))), '''()-'::text, ''::text) gin_trgm_ops) WITH (gin_pending_list_limit='128')`,
    );
    this.addSql(`drop index if exists "traveller_name_search"`);
    this.addSql(
      `CREATE INDEX traveller_name_search ON traveller USING gin (((' '::text || ticket_name)) gin_trgm_ops) WITH (gin_pending_list_limit='128')`,
    );
  }
}
