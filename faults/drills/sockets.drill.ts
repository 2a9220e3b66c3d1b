import { SOCKET_CLOSE } from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { signedInSocket } from '../../backend/test/support/test-socket';
import type { Agency } from '../frame/agency';
import { ChatDevice } from '../frame/chat-device';
import type { Drill, Stage } from '../frame/drill';
import { eventually } from '../frame/eventually';

const THREADS = 5;
const SIDES = ['member', 'agency'] as const;

interface Conversation {
  bookingId: string;
  /** In the order of `SIDES`. */
  devices: ChatDevice[];
}

async function startConversation(stage: Stage): Promise<Conversation> {
  const { agency } = stage;
  const people = [
    ...(await agency.signIn(1)),
    ...(await agency.signIn(1, 'agent')),
  ];
  const booking = await agency.buyers.buy({
    token: people[0].token,
    departureId: (await agency.make.trip()).departure.id,
  });
  assert.ok(booking);
  return {
    bookingId: booking.id,
    devices: people.map(
      ({ token }) => new ChatDevice(stage, token, booking.id),
    ),
  };
}

async function expectOnceAndInOrder(
  agency: Agency,
  { bookingId, devices }: Conversation,
  bodies: string[],
): Promise<void> {
  const stored = await agency.db.query<{
    id: string;
    side: string;
    body: string;
  }>('select id, side, body from message where booking_id = $1 order by seq', [
    bookingId,
  ]);
  for (const side of SIDES) {
    assert.deepEqual(
      stored.filter((message) => message.side === side).map(({ body }) => body),
      bodies,
    );
  }
  const notices = await agency.db.query(
    `select from notice where booking_id = $1 and kind = 'agent_message'`,
    [bookingId],
  );
  assert.equal(notices.length, bodies.length);

  for (const device of devices) {
    await eventually(async () =>
      assert.deepEqual(
        device.thread.map(({ id, side, body }) => ({ id, side, body })),
        stored,
      ),
    );
    for (const events of device.heard) {
      assert.deepEqual(
        events.map(({ seq }) => seq),
        events.map((_, index) => events[0].seq + index),
      );
    }
  }
}

async function expectSignOutToCrossNodes(
  { nodes }: Agency,
  token: string,
): Promise<void> {
  const socket = await signedInSocket(nodes[0].url, token);
  await fetch(`${nodes[1].url}/auth/session`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${token}` },
  });
  assert.deepEqual(await socket.closed, {
    code: SOCKET_CLOSE.signedOut,
    reason: 'session_revoked',
  });
}

export const drill: Drill = {
  name: 'sockets cut at random',
  async run(stage) {
    const { agency, postgres, isShort } = stage;
    const total = isShort ? 300 : 1000;
    // Every tenth is too long for one notification between nodes.
    const bodies = Array.from(
      { length: total / THREADS / SIDES.length },
      (_, turn) => `${turn}${'😀'.repeat(turn % 10 ? 0 : 1990)}`,
    );
    const conversations: Conversation[] = [];
    while (conversations.length < THREADS)
      conversations.push(await startConversation(stage));
    const devices = conversations.flatMap(
      (conversation) => conversation.devices,
    );

    const [bystander] = await agency.signIn(1);
    const idle = await Promise.all(
      agency.nodes.map(({ url }) => signedInSocket(url, bystander.token)),
    );

    try {
      let sent = 0;
      const write = async (device: ChatDevice): Promise<void> => {
        for (const body of bodies) {
          await device.send(body);
          if (++sent === total / 2) await postgres.restart(500);
        }
      };
      await Promise.all(devices.map(write));
      for (const conversation of conversations)
        await expectOnceAndInOrder(agency, conversation, bodies);
    } finally {
      await Promise.all(devices.map((device) => device.stop()));
    }
    // A node that was deaf for a moment must send even its idle sockets to catch up.
    for (const { closed } of idle)
      assert.equal((await closed).code, SOCKET_CLOSE.reconnect);
    await expectSignOutToCrossNodes(agency, bystander.token);

    const sum = (figure: 'cuts' | 'resends'): number =>
      devices.reduce((count, device) => count + device[figure], 0);
    assert.ok(sum('resends') > 0, 'No cut fell between a message and its ack.');
    return `${total} messages on two nodes through ${sum('cuts')} cuts, ${sum('resends')} resends and a database crash; each arrived once and in order`;
  },
};
