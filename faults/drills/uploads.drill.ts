import { addDays, SHEET_LIMITS } from '@travel-booking/contract';
import AdmZip from 'adm-zip';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { drawCode, pdfOf } from '../../backend/test/support/barcode-files';
import { writeTable } from '../../backend/src/sheets/files/write-table';
import type { Drill } from '../frame/drill';

const MAX_MEGABYTES = 512;
const SAMPLE_MS = 5;

interface Upload {
  path: string;
  token: string;
  file: Buffer;
  /** The reply's error code, or `stored`. */
  expected: string;
}

/** What a container would be charged: a node's and its decoder's own pages, and the programs' once. */
function megabytesOf(pid: number): number {
  const read = (id: number | string, file: string): string => {
    try {
      return readFileSync(`/proc/${id}/${file}`, 'utf8');
    } catch {
      // The decoder has just ended.
      return '';
    }
  };
  const statuses = [pid, ...read(pid, `task/${pid}/children`).split(' ')]
    .filter(Boolean)
    .map((id) => read(id, 'status'));
  const sizes = (name: string): number[] =>
    statuses.map((text) =>
      Number(text.split(`${name}:`)[1]?.match(/\d+/) ?? 0),
    );
  const own = sizes('RssAnon').reduce((sum, size) => sum + size);
  return Math.round((own + Math.max(...sizes('RssFile'))) / 1024);
}

function plain(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** Noise, which makes a JPEG of nearly 15 MB, around a barcode. */
async function largePhoto(code: Buffer): Promise<Buffer> {
  const raw = { width: 4400, height: 3300, channels: 3 } as const;
  const input = await sharp(code).resize(1200).toBuffer();
  return sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .composite([{ input }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

const PRICE_HEADERS = [
  '商品コード',
  '商品名',
  '出発日',
  '大人料金',
  '子ども料金',
  '席数',
];

function prices(
  codes: string[],
  from: string,
  format: 'csv' | 'xlsx',
  length: number,
): Promise<Buffer> {
  return writeTable({
    format,
    title: 'Prices',
    columns: PRICE_HEADERS.map((header) => ({
      header,
      type: header === '出発日' ? 'date' : 'text',
    })),
    rows: Array.from({ length }, (_, row) => [
      codes[row % codes.length],
      '京都の寺めぐりと温泉二泊',
      addDays(from, Math.floor(row / codes.length)),
      (format === 'csv' ? 30_000 : 40_000) + row,
      20_000,
      20,
    ]),
  });
}

function timetable(length: number): Buffer {
  const rows = Array.from(
    { length },
    (_, row) =>
      `T${row},列車,JR,Nozomi ${row},Reserved,Tokyo,9:30,Kyoto,11:44\n`,
  );
  return Buffer.from(
    `便コード,種別,運行会社,便名,クラス,出発地,出発時刻,到着地,到着時刻\n${rows.join('')}`,
  );
}

/** A small workbook whose texts, which are read whole, unpack to 100 MB. */
function swollen(workbook: Buffer): Buffer {
  const zip = new AdmZip(workbook);
  const texts = '<si><t>a</t></si>'.repeat(6_000_000);
  zip.updateFile('xl/sharedStrings.xml', Buffer.from(`<sst>${texts}</sst>`));
  return zip.toBuffer();
}

async function send(url: string, upload: Upload): Promise<void> {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(upload.file)]), 'upload');
  const reply = await fetch(url + upload.path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${upload.token}` },
    body,
  });
  const { code = 'stored', problems = [] } = (await reply.json()) as {
    code?: string;
    problems?: object[];
  };
  assert.deepEqual(problems, []);
  // Refused unread, after a long wait on a slow machine.
  if (code === 'uploads_busy') return send(url, upload);
  assert.equal(code, upload.expected, upload.path);
}

export const drill: Drill = {
  name: 'uploads of every kind at once',
  async run({ agency, isShort }) {
    // Several of each, since one account never gets all the turns.
    const agents = await agency.signIn(3, 'agent');
    const members = await agency.signIn(2);
    const { departure } = await agency.make.trip({
      product: { type: 'stay_flight' },
    });
    const trips = await Promise.all(
      members.map(({ token }) =>
        agency.buyers.buy({ token, departureId: departure.id }),
      ),
    );
    const code = await drawCode('QR', 'KIOSK 1');
    const [photo, pdf, huge, hugeProgressive, progressive] = await Promise.all([
      largePhoto(code),
      pdfOf([[code], [code]]),
      plain(12_000, 9000).jpeg({ optimiseCoding: false }).toBuffer(),
      plain(12_000, 9000).jpeg({ progressive: true }).toBuffer(),
      plain(8000, 6000)
        .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    ]);
    const rows = SHEET_LIMITS.rows / (isShort ? 20 : 1);
    const codes = Array.from({ length: 200 }, (_, n) => `SHEET-${n}`);
    for (const code of codes) await agency.make.product({ code });
    const workbook = await prices(codes, departure.date, 'xlsx', rows);
    const csv = await prices(codes, departure.date, 'csv', rows);
    const copies = isShort ? 2 : 20;
    const to =
      (path: string, token: string) =>
      (file: Buffer, expected: string, count: number = 2): Upload[] =>
        Array(count).fill({ path, token, file, expected });
    const pictures = to('/staff/pictures', agents[0].token);
    const barcodes = to('/staff/barcodes', agents[1].token);
    const passes = members.map(({ token }, index) =>
      to(`/bookings/${trips[index]!.id}/passes`, token),
    );
    const sheet = (path: string): ReturnType<typeof to> =>
      to(`/staff/sheets/${path}`, agents[2].token);
    const uploads = [
      sheet('departures?apply=true')(workbook, 'stored', 1),
      sheet('departures?apply=true')(csv, 'stored', 1),
      sheet('departures')(swollen(workbook), 'sheet_unpacks_too_large', 1),
      sheet('legs?apply=true')(timetable(rows), 'stored', 1),
      pictures(photo, 'stored', copies),
      pictures(huge, 'stored'),
      pictures(hugeProgressive, 'picture_too_heavy'),
      barcodes(photo, 'stored', Math.ceil(copies / 2)),
      barcodes(pdf, 'stored'),
      barcodes(progressive, 'file_too_heavy'),
      passes.flatMap((ofMember) => ofMember(photo, 'pass_unnamed')),
    ].flat();

    const [{ url, pid }] = agency.nodes;
    const atRest = megabytesOf(pid);
    let peak = atRest;
    const sampler = setInterval(
      () => (peak = Math.max(peak, megabytesOf(pid))),
      SAMPLE_MS,
    );
    try {
      await Promise.all(uploads.map((upload) => send(url, upload)));
      const lastDate = addDays(departure.date, rows / codes.length - 2);
      const exported = await fetch(
        `${url}/staff/sheets/departures?format=xlsx&dateFrom=${departure.date}&dateTo=${lastDate}`,
        { headers: { Authorization: `Bearer ${agents[2].token}` } },
      );
      assert.equal(exported.status, 200, await exported.text());
    } finally {
      clearInterval(sampler);
    }
    assert.ok(atRest > 0, 'The memory could not be read.');
    assert.ok(peak < MAX_MEGABYTES, `The node took ${peak} MB.`);
    return `${uploads.length} files and an export took a node from ${atRest} MB to ${peak} MB`;
  },
};
