import { expect, TEST_LOGINS, test } from '../support';
import { openNewsAdmin } from '../support/news';

test('reading', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.client);
  await page.getByRole('tab', { name: 'News' }).click();
  await expect(page.getByText(/^Packing/)).toBeVisible();
  await capture(page, { name: 'list' });

  await page.getByRole('button', { name: /^Bluetongue PCR now/ }).click();
  await expect(page.getByText('What to send')).toBeVisible();
  await capture(page, { name: 'article' });
});

test('editing', async ({ openApp, capture }) => {
  const page = await openNewsAdmin(openApp);
  await expect(page.getByText(/^Packing/)).toBeVisible();
  await capture(page, { name: 'lab list' });

  await page.getByRole('button', { name: /^Packing/ }).click();
  await expect(page.getByText('Replace image')).toBeVisible();
  await capture(page, { name: 'editor' });

  await page.getByRole('button', { name: 'Preview' }).click();
  await capture(page, { name: 'preview' });
});
