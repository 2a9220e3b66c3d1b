import fc from 'fast-check';
import { passDate, passMismatches, placePass } from './boarding-pass';
import { isPassFor, namedOnPass } from './pass-names';

const leg = {
  from: 'HND',
  to: 'CTS',
  carrier: 'NH',
  flight: '0051',
  dayOfYear: 45,
  seat: null,
  cabin: null,
  sequenceNumber: null,
  reservationNumber: null,
  ticketNumber: null,
};
const flight = {
  id: 'out',
  kind: 'flight',
  start: '2027-02-14T07:00:00+09:00',
  startZone: 'Asia/Tokyo',
  carrierCode: 'NH',
  serviceNumber: 'NH 51',
  airportIata: 'HND',
  arrivalIata: 'CTS',
};
const hana = { id: 'hana', nameLatin: 'SATO HANA' };

describe('names on passes', () => {
  it.each([
    ['SATO/HANAMS', 'SATO HANA', true],
    ['SATO/HANA MS', 'SATO HANA', true],
    ['ONEIL/ANNEMARIE', "O'NEIL ANNE-MARIE", true],
    ['SATO/JOSEMR', 'SATŌ JOSÉ', true],
    ['MUSHANOKOJI/SANEATSU', 'MUSHANOKOJI SANEATSUMARO', true],
    ['MUSHANOKOJI/SAKURAMI', 'MUSHANOKOJI SAKURA', true],
    ['WOLFESCHLEGELSTEIN/H', 'WOLFESCHLEGELSTEINHAUSEN HUBERT', true],
    ['SUKARNO', 'SUKARNO', true],
    ['OHNO/YUI', 'ONO YUI', false],
    ['SATO/KENTAMR', 'SATO KEN', false],
    ['SATO/KEN', 'SATO KENTA', false],
    ['MUSHANOKOJI/SANEATSU', 'MUSHANOKOJI SANEYUKI', false],
    ['WOLFESCHLEGELSTEIN/H', 'WOLFESCHLEGELSTEINHAUSEN ANNA', false],
    ['佐藤佐藤佐藤佐藤佐藤佐藤佐藤佐藤佐藤佐藤', 'SATO HANA', false],
  ])('%s for %s: %s', (passName, name, expected) =>
    expect(isPassFor(passName, name)).toBe(expected),
  );

  it.each([
    ['MUELLER/JUERGEN', ['MÜLLER JÜRGEN', 'MÜLLER ANNA'], ['MÜLLER JÜRGEN']],
    ['MULLER/JURGENMR', ['MÜLLER JÜRGEN'], ['MÜLLER JÜRGEN']],
    ['MUELLER/JUERGEN', ['MULLER JURGEN'], []],
    ['SMITH/JOHN', ['SMITH JOHN PAUL'], ['SMITH JOHN PAUL']],
    ['SMITH/JOHN', ['SMITH JOHN PAUL', 'SMITH JOHN'], ['SMITH JOHN']],
    [
      'SMITH/JOHNMR',
      ['SMITH JOHN PAUL', 'SMITH JOHN LEE'],
      ['SMITH JOHN PAUL', 'SMITH JOHN LEE'],
    ],
    ['SMITH/PAUL', ['SMITH JOHN PAUL'], []],
    ['SMITH', ['SMITH JOHN'], []],
    ['SUHARTO/FNU', ['SUHARTO'], ['SUHARTO']],
    ['SUHARTO/SUHARTOMR', ['SUHARTO', 'SUHARTO DEWI'], ['SUHARTO']],
    ['OHNO/YUI', ['ŌNO YUI'], []],
  ])('%s among %j', (passName, names, expected) =>
    expect(
      namedOnPass(
        passName,
        names.map((nameLatin) => ({ nameLatin })),
      ).map(({ nameLatin }) => nameLatin),
    ).toEqual(expected),
  );

  it('matches any name with any title, cut at 20', () => {
    const word = fc.stringMatching(/^[A-Z]{1,17}$/);
    fc.assert(
      fc.property(
        word,
        word,
        fc.constantFrom('', 'MR', ' MS', 'MSTR'),
        (family, given, title) =>
          isPassFor(
            `${family}/${given}${title}`.slice(0, 20).trim(),
            `${family} ${given}`,
          ),
      ),
      { seed: 20 },
    );
  });
});

describe('flights on passes', () => {
  it.each([
    ['NH 51', []],
    ['nh051', []],
    ['51', []],
    ['NH 510', ['flight']],
    ['JL 51', ['flight']],
    [null, ['flight']],
  ])('judges NH 0051 against %s', (serviceNumber, mismatches) => {
    expect(
      passMismatches(
        { name: 'SATO/HANA', legs: [leg] },
        { traveller: hana, party: [hana], item: { ...flight, serviceNumber } },
      ),
    ).toEqual(mismatches);
  });

  it('dates a pass in the year nearest to the flight', () => {
    expect(passDate({ ...leg, dayOfYear: 1 }, '2027-12-30')).toBe('2028-01-01');
    expect(passDate({ ...leg, dayOfYear: 365 }, '2028-01-02')).toBe(
      '2027-12-31',
    );
    expect(passDate({ ...leg, dayOfYear: 60 }, '2028-03-01')).toBe(
      '2028-02-29',
    );
  });

  it('tells two flights on one route apart by date, and leaves namesakes and other routes to the agent', () => {
    const again = {
      ...flight,
      id: 'again',
      start: '2027-02-20T07:00:00+09:00',
    };
    const pass = {
      name: 'SATO/HANA',
      legs: [
        { ...leg, dayOfYear: 51 },
        { ...leg, to: 'OKA', flight: '0463' },
      ],
    };
    expect(placePass(pass, [hana], [flight, again])).toMatchObject([
      { travellerId: 'hana', itineraryItemId: 'again' },
      { travellerId: 'hana', itineraryItemId: null },
    ]);
    expect(
      placePass(pass, [hana, { ...hana, id: 'twin' }], [flight])[0].travellerId,
    ).toBeNull();
  });
});
