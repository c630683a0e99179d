import { expect, setOffline, TEST_LOGINS, test } from '../support';
import { pressButton } from '../support/labScreens';
import { openNewsAdmin } from '../support/news';
import {
  captureFailedRefresh,
  captureOffline,
  interceptRequests,
  replaceResponse,
} from '../support/requestStates';

const EMPTY_PAGE = { items: [], nextCursor: null };
const LONG_TITLE =
  'Schmallenberg and bluetongue surveillance starts next Monday';

test.slow();

test('reading', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.client);
  const captureListStates = await interceptRequests(page, '/news');
  await page.getByRole('tab', { name: 'News' }).click();
  await captureListStates(capture, 'list');
  await expect(page.getByText(/^Packing/)).toBeVisible();
  await capture(page, { name: 'list' });
  await captureOffline(page, capture, 'list');
  await captureFailedRefresh(page, capture, 'list');

  const captureArticleStates = await interceptRequests(page, '/news/');
  await page.getByRole('button', { name: /^Bluetongue PCR now/ }).click();
  await captureArticleStates(capture, 'article');
  await expect(page.getByText('What to send')).toBeVisible();
  await capture(page, { name: 'article' });
  await captureOffline(page, capture, 'article');
});

test('vet empty', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.vet, {
    beforeLoad: newPage =>
      replaceResponse(newPage, /\/api\/news(\?|$)/, EMPTY_PAGE),
  });
  await page.getByRole('tab', { name: 'News' }).click();
  await expect(page.getByText('No news yet')).toBeVisible();
  await capture(page);
});

test('editing', async ({ openApp, capture }) => {
  let captureListStates;
  const page = await openNewsAdmin(openApp, {
    async beforeLoad(newPage) {
      captureListStates = await interceptRequests(newPage, '/lab/news');
    },
  });
  await captureListStates(capture, 'lab list');
  await expect(page.getByText(/^Packing/)).toBeVisible();
  await capture(page, { name: 'lab list' });

  await page.getByRole('button', { name: /^Packing/ }).click();
  await expect(page.getByText('Replace image')).toBeVisible();
  await capture(page, { name: 'editor' });

  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await pressButton(page, 'Preview');
  await capture(page, { name: 'preview' });

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this article?')).toBeVisible();
  await capture(page, { name: 'delete confirmation' });
});

test('writing', async ({ openApp, capture }) => {
  const page = await openNewsAdmin(openApp, {
    beforeLoad: newPage =>
      replaceResponse(newPage, /\/api\/lab\/news(\?|$)/, EMPTY_PAGE),
  });
  await expect(page.getByText('No news yet')).toBeVisible();
  await capture(page, { name: 'lab empty' });

  await pressButton(page, 'Write news');
  await pressButton(page, 'Publish');
  await expect(page.getByText('Enter a title.').first()).toBeVisible();
  await capture(page, { name: 'editor errors' });

  await setOffline(page, true);
  await expect(page.getByText('Saving needs a connection.')).toBeVisible();
  await capture(page, { name: 'editor offline' });
});
