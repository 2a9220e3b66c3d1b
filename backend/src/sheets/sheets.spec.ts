import { addDays, SHEET_NAMES } from '@travel-booking/contract';
import AdmZip from 'adm-zip';
import { encode } from 'iconv-lite';
import Papa from 'papaparse';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { catalogFixtures } from '../../test/support/catalog-fixtures';
import { csvRows, sheetClient } from '../../test/support/sheet-files';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { BulkDepartures } from '../catalog/staff/bulk/bulk-stock';

const DATE = '2027-02-06';
const HEADER = 'Product code,Date,Adult price,Child price,Seats';

let app: TestApp;
let agent: TestPerson;
let colleague: TestPerson;
let catalog: ReturnType<typeof catalogFixtures>;
let sheets: ReturnType<typeof sheetClient>;
let serial = 0;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-01-10T03:00:00Z' });
  agent = await app.signIn('agent');
  colleague = await app.signIn('agent', { locale: 'ja' });
  catalog = catalogFixtures(app);
  sheets = sheetClient(agent);
});
afterAll(() => app.close());
afterEach(() => jest.restoreAllMocks());

async function trip() {
  const code = `KYO-${++serial}`;
  const made = await catalog.trip({
    product: { code },
    departure: { date: DATE },
    outboundLeg: { code: `OUT-${serial}` },
    roomPlan: { code: `ROOM-${serial}` },
  });
  return { ...made, code };
}

const stored = async (productId: string) =>
  (await agent.http.get('/staff/departures').query({ productId })).body.items;
const counts = ({ created, updated, unchanged, problems }: any) => [
  [created, updated, unchanged],
  problems.map(({ row, column, code }: any) => `${row} ${column} ${code}`),
];
const book = async (departureId: string) =>
  bookingFixtures(app).paidBooking(await app.signIn(), {
    departureId,
    adults: 2,
  });

async function reprice(by: TestPerson, productId: string, price: number) {
  const [{ id, version, date, pricePerChild, seatsTotal }] =
    await stored(productId);
  await by.http
    .put(`/staff/departures/${id}`)
    .send({
      productId,
      version,
      date,
      pricePerAdult: price,
      pricePerChild,
      seatsTotal,
    })
    .expect(200);
}

test('every export imports again as unchanged, in both formats and languages', async () => {
  const { outboundLeg, roomPlan } = await trip();
  await catalog.trip({ product: { type: 'flight_hotel' } });
  await catalog.legAllotment(outboundLeg!.id, DATE, 8);
  await catalog.roomAllotment(roomPlan!.id, DATE, 3);
  await catalog.leg({
    serviceNumber: '021',
    fromName: 'Tokyo\u00a0Station',
    carrier: '=1+1',
    carrierJa: "'@髙①～",
    travelClass: 'Green, "quiet"',
    weekdays: [0, 2, 6],
    firstDate: '2027-03-01',
    stops: [
      { name: 'Shinagawa', nameJa: '品川', time: '09:37', use: 'board' },
      { name: 'Gifu Hashima', nameJa: null, time: '11:08', use: 'alight' },
    ],
  });
  for (const name of SHEET_NAMES)
    for (const person of [agent, colleague]) {
      const { download } = sheetClient(person);
      const csv = await download(`sheets/${name}`, { format: 'csv' });
      const [header, ...rows] = csvRows(csv);
      expect(csv.subarray(0, 3).toString('hex')).toBe('efbbbf');
      expect(header[0]).toMatch(person === agent ? /code$/ : /コード$/);
      expect(rows.length).toBeGreaterThan(0);
      expect(rows.flat().filter((cell) => /^[=+@]|^0\d+$/.test(cell))).toEqual(
        [],
      );
      for (const file of [csv, await download(`sheets/${name}`, {})]) {
        const result = await sheets.apply(name, file);
        expect(counts(result)).toEqual([[0, 0, rows.length], []]);
        expect(result.ignoredColumns).toEqual([]);
      }
    }
});

