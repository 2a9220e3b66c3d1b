import 'reflect-metadata';
import fc from 'fast-check';
import { checkDto } from './check-dto';
import {
  CalendarDate,
  Email,
  HttpsUrl,
  idRule,
  Instant,
  LatinName,
  ListOf,
  Nested,
  Nullable,
  Optional,
  Phone,
  Text,
  TimeOfDay,
  WholeNumber,
  Yen,
} from './fields';

class Guest {
  @LatinName() name!: string;
}

class Form {
  @Optional() @Yen() price?: number;
  @Optional() @WholeNumber({ min: 1, max: 9 }) adults?: number;
  @Optional() @CalendarDate() date?: string;
  @Optional() @TimeOfDay() time?: string;
  @Optional() @Instant() at?: string;
  @Optional() @Email() email?: string;
  @Nullable() @Phone() phone?: string | null;
  @Optional() @HttpsUrl() link?: string;
  @Optional() @Text({ max: 3 }) note?: string;
  @Optional() @ListOf(idRule, { max: 2 }) ids?: string[];
  @Optional() @ListOf(() => Guest, { max: 2 }) guests?: Guest[];
  @Optional() @Nested(() => Guest) lead?: Guest;
}

test.each([
  ['price', '¥48,600', 48600],
  ['price', '48600円', 48600],
  ['price', '４８６００', 48600],
  ['price', '￥４８，６００', 48600],
  ['adults', ' ２ ', 2],
  ['adults', '', undefined],
  ['date', '2027/2/3', '2027-02-03'],
  ['date', '２０２７年２月３日', '2027-02-03'],
  ['date', '20270203', '2027-02-03'],
  ['time', '９：０５', '09:05'],
  ['email', 'Hana.Sato@Example.com ', 'hana.sato@example.com'],
  ['phone', '０９０－１２３４－５６７８', '090-1234-5678'],
  ['phone', '090ー1234ー5678', '090-1234-5678'],
  ['phone', '+81 90 1234 5678', '+81 90 1234 5678'],
  ['phone', ' ', null],
  ['note', '😀😀😀', '😀😀😀'],
])('%s typed as %j is %j', (field, typed, clean) => {
  expect(checkDto(Form, { [field]: typed })).toEqual({
    value: { [field]: clean },
  });
});

test.each([
  [{ price: '48.6' }, { price: 'yen' }],
  [{ price: '48.000' }, { price: 'yen' }],
  [{ price: '4,86' }, { price: 'yen' }],
  [{ price: -1 }, { price: 'too_small:0' }],
  [{ adults: 1.5 }, { adults: 'whole_number' }],
  [{ adults: 10 }, { adults: 'too_large:9' }],
  [{ date: '2027-02-30' }, { date: 'date' }],
  [{ date: '01/02/2027' }, { date: 'date' }],
  [{ at: '2027-02-03T09:00' }, { at: 'instant' }],
  [{ link: 'http://airline.example' }, { link: 'https_url' }],
  [{ note: 'a\0' }, { note: 'bad_character' }],
  [{ note: '\uD83D' }, { note: 'bad_character' }],
  [
    { guests: [{ name: 'SATO' }, { name: '佐藤' }] },
    { 'guests.1.name': 'latin_name' },
  ],
  [{ guests: [[]] }, { guests: 'invalid' }],
  [{ lead: { name: 'SATO', age: 3 } }, { 'lead.age': 'unknown_field' }],
  [{ lead: {} }, { 'lead.name': 'required' }],
  [{ constructor: 1 }, { constructor: 'unknown_field' }],
  [{ note: JSON.parse('['.repeat(50) + ']'.repeat(50)) }, { note: 'invalid' }],
])('refusal %# names its field', (input, fields) => {
  expect(checkDto(Form, input).fields).toEqual(fields);
});

test('any input gets an answer, and what was cleaned stays as it is', () => {
  const field = fc.constantFrom(
    'price',
    'adults',
    'date',
    'time',
    'at',
    'email',
    'phone',
    'link',
    'note',
    'ids',
    'guests',
    'lead',
  );
  const value = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.stringMatching(/^[0-9０-９ ,/:-]{1,12}$/),
  );
  fc.assert(
    fc.property(field, value, (name, typed) => {
      const { value: clean, fields } = checkDto(Form, { [name]: typed });
      if (clean) expect(checkDto(Form, { ...clean })).toEqual({ value: clean });
      else expect(Object.keys(fields)[0].split('.')[0]).toBe(name);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
