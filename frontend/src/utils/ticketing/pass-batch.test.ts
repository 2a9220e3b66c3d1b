import type {
  PassCandidateDto,
  PassMatchDto,
  ReadBarcodeDto,
} from '@travel-booking/contract';
import {
  issueRequestOf,
  sortBatch,
  withPasses,
  type BatchPass,
} from './pass-batch';

const place = (travellerId: string, more = {}) =>
  ({
    bookingId: 'sato',
    itineraryItemId: 'out',
    travellerId,
    differences: [],
    otherHolders: [],
    ticket: null,
    isIssued: false,
    ...more,
  }) as PassCandidateDto;
const pass = (key: string, seat: string, ...candidates: PassCandidateDto[]) =>
  ({
    key,
    barcodeId: key,
    candidates,
    leg: {
      carrier: 'NH',
      flight: '0051',
      from: 'HND',
      dayOfYear: 45,
      seat,
      reservationNumber: 'QK7M2P',
    },
  }) as BatchPass;
const ticket = (more: object) => ({
  ticket: { version: 3, barcodeWithheld: [], ...more },
});

it('asks about every doubtful pass, and readies the rest by booking', () => {
  const { doubtful, ready, leftOut } = sortBatch([
    pass('sure', '001A', place('a')),
    pass(
      'mends a withheld one',
      '002A',
      place('b', ticket({ barcode: {}, barcodeWithheld: ['seat'] })),
    ),
    pass('other booking', '003A', place('c', { bookingId: 'ito' })),
    pass('issued before', '004A', place('d', { isIssued: true })),
    pass('noBooking', '005A'),
    pass('differs', '006A', place('e', { differences: ['date'] })),
    pass('namesakes', '007A', place('f'), place('g')),
    pass('replaces', '008A', place('h', ticket({ barcode: {} }))),
    pass(
      'otherHolder',
      '012A',
      place('l', { otherHolders: [{ clash: 'seat' }] }),
    ),
    pass('twoPasses', '009A', place('i')),
    pass('twoPasses', '010A', place('i')),
    pass('sameSeat', '011A', place('j')),
    pass('sameSeat', '011A', place('k', { bookingId: 'ito' })),
  ]);
  expect(ready.map((placed) => placed.map((each) => each.pass.key))).toEqual([
    ['sure', 'mends a withheld one'],
    ['other booking'],
  ]);
  expect(doubtful.map(({ question }) => question)).toEqual(
    doubtful.map((each) => each.pass.key),
  );
  expect([doubtful.length, leftOut]).toEqual([9, 1]);
});

it('counts a pass that came in two files once', () => {
  const read = (id: string) =>
    [
      [{ id, payloadBase64: 'TTE=' } as ReadBarcodeDto],
      [pass(id, '001A') as PassMatchDto],
    ] as const;
  const add = (passes: BatchPass[], id: string) =>
    withPasses(passes, id, [...read(id)[0]], [...read(id)[1]]);
  expect(add(add([], 'first'), 'second')).toMatchObject([
    { fileName: 'first' },
  ]);
});

it('keeps what the agency typed, and confirms only what the agent chose', () => {
  const typed = place(
    'a',
    ticket({
      ticketNumber: '205',
      reservationNumber: 'QK7M2P',
      deadlineMinutes: 20,
    }),
  );
  const chosen = place('b', { differences: ['name'] });
  const { ready } = sortBatch([
    pass('sure', '001A', typed),
    { ...pass('chosen', '002A', chosen), choice: chosen },
  ]);
  expect(issueRequestOf(ready[0]).tickets).toMatchObject([
    {
      version: 3,
      seat: '1A',
      ticketNumber: '205',
      deadlineMinutes: 20,
      mismatchConfirmed: false,
    },
    { travellerId: 'b', mismatchConfirmed: true },
  ]);
});
