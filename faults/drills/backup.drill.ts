import {
  picturePath,
  type BookingDto,
  type PictureDto,
  type ReadBarcodeDto,
  type TripDto,
} from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Ledger, LEDGER_FILE } from '../../backend/src/sandbox/ledger';
import { drawCode } from '../../backend/test/support/barcode-files';
import { freePort } from '../../scripts/free-port';
import { postgresTool, startPostgres } from '../../scripts/postgres';
import { Agency } from '../frame/agency';
import type { Drill } from '../frame/drill';
import { ProductProcess } from '../frame/product-process';

const run = promisify(execFile);

interface BookedTrip {
  id: string;
  token: string;
  /** The trip itself, its barcode and a picture. */
  paths: string[];
}

async function upload<Reply>(
  { nodes }: Agency,
  path: string,
  token: string,
): Promise<Reply> {
  const body = new FormData();
  body.set(
    'file',
    new Blob([
      new Uint8Array(
        await drawCode('Aztec', Buffer.from([0, 0x80, 0xff, 0x20]), {
          scale: 20,
        }),
      ),
    ]),
    'code.png',
  );
  const response = await fetch(nodes[0].url + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    body,
  });
  assert.equal(response.status, 201, await response.clone().text());
  return (await response.json()) as Reply;
}

async function bookTripWithTicket(agency: Agency): Promise<BookedTrip> {
  const { buyers, make } = agency;
  const [[{ token }], [agent]] = [
    await agency.signIn(1),
    await agency.signIn(1, 'agent'),
  ];
  const picture = await upload<PictureDto>(
    agency,
    '/staff/pictures',
    agent.token,
  );
  const { departure } = await make.trip({
    product: { type: 'stay_flight', pictureIds: [picture.id] },
  });
  // The buyer vanishes, so it is the sandbox's webhook that confirms it.
  const { id } = (await buyers.buy({
    token,
    departureId: departure.id,
    then: 'vanish',
  }))!;
  const read = (): Promise<TripDto> =>
    buyers.call({ path: `/bookings/${id}`, token });
  const trip = await read();
  assert.equal(trip.status, 'confirmed');

  const { items } = await upload<{ items: ReadBarcodeDto[] }>(
    agency,
    '/staff/barcodes',
    agent.token,
  );
  const ticket = {
    itineraryItemId: trip.itinerary[0].id,
    travellerId: trip.travellers[0].id,
    ticketNumber: '2051234567890',
    barcodeId: items[0].id,
  };
  await buyers.call({
    method: 'POST',
    path: '/staff/tickets',
    token: agent.token,
    body: { bookingId: id, tickets: [ticket] },
  });
  return {
    id,
    token,
    paths: [
      `/bookings/${id}`,
      (await read()).tickets[0].barcodeImageUrl!,
      picturePath(picture.id, 400),
    ],
  };
}

function download(
  { nodes }: Agency,
  { token, paths }: BookedTrip,
): Promise<ArrayBuffer[]> {
  return Promise.all(
    paths.map(async (path) => {
      const response = await fetch(nodes[0].url + path, {
        headers: { Authorization: `Bearer ${token}` },
      });
      assert.equal(response.status, 200, path);
      return response.arrayBuffer();
    }),
  );
}

export const drill: Drill = {
  name: 'service mode, backup and restore',
  standsAlone: true,
  async run({ random }) {
    const folder = mkdtempSync(join(tmpdir(), 'travel-booking-backup-'));
    const postgres = await startPostgres();
    const [port, sandboxPort] = [
      String(await freePort()),
      String(await freePort()),
    ];
    const env = {
      PORT: port,
      PAYMENT_GATEWAY_URL: `http://127.0.0.1:${sandboxPort}`,
      PAYMENT_GATEWAY_KEY: randomBytes(16).toString('hex'),
      PAYMENT_WEBHOOK_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
    };
    const sandboxEnv = {
      ...env,
      DATA_DIR: folder,
      SANDBOX_PORT: sandboxPort,
      SANDBOX_WEBHOOK_URL: `http://127.0.0.1:${port}/payments/webhook`,
    };
    const sandbox = new ProductProcess(
      ['sandbox'],
      sandboxEnv,
      env.PAYMENT_GATEWAY_URL,
      'is running',
    );
    const [originalUrl, restoredUrl] = [
      postgres.createDatabase('original'),
      postgres.createDatabase('restored'),
    ];
    const [original, restored] = [originalUrl, restoredUrl].map(
      (databaseUrl) =>
        new Agency({ databaseUrl, nodes: 1, env, random, skipsWaits: false }),
    );
    try {
      await Promise.all([sandbox.start(), original.start()]);
      assert.equal(
        (await fetch(`${original.nodes[0].url}/sandbox/payments/any`)).status,
        404,
        'A service must not mount the sandbox.',
      );
      const trip = await bookTripWithTicket(original);
      const before = await download(original, trip);

      const dump = join(folder, 'backup.dump');
      await run(postgresTool('pg_dump'), [
        '--format=custom',
        `--file=${dump}`,
        originalUrl,
      ]);
      await original.stop();
      await run(postgresTool('pg_restore'), [
        '--exit-on-error',
        `--dbname=${restoredUrl}`,
        dump,
      ]);
      await Promise.all([sandbox.restart(), restored.start()]);

      assert.deepEqual(await download(restored, trip), before);
      const cancelled = await restored.buyers.call<BookingDto>({
        method: 'POST',
        path: `/bookings/${trip.id}/cancel`,
        token: trip.token,
      });
      assert.equal(cancelled.payment?.status, 'refunded');
      await restored.audit(() =>
        new Ledger(join(folder, LEDGER_FILE)).entries(),
      );
      return 'the trip, its barcode and its picture came back byte for byte, and the restarted sandbox refunded it';
    } finally {
      await Promise.all([sandbox.kill(), original.stop(), restored.stop()]);
      await postgres.stop();
      rmSync(folder, { recursive: true });
    }
  },
};
