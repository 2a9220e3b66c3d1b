import type { SessionEndReason } from '../accounts/roles';
import type { ErrorDto } from '../common/common.dto';
import { Text } from '../common/fields';
import type { MessageDto, SendMessageDto, ThreadSide } from '../messages';
import type { NoticeKind } from '../notices';
import type { SheetProgress } from '../sheets';

export const SOCKET_PATH = '/socket';

export const SOCKET_LIMITS = {
  /** Holds the longest message even with every character escaped. */
  frameBytes: 32 * 1024,
  framesPerWindow: 200,
  windowMs: 10_000,
  signInMs: 10_000,
  socketsPerUser: 20,
  /** The server sends `heartbeat` this often, and drops a socket that misses a ping. */
  heartbeatMs: 25_000,
} as const;

export const SOCKET_CLOSE = {
  /** The node is stopping, or missed events: connect again and catch up. */
  reconnect: 1012,
  /** The reason is the code that a 401 would carry. */
  signedOut: 4401,
  overLimit: 4429,
} as const;

export class SocketSignInDto {
  @Text({ max: 2000 })
  token!: string;
}

export interface ClientEvents {
  /** The first frame, which keeps the token out of addresses and so out of logs. */
  'session.open': SocketSignInDto;
  'message.send': SendMessageDto;
}

export interface ServerEvents {
  /** From here on no event is missed while the socket stays open. */
  'session.ready': { userId: string };
  /** Just before a revoked session's socket is closed. */
  'session.ended': { reason: SessionEndReason };
  heartbeat: Record<string, never>;
  'message.new': MessageDto;
  /** To the sending socket alone: the stored message, with its `clientId` and `id`. */
  'message.ack': MessageDto;
  'thread.read': {
    bookingId: string;
    by: ThreadSide;
    seq: number;
    readAt: string;
  };
  'thread.closed': { bookingId: string };
  'itinerary.changed': { bookingId: string };
  'notice.new': { id: string; kind: NoticeKind; bookingId: string | null };
  /** To the agent whose file is being imported. */
  'sheet.progress': SheetProgress;
  /** A refused frame. It echoes the frame's `clientId`, if that had one. */
  error: ErrorDto & { clientId?: string };
}

/** Every frame is JSON text of this shape. */
export type Frame<Events> = {
  [Event in keyof Events]: { event: Event; data: Events[Event] };
}[keyof Events];
