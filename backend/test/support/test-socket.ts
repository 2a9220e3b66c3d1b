import { SOCKET_PATH, type ServerEvents } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';

type Event = keyof ServerEvents;

/** A socket that has not signed in. It keeps every frame that it gets. */
export async function openSocket(serverUrl: string, query = '') {
  const raw = new WebSocket(
    serverUrl.replace(/^http/, 'ws') + SOCKET_PATH + query,
  );
  const frames: { event: Event; data: unknown }[] = [];
  const taken = new Set<object>();
  const changes = new EventEmitter().setMaxListeners(0);
  let closure: { code: number; reason: string } | undefined;
  raw.on('message', (text) => {
    frames.push(JSON.parse(String(text)));
    changes.emit('change');
  });
  raw.on('error', () => {});
  const closed = new Promise<{ code: number; reason: string }>((resolve) =>
    raw.once('close', (code, reason) => {
      resolve((closure = { code, reason: String(reason) }));
      changes.emit('change');
    }),
  );
  await once(raw, 'open');

  /** The earliest frame of these events that no call has returned yet. Rejects if the socket closes first. */
  async function take(...events: Event[]) {
    for (;;) {
      const frame = frames.find(
        (each) => events.includes(each.event) && !taken.has(each),
      );
      if (frame) {
        taken.add(frame);
        return frame;
      }
      if (closure)
        throw new Error(
          `Closed with ${closure.code} ${closure.reason} before ${events}`,
        );
      await once(changes, 'change');
    }
  }

  const send = (event: string, data: unknown) =>
    raw.send(JSON.stringify({ event, data }));

  return {
    raw,
    closed,
    send,
    take,
    next: async <Name extends Event>(event: Name) =>
      (await take(event)).data as ServerEvents[Name],
    all: <Name extends Event>(event: Name) =>
      frames
        .filter((frame) => frame.event === event)
        .map(({ data }) => data as ServerEvents[Name]),
    /** Sends a message and gives the `message.ack` or `error` that answers it. */
    say(bookingId: string, body: unknown, clientId: string = randomUUID()) {
      send('message.send', { bookingId, body, clientId });
      return take('message.ack', 'error');
    },
  };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

export async function signedInSocket(serverUrl: string, token: string) {
  const socket = await openSocket(serverUrl);
  socket.send('session.open', { token });
  await socket.next('session.ready');
  return socket;
}
