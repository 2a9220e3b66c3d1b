import { Injectable } from '@nestjs/common';
import type { Mail, MailFile } from './mail.entity';

/** Gives null when there is no longer such a file. */
type Maker = (id: string) => Promise<MailFile | null>;

/** Makes attachments as their mail leaves, so that the transaction which queues it need not. */
@Injectable()
export class MailFiles {
  private readonly makers = new Map<string, Maker>();

  /** Call while the app is being built, as from a constructor. */
  register(kind: string, maker: Maker): void {
    this.makers.set(kind, maker);
  }

  async of({ attachments }: Mail): Promise<MailFile[]> {
    const files = await Promise.all(
      attachments.map((one) =>
        'kind' in one ? this.makers.get(one.kind)!(one.id) : one,
      ),
    );
    return files.filter((file) => file !== null);
  }
}
