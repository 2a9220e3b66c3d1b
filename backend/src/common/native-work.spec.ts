import { setImmediate as settle } from 'node:timers/promises';
import { nativeWorkQueue } from './native-work';

it('runs two of a kind and three in all, and goes on after a failure', async () => {
  const running = new Map<string, (error: Error) => void>();
  const queues = { picture: nativeWorkQueue(), password: nativeWorkQueue() };
  for (const [kind, inTurn] of Object.entries(queues))
    for (const name of [1, 2, 3].map((count) => `${kind} ${count}`))
      inTurn(() => new Promise((_, fail) => running.set(name, fail))).catch(
        () => running.delete(name),
      );

  await settle();
  expect([...running.keys()]).toEqual(['picture 1', 'picture 2', 'password 1']);

  running.get('picture 1')!(new Error('damaged'));
  await settle();
  expect([...running.keys()]).toEqual([
    'picture 2',
    'password 1',
    'password 2',
  ]);
});
