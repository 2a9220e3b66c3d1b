import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS } from '@travel-booking/contract';
import type { Transporter } from 'nodemailer';
import { Clock } from '../common/clock';
import { log } from '../common/log';
import { Scheduler } from '../common/scheduler';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { DueWork, type DueQueue } from '../database/due-work';
import { MailFiles } from './mail-files';
import { Mail } from './mail.entity';

const SMTP_TIMEOUT_MS = 20_000;

/** A refusal of our sign-in or sender is the operator's to mend, so that mail keeps waiting. */
function isRefusedForGood(error: unknown): boolean {
  const { responseCode = 0, command } = error as {
    responseCode?: number;
    command?: string;
  };
  return responseCode >= 550 && (command === 'RCPT TO' || command === 'DATA');
}

@Injectable()
export class MailSender implements OnModuleInit {
  private queue?: DueQueue<Mail>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly dueWork: DueWork,
    private readonly files: MailFiles,
    scheduler: Scheduler,
  ) {
    scheduler.every('forget-stale-mail', HOUR_MS, async () => {
      const count = await db.em.nativeDelete(Mail, {
        expiresAt: { $lte: clock.now() },
      });
      if (count > 0 && this.queue) log.error({ count }, 'mail was given up');
    });
  }

  async onModuleInit(): Promise<void> {
    if (!this.settings.smtpUrl) return;
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: this.settings.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    this.queue = this.dueWork.queue({
      name: 'send-mail',
      entity: Mail,
      dueAt: 'nextAttemptAt',
      pollMs: 5000,
      atOnce: 10,
      claimMs: 5 * MINUTE_MS,
      retry: { firstMs: 10_000, maxMs: HOUR_MS },
      work: (mail) => this.send(transport, mail),
    });
  }

  wake(): void {
    this.queue?.wake();
  }

  private async send(transport: Transporter, mail: Mail): Promise<void> {
    const { id, recipient, subject, text, expiresAt } = mail;
    if (expiresAt <= this.clock.now()) {
      log.error({ mailId: id }, 'mail was given up');
    } else {
      await transport
        .sendMail({
          from: this.settings.mailFrom,
          to: { name: '', address: recipient },
          // The same on every try, so that a mail client drops a double.
          messageId: `<${id}@${new URL(this.settings.publicUrl).hostname}>`,
          subject,
          text,
          attachments: await this.files.of(mail),
        })
        .catch((error: unknown) => {
          if (!isRefusedForGood(error)) throw error;
          log.warn({ mailId: id, error }, 'mail was refused');
        });
    }
    await this.db.em.nativeDelete(Mail, id);
  }
}