test('an export follows its filters, and refuses those of another sheet', async () => {
  const { product, code } = await trip();
  await catalog.departure(product.id, { date: '2027-01-09' });
  await catalog.departure(product.id, { date: '2027-03-01' });
  const query = { format: 'csv', productId: product.id, dateTo: '2027-02-28' };
  expect(
    csvRows(await sheets.download('sheets/departures', query)).slice(1),
  ).toEqual([
    [code, product.title, DATE, '48600', '32400', '5', 'No', '0', '1'],
  ]);
  const found = await sheets.download('sheets/legs', {
    format: 'csv',
    q: `out-${serial}`,
  });
  expect(csvRows(found).map(([cell]) => cell)).toEqual([
    'Service code',
    `OUT-${serial}`,
  ]);
  await agent.http.get('/staff/sheets/legs').query(query).expect(400);
  await agent.http.get('/staff/sheets/bookings').expect(404);
});

test('a preview shows old beside new and stores nothing; an apply leaves the rest alone', async () => {
  const { product, code } = await trip();
  await catalog.departure(product.id, { date: '2027-02-07' });
  await catalog.departure(product.id, { date: '2027-02-08' });
  const before = await stored(product.id);
  const file = `Date,Adult price,Product code,Child prize\n2027/2/6,50000,${code},1\n2027/2/7,48600,${code},1`;

  const preview = await sheets.preview('departures', file);
  expect(preview).toMatchObject({
    applied: false,
    updated: 1,
    unchanged: 1,
    ignoredColumns: ['Child prize'],
  });
  expect(preview.changes).toEqual([
    {
      row: 2,
      label: `${code} · ${DATE}`,
      isNew: false,
      cells: [{ column: 'Adult price', before: '48,600', after: '50,000' }],
    },
  ]);
  expect(await stored(product.id)).toEqual(before);

  const { previewToken } = preview;
  expect(
    await sheets.apply('departures', file, { previewToken }),
  ).toMatchObject({ applied: true, updated: 1 });
  const after = [
    {
      ...before[0],
      pricePerAdult: 50_000,
      version: 2,
      updatedBy: agent.email,
      updatedAt: expect.any(String),
    },
    ...before.slice(1),
  ];
  expect(await stored(product.id)).toEqual(after);
  // As after a lost reply.
  expect(
    await sheets.apply('departures', file, { previewToken }),
  ).toMatchObject({ applied: true, updated: 0, unchanged: 2 });
  expect(await stored(product.id)).toEqual(after);
});

test('each problem names its row, column and cause, and one problem stores nothing', async () => {
  const { product, code } = await trip();
  const file = [
    'Spring prices',
    '',
    HEADER,
    `${code},2027/2/10,50000,30000,5`,
    `${code},2/6,50000,30000,5`,
    `${code},2027年2月10日,50000,30000,5`,
    `${code},06/02/2027,0,48.000,`,
    `NOPE,2027/2/11,50000,30000,5`,
    `${code},2027/1/9,50000,30000,5`,
    `${code},2027/2/12,48,600,30000,5`,
    `${code},2027/2/30,50000,30000,5`,
    `${code},"2027/2/13,50000,30000,5`,
  ].join('\r\n');
  const result = await sheets.apply('departures', file);
  expect(counts(result)).toEqual([
    [0, 0, 0],
    [
      '5 Date date_without_year',
      '6 Date row_twice',
      '7 Date date_order',
      '7 Adult price too_small',
      '7 Child price yen',
      '7 Seats required',
      '8 Product code unknown_code',
      '9 Date already_past',
      '10 Seats extra_cells',
      '11 Date date',
      '12 Product code open_quote',
    ],
  ]);
  expect(result.applied).toBe(false);
  expect(result.problems[0].message).toBe(
    '“2/6”: This date has no year. Put the year first, as in 2027/2/6.',
  );
  expect(result.problems[1].message).toContain('Row 4');
  expect(
    (await sheetClient(colleague).preview('departures', file)).problems[0]
      .message,
  ).toContain('年がありません');
  expect(await stored(product.id)).toHaveLength(1);
});

