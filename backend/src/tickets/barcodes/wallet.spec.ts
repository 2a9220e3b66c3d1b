import { BARCODE_LIMITS } from '@travel-booking/contract';
import fc from 'fast-check';
import {
  boardingPassText,
  passLegOf,
  walletJson,
  walletPass,
  zipOf,
} from '../../../test/support/barcode-files';
import type { TestApp, TestPerson } from '../../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../../test/support/ticket-fixtures';
import { BarcodeEngine } from './barcode-engine';
import { Refused } from './engine/barcode-job';
import { openWallet } from './engine/open-wallet';
import { printedOn } from './engine/wallet-fields';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(undefined, (ready) => ({ app, agent, desk } = ready));

const leg = { from: 'HND', to: 'CTS', flight: 'NH 51', dayOfYear: 45 };
const [HANA, TARO] = ['SATO/HANA', 'SATO/TARO'].map((name) =>
  boardingPassText(name, leg),
);
const BINARY = Buffer.from([0, 0x1f, 0x80, 0x9c, 0xff, 0x20]);
const hexOf = ({ payloadBase64 }: { payloadBase64: string }) =>
  Buffer.from(payloadBase64, 'base64').toString('hex');
const hex = (bytes: string | Buffer) => Buffer.from(bytes).toString('hex');
const withJson = (json: Buffer | string) => zipOf({ 'pass.json': json });
const utf16 = Buffer.from(`\ufeff${walletJson(HANA)}`, 'utf16le');

describe('Wallet files', () => {
  it.each([
    ['a pass', walletPass(HANA), [hex(HANA)]],
    [
      'bytes that are no text',
      walletPass(BINARY.toString('latin1')),
      [hex(BINARY)],
    ],
    [
      'Shift_JIS',
      walletPass('搭乗券', { messageEncoding: 'shift_jis' }),
      ['938b8fe68c94'],
    ],
    [
      'UTF-8',
      walletPass('搭乗券', { messageEncoding: 'UTF-8' }),
      [hex('搭乗券')],
    ],
    ['JSON in UTF-16', withJson(utf16), [hex(HANA)]],
    [
      'JSON in big-endian UTF-16',
      withJson(Buffer.from(utf16).swap16()),
      [hex(HANA)],
    ],
    [
      'a mark and a trailing comma',
      withJson(`\ufeff${walletJson(HANA).replace(/}$/, ',}')}`),
      [hex(HANA)],
    ],
    [
      'the older key behind a format that no kiosk reads',
      walletPass(
        '1',
        { format: 'PKBarcodeFormatCode128' },
        { barcode: { format: 'PKBarcodeFormatPDF417', message: HANA } },
      ),
      [hex(HANA)],
    ],
    [
      'a bundle',
      zipOf({ '1.pkpass': walletPass(HANA), '2.pkpass': walletPass(TARO) }),
      [hex(HANA), hex(TARO)],
    ],
  ])('reads %s', async (_what, file, payloads) => {
    expect((await desk.read(file)).map(hexOf)).toEqual(payloads);
  });

  it('puts the gate, boarding time, group, class and sequence on the ticket', async () => {
    const { trip, legs } = await desk.bookedTrip();
    const [{ id }] = await desk.read(
      walletPass(boardingPassText('SATO/HANA', passLegOf(legs[0]))),
    );
    await desk.issue(trip, { barcodeId: id, deadlineMinutes: 20 }).expect(201);
    expect((await desk.readTrip(trip.id)).tickets).toMatchObject([
      {
        gate: '58A',
        boardingTime: '18:45',
        boardingGroup: '4',
        cabin: 'Y',
        sequenceNumber: '12',
        deadlineMinutes: 20,
      },
    ]);
  });

  it("shows a tagged boarding instant on the airport's clock", async () => {
    const { trip } = await desk.bookedTrip();
    const semantics = {
      departureGate: '7',
      currentBoardingDate: '2027-02-13T22:10Z',
    };
    const [{ id }] = await desk.read(walletPass('KIOSK 1', {}, { semantics }));
    const { body } = await desk
      .issue(trip, { barcodeId: id, ticketNumber: '1' })
      .expect(201);
    expect(body.items).toMatchObject([{ gate: '7', boardingTime: '07:10' }]);
  });

  const understated = () => {
    const file = withJson(Buffer.alloc(20_000_000, ' '));
    file.writeUInt32LE(100, file.lastIndexOf('PK\x01\x02') + 24);
    return file;
  };

  it.each([
    [
      'no barcode',
      () => walletPass('', {}, { barcodes: undefined }),
      'wallet_without_barcode',
    ],
    [
      'a message outside its encoding',
      () => walletPass('搭乗券'),
      'wallet_without_barcode',
    ],
    [
      'a void pass',
      () => walletPass(HANA, {}, { voided: true }),
      'wallet_voided',
    ],
    [
      'another kind of archive',
      () => zipOf({ 'a.txt': 'a' }),
      'file_unsupported',
    ],
    ['a cut file', () => walletPass(HANA).subarray(0, 90), 'file_unsupported'],
    [
      'huge JSON',
      () => withJson(Buffer.alloc(600_000, ' ')),
      'wallet_too_large',
    ],
    [
      'a huge bundle',
      () =>
        zipOf({ '1.pkpass': Buffer.alloc(BARCODE_LIMITS.unpackedBytes + 1) }),
      'wallet_too_large',
    ],
    ['an entry larger than it says', understated, 'file_unsupported'],
  ])('refuses %s', async (_what, file, code) => {
    expect((await desk.upload(file())).body).toMatchObject({
      code,
      fields: { file: code },
    });
  });

  it('reads or refuses whatever the JSON holds', () => {
    fc.assert(
      fc.property(fc.jsonValue(), fc.jsonValue(), (a, b) => {
        const field = { key: 'gate', label: 'boarding', value: b };
        const pass = {
          semantics: a,
          barcode: b,
          boardingPass: { headerFields: [a, field], backFields: a },
        };
        for (const fact of Object.values(printedOn(pass)))
          expect(['string', 'undefined']).toContain(typeof fact);
        const odd = {
          format: 'PKBarcodeFormatQR',
          message: 7,
          messageEncoding: b,
        };
        expect(() =>
          openWallet(withJson(JSON.stringify({ ...pass, barcodes: [a, odd] }))),
        ).toThrow(Refused);
      }),
      { seed: 7 },
    );
  });
});

