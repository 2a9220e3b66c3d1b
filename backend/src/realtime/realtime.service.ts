import { Injectable } from '@nestjs/common';
import type { ServerEvents } from '@travel-booking/contract';
import { Broadcast } from '../database/broadcast';
import { OpenSockets, type Audience } from './open-sockets';

const TOPIC = 'socket-event';

/** A broadcast holds 8 kB, and one UTF-16 unit takes at most 3 bytes of it. */
const PIECE_LENGTH = 2400;

interface Piece {
  to: Audience;
  /** PostgreSQL would merge equal notifications of one transaction. */
  serial: number;
  index: number;
  isLast: boolean;
  text: string;
}

/** Sends events to sockets on every node. Inside a transaction they leave on commit. */
@Injectable()
export class RealtimeService {
  private published: number = 0;
  private assembled: string = '';

  constructor(
    private readonly broadcast: Broadcast,
    private readonly sockets: OpenSockets,
  ) {
    broadcast.subscribe<Piece>(TOPIC, (piece) => this.receive(piece));
  }

  toUser<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    data: ServerEvents[Event],
  ): Promise<void> {
    return this.toUsers(event, [{ userId, data }]);
  }

  toUsers<Event extends keyof ServerEvents>(
    event: Event,
    each: { userId: string; data: ServerEvents[Event] }[],
  ): Promise<void> {
    return this.broadcast.publishAll(
      TOPIC,
      each.flatMap(({ userId, data }) =>
        this.piecesOf(
          { userId, agents: false },
          JSON.stringify({ event, data }),
        ),
      ),
    );
  }

  toUserAndAgents<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    data: ServerEvents[Event],
  ): Promise<void> {
    return this.publish(
      { userId, agents: true },
      JSON.stringify({ event, data }),
    );
  }

  toAgents<Event extends keyof ServerEvents>(
    event: Event,
    data: ServerEvents[Event],
  ): Promise<void> {
    return this.publish({ agents: true }, JSON.stringify({ event, data }));
  }

  private publish(to: Audience, frame: string): Promise<void> {
    return this.broadcast.publishAll(TOPIC, this.piecesOf(to, frame));
  }

  /** PostgreSQL delivers one transaction's notifications together and in order, so pieces never mix. */
  private piecesOf(to: Audience, frame: string): Piece[] {
    const length = Math.ceil(frame.length / PIECE_LENGTH);
    return Array.from({ length }, (_, index) => ({
      to,
      serial: this.published++,
      index,
      isLast: index === length - 1,
      text: frame.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH),
    }));
  }

  private receive({ to, index, isLast, text }: Piece): void {
    this.assembled = index === 0 ? text : this.assembled + text;
    if (isLast) this.sockets.deliver(to, this.assembled);
  }
}
