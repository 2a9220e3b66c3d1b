import { Injectable } from '@nestjs/common';
import {
  choiceRule,
  idRule,
  type InboxPageDto,
  type InboxThreadDto,
  type PageQueryDto,
  type SearchPageQueryDto,
  type ThreadDto,
  type ThreadPageDto,
  type ThreadSide,
} from '@travel-booking/contract';
import { BookingAccess } from '../bookings/booking-access';
import { bookingMatches } from '../bookings/booking-search';
import { SqlValues, type Statement } from '../database/sql-values';
import type { Actor } from '../common/access';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { cursorInstant, pageSize, readCursor, toPage } from '../common/paging';
import { Database } from '../database/database';
import { RealtimeService } from '../realtime/realtime.service';
import { EXCERPT_LENGTH } from './reply-notice';
import { Thread } from './thread.entity';

type ThreadRow = Omit<ThreadDto, 'lastMessage'> & {
  side: ThreadSide | null;
  excerpt: string;
  activeAt: Date;
};
type InboxRow = ThreadRow &
  Omit<InboxThreadDto, 'lastMessage' | 'waitingSince'> & {
    waitingSince: Date | null;
  };

/** From `booking b`, its `thread t` and that thread's last `message m`. */
const THREAD_COLUMNS = `b.id as "bookingId", b.number as "bookingNumber", b.product ->> 'title' as title,
  b.product ->> 'titleJa' as "titleJa", b.product ->> 'pictureId' as "pictureId",
  b.product ->> 'destinationName' as "destinationName", b.product ->> 'destinationNameJa' as "destinationNameJa",
  b.departure_date as "departureDate", b.status = 'cancelled' as "isCancelled",
  m.side, left(m.body, ${EXCERPT_LENGTH}) as excerpt, coalesce(t.last_message_at, b.created_at) as "activeAt"`;

const LAST_MESSAGE =
  'message m on m.booking_id = t.booking_id and m.seq = t.last_seq';

const SELECT_INBOX = `select ${THREAD_COLUMNS}, coalesce(t.agency_unread, 0) as "unreadCount", t.waiting_since as "waitingSince",
    coalesce(a.name_local, a.name_latin) as "memberName", a.email as "memberEmail",
    coalesce(b.contact_phone, a.phone) as "contactPhone", b.adults, b.children, b.total_yen as "totalYen"
  from booking b join account a on a.id = b.user_id
    left join thread t on t.booking_id = b.id left join ${LAST_MESSAGE}`;

const INBOX_PARTS = {
  waiting: {
    after: 't.waiting_since is not null and (t.waiting_since, t.booking_id) >',
    order: 't.waiting_since, t.booking_id',
    start: '-infinity',
  },
  answered: {
    after: 't.waiting_since is null and (t.last_message_at, t.booking_id) <',
    order: 't.last_message_at desc, t.booking_id desc',
    start: 'infinity',
  },
};

type InboxPart = keyof typeof INBOX_PARTS;
type InboxCursor = [part: InboxPart, at: string, bookingId: string];

async function inboxStatement(
  db: Database,
  part: InboxPart,
  cursor: InboxCursor | null,
  search: string | undefined,
  limit: number,
): Promise<Statement> {
  const { after, order, start } = INBOX_PARTS[part];
  const [, at, id] = cursor?.[0] === part ? cursor : [part, start, null];
  const values = new SqlValues();
  return values.statement(`${SELECT_INBOX}
    where ${after} (${values.add(at, 'timestamptz')}, ${values.add(id, 'uuid')})
      ${search ? `and t.booking_id in (select id from booking where ${await bookingMatches(db, search, values)})` : ''}
    order by ${order} limit ${values.add(limit, 'integer')}`);
}

function toThreadDto<Row extends ThreadRow>({
  side,
  excerpt,
  activeAt,
  ...fields
}: Row): Omit<Row, 'side' | 'excerpt' | 'activeAt'> &
  Pick<ThreadDto, 'lastMessage'> {
  return {
    ...fields,
    lastMessage: side && { side, excerpt, sentAt: activeAt.toISOString() },
  };
}

