import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chromiumLaunchOptions } from '../scripts/chromium';
import { startDemoServer } from './support/demo-server';
import { openAs } from './support/sign-in';

// Draws the README's strip from the running demo: `npm run screenshots`.

const PHONE = { width: 390, height: 844 };
const GAP = 24;
const SCALE = 1.5;

async function takeScreenshots() {
  const server = await startDemoServer({});
  const browser = await chromium.launch(chromiumLaunchOptions());
  const open = (locale: string) =>
    browser.newPage({
      baseURL: server.url,
      viewport: PHONE,
      deviceScaleFactor: SCALE,
      locale,
      timezoneId: 'Asia/Tokyo',
    });
  const shots: Buffer[] = [];
  const shoot = async (page: Page) => {
    await page.waitForLoadState('networkidle');
    await page.waitForTimeout(2000);
    // The server draws each size of a picture when it is first asked for, and the app fades it in.
    await page.evaluate(`Promise.all([...document.images].map((image) => {
      image.loading = 'eager';
      return image.decode();
    }))`);
    await page.waitForTimeout(500);
    shots.push(await page.screenshot());
  };

  const guest = await open('en-GB');
  await guest.goto('/app/');
  await shoot(guest);
  await guest
    .getByRole('button', { name: /^Kyoto/ })
    .first()
    .click();
  await guest.getByRole('button', { name: 'Search', exact: true }).click();
  await shoot(guest);
  await guest.getByTestId('result-card').first().click();
  await shoot(guest);

  const member = await open('en-GB');
  await openAs(member, await server.as('member@example.com'));
  await member.getByRole('button', { name: /Show barcode/ }).click();
  await shoot(member);

  const reader = await open('ja-JP');
  await reader.goto('/app/articles');
  await reader
    .getByText('金沢は、雨の日がいい')
    .filter({ visible: true })
    .first()
    .click();
  await shoot(reader);

  await browser.close();
  await server.stop();
  await server.removeData();

  const [width, height] = [
    PHONE.width * SCALE + GAP,
    PHONE.height * SCALE + GAP,
  ];
  await sharp({
    create: {
      width: shots.length * width + GAP,
      height: height + GAP,
      channels: 3,
      background: '#C4E0E5',
    },
  })
    .composite(
      shots.map((input, index) => ({
        input,
        left: GAP + index * width,
        top: GAP,
      })),
    )
    .webp({ quality: 85 })
    .toFile('docs/screenshots.webp');
}

void takeScreenshots();
