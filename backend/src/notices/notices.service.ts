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
import { PushGateway, type Push } from './push-gateway';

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
  noticeId: string;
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

/** Takes the notices as JSON, and now. Gives the recipient of each one that is new. */
const STORE = `with stored as (
    insert into notice (id, user_id, booking_id, kind, title, body, title_ja, body_ja, dedupe_key, pushed, sent_at)
    select id, user_id, booking_id, kind, title, body, nullif(title_ja, title), nullif(body_ja, body), dedupe_key, false, $2
    from json_to_recordset($1) sent (id uuid, user_id uuid, booking_id uuid, kind text,
      title text, body text, title_ja text, body_ja text, dedupe_key text, erased_address text)
    where (select email from account where id = user_id) <> erased_address
    on conflict do nothing
    returning id, user_id, booking_id
  )
  select stored.id as "noticeId", coalesce(b.contact_email, a.email) as email, b.number as "bookingNumber",
    a.locale, a.push_token as "pushToken", a.notifications
  from stored cross join lateral (select email, locale, push_token, notifications from account where id = stored.user_id offset 0) a
    left join lateral (select contact_email, number from booking where id = stored.booking_id offset 0) b on true`;

function toStored([id, notice]: [string, OutgoingNotice]): object {
  const { en, ja } = notice.text;
  return {
    id,
    user_id: notice.userId,
    booking_id: notice.bookingId,
    kind: notice.kind,
    title: en.title,
    body: en.body,
    title_ja: ja.title,
    body_ja: ja.body,
    dedupe_key: notice.dedupeKey,
    erased_address: erasedAddress(notice.userId),
  };
}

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
    return this.sendAll([notice]);
  }

  /** In as many statements as one takes. */
  async sendAll(notices: OutgoingNotice[]): Promise<void> {
    if (notices.length === 0) return;
    const byId = new Map<string, OutgoingNotice>(
      notices.map((notice) => [randomUUID(), notice]),
    );
    await this.db.transaction(async () => {
      const recipients = await this.db.query<Recipient>(STORE, [
        JSON.stringify([...byId].map(toStored)),
        this.clock.now(),
      ]);
      const [pushes, mails]: [Push[], OutgoingMail[]] = [[], []];
      const events = recipients.map((recipient) => {
        const { noticeId, locale, pushToken, notifications } = recipient;
        const notice = byId.get(noticeId)!;
        const { userId, bookingId = null, kind, text } = notice;
        const { setting, mailed } = DELIVERY[kind];
        const isWanted = notifications[setting];
        if (isWanted) pushes.push({ noticeId, pushToken, ...text[locale] });
        if (mailed === 'always' || (mailed === 'if-wanted' && isWanted))
          mails.push(...this.mailsOf(notice, recipient));
        return { userId, data: { id: noticeId, kind, bookingId } };
      });
      if (pushes.length > 0) await this.gateway.push(pushes);
      await this.mail.queueAll(mails);
      await this.realtime.toUsers('notice.new', events);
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

  /** For a booking that turns out to be someone else's. */
  async takeBack(userId: string, bookingId: string): Promise<void> {
    await this.db.em.nativeDelete(Notice, { userId, bookingId });
  }

  private mailsOf(
    { kind, text, bookingId = null, mail = {} }: OutgoingNotice,
    { email, bookingNumber, locale }: Recipient,
  ): OutgoingMail[] {
    const { title, body } = text[locale];
    const footer = mailFooter(
      this.settings,
      { kind, bookingId, bookingNumber },
      locale,
    );
    const addresses = new Set([mail.to ?? email, ...(mail.alsoTo ?? [])]);
    return [...addresses].map((to) => ({
      ...mail,
      to,
      subject: title,
      text: `${mail.text?.[locale] ?? body}\n\n${footer}`,
    }));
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
