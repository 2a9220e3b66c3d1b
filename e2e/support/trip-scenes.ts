import type { Page } from '@playwright/test';
import {
  addDays,
  type BarcodeFormat,
  todayInJapan,
} from '@travel-booking/contract';

import sharp from 'sharp';
import { drawCode } from '../../backend/test/support/barcode-files';
import { built, type DemoServer } from './demo-server';

type Agent = Awaited<ReturnType<DemoServer['as']>>;

export const FAMILY = ['SATO HANA', 'SATO TARO', 'SATO YUI', 'SATO REN'];

const everyByte = Buffer.from(
  Array.from({ length: 96 }, (_, index) => (index * 83) % 256),
);

/** One of each symbology, with the kinds of bytes that a careless path would change. */
export const CODES: { format: BarcodeFormat; bytes: Buffer }[] = [
  {
    format: 'PDF417',
    bytes: Buffer.from(`KIOSK^001\\ ${'0123456789 ABCDEF '.repeat(8)}\n   `),
  },
  { format: 'Aztec', bytes: everyByte },
  {
    format: 'QR',
    bytes: Buffer.from('938b8fe68c9420484e442d4f4b41', 'hex'),
  },
  {
    format: 'Data Matrix',
    bytes: Buffer.from('KIOSK ^065 \\n trailing spaces   '),
  },
];

/** A store booking of the demo's first such product with room, at least `inDays` ahead. */
export async function bookTrip(
  server: DemoServer,
  agent: Agent,
  {
    email,
    place,
    type,
    inDays = 10,
    names = FAMILY.slice(0, 1),
  }: {
    email: string;
    place: string;
    type: string;
    inDays?: number;
    names?: string[];
  },
) {
  const { items: places } = await server.guest.get(`/destinations?q=${place}`);
  const dateFrom = addDays(todayInJapan(server.clock.now()), inDays);
  const query = `type=${type}&destinationId=${places[0].id}&adults=${names.length}&dateFrom=${dateFrom}&dateTo=${addDays(dateFrom, 7)}&sort=departure`;
  const { items: products } = await server.guest.get(`/products?${query}`);
  const { id } = await agent.post('/staff/bookings', {
    email,
    channel: 'store',
    departureId: products[0].departure.id,
    adults: names.length,
    children: 0,
    travellers: names.map((nameLatin) => ({
      nameLatin,
      birthDate: '1988-04-23',
    })),
  });
  return agent.get(`/bookings/${id}`);
}

/** Uploads `CODES` as an airline's images, and issues one to each traveller on the first flight. */
export async function issueBarcodes(agent: Agent, trip: any) {
  const flight = trip.itinerary.find((item: any) => item.kind === 'flight');
  const tickets = [];
  for (const [index, traveller] of trip.travellers.entries()) {
    const { format, bytes } = CODES[index];
    const png = await drawCode(format, bytes);
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(png)]), 'pass.png');
    const { items } = await agent.post('/staff/barcodes', form);
    tickets.push({
      itineraryItemId: flight.id,
      travellerId: traveller.id,
      barcodeId: items[0].id,
      ticketNumber: `205240123456${index}`,
      reservationNumber: 'K7QX2M',
      seat: `23${'ABCD'[index]}`,
    });
  }
  await agent.post('/staff/tickets', { bookingId: trip.id, tickets });
  return agent.get(`/bookings/${trip.id}`);
}

/** Reads the whole screen as a kiosk would: the symbology and bytes of each code in view. */
export async function scanScreen(page: Page) {
  return scanPicture(await page.screenshot());
}

export async function scanPicture(picture: Buffer) {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sightings = await built('tickets/barcodes/engine/scan').scan({
    pixels: data,
    width: info.width,
    height: info.height,
  });
  return sightings.map(({ format, result }: any) => ({
    format,
    bytes: Buffer.from(result.bytes),
  }));
}

/** The names in the browser's store of saved trips. */
export function savedFileNames(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('saved-trips');
        // Leaves it to the app to create the store.
        opening.onupgradeneeded = () => opening.transaction!.abort();
        opening.onerror = (event) => {
          event.preventDefault();
          resolve([]);
        };
        opening.onsuccess = () => {
          const keys = opening.result
            .transaction('files')
            .objectStore('files')
            .getAllKeys();
          keys.onsuccess = () => resolve(keys.result as string[]);
          opening.result.close();
        };
      }),
  );
}

/** Resolves once the service worker holds the app. */
export async function appIsKeptOffline(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
}
