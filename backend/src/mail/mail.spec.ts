import { DAY_MS, HOUR_MS, MINUTE_MS } from '@travel-booking/contract';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../../scripts/free-port';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { CredentialsService } from '../auth/credentials.service';
import { Scheduler } from '../common/scheduler';
import { MailService } from './mail.service';

let app: TestApp;
let received: { to: string[]; mail: ParsedMail }[];
let refusing: boolean;
let asked: string[];
const hanging: (() => void)[] = [];

const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, done) {
    asked.push(address);
    if (address.startsWith('hanging')) hanging.push(done);
    else if (address.startsWith('unknown'))
      done(Object.assign(new Error('No such user'), { responseCode: 550 }));
    else done();
  },
  onData(stream, { envelope }, done) {
    void simpleParser(stream).then((mail) => {
      if (refusing)
        return done(
          Object.assign(new Error('Try later'), { responseCode: 451 }),
        );
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        mail,
      });
      done();
    });
  },
});

beforeAll(async () => {
  const port = await freePort();
  await new Promise<void>((listening) =>
    smtp.listen(port, '127.0.0.1', listening),
  );
  app = await startTestApp({ env: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
});
beforeEach(() => {
  received = [];
  asked = [];
  refusing = false;
});
afterAll(async () => {
  await app.close();
  await new Promise((closed) => smtp.close(closed));
});

const queue = (changes = {}) =>
  app.get(MailService).queue({
    to: 'hana@example.com',
    subject: 'ご予約の確認',
    text: '京都 2泊3日 <b>',
    ...changes,
  });

test('Japanese text and an attachment arrive whole, once', async () => {
  await queue({
    attachments: [
      {
        filename: 'trip.ics',
        contentType: 'text/calendar',
        content: 'SUMMARY:のぞみ',
      },
    ],
  });
  await app.runJobs();
  app.clock.advance(HOUR_MS);
  await app.runJobs();
  expect(received).toHaveLength(1);
  const { mail } = received[0];
  expect([mail.subject, mail.text?.trim(), mail.html]).toEqual([
    'ご予約の確認',
    '京都 2泊3日 <b>',
    false,
  ]);
  expect(mail.attachments[0].content.toString()).toBe('SUMMARY:のぞみ');
  expect(await app.mailTo('hana@example.com')).toEqual([]);
});

test('a refused mail waits, then goes out', async () => {
  refusing = true;
  await queue();
  await app.runJobs();
  refusing = false;
  expect(await app.mailTo('hana@example.com')).toMatchObject([{ attempts: 1 }]);
  app.clock.advance(HOUR_MS);
  await app.runJobs();
  expect(received).toHaveLength(1);
});

test('mail of a transaction that fails is never sent', async () => {
  const failing = app.db.transaction(async () => {
    await queue();
    throw new Error('sold out');
  });
  await expect(failing).rejects.toThrow('sold out');
  await app.runJobs();
  expect(received).toEqual([]);
});

test('a line break in a subject adds no header', async () => {
  await queue({ subject: 'Kyoto\r\nBcc: other@example.com' });
  await app.runJobs();
  expect(received[0].to).toEqual(['hana@example.com']);
  expect(received[0].mail.headers.has('bcc')).toBe(false);
});

const mailCode = (email: string) =>
  app.get(CredentialsService).mailCode(email, 'en', '127.0.0.1');

async function until(isTrue: () => boolean) {
  while (!isTrue()) await new Promise((later) => setTimeout(later, 20));
}

test('recipients that hang delay nobody else, and are not sent twice', async () => {
  for (let n = 0; n < 15; n++) await queue({ to: `hanging${n}@example.com` });
  app.get(Scheduler).start();
  await until(() => hanging.length === 15);
  await mailCode('taro@example.com');
  await until(() => received.length > 0);
  expect(received.map(({ to }) => to)).toEqual([['taro@example.com']]);

  for (const answer of hanging.splice(0)) answer();
  await app.get(Scheduler).stop();
  expect([asked.length, received.length]).toEqual([16, 16]);
});

test('a sign-in code goes ahead of a backlog', async () => {
  for (let n = 0; n < 30; n++) await queue({ to: `member${n}@example.com` });
  await mailCode('saburo@example.com');
  await app.runJobs();
  expect(asked).toHaveLength(31);
  expect(asked.slice(0, 20)).toContain('saburo@example.com');
});

test('a 550 is not retried', async () => {
  await queue({ to: 'unknown@example.com' });
  await app.runJobs();
  app.clock.advance(HOUR_MS);
  await app.runJobs();
  expect(asked).toEqual(['unknown@example.com']);
  expect(await app.mailTo('unknown@example.com')).toEqual([]);
});

test('a code that was replaced or has expired is never sent', async () => {
  await mailCode('jiro@example.com');
  await mailCode('jiro@example.com');
  refusing = true;
  await app.runJobs();
  expect(asked).toEqual(['jiro@example.com']);
  refusing = false;
  app.clock.advance(16 * MINUTE_MS);
  await app.runJobs();
  expect(received).toEqual([]);
  expect(await app.mailTo('jiro@example.com')).toEqual([]);
});

test('mail is given up after three days', async () => {
  await queue();
  app.clock.advance(3 * DAY_MS);
  await app.runJobs();
  expect([asked, await app.mailTo('hana@example.com')]).toEqual([[], []]);
});
