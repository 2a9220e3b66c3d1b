import { Migration } from '@mikro-orm/migrations';

export class TravellingIndex extends Migration {
  override up(): void {
    this.addSql(`drop index "booking_departing"`);
    this.addSql(
      `create index booking_travelling on booking (departure_date, departure_id) where status in ('confirmed', 'in_travel')`,
    );
  }
}