test.each([
  ['Hello', '1 Product code no_header'],
  ['Product code,Seats\nA,1', '1 Date column_missing'],
  ['Product code,Date,Seats,席数', '1 席数 column_twice'],
  ['Product code,Date,Cost\nA,2027/2/6,1', '1 Adult price no_value_column'],
])('a file whose header is %j is told so', async (file, problem) => {
  expect(counts(await sheets.preview('departures', file))[1]).toEqual([
    problem,
  ]);
});

test('files as people save them give the clean result', async () => {
  const { code } = await trip();
  const dates = [
    '2027/2/6',
    '2027年2月6日',
    '令和9年2月6日',
    'R9.2.6',
    '２０２７／２／６（土）',
    '2027-02-06 00:00:00',
    '6-Feb-2027',
  ];
  const prices = ['¥48,600', '48600円', '４８，６００', '\\48,600', '48600.00'];
  let turn = 0;
  for (const encoding of ['cp932', 'utf8', 'utf16le', 'utf16be'])
    for (const delimiter of [',', '\t', ';'])
      for (const addBOM of encoding === 'utf8' ? [true, false] : [true]) {
        const rows = [
          ['髙山①～, 春の料金; 改定'],
          [],
          ['備考 髙①～', '大人料金（円）', ' date ', '商品コード'],
          ['', '', '', ''],
          [
            '改定',
            prices[turn % prices.length].replace('¥', '￥'),
            dates[turn++ % dates.length],
            code.toLowerCase(),
          ],
        ];
        const file = encode(Papa.unparse(rows, { delimiter }), encoding, {
          addBOM,
        });
        const result = await sheets.preview('departures', file);
        expect([
          encoding,
          delimiter,
          counts(result),
          result.ignoredColumns,
        ]).toEqual([encoding, delimiter, [[0, 0, 1], []], ['備考 髙①～']]);
      }
});

/** An export whose parts are rewritten as Excel writes them. */
async function workbook(
  rows: string,
  change: (zip: AdmZip) => void = () => {},
) {
  const zip = new AdmZip(await sheets.download('sheets/legs', {}));
  const part = (name: string, xml: string) =>
    zip.updateFile(`xl/${name}.xml`, Buffer.from(xml));
  const texts = ['便コード', '出発時刻', '運行開始日', `OUT-${serial}`];
  part(
    'sharedStrings',
    `<sst>${texts.map((text) => `<si><t>${text}</t><rPh sb="0" eb="1"><t>ヨミ</t></rPh></si>`).join('')}</sst>`,
  );
  part(
    'styles',
    '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/><xf numFmtId="58"/></cellXfs></styleSheet>',
  );
  const header = ['B', 'C', 'D'].map(
    (column, index) => `<c r="${column}3" t="s"><v>${index}</v></c>`,
  );
  part(
    'worksheets/sheet1',
    `<worksheet><sheetData><row r="3">${header.join('')}</row>${rows}</sheetData></worksheet>`,
  );
  change(zip);
  return zip.toBuffer();
}

test("Excel's own dates and times are read as shown, in both date systems, without furigana", async () => {
  await trip();
  const row = (date: number) =>
    `<row r="7"><c r="B7" t="s"><v>3</v></c><c r="C7" s="1"><v>0.34027777</v></c><c r="D7" s="2"><v>${date}</v></c></row>`;
  const from1904 = (zip: AdmZip) =>
    zip.updateFile(
      'xl/workbook.xml',
      Buffer.from(
        zip
          .readAsText('xl/workbook.xml')
          .replace('<sheets>', '<workbookPr date1904="1"/><sheets>'),
      ),
    );
  for (const file of [
    await workbook(row(46424)),
    await workbook(row(44962), from1904),
  ])
    expect((await sheets.preview('legs', file)).changes).toMatchObject([
      {
        row: 7,
        cells: [
          { before: '09:30', after: '08:10' },
          { before: '', after: DATE },
        ],
      },
    ]);
});

