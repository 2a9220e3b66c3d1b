import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { Mail, type MailAttachment } from './mail.entity';

export const SEND_MAIL_JOB = 'send-mail';

export interface OutgoingMail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a person typed can become markup. */
  text: string;
  attachments?: MailAttachment[];
}

@Injectable()
export class MailService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
  ) {}

  /** Joins the open transaction: the mail goes out only if that commits. */
  async queue({
    to,
    subject,
    text,
    attachments = [],
  }: OutgoingMail): Promise<void> {
    await this.db.query(
      `insert into mail (id, recipient, subject, text, attachments, attempts, next_attempt_at, created_at)
       values ($1, $2, $3, $4, $5, 0, $6, $6)`,
      [
        randomUUID(),
        to,
        subject,
        text,
        JSON.stringify(attachments),
        this.clock.now(),
      ],
    );
    this.db.afterCommit(() => this.scheduler.wake(SEND_MAIL_JOB));
  }

  /** Newest first. With no SMTP server, as in the demo, this is all mail. */
  unsent(recipient?: string): Promise<Mail[]> {
    return this.db.em.find(Mail, recipient ? { recipient } : {}, {
      orderBy: { createdAt: 'desc' },
      limit: 50,
    });
  }

  async discardFor(recipients: string[]): Promise<void> {
    await this.db.em.nativeDelete(Mail, { recipient: recipients });
  }
}
