import { Injectable } from '@nestjs/common';
import {
  dateRule,
  idRule,
  isErasedAddress,
  type AudienceQueryDto,
  type BookedDepartureDto,
  type BookedDeparturePageDto,
  type SearchPageQueryDto,
} from '@travel-booking/contract';
import { invalidInput } from '../common/api-error';
import { Clock } from '../common/clock';
import {
  containsPattern,
  pageSize,
  readCursor,
  toPage,
} from '../common/paging';
import { Database } from '../database/database';

export interface Recipient {
  userId: string;
  /** The trip that a tap on the notice opens. */
  bookingId: string | null;
  email: string;
  /** Of all the member's bookings in the audience. */
  contacts: string[];
}

const IS_TRAVELLING = `status in ('confirmed', 'in_travel')`;

const holdersOf = (bookings: string): string =>
  `select a.id as "userId", a.email, (array_agg(b.id order by b.created_at))[1] as "bookingId",
     array_agg(coalesce(b.contact_email, a.email)) as contacts
   from booking b join account a on a.id = b.user_id where ${bookings} group by a.id`;

const RECIPIENTS: Record<keyof AudienceQueryDto, string> = {
  bookingNumber: holdersOf('number = $1'),
  email: `select id as "userId", email, null as "bookingId", array[email] as contacts from account where email = $1`,
  departureId: holdersOf(`departure_id = $1 and ${IS_TRAVELLING}`),
};

const TARGETS = Object.keys(RECIPIENTS) as (keyof AudienceQueryDto)[];

/** Whom the composer can write to. */
@Injectable()
export class Audiences {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Never empty: an audience of nobody is refused, naming its field. */
  async recipients(audience: AudienceQueryDto): Promise<Recipient[]> {
    const [target, second] = TARGETS.filter((field) => audience[field]);
    if (!target) throw invalidInput({ bookingNumber: 'required' });
    if (second) throw invalidInput({ [second]: 'one_audience' });
    const recipients = await this.db.query<Recipient>(RECIPIENTS[target], [
      audience[target],
    ]);
    if (recipients.length === 0)
      throw invalidInput({ [target]: 'no_recipient' });
    if (recipients.some(({ email }) => isErasedAddress(email)))
      throw invalidInput({ [target]: 'member_erased' });
    return recipients;
  }

  /** Departures that have travellers and have not ended, soonest first. */
  async departures(query: SearchPageQueryDto): Promise<BookedDeparturePageDto> {
    const [date, id] = readCursor<[string, string]>(query, [
      dateRule,
      idRule,
    ]) ?? ['-infinity', null];
    const departures = await this.db.query<BookedDepartureDto>(
      `select distinct on (departure_date, departure_id) departure_id as id, departure_date as date,
              product ->> 'title' as title, product ->> 'titleJa' as "titleJa"
       from booking
       where ${IS_TRAVELLING} and ends_at > $1 and (departure_date, departure_id) > ($2, $3)
         and ($4::text is null or concat_ws(' ', product ->> 'title', product ->> 'titleJa', departure_date) ilike $4)
       order by departure_date, departure_id limit $5`,
      [
        this.clock.now(),
        date,
        id,
        query.q && containsPattern(query.q),
        pageSize(query) + 1,
      ],
    );
    return toPage(departures, query, (last) => [last.date, last.id]);
  }
}
