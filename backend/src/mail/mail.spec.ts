import { HOUR_MS } from '@travel-booking/contract';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../../scripts/free-port';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { MailService } from './mail.service';

let app: TestApp;
let received: { to: string[]; mail: ParsedMail }[];
let refusing: boolean;

const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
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
