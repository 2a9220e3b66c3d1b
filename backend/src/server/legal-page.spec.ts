import { startTestApp, type TestApp } from '../../test/support/test-app';
import { readSettings } from '../common/read-settings';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp({
    env: {
      AGENCY_REGISTRATION_NUMBER: '東京都知事登録旅行業第2-0000号 <b>',
      AGENCY_PHONE: '０３－００００－１１１１',
      AGENCY_TERMS_URL: 'https://example.jp/yakkan.pdf',
    },
  });
});
afterAll(() => app.close());

test('a guest reads the agency’s particulars in either language', async () => {
  const { text } = await app.guest
    .get('/legal')
    .expect(200)
    .expect('Content-Type', /html/);
  expect(text).toMatch(/旅行業登録番号.*第2-0000号 &lt;b&gt;/);
  expect(text).toContain('href="tel:0300001111"');
  expect(text).toContain('href="https://example.jp/yakkan.pdf"');
  await app.guest
    .get('/legal?lang=en')
    .expect(200, /Privacy policy<\/dt>\s*<dd>Please ask/);
});

test('the app is told which are missing', async () => {
  expect((await app.guest.get('/agency')).body.legal).toMatchObject({
    termsUrl: 'https://example.jp/yakkan.pdf',
    privacyUrl: null,
  });
});

test('a document that is no web address stops the start, naming its setting', () => {
  const env = {
    DATA_DIR: app.settings.dataDir,
    AGENCY_PRIVACY_URL: 'privacy.pdf',
  };
  expect(() => readSettings('demo', env)).toThrow(
    /^AGENCY_PRIVACY_URL: must be/,
  );
});
