import { encode } from 'bcbp';
import fc from 'fast-check';
import { boardingPassText } from '../../../test/support/barcode-files';
import { parseBoardingPass } from './boarding-pass';

const parse = (text: string) => parseBoardingPass(Buffer.from(text, 'latin1'));
const leg = { from: 'HND', to: 'CTS', flight: 'NH 51', dayOfYear: 45 };

describe('reading an IATA boarding pass', () => {
  it('reads what another encoder wrote, for one to four legs, with or without a signature', () => {
    const legs = fc.record({
      from: fc.stringMatching(/^[A-Z]{3}$/),
      to: fc.stringMatching(/^[A-Z]{3}$/),
      carrier: fc.stringMatching(/^[A-Z0-9]{2}[A-Z]?$/),
      flight: fc.stringMatching(/^\d{4}[A-Z]?$/),
      dayOfYear: fc.integer({ min: 1, max: 366 }),
      seat: fc.option(fc.stringMatching(/^\d{3}[A-K]$/)),
      cabin: fc.constantFrom('Y', 'J', null),
      sequenceNumber: fc.option(fc.stringMatching(/^[1-9]\d{3}$/)),
      reservationNumber: fc.stringMatching(/^[A-Z0-9]{5,7}$/),
      ticketNumber: fc.option(fc.stringMatching(/^\d{12}[1-9]$/)),
    });
    const passes = fc.record({
      name: fc.stringMatching(/^[A-Z]{1,10}\/[A-Z]{1,9}$/),
      legs: fc.array(legs, { minLength: 1, maxLength: 4 }),
    });
    fc.assert(
      fc.property(passes, fc.boolean(), (pass, isSigned) => {
        const text = encode({
          data: {
            passengerName: pass.name,
            ...(isSigned && {
              securityData: 'GIWVC5EH7JNT684FVNJ91W2QA4DVN5J8',
              documentType: 'B',
            }),
            legs: pass.legs.map((each) => ({
              departureAirport: each.from,
              arrivalAirport: each.to,
              operatingCarrierDesignator: each.carrier,
              flightNumber: each.flight,
              flightDate: new Date(Date.UTC(2028, 0, each.dayOfYear)),
              seatNumber: each.seat ?? undefined,
              compartmentCode: each.cabin ?? undefined,
              checkInSequenceNumber: each.sequenceNumber ?? undefined,
              operatingCarrierPNR: each.reservationNumber,
              airlineNumericCode: each.ticketNumber?.slice(0, 3),
              serialNumber: each.ticketNumber?.slice(3),
            })),
          },
        });
        expect(parse(text)).toEqual(pass);
      }),
      { seed: 792 },
    );
  });

  it('reads a pass that stops after its date, and one with blanks for zeros', () => {
    expect(
      parse(boardingPassText('SATO/HANA', leg).slice(0, 47))?.legs,
    ).toMatchObject([{ dayOfYear: 45, seat: null }]);
    expect(
      parse('M1SATO/HANA           EABCDEFGHNDCTSZZZ8724 99  3C  506  100')
        ?.legs,
    ).toMatchObject([
      {
        carrier: 'ZZZ',
        flight: '8724',
        dayOfYear: 99,
        seat: '3C',
        reservationNumber: 'ABCDEFG',
      },
    ]);
  });

  it.each([
    'https://example.com/an-advert-that-is-long-enough-to-pass-for-a-boarding-pass',
    'M1 is a motorway between London and Leeds, and this sentence is about it',
    boardingPassText('SATO/HANA', { ...leg, dayOfYear: 367 }),
    boardingPassText('SATO/HANA', leg).replace('M1', 'M2'),
  ])('takes %s for some other code', (text) => expect(parse(text)).toBeNull());

  it('never throws on a damaged pass', () => {
    const whole = Buffer.from(boardingPassText('SATO/HANA', leg, leg));
    fc.assert(
      fc.property(fc.nat(whole.length), fc.uint8Array(), (cut, noise) => {
        const pass = parseBoardingPass(
          Buffer.concat([whole.subarray(0, cut), noise]),
        );
        expect(pass === null || pass.legs.length === 2).toBe(true);
      }),
      { seed: 792 },
    );
  });
});
