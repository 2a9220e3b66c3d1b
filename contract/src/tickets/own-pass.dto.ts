import { Id, Optional } from '../common/fields';
import type { PassMismatch } from '../rules/boarding-pass';
import { TicketDto } from './ticket.dto';

/** Sent beside the `file` only for a code that is no IATA boarding pass, and so names nobody. */
export class OwnPassPlaceDto {
  @Optional()
  @Id()
  itineraryItemId?: string;

  @Optional()
  @Id()
  travellerId?: string;
}

/** A pass, or one leg of it, that fits no traveller and flight of the trip. */
export class UnusedPassDto {
  name!: string;
  /** `NH 51 HND→CTS` */
  flight!: string;
  date!: string;
  differences!: PassMismatch[];
}

export class AddedPassesDto {
  /** The member's own tickets that the file made. */
  items!: TicketDto[];
  unused!: UnusedPassDto[];
}
