import { moved, travellerInput, entryProblems } from './traveller-entry';

const NOW = new Date('2027-02-28T15:30:00Z');
const BOOKING = { adults: 1, children: 0, departureDate: '2027-04-01' };
const HANA = { familyName: 'Sato', givenName: 'Hana', birthDate: '19900423' };

test.each([
  [{ familyName: 'ＳＡＴＯ', givenName: ' hana ' }, 'SATO HANA'],
  [{ familyName: 'van der Berg', givenName: 'José' }, 'VAN DER BERG JOSÉ'],
  [{ familyName: 'Sukarno', givenName: '' }, 'SUKARNO'],
])('%o is accepted as %s', (name, nameLatin) => {
  expect(entryProblems([{ ...HANA, ...name }], BOOKING, NOW)).toEqual({});
  expect(travellerInput({ ...HANA, ...name }).nameLatin).toBe(nameLatin);
});

test.each([
  [{ familyName: ' ' }, { familyName: 'required' }],
  [{ familyName: 'サトウ' }, { familyName: 'latin_name' }],
  [{ givenName: '花' }, { givenName: 'latin_name' }],
  [
    { familyName: '---', givenName: '花' },
    { familyName: 'latin_name', givenName: 'latin_name' },
  ],
  [{ givenName: 'A'.repeat(36) }, { givenName: 'latin_name' }],
  [{ birthDate: '20270230' }, { birthDate: 'date' }],
  // It is already 1 March in Japan.
  [{ birthDate: '20270301' }, { birthDate: 'not_past' }],
])('%o is refused beside the right input', (typed, problems) => {
  const expected = Object.entries(problems).map(([field, problem]) => [
    `travellers.0.${field}`,
    problem,
  ]);
  expect(entryProblems([{ ...HANA, ...typed }], BOOKING, NOW)).toEqual(
    Object.fromEntries(expected),
  );
});

test('a child must be under 12 on the departure date', () => {
  const withChildBorn = (birthDate) =>
    entryProblems(
      [HANA, { ...HANA, birthDate }],
      { ...BOOKING, children: 1 },
      NOW,
    );
  expect(withChildBorn('2015-04-02')).toEqual({});
  expect(withChildBorn('2015-04-01')).toEqual({
    'travellers.1.birthDate': 'child_too_old',
  });
});

test('a child moved to the adult price joins the end of the adults', () => {
  expect(moved(['mother', 'toddler', 'teen'], 2, 1)).toEqual([
    'mother',
    'teen',
    'toddler',
  ]);
});

test('two “adults” with one name, born last month, are each refused', () => {
  const baby = { ...HANA, birthDate: '20270120' };
  expect(entryProblems([baby, baby], { ...BOOKING, adults: 2 }, NOW)).toEqual({
    'travellers.0.birthDate': 'adult_too_young',
    'travellers.1.birthDate': 'adult_too_young',
    'travellers.1.familyName': 'same_person',
  });
});
