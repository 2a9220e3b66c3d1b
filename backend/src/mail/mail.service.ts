import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { writeRows } from '../database/write-rows';
import { MailFiles } from './mail-files';
import { MailSender } from './mail-sender';
import { Mail, type MailAttachment } from './mail.entity';

const LIFETIME_MS = 3 * DAY_MS;

/** As a `sendAt`, for mail that someone is waiting for. */
export const AHEAD_OF_THE_QUEUE = new Date(0);

export interface OutgoingMail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a person typed can become markup. */
  text: string;
  attachments?: MailAttachment[];
  sendAt?: Date;
  /** It is dropped if still unsent by then; three days unless given. */
  expiresAt?: Date;
  /** The name by which `withdraw` finds it. */
  topic?: string;
}

@Injectable()
export class MailService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sender: MailSender,
    private readonly files: MailFiles,
  ) {}

  /** Joins the open transaction: the mail goes out only if that commits. */
  queue(mail: OutgoingMail): Promise<void> {
    return this.queueAll([mail]);
  }

  async queueAll(mails: OutgoingMail[]): Promise<void> {
    if (mails.length === 0) return;
    const now = this.clock.now();
    await writeRows(
      this.db,
      Mail,
      mails.map((mail) => ({
        id: randomUUID(),
        recipient: mail.to,
        subject: mail.subject,
        text: mail.text,
        attachments: mail.attachments ?? [],
        topic: mail.topic ?? null,
        attempts: 0,
        nextAttemptAt: mail.sendAt ?? now,
        expiresAt: mail.expiresAt ?? this.clock.after(LIFETIME_MS),
        createdAt: now,
      })),
    );
    this.sender.wake();
  }

  /** Drops unsent mail that is no longer true or needed. */
  async withdraw(topics: string[]): Promise<void> {
    await this.db.em.nativeDelete(Mail, { topic: topics });
  }

  /** Newest first, with the files that they would carry now. With no SMTP server, as in the demo, this is all recent mail. */
  async unsent(recipient?: string): Promise<Mail[]> {
    const mails = await this.db.em.find(Mail, recipient ? { recipient } : {}, {
      orderBy: { createdAt: 'desc' },
      limit: 50,
    });
    return Promise.all(
      mails.map(async (mail) => ({
        ...mail,
        attachments: await this.files.of(mail),
      })),
    );
  }

  async discardFor(recipients: string[]): Promise<void> {
    await this.db.em.nativeDelete(Mail, { recipient: recipients });
  }
}