it.each([
  [`${HANA}\n${TARO}`, [HANA, TARO]],
  [`Your passes:\r\n${HANA}  \r\n\r\n${TARO}\r\n`, [`${HANA}  `, TARO]],
  [`${HANA}\nSIGNATURE`, [`${HANA}\nSIGNATURE`]],
])(
  'makes a code of each pass in the pasted text %j',
  async (text, payloads) => {
    const { body } = await agent.http
      .post('/staff/barcodes')
      .send({ text })
      .expect(201);
    expect(body.items.map(hexOf)).toEqual(payloads.map(hex));
  },
);

describe('waiting to be read', () => {
  const job = {
    kind: 'payloads' as const,
    format: 'QR' as const,
    payloads: [Buffer.from('A')],
  };

  it("doesn't count against a file's time", async () => {
    const timeout = jest.spyOn(AbortSignal, 'timeout');
    const runs = Array.from({ length: 16 }, () =>
      app.get(BarcodeEngine).run(job),
    );
    await runs[0];
    const started = timeout.mock.calls.length;
    await Promise.all(runs);
    expect([started < 16, timeout.mock.calls.length]).toEqual([true, 16]);
    timeout.mockRestore();
  });

  it("puts the desk ahead of members' files, and turns a crowd of those away", async () => {
    const engine = app.get(BarcodeEngine);
    const order: string[] = [];
    const senders = [...Array<'member'>(10).fill('member'), 'desk' as const];
    const outcomes = await Promise.allSettled(
      senders.map((sender) =>
        engine.run(job, sender).then(() => order.push(sender)),
      ),
    );
    expect([0, 1]).toContain(order.indexOf('desk'));
    expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(
      6,
    );
  });
});
