import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  isErasedAddress,
  MINUTE_MS,
  type MessageDto,
  type MessagePageDto,
  type MessageQueryDto,
  type SendMessageDto,
  type ThreadSide,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { BookingAccess } from '../bookings/booking-access';
import type { Booking } from '../bookings/booking.entity';
import type { Actor } from '../common/access';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { cursorNumber, pageSize, readCursor, toPage } from '../common/paging';
import { Database } from '../database/database';
import { MailService } from '../mail/mail.service';
import { NoticesService } from '../notices/notices.service';
import { RealtimeService } from '../realtime/realtime.service';
import { memberErased } from '../users/users.service';
import { SENT_ONCE, Message } from './message.entity';
import { replyNotice, replyTopic } from './reply-notice';
import { Thread } from './thread.entity';

const MAILED_IF_UNREAD_MS = 5 * MINUTE_MS;

const COLUMNS = `id, booking_id as "bookingId", seq, sender_id as "senderId", side, client_id as "clientId", body,
  sent_at as "sentAt", read_at as "readAt"`;

function toMessageDto({ sentAt, readAt, ...fields }: Message): MessageDto {
  return {
    ...fields,
    state: 'sent',
    sentAt: sentAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  };
}

/** An agent writing about a trip of their own is its member. */
function sideOf(actor: Actor, booking: Booking): ThreadSide {
  return actor.id === booking.userId ? 'member' : 'agency';
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: BookingAccess,
    private readonly realtime: RealtimeService,
    private readonly notices: NoticesService,
    private readonly mail: MailService,
  ) {}

  /** Safe to repeat: a resend gets the message that is already stored. */
  async send(actor: Actor, draft: SendMessageDto): Promise<MessageDto> {
    const booking = await this.access.readable(actor, draft.bookingId);
    try {
      return await this.db.transaction(async () => {
        await this.requireMember(booking.id);
        const message = await this.append(actor, sideOf(actor, booking), draft);
        await this.realtime.toUserAndAgents(
          booking.userId,
          'message.new',
          message,
        );
        if (message.side === 'agency')
          await this.notices.send(
            replyNotice(
              booking,
              message,
              this.clock.after(MAILED_IF_UNREAD_MS),
            ),
          );
        return message;
      });
    } catch (error) {
      if ((error as { constraint?: string }).constraint !== SENT_ONCE)
        throw error;
      return this.alreadySent(actor, draft);
    }
  }

  async list(
    actor: Actor,
    bookingId: string,
    query: MessageQueryDto,
  ): Promise<MessagePageDto> {
    await this.access.readable(actor, bookingId);
    const [lastSeen] = readCursor<[number]>(query, [cursorNumber]) ?? [
      query.after ?? 2 ** 31 - 1,
    ];
    const isNewestFirst = query.after === undefined;
    const messages = await this.db.em.find(
      Message,
      { bookingId, seq: isNewestFirst ? { $lt: lastSeen } : { $gt: lastSeen } },
      {
        orderBy: { seq: isNewestFirst ? 'desc' : 'asc' },
        limit: pageSize(query) + 1,
      },
    );
    return toPage(messages.map(toMessageDto), query, (last) => [last.seq]);
  }

  /** Marks the other side's messages up to `seq`; one that arrived since stays unread. */
  async markRead(actor: Actor, bookingId: string, seq: number): Promise<void> {
    const booking = await this.access.readable(actor, bookingId);
    const by = sideOf(actor, booking);
    const now = this.clock.now();
    await this.db.transaction(async (em) => {
      await em.findOne(
        Thread,
        { bookingId },
        { lockMode: LockMode.PESSIMISTIC_WRITE },
      );
      const changed = await this.db.queryOne<{
        unread: number;
        seq: number;
        ids: string[];
      }>(
        `with seen as (
           update message set read_at = $4 where booking_id = $1 and side <> $2 and seq <= $3 and read_at is null
           returning id, seq
         )
         update thread set ${by}_unread = ${by}_unread - (select count(*) from seen)
         where booking_id = $1 and exists (select from seen)
         returning ${by}_unread as unread, (select max(seq) from seen) as seq, array(select id::text from seen) as ids`,
        [bookingId, by, seq, now],
      );
      if (!changed) return;
      if (by === 'member')
        await this.mail.withdraw(changed.ids.map(replyTopic));
      if (by === 'member' && changed.unread === 0)
        await this.notices.markRepliesRead(actor.id, bookingId);
      await this.realtime.toUserAndAgents(booking.userId, 'thread.read', {
        bookingId,
        by,
        seq: changed.seq,
        readAt: now.toISOString(),
      });
    });
  }

  /** Deletes both sides of the bookings' threads. */
  async eraseFor(bookingIds: string[]): Promise<void> {
    await this.db.em.nativeDelete(Thread, { bookingId: { $in: bookingIds } });
    await this.db.em.nativeDelete(Message, { bookingId: { $in: bookingIds } });
  }

  /** The locks make an erasure wait for this message and take it too, or finish first. */
  private async requireMember(bookingId: string): Promise<void> {
    const [{ email }] = await this.db.query<{ email: string }>(
      'select a.email from booking b join account a on a.id = b.user_id where b.id = $1 for key share',
      [bookingId],
    );
    if (isErasedAddress(email)) throw memberErased();
  }

  /** The thread's row stays locked until commit, so `seq` has no gaps and follows the order of commit. */
  private async append(
    actor: Actor,
    side: ThreadSide,
    { bookingId, clientId, body }: SendMessageDto,
  ): Promise<MessageDto> {
    const [message] = await this.db.query<Message>(
      `with moved as (
         insert into thread as t (booking_id, last_seq, last_message_at, waiting_since, member_unread, agency_unread)
         values ($2, 1, $7, case when $4 = 'member' then $7::timestamptz end, ($4 = 'agency')::int, ($4 = 'member')::int)
         on conflict (booking_id) do update set
           last_seq = t.last_seq + 1,
           last_message_at = greatest(t.last_message_at, $7),
           waiting_since = case when $4 = 'member' then coalesce(t.waiting_since, $7) end,
           member_unread = t.member_unread + excluded.member_unread,
           agency_unread = t.agency_unread + excluded.agency_unread
         returning last_seq, last_message_at
       )
       insert into message (id, booking_id, seq, sender_id, side, client_id, body, sent_at)
       select $1, $2, last_seq, $3, $4, $5, $6, last_message_at from moved
       returning ${COLUMNS}`,
      [
        randomUUID(),
        bookingId,
        actor.id,
        side,
        clientId,
        body,
        this.clock.now(),
      ],
    );
    return toMessageDto(message);
  }

  private async alreadySent(
    actor: Actor,
    { bookingId, clientId, body }: SendMessageDto,
  ): Promise<MessageDto> {
    const stored = await this.db.em.findOne(Message, {
      senderId: actor.id,
      clientId,
      bookingId,
      body,
    });
    if (!stored)
      throw new ApiError(
        409,
        'client_id_reused',
        'Another message was already sent with this clientId.',
      );
    return toMessageDto(stored);
  }
}
