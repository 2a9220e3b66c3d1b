import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS } from '@travel-booking/contract';
import type { Transporter } from 'nodemailer';
import { Clock } from '../common/clock';
import { log } from '../common/log';
import { Scheduler } from '../common/scheduler';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { Mail } from './mail.entity';
import { SEND_MAIL_JOB } from './mail.service';

const BATCH_SIZE = 5;
const SMTP_TIMEOUT_MS = 20_000;
/** A claimed mail returns to the queue after this, should its node die. */
const CLAIM_MS = 5 * MINUTE_MS;
const FIRST_RETRY_MS = 10_000;
/** About three days at one try an hour. */
const MAX_ATTEMPTS = 80;

@Injectable()
export class MailSender implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly scheduler: Scheduler,
  ) {}

  async onModuleInit(): Promise<void> {
    if (!this.settings.smtpUrl) return;
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: this.settings.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    this.scheduler.every(SEND_MAIL_JOB, 5000, () => this.sendDue(transport));
  }

  private async sendDue(transport: Transporter): Promise<void> {
    const batch = await this.db.query<Mail>(
      `update mail set attempts = attempts + 1, next_attempt_at = $2
       where id in (select id from mail where next_attempt_at <= $1
                    order by next_attempt_at limit ${BATCH_SIZE} for update skip locked)
       returning id, recipient, subject, text, attachments, attempts`,
      [this.clock.now(), this.clock.after(CLAIM_MS)],
    );
    await Promise.all(batch.map((mail) => this.send(transport, mail)));
    if (batch.length === BATCH_SIZE) this.scheduler.wake(SEND_MAIL_JOB);
  }

  private async send(
    transport: Transporter,
    { id, recipient, subject, text, attachments, attempts }: Mail,
  ): Promise<void> {
    try {
      await transport.sendMail({
        from: this.settings.mailFrom,
        to: { name: '', address: recipient },
        // The same on every try, so that a mail client drops a double.
        messageId: `<${id}@${new URL(this.settings.publicUrl).hostname}>`,
        subject,
        text,
        attachments,
      });
    } catch (error) {
      if (attempts < MAX_ATTEMPTS) {
        log.warn({ mailId: id, attempts, error }, 'mail will be retried');
        const waitMs = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), HOUR_MS);
        await this.db.em.nativeUpdate(Mail, id, {
          nextAttemptAt: this.clock.after(waitMs),
        });
        return;
      }
      log.error({ mailId: id, error }, 'mail was given up');
    }
    await this.db.em.nativeDelete(Mail, id);
  }
}
