import { Migration } from '@mikro-orm/migrations';

export class BookingByContact extends Migration {
  override up(): void {
    this.addSql(
      `create index booking_by_contact on booking (contact_email) where contact_email is not null`,
    );
  }
}
