import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface MailSink {
  url: string;
  close: () => void;
}

/** An SMTP server on loopback that accepts everything, since a service will not start without one. */
export async function startMailSink(): Promise<MailSink> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (message, _session, done): void =>
      void message.on('end', () => done()).resume(),
  });
  // Killed nodes drop their connections.
  smtp.on('error', () => undefined);
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => smtp.close(),
  };
}
