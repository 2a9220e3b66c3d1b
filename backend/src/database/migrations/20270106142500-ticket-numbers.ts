import { Migration } from '@mikro-orm/migrations';

export class TicketNumbers extends Migration {
  override up(): void {
    this.addSql(
      `create index ticket_by_number on ticket (translate(ticket_number, ' -', ''))`,
    );
  }
}