test.each([
  ['25:10', 1.04861111],
  ['a date', 46424],
])('%s in a workbook is not taken for a time of day', async (_what, serial) => {
  await trip();
  const file = await workbook(
    `<row r="4"><c r="B4" t="s"><v>3</v></c><c r="C4" s="1"><v>${serial}</v></c></row>`,
  );
  expect(counts(await sheets.preview('legs', file))[1]).toEqual([
    '4 出発時刻 time_with_date',
  ]);
});

test("a formula's error is not stored as a name", async () => {
  const { outboundLeg } = await trip();
  const file = `Code,Carrier,Class\n${outboundLeg!.code},#N/A,#1 class`;
  expect(counts(await sheets.apply('legs', file))[1]).toEqual([
    '2 Carrier formula_error',
  ]);
});

describe('an unquoted 48,600 is never read as 48', () => {
  const problems = async (header: string, cells: string, separator = ',') => {
    const { code } = await trip();
    const file = `Code,Date,${header}\n${code},${DATE},${cells}`;
    return (await sheets.apply('departures', file.replaceAll(',', separator)))
      .problems;
  };

  test.each([
    ['Adult price,Note', '48,600,', 'Adult price'],
    ['Adult price,Note', '48,600', 'Adult price'],
    ['Adult price,Note,By', '¥４８,６００', 'Adult price'],
    ['Adult price,Note,By', '1,048,600', 'Adult price'],
    ['Adult price,Child price', '48,600', 'Adult price'],
    ['Adult price,Child price,Seats,Note', '48,600,30000,5', 'Adult price'],
    ['Adult price,Child price,Seats,Note,By', '48,600,30,000,5', 'Adult price'],
    ['Adult price,Child price,Note', '48600,30,000', 'Child price'],
    ['Seats,Note', '1,200', 'Seats'],
  ])('under %s, %s is refused', async (header, cells, column) => {
    expect(await problems(header, cells)).toMatchObject([
      {
        column,
        code: 'split_amount',
        message: expect.stringContaining('one amount or two cells'),
      },
    ]);
  });

  test.each([
    ['Adult price,Note', '48600,600,', ','],
    ['Adult price,Note', '"48,600"', ','],
    ['Adult price,Child price,Seats', '48600,0,120', ','],
    ['Adult price,Child price,Seats,Off sale', '900,450,120,No', ','],
    ['Adult price,Child price,Seats', '"48,600","30,000",120', ','],
    ['Seats,Held and sold', '200,150', ','],
    ['Adult price,Child price', '900,450', ';'],
  ])('under %s, %s has one reading with "%s"', async (...file) => {
    expect(await problems(...file)).toEqual([]);
  });
});

