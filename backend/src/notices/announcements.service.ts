import { Injectable } from '@nestjs/common';
import {
  idRule,
  type AnnouncementDto,
  type AnnouncementPageDto,
  type BookedDepartureDto,
  type SearchPageQueryDto,
  type SendAnnouncementDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { isoInstant } from '../bookings/booking-sql';
import { columns, jsonObject, type SqlFields } from '../database/json-sql';
import type { Actor } from '../common/access';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import {
  containsPattern,
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../common/paging';
import { Database } from '../database/database';
import { Announcement } from './announcement.entity';
import { Audiences } from './audiences';
import { NoticesService } from './notices.service';

const departureFields: SqlFields<BookedDepartureDto> = {
  ...columns('departure', 'id', 'date'),
  ...columns('product', 'title', 'titleJa'),
};

const sentFields: SqlFields<AnnouncementDto> = {
  ...columns(
    'sent',
    'id',
    'version',
    'updatedBy',
    'title',
    'body',
    'count',
    'bookingNumber',
  ),
  updatedAt: isoInstant('sent.updated_at'),
  email: 'account.email',
  departure: `(select ${jsonObject(departureFields)}
    from departure join product on product.id = departure.product_id where departure.id = sent.departure_id)`,
};

const SELECT_SENT = `select ${jsonObject(sentFields)} as sent
  from announcement sent left join account on account.id = sent.only_user_id`;

function isSameRequest(
  sent: AnnouncementDto,
  { title, body, bookingNumber, departureId, email }: SendAnnouncementDto,
): boolean {
  return (
    sent.title === title &&
    sent.body === body &&
    (sent.bookingNumber ?? sent.departure?.id ?? sent.email) ===
      (bookingNumber ?? departureId ?? email)
  );
}

@Injectable()
export class AnnouncementsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly audiences: Audiences,
    private readonly notices: NoticesService,
  ) {}

  send(actor: Actor, request: SendAnnouncementDto): Promise<AnnouncementDto> {
    const { id = randomUUID(), title, body, count } = request;
    return this.db.transaction(async (em) => {
      await this.db.lockName(id);
      const repeated = await this.find(id);
      if (repeated && isSameRequest(repeated, request)) return repeated;
      if (repeated)
        throw new ApiError(
          409,
          'already_exists',
          'Another notice was already sent with this id.',
        );

      const recipients = await this.audiences.recipients(request);
      if (count !== undefined && count !== recipients.length) {
        throw new ApiError(
          409,
          'audience_changed',
          `It would now reach ${recipients.length} members, not ${count}.`,
        );
      }
      const text = { en: { title, body }, ja: { title, body } };
      await this.notices.sendAll(
        recipients.map(({ userId, bookingId, contacts }) => ({
          userId,
          bookingId,
          kind: 'announcement',
          text,
          mail: { alsoTo: contacts },
        })),
      );

      const { bookingNumber = null, departureId = null } = request;
      em.create(Announcement, {
        id,
        title,
        body,
        count: recipients.length,
        onlyUserId: departureId ? null : recipients[0].userId,
        bookingNumber,
        departureId,
      }).stamp(actor, this.clock.now());
      return (await this.find(id))!;
    });
  }

  async list(query: SearchPageQueryDto): Promise<AnnouncementPageDto> {
    const [sentAt, id] = readCursor<[string, string]>(query, [
      cursorInstant,
      idRule,
    ]) ?? ['infinity', null];
    const rows = await this.db.query<{ sent: AnnouncementDto }>(
      `${SELECT_SENT}
       where (sent.updated_at, sent.id) < ($1, $2)
         and concat_ws(' ', sent.title, sent.body, sent.booking_number, account.email) ilike $3
       order by sent.updated_at desc, sent.id desc limit $4`,
      [sentAt, id, containsPattern(query.q ?? ''), pageSize(query) + 1],
    );
    return toPage(
      rows.map(({ sent }) => sent),
      query,
      (last) => [last.updatedAt, last.id],
    );
  }

  private async find(id: string): Promise<AnnouncementDto | undefined> {
    const row = await this.db.queryOne<{ sent: AnnouncementDto }>(
      `${SELECT_SENT} where sent.id = $1`,
      [id],
    );
    return row?.sent;
  }
}
