import { expect, expectAccessible, test } from './support/fixtures';
import { loseNextReply } from './support/lose-reply';
import { openAs } from './support/sign-in';
import { signUp, submitPassword } from './support/sign-in-page';

test.use({ emptyAgency: true });

test('a newcomer signs up, fills in the profile, changes language and signs out', async ({
  page,
  server,
}) => {
  await page.goto('/app/account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitPassword(page, 'hana@example.com');
  await expect(page.getByRole('alert')).toHaveText(
    'The e-mail or password is wrong.',
  );
  await expectAccessible(page);
  await expect(
    page.getByRole('link', { name: /terms and privacy/ }),
  ).toHaveAttribute('href', '/legal?lang=en');
  await signUp(page, server, 'Hana@Example.com');
  await expect(page.getByText('hana@example.com')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Profile/ }).click();
  await page.getByLabel('Family name').fill('佐藤');
  await page.getByLabel('Given name').fill('José');
  await page
    .getByRole('textbox', { name: 'Date of birth', exact: true })
    .fill('１９９００４２３');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByText('Use Latin letters as in the passport'),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Family name').fill('Satō');
  await expect(page.getByText('On the ticket: SATO/JOSE')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByLabel('Phone').fill('12');
  await page.getByLabel('Phone').evaluate((field) => {
    field.blur();
    field.scrollIntoView({ block: 'end' });
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Some details need correcting')).toBeVisible();
  await expect(page.getByText(/^Enter a phone number/)).toBeInViewport();
  await page.getByLabel('Phone').clear();
  // Her other phone changes things that this one doesn't know of.
  const hana = await server.as('hana@example.com');
  await hana.patch('/me', { nameLocal: '佐藤' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Family name')).toHaveValue('SATŌ');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch', { name: /^Itinerary/ })).toBeChecked();
  await hana.patch('/me', { notifications: { itinerary: false } });
  await page.getByRole('switch', { name: /^Messages/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect
    .poll(() => hana.get('/me'))
    .toMatchObject({
      nameLatin: 'SATŌ JOSÉ',
      birthDate: '1990-04-23',
      locale: 'ja',
      notifications: { messages: false, itinerary: false, reminders: true },
      nameLocal: '佐藤',
    });

  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: /^会社情報/ }).click();
  const legal = await opened;
  await expect(legal.getByText('旅行業登録番号')).toBeVisible();
  await expectAccessible(legal);
  await legal.close();

  await page.getByRole('button', { name: 'ログアウト' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'ログアウト' })
    .click();
  await expect(page.getByRole('button', { name: 'ログイン' })).toBeVisible();
});

test('an agent carries out a deletion request, which signs the member out', async ({
  page,
  server,
  newWindow,
}) => {
  await openAs(page, await server.as('member@example.com'), 'account/deletion');
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await loseNextReply(page, '**/me/deletion-request');
  await page.getByRole('button', { name: 'Send the request' }).click();
  await expect(page.getByText('We received your request')).toBeVisible();
  await expect(page.getByText('We couldn’t reach the server')).toBeHidden();
  await expectAccessible(page);

  const desk = await newWindow();
  await openAs(desk, await server.as('agent@example.com'), 'staff/deletions');
  await desk.getByRole('button', { name: /member@example.com/ }).click();
  await desk.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(desk.getByText('No deletion requests')).toBeVisible();
  await desk.goto('/app/staff');
  await expect(desk.getByText(/ · AGENCY_/)).toHaveText([
    /^General terms/,
    /^Privacy policy/,
  ]);

  await expect(page.getByText('Your account was erased')).toBeVisible();
  await expect(server.as('member@example.com')).rejects.toThrow(
    'wrong_credentials',
  );
});