test('files past the limits, and those that are no sheet, are refused', async () => {
  const refusal = async (file: string | Buffer) =>
    (await sheets.send('departures', file)).body.code;
  const bomb = await workbook('');
  // The unpacked size, in the archive's list of its parts.
  bomb.writeUInt32LE(2 ** 30, bomb.lastIndexOf('PK\x01\x02') + 24);
  expect(await refusal(bomb)).toBe('sheet_unpacks_too_large');
  expect(
    await refusal(`${HEADER}\n${'A,2027/2/6,1,1,1\n'.repeat(200_001)}`),
  ).toBe('sheet_too_many_rows');
  expect(await refusal(Buffer.alloc(15 * 1024 * 1024 + 1, 'a'))).toBe(
    'too_large',
  );
  expect(await refusal((await workbook('')).subarray(0, 500))).toBe(
    'sheet_unreadable',
  );
  expect(await refusal(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).toBe(
    'sheet_unreadable',
  );
});

describe('between preview and apply', () => {
  test('a sale is not oversold, and is no obstacle to a total that covers it', async () => {
    const { product, departure, code } = await trip();
    const seats = (total: number) =>
      `Product code,Date,Seats\n${code},${DATE},${total}`;
    const [one, two] = [
      await sheets.preview('departures', seats(1)),
      await sheets.preview('departures', seats(2)),
    ];
    expect(one.problems).toEqual([]);
    await book(departure.id);
    const apply = (total: number, { previewToken }: any) =>
      sheets.apply('departures', seats(total), { previewToken });
    expect(counts(await apply(1, one))[1]).toEqual(['2 Seats below_taken']);
    expect((await apply(2, two)).applied).toBe(true);
    expect(await stored(product.id)).toMatchObject([
      { seatsTotal: 2, seatsSold: 2 },
    ]);
  });

  test("a colleague's edit is reported, even to a row that the preview found unchanged", async () => {
    const { product, code } = await trip();
    const file = `${HEADER}\n${code},${DATE},48600,32400,5\n${code},2027/2/7,1,1,1`;
    const { previewToken } = await sheets.preview('departures', file);
    await reprice(colleague, product.id, 60_000);
    const result = await sheets.apply('departures', file, { previewToken });
    expect(counts(result)[1]).toEqual(['2 Adult price changed_since_preview']);
    expect(result.problems[0].message).toContain(colleague.email);
    expect(await stored(product.id)).toMatchObject([{ pricePerAdult: 60_000 }]);
  });

  test.each([
    ['sale', 'below_taken'],
    ['edit', 'changed_since_preview'],
  ])(
    'the %s that gets in just before the write undoes all of it',
    async (what, problem) => {
      const { product, departure, code } = await trip();
      const bulk = app.get(BulkDepartures);
      const write = bulk.write.bind(bulk);
      jest.spyOn(bulk, 'write').mockImplementationOnce(async (...given) => {
        await (what === 'sale'
          ? book(departure.id)
          : reprice(colleague, product.id, 60_000));
        return write(...given);
      });
      const result = await sheets.apply(
        'departures',
        `${HEADER}\n${code},2027/2/1,1,1,1\n${code},${DATE},1,1,1`,
      );
      expect(result.problems).toMatchObject([{ row: 3, code: problem }]);
      expect(await stored(product.id)).toMatchObject([{ seatsTotal: 5 }]);
    },
  );
});

test("an old export doesn't undo a colleague's edit, but may replace the agent's own", async () => {
  const { product } = await trip();
  const file = await sheets.download('sheets/departures', {
    productId: product.id,
  });
  await reprice(agent, product.id, 55_000);
  expect(counts(await sheets.preview('departures', file))).toEqual([
    [0, 1, 0],
    [],
  ]);
  await reprice(colleague, product.id, 60_000);
  expect(counts(await sheets.apply('departures', file))[1]).toEqual([
    '2 Version changed_since_export',
  ]);
});

test('a block starts from what is already sold, and plans of one room share it', async () => {
  const { departure, roomPlan, outboundLeg, accommodation } = await trip();
  const twin = await catalog.roomPlan(accommodation!.id, {
    code: 'TWIN',
    sameRoomAsId: roomPlan!.id,
  });
  await book(departure.id);
  const seats = (total: number) =>
    `便コード,運行日,席数\n${outboundLeg!.code},${DATE},${total}`;
  expect(counts(await sheets.apply('leg-allotments', seats(1)))[1]).toEqual([
    '2 席数 below_taken',
  ]);
  expect(counts(await sheets.apply('leg-allotments', seats(9)))).toEqual([
    [1, 0, 0],
    [],
  ]);

  const rooms = `Plan code,Date,Rooms\nTWIN,${DATE},4\n`;
  expect(
    counts(
      await sheets.apply(
        'room-allotments',
        `${rooms}${roomPlan!.code},${DATE},5`,
      ),
    )[1],
  ).toEqual(['3 Date row_twice']);
  await sheets.apply('room-allotments', rooms);
  const list = async (name: string, ownerId: string) =>
    (await agent.http.get(`/staff/${name}`).query({ ownerId })).body.items;
  expect(await list('room-allotments', twin.id)).toMatchObject([
    { ownerId: roomPlan!.id, total: 4, sold: 1 },
  ]);
  expect(await list('leg-allotments', outboundLeg!.id)).toMatchObject([
    { total: 9, sold: 2 },
  ]);
});

test("trains and flights pass the form's rules, and a file with no codes can be applied twice", async () => {
  const { outboundLeg } = await trip();
  const { id, code } = outboundLeg!;
  const header =
    'Service code,Type,Carrier,Service number,Class,From,Departure time,To,Arrival time,Runs on';
  const bad = [
    `${code},Train,JR,Nozomi 21,Reserved,Kyoto,9:30,Tokyo,11:44,`,
    ',Flight,ANA,NH 1,Economy,Haneda,9:00,Itami,8:00,',
    ',Bus,JR,1,Any,A,25:00,B,10:00,Mon-Fri',
  ];
  expect(
    counts(await sheets.apply('legs', [header, ...bad].join('\n')))[1],
  ).toEqual([
    '2 From wrong_way',
    '3 Airline code required',
    '3 From airport required',
    '3 To airport required',
    '3 Arrival time arrives_before_leaving',
    '4 Type one_of',
    '4 Departure time time',
    '4 Runs on weekdays',
  ]);
  const good = [
    header,
    `${code},列車,JR Central,Nozomi 21,Reserved seat,Tokyo,9:33:00,Kyoto,11:44,`,
    ',Train,JR,Hikari 900,Green,Tokyo,1:03 PM,Kyoto,15時40分,土曜日・日曜日',
    'HIKARI-901,Train,JR,Hikari 901,Green,Tokyo,14:03,Kyoto,16:40,',
  ].join('\n');
  expect(counts(await sheets.apply('legs', good))).toEqual([[2, 1, 0], []]);
  expect(counts(await sheets.apply('legs', good))).toEqual([[0, 0, 3], []]);
  expect((await agent.http.get(`/staff/legs/${id}`)).body).toMatchObject({
    code,
    departureTime: '09:33',
    fromNameJa: '東京',
    version: 2,
  });
  expect(
    (await agent.http.get('/staff/legs?q=hikari')).body.items,
  ).toMatchObject([
    {
      code: expect.stringMatching(/^[A-Z]+-\d+$/),
      departureTime: '13:03',
      weekdays: [0, 6],
      fromZone: 'Asia/Tokyo',
    },
    { code: 'HIKARI-901', weekdays: [0, 1, 2, 3, 4, 5, 6] },
  ]);
});

test('pasted text that looks the same is unchanged, and a rounded number is a problem', async () => {
  const { code } = await catalog.leg({
    code: 'PASTED',
    serviceNumberJa: 'のぞみ 21号',
  });
  const pasted = `便コード,便名（日本語）\n${code},${'のぞみ\u00a021号'.normalize('NFD')}`;
  expect(counts(await sheets.preview('legs', pasted))).toEqual([[0, 0, 1], []]);
  const rounded = `便コード,運行日,席数\n${code},${DATE},1.2E+02`;
  expect(counts(await sheets.preview('leg-allotments', rounded))[1]).toEqual([
    '2 席数 rounded_number',
  ]);
});

test('sales go on while blocks are applied, with no deadlock', async () => {
  const { product, departure, outboundLeg, returnLeg, code } = await trip();
  await sheets.apply(
    'departures',
    `Product code,Date,Seats\n${code},${DATE},40`,
  );
  const days = Array.from({ length: 300 }, (_, day) =>
    addDays(DATE, 299 - day),
  );
  const blocks = (total: number) =>
    [
      'Code,Date,Seats',
      ...days.flatMap((date) =>
        [returnLeg, outboundLeg].map((leg) => `${leg!.code},${date},${total}`),
      ),
    ].join('\n');
  const [applied] = await Promise.all([
    Promise.all(
      [50, 51, 52].map((total) =>
        sheets.apply('leg-allotments', blocks(total)),
      ),
    ),
    ...Array.from({ length: 8 }, () => book(departure.id)),
  ]);
  expect(applied.map(({ created, updated }) => created + updated)).toEqual([
    600, 600, 600,
  ]);
  expect(await stored(product.id)).toMatchObject([{ seatsSold: 16 }]);
});
