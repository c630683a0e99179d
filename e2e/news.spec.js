import { expect, signIn, TEST_LOGINS, test } from './support';
import { addImage, openNewsAdmin, writeNews } from './support/news';

// All accounts share one news list, whose first item these tests change.
test.describe.configure({ mode: 'default' });

async function openNews(openApp) {
  const page = await openApp(TEST_LOGINS.client);
  await page.getByRole('tab', { name: 'News' }).click();
  return page;
}

async function chooseMenuAction(page, label) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('button', { name: `${label} article` }).click();
}

test('a published news item appears first for a client, with its text rendered', async ({
  openApp,
}) => {
  const title = 'Liver fluke serology is here';
  const labPage = await openNewsAdmin(openApp);
  await writeNews(labPage, {
    title,
    body: '## How to order\n\nSend **ten sera**. [Call us](tel:01632960123)',
  });
  expect((await addImage(labPage)).status()).toBe(200);
  await labPage.getByRole('button', { name: 'Publish', exact: true }).click();
  await labPage.getByRole('button', { name: 'Publish now' }).click();
  await expect(labPage.getByText('News published')).toBeVisible();

  const page = await openNews(openApp);
  await expect(page.getByRole('button', { name: /^Packing/ })).toBeVisible();
  const firstCard = page
    .getByRole('button', { name: /\d+ [A-Z][a-z]{2}/ })
    .first();
  await expect(firstCard).toContainText(title);
  await firstCard.click();

  await expect(
    page.getByRole('heading', { name: 'How to order' }),
  ).toBeVisible();
  await expect(page.getByText('ten sera', { exact: true })).toHaveCSS(
    'font-family',
    /Inter-Bold/,
  );
  await expect(page.getByRole('link', { name: 'Call us' })).toBeVisible();
  await expect(
    page.getByTestId('news-image').last().locator('img'),
  ).toHaveJSProperty('complete', true);
});

test('an edit and an unpublication reach an open news list', async ({
  openApp,
}) => {
  const lab = await signIn(TEST_LOGINS.lab);
  const item = await lab.api.post('/lab/news', {
    title: 'Closed on Monday',
    body: 'All day.',
  });
  await lab.api.post(`/lab/news/${item.id}/publish`);
  const page = await openNews(openApp);
  const labPage = await openNewsAdmin(openApp);
  const card = page.getByRole('button', { name: /^Closed on Tuesday/ });

  await labPage.getByRole('button', { name: /^Closed on Monday/ }).click();
  await labPage
    .getByRole('textbox', { name: 'Title' })
    .fill('Closed on Tuesday');
  await labPage.getByRole('button', { name: 'Save changes' }).click();
  await expect(card).toBeVisible();

  await chooseMenuAction(labPage, 'Unpublish');
  await expect(card).toBeHidden();
});

test('a deleted draft leaves the lab list', async ({ openApp }) => {
  const page = await openNewsAdmin(openApp);
  await writeNews(page, { title: 'Courier times', body: '' });
  await page.getByRole('button', { name: 'Save draft' }).click();

  await chooseMenuAction(page, 'Delete');

  await expect(page.getByRole('button', { name: /^Packing/ })).toBeVisible();
  await expect(page.getByText('Courier times')).toBeHidden();
});