function toInboxThreadDto(row: InboxRow): InboxThreadDto {
  return {
    ...toThreadDto(row),
    waitingSince: row.waitingSince?.toISOString() ?? null,
  };
}

@Injectable()
export class ThreadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: BookingAccess,
    private readonly realtime: RealtimeService,
  ) {}

  /** One for each confirmed booking, written in or not, and for any other that has messages. */
  async ofMember(userId: string, query: PageQueryDto): Promise<ThreadPageDto> {
    const [activeAt, id] = readCursor<[string, string]>(query, [
      cursorInstant,
      idRule,
    ]) ?? ['infinity', null];
    const rows = await this.db.query<ThreadRow>(
      `select ${THREAD_COLUMNS}, coalesce(t.member_unread, 0) as "unreadCount"
       from booking b left join thread t on t.booking_id = b.id left join ${LAST_MESSAGE}
       where b.user_id = $1 and (t.booking_id is not null or b.status not in ('held', 'cancelled'))
         and (coalesce(t.last_message_at, b.created_at), b.id) < ($2, $3)
       order by "activeAt" desc, b.id desc limit $4`,
      [userId, activeAt, id, pageSize(query) + 1],
    );
    const [{ unreadCount }] = await this.db.query<{ unreadCount: number }>(
      `select coalesce(sum(t.member_unread), 0) as "unreadCount"
       from booking b join thread t on t.booking_id = b.id where b.user_id = $1`,
      [userId],
    );
    const { items, nextCursor } = toPage(rows, query, (last) => [
      last.activeAt,
      last.bookingId,
    ]);
    return { items: items.map(toThreadDto), nextCursor, unreadCount };
  }

  /** Unanswered threads first, longest wait at the top; then the rest, latest first. */
  async inbox(query: SearchPageQueryDto): Promise<InboxPageDto> {
    const cursor = readCursor<InboxCursor>(query, [
      choiceRule(Object.keys(INBOX_PARTS)),
      cursorInstant,
      idRule,
    ]);
    const read = async (part: InboxPart, limit: number): Promise<InboxRow[]> =>
      this.db.query<InboxRow>(
        ...(await inboxStatement(this.db, part, cursor, query.q, limit)),
      );
    const wanted = pageSize(query) + 1;
    const waiting =
      cursor?.[0] === 'answered' ? [] : await read('waiting', wanted);
    const answered = await read('answered', wanted - waiting.length);
    const { items, nextCursor } = toPage(
      [...waiting, ...answered],
      query,
      (last) => [
        last.waitingSince ? 'waiting' : 'answered',
        last.waitingSince ?? last.activeAt,
        last.bookingId,
      ],
    );
    return { items: items.map(toInboxThreadDto), nextCursor };
  }

  async inboxThread(actor: Actor, bookingId: string): Promise<InboxThreadDto> {
    await this.access.readable(actor, bookingId);
    const [row] = await this.db.query<InboxRow>(
      `${SELECT_INBOX} where b.id = $1`,
      [bookingId],
    );
    return toInboxThreadDto(row);
  }

  /** Takes a thread that needs no answer off the top of the inbox, unless a message came after `seq`. */
  async close(actor: Actor, bookingId: string, seq: number): Promise<void> {
    const booking = await this.access.readable(actor, bookingId);
    await this.db.transaction(async (em) => {
      const closed = await em.nativeUpdate(
        Thread,
        { bookingId, lastSeq: seq },
        {
          waitingSince: null,
          closedBy: actor.email,
          closedAt: this.clock.now(),
        },
      );
      if (closed === 0)
        throw new ApiError(
          409,
          'thread_moved',
          'Another message has arrived. Read it first.',
        );
      await this.realtime.toAgents('thread.closed', { bookingId: booking.id });
    });
  }
}
