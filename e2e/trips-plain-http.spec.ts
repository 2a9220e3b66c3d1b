import { readFile } from 'node:fs/promises';
import { chromiumLaunchOptions } from '../scripts/chromium';
import { expect, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { scanPicture, scanScreen } from './support/trip-scenes';

// Browsers trust loopback as they do https, so the test's own server goes by another name.
const HOST = 'lan.test';
const launch = chromiumLaunchOptions();

test.use({
  launchOptions: {
    ...launch,
    args: [...launch.args!, `--host-resolver-rules=MAP ${HOST} 127.0.0.1`],
  },
  baseURL: ({ server }, use) =>
    use(`http://${HOST}:${new URL(server.url).port}`),
});

test('over plain http, as on a local network, tickets are saved, scan and can be sent on', async ({
  page,
  server,
}) => {
  const member = await server.as('member@example.com');
  const { trips } = await member.get('/trips');
  await openAs(page, member, 'trips');
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await expect(page.getByText('Saved for offline')).toHaveCount(trips.length);

  await page.getByTestId('next-ticket').click();
  await expect
    .poll(async () => (await scanScreen(page))[0]?.bytes.toString())
    .toMatch(/^M1SATO\/HANA/);

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Send this pass' }).click();
  await page.getByRole('button', { name: 'Send as a picture' }).click();
  const file = await downloading;
  expect(file.suggestedFilename()).toMatch(/^SATO-HANA_.*\.png$/);
  const [code] = await scanPicture(await readFile(await file.path()));
  expect(code.bytes.toString()).toMatch(/^M1SATO\/HANA/);
});
