import {
  type ClientEvents,
  type Frame,
  type ServerEvents,
  SOCKET_CLOSE,
  SOCKET_LIMITS,
  SOCKET_PATH,
} from '@travel-booking/contract';
import { serverUrl } from '../device/server-address';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const ANSWER_MS = 15_000;
const SILENCE_MS = 2 * SOCKET_LIMITS.heartbeatMs + 5000;

export interface SocketListener {
  onFrame: (frame: Frame<ServerEvents>) => void;
  onDrop: () => void;
  onSignedOut: (code: string) => void;
}

/** One session's socket. After a drop it tries again in 1, 2, 4 … 30 seconds. */
export class SocketClient {
  private socket: WebSocket | null = null;
  private failures: number = 0;
  /** While connected it watches for silence; otherwise it starts the next try. */
  private timer?: ReturnType<typeof setTimeout>;
  private isAnswerDue: boolean = false;

  constructor(
    private readonly token: string,
    private readonly listener: SocketListener,
  ) {}

  /** Connects now unless a socket is open or opening. */
  connect(): void {
    if (this.socket) return;
    const socket = new WebSocket(
      serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
    );
    this.socket = socket;
    this.after(ANSWER_MS, () => this.retry());
    socket.onopen = () => this.send('session.open', { token: this.token });
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data));
    socket.onclose = ({ code, reason }) => {
      if (code !== SOCKET_CLOSE.signedOut) return this.retry();
      this.disconnect();
      this.listener.onSignedOut(reason);
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const socket = this.socket;
    if (!socket) return;
    this.socket = socket.onopen = socket.onmessage = socket.onclose = null;
    this.isAnswerDue = false;
    socket.close();
    this.listener.onDrop();
  }

  /** Every event has an answer, so a socket that gives none in time is dead. */
  send<Event extends keyof ClientEvents>(
    event: Event,
    data: ClientEvents[Event],
  ): void {
    if (!this.socket) return;
    this.socket.send(JSON.stringify({ event, data }));
    this.isAnswerDue = true;
    this.after(ANSWER_MS, () => this.retry());
  }

  private receive(frame: Frame<ServerEvents>): void {
    if (frame.event === 'session.ready') this.failures = 0;
    if (['session.ready', 'message.ack', 'error'].includes(frame.event))
      this.isAnswerDue = false;
    if (!this.isAnswerDue) this.after(SILENCE_MS, () => this.retry());
    this.listener.onFrame(frame);
  }

  private retry(): void {
    this.disconnect();
    this.after(
      Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS),
      () => this.connect(),
    );
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }
}
