import {
  BARCODE_FORMATS,
  BARCODE_LIMITS,
  DAY_MS,
  MINUTE_MS,
  type ReadBarcodeDto,
} from '@travel-booking/contract';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import {
  boardingPassText,
  drawCode,
  pdfOf,
  screenshotOf,
} from '../../../test/support/barcode-files';
import type { TestApp, TestPerson } from '../../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../../test/support/ticket-fixtures';
import { BarcodeEngine } from './barcode-engine';
import { toGrey } from './engine/grey-image';
import { scan } from './engine/scan';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(undefined, (ready) => ({ app, agent, desk } = ready));

const LEG = { from: 'HND', to: 'CTS', flight: 'NH 51', dayOfYear: 45 };
const PASS = boardingPassText('SATO/HANAMS', LEG);
const ADVERT = 'https://example.com/join-our-mileage-club';

/** Scans the served picture as a kiosk would, and checks that it is black on white with a margin. */
async function expectToCarry(
  barcode: ReadBarcodeDto,
  format: string,
  payload: Buffer | string,
) {
  const { body: png } = await agent.http
    .get(barcode.barcodeImageUrl)
    .expect(200)
    .expect('Content-Type', 'image/png');
  const image = await toGrey(sharp(png));
  const sightings = await scan(image);
  const payloadBase64 = Buffer.from(payload).toString('base64');
  expect(
    sightings.map((seen) => [
      seen.format,
      Buffer.from(seen.result.bytes).toString('base64'),
      seen.result.isInverted,
    ]),
  ).toEqual([[format, payloadBase64, false]]);
  const { width, height, pixels } = image;
  expect(barcode).toMatchObject({
    format,
    payloadBase64,
    width,
    height,
    sha256: createHash('sha256').update(png).digest('hex'),
  });
  const margin = 4 * (barcode.moduleSize ?? 10);
  const isInMargin = (index: number) => {
    const [x, y] = [index % width, index / width];
    return (
      x < margin || x >= width - margin || y < margin || y >= height - margin
    );
  };
  const isWrong = (shade: number, index: number) =>
    shade !== 255 && (shade !== 0 || isInMargin(index));
  expect(pixels.findIndex(isWrong)).toBe(-1);
  return sightings[0].result;
}

describe('keeping the bytes', () => {
  it.each([
    [
      'Aztec',
      'bytes that are not text',
      Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)),
    ],
    ['QR', 'Shift_JIS', Buffer.from('938b8fe68c942031328d868ed4', 'hex')],
    ['Data Matrix', 'escapes and a line feed', 'A^065\\n\nB^FNC1   '],
    ['PDF417', 'trailing spaces', `${PASS}^   `],
  ] as const)('redraws %s holding %s', async (format, _what, payload) => {
    const [barcode] = await desk.read(await drawCode(format, payload));
    await expectToCarry(barcode, format, payload);
    expect([
      barcode.width % barcode.moduleSize!,
      barcode.height % barcode.moduleSize!,
    ]).toEqual([0, 0]);
  });

  it('carries any bytes in any format', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...BARCODE_FORMATS),
        fc.uint8Array({ minLength: 8, maxLength: 300, size: 'max' }),
        async (format, bytes) => {
          const [barcode] = await desk.read(
            await drawCode(format, Buffer.from(bytes)),
          );
          await expectToCarry(barcode, format, Buffer.from(bytes));
        },
      ),
      { seed: 417, numRuns: 12 },
    ));

  it.each(BARCODE_FORMATS)(
    'draws pasted text as %s, trimming nothing',
    async (format) => {
      const text = ` 搭乗券 ^065 \\n\n${PASS}  `;
      await expectToCarry(await desk.paste(text, format), format, text);
    },
  );

  it.each([false, true])(
    'keeps a crop where a drawing would lose a character-set marker (dark mode: %s)',
    async (isDark) => {
      const code = await drawCode('QR', '^ECI000026TICKET 0042', {
        parsefnc: true,
      });
      const screenshot = await sharp(await screenshotOf([code]))
        .negate(isDark && { alpha: false })
        .toBuffer();
      const [barcode] = await desk.read(screenshot);
      expect(barcode.moduleSize).toBeNull();
      expect((await expectToCarry(barcode, 'QR', 'TICKET 0042')).hasECI).toBe(
        true,
      );
    },
  );
});

