import type { OutboxEntry } from '../../services/messages/outbox-storage';
import type { SocketClient } from '../../services/messages/socket-client';
import { dropMessage, markFailed, useOutbox } from './outbox.store';

/** Sends one message at a time and waits for its answer, which keeps them in order through any drop. */
export class OutboxSender {
  private isConnected: boolean = false;
  private unanswered: OutboxEntry | null = null;

  constructor(
    private readonly userId: string,
    private readonly socket: Pick<SocketClient, 'send'>,
  ) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.unanswered = null;
    this.sendNext();
  }

  sendNext(): void {
    const { userId, entries } = useOutbox.getState();
    if (!this.isConnected || this.unanswered || userId !== this.userId) return;
    const next = entries.find(({ state }) => state === 'pending');
    if (!next) return;
    this.unanswered = next;
    const { bookingId, body, clientId } = next;
    this.socket.send('message.send', { bookingId, body, clientId });
  }

  async settle(
    clientId: string | undefined,
    outcome: 'sent' | 'refused',
  ): Promise<void> {
    const entry = this.unanswered;
    if (!entry || entry.clientId !== clientId) return;
    await (outcome === 'sent' ? dropMessage(clientId) : markFailed(entry));
    if (this.unanswered === entry) this.unanswered = null;
    this.sendNext();
  }
}
