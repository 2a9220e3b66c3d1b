import type { MessageDto, MessagePageDto } from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  signedInSocket,
  type TestSocket,
} from '../../backend/test/support/test-socket';
import type { Stage } from './drill';
import { eventually } from './eventually';

const CUT_SHARE = 0.25;
const LATEST_CUT_MS = 20;

/** One side of a thread, following the protocol as the app does, on a line that keeps breaking. */
export class ChatDevice {
  cuts = 0;
  resends = 0;
  private readonly caughtUp: MessageDto[] = [];
  private readonly sockets: TestSocket[] = [];
  private connection: Promise<TestSocket>;
  private isStopped = false;

  constructor(
    private readonly stage: Stage,
    private readonly token: string,
    private readonly bookingId: string,
  ) {
    this.connection = this.connect();
  }

  /** What it holds of the thread, from its sockets and from catching up. */
  get thread(): MessageDto[] {
    const all = [...this.caughtUp, ...this.heard.flat()];
    return [
      ...new Map(all.map((message) => [message.seq, message])).values(),
    ].sort((a, b) => a.seq - b.seq);
  }

  /** The thread's `message.new` events as they came, socket by socket. */
  get heard(): MessageDto[][] {
    return this.sockets.map((socket) =>
      socket
        .all('message.new')
        .filter(({ bookingId }) => bookingId === this.bookingId),
    );
  }

  /** Resends under one `clientId` until it is acknowledged. */
  async send(body: string): Promise<void> {
    const { random } = this.stage;
    const clientId = randomUUID();
    for (;;) {
      const socket = await this.connection;
      const answering = socket
        .say(this.bookingId, body, clientId)
        .catch(() => null);
      if (random.fraction() < CUT_SHARE) {
        await sleep(random.between(0, LATEST_CUT_MS));
        this.cuts++;
        socket.raw.terminate();
        await socket.closed;
      }
      const answer = await answering;
      if (answer) return assert.equal(answer.event, 'message.ack');
      this.resends++;
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    (await this.connection).raw.terminate();
  }

  /** To any node. Catching up happens here alone, so an event lost on an open socket stays lost. */
  private async connect(): Promise<TestSocket> {
    const { agency, random } = this.stage;
    const socket = await eventually(() =>
      signedInSocket(random.pick(agency.nodes).url, this.token),
    );
    const after = this.thread.filter(
      ({ seq }, index) => seq === index + 1,
    ).length;
    let cursor: string | null = '';
    while (cursor !== null) {
      const path = `/bookings/${this.bookingId}/messages?after=${after}&cursor=${cursor}`;
      const page: MessagePageDto = await agency.buyers.call({
        path,
        token: this.token,
      });
      this.caughtUp.push(...page.items);
      cursor = page.nextCursor;
    }
    this.sockets.push(socket);
    void socket.closed.then(() => {
      if (!this.isStopped) this.connection = this.connect();
    });
    return socket;
  }
}
