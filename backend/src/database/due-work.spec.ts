import { startTestApp, type TestApp } from '../../test/support/test-app';
import { Scheduler } from '../common/scheduler';
import { Mail } from '../mail/mail.entity';
import { MailService } from '../mail/mail.service';
import { DueWork } from './due-work';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterEach(() => app.db.query('delete from mail'));
afterAll(() => app.close());

const add = (to: string) =>
  app.get(MailService).queue({ to, subject: '', text: '' });

/** With no SMTP server nothing else takes the mail table's rows. */
function startNode(work: (row: Mail) => Promise<unknown>) {
  const scheduler = new Scheduler();
  const queue = new DueWork(app.db, app.clock, scheduler).queue({
    name: 'test',
    entity: Mail,
    dueAt: 'nextAttemptAt',
    pollMs: 1000,
    atOnce: 3,
    claimMs: 600_000,
    retry: { firstMs: 100_000, maxMs: 300_000 },
    work: async (row) => void (await work(row)),
  });
  return { queue, run: () => scheduler.runAll() };
}

test('three nodes do each row once', async () => {
  for (let n = 0; n < 60; n++) await add(`${n}`);
  const done: string[] = [];
  const finish = ({ id, recipient }: Mail) => {
    done.push(recipient);
    return app.db.em.nativeDelete(Mail, id);
  };
  await Promise.all([1, 2, 3].map(() => startNode(finish).run()));
  expect([done.length, new Set(done).size]).toEqual([60, 60]);
});

test('the wait after a failure doubles up to its limit', async () => {
  await add('a');
  const tried: number[] = [];
  let step = 0;
  const node = startNode(() => {
    tried.push(step);
    return Promise.reject(new Error('down'));
  });
  for (; step < 10; step++) {
    await node.run();
    app.clock.advance(100_000);
  }
  expect(tried).toEqual([0, 1, 3, 6, 9]);
});

test('a row whose node died returns when the claim ends', async () => {
  await add('a');
  await new Promise((claimed) => {
    const dying = startNode(() => new Promise(() => claimed(null)));
    void app.mailTo('a').then(([{ id }]) => dying.queue.tryNow(id));
  });
  const work = jest.fn(() => Promise.resolve());
  const survivor = startNode(work);
  app.clock.advance(500_000);
  await survivor.run();
  expect(work).not.toHaveBeenCalled();
  app.clock.advance(100_000);
  await survivor.run();
  expect(work).toHaveBeenCalledTimes(1);
});

test('a turn that the work sets stands', async () => {
  await add('a');
  const nextAttemptAt = new Date('2040-01-01');
  await startNode(({ id }) =>
    app.db.em.nativeUpdate(Mail, id, { nextAttemptAt }),
  ).run();
  expect(await app.mailTo('a')).toMatchObject([{ nextAttemptAt }]);
});
