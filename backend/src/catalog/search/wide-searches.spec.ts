import { setImmediate as settle } from 'node:timers/promises';
import { TestClock } from '../../../test/support/test-clock';
import type { Settings } from '../../common/settings';
import { MAX_WAIT_MS, WideSearches } from './wide-searches';

function withOneTurn() {
  const clock = new TestClock();
  const searches = new WideSearches(clock, { databasePoolSize: 3 } as Settings);
  let fail!: (error: Error) => void;
  const slow = searches
    .inTurn({}, () => new Promise((_resolve, reject) => (fail = reject)))
    .catch(() => undefined);
  const endSlow = () => {
    fail(new Error('The database went away.'));
    return slow;
  };
  return { clock, searches, endSlow };
}

it('makes a search of everywhere wait its turn, and no other', async () => {
  const { searches, endSlow } = withOneTurn();
  const ran: string[] = [];
  void searches.inTurn({ type: 'stay' }, async () => ran.push('wide'));
  void searches.inTurn({ destinationId: 'kyoto' }, async () =>
    ran.push('narrow'),
  );
  await settle();
  expect(ran).toEqual(['narrow']);
  await endSlow();
  await settle();
  expect(ran).toEqual(['narrow', 'wide']);
});

it('refuses one that has waited too long, and serves the next', async () => {
  const { clock, searches, endSlow } = withOneTurn();
  const late = searches.inTurn({}, async () => 'found');
  clock.advance(MAX_WAIT_MS + 1);
  void endSlow();
  await expect(late).rejects.toMatchObject({ statusCode: 429 });
  await expect(searches.inTurn({}, async () => 'found')).resolves.toBe('found');
});
