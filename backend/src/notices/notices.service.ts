import { Injectable } from '@nestjs/common';
import {
  erasedAddress,
  idRule,
  localized,
  type Locale,
  type NoticeDto,
  type NoticeKind,
  type NoticePageDto,
  type NoticeText,
  type NotificationSettingsDto,
  type PageQueryDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../common/access';
import { Clock } from '../common/clock';
import { cursorInstant, pageSize, readCursor, toPage } from '../common/paging';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { MailService, type OutgoingMail } from '../mail/mail.service';
import { RealtimeService } from '../realtime/realtime.service';
import { Announcement } from './announcement.entity';
import { mailFooter } from './mail-footer';
import { Notice } from './notice.entity';
import { PushGateway } from './push-gateway';

export interface OutgoingNotice {
  userId: string;
  bookingId?: string | null;
  kind: NoticeKind;
  text: Record<Locale, NoticeText>;
  /** Its kind decides whether it is mailed. The mail goes to the booking's contact address, or else the account's. */
  mail?: Pick<OutgoingMail, 'attachments' | 'sendAt' | 'topic'> & {
    /** For a booking whose contact address is not stored yet. */
    to?: string | null;
    /** The contact addresses of the member's other bookings that it concerns. */
    alsoTo?: string[];
    /** In place of the notice's body. */
    text?: Record<Locale, string>;
  };
  /** A member gets one notice for each booking and key, however often it is sent. */
  dedupeKey?: string;
}

interface Recipient {
  email: string;
  bookingNumber: string | null;
  locale: Locale;
  pushToken: string | null;
  notifications: NotificationSettingsDto;
}

interface Delivery {
  setting: keyof NotificationSettingsDto;
  mailed: 'always' | 'if-wanted' | 'never';
}

/** Records of money and tickets are mailed whatever the settings. The phone raises reminders by itself. */
const DELIVERY: Record<NoticeKind, Delivery> = {
  booking_confirmed: { setting: 'bookings', mailed: 'always' },
  booking_cancelled: { setting: 'bookings', mailed: 'always' },
  booking_changed: { setting: 'bookings', mailed: 'always' },
  payment_refunded: { setting: 'bookings', mailed: 'always' },
  announcement: { setting: 'bookings', mailed: 'if-wanted' },
  itinerary_changed: { setting: 'itinerary', mailed: 'if-wanted' },
  ticket_issued: { setting: 'itinerary', mailed: 'always' },
  agent_message: { setting: 'messages', mailed: 'if-wanted' },
  reminder: { setting: 'reminders', mailed: 'never' },
};

function toNoticeDto(
  { titleJa, bodyJa, sentAt, readAt, ...fields }: Notice,
  locale: Locale,
): NoticeDto {
  return {
    ...fields,
    title: localized({ title: fields.title, titleJa }, 'title', locale),
    body: localized({ body: fields.body, bodyJa }, 'body', locale),
    sentAt: sentAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  };
}

@Injectable()
export class NoticesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly mail: MailService,
    private readonly realtime: RealtimeService,
    private readonly gateway: PushGateway,
  ) {}

  /** Writes the notice in the open transaction, and announces it on commit. An erased member gets none. */
  send(notice: OutgoingNotice): Promise<void> {
    const { userId, bookingId = null, kind, text, dedupeKey = null } = notice;
    const id = randomUUID();
    return this.db.transaction(async () => {
      const recipient = await this.db.queryOne<Recipient>(
        `with stored as (
           insert into notice (id, user_id, booking_id, kind, title, body, title_ja, body_ja, dedupe_key, pushed, sent_at)
           select $1, id, $3, $4, $5, $6, nullif($7, $5::text), nullif($8, $6::text), $9, false, $10
           from account where id = $2 and email <> $11
           on conflict do nothing
           returning user_id
         )
         select coalesce(b.contact_email, a.email) as email, b.number as "bookingNumber",
           a.locale, a.push_token as "pushToken", a.notifications
         from stored join account a on a.id = stored.user_id left join booking b on b.id = $3`,
        [
          id,
          userId,
          bookingId,
          kind,
          text.en.title,
          text.en.body,
          text.ja.title,
          text.ja.body,
          dedupeKey,
          this.clock.now(),
          erasedAddress(userId),
        ],
      );
      if (!recipient) return;
      const { locale, pushToken, notifications } = recipient;
      const { title, body } = text[locale];
      const { setting, mailed } = DELIVERY[kind];
      const isWanted = notifications[setting];
      if (isWanted)
        await this.gateway.push({ noticeId: id, pushToken, title, body });
      if (mailed === 'always' || (mailed === 'if-wanted' && isWanted))
        await this.queueMail(notice, recipient);
      await this.realtime.toUser(userId, 'notice.new', { id, kind, bookingId });
    });
  }

  async list(
    { id: userId, locale }: Actor,
    query: PageQueryDto,
  ): Promise<NoticePageDto> {
    const [sentAt, id] = readCursor<[string, string]>(query, [
      cursorInstant,
      idRule,
    ]) ?? ['infinity', userId];
    const notices = await readRows(
      this.db,
      Notice,
      'where user_id = $1 and (sent_at, id) < ($2, $3) order by sent_at desc, id desc limit $4',
      [userId, sentAt, id, pageSize(query) + 1],
    );
    const [{ unreadCount }] = await this.db.query<{ unreadCount: number }>(
      'select count(*) as "unreadCount" from notice where user_id = $1 and read_at is null',
      [userId],
    );
    return {
      ...toPage(
        notices.map((notice) => toNoticeDto(notice, locale)),
        query,
        (last) => [last.sentAt, last.id],
      ),
      unreadCount,
    };
  }

  async markRead(userId: string, ids?: string[]): Promise<void> {
    await this.markReadWhere({ userId, ...(ids && { id: ids }) });
  }

  /** Reading a thread settles the notices that announced its replies. */
  async markRepliesRead(userId: string, bookingId: string): Promise<void> {
    await this.markReadWhere({ userId, bookingId, kind: 'agent_message' });
  }

  async eraseFor(userId: string): Promise<void> {
    await this.db.em.nativeDelete(Notice, { userId });
    await this.db.em.nativeDelete(Announcement, { onlyUserId: userId });
  }

  private async queueMail(
    { kind, text, bookingId = null, mail = {} }: OutgoingNotice,
    { email, bookingNumber, locale }: Recipient,
  ): Promise<void> {
    const { title, body } = text[locale];
    const footer = mailFooter(
      this.settings,
      { kind, bookingId, bookingNumber },
      locale,
    );
    for (const to of new Set([mail.to ?? email, ...(mail.alsoTo ?? [])]))
      await this.mail.queue({
        ...mail,
        to,
        subject: title,
        text: `${mail.text?.[locale] ?? body}\n\n${footer}`,
      });
  }

  private markReadWhere(which: {
    userId: string;
    id?: string[];
    bookingId?: string;
    kind?: NoticeKind;
  }): Promise<number> {
    return this.db.em.nativeUpdate(
      Notice,
      { ...which, readAt: null },
      { readAt: this.clock.now() },
    );
  }
}
