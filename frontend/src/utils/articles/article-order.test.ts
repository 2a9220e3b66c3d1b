import { byRelevance } from './article-order';

const latest = [
  { id: 'mention', locale: 'en' as const, destinationIds: ['honolulu'] },
  { id: 'japanese', locale: 'ja' as const, destinationIds: ['okinawa'] },
  { id: 'english', locale: 'en' as const, destinationIds: ['okinawa'] },
];
const order = (place?: string) =>
  byRelevance(latest, 'en', place).map(({ id }) => id);

it('puts articles about a place before a passing mention of it', () => {
  expect(order('okinawa')).toEqual(['english', 'japanese', 'mention']);
});

it('puts the reader’s language first, and otherwise keeps the latest first', () => {
  expect(order()).toEqual(['mention', 'english', 'japanese']);
});
