import type {
  ItineraryItemDto,
  ReadBarcodeDto,
  StaffTicketDto,
  TravellerDto,
} from '@travel-booking/contract';
import { checkDraft, withOtherHolders } from './draft-checks';
import {
  addBarcodes,
  draftOf,
  NO_DRAFTS,
  placeCode,
  rebased,
  slotsOf,
  withoutIssued,
} from './ticket-drafts';

const flight = {
  kind: 'flight',
  startZone: 'Asia/Tokyo',
  carrierCode: 'NH',
  checkInUrl: null,
};
const trip = {
  itinerary: [
    {
      ...flight,
      id: 'out',
      start: '2027-02-14T07:00:00+09:00',
      serviceNumber: 'NH 51',
      airportIata: 'HND',
      arrivalIata: 'CTS',
    },
    { id: 'hotel', kind: 'stay' },
    {
      ...flight,
      id: 'back',
      start: '2027-02-16T19:30:00+09:00',
      serviceNumber: 'NH 78',
      airportIata: 'CTS',
      arrivalIata: 'HND',
    },
  ] as ItineraryItemDto[],
  travellers: [
    { id: 'hana', nameLatin: 'SATO HANA' },
    { id: 'ken', nameLatin: 'SATO KEN' },
  ] as TravellerDto[],
};
const slots = slotsOf(trip, []);

const out = {
  from: 'HND',
  to: 'CTS',
  carrier: 'NH',
  flight: '0051',
  dayOfYear: 45,
  seat: '023A',
  cabin: 'Y',
  sequenceNumber: '12',
  reservationNumber: 'QK7M2P',
  ticketNumber: null,
};
const back = {
  ...out,
  from: 'CTS',
  to: 'HND',
  flight: '0078',
  dayOfYear: 47,
  seat: '009C',
};
const pass = (id: string, name: string, legs = [out]) =>
  ({ id, boardingPass: { name, legs } }) as ReadBarcodeDto;

describe('ticket drafts', () => {
  it('drafts both legs of a two-leg pass', () => {
    expect(
      addBarcodes(
        NO_DRAFTS,
        [pass('a', 'SATO/KENMR', [out, back])],
        trip,
        slots,
      ),
    ).toMatchObject({
      bySlot: {
        'out/ken': { input: { seat: '23A' } },
        'back/ken': { input: { seat: '9C' } },
      },
      loose: [],
    });
  });

  it('keeps a pass that was read while others were being issued', () => {
    const sent = addBarcodes(NO_DRAFTS, [pass('a', 'SATO/HANA')], trip, slots);
    const since = addBarcodes(sent, [pass('b', 'SATO/KEN')], trip, slots);
    expect(Object.keys(withoutIssued(since, sent.bySlot).bySlot)).toEqual([
      'out/ken',
    ]);
  });

  it('leaves strangers, doubles and other codes to the agent, and asks to confirm a stranger', () => {
    const codes = [
      pass('a', 'SATO/HANA'),
      pass('double', 'SATO/HANAMS'),
      pass('stranger', 'SATOH/KEN'),
      { id: 'advert' } as ReadBarcodeDto,
    ];
    const drafts = addBarcodes(NO_DRAFTS, codes, trip, slots);
    expect(Object.keys(drafts.bySlot)).toEqual(['out/hana']);
    expect(drafts.loose.map(({ barcode }) => barcode.id)).toEqual([
      'double',
      'stranger',
      'advert',
    ]);

    const placed = placeCode(drafts, drafts.loose[1], slots[1]);
    expect(placed.loose).toHaveLength(2);
    expect(checkDraft(slots[1], slots, placed)).toMatchObject({
      doubts: ['name'],
      clashes: [{ clash: 'seat' }],
      isBlocked: true,
    });
  });

  it('asks about a seat that another booking has, until it is confirmed or changed', () => {
    const drafts = withOtherHolders(
      addBarcodes(NO_DRAFTS, [pass('a', 'SATO/KEN')], trip, slots),
      [slots[1]],
      { 'tickets.0.seat': 'ticket_clash:K7QX2M4P' },
    );
    const draft = drafts.bySlot['out/ken'];
    const checkWith = (input: object) =>
      checkDraft(slots[1], slots, {
        ...drafts,
        bySlot: {
          'out/ken': { ...draft, input: { ...draft.input, ...input } },
        },
      });
    expect(checkWith({})).toMatchObject({
      clashes: [{ clash: 'seat', bookingNumber: 'K7QX2M4P' }],
      isBlocked: true,
    });
    expect(checkWith({ mismatchConfirmed: true }).isBlocked).toBe(false);
    expect(checkWith({ seat: '30C' }).clashes).toEqual([]);
  });

  it("holds a draft back once a colleague has saved, and then keeps the colleague's seat", () => {
    const issued = {
      itineraryItemId: 'out',
      travellerId: 'hana',
      version: 1,
      seat: '23A',
      ticketNumber: '1',
    } as StaffTicketDto;
    const opened = draftOf(slotsOf(trip, [issued])[0]);
    const mine = { ...opened, input: { ...opened.input, ticketNumber: '2' } };
    const now = slotsOf(trip, [{ ...issued, version: 2, seat: '30C' }]);
    expect(
      checkDraft(now[0], now, { bySlot: { 'out/hana': mine }, loose: [] }),
    ).toMatchObject({ isStale: true, isBlocked: true });
    expect(rebased(mine, now[0]).input).toMatchObject({
      version: 2,
      seat: '30C',
      ticketNumber: '2',
    });
  });

  it.each([
    ['QK7M2P', '2051234567890'],
    ['OTHER1', null],
  ])(
    'keeps the typed ticket number on a reissue only for the same reservation (%s)',
    (reservationNumber, ticketNumber) => {
      const issued = {
        itineraryItemId: 'out',
        travellerId: 'hana',
        ticketNumber: '2051234567890',
        reservationNumber,
      } as StaffTicketDto;
      const drafts = addBarcodes(
        NO_DRAFTS,
        [pass('a', 'SATO/HANA')],
        trip,
        slotsOf(trip, [issued]),
      );
      expect(drafts.bySlot['out/hana'].input).toMatchObject({
        ticketNumber,
        reservationNumber: 'QK7M2P',
      });
    },
  );
});
