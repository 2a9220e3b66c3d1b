import {
  SOCKET_CLOSE,
  SOCKET_LIMITS,
  type ServerEvents,
  type SessionEndReason,
  type SignedOutCode,
} from '@travel-booking/contract';
import { WebSocket } from 'ws';
import type { SessionActor } from '../common/access';
import type { Clock } from '../common/clock';

/** A reader this far behind is dropped; it catches up over REST. */
const MAX_UNSENT_BYTES = 1024 * 1024;

/** One socket: its session, its limits and the order of its frames. */
export class Connection {
  actor?: SessionActor;
  private latestWork: Promise<void> = Promise.resolve();
  private waitingFrames: number = 0;
  private framesInWindow: number = 0;
  private windowEndsAt: Date = new Date(0);
  private isPingAnswered: boolean = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly clock: Clock,
  ) {
    socket.on('pong', () => (this.isPingAnswered = true));
    socket.on('ping', () => this.countFrame());
    // `ws` has already closed the socket with the code that fits the fault.
    socket.on('error', () => undefined);
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Settles when the frames received so far have been dealt with. */
  get idle(): Promise<void> {
    return this.latestWork;
  }

  /**
   * Frames are handled one at a time. Going over the rate closes the socket
   * and does not skip a frame, which would let later messages overtake it.
   */
  enqueue(work: () => Promise<void>): void {
    this.countFrame();
    if (!this.isOpen) return;
    this.waitingFrames++;
    this.latestWork = this.latestWork.then(async () => {
      if (this.isOpen) await work();
      this.waitingFrames--;
    });
  }

  send<Event extends keyof ServerEvents>(
    event: Event,
    data: ServerEvents[Event],
  ): void {
    this.sendFrame(JSON.stringify({ event, data }));
  }

  sendFrame(frame: string): void {
    if (this.hasExpired()) this.signOut('token_expired');
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    if (this.isOpen) this.socket.send(frame);
  }

  /** Browsers hide pings from the page, so the app gets an event to watch as well. */
  beat(): void {
    if (!this.isPingAnswered) return this.socket.terminate();
    this.isPingAnswered = false;
    this.socket.ping();
    if (this.actor) this.send('heartbeat', {});
  }

  hasExpired(): boolean {
    return (
      this.actor !== undefined &&
      this.actor.sessionExpiresAt <= this.clock.now()
    );
  }

  signOut(code: SignedOutCode, reason?: SessionEndReason): void {
    if (reason) this.send('session.ended', { reason });
    this.close(SOCKET_CLOSE.signedOut, code);
  }

  close(code: number, reason?: string): void {
    this.socket.close(code, reason);
  }

  private countFrame(): void {
    if (this.windowEndsAt <= this.clock.now()) {
      this.windowEndsAt = this.clock.after(SOCKET_LIMITS.windowMs);
      this.framesInWindow = this.waitingFrames;
    }
    if (++this.framesInWindow > SOCKET_LIMITS.framesPerWindow) {
      this.close(SOCKET_CLOSE.overLimit, 'too_many_frames');
    }
  }
}