describe('reading what airlines send', () => {
  const treatments: Record<string, (png: Buffer) => Promise<Buffer>> = {
    'a dark-mode screenshot': async (png) =>
      screenshotOf(
        [await sharp(png).negate({ alpha: false }).toBuffer()],
        '#111111',
      ),
    'a transparent PNG': (png) => sharp(png).unflatten().png().toBuffer(),
    'a transparent PNG in dark mode': async (png) =>
      sharp(await sharp(png).unflatten().png().toBuffer())
        .negate({ alpha: false })
        .toBuffer(),
    'a sideways photo': (png) =>
      sharp(png).rotate(90).blur(0.6).jpeg({ quality: 60 }).toBuffer(),
    'a tilted photo': (png) =>
      sharp(png)
        .rotate(14, { background: '#dddddd' })
        .jpeg({ quality: 70 })
        .toBuffer(),
  };

  it.each(
    BARCODE_FORMATS.flatMap((format) =>
      Object.keys(treatments).map((what) => [format, what] as const),
    ),
  )('reads %s from %s', async (format, what) => {
    const [barcode] = await desk.read(
      await treatments[what](await drawCode(format, PASS)),
    );
    await expectToCarry(barcode, format, PASS);
    expect(barcode.boardingPass).toMatchObject({
      name: 'SATO/HANAMS',
      legs: [
        { from: 'HND', to: 'CTS', flight: '0051', dayOfYear: 45, seat: '023A' },
      ],
    });
  });

  it.each([false, true])(
    'prefers the pass to an advert beside it (dark mode: %s)',
    async (isDark) => {
      const screenshot = await screenshotOf([
        await drawCode('QR', ADVERT),
        await drawCode('PDF417', PASS),
      ]);
      const barcodes = await desk.read(
        await sharp(screenshot)
          .negate(isDark && { alpha: false })
          .toBuffer(),
      );
      expect(barcodes.map(({ boardingPass }) => boardingPass?.name)).toEqual([
        'SATO/HANAMS',
      ]);
    },
  );

  it('lists each code of a PDF once, passes first', async () => {
    const [advert, pass] = [
      await drawCode('QR', ADVERT),
      await drawCode('PDF417', PASS),
    ];
    const barcodes = await desk.read(await pdfOf([[advert], [], [pass, pass]]));
    expect(barcodes.map(({ format }) => format)).toEqual(['PDF417', 'QR']);
  });
});

