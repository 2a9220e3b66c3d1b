import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  idRule,
  isErasedAddress,
  type DeletionRequestDto,
  type DeletionRequestPageDto,
  type SearchPageQueryDto,
} from '@travel-booking/contract';
import { CredentialsService } from '../auth/credentials.service';
import { BookingErasure } from '../bookings/booking-erasure';
import { Booking } from '../bookings/booking.entity';
import { ApiError, notFound } from '../common/api-error';
import {
  containsPattern,
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../common/paging';
import { Database } from '../database/database';
import { ItinerariesService } from '../itineraries/itineraries.service';
import { MailService } from '../mail/mail.service';
import { MessagesService } from '../messages/messages.service';
import { NoticesService } from '../notices/notices.service';
import { TicketsService } from '../tickets/tickets.service';
import { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';

type RequestRow = Omit<DeletionRequestDto, 'requestedAt'> & {
  requestedAt: Date;
};

const REQUESTS = `
  select a.id, a.email, a.name_latin as "nameLatin", a.deletion_requested_at as "requestedAt",
    (select count(*) from booking b
      where b.user_id = a.id and b.status in ('held', 'confirmed', 'in_travel')) as "tripsAhead",
    (select count(*) from refund r join booking b on b.id = r.booking_id
      where b.user_id = a.id and r.completed_at is null) as "refundsOwed"
  from account a where a.deletion_requested_at is not null`;

@Injectable()
export class ErasureService {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
    private readonly credentials: CredentialsService,
    private readonly mail: MailService,
    private readonly bookings: BookingErasure,
    private readonly itineraries: ItinerariesService,
    private readonly tickets: TicketsService,
    private readonly messages: MessagesService,
    private readonly notices: NoticesService,
  ) {}

  /** Oldest first. */
  async requests(query: SearchPageQueryDto): Promise<DeletionRequestPageDto> {
    const [afterTime, afterId] =
      readCursor<[string, string]>(query, [cursorInstant, idRule]) ?? [];
    const rows = await this.db.query<RequestRow>(
      `${REQUESTS} and (a.email ilike $1 or a.name_latin ilike $1 or a.name_local ilike $1)
         and ($2::timestamptz is null or (a.deletion_requested_at, a.id) > ($2, $3::uuid))
       order by a.deletion_requested_at, a.id limit $4`,
      [containsPattern(query.q ?? ''), afterTime, afterId, pageSize(query) + 1],
    );
    const requests = rows.map((row) => ({
      ...row,
      requestedAt: row.requestedAt.toISOString(),
    }));
    return toPage(requests, query, ({ requestedAt, id }) => [requestedAt, id]);
  }

  /** Removes all that names the member. Bookings and payments stay as sales figures. */
  erase(userId: string): Promise<void> {
    return this.db.transaction(async (em) => {
      await this.bookings.lockAll(userId);
      // A new booking refers to this row, so none can slip in after the check.
      const member = await em.findOne(User, userId, {
        lockMode: LockMode.PESSIMISTIC_WRITE,
      });
      if (!member) throw notFound('account');
      // A retry, or a second agent.
      if (isErasedAddress(member.email)) return;
      const request = await this.db.queryOne<RequestRow>(
        `${REQUESTS} and a.id = $1`,
        [userId],
      );
      if (!request) throw notFound('deletion request');
      if (request.tripsAhead > 0)
        throw new ApiError(
          409,
          'trip_ahead',
          'The member still has a trip ahead.',
        );
      if (request.refundsOwed > 0)
        throw new ApiError(
          409,
          'refund_owed',
          'The member is still owed a refund.',
        );

      const bookings = await em.find(Booking, { userId });
      const bookingIds = bookings.map(({ id }) => id);
      await this.mail.discardFor([
        request.email,
        ...bookings.flatMap(({ contactEmail }) => contactEmail ?? []),
      ]);
      await this.tickets.eraseFor(bookingIds);
      await this.itineraries.eraseFor(bookingIds);
      await this.messages.eraseFor(bookingIds);
      await this.notices.eraseFor(userId);
      await this.bookings.eraseFor(userId);
      await this.credentials.eraseFor(request);
      await this.users.anonymise(userId);
    });
  }
}
