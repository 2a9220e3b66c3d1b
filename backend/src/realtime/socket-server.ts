import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import {
  SOCKET_CLOSE,
  SOCKET_LIMITS,
  SOCKET_PATH,
  SocketSignInDto,
  type ClientEvents,
  type Frame,
  type ServerEvents,
  type SessionEndReason,
  type SignedOutCode,
} from '@travel-booking/contract';
import type { Server } from 'node:http';
import {
  WebSocketServer,
  type RawData,
  type ServerOptions,
  type WebSocket,
} from 'ws';
import {
  ROLE_CHANGED,
  SESSIONS_ENDED,
  SessionsService,
  signedOut,
  type SessionsEnded,
} from '../auth/sessions.service';
import type { SessionActor } from '../common/access';
import { ApiError, invalidInput } from '../common/api-error';
import { Clock } from '../common/clock';
import { parseDto } from '../common/input';
import { log } from '../common/log';
import { Scheduler } from '../common/scheduler';
import { Broadcast } from '../database/broadcast';
import { Connection } from './connection';
import { OpenSockets } from './open-sockets';

export type FrameHandler = (
  actor: SessionActor,
  data: unknown,
) => Promise<Frame<ServerEvents>>;

interface IncomingFrame {
  event?: unknown;
  data?: { clientId?: unknown } | null;
}

const SERVER_OPTIONS: ServerOptions & { closeTimeout: number } = {
  noServer: true,
  clientTracking: false,
  path: SOCKET_PATH,
  maxPayload: SOCKET_LIMITS.frameBytes,
  // A peer that ignores the closing handshake must not hold up a shutdown.
  closeTimeout: 2000,
};

function readFrame(raw: RawData): IncomingFrame {
  try {
    return (JSON.parse(raw.toString()) as IncomingFrame | null) ?? {};
  } catch {
    return {};
  }
}

/** Accepts sockets, signs them in, and hands their frames to the feature that owns the event. */
@Injectable()
export class SocketServer
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly handlers = new Map<unknown, FrameHandler>();
  private readonly connections = new Set<Connection>();
  private readonly server = new WebSocketServer(SERVER_OPTIONS);

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly sessions: SessionsService,
    private readonly signedIn: OpenSockets,
    private readonly clock: Clock,
    broadcast: Broadcast,
    scheduler: Scheduler,
  ) {
    broadcast.subscribe<SessionsEnded>(SESSIONS_ENDED, (ended) =>
      this.signOut(ended),
    );
    broadcast.subscribe<{ userId: string }>(ROLE_CHANGED, ({ userId }) => {
      for (const connection of signedIn.of(userId))
        connection.close(SOCKET_CLOSE.reconnect, 'role_changed');
    });
    // Messages and sign-outs may have passed unheard; connecting again settles both.
    broadcast.onGap(() => this.closeAll());
    scheduler.every('socket-heartbeat', SOCKET_LIMITS.heartbeatMs, async () => {
      for (const connection of this.connections) connection.beat();
    });
  }

  handle(event: keyof ClientEvents, handler: FrameHandler): void {
    this.handlers.set(event, handler);
  }

  onApplicationBootstrap(): void {
    const httpServer: Server = this.http.httpAdapter.getHttpServer();
    httpServer.on('upgrade', (request, stream, head) =>
      this.server.handleUpgrade(request, stream, head, (socket) =>
        this.accept(socket),
      ),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.server.close();
    this.closeAll();
    await Promise.all(
      [...this.connections].map((connection) => connection.idle),
    );
  }

  private accept(socket: WebSocket): void {
    const connection = new Connection(socket, this.clock);
    const deadline = setTimeout(() => {
      if (!connection.actor)
        connection.close(SOCKET_CLOSE.reconnect, 'sign_in_timeout');
    }, SOCKET_LIMITS.signInMs);
    this.connections.add(connection);
    socket.on('message', (raw) =>
      connection.enqueue(() => this.receive(connection, readFrame(raw))),
    );
    socket.once('close', () => {
      clearTimeout(deadline);
      this.connections.delete(connection);
      if (connection.actor) this.signedIn.remove(connection, connection.actor);
    });
  }

  private async receive(
    connection: Connection,
    { event, data }: IncomingFrame,
  ): Promise<void> {
    try {
      if (!connection.actor)
        return await this.signIn(connection, { event, data });
      if (connection.hasExpired()) throw signedOut('token_expired');
      const handler = this.handlers.get(event);
      if (!handler) throw invalidInput({ event: 'choice' });
      connection.sendFrame(
        JSON.stringify(await handler(connection.actor, data)),
      );
    } catch (error) {
      this.refuse(connection, error, data?.clientId);
    }
  }

  private async signIn(
    connection: Connection,
    { event, data }: IncomingFrame,
  ): Promise<void> {
    if (event !== 'session.open') throw signedOut('sign_in_required');
    const actor = await this.sessions.authenticate(
      parseDto(SocketSignInDto, data).token,
    );
    if (!connection.isOpen) return;
    if (this.signedIn.of(actor.id).length >= SOCKET_LIMITS.socketsPerUser) {
      return connection.close(SOCKET_CLOSE.overLimit, 'too_many_sockets');
    }
    connection.actor = actor;
    this.signedIn.add(connection, actor);
    // A sign-out or a new role announced between the check above and `add` reached nobody.
    const { role } = await this.sessions.actorOf(actor.sessionId);
    if (role !== actor.role)
      return connection.close(SOCKET_CLOSE.reconnect, 'role_changed');
    connection.send('session.ready', { userId: actor.id });
  }

  private refuse(
    connection: Connection,
    error: unknown,
    clientId: unknown,
  ): void {
    if (!(error instanceof ApiError)) {
      // Closing drops the frames behind this one too, so that the resend keeps their order.
      log.error({ error }, 'a socket frame failed');
      return connection.close(SOCKET_CLOSE.reconnect, 'unavailable');
    }
    const { statusCode, code, message, fields } = error;
    if (statusCode === 401)
      return connection.signOut(
        code as SignedOutCode,
        fields?.session as SessionEndReason | undefined,
      );
    if (!connection.actor) return connection.signOut('sign_in_required');
    connection.send('error', {
      statusCode,
      code,
      message,
      fields,
      clientId: typeof clientId === 'string' ? clientId : undefined,
    });
  }

  private signOut({ userId, sessionId, reason }: SessionsEnded): void {
    for (const connection of this.signedIn.of(userId)) {
      if (!sessionId || connection.actor?.sessionId === sessionId)
        connection.signOut('session_revoked', reason);
    }
  }

  private closeAll(): void {
    for (const connection of this.connections)
      connection.close(SOCKET_CLOSE.reconnect);
  }
}