describe('refusing', () => {
  const blank = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'white' } })
      .png({ compressionLevel: 1 })
      .toBuffer();
  const sheetOf = async (count: number) =>
    sharp(
      await Promise.all(
        Array.from({ length: count }, (_, index) =>
          drawCode('QR', `TICKET ${1000 + index}`, { scale: 2 }),
        ),
      ),
      { join: { across: 9, background: 'white' } },
    )
      .png()
      .toBuffer();
  const stored = async () => (await app.db.query('select from barcode')).length;

  it.each<[string, number, string, () => Promise<Buffer>]>([
    ['a picture with no code', 422, 'no_barcode_found', () => blank(300, 200)],
    ['a picture of one pixel', 422, 'no_barcode_found', () => blank(1, 1)],
    ['a long thin picture', 422, 'no_barcode_found', () => blank(2, 60_000)],
    [
      'a barcode of another kind',
      422,
      'no_barcode_found',
      () => drawCode('QR', '4901234567894', { bcid: 'ean13' }),
    ],
    ['text', 415, 'file_unsupported', async () => Buffer.from(PASS)],
    [
      'an SVG',
      415,
      'file_unsupported',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'half a PNG',
      415,
      'file_unsupported',
      async () => (await drawCode('QR', PASS)).subarray(0, 200),
    ],
    [
      'half a PDF',
      415,
      'file_unsupported',
      async () => (await pdfOf([[]])).subarray(0, 200),
    ],
    ['an empty file', 400, 'invalid_input', async () => Buffer.alloc(0)],
    [
      'over 15 MB',
      413,
      'too_large',
      async () => Buffer.alloc(BARCODE_LIMITS.bytes + 1),
    ],
    ['over 50 megapixels', 413, 'too_many_pixels', () => blank(10_000, 5001)],
    ['over 20 pages', 413, 'too_many_pages', () => pdfOf(Array(21).fill([]))],
    ['over 80 codes', 413, 'too_many_codes', () => sheetOf(81)],
  ])('%s', async (_what, status, code, file) => {
    const before = await stored();
    expect((await desk.upload(await file())).body).toMatchObject({
      statusCode: status,
      code,
    });
    expect(await stored()).toBe(before);
  });

  it('but not exactly 80 codes', async () => {
    expect(await desk.read(await sheetOf(80))).toHaveLength(80);
  });

  it('a file that takes over a minute, and reads the next one', async () => {
    const slowFile = await pdfOf(Array(20).fill([]));
    const realTimeout = AbortSignal.timeout.bind(AbortSignal);
    const timeout = jest
      .spyOn(AbortSignal, 'timeout')
      .mockImplementationOnce(() => realTimeout(500));
    const before = await stored();

    const { body } = await desk.upload(slowFile).expect(422);

    expect(timeout).toHaveBeenCalledWith(MINUTE_MS);
    timeout.mockRestore();
    expect(body.fields).toEqual({ file: 'reading_too_slow' });
    expect(await stored()).toBe(before);
    await expectToCarry(await desk.paste(PASS, 'QR'), 'QR', PASS);
  });

  it('a job behind 16 that wait, and finishes those', async () => {
    const engine = app.get(BarcodeEngine);
    const job = {
      kind: 'payloads' as const,
      format: 'QR' as const,
      payloads: [Buffer.from('A')],
    };

    const outcomes = await Promise.allSettled(
      Array.from({ length: 60 }, () => engine.run(job)),
    );

    const refusals = outcomes.filter((one) => one.status === 'rejected');
    const taken = outcomes.length - refusals.length;
    // One that was taken up at once never waited.
    expect(taken).toBeGreaterThanOrEqual(16);
    expect(taken).toBeLessThanOrEqual(17);
    for (const { reason } of refusals)
      expect([reason.statusCode, reason.code]).toEqual([429, 'barcodes_busy']);
    expect(await engine.run(job)).toHaveLength(1);
  });

  it('text that does not fit the format', async () => {
    const { body } = await agent.http
      .post('/staff/barcodes')
      .send({ text: '券'.repeat(1000) })
      .expect(422);
    expect(body.fields).toEqual({ text: 'payload_too_long' });
  });
});

it('discards a barcode that no ticket takes up within a day', async () => {
  const { trip } = await desk.bookedTrip();
  const [used, unused] = [await desk.paste('USED'), await desk.paste('UNUSED')];
  await desk
    .issue(trip, { barcodeId: used.id, reservationNumber: 'QK7M2P' })
    .expect(201);
  app.clock.advance(DAY_MS + 1);
  await app.runJobs();
  await agent.http.get(used.barcodeImageUrl).expect(200);
  await agent.http.get(unused.barcodeImageUrl).expect(404);
  const { body } = await desk
    .issue(trip, {
      barcodeId: unused.id,
      reservationNumber: 'QK7M2P',
      version: 1,
    })
    .expect(400);
  expect(body.fields).toEqual({ 'tickets.0.barcodeId': 'barcode_gone' });
});
